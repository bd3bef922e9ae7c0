package demo

import (
	"slices"

	"github.com/samber/lo"

	"threefold/server/api"
)

// Each is a number of days before today.
const (
	mayaStreakDayCount  = 12
	mayaRegularDayCount = 110
	mayaHistoryDayCount = 364
	peerHistoryDayCount = 75
	// Only entries this recent get likes and comments, which keeps the seed fast.
	recentDayCount = 10
)

// A repeated element is picked more often.
var (
	positiveEmotions = []api.Emotion{
		api.EmotionCalm, api.EmotionCalm, api.EmotionCalm, api.EmotionGrateful, api.EmotionGrateful, api.EmotionGrateful,
		api.EmotionJoyful, api.EmotionJoyful, api.EmotionHopeful,
	}
	negativeEmotions = []api.Emotion{api.EmotionTired, api.EmotionTired, api.EmotionAnxious, api.EmotionSad}
	visibilities     = []api.Visibility{api.VisibilityPublic, api.VisibilityPublic, api.VisibilityFollowers, api.VisibilityPrivate}
	itemCounts       = []int{3, 3, 3, 3, 3, 2, 2, 1}
)

// textCycle returns its texts in turn, so that repetitions are as far apart as possible.
type textCycle struct {
	texts     []string
	takeCount int
}

func (c *textCycle) takeText() string {
	c.takeCount++
	return c.texts[c.takeCount%len(c.texts)]
}

// dayKind holds what is written on, and replied to, an ordinary day or a hard one.
type dayKind struct {
	emotions   []api.Emotion
	firstItems *textCycle
	comments   *textCycle
}

// generateEntries returns everyone's entries up to yesterday.
func (s *seeder) generateEntries() []entry {
	commonItemCycle, cheerfulCommentCycle := &textCycle{texts: commonItems}, &textCycle{texts: cheerfulComments}
	hardDay := dayKind{negativeEmotions, &textCycle{texts: hardDayItems}, &textCycle{texts: supportiveComments}}
	ordinaryDays := lo.Map(accounts, func(author *account, _ int) dayKind {
		return dayKind{positiveEmotions, &textCycle{texts: author.items}, cheerfulCommentCycle}
	})

	var entries []entry
	for dayCount := mayaHistoryDayCount; dayCount > 0; dayCount-- {
		for index, author := range accounts {
			if !s.rollChance(getWritingProbability(author, dayCount)) {
				continue
			}
			kind := lo.Ternary(s.rollChance(0.18), hardDay, ordinaryDays[index])
			entries = append(entries, s.generateEntry(author, dayCount, kind, commonItemCycle))
		}
	}
	return entries
}

func (s *seeder) generateEntry(author *account, dayCount int, kind dayKind, laterItems *textCycle) entry {
	generated := entry{
		author:     author,
		creation:   moment{dayCount: dayCount, hour: 18, minute: s.random.IntN(240)},
		items:      []string{kind.firstItems.takeText()},
		emotion:    lo.SampleBy(kind.emotions, s.random.IntN),
		visibility: lo.SampleBy(visibilities, s.random.IntN),
	}
	for range lo.SampleBy(itemCounts, s.random.IntN) - 1 {
		generated.items = append(generated.items, laterItems.takeText())
	}
	if dayCount > recentDayCount || generated.visibility == api.VisibilityPrivate {
		return generated
	}
	for _, follower := range listFollowers(author, dayCount) {
		if s.rollChance(0.6) {
			generated.likers = append(generated.likers, follower)
		}
		if s.rollChance(0.14) {
			generated.comments = append(generated.comments, comment{follower, kind.comments.takeText()})
		}
	}
	return generated
}

func getWritingProbability(author *account, dayCount int) float64 {
	switch {
	case author == maya && dayCount <= mayaStreakDayCount:
		return 1
	case author == maya && dayCount == mayaStreakDayCount+1:
		return 0
	case author == maya && dayCount <= mayaRegularDayCount:
		return 0.8
	case author == maya:
		return 0.22
	case dayCount <= recentDayCount:
		return 0.45
	case dayCount <= peerHistoryDayCount:
		return 0.14
	default:
		return 0
	}
}

// listFollowers returns the accounts whose follow was accepted more than dayCount days ago.
func listFollowers(followee *account, dayCount int) []*account {
	return lo.FilterMap(follows, func(follow follow, _ int) (*account, bool) {
		return follow.follower, !follow.isPending && follow.start.dayCount > dayCount && slices.Contains(follow.followees, followee)
	})
}
