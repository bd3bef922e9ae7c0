package community_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
)

func TestJoiningAnOpenCommunityOpensItsChatAtOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeOpen)
	grace := f.server.CreateUser("grace")

	require.Equal(t, api.Membership{Role: api.RoleMember, Status: api.MembershipStatusActive}, grace.Join(f.community))
	require.Equal(t, http.StatusOK, f.getChatStatus(grace))
}

func TestARepeatedJoinKeepsTheRole(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeOpen)

	require.Equal(t, api.RoleLeader, f.leader.Join(f.community).Role)
}

func TestAnApplicantGetsTheChatOnceAColeaderApproves(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeApproval)
	applicant := f.addApplicant("applicant")
	require.Equal(t, http.StatusForbidden, f.getChatStatus(applicant))

	approved := f.coleader.ApproveMember(f.community, applicant)

	require.Equal(t, api.MembershipStatusActive, approved.Status)
	require.Equal(t, http.StatusOK, f.getChatStatus(applicant))
}

func TestARepeatedApprovalNotifiesOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeApproval)

	f.coleader.ApproveMember(f.community, f.member)

	require.Equal(t, []api.NotificationAction{api.NotificationActionJoinApproved}, listNotificationActions(f.member))
}

func TestOnlyTheLeaderAndColeadersLearnOfAJoinRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeApproval)

	f.addApplicant("applicant")

	for _, moderator := range []*apitest.Client{f.leader, f.coleader} {
		require.Equal(t, 1, moderator.GetCommunity(f.community).JoinRequestCount)
		require.Contains(t, listNotificationActions(moderator), api.NotificationActionJoinRequested)
	}
	require.Zero(t, f.member.GetCommunity(f.community).JoinRequestCount)
	require.NotContains(t, listNotificationActions(f.member), api.NotificationActionJoinRequested)
}

func TestRequestsAreListedFirstThenMembersByRole(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeApproval)
	f.addApplicant("applicant")

	require.Equal(t, []string{"applicant", "leader", "coleader", "member"}, f.listMemberHandles(f.coleader, ""))
	require.Equal(t, []string{"applicant"}, f.listMemberHandles(f.coleader, "status=pending"))
	require.Equal(t, []string{"leader", "coleader", "member"}, f.listMemberHandles(f.coleader, "status=active"))
}

func TestAColeaderListsAndCountsAMemberDespiteABlock(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeOpen)

	f.member.Block(f.coleader)

	require.Equal(t, []string{"leader", "coleader", "member"}, f.listMemberHandles(f.coleader, ""))
	require.Equal(t, 3, f.coleader.GetCommunity(f.community).MemberCount)
	require.Equal(t, 2, f.member.GetCommunity(f.community).MemberCount)
}

func TestARemovedMemberNeedsApprovalToRejoinAnOpenCommunity(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeOpen)

	f.coleader.RemoveMember(f.community, f.member)

	require.Equal(t, api.MembershipStatusPending, f.member.Join(f.community).Status)
	f.member.Leave(f.community)
	require.Equal(t, api.MembershipStatusPending, f.member.Join(f.community).Status)
}

func TestApprovalClearsARemoval(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeOpen)
	f.leader.RemoveMember(f.community, f.member)
	f.member.Join(f.community)
	f.leader.ApproveMember(f.community, f.member)

	f.member.Leave(f.community)

	require.Equal(t, api.MembershipStatusActive, f.member.Join(f.community).Status)
}

func TestLeavingAndRemovalCloseTheChat(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeOpen)

	f.member.Leave(f.community)
	f.leader.RemoveMember(f.community, f.coleader)

	require.Equal(t, http.StatusForbidden, f.getChatStatus(f.member))
	require.Equal(t, http.StatusForbidden, f.getChatStatus(f.coleader))
}

func TestTheOnlyMemberDeletesTheCommunityByLeaving(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeApproval)
	f.member.Leave(f.community)
	f.coleader.Leave(f.community)
	f.addApplicant("applicant")

	f.leader.Leave(f.community)

	f.leader.Get(f.path).RequireStatus(http.StatusNotFound)
	require.Equal(t, http.StatusNotFound, f.getChatStatus(f.leader))
}

func TestOpeningACommunityApprovesItsJoinRequests(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeApproval)
	applicants := []*apitest.Client{f.addApplicant("first"), f.addApplicant("second")}

	f.leader.Patch(f.path, api.UpdateCommunityRequest{JoinMode: new(api.JoinModeOpen)}).RequireStatus(http.StatusOK)

	for _, applicant := range applicants {
		require.Equal(t, api.MembershipStatusActive, applicant.GetCommunity(f.community).Membership.Status)
		require.Equal(t, http.StatusOK, f.getChatStatus(applicant))
		require.Equal(t, []api.NotificationAction{api.NotificationActionJoinApproved}, listNotificationActions(applicant))
	}
}

func TestOpeningACommunityLeavesARemovedMembersRequestPending(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeApproval)
	f.leader.RemoveMember(f.community, f.member)
	f.member.Join(f.community)

	f.leader.Patch(f.path, api.UpdateCommunityRequest{JoinMode: new(api.JoinModeOpen)}).RequireStatus(http.StatusOK)

	require.Equal(t, []string{"member"}, f.listMemberHandles(f.leader, "status=pending"))
}
