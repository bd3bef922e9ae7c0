package community_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
)

func TestTheCreatorIsTheLeaderAndOnlyMember(t *testing.T) {
	t.Parallel()

	community := apitest.NewServer(t).CreateUser("maya").CreateCommunity(" Sunday \n Choir ", api.JoinModeOpen)

	require.Equal(t, "Sunday Choir", community.Name)
	require.Equal(t, &api.Membership{Role: api.RoleLeader, Status: api.MembershipStatusActive}, community.Membership)
	require.Equal(t, 1, community.MemberCount)
}

func TestANameThatIsTooShortOnceTrimmedIsRefused(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	maya.Post("/communities", api.CreateCommunityRequest{Name: " ab ", JoinMode: api.JoinModeOpen}).RequireInvalidField("name")
}

func TestARepeatedClientIDCreatesOneCommunity(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	request := api.CreateCommunityRequest{ClientID: new(uuid.New()), Name: "Choir", JoinMode: api.JoinModeOpen}

	countsByStatus := apitest.CountStatuses(5, func(int) *apitest.Response { return maya.Post("/communities", request) })

	require.Equal(t, map[int]int{http.StatusOK: 5}, countsByStatus)
	require.Len(t, maya.ListIDs("/communities"), 1)
}

func TestAnUpdateChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeApproval)
	expected := f.leader.GetCommunity(f.community)
	expected.Description = "We sing"

	updated := apitest.Decode[api.Community](f.leader.Patch(f.path, api.UpdateCommunityRequest{Description: new("We sing ")}))

	require.Equal(t, expected, updated)
}

func TestACoverMustBeTheLeadersOwnUpload(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeOpen)

	response := f.leader.Patch(f.path, map[string]any{"coverMediaId": f.member.UploadPhoto().ID})

	response.RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeMediaUnavailable)
}

func TestANewLeaderKeepsOrRemovesTheEarlierLeadersCover(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeOpen)
	cover := f.leader.UploadPhoto()
	f.leader.Patch(f.path, map[string]any{"coverMediaId": cover.ID}).RequireStatus(http.StatusOK)
	f.leader.SetRole(f.community, f.member, api.RoleLeader)

	kept := apitest.Decode[api.Community](f.member.Patch(f.path, map[string]any{"coverMediaId": cover.ID}))
	removed := apitest.Decode[api.Community](f.member.Patch(f.path, map[string]any{"coverMediaId": nil}))

	require.Equal(t, &cover.URL, kept.CoverURL)
	require.Nil(t, removed.CoverURL)
}

func TestOnlyActiveMembersSeeThePinnedPrompt(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeApproval)

	f.coleader.Put(f.path+"/prompt", api.CommunityPromptRequest{Text: " Who helped you? "}).RequireStatus(http.StatusOK)

	require.Equal(t, new("Who helped you?"), f.member.GetCommunity(f.community).Prompt)
	require.Nil(t, f.addApplicant("applicant").GetCommunity(f.community).Prompt)
}

func TestUnpinningRemovesThePrompt(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeOpen)
	f.leader.Put(f.path+"/prompt", api.CommunityPromptRequest{Text: "Who helped you?"}).RequireStatus(http.StatusOK)

	require.Nil(t, apitest.Decode[api.Community](f.coleader.Delete(f.path+"/prompt")).Prompt)
}

func TestABlankPromptIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeOpen)

	f.leader.Put(f.path+"/prompt", api.CommunityPromptRequest{Text: " "}).RequireInvalidField("text")
}

func TestOwnCommunitiesIncludePendingOnesNewestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeOpen)
	f.leader.CreateCommunity("Readers", api.JoinModeOpen)
	runners := f.leader.CreateCommunity("Runners", api.JoinModeApproval)
	f.member.Join(runners)

	require.Equal(t, []uuid.UUID{runners.ID, f.community.ID}, f.member.ListIDs("/communities?limit=1"))
}

func TestSearchFindsAnyCommunityWithTheViewersOwnMembership(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.JoinModeOpen)
	joined := f.member.CreateCommunity("Café Club", api.JoinModeOpen)
	other := f.leader.CreateCommunity("Repair CAFE", api.JoinModeApproval)

	found := apitest.ListAll[api.Community](f.member, "/communities?query=cafe")

	require.Equal(t, []api.Community{joined, f.member.GetCommunity(other)}, found)
	require.Nil(t, found[1].Membership)
}
