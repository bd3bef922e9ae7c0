package visibility

import "fmt"

// CanSeeMedia holds for the uploader, and for whoever may see an entry, message, profile or
// community that holds the media. Before profile setup a user sees only their own uploads.
func CanSeeMedia(viewerID, media string) string {
	// bool_or, unlike EXISTS, cannot become a hash of every row that the viewer may see.
	return fmt.Sprintf(`(%[2]s.owner_id = %[1]s OR (
		(SELECT %[3]s FROM users media_viewer WHERE media_viewer.id = %[1]s) AND (
			(SELECT bool_or(%[4]s) FROM entry_media attachment JOIN entries media_entry ON media_entry.id = attachment.entry_id
				WHERE attachment.media_id = %[2]s.id)
			OR (SELECT bool_or(%[5]s) FROM users avatar_user WHERE avatar_user.avatar_media_id = %[2]s.id)
			OR (SELECT bool_or(%[6]s) FROM messages media_message WHERE media_message.media_id = %[2]s.id)
			OR (SELECT bool_or(true) FROM communities cover_community WHERE cover_community.cover_media_id = %[2]s.id)
		)) IS TRUE)`,
		viewerID, media, IsActive("media_viewer"), CanSeeEntry(viewerID, "media_entry"),
		CanSeeUser(viewerID, "avatar_user"), CanSeeMessage(viewerID, "media_message"))
}
