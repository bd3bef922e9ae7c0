package moderation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
)

func suspendUser(t *testing.T, user *apitest.Client) {
	require.NoError(t, user.Server.Services.Moderation.SuspendUser(t.Context(), user.ID.String()))
}

func TestSuspensionRefusesTheNextRequest(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	suspendUser(t, maya)

	maya.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestASuspendedUserCannotSignIn(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	suspendUser(t, maya)
	maya.Post("/auth/code", api.CodeRequest{Email: maya.Email})

	response := maya.Post("/auth/verify", api.VerifyRequest{Email: maya.Email, Code: maya.Server.Mailer.ListCodes()[0].Code})

	response.RequireProblem(http.StatusForbidden, api.ProblemCodeAccountSuspended)
}

func TestReinstatementRestoresTheAccountAndItsEntries(t *testing.T) {
	t.Parallel()
	author, reader := createAuthorAndReporter(t)
	entry := author.CreateEntry(apitest.Today, api.VisibilityPublic)
	suspendUser(t, author)

	require.NoError(t, author.Server.Services.Moderation.ReinstateUser(t.Context(), "@Author"))

	require.Equal(t, author.ID, author.Server.SignIn(author.Email).ID)
	require.Equal(t, entry, reader.GetEntry(entry.ID))
}

func TestSuspendingAnUnknownHandleIsAnError(t *testing.T) {
	t.Parallel()

	err := apitest.NewServer(t).Services.Moderation.SuspendUser(t.Context(), "nobody")

	require.EqualError(t, err, `no user has handle="nobody"`)
}
