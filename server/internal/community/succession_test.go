package community_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/apitest"
	"threefold/server/internal/database"
)

func removeUser(t *testing.T, user *apitest.Client) {
	t.Helper()
	require.NoError(t, database.RunTransaction(t.Context(), user.Server.DB, func(tx *gorm.DB) error {
		return user.Server.Services.Communities.RemoveUser(tx, user.ID)
	}))
}

// suspendEveryMember suspends the leader last, who then has no successor.
func (f fixture) suspendEveryMember(t *testing.T) {
	t.Helper()
	for _, handle := range []string{"member", "coleader", "leader"} {
		require.NoError(t, f.server.Services.Moderation.SuspendUser(t.Context(), handle))
	}
}

func TestTheColeaderWhoHasBeenAMemberLongestSucceeds(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeOpen)
	f.addMember("later", api.RoleColeader)
	f.leader.SetRole(f.community, f.coleader, api.RoleMember)
	f.leader.SetRole(f.community, f.coleader, api.RoleColeader)

	removeUser(t, f.leader)

	require.Equal(t, api.RoleLeader, f.getRole(f.coleader))
	require.Contains(t, listNotificationActions(f.coleader), api.NotificationActionMadeLeader)
}

func TestWithoutAColeaderTheMemberWhoWasApprovedFirstSucceeds(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeApproval)
	f.member.Leave(f.community)
	f.coleader.Leave(f.community)
	askedFirst := f.addApplicant("asked_first")
	approvedFirst := f.addMember("approved_first", api.RoleMember)
	f.leader.ApproveMember(f.community, askedFirst)

	removeUser(t, f.leader)

	require.Equal(t, api.RoleLeader, f.getRole(approvedFirst))
}

func TestASuspendedUserDoesNotSucceed(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeOpen)
	f.server.SuspendUser(f.coleader)

	removeUser(t, f.leader)

	require.Equal(t, api.RoleLeader, f.getRole(f.member))
}

func TestWithoutASuccessorTheCommunityIsDeleted(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeApproval)
	applicant := f.addApplicant("applicant")
	f.leader.PostToCommunity(apitest.Today, f.community)

	for _, user := range []*apitest.Client{f.member, f.coleader, f.leader} {
		removeUser(t, user)
	}

	applicant.Get(f.path).RequireStatus(http.StatusNotFound)
}

func TestRemovingAUserAgainChangesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeOpen)

	removeUser(t, f.leader)
	removeUser(t, f.leader)

	require.Equal(t, []string{"coleader", "member"}, f.listMemberHandles(f.coleader, ""))
	require.Equal(t, api.RoleMember, f.getRole(f.member))
}

func TestASuspendedLeaderIsSucceededAndReturnsAsAMember(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeOpen)
	moderation := f.server.Services.Moderation

	require.NoError(t, moderation.SuspendUser(t.Context(), "leader"))
	require.Equal(t, api.RoleLeader, f.getRole(f.coleader))

	require.NoError(t, moderation.ReinstateUser(t.Context(), "leader"))
	require.Equal(t, api.RoleMember, f.getRole(f.server.SignIn(f.leader.Email)))
}

func TestASuspendedLeaderWithoutASuccessorKeepsTheCommunity(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeOpen)
	f.suspendEveryMember(t)

	require.NoError(t, f.server.Services.Moderation.ReinstateUser(t.Context(), "leader"))

	require.Equal(t, api.RoleLeader, f.getRole(f.server.SignIn(f.leader.Email)))
}

func TestAReinstatedMemberSucceedsASuspendedLeader(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeOpen)
	f.suspendEveryMember(t)

	require.NoError(t, f.server.Services.Moderation.ReinstateUser(t.Context(), "member"))

	require.Equal(t, api.RoleLeader, f.getRole(f.server.SignIn(f.member.Email)))
}

func TestTheFirstUserToJoinSucceedsASuspendedLeader(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeOpen)
	f.suspendEveryMember(t)

	membership := f.server.CreateUser("newcomer").Join(f.community)

	require.Equal(t, api.RoleLeader, membership.Role)
}
