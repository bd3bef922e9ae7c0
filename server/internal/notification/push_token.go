package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"threefold/server/internal/database"
	"threefold/server/internal/model"
)

// RegisterPushToken stores the push token of a sign-in's device. The token leaves any earlier
// sign-in on that device, whose pushes would otherwise reach the new account's user.
func (s *Service) RegisterPushToken(ctx context.Context, signInID uuid.UUID, token string) error {
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		if err := database.AcquireLock(tx, "push-token:"+token); err != nil {
			return err
		}
		if err := tx.Delete(&model.PushToken{}, "token = ? AND sign_in_id <> ?", token, signInID).Error; err != nil {
			return err
		}
		return tx.Clauses(clause.OnConflict{
			Columns:   []clause.Column{{Name: "sign_in_id"}},
			DoUpdates: clause.AssignmentColumns([]string{"token"}),
		}).Create(&model.PushToken{SignInID: signInID, Token: token, CreatedAt: s.Now()}).Error
	})
	if err != nil {
		return fmt.Errorf("register push token of signInID=%s: %w", signInID, err)
	}
	return nil
}

// UnregisterPushToken stops pushes to a sign-in's device.
func (s *Service) UnregisterPushToken(ctx context.Context, signInID uuid.UUID) error {
	if err := s.DB.WithContext(ctx).Delete(&model.PushToken{}, "sign_in_id = ?", signInID).Error; err != nil {
		return fmt.Errorf("delete push token of signInID=%s: %w", signInID, err)
	}
	return nil
}
