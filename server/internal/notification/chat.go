package notification

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/visibility"
)

// membersWithNewestUnread joins each chat member to their newest unread message, if they have one.
var membersWithNewestUnread = `chat_members member CROSS JOIN LATERAL (
	SELECT messages.id, messages.sender_id, messages.sequence_number, messages.created_at
	FROM messages
	WHERE ` + visibility.IsUnreadMessage("member", "messages") + `
	ORDER BY messages.sequence_number DESC
	LIMIT 1) newest`

// The lock makes a concurrent read of the chat wait, so that it finds the notification to clear.
var unreadMembersQuery = `
SELECT member.user_id, newest.sender_id, newest.id
FROM ` + membersWithNewestUnread + `
WHERE member.chat_id = ? AND NOT member.is_muted AND newest.sequence_number > member.last_read_sequence_number
	AND NOT EXISTS (
		SELECT FROM notifications existing
		WHERE existing.target_id = member.chat_id AND existing.user_id = member.user_id
			AND (existing.read_at >= newest.created_at
				OR existing.read_at IS NULL AND ` + visibility.CanSeeNotification("existing") + `))
FOR SHARE OF member`

var replaceMessageStatement = `
UPDATE notifications SET message_id = newest.id, actor_id = newest.sender_id
FROM ` + membersWithNewestUnread + `
WHERE notifications.message_id = ? AND notifications.read_at IS NULL
	AND member.chat_id = notifications.target_id AND member.user_id = notifications.user_id`

// CreateForChat notifies each member who has an unread message, unless they have muted the chat or
// their notification for it is still unread or was read after that message.
func (s *Service) CreateForChat(tx *gorm.DB, action api.NotificationAction, chatID uuid.UUID) error {
	return s.insertBatch(tx, Activity{Action: action, TargetID: chatID}, gorm.Expr(unreadMembersQuery, chatID))
}

// ReplaceDeletedMessage points each unread notification of a deleted message at the recipient's newest
// unread one. The notification keeps its id, so no second push is displayed.
func (s *Service) ReplaceDeletedMessage(tx *gorm.DB, messageID uuid.UUID) error {
	if err := tx.Exec(replaceMessageStatement, messageID).Error; err != nil {
		return fmt.Errorf("replace deleted message id=%s in notifications: %w", messageID, err)
	}
	return nil
}

// MarkChatRead marks a chat's notification as read if its message is at or before sequenceNumber.
func (s *Service) MarkChatRead(tx *gorm.DB, userID, chatID uuid.UUID, sequenceNumber int64) error {
	err := s.markRead(tx.Where("target_id = ?", chatID).
		Where("(SELECT sequence_number FROM messages WHERE messages.id = message_id) <= ?", sequenceNumber), userID)
	if err != nil {
		return fmt.Errorf("chatID=%s: %w", chatID, err)
	}
	return nil
}
