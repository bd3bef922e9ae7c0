package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/model"
	"threefold/server/internal/problem"
	"threefold/server/internal/usersummary"
	"threefold/server/internal/visibility"
)

// The tables behind a chat as @userID sees it. Only one of peer and communities matches.
var chatTables = `chats
	LEFT JOIN communities ON communities.chat_id = chats.id
	LEFT JOIN conversations ON conversations.chat_id = chats.id
	LEFT JOIN users peer ON peer.id = ` + visibility.SelectPeerID("@userID", "conversations")

var chatQuery = `
SELECT ` + visibility.CanSeeChat("@userID", "chats.id") + ` AS is_visible, communities.id AS community_id,
	member.last_read_sequence_number, member.is_muted, ` + SelectUnreadCount("@userID", "chats.id") + ` AS unread_count,
	` + usersummary.SelectColumns("peer") + `
FROM ` + chatTables + `
LEFT JOIN chat_members member ON member.chat_id = chats.id AND member.user_id = @userID
WHERE chats.id = @chatID`

type chatRow struct {
	IsVisible              bool
	CommunityID            *uuid.UUID
	LastReadSequenceNumber int64
	IsMuted                bool
	UnreadCount            int
	Peer                   usersummary.Row `gorm:"embedded;embeddedPrefix:peer_"`
}

// requireVisible interprets the result of a query for one row with an is_visible column.
func requireVisible(result *gorm.DB, isVisible bool, resource string, id uuid.UUID) error {
	switch {
	case result.Error != nil:
		return fmt.Errorf("load %s id=%s: %w", resource, id, result.Error)
	case result.RowsAffected == 0:
		return problem.NewNotFound("%s id=%s does not exist", resource, id)
	case !isVisible:
		return problem.NewForbidden("%s id=%s is hidden from the caller", resource, id)
	default:
		return nil
	}
}

// GetChat returns a chat that the user may see.
func (s *Service) GetChat(ctx context.Context, userID, chatID uuid.UUID) (api.Chat, error) {
	var row chatRow
	result := s.DB.WithContext(ctx).Raw(chatQuery, map[string]any{"userID": userID, "chatID": chatID}).Scan(&row)
	if err := requireVisible(result, row.IsVisible, "chat", chatID); err != nil {
		return api.Chat{}, err
	}
	return api.Chat{
		ID:                     chatID,
		Peer:                   row.Peer.ToOptionalAPI(),
		CommunityID:            row.CommunityID,
		UnreadCount:            row.UnreadCount,
		LastReadSequenceNumber: row.LastReadSequenceNumber,
		IsMuted:                row.IsMuted,
	}, nil
}

// JoinChat answers chat:join. It subscribes to nothing: recipients are read when a message is sent.
func (s *Service) JoinChat(ctx context.Context, userID uuid.UUID, request api.ChatJoinRequest) (api.Chat, error) {
	return s.GetChat(ctx, userID, request.ChatID)
}

// UpdateChat mutes or unmutes a chat for one member.
func (s *Service) UpdateChat(ctx context.Context, userID, chatID uuid.UUID, request api.UpdateChatRequest) (api.Chat, error) {
	chat, err := s.GetChat(ctx, userID, chatID)
	if err != nil {
		return api.Chat{}, err
	}
	chat.IsMuted = request.IsMuted
	err = s.DB.WithContext(ctx).Model(&model.ChatMember{ChatID: chatID, UserID: userID}).Update("is_muted", chat.IsMuted).Error
	if err != nil {
		return api.Chat{}, fmt.Errorf("update userID=%s in chat id=%s: %w", userID, chatID, err)
	}
	return chat, nil
}
