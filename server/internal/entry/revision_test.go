package entry_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
)

func buildEdit(entry api.Entry, items ...string) api.SaveEntryRequest {
	request := apitest.BuildEditRequest(entry)
	request.Items = items
	return request
}

func requireConflict(t *testing.T, response *apitest.Response, expectedCurrentEntry api.Entry) {
	t.Helper()
	refusal := response.RequireProblem(http.StatusConflict, api.ProblemCodeRevisionConflict)
	require.Equal(t, &expectedCurrentEntry, refusal.CurrentEntry)
}

func TestAnEditKeepsTheEntryAndAdvancesItsRevision(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	first := maya.CreateEntry(apitest.Today, api.VisibilityPrivate, "Soup")

	edited := maya.SaveEntry(apitest.Today, buildEdit(first, "Bread"))

	require.Equal(t, []string{"Bread"}, edited.Items)
	require.Equal(t, first.ID, edited.ID)
	require.Equal(t, first.CreatedAt, edited.CreatedAt)
	require.Greater(t, edited.Revision, first.Revision)
}

func TestASecondFirstSaveGetsTheCurrentEntry(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	first := maya.CreateEntry(apitest.Today, api.VisibilityPrivate, "Soup")

	requireConflict(t, maya.Put(todayPath, apitest.BuildEntryRequest(api.VisibilityPrivate, "Bread")), first)
}

func TestAnEditOfAnOlderRevisionGetsTheCurrentEntry(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	first := maya.CreateEntry(apitest.Today, api.VisibilityPrivate, "Soup")
	edited := maya.SaveEntry(apitest.Today, buildEdit(first, "Bread"))

	requireConflict(t, maya.Put(todayPath, buildEdit(first, "Tea")), edited)
}

func TestAReplayReturnsTheSameRevision(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	request := buildEdit(maya.CreateEntry(apitest.Today, api.VisibilityPrivate), "Bread")
	saved := maya.SaveEntry(apitest.Today, request)

	require.Equal(t, saved, maya.SaveEntry(apitest.Today, request))
}

func TestAReplayAfterAnotherEditIsAConflict(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	request := apitest.BuildEntryRequest(api.VisibilityPrivate, "Soup")
	edited := maya.SaveEntry(apitest.Today, buildEdit(maya.SaveEntry(apitest.Today, request), "Bread"))

	requireConflict(t, maya.Put(todayPath, request), edited)
}

func TestNoReplayRestoresADeletedEntry(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	firstRequest := apitest.BuildEntryRequest(api.VisibilityPublic, "Soup")
	editRequest := buildEdit(maya.SaveEntry(apitest.Today, firstRequest), "Bread")
	maya.SaveEntry(apitest.Today, editRequest)
	maya.Delete(todayPath).RequireStatus(http.StatusNoContent)

	maya.Put(todayPath, firstRequest).RequireProblem(http.StatusConflict, api.ProblemCodeEntryDeleted)
	maya.Put(todayPath, editRequest).RequireProblem(http.StatusConflict, api.ProblemCodeEntryDeleted)
	maya.Get(todayPath).RequireStatus(http.StatusNotFound)
}

func TestAnEditOfADeletedEntryDoesNotOverwriteItsSuccessor(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	deleted := maya.CreateEntry(apitest.Today, api.VisibilityPrivate, "Soup")
	maya.Delete(todayPath).RequireStatus(http.StatusNoContent)
	successor := maya.CreateEntry(apitest.Today, api.VisibilityPrivate, "Bread")

	requireConflict(t, maya.Put(todayPath, buildEdit(deleted, "Tea")), successor)
}

func TestOneOfConcurrentFirstSavesSucceeds(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	countsByStatus := apitest.CountStatuses(8, func(int) *apitest.Response {
		return maya.Put(todayPath, apitest.BuildEntryRequest(api.VisibilityPublic))
	})

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 7}, countsByStatus)
}

func TestOneOfConcurrentEditsSucceeds(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	first := maya.CreateEntry(apitest.Today, api.VisibilityPrivate)

	countsByStatus := apitest.CountStatuses(8, func(int) *apitest.Response { return maya.Put(todayPath, buildEdit(first, "Tea")) })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 7}, countsByStatus)
}

func TestConcurrentReplaysAllSucceed(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	request := apitest.BuildEntryRequest(api.VisibilityPrivate)

	countsByStatus := apitest.CountStatuses(8, func(int) *apitest.Response { return maya.Put(todayPath, request) })

	require.Equal(t, map[int]int{http.StatusOK: 8}, countsByStatus)
}
