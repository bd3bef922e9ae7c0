package visibility

import "fmt"

// CanSeeChat holds for a member of the chat, unless it is a conversation with a hidden user.
func CanSeeChat(viewerID, chatID string) string {
	return fmt.Sprintf(`(
		EXISTS (SELECT FROM chat_members viewer_member WHERE viewer_member.chat_id = %[2]s AND viewer_member.user_id = %[1]s)
		AND NOT EXISTS (
			SELECT FROM conversations chat_conversation JOIN users chat_peer ON chat_peer.id = %[3]s
			WHERE chat_conversation.chat_id = %[2]s AND NOT %[4]s))`,
		viewerID, chatID, SelectPeerID(viewerID, "chat_conversation"), CanSeeUser(viewerID, "chat_peer"))
}

// SelectPeerID returns an SQL expression for the conversation's other user.
func SelectPeerID(viewerID, conversation string) string {
	return fmt.Sprintf("CASE WHEN %[2]s.first_user_id = %[1]s THEN %[2]s.second_user_id ELSE %[2]s.first_user_id END",
		viewerID, conversation)
}

// CanSeeMessage holds when the viewer may read the message and download its photo.
func CanSeeMessage(viewerID, message string) string {
	return fmt.Sprintf("(%s AND %s)", CanSeeChat(viewerID, message+".chat_id"), CanSeeMessageInChat(viewerID, message))
}

// CanSeeMessageInChat is CanSeeMessage for a chat that has already passed CanSeeChat.
func CanSeeMessageInChat(viewerID, message string) string {
	return fmt.Sprintf("(%s.deleted_at IS NULL AND %s)", message, CanSeeUserID(viewerID, message+".sender_id"))
}

// CanDeleteMessage holds for the message's sender, and for the leader and coleaders of its community.
func CanDeleteMessage(userID, message string) string {
	communityID := fmt.Sprintf("(SELECT id FROM communities WHERE communities.chat_id = %s.chat_id)", message)
	return fmt.Sprintf("(%s.sender_id = %s OR %s)", message, userID, CanModerate(userID, communityID))
}

// CanMessage holds when the sender may write to the recipient. Only its accepted followers and the
// people it follows can start a conversation with a private account; a started one can continue.
func CanMessage(senderID, recipient string) string {
	recipientID := recipient + ".id"
	return fmt.Sprintf(`(%[2]s <> %[1]s AND %[3]s AND (NOT %[4]s.is_private OR %[5]s OR %[6]s OR EXISTS (
		SELECT FROM conversations started JOIN chats started_chat ON started_chat.id = started.chat_id
		WHERE started.first_user_id = LEAST(%[2]s, %[1]s) AND started.second_user_id = GREATEST(%[2]s, %[1]s)
			AND started_chat.last_sequence_number > 0)))`,
		senderID, recipientID, CanSeeUser(senderID, recipient), recipient,
		IsFollower(senderID, recipientID), IsFollower(recipientID, senderID))
}

// IsUnreadMessage holds for another user's visible message after the read position of member, an
// alias of chat_members.
func IsUnreadMessage(member, message string) string {
	return fmt.Sprintf(`(%[2]s.chat_id = %[1]s.chat_id AND %[2]s.sequence_number > %[1]s.last_read_sequence_number
		AND %[2]s.sender_id <> %[1]s.user_id AND %[3]s)`, member, message, CanSeeMessageInChat(member+".user_id", message))
}
