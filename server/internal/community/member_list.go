package community

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/paging"
	"threefold/server/internal/problem"
	"threefold/server/internal/usersummary"
	"threefold/server/internal/visibility"
)

var (
	memberStatement     = buildMemberStatement("user_id = @memberID")
	memberPageStatement = buildMemberStatement(
		"status = COALESCE(@status, status) AND (rank, status_since, user_id) > (@cursorRank, @cursorTime, @cursorID)")
)

type memberKey struct {
	Rank        int16     `json:"rank"`
	StatusSince time.Time `json:"time"`
	UserID      uuid.UUID `json:"id"`
}

type memberRow struct {
	Key           memberKey       `gorm:"embedded"`
	User          usersummary.Row `gorm:"embedded;embeddedPrefix:listed_"`
	Role          api.Role
	Status        api.MembershipStatus
	IsUserVisible bool
}

// ListMembers lists join requests, then members by role, for the leader or a coleader.
func (s *Service) ListMembers(ctx context.Context, viewerID, communityID uuid.UUID, params api.ListMembersParams) (api.MemberPage, error) {
	page := paging.NewRequest(params.Cursor, params.Limit)
	cursorKey, err := paging.DecodeCursor[memberKey](page)
	if err != nil {
		return api.MemberPage{}, err
	}
	db := s.DB.WithContext(ctx)
	if _, err := loadCommunity(db, communityID); err != nil {
		return api.MemberPage{}, err
	}
	if err := requireRole(db, communityID, viewerID, moderatorRoles); err != nil {
		return api.MemberPage{}, err
	}
	key := lo.FromPtr(cursorKey)
	var rows []memberRow
	err = db.Raw(memberPageStatement, map[string]any{
		"viewerID":    viewerID,
		"communityID": communityID,
		"status":      params.Status,
		"cursorRank":  key.Rank,
		"cursorTime":  key.StatusSince,
		"cursorID":    key.UserID,
		"rowLimit":    page.FormatRowLimit(),
	}).Scan(&rows).Error
	if err != nil {
		return api.MemberPage{}, fmt.Errorf("list members of community id=%s: %w", communityID, err)
	}
	rows, nextCursor := paging.TrimPage(page, rows, func(row memberRow) memberKey { return row.Key })
	members := lo.Map(rows, func(row memberRow, _ int) api.Member { return row.toAPI() })
	return api.MemberPage{Results: members, NextCursor: nextCursor}, nil
}

func readMember(db *gorm.DB, viewerID, communityID, memberID uuid.UUID) (api.Member, error) {
	var row memberRow
	parameters := map[string]any{"viewerID": viewerID, "communityID": communityID, "memberID": memberID, "rowLimit": 1}
	found := db.Raw(memberStatement, parameters).Scan(&row)
	if found.Error == nil && found.RowsAffected == 0 {
		return api.Member{}, problem.NewNotFound("userId=%s has neither a membership nor a join request", memberID)
	}
	return row.toAPI(), found.Error
}

func buildMemberStatement(condition string) string {
	return `
		SELECT page.*, ` + usersummary.SelectColumns("listed") + `,
			` + visibility.CanSeeUser("@viewerID", "listed") + ` AS is_user_visible
		FROM (
			SELECT * FROM (
				SELECT * FROM memberships WHERE community_id = @communityID AND ` + condition + `
				ORDER BY rank, status_since, user_id
			) candidate
			WHERE ` + visibility.CanSeeMembership("@viewerID", "candidate") + `
			ORDER BY rank, status_since, user_id LIMIT @rowLimit
		) page JOIN users listed ON listed.id = page.user_id
		ORDER BY rank, status_since, user_id`
}

func (r memberRow) toAPI() api.Member {
	user := r.User.ToAPI()
	// A block hides the avatar, even where the member is listed.
	if !r.IsUserVisible {
		user.AvatarURL = nil
	}
	return api.Member{UserID: user.ID, User: user, Role: r.Role, Status: r.Status}
}
