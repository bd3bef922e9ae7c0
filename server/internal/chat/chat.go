package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"threefold/server/api"
	"threefold/server/internal/model"
	"threefold/server/internal/usersummary"
	"threefold/server/internal/visibility"
)

// The tables behind a chat as @userID sees it. Only one of peer and communities matches.
var chatTables = `chats
	LEFT JOIN communities ON communities.chat_id = chats.id
	LEFT JOIN conversations ON conversations.chat_id = chats.id
	LEFT JOIN users peer ON peer.id = ` + visibility.SelectPeerID("@userID", "conversations")

var chatQuery = `
SELECT communities.id AS community_id,
	member.last_read_sequence_number, member.is_muted, ` + SelectUnreadCount("@userID", "chats.id") + ` AS unread_count,
	` + usersummary.SelectColumns("peer") + `
FROM ` + chatTables + `
LEFT JOIN chat_members member ON member.chat_id = chats.id AND member.user_id = @userID
WHERE chats.id = @chatID`

type chatRow struct {
	CommunityID            *uuid.UUID
	LastReadSequenceNumber int64
	IsMuted                bool
	UnreadCount            int
	Peer                   usersummary.Row `gorm:"embedded;embeddedPrefix:peer_"`
}

func (s *Service) requireVisibleChat(ctx context.Context, userID, chatID uuid.UUID) error {
	rule := func(viewerID, chat string) string { return visibility.CanSeeChat(viewerID, chat+".id") }
	return visibility.Require(s.DB.WithContext(ctx), userID, rule, "chats", chatID)
}

// GetChat returns a chat that the user may see.
func (s *Service) GetChat(ctx context.Context, userID, chatID uuid.UUID) (api.Chat, error) {
	if err := s.requireVisibleChat(ctx, userID, chatID); err != nil {
		return api.Chat{}, err
	}
	var row chatRow
	if err := s.DB.WithContext(ctx).Raw(chatQuery, map[string]any{"userID": userID, "chatID": chatID}).Scan(&row).Error; err != nil {
		return api.Chat{}, fmt.Errorf("load chat id=%s: %w", chatID, err)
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
