package community

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"threefold/server/api"
	"threefold/server/internal/chat"
	"threefold/server/internal/media"
	"threefold/server/internal/namesearch"
	"threefold/server/internal/paging"
	"threefold/server/internal/usertext"
	"threefold/server/internal/visibility"
)

var communityColumns = `
	community.id, community.chat_id, community.name, community.description, community.join_mode,
	community.cover_media_id, community.created_at,
	CASE WHEN ` + visibility.CanSeeCommunityContent("@viewerID", "community") + ` THEN community.prompt END AS prompt,
	(SELECT json_build_object('role', role, 'status', status) FROM memberships
		WHERE community_id = community.id AND user_id = @viewerID) AS membership,
	` + selectMembershipCount(api.MembershipStatusActive) + ` AS member_count,
	` + selectMembershipCount(api.MembershipStatusPending) + ` AS join_request_count,
	` + chat.SelectUnreadCount("@viewerID", "community.chat_id") + ` AS unread_count`

var (
	communityStatement = "SELECT " + communityColumns + " FROM communities community WHERE community.id = @communityID"

	joinedCommunitiesStatement = `
		SELECT joined.status_since, ` + communityColumns + `
		FROM memberships joined JOIN communities community ON community.id = joined.community_id
		WHERE joined.user_id = @viewerID AND (joined.status_since, joined.community_id) < (@cursorTime, @cursorID)
		ORDER BY joined.status_since DESC, joined.community_id DESC LIMIT @rowLimit`

	searchQuery = namesearch.NewQuery[communityRow]("communities", "community", communityColumns, visibility.CanSeeCommunity("@viewerID", "community"))
)

// communityRow receives communityColumns.
type communityRow struct {
	ID               uuid.UUID
	ChatID           uuid.UUID
	Name             string
	Description      string
	JoinMode         api.JoinMode
	CoverMediaID     *uuid.UUID
	CreatedAt        time.Time
	Prompt           *string
	Membership       *api.Membership `gorm:"serializer:json"`
	MemberCount      int
	JoinRequestCount int
	UnreadCount      int
	// StatusSince is selected only for the viewer's own communities, which it orders.
	StatusSince time.Time
}

// GetCommunity returns a community as the viewer may see it.
func (s *Service) GetCommunity(ctx context.Context, viewerID, communityID uuid.UUID) (api.Community, error) {
	var row communityRow
	found := s.DB.WithContext(ctx).Raw(communityStatement, sql.Named("viewerID", viewerID), sql.Named("communityID", communityID)).Scan(&row)
	if found.Error != nil {
		return api.Community{}, fmt.Errorf("read community id=%s: %w", communityID, found.Error)
	}
	if found.RowsAffected == 0 {
		return api.Community{}, newNotFound(communityID)
	}
	return row.toAPI(), nil
}

// ListCommunities searches all communities by name or, for a blank query, lists those that the viewer
// has joined or asked to join, newest membership first.
func (s *Service) ListCommunities(ctx context.Context, viewerID uuid.UUID, query string, page paging.Request) (api.CommunityPage, error) {
	db := s.DB.WithContext(ctx)
	if usertext.Trim(query) != "" {
		rows, nextCursor, err := searchQuery.FindMatches(db, viewerID, query, page)
		return buildPage(rows, nextCursor), err
	}
	pageParameters, err := paging.BuildTimeParameters(page, paging.NewestFirst)
	if err != nil {
		return api.CommunityPage{}, err
	}
	var rows []communityRow
	if err := db.Raw(joinedCommunitiesStatement, pageParameters, sql.Named("viewerID", viewerID)).Scan(&rows).Error; err != nil {
		return api.CommunityPage{}, fmt.Errorf("list communities of viewerID=%s: %w", viewerID, err)
	}
	return buildPage(paging.TrimPage(page, rows, func(row communityRow) paging.TimeKey {
		return paging.TimeKey{Time: row.StatusSince, ID: row.ID}
	})), nil
}

func selectMembershipCount(status api.MembershipStatus) string {
	return fmt.Sprintf("(SELECT count(*) FROM memberships counted WHERE community_id = community.id AND status = '%s' AND %s)",
		status, visibility.CanSeeMembership("@viewerID", "counted"))
}

func buildPage(rows []communityRow, nextCursor *string) api.CommunityPage {
	results := lo.Map(rows, func(row communityRow, _ int) api.Community { return row.toAPI() })
	return api.CommunityPage{Results: results, NextCursor: nextCursor}
}

func (r communityRow) toAPI() api.Community {
	return api.Community{
		ID:               r.ID,
		Name:             r.Name,
		Description:      r.Description,
		CoverURL:         media.FormatOptionalURL(r.CoverMediaID),
		JoinMode:         r.JoinMode,
		MemberCount:      r.MemberCount,
		ChatGroupID:      r.ChatID,
		Membership:       r.Membership,
		Prompt:           r.Prompt,
		UnreadCount:      r.UnreadCount,
		JoinRequestCount: r.JoinRequestCount,
		CreatedAt:        r.CreatedAt,
	}
}
