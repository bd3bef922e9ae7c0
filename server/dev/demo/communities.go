package demo

import (
	"context"
	"time"

	"threefold/server/api"
)

type community struct {
	name, description, prompt string
	joinMode                  api.JoinMode
	cover                     *palette
	creation, promotion       moment
	leader, coleader          *account
	// members join one a day, and include the coleader.
	members    []*account
	requesters []*account
}

func (s *seeder) scheduleCommunities() {
	for _, community := range communities {
		creationTime := s.timeline.resolveMoment(community.creation)
		s.timeline.addStep(creationTime, func(ctx context.Context) error { return s.createCommunity(ctx, community) })
		for index, member := range community.members {
			joinTime := creationTime.AddDate(0, 0, index+1)
			s.scheduleJoin(joinTime, community, member)
			s.scheduleMemberUpdate(joinTime.Add(time.Hour), community, member, api.UpdateMemberRequest{Status: new(api.MembershipStatusActive)})
		}
		promotionTime := s.timeline.resolveMoment(community.promotion)
		s.scheduleMemberUpdate(promotionTime, community, community.coleader, api.UpdateMemberRequest{Role: new(api.RoleColeader)})
		for index, requester := range community.requesters {
			s.scheduleJoin(s.timeline.resolveMoment(moment{age: time.Duration(index+2) * time.Hour}), community, requester)
		}
	}
}

func (s *seeder) createCommunity(ctx context.Context, community *community) error {
	leaderID := s.userIDs[community.leader]
	coverID, err := s.uploadPicture(ctx, leaderID, community.cover, coverSize)
	if err != nil {
		return err
	}
	s.communities[community], err = s.services.Communities.CreateCommunity(ctx, leaderID, api.CreateCommunityRequest{
		Name: community.name, Description: community.description, JoinMode: community.joinMode, CoverMediaID: &coverID,
	})
	if err != nil || community.prompt == "" {
		return err
	}
	_, err = s.services.Communities.PinPrompt(ctx, leaderID, s.communities[community].ID, community.prompt)
	return err
}

func (s *seeder) scheduleJoin(joinTime time.Time, community *community, member *account) {
	s.timeline.addStep(joinTime, func(ctx context.Context) error {
		_, err := s.services.Communities.JoinCommunity(ctx, s.userIDs[member], s.communities[community].ID)
		return err
	})
}

func (s *seeder) scheduleMemberUpdate(updateTime time.Time, community *community, member *account, request api.UpdateMemberRequest) {
	s.timeline.addStep(updateTime, func(ctx context.Context) error {
		leaderID := s.userIDs[community.leader]
		_, err := s.services.Communities.UpdateMember(ctx, leaderID, s.communities[community].ID, s.userIDs[member], request)
		return err
	})
}
