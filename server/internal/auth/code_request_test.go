package auth_test

import (
	"errors"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
	"threefold/server/internal/app"
	"threefold/server/internal/config"
	"threefold/server/internal/model"
)

func requestCodesFromManyIPs(server *apitest.Server, requestCount int) map[int]int {
	return apitest.CountStatuses(requestCount, func(index int) *apitest.Response {
		headers := map[string]string{"Content-Type": "application/json", "X-Real-IP": fmt.Sprintf("192.0.2.%d", index)}
		body := fmt.Appendf(nil, `{"email": "user%d@example.com"}`, index)
		return server.NewClient().SendRequest(http.MethodPost, "/auth/code", headers, body)
	})
}

func TestACodeHasSixDigits(t *testing.T) {
	t.Parallel()

	require.Regexp(t, `^\d{6}$`, receiveCode(apitest.NewServer(t)))
}

func TestACodeIsStoredAsABcryptHash(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	receiveCode(server)

	var storedCode model.SignInCode
	require.NoError(t, server.DB.Take(&storedCode).Error)
	require.Regexp(t, `^\$2a\$`, string(storedCode.CodeHash))
}

func TestKnownAndUnknownAddressesGetTheSameResponse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	maya := server.CreateUser("maya")

	requestCode(server, maya.Email).RequireStatus(http.StatusNoContent)
	requestCode(server, "nobody@example.com").RequireStatus(http.StatusNoContent)
}

func TestAMalformedAddressIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, address := range []string{
		"maya", "maya@example", "maya@example.com, a@example.com", "maya@example.com\r\nBcc: a@example.com",
	} {
		requestCode(server, address).RequireInvalidField("email")
	}
}

func TestAnAddressGetsFiveCodesEvenInParallel(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	counts := apitest.CountStatuses(8, func(int) *apitest.Response { return requestCode(server, email) })

	require.Equal(t, map[int]int{http.StatusNoContent: 5, http.StatusTooManyRequests: 3}, counts)
}

func TestTheAddressLimitEndsAfterThirtyMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 5 {
		receiveCode(server)
	}

	server.Clock.Advance(30 * time.Minute)

	requestCode(server, email).RequireStatus(http.StatusNoContent)
}

func TestAnIPAddressGetsAHundredCodesWhateverItClaimsToBe(t *testing.T) {
	t.Parallel()

	counts := requestCodesFromManyIPs(apitest.NewServer(t), 101)

	require.Equal(t, map[int]int{http.StatusNoContent: 100, http.StatusTooManyRequests: 1}, counts)
}

func TestATrustedProxyNamesTheIPAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(settings *config.Config, _ *app.Dependencies) {
		settings.TrustedProxies = []string{"127.0.0.1"}
	})

	require.Equal(t, map[int]int{http.StatusNoContent: 101}, requestCodesFromManyIPs(server, 101))
}

func TestAMailOutageDoesNotUseUpTheLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Mailer.SetFailure(errors.New("connection refused"))
	for range 5 {
		requestCode(server, email).RequireProblem(http.StatusServiceUnavailable, api.ProblemCodeUnavailable)
	}

	server.Mailer.SetFailure(nil)

	requestCode(server, email).RequireStatus(http.StatusNoContent)
}
