package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/database"
	"threefold/server/internal/outbox"
)

// JobNotifyGroup is handled by NotifyGroup. The queue coalesces the requests of one chat.
const JobNotifyGroup outbox.Kind = "chat:notify-group"

// NotifyGroup writes the notifications of a group chat, so that sending writes no row per member.
func (s *Service) NotifyGroup(ctx context.Context, chatID uuid.UUID) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		// Deleting the chat locks its members in another order. Sending does not wait for this lock.
		if err := tx.Exec("SELECT FROM chats WHERE id = ? FOR KEY SHARE", chatID).Error; err != nil {
			return fmt.Errorf("lock chat id=%s: %w", chatID, err)
		}
		return s.Notifications.CreateForChat(tx, api.NotificationActionGroupMessaged, chatID)
	})
}
