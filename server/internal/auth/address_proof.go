package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"threefold/server/api"
	"threefold/server/internal/model"
)

// FindUserByCode consumes the address's current code like VerifyCode, but neither signs in nor
// creates an account. It also finds a suspended user.
func (s *Service) FindUserByCode(ctx context.Context, request api.VerifyRequest) (userID uuid.UUID, exists bool, err error) {
	email, err := normalizeEmail(request.Email)
	if err != nil {
		return uuid.Nil, false, err
	}
	if err := s.consumeCode(ctx, email, request.Code); err != nil {
		return uuid.Nil, false, err
	}
	var user model.User
	result := s.DB.WithContext(ctx).Select("id").Find(&user, "email_hash = ?", s.HashKey.Hash(email))
	if result.Error != nil {
		return uuid.Nil, false, fmt.Errorf("find user by email hash: %w", result.Error)
	}
	return user.ID, result.RowsAffected > 0, nil
}
