package chat

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"threefold/server/api"
	"threefold/server/internal/event"
	"threefold/server/internal/model"
	"threefold/server/internal/visibility"
)

const publishTimeout = 5 * time.Second

// Only the other user of a conversation gets an unread count; a group would need one per member.
var recipientsQuery = `
SELECT member.user_id,
	CASE WHEN EXISTS (SELECT FROM conversations WHERE chat_id = @ChatID) AND member.user_id <> @SenderID
		THEN ` + SelectUnreadCount("member.user_id", "member.chat_id") + ` END AS unread_count
FROM chat_members member
WHERE member.chat_id = @ChatID AND ` + visibility.HasNoBlock("member.user_id", "@SenderID")

type recipientRow struct {
	UserID      uuid.UUID
	UnreadCount *int
}

// publishToMembers sends an event about a committed message to the members who may see it at this
// moment. It only logs a failure, because the history has the change.
func (s *Service) publishToMembers(ctx context.Context, message model.Message, name event.Name, payload any) {
	ctx, cancel := context.WithTimeout(ctx, publishTimeout)
	defer cancel()
	var recipients []recipientRow
	if err := s.DB.WithContext(ctx).Raw(recipientsQuery, message).Scan(&recipients).Error; err != nil {
		s.Logger.Error("event not published", "event", name, "messageID", message.ID, "error", err)
		return
	}
	userIDs := lo.Map(recipients, func(recipient recipientRow, _ int) uuid.UUID { return recipient.UserID })
	s.Bus.Publish(ctx, event.Event{Name: name, UserIDs: userIDs, Payload: payload})
	for _, recipient := range recipients {
		if recipient.UnreadCount != nil {
			s.publishUnreadCount(ctx, recipient.UserID, api.ChatUnreadEvent{ChatID: message.ChatID, UnreadCount: *recipient.UnreadCount})
		}
	}
}

func (s *Service) publishUnreadCount(ctx context.Context, userID uuid.UUID, unread api.ChatUnreadEvent) {
	s.Bus.Publish(ctx, event.Event{Name: event.ChatUnread, UserIDs: []uuid.UUID{userID}, Payload: unread})
}
