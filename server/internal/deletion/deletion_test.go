package deletion_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
)

func deleteAccount(user *apitest.Client) {
	user.Delete("/me").RequireStatus(http.StatusNoContent)
}

func TestDeletionRevokesTheTokensOfEveryDevice(t *testing.T) {
	t.Parallel()
	phone := apitest.NewServer(t).CreateUser("maya")
	tablet := phone.Server.SignIn(phone.Email)

	deleteAccount(phone)

	tablet.Get("/me").RequireStatus(http.StatusUnauthorized)
	tablet.Post("/auth/refresh", api.RefreshRequest{RefreshToken: tablet.Tokens.RefreshToken}).RequireStatus(http.StatusUnauthorized)
}

func TestDeletionClosesASocketInAnotherProcess(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	socket := maya.WithServer(maya.Server.StartPeer()).OpenSocket()

	deleteAccount(maya)

	socket.WaitUntilClosed()
}

func TestTheAddressAndHandleRegisterAgainAsAnEmptyAccount(t *testing.T) {
	t.Parallel()
	deleted := apitest.NewServer(t).CreateUser("maya")
	deleted.CreateEntry(apitest.Today, api.VisibilityPrivate)
	deleteAccount(deleted)

	recreated := deleted.Server.CreateUser("maya")

	require.NotEqual(t, deleted.ID, recreated.ID)
	require.Empty(t, recreated.ListIDs("/me/entries"))
}

func TestAnAccountWithoutAProfileCanBeDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	deleteAccount(server.SignIn("maya@example.com"))

	server.WaitForJobs()
	require.Empty(t, server.DumpTables()["users"])
}

func createCommunity(server *apitest.Server, memberHandles ...string) (leader *apitest.Client, community api.Community, members []*apitest.Client) {
	leader = server.CreateUser("leader")
	community = leader.CreateCommunity("Choir", api.JoinModeOpen)
	for _, handle := range memberHandles {
		member := server.CreateUser(handle)
		member.Join(community)
		members = append(members, member)
	}
	return leader, community, members
}

func TestTheLongestServingCoLeaderSucceedsADeletedLeader(t *testing.T) {
	t.Parallel()
	leader, community, members := createCommunity(apitest.NewServer(t), "first", "second", "third")
	leader.SetRole(community, members[2], api.RoleColeader)
	leader.SetRole(community, members[1], api.RoleColeader)

	deleteAccount(leader)

	require.Equal(t, api.RoleLeader, members[1].GetCommunity(community).Membership.Role)
}

func TestTheLongestServingMemberSucceedsWithoutACoLeader(t *testing.T) {
	t.Parallel()
	leader, community, members := createCommunity(apitest.NewServer(t), "first", "second")

	deleteAccount(leader)

	require.Equal(t, api.RoleLeader, members[0].GetCommunity(community).Membership.Role)
}

func TestACommunityWithoutMembersIsDeletedWithItsLeader(t *testing.T) {
	t.Parallel()
	leader, community, _ := createCommunity(apitest.NewServer(t))

	deleteAccount(leader)

	leader.Server.CreateUser("sam").Get(apitest.FormatCommunityPath(community)).RequireStatus(http.StatusNotFound)
}

func TestAFormerLeadersCoverIsHiddenBeforeErasure(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	maya, jon := server.CreateUser("maya"), server.CreateUser("jon")
	cover := maya.UploadPhoto()
	community := apitest.Decode[api.Community](
		maya.Post("/communities", api.CreateCommunityRequest{Name: "Choir", JoinMode: api.JoinModeOpen, CoverMediaID: &cover.ID}))
	jon.Join(community)
	maya.SetRole(community, jon, api.RoleLeader)
	maya.Leave(community)
	server.PostponeNewJobs()

	deleteAccount(maya)

	require.Nil(t, jon.GetCommunity(community).CoverURL)
	jon.Get(cover.URL).RequireStatus(http.StatusForbidden)
}
