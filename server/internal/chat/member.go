package chat

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"threefold/server/internal/database"
	"threefold/server/internal/model"
)

// CreateChat creates a chat without members.
func CreateChat(tx *gorm.DB) (uuid.UUID, error) {
	chat := model.Chat{ID: database.NewID()}
	if err := tx.Create(&chat).Error; err != nil {
		return uuid.Nil, fmt.Errorf("insert chat: %w", err)
	}
	return chat.ID, nil
}

// DeleteChat deletes a chat with its members, messages and notifications.
func (s *Service) DeleteChat(tx *gorm.DB, chatID uuid.UUID) error {
	if err := s.publishContentHidden(tx, "chat_id = ?", chatID); err != nil {
		return err
	}
	if err := tx.Delete(&model.Chat{}, "id = ?", chatID).Error; err != nil {
		return fmt.Errorf("delete chat id=%s: %w", chatID, err)
	}
	return nil
}

// AddMembers gives users the chat's whole history, of which nothing counts as unread.
func AddMembers(tx *gorm.DB, chatID uuid.UUID, userIDs ...uuid.UUID) error {
	err := tx.Exec(`
		INSERT INTO chat_members (chat_id, user_id, last_read_sequence_number)
		SELECT id, unnest(CAST(? AS uuid[])), last_sequence_number FROM chats WHERE id = ?
		ON CONFLICT DO NOTHING`, database.NewIDArray(userIDs), chatID).Error
	if err != nil {
		return fmt.Errorf("add %d members to chat id=%s: %w", len(userIDs), chatID, err)
	}
	return nil
}

// RemoveMember ends a user's access to a chat, also on sockets that are open.
func (s *Service) RemoveMember(tx *gorm.DB, chatID, userID uuid.UUID) error {
	if err := s.publishContentHidden(tx, "chat_id = ? AND user_id = ?", chatID, userID); err != nil {
		return err
	}
	if err := tx.Delete(&model.ChatMember{}, "chat_id = ? AND user_id = ?", chatID, userID).Error; err != nil {
		return fmt.Errorf("remove userID=%s from chat id=%s: %w", userID, chatID, err)
	}
	return nil
}
