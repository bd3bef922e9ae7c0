// Package userlist reads pages of users, each with the viewer's follow status.
package userlist

import (
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/paging"
	"threefold/server/internal/usersummary"
	"threefold/server/internal/visibility"
)

// Columns is the select list for a user with the alias "listed", as seen by @viewerID.
var Columns = usersummary.SelectColumns("listed") + `, listed.is_private, COALESCE(
	(SELECT status FROM follows WHERE follower_id = @viewerID AND followee_id = listed.id), 'none') AS follow_status`

// Row receives Columns.
type Row struct {
	Summary      usersummary.Row `gorm:"embedded;embeddedPrefix:listed_"`
	IsPrivate    bool
	FollowStatus api.FollowStatus
}

// Query lists the users who are related to one subject, such as an entry's likers, newest first.
type Query struct {
	statement string
}

// NewQuery builds the query for selection, a SELECT of a user id and a time that depends on
// @subjectID. It lists the users who pass rule.
func NewQuery(selection string, rule visibility.Rule) Query {
	// LIMIT 1 keeps the lookup a nested loop, which stops once the page is full.
	return Query{statement: `
		SELECT relation.created_at, result.*
		FROM (
			SELECT * FROM (` + selection + `) selected (user_id, created_at)
			WHERE (created_at, user_id) < (@cursorTime, @cursorID) ORDER BY created_at DESC, user_id DESC
		) relation, LATERAL (
			SELECT ` + Columns + ` FROM users listed
			WHERE listed.id = relation.user_id AND ` + rule("@viewerID", "listed") + ` LIMIT 1
		) result
		ORDER BY relation.created_at DESC, relation.user_id DESC LIMIT @rowLimit`}
}

// ReadPage runs the query for a viewer.
func (q Query) ReadPage(db *gorm.DB, viewerID, subjectID uuid.UUID, page paging.Request) (api.UserPage, error) {
	pageParameters, err := paging.BuildTimeParameters(page, paging.NewestFirst)
	if err != nil {
		return api.UserPage{}, err
	}
	type relatedUser struct {
		Row
		CreatedAt time.Time
	}
	var users []relatedUser
	err = db.Raw(q.statement, pageParameters, sql.Named("viewerID", viewerID), sql.Named("subjectID", subjectID)).Scan(&users).Error
	if err != nil {
		return api.UserPage{}, fmt.Errorf("list users of subjectID=%s: %w", subjectID, err)
	}
	users, nextCursor := paging.TrimPage(page, users, func(user relatedUser) paging.TimeKey {
		return paging.TimeKey{Time: user.CreatedAt, ID: user.Summary.UserID}
	})
	return BuildPage(lo.Map(users, func(user relatedUser, _ int) Row { return user.Row }), nextCursor), nil
}

// BuildPage converts rows to their contract type.
func BuildPage(rows []Row, nextCursor *string) api.UserPage {
	return api.UserPage{NextCursor: nextCursor, Results: lo.Map(rows, func(row Row, _ int) api.ListedUser {
		summary := row.Summary.ToAPI()
		return api.ListedUser{
			ID:           summary.ID,
			Handle:       summary.Handle,
			DisplayName:  summary.DisplayName,
			AvatarURL:    summary.AvatarURL,
			IsPrivate:    row.IsPrivate,
			FollowStatus: row.FollowStatus,
		}
	})}
}
