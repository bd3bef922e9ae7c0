package demo

import "time"

var signUpMoment = moment{dayCount: 370, hour: 9}

var accounts = []*account{maya, daniel, grace, omar, priya, rosa, tomas, hannah, jun, amara}

var follows = []follow{
	{follower: maya, followees: []*account{daniel, grace, omar, priya, rosa, tomas}, start: moment{dayCount: 200, hour: 12}},
	{follower: grace, followees: []*account{maya, daniel, priya, rosa, amara}, start: moment{dayCount: 190, hour: 9}},
	{follower: daniel, followees: []*account{maya, grace, omar, rosa, tomas, amara}, start: moment{dayCount: 170, hour: 13}},
	{follower: rosa, followees: []*account{maya, daniel, grace, hannah, tomas}, start: moment{dayCount: 150, hour: 10}},
	{follower: priya, followees: []*account{maya, daniel, grace, omar, hannah, jun}, start: moment{dayCount: 120, hour: 15}},
	{follower: omar, followees: []*account{daniel, priya, tomas, jun}, start: moment{dayCount: 100, hour: 11}},
	{follower: tomas, followees: []*account{maya, daniel, omar, rosa, jun}, start: moment{dayCount: 80, hour: 14}},
	{follower: hannah, followees: []*account{maya, grace, priya, rosa}, start: moment{dayCount: 60, hour: 17}},
	{follower: amara, followees: []*account{daniel, grace, priya, hannah}, start: moment{dayCount: 45, hour: 8}},
	{follower: jun, followees: []*account{maya, omar, tomas, amara}, start: moment{dayCount: 20, hour: 18}},
	{follower: omar, followees: []*account{maya}, start: moment{dayCount: 1, hour: 11}},
	{follower: maya, followees: []*account{hannah}, start: moment{dayCount: 1, hour: 9}, isPending: true},
	{follower: amara, followees: []*account{rosa}, start: moment{dayCount: 1, hour: 16}, isPending: true},
	{follower: jun, followees: []*account{rosa}, start: moment{age: 4 * time.Hour}, isPending: true},
}

var maya = &account{
	Login: Login{Email: "maya@example.com", DisplayName: "Maya Chen", Handle: "maya"},
	bio:   "Walks, soup and small wins.",
	items: []string{
		"A long walk by the river before work",
		"Mom called just to tell me about her tomatoes",
		"Ginger soup, and enough left for tomorrow",
		"My presentation went better than I feared",
		"Grace made me laugh until I had to sit down",
		"Coffee on the back step while the street woke up",
		"The heron was back under the bridge on my walk",
		"My brother sent a photo of us from 1998",
		"Finally cleared the desk. It is a nice desk",
		"Mom’s dumplings, from the freezer, on a day I needed them",
		"A new colleague said I made her first week easier",
		"Morning swim. Twenty lengths and no counting after that",
		"Miso slept on my feet through the whole meeting",
		"Priya knew a path I have walked past for six years",
		"Lentil soup with too much lemon, exactly right",
		"Said no to something and the sky stayed up",
		"Dad learned to send voice notes. There were eleven",
		"An evening walk with no podcast",
		"The basil survived my week away",
		"Coffee with Rosa, who asks the second question",
		"Paid off the last of the dentist’s bill",
		"Morning fog lifting off the playing fields",
		"My niece wanted me, specifically, to read the story",
		"Took soup next door and came home with a cake",
		"A friend remembered the date and checked in",
		"Fixed the wobbly chair instead of apologizing for it",
		"Mom and I did the crossword over the phone",
		"A lunchtime walk turned the whole day around",
		"Sang the alto line without getting lost",
	},
}

var daniel = &account{
	Login: Login{Email: "daniel@example.com", DisplayName: "Daniel Okafor", Handle: "daniel"},
	bio:   "Dad of two. Teaches math, burns toast.",
	items: []string{
		"A student said “oh, I get it” and meant it",
		"Both kids asleep by eight",
		"Ada read the bedtime story to me for a change",
		"My mother’s jollof rice, delivered with advice",
		"Finished the grading before the weekend",
		"Kitchen dancing while the pasta boiled",
		"The baby has a new word, and it is “again”",
		"An old pupil stopped me to say she is an engineer now",
		"Ngozi let me sleep in",
	},
}

