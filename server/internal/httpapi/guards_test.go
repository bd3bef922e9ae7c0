package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
)

func patchRawBody(client *apitest.Client, body string) *apitest.Response {
	return client.SendRequest(http.MethodPatch, "/me", map[string]string{"Content-Type": "application/json"}, []byte(body))
}

func TestHealthNeedsNoToken(t *testing.T) {
	t.Parallel()

	require.True(t, apitest.Decode[api.Health](apitest.NewServer(t).NewClient().Get("/healthz")).IsReady)
}

func TestAnUnknownPathIsNotFound(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).NewClient().Get("/unknown").RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
}

func TestTextPastItsLimitNamesTheFieldAndLimit(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	refusal := maya.Patch("/me", api.UpdateMeRequest{Bio: new(strings.Repeat("x", 161))}).RequireInvalidField("bio")

	require.Equal(t, "bio: maximum string length is 160", refusal.Detail)
}

func TestLengthsCountCodePoints(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	maya.Patch("/me", api.UpdateMeRequest{Bio: new(strings.Repeat("🙏", 160))}).RequireStatus(http.StatusOK)
}

func TestMalformedBodiesAreRefused(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	for _, body := range []string{``, `{`, `[]`, `null`, `{} {}`, `{"bio": 1}`, `{"bio": "a\u0000"}`, `{"BIO": "a"}`} {
		patchRawBody(maya, body).RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidInput)
	}
}

func TestAMalformedIDNamesTheParameter(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).CreateUser("maya").Get("/users/42").RequireInvalidField("id")
}

func TestAnOversizedJSONBodyIsRefused(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	response := patchRawBody(maya, "{"+strings.Repeat(" ", 64<<10)+"}")

	response.RequireProblem(http.StatusRequestEntityTooLarge, api.ProblemCodePayloadTooLarge)
}

func TestACompressedBodyIsRefused(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	response := maya.SendRequest(http.MethodPatch, "/me", map[string]string{"Content-Encoding": "gzip"}, []byte("{}"))

	response.RequireStatus(http.StatusUnsupportedMediaType)
}

func TestResponsesAreNotCached(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	require.Equal(t, "no-store", maya.Get("/me").Header.Get("Cache-Control"))
}

func TestTheLogHoldsTheRouteButNotTheQuery(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	maya.Get("/handle-availability?handle=private_word")

	require.Contains(t, maya.Server.Log.String(), "route=/handle-availability")
	require.NotContains(t, maya.Server.Log.String(), "private_word")
}

func TestTooManyWritesAreRefusedWithARetryTime(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	// Twice the limit, because a request is not counted when Redis is slow.
	for range 240 {
		patchRawBody(maya, `{"bio": 1}`)
	}

	response := patchRawBody(maya, `{}`)

	response.RequireProblem(http.StatusTooManyRequests, api.ProblemCodeRateLimited)
	require.NotEmpty(t, response.Header.Get("Retry-After"))
}
