// Package relationship manages follows, follow requests and blocks.
package relationship

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"threefold/server/internal/chat"
	"threefold/server/internal/database"
	"threefold/server/internal/model"
	"threefold/server/internal/notification"
	"threefold/server/internal/problem"
)

// Service implements follows and blocks.
type Service struct {
	DB            *gorm.DB
	Chats         *chat.Service
	Notifications *notification.Service
	Now           func() time.Time
}

// changeRelationship runs change while no other change between the two users can run, so a follow
// never outlives a concurrent block. It also locks the other user's row, so a request never stays
// pending for an account that concurrently goes public.
func (s *Service) changeRelationship(
	ctx context.Context, userID, otherUserID uuid.UUID, change func(tx *gorm.DB, otherUser model.User) error,
) error {
	if userID == otherUserID {
		return problem.NewInvalidInput("id", "must name another user than the caller")
	}
	firstID, secondID := userID.String(), otherUserID.String()
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		if err := database.AcquireLock(tx, "relationship:"+min(firstID, secondID)+max(firstID, secondID)); err != nil {
			return err
		}
		var otherUser model.User
		found := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).Find(&otherUser, "id = ?", otherUserID)
		if found.Error != nil {
			return found.Error
		}
		if found.RowsAffected == 0 {
			return problem.NewNotFound("user id=%s does not exist", otherUserID)
		}
		return change(tx, otherUser)
	})
	if err != nil {
		return fmt.Errorf("change relationship of userID=%s with otherUserID=%s: %w", userID, otherUserID, err)
	}
	return nil
}
