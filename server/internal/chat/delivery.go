package chat

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/database"
	"threefold/server/internal/event"
	"threefold/server/internal/visibility"
)

const publishTimeout = 5 * time.Second

// messageEvent is an event about one message, for the members who may see its sender.
type messageEvent struct {
	name     event.Name
	senderID uuid.UUID
	payload  any
}

type audienceRow struct {
	SenderID     uuid.UUID
	RecipientIDs []uuid.UUID `gorm:"serializer:json"`
	// PeerID is uuid.Nil in a group chat, where unread counts would cost an event per member.
	PeerID          uuid.UUID
	PeerUnreadCount int
}

var audiencesQuery = `
SELECT sender.id AS sender_id, peer.id AS peer_id, ` + SelectUnreadCount("peer.id", "@chatID") + ` AS peer_unread_count,
	(SELECT json_agg(member.user_id) FROM chat_members member
		WHERE member.chat_id = @chatID AND ` + visibility.CanEachViewerSeeUser("member.user_id", "sender") + `) AS recipient_ids
FROM users sender
LEFT JOIN conversations ON conversations.chat_id = @chatID
LEFT JOIN users peer ON peer.id = ` + visibility.SelectPeerID("sender.id", "conversations") + `
WHERE sender.id IN @senderIDs`

// publishAfterCommit makes each member's socket either receive events or close, if tx commits.
func (s *Service) publishAfterCommit(tx *gorm.DB, chatID uuid.UUID, events ...messageEvent) {
	database.AfterCommit(tx, func(ctx context.Context) { s.publishToMembers(ctx, chatID, events...) })
	database.AfterFailedCommit(tx, func(context.Context) { go s.reconnectMembers(chatID) })
}

// publishToMembers sends events about committed messages to the members who may see them at this moment.
func (s *Service) publishToMembers(ctx context.Context, chatID uuid.UUID, events ...messageEvent) {
	ctx, cancel := context.WithTimeout(ctx, publishTimeout)
	defer cancel()
	senderIDs := lo.UniqMap(events, func(published messageEvent, _ int) uuid.UUID { return published.senderID })
	var audiences []audienceRow
	err := s.DB.WithContext(ctx).Raw(audiencesQuery, map[string]any{"chatID": chatID, "senderIDs": senderIDs}).Scan(&audiences).Error
	if err != nil {
		s.Logger.Error("message events not published", "chatID", chatID, "error", err)
		go s.reconnectMembers(chatID)
		return
	}

	audiencesBySender := lo.KeyBy(audiences, func(audience audienceRow) uuid.UUID { return audience.SenderID })
	s.Bus.Publish(ctx, lo.Map(events, func(published messageEvent, _ int) event.Event {
		return event.Event{Name: published.name, UserIDs: audiencesBySender[published.senderID].RecipientIDs, Payload: published.payload}
	})...)
	for _, audience := range audiences {
		if slices.Contains(audience.RecipientIDs, audience.PeerID) {
			s.publishUnreadCount(ctx, audience.PeerID, api.ChatUnreadEvent{ChatID: chatID, UnreadCount: audience.PeerUnreadCount})
		}
	}
}

func (s *Service) publishUnreadCount(ctx context.Context, userID uuid.UUID, unread api.ChatUnreadEvent) {
	s.Bus.Publish(ctx, event.Event{Name: event.ChatUnread, UserIDs: []uuid.UUID{userID}, Payload: unread})
}
