// Package auth signs users in with emailed codes and issues their tokens.
package auth

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"threefold/server/internal/encryption"
	"threefold/server/internal/event"
	"threefold/server/internal/mail"
	"threefold/server/internal/model"
	"threefold/server/internal/outbox"
)

// Service implements sign-in.
type Service struct {
	DB        *gorm.DB
	Keyring   *encryption.Keyring
	HashKey   encryption.HashKey
	JWTSecret []byte
	Mailer    mail.Mailer
	Bus       *event.Bus
	Queue     *outbox.Queue
	Now       func() time.Time
}

// DeleteExpired deletes the codes that no limit counts anymore and the sign-ins whose refresh token
// has expired.
func (s *Service) DeleteExpired(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	if err := db.Delete(&model.SignInCode{}, "created_at < ?", s.Now().Add(-wrongGuessLimit.Window)).Error; err != nil {
		return fmt.Errorf("delete expired sign-in codes: %w", err)
	}
	if err := db.Delete(&model.SignIn{}, "refreshed_at < ?", s.Now().Add(-refreshTokenLifetime)).Error; err != nil {
		return fmt.Errorf("delete expired sign-ins: %w", err)
	}
	return nil
}
