// Package visibility is the only place that says who may see what.
//
// A rule is a function that returns an SQL condition. A parameter that ends in ID is an SQL
// expression for an id, such as the named parameter "@viewerID" or the column "members.user_id", so
// one rule serves both a request's single viewer and a statement with a viewer per row. Any other
// parameter is a table alias. Neither ever holds user input.
package visibility

import "fmt"

// IsActive holds for a user who has a profile and is neither suspended nor deleted.
func IsActive(user string) string {
	return fmt.Sprintf("(%[1]s.handle IS NOT NULL AND %[1]s.suspended_at IS NULL AND %[1]s.deleted_at IS NULL)", user)
}

// isActiveID is IsActive for a foreign key to users. It reads only the small index of inactive users.
func isActiveID(userID string) string {
	// Unlike NOT EXISTS, this form cannot become a join that reads a whole list before its LIMIT.
	return fmt.Sprintf("(EXISTS (SELECT FROM users inactive_user WHERE inactive_user.id = %s AND NOT %s) IS FALSE)",
		userID, IsActive("inactive_user"))
}

// HasNoBlock holds when neither user has blocked the other.
func HasNoBlock(userID, otherUserID string) string {
	// When userID is a parameter, NOT IN reads its blocks once per statement instead of once per row.
	return fmt.Sprintf(`(%[2]s NOT IN (
		SELECT block.blocked_id FROM blocks block WHERE block.blocker_id = %[1]s
		UNION ALL SELECT block.blocker_id FROM blocks block WHERE block.blocked_id = %[1]s))`,
		userID, otherUserID)
}

// CanSeeUser holds when the user is not hidden from the viewer.
func CanSeeUser(viewerID, user string) string {
	return fmt.Sprintf("(%s AND %s)", IsActive(user), HasNoBlock(viewerID, user+".id"))
}

// CanEachViewerSeeUser is CanSeeUser for one user and many viewers. It reads the user's blocks once
// instead of each viewer's.
func CanEachViewerSeeUser(viewerID, user string) string {
	return fmt.Sprintf("(%s AND %s)", IsActive(user), HasNoBlock(user+".id", viewerID))
}

// CanSeeUserID is CanSeeUser for a foreign key to users, so that a count need not read each user's row.
func CanSeeUserID(viewerID, userID string) string {
	return fmt.Sprintf("(%s AND %s)", isActiveID(userID), HasNoBlock(viewerID, userID))
}

// CanSeeProfileLists holds when the viewer may list the user's entries, followers and followees.
// A private account's lists are for its followers.
func CanSeeProfileLists(viewerID, user string) string {
	return fmt.Sprintf("(%[1]s AND (NOT %[2]s.is_private OR %[2]s.id = %[3]s OR %[4]s))",
		CanSeeUser(viewerID, user), user, viewerID, IsFollower(viewerID, user+".id"))
}

// CanSeeInBlockList holds when a user whom the viewer has blocked appears in the viewer's block list.
func CanSeeInBlockList(_, user string) string {
	return IsActive(user)
}

// IsFollower holds for an accepted follow.
func IsFollower(followerID, followeeID string) string {
	return hasFollow(followerID, followeeID, "accepted")
}

func hasFollow(followerID, followeeID, status string) string {
	return fmt.Sprintf(`EXISTS (SELECT FROM follows follow
		WHERE follow.follower_id = %s AND follow.followee_id = %s AND follow.status = '%s')`,
		followerID, followeeID, status)
}
