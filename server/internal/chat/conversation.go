package chat

import (
	"bytes"
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/database"
	"threefold/server/internal/model"
	"threefold/server/internal/problem"
	"threefold/server/internal/visibility"
)

var canMessageQuery = "SELECT " + visibility.CanMessage("@userID", "peer") + " FROM users peer WHERE peer.id = @peerID"

// OpenConversation returns the conversation with another user, and creates it if needed.
func (s *Service) OpenConversation(ctx context.Context, userID, peerID uuid.UUID) (api.Conversation, error) {
	var row conversationRow
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		if err := requireCanMessage(tx, userID, peerID); err != nil {
			return err
		}
		conversationID, err := s.findOrCreateConversation(tx, userID, peerID)
		if err != nil {
			return fmt.Errorf("open conversation of userID=%s with peerID=%s: %w", userID, peerID, err)
		}
		return selectConversations(tx, userID).Where("conversations.id = ?", conversationID).Scan(&row).Error
	})
	if err != nil {
		return api.Conversation{}, err
	}
	return s.convertConversation(row)
}

func requireCanMessage(tx *gorm.DB, userID, peerID uuid.UUID) error {
	if err := visibility.Require(tx, userID, visibility.CanSeeUser, "users", peerID); err != nil {
		return err
	}
	var canMessage bool
	if err := tx.Raw(canMessageQuery, map[string]any{"userID": userID, "peerID": peerID}).Scan(&canMessage).Error; err != nil {
		return fmt.Errorf("authorize conversation with peerID=%s: %w", peerID, err)
	}
	if !canMessage {
		return newCannotMessageError(peerID)
	}
	return nil
}

func newCannotMessageError(peerID uuid.UUID) error {
	return problem.New(http.StatusForbidden, api.ProblemCodeCannotMessage, "the caller cannot start a conversation with user id=%s", peerID)
}

func (s *Service) findOrCreateConversation(tx *gorm.DB, firstUserID, secondUserID uuid.UUID) (uuid.UUID, error) {
	if bytes.Compare(firstUserID[:], secondUserID[:]) > 0 {
		firstUserID, secondUserID = secondUserID, firstUserID
	}
	if err := database.AcquireLock(tx, fmt.Sprintf("conversation:%s:%s", firstUserID, secondUserID)); err != nil {
		return uuid.Nil, err
	}
	var existing model.Conversation
	found := tx.Find(&existing, "first_user_id = ? AND second_user_id = ?", firstUserID, secondUserID)
	if found.Error != nil || found.RowsAffected > 0 {
		return existing.ID, found.Error
	}

	chatID, err := CreateChat(tx)
	if err != nil {
		return uuid.Nil, err
	}
	if err := AddMembers(tx, chatID, firstUserID, secondUserID); err != nil {
		return uuid.Nil, err
	}
	created := model.Conversation{ID: database.NewID(), ChatID: chatID, FirstUserID: firstUserID, SecondUserID: secondUserID, CreatedAt: s.Now()}
	return created.ID, tx.Create(&created).Error
}
