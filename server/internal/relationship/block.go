package relationship

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"threefold/server/internal/model"
)

// BlockUser hides two users from each other and deletes their follows in both directions. It also
// works on a hidden user, who could otherwise unblock, write and block again.
func (s *Service) BlockUser(ctx context.Context, userID, blockedID uuid.UUID) error {
	return s.changeRelationship(ctx, userID, blockedID, func(tx *gorm.DB, _ model.User) error {
		block := model.Block{BlockerID: userID, BlockedID: blockedID, CreatedAt: s.Now()}
		if inserted := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&block); inserted.RowsAffected == 0 {
			return inserted.Error
		}
		if err := s.Chats.PublishBlock(tx, userID, blockedID); err != nil {
			return err
		}
		bothDirections := [][]any{{userID, blockedID}, {blockedID, userID}}
		return tx.Delete(&model.Follow{}, "(follower_id, followee_id) IN ?", bothDirections).Error
	})
}

// UnblockUser removes the user's block. It restores no follow.
func (s *Service) UnblockUser(ctx context.Context, userID, blockedID uuid.UUID) error {
	return s.changeRelationship(ctx, userID, blockedID, func(tx *gorm.DB, _ model.User) error {
		return tx.Delete(&model.Block{}, "blocker_id = ? AND blocked_id = ?", userID, blockedID).Error
	})
}
