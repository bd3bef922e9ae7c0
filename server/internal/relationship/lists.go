package relationship

import (
	"context"

	"github.com/google/uuid"

	"threefold/server/api"
	"threefold/server/internal/paging"
	"threefold/server/internal/userlist"
	"threefold/server/internal/visibility"
)

var (
	followersQuery = userlist.NewQuery(
		"SELECT follower_id, created_at FROM follows WHERE followee_id = @subjectID AND status = 'accepted'", visibility.CanSeeUser)
	followeesQuery = userlist.NewQuery(
		"SELECT followee_id, created_at FROM follows WHERE follower_id = @subjectID AND status = 'accepted'", visibility.CanSeeUser)
	requestersQuery = userlist.NewQuery(
		"SELECT follower_id, created_at FROM follows WHERE followee_id = @subjectID AND status = 'pending'", visibility.CanSeeUser)
	blockedUsersQuery = userlist.NewQuery(
		"SELECT blocked_id, created_at FROM blocks WHERE blocker_id = @subjectID", visibility.CanSeeInBlockList)
)

// ListFollowers lists a user's accepted followers, newest first.
func (s *Service) ListFollowers(ctx context.Context, viewerID, userID uuid.UUID, page paging.Request) (api.UserPage, error) {
	return s.readProfileList(ctx, viewerID, userID, followersQuery, page)
}

// ListFollowees lists the users whom a user follows, newest first.
func (s *Service) ListFollowees(ctx context.Context, viewerID, userID uuid.UUID, page paging.Request) (api.UserPage, error) {
	return s.readProfileList(ctx, viewerID, userID, followeesQuery, page)
}

// ListRequests lists the users who wait for the user's approval, newest first.
func (s *Service) ListRequests(ctx context.Context, userID uuid.UUID, page paging.Request) (api.UserPage, error) {
	return requestersQuery.ReadPage(s.DB.WithContext(ctx), userID, userID, page)
}

// ListBlockedUsers lists the users whom the user has blocked, newest first, without their avatars,
// which the block hides.
func (s *Service) ListBlockedUsers(ctx context.Context, userID uuid.UUID, page paging.Request) (api.UserPage, error) {
	blocked, err := blockedUsersQuery.ReadPage(s.DB.WithContext(ctx), userID, userID, page)
	for index := range blocked.Results {
		blocked.Results[index].AvatarURL = nil
	}
	return blocked, err
}

func (s *Service) readProfileList(
	ctx context.Context, viewerID, userID uuid.UUID, query userlist.Query, page paging.Request,
) (api.UserPage, error) {
	db := s.DB.WithContext(ctx)
	if err := visibility.Require(db, viewerID, visibility.CanSeeProfileLists, "users", userID); err != nil {
		return api.UserPage{}, err
	}
	return query.ReadPage(db, viewerID, userID, page)
}
