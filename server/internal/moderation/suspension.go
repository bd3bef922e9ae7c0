package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"threefold/server/internal/database"
	"threefold/server/internal/model"
	"threefold/server/internal/usertext"
)

// SuspendUser hides a user everywhere, passes on the communities that they lead, signs their devices
// out and refuses new sign-ins. It deletes nothing.
func (s *Service) SuspendUser(ctx context.Context, handleOrID string) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		userID, err := findUserID(tx, handleOrID)
		if err != nil {
			return err
		}
		if err := s.setSuspendedAt(tx, userID, new(s.Now())); err != nil {
			return err
		}
		if err := s.Chats.PublishHiddenUser(tx, userID); err != nil {
			return err
		}
		return s.Auth.RevokeAllSignIns(tx, userID)
	})
}

// ReinstateUser ends a suspension. The user has to sign in again, and regains no leadership.
func (s *Service) ReinstateUser(ctx context.Context, handleOrID string) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		userID, err := findUserID(tx, handleOrID)
		if err != nil {
			return err
		}
		return s.setSuspendedAt(tx, userID, nil)
	})
}

func (s *Service) setSuspendedAt(tx *gorm.DB, userID uuid.UUID, suspendedAt *time.Time) error {
	return s.Communities.ChangeSuspension(tx, userID, func() error {
		return tx.Model(&model.User{ID: userID}).Update("suspended_at", suspendedAt).Error
	})
}

func findUserID(db *gorm.DB, handleOrID string) (uuid.UUID, error) {
	value := usertext.NormalizeHandle(handleOrID)
	condition := clause.Eq{Column: "handle", Value: value}
	if id, err := uuid.Parse(value); err == nil {
		condition = clause.Eq{Column: "id", Value: id}
	}
	var user model.User
	found := db.Select("id").Where(condition).Find(&user)
	if found.Error == nil && found.RowsAffected == 0 {
		return uuid.Nil, fmt.Errorf("no user has %s=%q", condition.Column, value)
	}
	return user.ID, found.Error
}
