package visibility

import "fmt"

// CanSeeEntry holds when the viewer may read the entry and download its media.
func CanSeeEntry(viewerID, entry string) string {
	return fmt.Sprintf("(SELECT %s AND %s FROM users entry_author WHERE entry_author.id = %s.author_id)",
		CanSeeUser(viewerID, "entry_author"), CanSeeEntryOfAuthor(viewerID, entry, "entry_author"), entry)
}

// CanSeeEntryOfAuthor is CanSeeEntry for an author who has already passed CanSeeUser.
func CanSeeEntryOfAuthor(viewerID, entry, author string) string {
	return isInAudience(viewerID, SelectEffectiveVisibility(entry, author), author+".id", entry+".community_id")
}

// SelectEffectiveVisibility returns an SQL expression for the entry's visibility, in which a private
// account's public entries are for its followers.
func SelectEffectiveVisibility(entry, author string) string {
	return fmt.Sprintf("CASE WHEN %[1]s.visibility = 'public' AND %[2]s.is_private THEN 'followers' ELSE %[1]s.visibility END",
		entry, author)
}

// CanSeeComment holds when the viewer qualifies for both the comment and its entry.
func CanSeeComment(viewerID, comment string) string {
	return fmt.Sprintf("(SELECT %s AND %s FROM entries commented_entry WHERE commented_entry.id = %s.entry_id)",
		CanSeeEntry(viewerID, "commented_entry"), CanSeeCommentOnEntry(viewerID, comment, "commented_entry"), comment)
}

// CanSeeCommentOnEntry is CanSeeComment for an entry that has already passed CanSeeEntry. A comment
// keeps the audience for which it was written, so widening the entry does not expose it.
func CanSeeCommentOnEntry(viewerID, comment, entry string) string {
	return fmt.Sprintf("(%s.author_id = %s OR (%s AND %s))", comment, viewerID,
		isInAudience(viewerID, comment+".visibility", entry+".author_id", comment+".community_id"),
		CanSeeUserID(viewerID, comment+".author_id"))
}

// CanDeleteComment holds for the entry's author, and for the comment's author even once the entry is hidden.
func CanDeleteComment(userID, comment string) string {
	return fmt.Sprintf(`(%[2]s.author_id = %[1]s
		OR (SELECT author_id FROM entries commented_entry WHERE commented_entry.id = %[2]s.entry_id) = %[1]s)`, userID, comment)
}

// SelectLikeState returns a query for like_count, the number of a visible entry's likes that the viewer
// may see, and is_liked.
func SelectLikeState(viewerID, entryID string) string {
	return fmt.Sprintf(`SELECT count(*) AS like_count, bool_or(counted_like.user_id = %s) IS TRUE AS is_liked
		FROM likes counted_like WHERE counted_like.entry_id = %s AND %s`,
		viewerID, entryID, CanSeeUserID(viewerID, "counted_like.user_id"))
}

// SelectCommentCount returns an SQL expression for the number of a visible entry's comments that the
// viewer may see.
func SelectCommentCount(viewerID, entry string) string {
	return fmt.Sprintf("(SELECT count(*) FROM comments counted_comment WHERE counted_comment.entry_id = %s.id AND %s)",
		entry, CanSeeCommentOnEntry(viewerID, "counted_comment", entry))
}

// isInAudience holds for an entry's author and for the audience that the SQL expression visibility names.
func isInAudience(viewerID, visibility, authorID, communityID string) string {
	return fmt.Sprintf(`(%s = %s OR CASE %s
		WHEN 'public' THEN true WHEN 'followers' THEN %s WHEN 'community' THEN %s ELSE false END)`,
		authorID, viewerID, visibility, IsFollower(viewerID, authorID), IsActiveMember(viewerID, communityID))
}
