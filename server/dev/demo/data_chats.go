package demo

import "time"

var exchanges = []exchange{
	{peer: rosa, start: moment{dayCount: 12, hour: 16, minute: 10}, messages: []message{
		{sender: rosa, text: "I have more seedlings than windowsills. Would you take two?"},
		{sender: maya, text: "Gladly! I can’t promise they will thank you."},
		{sender: rosa, text: "They are tougher than they look. I’ll bring them along."},
		{sender: maya, text: "See you Sunday"},
	}},
	{peer: priya, start: moment{dayCount: 3, hour: 11, minute: 40}, messages: []message{
		{sender: priya, text: "Would you help me run the walking group? Mostly it’s saying yes to nice people."},
		{sender: maya, text: "That I can do."},
		{sender: priya, text: "I started writing again because of you", isThanks: true},
	}},
	{peer: omar, start: moment{dayCount: 1, hour: 12, minute: 20}, messages: []message{
		{sender: omar, text: "Maya walked the last mile with me and never once looked at her watch", isThanks: true},
		{sender: maya, text: "Thank you, that made my week"},
	}},
	{peer: daniel, start: moment{dayCount: 5, hour: 17, minute: 30}, messages: []message{
		{sender: daniel, text: "Do you still have your niece’s old bike helmet?"},
		{sender: maya, text: "Purple, with cat ears. It’s yours."},
		{sender: daniel, text: "Ada is going to lose her mind. Thank you!"},
	}},
	{peer: daniel, start: moment{age: 100 * time.Minute}, unreadCount: 1, messages: []message{
		{sender: daniel, picture: duskPalette},
	}},
	{peer: grace, start: moment{dayCount: 2, hour: 15, minute: 5}, messages: []message{
		{sender: maya, text: "When do you next see daylight? I owe you a breakfast."},
		{sender: grace, text: "Two more nights and I’m a free woman"},
		{sender: grace, text: "The place with the pancakes?"},
		{sender: maya, text: "Obviously 🥞"},
	}},
	{peer: grace, start: moment{age: 12 * time.Minute}, unreadCount: 2, messages: []message{
		{sender: grace, text: "Awake at last"},
		{sender: grace, text: "Are we still on for tomorrow?"},
	}},

	{community: sundayWalkers, start: moment{dayCount: 6, hour: 8, minute: 30}, messages: []message{
		{sender: priya, text: "The lower path is muddy, so boots today."},
		{sender: hannah, text: "Biscuit and I will be five minutes late. One of us won’t get up."},
		{sender: tomas, text: "I have a dozen buns and no self-control. Please hurry."},
		{sender: maya, text: "On my way!"},
	}},
	{community: sundayWalkers, start: moment{age: 45 * time.Minute}, unreadCount: 3, messages: []message{
		{sender: priya, text: "Thank you all for last week. Best turnout we have had."},
		{sender: omar, picture: desertPalette},
		{sender: omar, text: "From the top of the ridge"},
		{sender: maya, text: "Worth every step. Same time on Sunday?"},
		{sender: priya, text: "Nine o’clock, by the bridge"},
		{sender: rosa, text: "I’ll bring the thermos"},
		{sender: daniel, text: "Count me in, plus one small cyclist"},
	}},
	{community: riversideChurch, start: moment{dayCount: 2, hour: 10, minute: 15}, messages: []message{
		{sender: daniel, text: "We pack pantry boxes tomorrow at noon. Four more hands would help."},
		{sender: jun, text: "I have two"},
		{sender: tomas, text: "And two here. I’ll bring the day’s bread."},
		{sender: rosa, text: "Bless you both."},
	}},
	{community: nightShift, start: moment{dayCount: 1, hour: 6, minute: 50}, messages: []message{
		{sender: amara, text: "Ten minutes to handover. We made it."},
		{sender: jun, text: "Last samples are out of the lab too"},
		{sender: maya, text: "There’s soup in the staff fridge for whoever is on tonight."},
		{sender: grace, text: "This is why you’re the Leader"},
	}},
}
