package demo

import (
	"time"

	"threefold/server/api"
)

// scriptedEntries has none by maya for today, so that a developer can write it.
var scriptedEntries = []entry{
	{
		author: daniel, creation: moment{age: 2 * time.Hour}, emotion: api.EmotionJoyful, visibility: api.VisibilityPublic,
		items:    []string{"My daughter rode her bike alone", "A neighbor cleared our steps", "This sky on the way home"},
		pictures: []*palette{duskPalette},
		likers:   []*account{grace, maya, omar, priya, rosa, tomas, amara},
		comments: []comment{{grace, "No training wheels already? Give her a high five from me."}, {daniel, "Delivered!"}},
	},
	{
		author: grace, creation: moment{age: 5 * time.Hour}, emotion: api.EmotionTired, visibility: api.VisibilityFollowers,
		items:    []string{"The night shift is over", "Someone left tea in the break room with my name on it"},
		likers:   []*account{amara, daniel, priya, rosa, hannah},
		comments: []comment{{amara, "I know nothing about any tea."}, {maya, "Sleep well, you earned it."}, {grace, "I know your handwriting, Amara."}},
	},
	{
		author: priya, creation: moment{dayCount: 2, hour: 19}, emotion: api.EmotionHopeful, visibility: api.VisibilityPublic,
		items:    []string{"Scouted a new route along the coast", "Three kinds of weather before lunch", "A bench exactly where I needed one"},
		pictures: []*palette{coastPalette, meadowPalette, duskPalette},
		likers:   []*account{omar, maya, grace, hannah},
		comments: []comment{{omar, "How steep? Asking for my knees."}, {priya, "They will barely notice."}},
	},
	{
		author: maya, creation: moment{dayCount: 1, hour: 20, minute: 40}, emotion: api.EmotionCalm, visibility: api.VisibilityFollowers,
		items:    []string{"Frost on the hills during my morning walk", "Mom called with no news at all", "Roasted squash soup"},
		pictures: []*palette{meadowPalette},
		likers:   []*account{rosa, priya, daniel},
		comments: []comment{{grace, "That soup recipe, please!"}},
	},
	{
		author: maya, creation: moment{dayCount: 2, hour: 22}, emotion: api.EmotionGrateful, visibility: api.VisibilityPublic,
		items:    []string{"My brother drove an hour to fix the boiler and stayed for dinner", "Hot water"},
		likers:   []*account{grace, tomas, daniel, hannah},
		comments: []comment{{daniel, "Does he do dishwashers?"}},
	},
	{
		author: maya, creation: moment{dayCount: 3, hour: 21}, emotion: api.EmotionHopeful, visibility: api.VisibilityPrivate,
		items: []string{"Good news from the clinic", "An empty seat on the train", "Telling Mom, and hearing her breathe out"},
	},
	{
		author: maya, creation: moment{dayCount: 4, hour: 22}, emotion: api.EmotionJoyful, visibility: api.VisibilityPublic,
		items:    []string{"Stars over the lake", "A thermos that really works", "Friends who say yes to silly ideas"},
		pictures: []*palette{nightPalette},
		likers:   []*account{priya, jun, rosa},
	},
	{
		author: maya, creation: moment{yearCount: 1, hour: 21}, emotion: api.EmotionHopeful, visibility: api.VisibilityPrivate,
		items: []string{"The keys to my own front door", "Pizza on the floor among the boxes", "Starting this journal"},
	},

	{
		author: omar, creation: moment{age: 3 * time.Hour}, emotion: api.EmotionGrateful,
		visibility: api.VisibilityCommunity, community: sundayWalkers,
		items:    []string{"Knees that still manage hills", "Friends who wait at the top"},
		pictures: []*palette{desertPalette},
		likers:   []*account{priya, daniel, rosa, tomas, hannah},
		comments: []comment{{priya, "We were not waiting, we were recovering."}, {hannah, "What a view!"}},
	},
	{
		author: hannah, creation: moment{dayCount: 3, hour: 18}, emotion: api.EmotionCalm,
		visibility: api.VisibilityCommunity, community: sundayWalkers,
		items:  []string{"A spiderweb with every drop of dew still on it", "Everyone slowing down to Biscuit’s pace"},
		likers: []*account{maya, priya, omar},
	},
	{
		author: maya, creation: moment{dayCount: 6, hour: 17}, emotion: api.EmotionCalm,
		visibility: api.VisibilityCommunity, community: sundayWalkers,
		items:    []string{"The ridge path, all to ourselves", "Tomás brought cinnamon buns", "Tired legs and a quiet head"},
		pictures: []*palette{desertPalette},
		likers:   []*account{tomas, omar, priya},
		comments: []comment{{tomas, "Cardamom next time."}},
	},
	{
		author: rosa, creation: moment{dayCount: 1, hour: 15}, emotion: api.EmotionGrateful,
		visibility: api.VisibilityCommunity, community: riversideChurch,
		items:    []string{"Jun carried every chair back to the hall", "Sixty boxes packed for the food pantry", "The tenors came in on time"},
		likers:   []*account{daniel, jun, maya, amara, tomas},
		comments: []comment{{jun, "Any time! It was good to be useful."}},
	},
	{
		author: jun, creation: moment{dayCount: 5, hour: 20}, emotion: api.EmotionHopeful,
		visibility: api.VisibilityCommunity, community: riversideChurch,
		items:  []string{"Daniel’s family had me over for lunch", "I knew one of the hymns from home"},
		likers: []*account{rosa, daniel, grace},
	},
	{
		author: amara, creation: moment{dayCount: 1, hour: 8}, emotion: api.EmotionTired,
		visibility: api.VisibilityCommunity, community: nightShift,
		items:    []string{"Grace covered my break without being asked", "The vending machine gave me two", "Daylight"},
		likers:   []*account{grace, maya, jun},
		comments: []comment{{grace, "You would do the same."}},
	},
	{
		author: grace, creation: moment{dayCount: 4, hour: 7, minute: 45}, emotion: api.EmotionCalm,
		visibility: api.VisibilityCommunity, community: nightShift,
		items:  []string{"Every call light off at 3 a.m.", "The porter who hums"},
		likers: []*account{amara, maya},
	},
}
