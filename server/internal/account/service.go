// Package account manages a user's own profile.
package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/encryption"
	"threefold/server/internal/media"
	"threefold/server/internal/model"
	"threefold/server/internal/problem"
	"threefold/server/internal/relationship"
)

// Service implements profile setup and editing.
type Service struct {
	DB            *gorm.DB
	Keyring       *encryption.Keyring
	Relationships *relationship.Service
	Now           func() time.Time
}

// GetUser returns a user's own account.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (api.User, error) {
	var user model.User
	if err := s.DB.WithContext(ctx).Take(&user, "id = ? AND deleted_at IS NULL", userID).Error; err != nil {
		return api.User{}, wrapLoadError(err, userID)
	}
	email, err := s.Keyring.Decrypt(model.UserEmailColumn, user.ID, user.EmailCiphertext)
	if err != nil {
		return api.User{}, err
	}
	return api.User{
		ID:                user.ID,
		Email:             string(email),
		Handle:            lo.FromPtr(user.Handle),
		DisplayName:       user.DisplayName,
		AvatarURL:         media.FormatOptionalURL(user.AvatarMediaID),
		Bio:               user.Bio,
		IsPrivate:         user.IsPrivate,
		DefaultVisibility: user.DefaultVisibility,
		CreatedAt:         user.CreatedAt,
	}, nil
}

// wrapLoadError handles an account that was deleted after its request was authenticated.
func wrapLoadError(err error, userID uuid.UUID) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return problem.NewUnauthenticated("user id=%s is deleted", userID)
	}
	return fmt.Errorf("load user id=%s: %w", userID, err)
}
