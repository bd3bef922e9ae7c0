package community

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/chat"
	"threefold/server/internal/entry"
	"threefold/server/internal/model"
	"threefold/server/internal/visibility"
)

// DeleteCommunity deletes a community, as its leader.
func (s *Service) DeleteCommunity(ctx context.Context, userID, communityID uuid.UUID) error {
	return s.changeCommunity(ctx, communityID, func(tx *gorm.DB, community model.Community) error {
		if err := requireRole(tx, communityID, userID, leaderRoles); err != nil {
			return err
		}
		return deleteLockedCommunity(tx, community)
	})
}

// Delete deletes a community, if it exists, without checking a role.
func Delete(tx *gorm.DB, communityID uuid.UUID) error {
	var community model.Community
	if found := tx.Clauses(writeLock).Find(&community, "id = ?", communityID); found.RowsAffected == 0 {
		return found.Error
	}
	return deleteLockedCommunity(tx, community)
}

// RemoveUser ends every membership of a user who deletes their account. Each community that they
// lead passes to its successor, or is deleted if it has none. It can be repeated. To avoid a
// deadlock, call it before tx locks the user's row.
func (s *Service) RemoveUser(tx *gorm.DB, userID uuid.UUID) error {
	var communities []model.Community
	joinedIDs := tx.Model(&model.Membership{}).Select("community_id").Where("user_id = ?", userID)
	if err := tx.Clauses(writeLock).Order("id").Find(&communities, "id IN (?)", joinedIDs).Error; err != nil {
		return fmt.Errorf("lock communities of userID=%s: %w", userID, err)
	}
	for _, community := range communities {
		if err := s.leaveWithSuccession(tx, community, userID); err != nil {
			return fmt.Errorf("remove userID=%s from community id=%s: %w", userID, community.ID, err)
		}
	}
	return nil
}

func (s *Service) leaveWithSuccession(tx *gorm.DB, community model.Community, userID uuid.UUID) error {
	membership, err := findMembership(tx, community.ID, userID)
	if err != nil || membership == nil {
		return err
	}
	if err := endMembership(tx, community, userID); err != nil || membership.Role != api.RoleLeader {
		return err
	}
	successor, err := findSuccessor(tx, community.ID)
	if err != nil {
		return err
	}
	if successor == nil {
		return deleteLockedCommunity(tx, community)
	}
	return s.assignRole(tx, uuid.Nil, community.ID, successor.UserID, api.RoleLeader)
}

// findSuccessor returns the coleader who has been an active member for longest, else the member who
// has, else nil. A suspended or deleted user is never a successor.
func findSuccessor(tx *gorm.DB, communityID uuid.UUID) (*model.Membership, error) {
	return findFirstMembership(tx.Joins("JOIN users ON users.id = memberships.user_id").
		Where("community_id = ? AND status = 'active' AND role <> 'leader'", communityID).Where(visibility.IsActive("users")).
		Order("rank, status_since, user_id"))
}

// deleteLockedCommunity deletes the community with its chat, and makes its entries private.
func deleteLockedCommunity(tx *gorm.DB, community model.Community) error {
	// As in endMembership, this waits for the saves that are posting to the community.
	if err := tx.Delete(&model.Membership{}, "community_id = ?", community.ID).Error; err != nil {
		return err
	}
	if err := entry.MakePrivate(tx, "community_id = ?", community.ID); err != nil {
		return err
	}
	if err := tx.Delete(&community).Error; err != nil {
		return err
	}
	return chat.DeleteChat(tx, community.ChatID)
}
