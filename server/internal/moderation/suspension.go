package moderation

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"threefold/server/internal/database"
	"threefold/server/internal/model"
	"threefold/server/internal/usertext"
)

// SuspendUser hides a user everywhere, signs their devices out and refuses new sign-ins. It deletes
// nothing.
func (s *Service) SuspendUser(ctx context.Context, handleOrID string) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		userID, err := setSuspendedAt(tx, handleOrID, new(s.Now()))
		if err != nil {
			return err
		}
		return s.Auth.RevokeAllSignIns(tx, userID)
	})
}

// ReinstateUser ends a suspension. The user has to sign in again.
func (s *Service) ReinstateUser(ctx context.Context, handleOrID string) error {
	_, err := setSuspendedAt(s.DB.WithContext(ctx), handleOrID, nil)
	return err
}

func setSuspendedAt(db *gorm.DB, handleOrID string, suspendedAt *time.Time) (userID uuid.UUID, err error) {
	value := strings.TrimPrefix(strings.ToLower(usertext.Trim(handleOrID)), "@")
	condition := clause.Eq{Column: "handle", Value: value}
	if id, err := uuid.Parse(value); err == nil {
		condition = clause.Eq{Column: "id", Value: id}
	}
	var user model.User
	result := db.Model(&user).Clauses(clause.Returning{}).Where(condition).Update("suspended_at", suspendedAt)
	if result.Error == nil && result.RowsAffected == 0 {
		return uuid.Nil, fmt.Errorf("no user has %s=%q", condition.Column, value)
	}
	return user.ID, result.Error
}
