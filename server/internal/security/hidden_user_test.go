package security_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"threefold/server/internal/apitest"
	"threefold/server/internal/contract"
)

func requireOwnerInNoResponse(t *testing.T, sample *apitest.Sample) {
	paths := []string{
		"/users?query=owner",
		"/chats/" + sample.Community.ChatGroupID.String() + "/messages",
		apitest.FormatEntryPath(sample.FriendEntry) + "/comments",
		apitest.FormatEntryPath(sample.FriendEntry) + "/likes",
		apitest.FormatUserPath(sample.Friend) + "/followers",
		apitest.FormatUserPath(sample.Friend) + "/following",
	}
	for _, route := range contract.ListRoutes() {
		if route.Method == http.MethodGet {
			paths = append(paths, buildValidRequest(t, route, sample).formatURL(route))
		}
	}
	for _, path := range paths {
		if response := sample.Friend.Get(path); response.Status == http.StatusOK {
			require.NotRegexp(t, sample.Owner.ID.String()+"|Owner|"+apitest.Marker, string(response.Body), path)
		}
	}
	sample.Friend.Get(sample.Photo.URL).RequireStatus(http.StatusForbidden)
	require.Equal(t, sample.FriendEntry, sample.Friend.GetEntry(sample.FriendEntry.ID), "like and comment counts")
}

func TestASuspendedUserIsHiddenEverywhere(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	sample := server.CreateSample()

	require.NoError(t, server.Services.Moderation.SuspendUser(t.Context(), "owner"))

	requireOwnerInNoResponse(t, sample)
}

func TestADeletedUserIsHiddenEverywhereBeforeErasure(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	sample := server.CreateSample()
	server.PostponeNewJobs()

	sample.Owner.Delete("/me").RequireStatus(http.StatusNoContent)

	requireOwnerInNoResponse(t, sample)
}
