package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
)

func buildProfile(handle string) api.CreateProfileRequest {
	return api.CreateProfileRequest{Handle: handle, DisplayName: "Maya Chen", TermsAccepted: true}
}

func TestANewUserMustSetUpAProfileFirst(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).SignIn("maya@example.com")

	maya.Get("/me").RequireProblem(http.StatusForbidden, api.ProblemCodeProfileRequired)
}

func TestProfileSetupNormalizesTheHandleAndName(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).SignIn("maya@example.com")

	user := apitest.Decode[api.User](maya.Post("/me/profile",
		api.CreateProfileRequest{Handle: " @Maya_1 ", DisplayName: " Maya \n Chen ", TermsAccepted: true}))

	require.Equal(t, "maya_1", user.Handle)
	require.Equal(t, "Maya Chen", user.DisplayName)
}

func TestEntriesDefaultToPrivate(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	require.Equal(t, api.DefaultVisibilityPrivate, apitest.Decode[api.User](maya.Get("/me")).DefaultVisibility)
}

func TestProfileSetupRequiresAcceptedTerms(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).SignIn("maya@example.com")

	maya.Post("/me/profile", api.CreateProfileRequest{Handle: "maya", DisplayName: "Maya"}).RequireInvalidField("termsAccepted")
}

func TestARepeatedProfileSetupKeepsTheProfile(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreatePrivateUser("maya")
	expectedUser := apitest.Decode[api.User](maya.Get("/me"))

	require.Equal(t, expectedUser, apitest.Decode[api.User](maya.Post("/me/profile", buildProfile("other"))))
}

func TestAnInvalidHandleIsRefusedWithItsRule(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).SignIn("maya@example.com")

	for _, handle := range []string{"", "ab", strings.Repeat("a", 21), "maya chen", "máya"} {
		refusal := maya.Post("/me/profile", buildProfile(handle)).RequireInvalidField("handle")
		require.Contains(t, refusal.Detail, "3 to 20")
	}
}

func TestAHandleIsUniqueWhateverItsCase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateUser("maya")

	response := server.SignIn("other@example.com").Post("/me/profile", buildProfile("MAYA"))

	response.RequireProblem(http.StatusConflict, api.ProblemCodeHandleTaken)
}

func TestAHandleIsAvailableUnlessAnotherUserHasIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	maya := server.CreateUser("maya")
	server.CreateUser("daniel")

	for handle, expected := range map[string]bool{"maya": true, "grace": true, "Daniel": false} {
		availability := apitest.Decode[api.HandleAvailability](maya.Get("/handle-availability?handle=" + handle))
		require.Equal(t, expected, availability.IsAvailable, handle)
	}
}

func TestAnUpdateChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreatePrivateUser("maya")
	expectedUser := apitest.Decode[api.User](maya.Get("/me"))
	expectedUser.Bio = "Walks and soup"

	user := apitest.Decode[api.User](maya.Patch("/me", api.UpdateMeRequest{Bio: new("Walks and soup ")}))

	require.Equal(t, expectedUser, user)
}

func TestABlankDisplayNameIsRefused(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	maya.Patch("/me", api.UpdateMeRequest{DisplayName: new("  ")}).RequireInvalidField("displayName")
}
