package security_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"threefold/server/internal/apitest"
	"threefold/server/internal/contract"
)

func TestOnlyTheExpectedOperationsArePublic(t *testing.T) {
	var publicOperationIDs []string
	for _, route := range contract.ListRoutes() {
		if contract.IsPublic(route) {
			publicOperationIDs = append(publicOperationIDs, route.Operation.OperationID)
		}
	}

	require.ElementsMatch(t, []string{"getHealth", "getLegalDocument", "refreshTokens", "requestCode", "verifyCode"}, publicOperationIDs)
}

// forgeToken signs the claims of the user's valid access token with another method or key.
func forgeToken(t *testing.T, user *apitest.Client, method jwt.SigningMethod, key any) string {
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(user.Tokens.AccessToken, claims)
	require.NoError(t, err)
	token, err := jwt.NewWithClaims(method, claims).SignedString(key)
	require.NoError(t, err)
	return token
}

func TestEveryOtherOperationAndTheSocketRefuseAnInvalidToken(t *testing.T) {
	t.Parallel()
	sample := apitest.NewServer(t).CreateSample()
	owner, caller := sample.Owner, sample.Owner.Server.NewClient()
	expiredToken := owner.Tokens.AccessToken
	owner.Server.Clock.Advance(16 * time.Minute)
	owner.RefreshTokens()

	for tokenName, token := range map[string]string{
		"missing":        "",
		"expired":        expiredToken,
		"wrong key":      forgeToken(t, owner, jwt.SigningMethodHS256, []byte("another-secret-of-at-least-32-characters")),
		"unsigned":       forgeToken(t, owner, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType),
		"wrong audience": owner.Tokens.RefreshToken,
	} {
		caller.Tokens.AccessToken = token
		for _, route := range contract.ListRoutes() {
			if !contract.IsPublic(route) {
				response := sendRequest(caller, route, buildValidRequest(t, route, sample))
				require.Equal(t, http.StatusUnauthorized, response.Status, "token=%s operation=%s", tokenName, route.Operation.OperationID)
			}
		}
		_, err := caller.TryOpenSocket()
		require.ErrorContains(t, err, "unauthenticated", "token=%s", tokenName)
	}
}
