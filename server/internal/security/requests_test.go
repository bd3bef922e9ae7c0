package security_test

import (
	"fmt"
	"math/rand/v2"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"threefold/server/internal/apitest"
	"threefold/server/internal/contract"
)

type values = map[string]any

// request holds an operation's path and query parameters, and its JSON body.
type request struct{ parameters, body values }

// buildValidRequest fails for an operation that needs input and has no line here yet.
func buildValidRequest(t *testing.T, route *routers.Route, s *apitest.Sample) request {
	entry, user, chat := values{"id": s.Entry.ID}, values{"id": s.Owner.ID}, values{"id": s.Message.ChatID}
	community := values{"id": s.Community.ID, "userId": s.Friend.ID, "entryId": s.CommunityEntry.ID}
	parametersByPathPrefix := map[string]values{
		"/announcements/{id}":       {"id": s.Announcement.ID},
		"/chats/{id}":               chat,
		"/comments/{id}":            {"id": s.Comment.ID},
		"/communities/{id}":         community,
		"/entries/{id}":             entry,
		"/follow-requests/{userId}": {"userId": s.Applicant.ID},
		"/handle-availability":      {"handle": "unused"},
		"/legal/{document}":         {"document": "terms"},
		"/me/entries/{date}":        {"date": apitest.FormatDaysAgo(3 + rand.IntN(3000))},
		"/me/followers/{userId}":    {"userId": s.Friend.ID},
		"/me/stats":                 {"from": apitest.FormatDaysAgo(29), "to": apitest.Today},
		"/media/{id}":               {"id": s.Photo.ID},
		"/messages/{id}":            {"id": s.Message.ID},
		"/users/{id}":               user,
	}
	bodiesByOperationID := map[string]values{
		"createComment":           {"clientId": uuid.New(), "text": "Lovely"},
		"createCommunity":         {"name": "Runners", "description": "", "joinMode": "open", "coverMediaId": s.Photo.ID},
		"createProfile":           {"handle": "unused", "displayName": "New", "isPrivate": false, "termsAccepted": true, "avatarMediaId": s.Photo.ID},
		"createReport":            {"clientId": uuid.New(), "targetType": "entry", "targetId": s.Entry.ID, "reason": "spam"},
		"createSuggestions":       {"note": "A long day"},
		"markNotificationsRead":   {"ids": s.NotificationIDs},
		"openConversation":        {"userId": s.Owner.ID},
		"pinCommunityPrompt":      {"text": "Who helped you?"},
		"refreshTokens":           {"refreshToken": s.Owner.Tokens.RefreshToken},
		"registerPushToken":       {"token": uuid.New()},
		"requestCode":             {"email": s.Owner.Email},
		"saveEntry":               {"idempotencyKey": uuid.New(), "items": []string{"Rain"}, "visibility": "public", "mediaIds": []uuid.UUID{s.Photo.ID}},
		"updateChat":              {"isMuted": true},
		"updateCommunity":         {"name": "Singers"},
		"updateMe":                {"avatarMediaId": s.Photo.ID},
		"updateMember":            {"role": "coleader"},
		"updateNotificationPrefs": {"news": false},
		"verifyCode":              {"email": s.Owner.Email, "code": "123456"},
	}

	body, hasBody := bodiesByOperationID[route.Operation.OperationID]
	require.Equal(t, contract.HasJSONBody(route), hasBody, "bodiesByOperationID must match the contract")
	for pathPrefix, parameters := range parametersByPathPrefix {
		if strings.HasPrefix(route.Path, pathPrefix) {
			return request{parameters, body}
		}
	}
	require.NotContains(t, route.Path, "{", "parametersByPathPrefix must cover the path")
	return request{values{}, body}
}

func (r request) formatURL(route *routers.Route) string {
	path, query := route.Path, url.Values{}
	for _, parameter := range route.Operation.Parameters {
		name := parameter.Value.Name
		if value, isSet := r.parameters[name]; parameter.Value.In == "path" {
			path = strings.Replace(path, "{"+name+"}", url.PathEscape(fmt.Sprint(value)), 1)
		} else if isSet {
			query.Set(name, fmt.Sprint(value))
		}
	}
	return path + "?" + query.Encode()
}

func sendRequest(caller *apitest.Client, route *routers.Route, r request) *apitest.Response {
	if r.body == nil {
		return caller.SendJSON(route.Method, r.formatURL(route), nil)
	}
	return caller.SendJSON(route.Method, r.formatURL(route), r.body)
}

// findAuthorizedCaller returns a user for whom the valid request succeeds.
func findAuthorizedCaller(route *routers.Route, sample *apitest.Sample) *apitest.Client {
	if strings.HasPrefix(route.Path, "/users/{id}") || slices.Contains([]string{"leaveCommunity", "openConversation"}, route.Operation.OperationID) {
		return sample.Friend
	}
	return sample.Owner
}

// runForRoutes runs a parallel subtest for each operation of the contract that passes isIncluded.
func runForRoutes(t *testing.T, isIncluded func(*routers.Route) bool, test func(*testing.T, *routers.Route)) {
	for _, route := range contract.ListRoutes() {
		if isIncluded(route) {
			t.Run(route.Operation.OperationID, func(t *testing.T) {
				t.Parallel()
				test(t, route)
			})
		}
	}
}
