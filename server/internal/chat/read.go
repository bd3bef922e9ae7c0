package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/database"
)

// The read position never moves back, and never past the newest message.
const advanceReadPositionStatement = `
UPDATE chat_members
SET last_read_sequence_number = GREATEST(last_read_sequence_number, LEAST(?, chats.last_sequence_number))
FROM chats
WHERE chats.id = chat_id AND chat_id = ? AND user_id = ?
RETURNING last_read_sequence_number`

// MarkChatRead advances a member's read position and sends the unread count to all of their devices.
func (s *Service) MarkChatRead(ctx context.Context, userID uuid.UUID, request api.ChatReadRequest) (api.ChatUnreadEvent, error) {
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		var readPosition int64
		if err := tx.Raw(advanceReadPositionStatement, request.SequenceNumber, request.ChatID, userID).Scan(&readPosition).Error; err != nil {
			return fmt.Errorf("advance read position of userID=%s in chat id=%s: %w", userID, request.ChatID, err)
		}
		return s.Notifications.MarkChatRead(tx, userID, request.ChatID, readPosition)
	})
	if err != nil {
		return api.ChatUnreadEvent{}, err
	}
	chat, err := s.GetChat(ctx, userID, request.ChatID)
	if err != nil {
		return api.ChatUnreadEvent{}, err
	}
	unread := api.ChatUnreadEvent{ChatID: chat.ID, UnreadCount: chat.UnreadCount}
	s.publishUnreadCount(ctx, userID, unread)
	return unread, nil
}
