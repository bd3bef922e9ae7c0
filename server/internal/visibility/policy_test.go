package visibility_test

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"threefold/server/api"
	"threefold/server/internal/apitest"
)

// createViewers returns one user for each relation to the author and to the author's community.
func createViewers(author *apitest.Client, community api.Community) map[string]*apitest.Client {
	viewers := map[string]*apitest.Client{"author": author}
	for _, relation := range []string{
		"follower", "pending_follower", "stranger", "blocker", "blocked", "member", "pending_member", "removed_member",
	} {
		viewers[relation] = author.Server.CreateUser(relation)
	}
	// The two users with a block would otherwise qualify for everything.
	for _, relation := range []string{"follower", "blocker", "blocked"} {
		viewers[relation].FollowApproved(author)
	}
	for _, relation := range []string{"member", "removed_member", "blocker", "blocked"} {
		viewers[relation].Join(community)
		author.ApproveMember(community, viewers[relation])
	}
	viewers["pending_follower"].Follow(author)
	viewers["pending_member"].Join(community)
	viewers["blocker"].Block(author)
	author.Block(viewers["blocked"])
	author.RemoveMember(community, viewers["removed_member"])
	return viewers
}

// createEntryWithReactions saves an entry that has a photo, a like and a comment.
func createEntryWithReactions(author *apitest.Client, visibility api.Visibility, community api.Community) api.Entry {
	request := apitest.BuildEntryRequest(visibility)
	if visibility == api.VisibilityCommunity {
		request.CommunityID = &community.ID
	}
	request.MediaIds = &[]uuid.UUID{author.UploadPhoto().ID}
	entry := author.SaveEntry(apitest.Today, request)
	author.Like(entry)
	author.Comment(entry, "Thank you")
	return entry
}

func sendEntryRequests(viewer *apitest.Client, entry api.Entry) map[string]*apitest.Response {
	path := apitest.FormatEntryPath(entry)
	return map[string]*apitest.Response{
		"detail":      viewer.Get(path),
		"comments":    viewer.Get(path + "/comments"),
		"likes":       viewer.Get(path + "/likes"),
		"media":       viewer.Get(entry.Media[0].URL),
		"thumbnail":   viewer.Get(entry.Media[0].URL + "?size=thumbnail"),
		"like":        viewer.Put(path+"/like", nil),
		"unlike":      viewer.Delete(path + "/like"),
		"new comment": viewer.Post(path+"/comments", api.CreateCommentRequest{ClientID: uuid.New(), Text: "Lovely"}),
	}
}

func isListed(viewer *apitest.Client, path string, entry api.Entry) bool {
	return strings.Contains(string(viewer.Get(path).Body), entry.ID.String())
}

func TestOnlyItsAudienceReachesAnEntryOnAnyPath(t *testing.T) {
	t.Parallel()
	// A public account accepts a follow at once, so its pending_follower is a follower.
	cases := []struct {
		isAccountPrivate bool
		visibility       api.Visibility
		readers          string
		profileReaders   string
		feedReaders      string
	}{
		{false, api.VisibilityPublic,
			"author follower pending_follower stranger member pending_member removed_member",
			"author follower pending_follower stranger member pending_member removed_member",
			"follower pending_follower"},
		{false, api.VisibilityFollowers,
			"author follower pending_follower", "author follower pending_follower", "follower pending_follower"},
		{false, api.VisibilityPrivate, "author", "author", ""},
		{false, api.VisibilityCommunity, "author member", "author member", ""},
		{true, api.VisibilityPublic, "author follower", "author follower", "follower"},
		{true, api.VisibilityFollowers, "author follower", "author follower", "follower"},
		{true, api.VisibilityPrivate, "author", "author", ""},
		{true, api.VisibilityCommunity, "author member", "author", ""},
	}
	for _, testCase := range cases {
		t.Run(fmt.Sprintf("%s entry, private account %t", testCase.visibility, testCase.isAccountPrivate), func(t *testing.T) {
			t.Parallel()
			author := apitest.NewServer(t).CreateUser("author")
			author.SetPrivate(testCase.isAccountPrivate)
			community := author.CreateCommunity("Choir", api.JoinModeApproval)
			viewers := createViewers(author, community)
			entry := createEntryWithReactions(author, testCase.visibility, community)

			for relation, viewer := range viewers {
				isAmong := func(relations string) bool { return slices.Contains(strings.Fields(relations), relation) }
				expectedStatus := http.StatusForbidden
				if isAmong(testCase.readers) {
					expectedStatus = http.StatusOK
				}
				for operation, response := range sendEntryRequests(viewer, entry) {
					assert.Equal(t, expectedStatus, response.Status, "%s: %s", relation, operation)
				}
				assert.Equal(t, isAmong(testCase.feedReaders), isListed(viewer, "/feed", entry), "%s: feed", relation)
				assert.Equal(t, isAmong(testCase.profileReaders),
					isListed(viewer, apitest.FormatUserPath(author)+"/entries", entry), "%s: profile", relation)
				assert.Equal(t, isAmong(testCase.readers) && testCase.visibility == api.VisibilityCommunity,
					isListed(viewer, apitest.FormatCommunityPath(community)+"/feed", entry), "%s: community feed", relation)
			}
		})
	}
}

func TestAnUnknownIDIsNotFound(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	for _, pathFormat := range []string{
		"/entries/%s", "/entries/%s/likes", "/entries/%s/comments",
		"/users/%s", "/users/%s/entries", "/users/%s/followers", "/users/%s/following",
		"/communities/%s", "/communities/%s/feed", "/communities/%s/members",
	} {
		assert.Equal(t, http.StatusNotFound, maya.Get(fmt.Sprintf(pathFormat, uuid.New())).Status, pathFormat)
	}
	for _, pathFormat := range []string{"/entries/%s/like", "/users/%s/follow", "/users/%s/block", "/communities/%s/membership"} {
		assert.Equal(t, http.StatusNotFound, maya.Put(fmt.Sprintf(pathFormat, uuid.New()), nil).Status, pathFormat)
	}
}
