package relationship_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
)

func createUsers(t *testing.T) (maya, daniel *apitest.Client) {
	server := apitest.NewServer(t)
	return server.CreateUser("maya"), server.CreateUser("daniel")
}

func createRequest(t *testing.T) (followee, requester *apitest.Client, requestPath string) {
	followee, requester = createUsers(t)
	followee.SetPrivate(true)
	require.Equal(t, api.FollowStatusPending, requester.Follow(followee))
	return followee, requester, "/follow-requests/" + requester.ID.String()
}

func TestAPublicAccountAcceptsAFollowAtOnce(t *testing.T) {
	t.Parallel()
	maya, daniel := createUsers(t)

	require.Equal(t, api.FollowStatusAccepted, daniel.Follow(maya))
	require.Equal(t, []uuid.UUID{daniel.ID}, maya.ListIDs(apitest.FormatUserPath(maya)+"/followers"))
	require.Equal(t, []uuid.UUID{maya.ID}, maya.ListIDs(apitest.FormatUserPath(daniel)+"/following"))
}

func TestARequestIsNotAFollow(t *testing.T) {
	t.Parallel()
	followee, requester, _ := createRequest(t)

	require.Equal(t, []uuid.UUID{requester.ID}, followee.ListIDs("/follow-requests"))
	require.Empty(t, followee.ListIDs(apitest.FormatUserPath(followee)+"/followers"))
	require.Empty(t, followee.ListIDs(apitest.FormatUserPath(requester)+"/following"))
}

func TestApprovalOpensTheFeedAndCanBeRepeated(t *testing.T) {
	t.Parallel()
	followee, requester, requestPath := createRequest(t)
	entry := followee.CreateEntry(apitest.Today, api.VisibilityFollowers)

	followee.Post(requestPath+"/approve", nil).RequireStatus(http.StatusNoContent)
	followee.Post(requestPath+"/approve", nil).RequireStatus(http.StatusNoContent)

	require.Equal(t, []uuid.UUID{entry.ID}, requester.ListIDs("/feed"))
}

func TestADeclinedRequestIsDeleted(t *testing.T) {
	t.Parallel()
	followee, requester, requestPath := createRequest(t)

	followee.Delete(requestPath).RequireStatus(http.StatusNoContent)

	require.Equal(t, api.FollowStatusNone, requester.GetProfile(followee).FollowStatus)
}

func TestDecliningAnApprovedRequestKeepsTheFollower(t *testing.T) {
	t.Parallel()
	followee, requester, requestPath := createRequest(t)
	requester.FollowApproved(followee)

	followee.Delete(requestPath).RequireStatus(http.StatusNoContent)

	require.Equal(t, api.FollowStatusAccepted, requester.GetProfile(followee).FollowStatus)
}

func TestACanceledRequestCannotBeApproved(t *testing.T) {
	t.Parallel()
	followee, requester, requestPath := createRequest(t)

	requester.Delete(apitest.FormatUserPath(followee) + "/follow").RequireStatus(http.StatusNoContent)

	followee.Post(requestPath+"/approve", nil).RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
}

func TestUsersCannotFollowOrBlockThemselves(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	maya.Put(apitest.FormatUserPath(maya)+"/follow", nil).RequireInvalidField("id")
	maya.Put(apitest.FormatUserPath(maya)+"/block", nil).RequireInvalidField("id")
}

func TestGoingPrivateKeepsFollowers(t *testing.T) {
	t.Parallel()
	maya, daniel := createUsers(t)
	daniel.Follow(maya)

	maya.SetPrivate(true)

	require.Equal(t, api.FollowStatusAccepted, daniel.Follow(maya))
}

func TestGoingPublicAcceptsPendingRequests(t *testing.T) {
	t.Parallel()
	followee, requester, _ := createRequest(t)

	followee.SetPrivate(false)

	require.Equal(t, api.FollowStatusAccepted, requester.GetProfile(followee).FollowStatus)
}

func TestAnotherProfileChangeLeavesRequestsPending(t *testing.T) {
	t.Parallel()
	followee, requester, _ := createRequest(t)

	followee.Patch("/me", api.UpdateMeRequest{Bio: new("Walks")}).RequireStatus(http.StatusOK)

	require.Equal(t, api.FollowStatusPending, requester.GetProfile(followee).FollowStatus)
}

func TestFollowsThatRaceGoingPublicAreAllAccepted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	maya := server.CreatePrivateUser("maya")
	followers := lo.Times(10, func(index int) *apitest.Client { return server.CreateUser(fmt.Sprintf("user_%d", index)) })

	apitest.CountStatuses(len(followers)+1, func(index int) *apitest.Response {
		if index == 0 {
			return maya.Patch("/me", api.UpdateMeRequest{IsPrivate: new(false)})
		}
		return followers[index-1].Put(apitest.FormatUserPath(maya)+"/follow", nil)
	})

	require.Equal(t, len(followers), maya.GetProfile(maya).FollowerCount)
}

func TestAPrivateAccountsFollowListsAreForItsFollowers(t *testing.T) {
	t.Parallel()
	followee, requester, _ := createRequest(t)
	follower := followee.Server.CreateUser("follower")
	follower.FollowApproved(followee)

	for _, list := range []string{"/followers", "/following"} {
		requester.Get(apitest.FormatUserPath(followee) + list).RequireStatus(http.StatusForbidden)
		follower.Get(apitest.FormatUserPath(followee) + list).RequireStatus(http.StatusOK)
	}
}

func TestFollowersAreListedNewestFirstWithTheViewersFollowStatus(t *testing.T) {
	t.Parallel()
	maya, daniel := createUsers(t)
	grace := maya.Server.CreatePrivateUser("grace")
	grace.Follow(maya)
	daniel.Follow(maya)
	maya.Follow(grace)

	require.Equal(t, []api.ListedUser{
		{ID: daniel.ID, Handle: "daniel", DisplayName: "Daniel", FollowStatus: api.FollowStatusNone},
		{ID: grace.ID, Handle: "grace", DisplayName: "Grace", IsPrivate: true, FollowStatus: api.FollowStatusPending},
	}, apitest.ListAll[api.ListedUser](maya, apitest.FormatUserPath(maya)+"/followers?limit=1"))
}
