package demo

import "threefold/server/api"

// maya has another role in each.
var communities = []*community{sundayWalkers, riversideChurch, nightShift}

var sundayWalkers = &community{
	name:        "Sunday Walkers",
	description: "A slow walk and three good things each week.",
	prompt:      "What made you stop and look this week?",
	joinMode:    api.JoinModeApproval,
	cover:       meadowPalette,
	creation:    moment{dayCount: 70, hour: 10},
	promotion:   moment{dayCount: 3, hour: 12},
	leader:      priya,
	coleader:    maya,
	members:     []*account{omar, maya, daniel, rosa, tomas, hannah},
	requesters:  []*account{jun, amara},
}

var riversideChurch = &community{
	name:        "Riverside Church",
	description: "Giving thanks together between Sundays.",
	prompt:      "Who helped you this week?",
	joinMode:    api.JoinModeOpen,
	cover:       duskPalette,
	creation:    moment{dayCount: 130, hour: 13},
	promotion:   moment{dayCount: 110, hour: 13},
	leader:      daniel,
	coleader:    rosa,
	members:     []*account{rosa, grace, maya, tomas, amara, jun, priya},
}

var nightShift = &community{
	name:        "Night Shift",
	description: "For the people who keep the ward going.",
	joinMode:    api.JoinModeApproval,
	cover:       nightPalette,
	creation:    moment{dayCount: 160, hour: 21},
	promotion:   moment{dayCount: 150, hour: 21},
	leader:      maya,
	coleader:    grace,
	members:     []*account{grace, amara, jun},
	requesters:  []*account{tomas},
}
