package community

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"threefold/server/internal/database"
	"threefold/server/internal/entry"
	"threefold/server/internal/model"
)

// DeleteCommunity deletes a community, as its leader.
func (s *Service) DeleteCommunity(ctx context.Context, userID, communityID uuid.UUID) error {
	return s.changeCommunity(ctx, communityID, func(tx *gorm.DB, community model.Community) error {
		if err := requireRole(tx, communityID, userID, leaderRoles); err != nil {
			return err
		}
		return s.deleteLockedCommunity(tx, community)
	})
}

// RemoveCommunity deletes a community, if it exists, without checking a role.
func (s *Service) RemoveCommunity(tx *gorm.DB, communityID uuid.UUID) error {
	var community model.Community
	if found := tx.Clauses(database.WriteLock).Find(&community, "id = ?", communityID); found.RowsAffected == 0 {
		return found.Error
	}
	return s.deleteLockedCommunity(tx, community)
}

// deleteLockedCommunity deletes the community with its chat, and makes its entries private.
func (s *Service) deleteLockedCommunity(tx *gorm.DB, community model.Community) error {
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
	return s.Chats.DeleteChat(tx, community.ChatID)
}
