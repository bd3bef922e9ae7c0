package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"threefold/server/api"
	"threefold/server/internal/contract"
	"threefold/server/internal/model"
	"threefold/server/internal/problem"
	"threefold/server/internal/usertext"
)

// GetHandleAvailability reports whether no other user has the handle.
func (s *Service) GetHandleAvailability(ctx context.Context, userID uuid.UUID, handleInput string) (api.HandleAvailability, error) {
	handle, err := parseHandle(handleInput)
	if err != nil {
		return api.HandleAvailability{}, err
	}
	var ownerCount int64
	err = s.DB.WithContext(ctx).Model(&model.User{}).Where("handle = ? AND id <> ?", handle, userID).Count(&ownerCount).Error
	if err != nil {
		return api.HandleAvailability{}, fmt.Errorf("count owners of a handle: %w", err)
	}
	return api.HandleAvailability{IsAvailable: ownerCount == 0}, nil
}

func parseHandle(input string) (string, error) {
	handle := usertext.NormalizeHandle(input)
	if contract.ValidatePayload("Handle", handle) != nil {
		return "", problem.NewInvalidInput("handle", "must be 3 to 20 characters from a-z, 0-9 and _")
	}
	return handle, nil
}
