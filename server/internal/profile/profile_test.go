package profile_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
)

func TestAProfileDescribesTheRelationToTheViewer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	maya, daniel := server.CreatePrivateUser("maya"), server.CreateUser("daniel")
	maya.Patch("/me", api.UpdateMeRequest{Bio: new("Walks")}).RequireStatus(http.StatusOK)
	maya.Follow(daniel)
	maya.Follow(server.CreateUser("grace"))
	daniel.FollowApproved(maya)
	server.CreateUser("requester").Follow(maya)

	require.Equal(t, api.Profile{
		ID: maya.ID, Handle: "maya", DisplayName: "Maya", Bio: "Walks", IsPrivate: true,
		FollowStatus: api.FollowStatusAccepted, IsFollower: true, CanMessage: true, FollowerCount: 1, FollowingCount: 2,
	}, daniel.GetProfile(maya))
}

func TestALockedProfileShowsFollowCountsButNoEntries(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	maya, stranger := server.CreatePrivateUser("maya"), server.CreateUser("stranger")
	server.CreateUser("daniel").FollowApproved(maya)
	maya.Follow(server.CreateUser("priya"))
	maya.CreateEntry(apitest.Today, api.VisibilityPublic)

	require.Equal(t, api.Profile{
		ID: maya.ID, Handle: "maya", DisplayName: "Maya", IsPrivate: true, FollowStatus: api.FollowStatusNone, IsLocked: true,
		FollowerCount: 1, FollowingCount: 1,
	}, stranger.GetProfile(maya))
	stranger.Get(apitest.FormatUserPath(maya) + "/entries").RequireStatus(http.StatusForbidden)
}

func TestTheEntryCountIsTheLengthOfTheViewersList(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	maya, follower, stranger := server.CreateUser("maya"), server.CreateUser("follower"), server.CreateUser("stranger")
	follower.Follow(maya)
	var entryIDs []uuid.UUID
	for index, visibility := range []api.Visibility{api.VisibilityPrivate, api.VisibilityFollowers, api.VisibilityPublic} {
		entryIDs = append(entryIDs, maya.CreateEntry(apitest.FormatDaysAgo(index), visibility).ID)
	}

	for viewer, expectedIDs := range map[*apitest.Client][]uuid.UUID{maya: entryIDs, follower: entryIDs[1:], stranger: entryIDs[2:]} {
		require.Equal(t, expectedIDs, viewer.ListIDs(apitest.FormatUserPath(maya)+"/entries?limit=1"))
		require.Equal(t, len(expectedIDs), viewer.GetProfile(maya).EntryCount)
	}
}
