package community_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
)

// Each function ends the membership of the fixture's member.
var endMembershipByCause = map[string]func(f fixture) *apitest.Response{
	"leaving": func(f fixture) *apitest.Response { return f.member.Delete(f.path + "/membership") },
	"removal": func(f fixture) *apitest.Response {
		return f.leader.Delete(apitest.FormatMemberPath(f.community, f.member))
	},
	"community deletion": func(f fixture) *apitest.Response { return f.leader.Delete(f.path) },
}

func TestAPostNamesItsCommunity(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeOpen)

	require.Equal(t, &f.community.Name, f.member.PostToCommunity(apitest.Today, f.community).CommunityName)
}

func TestOnlyAnActiveMemberPosts(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeApproval)
	f.member.Leave(f.community)

	for _, user := range []*apitest.Client{f.member, f.addApplicant("applicant")} {
		response := user.Put("/me/entries/"+apitest.Today, apitest.BuildCommunityEntryRequest(f.community))
		response.RequireProblem(http.StatusForbidden, api.ProblemCodeNotAMember)
	}
}

func TestPostsBecomePrivateWhenTheMembershipEnds(t *testing.T) {
	t.Parallel()
	for cause, endMembership := range endMembershipByCause {
		t.Run(cause, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t, api.JoinModeOpen)
			posted := f.member.PostToCommunity(apitest.Today, f.community)

			endMembership(f).RequireStatus(http.StatusNoContent)

			requireMadePrivate(t, f.member, posted)
		})
	}
}

func TestNoPostOutlivesAMembershipThatEndsConcurrently(t *testing.T) {
	t.Parallel()
	for cause, endMembership := range endMembershipByCause {
		t.Run(cause, func(t *testing.T) {
			t.Parallel()
			const saveCount = 16
			f := newFixture(t, api.JoinModeOpen)

			countsByStatus := apitest.CountStatuses(saveCount+1, func(index int) *apitest.Response {
				if index == saveCount/2 {
					return endMembership(f)
				}
				return f.member.Put("/me/entries/"+apitest.FormatDaysAgo(index), apitest.BuildCommunityEntryRequest(f.community))
			})

			require.Equal(t, 1, countsByStatus[http.StatusNoContent])
			entries := apitest.ListAll[api.Entry](f.member, "/me/entries")
			require.Len(t, entries, saveCount-countsByStatus[http.StatusForbidden])
			for _, entry := range entries {
				require.Equal(t, api.VisibilityPrivate, entry.Visibility)
			}
		})
	}
}

func TestLeavingChangesNoOtherPost(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeOpen)
	f.member.PostToCommunity(apitest.Today, f.community)
	otherAuthorsPost := f.leader.PostToCommunity(apitest.Today, f.community)
	otherCommunitysPost := f.member.PostToCommunity(apitest.FormatDaysAgo(1), f.member.CreateCommunity("Runners", api.JoinModeOpen))

	f.member.Leave(f.community)

	require.Equal(t, otherAuthorsPost, f.leader.GetEntry(otherAuthorsPost.ID))
	require.Equal(t, otherCommunitysPost, f.member.GetEntry(otherCommunitysPost.ID))
}

func TestARemovedPostBecomesPrivate(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeOpen)
	posted := f.member.PostToCommunity(apitest.Today, f.community)

	f.coleader.Delete(f.path + apitest.FormatEntryPath(posted)).RequireStatus(http.StatusNoContent)

	requireMadePrivate(t, f.member, posted)
}

func TestALeaderCannotRemoveAnEntryOutsideTheCommunity(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeOpen)
	publicEntry := f.member.CreateEntry(apitest.Today, api.VisibilityPublic)

	f.leader.Delete(f.path + apitest.FormatEntryPath(publicEntry)).RequireStatus(http.StatusNotFound)

	require.Equal(t, publicEntry, f.member.GetEntry(publicEntry.ID))
}
