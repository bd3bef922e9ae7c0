package realtime_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/apitest"
	"threefold/server/internal/database"
	"threefold/server/internal/event"
	"threefold/server/internal/problem"
)

func requireRefusedHandshake(t *testing.T, client *apitest.Client, expectedCode api.ProblemCode) {
	t.Helper()
	_, err := client.TryOpenSocket()
	require.Equal(t, expectedCode, problem.FromError(err).Code, err)
}

func TestHandshakeRefusesMissingMalformedAndRefreshTokens(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	for _, token := range []string{"", "malformed", maya.Tokens.RefreshToken} {
		maya.Tokens.AccessToken = token
		requireRefusedHandshake(t, maya, api.ProblemCodeUnauthenticated)
	}
}

func TestHandshakeRefusesAnExpiredToken(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	maya.Server.Clock.Advance(16 * time.Minute)

	requireRefusedHandshake(t, maya, api.ProblemCodeUnauthenticated)
}

func TestHandshakeRequiresAProfile(t *testing.T) {
	t.Parallel()

	requireRefusedHandshake(t, apitest.NewServer(t).SignIn("maya@example.com"), api.ProblemCodeProfileRequired)
}

func TestSignOutClosesOnlyThatDevicesSocketsInEveryProcess(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone := server.CreateUser("maya")
	tablet := server.SignIn(phone.Email)
	localSocket, remoteSocket, tabletSocket := phone.OpenSocket(), phone.WithServer(server.StartPeer()).OpenSocket(), tablet.OpenSocket()

	phone.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	localSocket.WaitUntilClosed()
	remoteSocket.WaitUntilClosed()
	requireRefusedHandshake(t, phone, api.ProblemCodeUnauthenticated)
	tablet.DisablePreference("like")
	assert.Len(t, apitest.ListEvents[api.NotificationPrefs](tabletSocket, event.PrefsUpdated), 1)
}

func TestRevokingAllSignInsClosesEverySocketOfTheUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	maya := server.CreateUser("maya")
	phoneSocket, tabletSocket := maya.OpenSocket(), server.SignIn(maya.Email).OpenSocket()

	require.NoError(t, database.RunTransaction(t.Context(), server.DB, func(tx *gorm.DB) error {
		return server.Services.Auth.RevokeAllSignIns(tx, maya.ID)
	}))

	phoneSocket.WaitUntilClosed()
	tabletSocket.WaitUntilClosed()
}

func TestShutdownClosesSockets(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	socket := server.CreateUser("maya").OpenSocket()

	server.Stop()

	socket.WaitUntilClosed()
}
