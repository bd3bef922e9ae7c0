package visibility

import "fmt"

// CanSeeNotification holds when the recipient may see the notification's actor and target, and the
// like, follow, request or message behind it still exists.
func CanSeeNotification(notification string) string {
	userID, actorID, targetID := notification+".user_id", notification+".actor_id", notification+".target_id"

	isActorVisible := fmt.Sprintf("(%s IS NULL OR %s)", actorID, CanSeeUserID(userID, actorID))
	isMessageVisible := fmt.Sprintf("(SELECT %s FROM messages notified WHERE notified.id = %s.message_id)",
		CanSeeMessage(userID, "notified"), notification)
	isLiked := fmt.Sprintf("EXISTS (SELECT FROM likes WHERE likes.entry_id = %s AND likes.user_id = %s)", targetID, actorID)
	// An entry's author qualifies for every comment on it.
	isOwnEntry := fmt.Sprintf("EXISTS (SELECT FROM entries WHERE entries.id = %s AND entries.author_id = %s)", targetID, userID)
	isJoinRequestOpen := hasMembership(actorID, targetID, "membership.status = 'pending'") + " AND " + CanModerate(userID, targetID)

	return `(` + isActorVisible + ` AND CASE
		WHEN ` + notification + `.message_id IS NOT NULL THEN ` + isMessageVisible + `
		ELSE CASE ` + notification + `.action
			WHEN 'followed' THEN ` + IsFollower(actorID, userID) + `
			WHEN 'follow_requested' THEN ` + hasFollow(actorID, userID, "pending") + `
			WHEN 'follow_approved' THEN ` + IsFollower(userID, actorID) + `
			WHEN 'liked' THEN ` + isLiked + `
			WHEN 'commented' THEN ` + isOwnEntry + `
			WHEN 'join_requested' THEN ` + isJoinRequestOpen + `
			WHEN 'announced' THEN true
			ELSE ` + IsActiveMember(userID, targetID) + `
		END END)`
}
