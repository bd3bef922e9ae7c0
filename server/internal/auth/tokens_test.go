package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
	"threefold/server/internal/model"
)

const ninetyDays = 90 * 24 * time.Hour

func sendRefresh(client *apitest.Client, refreshToken string) *apitest.Response {
	return client.Post("/auth/refresh", api.RefreshRequest{RefreshToken: refreshToken})
}

func TestAnAccessTokenExpiresAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	maya.Server.Clock.Advance(15 * time.Minute)

	maya.Get("/me").RequireProblem(http.StatusUnauthorized, api.ProblemCodeUnauthenticated)
}

func TestARefreshReplacesAnExpiredAccessToken(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	maya.Server.Clock.Advance(ninetyDays - time.Hour)

	maya.RefreshTokens()

	maya.Get("/me").RequireStatus(http.StatusOK)
}

func TestARefreshTokenExpiresAfterNinetyDays(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	maya.Server.Clock.Advance(ninetyDays)

	sendRefresh(maya, maya.Tokens.RefreshToken).RequireStatus(http.StatusUnauthorized)
}

func TestAnAccessTokenCannotRefresh(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	sendRefresh(maya, maya.Tokens.AccessToken).RequireStatus(http.StatusUnauthorized)
}

func TestARefreshTokenCannotAuthenticate(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	maya.Tokens.AccessToken = maya.Tokens.RefreshToken

	maya.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestThePreviousRefreshTokenGetsTheCurrentOneAgain(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	previousToken := maya.Tokens.RefreshToken
	maya.RefreshTokens()
	maya.Server.Clock.Advance(time.Hour)

	tokens := apitest.Decode[api.Tokens](sendRefresh(maya, previousToken))

	require.Equal(t, maya.Tokens.RefreshToken, tokens.RefreshToken)
}

func TestAnOlderRefreshTokenRevokesTheSignIn(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	olderToken := maya.Tokens.RefreshToken
	maya.RefreshTokens()
	maya.RefreshTokens()

	sendRefresh(maya, olderToken).RequireStatus(http.StatusUnauthorized)

	maya.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestParallelRefreshesAllSucceed(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	counts := apitest.CountStatuses(5, func(int) *apitest.Response { return sendRefresh(maya, maya.Tokens.RefreshToken) })

	require.Equal(t, map[int]int{http.StatusOK: 5}, counts)
}

func TestSignOutRevokesBothTokens(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	maya.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	maya.Get("/me").RequireStatus(http.StatusUnauthorized)
	sendRefresh(maya, maya.Tokens.RefreshToken).RequireStatus(http.StatusUnauthorized)
}

func TestSignOutLeavesOtherDevicesSignedIn(t *testing.T) {
	t.Parallel()
	phone := apitest.NewServer(t).CreateUser("maya")
	tablet := phone.Server.SignIn(phone.Email)

	phone.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	tablet.Get("/me").RequireStatus(http.StatusOK)
}

func TestCleanupDeletesOnlyExpiredSignIns(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateUser("maya")
	server.Clock.Advance(ninetyDays)
	daniel := server.CreateUser("daniel")

	require.NoError(t, server.Services.Auth.DeleteExpired(t.Context()))

	var signIns []model.SignIn
	require.NoError(t, server.DB.Find(&signIns).Error)
	require.Len(t, signIns, 1)
	require.Equal(t, daniel.ID, signIns[0].UserID)
}