var grace = &account{
	Login: Login{Email: "grace@example.com", DisplayName: "Grace Lee", Handle: "grace_lee"},
	bio:   "Night nurse. Asleep when you read this.",
	items: []string{
		"A patient walked to the window on his own",
		"Blackout curtains",
		"Sunrise from the top of the parking garage",
		"A full team on the ward for once",
		"New shoes that lasted all twelve hours",
		"A family left us a card and a box of clementines",
		"Breakfast for dinner with my sister",
		"Our student nurse got her first IV in",
		"Three days off in a row",
	},
}

var omar = &account{
	Login: Login{Email: "omar@example.com", DisplayName: "Omar Haddad", Handle: "omar"},
	bio:   "Retired, allegedly. Usually up a hill.",
	items: []string{
		"My grandson beat me at chess, fair and square",
		"Cardamom coffee in the small cups",
		"A kestrel hovering right at eye level",
		"Forty-one years married and still things to talk about",
		"The fig tree has forgiven my pruning",
		"Resoled boots, good for another thousand miles",
		"A letter, on paper, from my cousin in Amman",
		"Repaired a stranger’s lamp at the library",
		"Dry socks at the bottom of the bag",
	},
}

var priya = &account{
	Login: Login{Email: "priya@example.com", DisplayName: "Priya Nair", Handle: "priya"},
	bio:   "Maps, notebooks and the long way round.",
	items: []string{
		"Wrote two pages and kept one",
		"Amma’s dosa batter rose perfectly",
		"Found a 1962 trail map in the thrift store",
		"The client chose the design I liked",
		"A notebook with nothing in it yet",
		"Everyone got back to the cars before the rain",
		"My poem came back with a kind rejection",
		"Yoga on the balcony, watched by a pigeon",
		"The long way home",
	},
}

var rosa = &account{
	Login:     Login{Email: "rosa@example.com", DisplayName: "Rosa Diaz", Handle: "rosa"},
	bio:       "Choir, garden, grandchildren.",
	isPrivate: true,
	items: []string{
		"The whole choir breathed in at the same moment",
		"Lucía drew me with a crown",
		"Seedlings on every windowsill",
		"My hands were good today, so I played the piano",
		"Tamales with my sisters, all talking at once",
		"A robin kept me company while I weeded",
		"Found Miguel’s handwriting in a cookbook",
		"Someone saved me a seat",
	},
}

var tomas = &account{
	Login: Login{Email: "tomas@example.com", DisplayName: "Tomás Rivera", Handle: "tomas"},
	bio:   "Baker. Up before the birds.",
	items: []string{
		"Sold out by eleven",
		"The crackle of loaves cooling",
		"A regular brought her newborn in to meet us",
		"The old oven made it through another week",
		"Empty streets on the ride to work",
		"My apprentice’s croissants are better than mine",
		"Leftover bread found a home at the shelter",
		"An afternoon nap with flour in my hair",
	},
}

var hannah = &account{
	Login:     Login{Email: "hannah@example.com", DisplayName: "Hannah Weiss", Handle: "hannah"},
	bio:       "Librarian with a very old dog.",
	isPrivate: true,
	items: []string{
		"Biscuit managed the whole park today",
		"Found the book from “it was blue, with a boat”",
		"Twenty toddlers, briefly silent, at story time",
		"Friday candles and nowhere to be",
		"Turned the heel on my first sock",
		"The vet said “see you next year”",
		"A book came back after 19 years, with a note",
	},
}

var jun = &account{
	Login: Login{Email: "jun@example.com", DisplayName: "Jun Park", Handle: "jun"},
	bio:   "New in town. 매일 세 가지 감사.",
	items: []string{
		"엄마가 보내 주신 김치가 도착했다",
		"Got across town without the map",
		"The experiment worked twice in a row 🎉",
		"My lab mates invited me to trivia night",
		"오랜 친구와 두 시간 동안 통화했다",
		"The barista knows my order now",
		"A secondhand bike with a working bell",
	},
}

var amara = &account{
	Login: Login{Email: "amara@example.com", DisplayName: "Amara Bello", Handle: "amara"},
	bio:   "Midwife, runner, aunt of seven.",
	items: []string{
		"Twins at 4 a.m., both loud",
		"Ran five miles and liked four of them",
		"A first-time dad who asked every question",
		"My braids are done and I feel like royalty",
		"Plantain, fried by somebody else",
		"A baby I delivered started school",
		"The on-call phone stayed quiet",
	},
}
