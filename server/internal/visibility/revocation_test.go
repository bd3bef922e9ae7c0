package visibility_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
	"threefold/server/internal/model"
)

// Each function hides user from viewer.
var hideUserByCause = map[string]func(t *testing.T, viewer, user *apitest.Client){
	"blocked by the viewer": func(_ *testing.T, viewer, user *apitest.Client) { viewer.Block(user) },
	"blocking the viewer":   func(_ *testing.T, viewer, user *apitest.Client) { user.Block(viewer) },
	"suspended":             func(_ *testing.T, _, user *apitest.Client) { user.Server.SuspendUser(user) },
	"deleted but not yet erased": func(t *testing.T, _, user *apitest.Client) {
		require.NoError(t, user.Server.DB.Model(&model.User{ID: user.ID}).Update("deleted_at", time.Now()).Error)
	},
}

func TestAHiddenUsersOwnContentIsRefused(t *testing.T) {
	t.Parallel()
	for cause, hideUser := range hideUserByCause {
		t.Run(cause, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			viewer, hidden := server.CreateUser("viewer"), server.CreateUser("hidden")
			avatar := hidden.UploadPhoto()
			hidden.Patch("/me", map[string]any{"avatarMediaId": avatar.ID}).RequireStatus(http.StatusOK)
			entry := hidden.CreateEntry(apitest.Today, api.VisibilityPublic)
			viewer.Follow(hidden)

			hideUser(t, viewer, hidden)

			profilePath := apitest.FormatUserPath(hidden)
			for _, path := range []string{
				apitest.FormatEntryPath(entry), avatar.URL, profilePath, profilePath + "/entries", profilePath + "/followers",
			} {
				viewer.Get(path).RequireProblem(http.StatusForbidden, api.ProblemCodeForbidden)
			}
			require.Empty(t, viewer.ListIDs("/feed"))
			require.Empty(t, viewer.ListIDs("/users?query=hidden"))
		})
	}
}

func TestAHiddenUserLeavesOtherPeoplesListsAndCounts(t *testing.T) {
	t.Parallel()
	for cause, hideUser := range hideUserByCause {
		t.Run(cause, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			viewer, hidden, author := server.CreateUser("viewer"), server.CreateUser("hidden"), server.CreateUser("author")
			entry := author.CreateEntry(apitest.Today, api.VisibilityPublic)
			community := author.CreateCommunity("Choir", api.JoinModeOpen)
			for _, user := range []*apitest.Client{viewer, hidden} {
				user.Follow(author)
				author.Follow(user)
				user.Like(entry)
				user.Comment(entry, "Lovely")
				user.Join(community)
			}

			hideUser(t, viewer, hidden)

			seenEntry, profile := viewer.GetEntry(entry.ID), viewer.GetProfile(author)
			for path, count := range map[string]int{
				apitest.FormatEntryPath(entry) + "/likes":     seenEntry.LikeCount,
				apitest.FormatEntryPath(entry) + "/comments":  seenEntry.CommentCount,
				apitest.FormatUserPath(author) + "/followers": profile.FollowerCount,
				apitest.FormatUserPath(author) + "/following": profile.FollowingCount,
			} {
				require.Equal(t, 1, count, path)
				require.Len(t, viewer.ListIDs(path), 1, path)
			}
			require.Equal(t, 2, viewer.GetCommunity(community).MemberCount)
		})
	}
}

func TestAFollowerLosesAccessOnTheNextRequest(t *testing.T) {
	t.Parallel()
	for cause, revokeAccess := range map[string]func(author, follower *apitest.Client, entry api.Entry){
		"narrowing": func(author, _ *apitest.Client, entry api.Entry) {
			author.ChangeVisibility(entry, api.VisibilityPrivate)
		},
		"unfollowing": func(author, follower *apitest.Client, _ api.Entry) {
			follower.Delete(apitest.FormatUserPath(author) + "/follow").RequireStatus(http.StatusNoContent)
		},
		"removal": func(author, follower *apitest.Client, _ api.Entry) {
			author.Delete("/me/followers/" + follower.ID.String()).RequireStatus(http.StatusNoContent)
		},
	} {
		t.Run(cause, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			author, follower := server.CreateUser("author"), server.CreateUser("follower")
			follower.Follow(author)
			entry := author.CreateEntry(apitest.Today, api.VisibilityFollowers)
			require.Len(t, follower.ListIDs("/feed"), 1)

			revokeAccess(author, follower, entry)

			follower.Get(apitest.FormatEntryPath(entry)).RequireStatus(http.StatusForbidden)
			require.Empty(t, follower.ListIDs("/feed"))
		})
	}
}
