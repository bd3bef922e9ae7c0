package chat

import (
	"fmt"

	"threefold/server/internal/visibility"
)

// MaxUnreadCount is where counting stops. The app displays it as 99+.
const MaxUnreadCount = 100

// SelectUnreadCount returns an SQL expression for a user's unread count in a chat, which is 0 for a
// non-member. Both parameters are SQL expressions.
func SelectUnreadCount(userID, chatID string) string {
	// ORDER BY makes the plan use the index, even when one chat holds most of the table.
	return fmt.Sprintf(`(
		SELECT count(*) FROM chat_members reader CROSS JOIN LATERAL (
			SELECT FROM messages unread WHERE %s ORDER BY unread.sequence_number LIMIT %d) counted
		WHERE reader.user_id = %s AND reader.chat_id = %s)`,
		visibility.IsUnreadMessage("reader", "unread"), MaxUnreadCount, userID, chatID)
}
