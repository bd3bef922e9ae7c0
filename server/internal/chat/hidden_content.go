package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/database"
	"threefold/server/internal/event"
	"threefold/server/internal/model"
)

// PublishBlock tells two users, when tx commits, to fetch the chats that they share again.
func (s *Service) PublishBlock(tx *gorm.DB, blockerID, blockedID uuid.UUID) error {
	return s.publishContentHidden(tx, `user_id IN (@blockerID, @blockedID) AND chat_id IN (
		SELECT chat_id FROM chat_members WHERE user_id = @blockerID
		INTERSECT SELECT chat_id FROM chat_members WHERE user_id = @blockedID)`,
		map[string]any{"blockerID": blockerID, "blockedID": blockedID})
}

// PublishHiddenUser tells the other members of a suspended or deleted user's chats, when tx commits,
// to fetch those chats again. Call it before tx ends the user's memberships.
func (s *Service) PublishHiddenUser(tx *gorm.DB, userID uuid.UUID) error {
	return s.publishContentHidden(tx, "user_id <> ? AND chat_id IN (SELECT chat_id FROM chat_members WHERE user_id = ?)", userID, userID)
}

// publishContentHidden sends chat:content-hidden, when tx commits, to the rows of chat_members that
// match memberCondition now.
func (s *Service) publishContentHidden(tx *gorm.DB, memberCondition string, args ...any) error {
	var members []model.ChatMember
	if err := tx.Where(memberCondition, args...).Find(&members).Error; err != nil {
		return fmt.Errorf("list recipients of event=%s: %w", event.ChatContentHidden, err)
	}
	userIDsByChatID := lo.GroupByMap(members, func(member model.ChatMember) (chatID, userID uuid.UUID) {
		return member.ChatID, member.UserID
	})
	database.AfterCommit(tx, func(ctx context.Context) {
		for chatID, userIDs := range userIDsByChatID {
			s.Bus.Publish(ctx, event.Event{Name: event.ChatContentHidden, UserIDs: userIDs, Payload: api.ChatContentHiddenEvent{ChatID: chatID}})
		}
	})
	return nil
}
