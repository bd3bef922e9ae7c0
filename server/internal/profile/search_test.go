package profile_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
)

func createNamedUser(server *apitest.Server, handle, displayName string) *apitest.Client {
	user := server.CreateUser(handle)
	user.Patch("/me", api.UpdateMeRequest{DisplayName: &displayName}).RequireStatus(http.StatusOK)
	return user
}

func searchUsers(viewer *apitest.Client, query string) []uuid.UUID {
	return viewer.ListIDs("/users?limit=2&query=" + url.QueryEscape(query))
}

func TestSearchIgnoresCaseAccentsSpacingAndALeadingAtSign(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	viewer, jose := server.CreateUser("viewer"), createNamedUser(server, "pepe_7", "José Núñez")

	for _, query := range []string{"jose", "NUÑEZ", " José   nunez ", "@Pepe_7", "pe_", "j"} {
		require.Equal(t, []uuid.UUID{jose.ID}, searchUsers(viewer, query), query)
	}
}

func TestSearchRequiresEveryWordInAnyOrder(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	maya := createNamedUser(server, "sunny", "Maya Lin Chen")
	createNamedUser(server, "cloudy", "Maya Park")
	createNamedUser(server, "rainy", "Jon Chen")

	for _, query := range []string{"chen maya", "Chen, Maya", "maya chen", "chen m", "ch maya", "chen sunny"} {
		require.Equal(t, []uuid.UUID{maya.ID}, searchUsers(maya, query), query)
	}
}

func TestSearchFindsPartOfANameWithoutSpaces(t *testing.T) {
	t.Parallel()
	minsu := createNamedUser(apitest.NewServer(t), "minsu", "김민수")

	require.Equal(t, []uuid.UUID{minsu.ID}, searchUsers(minsu, "민수"))
}

func TestSearchRanksHandlesThenWordsThenOtherMatchesAndListsEachUserOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	insideWord := createNamedUser(server, "joanna", "Joanna Hoffmann")
	wordStart := createNamedUser(server, "hannah", "Ann Annan")
	handleStart := createNamedUser(server, "anna", "Anna")
	exactHandle := createNamedUser(server, "ann", "Zoe")

	require.Equal(t, []uuid.UUID{exactHandle.ID, handleStart.ID, wordStart.ID, insideWord.ID}, searchUsers(exactHandle, "ann"))
}

func TestALongQueryMustMatchToItsEnd(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createNamedUser(server, "first", "Maria del Carmen Fernandez Ruiz")
	second := createNamedUser(server, "second", "Maria del Carmen Fernandez Soto")

	require.Equal(t, []uuid.UUID{second.ID}, searchUsers(second, "maria del carmen fernandez s"))
}

func TestBlankQueriesAndWildcardsFindNobody(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	for _, query := range []string{"", " ", "@", "%", "m_ya", `\`} {
		require.Empty(t, searchUsers(maya, query), query)
	}
}

func TestAFormerNameFindsNobody(t *testing.T) {
	t.Parallel()
	maya := createNamedUser(apitest.NewServer(t), "maya", "Maya Chen")

	maya.Patch("/me", api.UpdateMeRequest{DisplayName: new("Maya Park")}).RequireStatus(http.StatusOK)

	require.Empty(t, searchUsers(maya, "chen"))
}
