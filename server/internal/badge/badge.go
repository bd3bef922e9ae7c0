// Package badge counts what the app's tab and header badges show.
package badge

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/chat"
	"threefold/server/internal/visibility"
)

// Service implements the badge counts.
type Service struct {
	DB *gorm.DB
}

var badgesQuery = `
WITH unread_chats AS (
	SELECT ` + chat.SelectUnreadCount("member.user_id", "member.chat_id") + ` AS message_count,
		EXISTS (SELECT FROM conversations WHERE conversations.chat_id = member.chat_id) AS is_conversation
	FROM chat_members member
	WHERE member.user_id = @userID AND ` + visibility.CanSeeChat("@userID", "member.chat_id") + `
), unread_notifications AS (
	SELECT FROM notifications
	WHERE user_id = @userID AND read_at IS NULL AND ` + visibility.CanSeeNotification("notifications") + `
	LIMIT @maxCount
), follow_requests AS (
	SELECT FROM follows JOIN users ON users.id = follows.follower_id
	WHERE follows.followee_id = @userID AND follows.status = 'pending' AND ` + visibility.CanSeeUser("@userID", "users") + `
	LIMIT @maxCount
)
SELECT (SELECT count(*) FROM unread_notifications) AS unread_notification_count,
	(SELECT count(*) FROM follow_requests) AS follow_request_count,
	LEAST(COALESCE(sum(message_count) FILTER (WHERE is_conversation), 0), @maxCount) AS unread_conversation_message_count,
	LEAST(COALESCE(sum(message_count) FILTER (WHERE NOT is_conversation), 0), @maxCount) AS unread_community_message_count
FROM unread_chats`

// GetBadges returns a user's counts, each of which equals the list behind it up to the maximum.
func (s *Service) GetBadges(ctx context.Context, userID uuid.UUID) (api.Badges, error) {
	var badges api.Badges
	err := s.DB.WithContext(ctx).Raw(badgesQuery, map[string]any{"userID": userID, "maxCount": chat.MaxUnreadCount}).Scan(&badges).Error
	if err != nil {
		return badges, fmt.Errorf("count badges of userID=%s: %w", userID, err)
	}
	return badges, nil
}
