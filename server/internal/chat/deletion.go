package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"threefold/server/api"
	"threefold/server/internal/database"
	"threefold/server/internal/event"
	"threefold/server/internal/model"
	"threefold/server/internal/visibility"
)

// DeleteMessage deletes a message for its sender, or for a leader or coleader of its community.
func (s *Service) DeleteMessage(ctx context.Context, userID, messageID uuid.UUID) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		if err := visibility.Require(tx, userID, visibility.CanDeleteMessage, "messages", messageID); err != nil {
			return err
		}
		return s.RemoveMessage(tx, messageID)
	})
}

// RemoveMessage erases a message's content without checking who asks, and tells open sockets when tx
// commits. It does nothing for a message that is already deleted.
func (s *Service) RemoveMessage(tx *gorm.DB, messageID uuid.UUID) error {
	var message model.Message
	result := tx.Model(&message).Clauses(clause.Returning{}).Where("id = ? AND deleted_at IS NULL", messageID).
		Updates(map[string]any{"text_ciphertext": nil, "media_id": nil, "deleted_at": s.Now()})
	if result.Error != nil {
		return fmt.Errorf("erase message id=%s: %w", messageID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	s.publishAfterCommit(tx, message.ChatID, messageEvent{
		name:     event.ChatMessageDeleted,
		senderID: message.SenderID,
		payload:  api.MessageDeletedEvent{ChatID: message.ChatID, MessageID: messageID},
	})
	return s.Notifications.ReplaceDeletedMessage(tx, messageID)
}

// DeleteConversations deletes a user's conversations with both sides' messages, which deleting the
// user's row would leave in a chat that nothing owns.
func DeleteConversations(tx *gorm.DB, userID uuid.UUID) error {
	err := tx.Delete(&model.Chat{}, "id IN (SELECT chat_id FROM conversations WHERE first_user_id = ? OR second_user_id = ?)", userID, userID).Error
	if err != nil {
		return fmt.Errorf("delete conversations of userID=%s: %w", userID, err)
	}
	return nil
}
