package chat

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/paging"
	"threefold/server/internal/usersummary"
	"threefold/server/internal/visibility"
)

type conversationRow struct {
	ConversationID     uuid.UUID
	ConversationChatID uuid.UUID
	FirstUserID        uuid.UUID
	SecondUserID       uuid.UUID
	IsMuted            bool
	UnreadCount        int
	Peer               usersummary.Row `gorm:"embedded;embeddedPrefix:peer_"`
	LastMessage        messageRow      `gorm:"embedded"`
}

var (
	conversationColumns = `conversations.id AS conversation_id, conversations.chat_id AS conversation_chat_id,
		conversations.first_user_id, conversations.second_user_id, member.is_muted, last_message.*,
		` + SelectUnreadCount("member.user_id", "member.chat_id") + ` AS unread_count, ` + usersummary.SelectColumns("peer")

	conversationJoins = `JOIN conversations ON conversations.chat_id = member.chat_id
		JOIN users peer ON peer.id = ` + visibility.SelectPeerID("member.user_id", "conversations") + `
		LEFT JOIN LATERAL (
			SELECT ` + messageColumns + ` FROM messages ` + messageJoins + `
			WHERE messages.chat_id = member.chat_id AND ` + visibility.CanSeeMessageInChat("member.user_id", "messages") + `
			ORDER BY messages.sequence_number DESC
			LIMIT 1) last_message ON true`
)

func selectConversations(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Table("chat_members member").Select(conversationColumns).Joins(conversationJoins).Where("member.user_id = ?", userID)
}

// ListConversations returns one page of the conversations that hold a message, most recent first.
func (s *Service) ListConversations(ctx context.Context, userID uuid.UUID, page paging.Request) (api.ConversationPage, error) {
	cursor, err := paging.DecodeCursor[paging.TimeKey](page)
	if err != nil {
		return api.ConversationPage{}, err
	}
	query := selectConversations(s.DB.WithContext(ctx), userID).
		Where("last_message.id IS NOT NULL").
		Where(visibility.CanSeeUser("@userID", "peer"), sql.Named("userID", userID))
	if cursor != nil {
		query = query.Where("(last_message.created_at, last_message.id) < (?, ?)", cursor.Time, cursor.ID)
	}
	var rows []conversationRow
	if err := query.Order("last_message.created_at DESC, last_message.id DESC").Limit(page.RowLimit()).Scan(&rows).Error; err != nil {
		return api.ConversationPage{}, fmt.Errorf("list conversations of userID=%s: %w", userID, err)
	}
	rows, nextCursor := paging.TrimPage(page, rows, func(row conversationRow) paging.TimeKey {
		return paging.TimeKey{Time: row.LastMessage.CreatedAt, ID: row.LastMessage.ID}
	})
	results, err := lo.MapErr(rows, func(row conversationRow, _ int) (api.Conversation, error) { return s.convertConversation(row) })
	return api.ConversationPage{Results: results, NextCursor: nextCursor}, err
}

func (s *Service) convertConversation(row conversationRow) (api.Conversation, error) {
	conversation := api.Conversation{
		ID:          row.ConversationID,
		ChatID:      row.ConversationChatID,
		MemberIds:   []uuid.UUID{row.FirstUserID, row.SecondUserID},
		Peer:        row.Peer.ToAPI(),
		UnreadCount: row.UnreadCount,
		IsMuted:     row.IsMuted,
	}
	if row.LastMessage.ID == uuid.Nil {
		return conversation, nil
	}
	lastMessage, err := s.convertMessage(row.LastMessage)
	conversation.LastMessage, conversation.LastMessageAt = &lastMessage, &lastMessage.CreatedAt
	return conversation, err
}
