// Package feed lists the entries of a user's followees and of a community.
package feed

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/entry"
	"threefold/server/internal/paging"
	"threefold/server/internal/visibility"
)

// Each followee whose last_shared_at is before the cursor has an entry at exactly that time. The
// newest @rowLimit of them would fill the page, so nothing older than the last of those can be on it,
// and the entries of all other such followees are never read. The array makes the planner find the
// followees in one index scan, where a join could scan every user. The ORDER BY costs nothing in the
// primary key's index, and saves that scan a sort.
var followeeEntriesQuery = entry.NewQuery(`
	WITH followees AS (
		SELECT id, last_shared_at FROM users
		WHERE id = ANY (ARRAY(
				SELECT followee_id FROM follows WHERE follower_id = @viewerID AND status = 'accepted' ORDER BY followee_id))
			AND `+visibility.CanSeeUser("@viewerID", "users")+`
	), lower_bound AS MATERIALIZED (
		SELECT COALESCE((
			SELECT last_shared_at FROM followees WHERE last_shared_at < @cursorTime
			ORDER BY last_shared_at DESC OFFSET @rowLimit - 1 LIMIT 1
		), '-infinity') AS shared_at
	), page AS (
		SELECT newest.id FROM lower_bound, followees, LATERAL (
			SELECT id, shared_at FROM entries
			WHERE author_id = followees.id AND visibility IN ('public', 'followers')
				AND (shared_at, id) < (@cursorTime, @cursorID) AND shared_at >= lower_bound.shared_at
			ORDER BY shared_at DESC, id DESC LIMIT @rowLimit
		) newest
		WHERE followees.last_shared_at >= lower_bound.shared_at
		ORDER BY newest.shared_at DESC, newest.id DESC LIMIT @rowLimit
	)
	SELECT entries.* FROM page JOIN entries USING (id)`, entry.BySharedAt)

var communityEntriesQuery = entry.NewQuery("SELECT * FROM entries WHERE community_id = @communityID", entry.BySharedAt)

// Service implements the feeds.
type Service struct {
	DB      *gorm.DB
	Entries *entry.Service
}

// ListFolloweeEntries lists the public and followers entries of the users whom the viewer follows.
func (s *Service) ListFolloweeEntries(ctx context.Context, viewerID uuid.UUID, page paging.Request) (api.EntryPage, error) {
	return s.Entries.ReadPage(ctx, viewerID, followeeEntriesQuery, nil, page)
}

// ListCommunityEntries lists a community's entries for one of its members.
func (s *Service) ListCommunityEntries(ctx context.Context, viewerID, communityID uuid.UUID, page paging.Request) (api.EntryPage, error) {
	err := visibility.Require(s.DB.WithContext(ctx), viewerID, visibility.CanSeeCommunityContent, "communities", communityID)
	if err != nil {
		return api.EntryPage{}, err
	}
	return s.Entries.ReadPage(ctx, viewerID, communityEntriesQuery, map[string]any{"communityID": communityID}, page)
}
