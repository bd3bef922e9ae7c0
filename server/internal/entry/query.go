package entry

import (
	"time"

	"threefold/server/internal/usersummary"
	"threefold/server/internal/visibility"
)

// Order is the sort order of a list of entries, newest first.
type Order struct {
	sortColumns     string
	cursorCondition string
	getCursorTime   func(entryRow) time.Time
}

var (
	// ByDate orders the entries of one author.
	ByDate = Order{
		sortColumns:     "entry.date DESC",
		cursorCondition: "entry.date < @cursorTime",
		getCursorTime:   func(row entryRow) time.Time { return row.Date },
	}
	// BySharedAt orders entries that are not private.
	BySharedAt = Order{
		sortColumns:     "entry.shared_at DESC, entry.id DESC",
		cursorCondition: "(entry.shared_at, entry.id) < (@cursorTime, @cursorID)",
		getCursorTime:   func(row entryRow) time.Time { return *row.SharedAt },
	}
)

// entryColumns selects an entryRow without its media and counts, from the aliases entry and author.
var entryColumns = `entry.id, entry.date, entry.content_ciphertext, entry.visibility, entry.community_id,
	entry.revision, entry.shared_at, entry.created_at, entry.updated_at, ` + usersummary.SelectColumns("author") + `,
	CASE WHEN entry.visibility = 'community' THEN (SELECT name FROM communities WHERE id = entry.community_id) END AS community_name`

// Query is one statement that reads a page of entries with their authors, media and counts.
type Query struct {
	statement string
	order     Order
}

// NewQuery builds the query for selection, a SELECT of whole rows of the entries table. It adds the
// visibility rule, so no selection can return an entry that is hidden from the viewer. Besides its
// own named parameters, selection can use @viewerID, @cursorTime, @cursorID and @rowLimit.
func NewQuery(selection string, order Order) Query {
	return Query{order: order, statement: `
		SELECT ` + entryColumns + `,
			(` + selectMediaJSON + `) AS media,
			` + visibility.SelectCommentCount("@viewerID", "entry") + ` AS comment_count,
			like_state.*
		FROM (
			SELECT * FROM (` + selection + `) entry
			WHERE ` + order.cursorCondition + ` AND ` + visibility.CanSeeEntry("@viewerID", "entry") + `
			ORDER BY ` + order.sortColumns + ` LIMIT @rowLimit
		) entry
		JOIN users author ON author.id = entry.author_id
		CROSS JOIN LATERAL (` + visibility.SelectLikeState("@viewerID", "entry.id") + `) like_state
		ORDER BY ` + order.sortColumns}
}

// The keys are the field names of model.Media.
const selectMediaJSON = `
	SELECT json_agg(json_build_object(
		'ID', media.id, 'Kind', media.kind, 'Status', media.status, 'Width', media.width, 'Height', media.height,
		'DurationSec', media.duration_sec, 'ReceivedBytes', media.received_bytes) ORDER BY entry_media.position)
	FROM entry_media JOIN media ON media.id = entry_media.media_id
	WHERE entry_media.entry_id = entry.id`
