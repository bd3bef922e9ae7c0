package security_test

import (
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/dev/localenv"
	"threefold/server/internal/apitest"
	"threefold/server/internal/contract"
	"threefold/server/internal/mediafile/mediatest"
)

var malformedStrings = []string{
	"", "   ", "\u200b\u200b\u200b", "a\x00b", "\xff\xfe", "\u0301\u0301\u0301", `%_\`, `'"; -- @id ? $1`, "a\r\nb", strings.Repeat("é", 501),
	"-1", "0", "1.5", "9223372036854775807", "9223372036854775808",
	"0000-01-01", "9999-12-31", "2027-02-30",
	uuid.Nil.String(), uuid.Max.String(), uuid.Max.URN(),
}

var malformedJSONValues = slices.Concat(lo.ToAnySlice(malformedStrings), []any{
	nil, true, -1, 1.5, values{}, []any{}, []any{nil}, []any{""}, []any{uuid.Max},
	json.RawMessage("9223372036854775807"), json.RawMessage("1e30"), json.RawMessage("1e400"),
	json.RawMessage(`"\ud800 abc"`), json.RawMessage("\"\xff abc\""),
})

// requireNoServerError resets a limit that was reached, so that no input escapes the test as a 429.
func requireNoServerError(t *testing.T, server *apitest.Server, input any, send func() *apitest.Response) {
	t.Logf("input=%.100q", input)
	response := send()
	if response.Status == http.StatusTooManyRequests {
		require.NoError(t, localenv.DeleteRedisKeys(t.Context(), server.Config.RedisURL, server.Config.RedisPrefix))
		require.NoError(t, server.DB.Exec("DELETE FROM suggestion_quotas").Error)
		response = send()
	}
	require.NotEqual(t, http.StatusTooManyRequests, response.Status)
	require.Less(t, response.Status, http.StatusInternalServerError)
}

func takesInput(route *routers.Route) bool {
	return len(route.Operation.Parameters) > 0 || contract.HasJSONBody(route)
}

func TestNoMalformedParameterOrFieldCausesAServerError(t *testing.T) {
	t.Parallel()
	runForRoutes(t, takesInput, func(t *testing.T, route *routers.Route) {
		sample := apitest.NewServer(t).CreateSample()
		caller := findAuthorizedCaller(route, sample)
		sendModified := func(modify func(request)) {
			modified := buildValidRequest(t, route, sample)
			modify(modified)
			requireNoServerError(t, caller.Server, modified, func() *apitest.Response { return sendRequest(caller, route, modified) })
		}

		for _, name := range listParameterNames(route) {
			for _, value := range malformedStrings {
				sendModified(func(r request) { r.parameters[name] = value })
			}
		}
		for _, name := range listJSONFieldNames(route) {
			sendModified(func(r request) { delete(r.body, name) })
			for _, value := range malformedJSONValues {
				sendModified(func(r request) { r.body[name] = value })
			}
		}
	})
}

func TestNoMalformedBodyCausesAServerError(t *testing.T) {
	t.Parallel()
	sample := apitest.NewServer(t).CreateSample()

	for _, route := range contract.ListRoutes() {
		if route.Operation.RequestBody == nil {
			continue
		}
		url := buildValidRequest(t, route, sample).formatURL(route)
		for _, contentType := range []string{"application/json", "multipart/form-data; boundary=b", "multipart/form-data", ";"} {
			for _, body := range []string{"", "{", "{}", "[]", "null", "{} {}", "\xff", "--b\r\n\r\n--b--", strings.Repeat("[", 20_000)} {
				requireNoServerError(t, sample.Owner.Server, []string{url, contentType, body}, func() *apitest.Response {
					return sample.Owner.SendRequest(route.Method, url, map[string]string{"Content-Type": contentType}, []byte(body))
				})
			}
		}
	}
}

func TestNoMalformedUploadFieldCausesAServerError(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	video := mediatest.CreateVideo(t, 2000, 0)

	for name := range contract.LoadDocument().Components.Schemas["UploadChunkRequest"].Value.Properties {
		for _, value := range malformedStrings {
			upload := maya.NewUpload(api.MediaKindVideo, video)
			upload.Fields[name] = value
			requireNoServerError(t, maya.Server, upload.Fields, func() *apitest.Response { return upload.SendChunk(0, len(video)) })
		}
	}
}
