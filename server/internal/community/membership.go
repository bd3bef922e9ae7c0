package community

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"threefold/server/api"
	"threefold/server/internal/chat"
	"threefold/server/internal/entry"
	"threefold/server/internal/model"
	"threefold/server/internal/notification"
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
			return endMembership(tx, community, userID)
		}
		successor, err := findSuccessor(tx, communityID)
		if err != nil {
			return err
		}
		if successor != nil {
			return newTransferRequired()
		}
		return deleteLockedCommunity(tx, community)
	})
}

func (s *Service) applyJoin(tx *gorm.DB, community model.Community, userID uuid.UUID) error {
	existing, err := findMembership(tx, community.ID, userID)
	if err != nil || (existing != nil && existing.Status == api.MembershipStatusActive) {
		return err
	}
	var removalCount int64
	err = tx.Model(&model.RemovedMember{}).Where("community_id = ? AND user_id = ?", community.ID, userID).Count(&removalCount).Error
	switch {
	case err != nil:
		return err
	case community.JoinMode == api.JoinModeOpen && removalCount == 0:
		return s.activateMember(tx, community, userID, api.RoleMember)
	case existing == nil:
		return s.createJoinRequest(tx, community.ID, userID)
	default:
		return nil
	}
}

func (s *Service) createJoinRequest(tx *gorm.DB, communityID, userID uuid.UUID) error {
	request := model.Membership{
		CommunityID: communityID, UserID: userID, Role: api.RoleMember, Status: api.MembershipStatusPending, StatusSince: s.Now(),
	}
	if err := tx.Create(&request).Error; err != nil {
		return err
	}
	var moderatorIDs []uuid.UUID
	err := tx.Model(&model.Membership{}).Where("community_id = ? AND role IN ?", communityID, moderatorRoles).
		Pluck("user_id", &moderatorIDs).Error
	if err != nil {
		return err
	}
	activity := notification.Activity{Action: api.NotificationActionJoinRequested, ActorID: userID, TargetID: communityID}
	return s.Notifications.Create(tx, activity, moderatorIDs...)
}

// activateMember makes the user an active member of the community and its chat.
func (s *Service) activateMember(tx *gorm.DB, community model.Community, userID uuid.UUID, role api.Role) error {
	membership := model.Membership{
		CommunityID: community.ID, UserID: userID, Role: role, Status: api.MembershipStatusActive, StatusSince: s.Now(),
	}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&membership).Error; err != nil {
		return err
	}
	if err := tx.Delete(&model.RemovedMember{}, "community_id = ? AND user_id = ?", community.ID, userID).Error; err != nil {
		return err
	}
	return chat.AddMember(tx, community.ChatID, userID)
}

// endMembership takes the user out of the community and its chat, and makes their posts private.
func endMembership(tx *gorm.DB, community model.Community, userID uuid.UUID) error {
	// The deletion waits for a save that holds the membership's lock, so it comes first.
	if err := tx.Delete(&model.Membership{}, "community_id = ? AND user_id = ?", community.ID, userID).Error; err != nil {
		return err
	}
	if err := entry.MakePrivate(tx, "community_id = ? AND author_id = ?", community.ID, userID); err != nil {
		return err
	}
	return chat.RemoveMember(tx, community.ChatID, userID)
}
