// Package profile shows and finds users as another user may see them.
package profile

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/entry"
	"threefold/server/internal/namesearch"
	"threefold/server/internal/paging"
	"threefold/server/internal/userlist"
	"threefold/server/internal/usertext"
	"threefold/server/internal/visibility"
)

// The entries of a locked profile are not counted, so its entry_count is NULL and scans as 0.
var profileStatement = `
	SELECT ` + userlist.Columns + `, listed.bio, journal.entry_count, journal.entry_count IS NULL AS is_locked,
		` + visibility.IsFollower("listed.id", "@viewerID") + ` AS is_follower,
		` + visibility.CanMessage("@viewerID", "listed") + ` AS can_message,
		(SELECT count(*) FROM follows WHERE followee_id = listed.id AND status = 'accepted'
			AND ` + visibility.CanSeeUserID("@viewerID", "follows.follower_id") + `) AS follower_count,
		(SELECT count(*) FROM follows WHERE follower_id = listed.id AND status = 'accepted'
			AND ` + visibility.CanSeeUserID("@viewerID", "follows.followee_id") + `) AS following_count
	FROM users listed LEFT JOIN LATERAL (
		SELECT (SELECT count(*) FROM entries WHERE author_id = listed.id
			AND ` + visibility.CanSeeEntryOfAuthor("@viewerID", "entries", "listed") + `) AS entry_count
		WHERE ` + visibility.CanSeeProfileLists("@viewerID", "listed") + ` LIMIT 1
	) journal ON true
	WHERE listed.id = @userID`

var (
	authorEntriesQuery = entry.NewQuery("SELECT * FROM entries WHERE author_id = @authorID", entry.ByDate)
	searchQuery        = namesearch.NewQuery[userlist.Row]("users", "listed", userlist.Columns, visibility.CanSeeUser("@viewerID", "listed"))
)

type profileRow struct {
	userlist.Row
	Bio            string
	IsFollower     bool
	IsLocked       bool
	CanMessage     bool
	EntryCount     int
	FollowerCount  int
	FollowingCount int
}

// Service implements profiles and user search.
type Service struct {
	DB      *gorm.DB
	Entries *entry.Service
}

// GetProfile returns a user's profile. Each count is the length of the list that the viewer gets,
// except that a locked profile shows its follow counts without their lists.
func (s *Service) GetProfile(ctx context.Context, viewerID, userID uuid.UUID) (api.Profile, error) {
	db := s.DB.WithContext(ctx)
	if err := visibility.Require(db, viewerID, visibility.CanSeeUser, "users", userID); err != nil {
		return api.Profile{}, err
	}
	var row profileRow
	if err := db.Raw(profileStatement, sql.Named("viewerID", viewerID), sql.Named("userID", userID)).Take(&row).Error; err != nil {
		return api.Profile{}, fmt.Errorf("read profile of userID=%s: %w", userID, err)
	}
	summary := row.Summary.ToAPI()
	return api.Profile{
		ID:             summary.ID,
		Handle:         summary.Handle,
		DisplayName:    summary.DisplayName,
		AvatarURL:      summary.AvatarURL,
		Bio:            row.Bio,
		IsPrivate:      row.IsPrivate,
		FollowStatus:   row.FollowStatus,
		IsFollower:     row.IsFollower,
		IsLocked:       row.IsLocked,
		CanMessage:     row.CanMessage,
		EntryCount:     row.EntryCount,
		FollowerCount:  row.FollowerCount,
		FollowingCount: row.FollowingCount,
	}, nil
}

// ListEntries lists the author's entries that the viewer may see, newest date first.
func (s *Service) ListEntries(ctx context.Context, viewerID, authorID uuid.UUID, page paging.Request) (api.EntryPage, error) {
	if err := visibility.Require(s.DB.WithContext(ctx), viewerID, visibility.CanSeeProfileLists, "users", authorID); err != nil {
		return api.EntryPage{}, err
	}
	return s.Entries.ReadPage(ctx, viewerID, authorEntriesQuery, map[string]any{"authorID": authorID}, page)
}

// SearchUsers finds users by any part of their handle or name.
func (s *Service) SearchUsers(ctx context.Context, viewerID uuid.UUID, query string, page paging.Request) (api.UserPage, error) {
	rows, nextCursor, err := searchQuery.FindMatches(s.DB.WithContext(ctx), viewerID, usertext.NormalizeHandle(query), page)
	return userlist.BuildPage(rows, nextCursor), err
}
