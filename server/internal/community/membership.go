package community

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/chat"
	"threefold/server/internal/entry"
	"threefold/server/internal/model"
)

// JoinCommunity joins an open community, or asks to join. It can be repeated.
func (s *Service) JoinCommunity(ctx context.Context, userID, communityID uuid.UUID) (api.Membership, error) {
	var membership *model.Membership
	err := s.changeCommunity(ctx, communityID, func(tx *gorm.DB, community model.Community) (err error) {
		if err := s.applyJoin(tx, community, userID); err != nil {
			return err
		}
		membership, err = findMembership(tx, communityID, userID)
		return err
	})
	if err != nil {
		return api.Membership{}, err
	}
	return api.Membership{Role: membership.Role, Status: membership.Status}, nil
}

// LeaveCommunity ends the user's membership or request. A leader can leave only as the last member,
// which deletes the community.
func (s *Service) LeaveCommunity(ctx context.Context, userID, communityID uuid.UUID) error {
	return s.changeCommunity(ctx, communityID, func(tx *gorm.DB, community model.Community) error {
		membership, err := findMembership(tx, communityID, userID)
		if err != nil || membership == nil {
			return err
		}
		if membership.Role != api.RoleLeader {
			return s.endMembership(tx, community, userID)
		}
		successor, err := findSuccessor(tx, communityID)
		if err != nil {
			return err
		}
		if successor != nil {
			return newTransferRequired()
		}
		return s.deleteLockedCommunity(tx, community)
	})
}

func (s *Service) applyJoin(tx *gorm.DB, community model.Community, userID uuid.UUID) error {
	existing, err := findMembership(tx, community.ID, userID)
	if err != nil || existing != nil {
		return err
	}
	var removalCount int64
	err = tx.Model(&model.RemovedMember{}).Where("community_id = ? AND user_id = ?", community.ID, userID).Count(&removalCount).Error
	if err != nil {
		return err
	}
	if community.JoinMode == api.JoinModeApproval || removalCount > 0 {
		return s.createJoinRequest(tx, community.ID, userID)
	}
	if err := s.addMember(tx, community, userID, api.RoleMember); err != nil {
		return err
	}
	return s.replaceSuspendedLeader(tx, community.ID)
}

// addMember makes the user an active member of the community and its chat.
func (s *Service) addMember(tx *gorm.DB, community model.Community, userID uuid.UUID, role api.Role) error {
	membership := model.Membership{
		CommunityID: community.ID, UserID: userID, Role: role, Status: api.MembershipStatusActive, StatusSince: s.Now(),
	}
	if err := tx.Create(&membership).Error; err != nil {
		return err
	}
	return chat.AddMembers(tx, community.ChatID, userID)
}

// endMembership takes the user out of the community and its chat, and makes their posts private.
func (s *Service) endMembership(tx *gorm.DB, community model.Community, userID uuid.UUID) error {
	// The deletion waits for a save that holds the membership's lock, so it comes first.
	if err := tx.Delete(&model.Membership{}, "community_id = ? AND user_id = ?", community.ID, userID).Error; err != nil {
		return err
	}
	if err := entry.MakePrivate(tx, "community_id = ? AND author_id = ?", community.ID, userID); err != nil {
		return err
	}
	return s.Chats.RemoveMember(tx, community.ChatID, userID)
}
