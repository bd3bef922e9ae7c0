package community_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
)

func TestAColeaderCannotActAsTheLeader(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeOpen)
	otherColeader := f.addMember("other", api.RoleColeader)

	for _, response := range []*apitest.Response{
		f.coleader.Patch(f.path, api.UpdateCommunityRequest{Name: new("Mine")}),
		f.coleader.Delete(f.path),
		f.sendRoleChange(f.coleader, f.member, api.RoleColeader),
		f.sendRoleChange(f.coleader, f.coleader, api.RoleLeader),
		f.coleader.Delete(apitest.FormatMemberPath(f.community, otherColeader)),
		f.coleader.Delete(apitest.FormatMemberPath(f.community, f.leader)),
	} {
		response.RequireProblem(http.StatusForbidden, api.ProblemCodeRoleRequired)
	}
}

func TestNobodyBelowColeaderModerates(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeApproval)
	applicant, otherLeader := f.addApplicant("applicant"), f.server.CreateUser("other_leader")
	otherLeader.CreateCommunity("Runners", api.JoinModeOpen)
	entry := f.leader.PostToCommunity(apitest.Today, f.community)
	applicantPath := apitest.FormatMemberPath(f.community, applicant)

	for _, user := range []*apitest.Client{f.member, applicant, otherLeader} {
		for _, response := range []*apitest.Response{
			user.Get(f.path + "/members"),
			user.Patch(applicantPath, api.UpdateMemberRequest{Status: new(api.MembershipStatusActive)}),
			user.Delete(applicantPath),
			user.Put(f.path+"/prompt", api.CommunityPromptRequest{Text: "Who helped you?"}),
			user.Delete(f.path + "/prompt"),
			user.Delete(f.path + apitest.FormatEntryPath(entry)),
		} {
			response.RequireProblem(http.StatusForbidden, api.ProblemCodeRoleRequired)
		}
	}
}

func TestEachRoleChangeNotifiesTheMemberOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeOpen)

	for _, role := range []api.Role{api.RoleColeader, api.RoleColeader, api.RoleMember, api.RoleLeader} {
		require.Equal(t, role, f.leader.SetRole(f.community, f.member, role).Role)
	}

	require.Equal(t, []api.NotificationAction{
		api.NotificationActionMadeLeader, api.NotificationActionMadeMember, api.NotificationActionMadeColeader,
	}, listNotificationActions(f.member))
}

func TestATransferMakesTheEarlierLeaderAColeader(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeOpen)

	f.leader.SetRole(f.community, f.member, api.RoleLeader)

	require.Equal(t, api.RoleLeader, f.getRole(f.member))
	require.Equal(t, api.RoleColeader, f.getRole(f.leader))
}

func TestConcurrentTransfersLeaveExactlyOneLeader(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeOpen)
	candidates := lo.Times(6, func(index int) *apitest.Client { return f.addApplicant(fmt.Sprintf("user_%d", index)) })

	countsByStatus := apitest.CountStatuses(len(candidates), func(index int) *apitest.Response {
		return f.sendRoleChange(f.leader, candidates[index], api.RoleLeader)
	})

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusForbidden: 5}, countsByStatus)
	require.Equal(t, 1, lo.CountBy(candidates, func(user *apitest.Client) bool { return f.getRole(user) == api.RoleLeader }))
}

func TestATransferToALeavingMemberLeavesALeader(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeOpen)
	leader, member := f.leader, f.member

	for range 15 {
		member.Join(f.community)
		apitest.CountStatuses(2, func(index int) *apitest.Response {
			if index == 0 {
				return member.Delete(f.path + "/membership")
			}
			return f.sendRoleChange(leader, member, api.RoleLeader)
		})
		if f.getRole(leader) != api.RoleLeader {
			leader, member = member, leader
		}

		require.Equal(t, api.RoleLeader, f.getRole(leader))
	}
}

func TestTheLeaderCannotStepDownWithoutATransfer(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeOpen)

	for _, response := range []*apitest.Response{
		f.leader.Delete(f.path + "/membership"),
		f.leader.Delete(apitest.FormatMemberPath(f.community, f.leader)),
		f.sendRoleChange(f.leader, f.leader, api.RoleMember),
	} {
		response.RequireProblem(http.StatusConflict, api.ProblemCodeLeadershipTransferRequired)
	}
}

func TestOnlyAnActiveMemberCanBecomeTheLeader(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeApproval)
	f.server.SuspendUser(f.member)

	f.sendRoleChange(f.leader, f.addApplicant("applicant"), api.RoleLeader).RequireProblem(http.StatusConflict, api.ProblemCodeNotAMember)
	f.sendRoleChange(f.leader, f.server.CreateUser("stranger"), api.RoleLeader).RequireStatus(http.StatusNotFound)
	f.sendRoleChange(f.leader, f.member, api.RoleLeader).RequireStatus(http.StatusNotFound)
}

func TestAMemberUpdateHoldsExactlyOneValidChange(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeOpen)
	path := apitest.FormatMemberPath(f.community, f.member)

	f.leader.Patch(path, map[string]any{}).RequireInvalidField("body")
	f.leader.Patch(path, map[string]any{"role": "coleader", "status": "active"}).RequireInvalidField("body")
	f.leader.Patch(path, map[string]any{"status": "pending"}).RequireInvalidField("status")
}
