package comment_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
	"threefold/server/internal/model"
)

// fixture is an entry with its author, one of the author's followers and a stranger.
type fixture struct {
	author, follower, stranger *apitest.Client
	entry                      api.Entry
	path                       string
}

func newFixture(t *testing.T, visibility api.Visibility) fixture {
	server := apitest.NewServer(t)
	f := fixture{author: server.CreateUser("author"), follower: server.CreateUser("follower"), stranger: server.CreateUser("stranger")}
	f.follower.Follow(f.author)
	f.entry = f.author.CreateEntry(apitest.Today, visibility)
	f.path = apitest.FormatEntryPath(f.entry) + "/comments"
	return f
}

// requireComments checks the viewer's list, read one comment a page, and the entry's count.
func (f fixture) requireComments(t *testing.T, viewer *apitest.Client, expectedComments ...api.Comment) {
	t.Helper()
	require.Equal(t, append([]api.Comment{}, expectedComments...), apitest.ListAll[api.Comment](viewer, f.path+"?limit=1"))
	require.Equal(t, len(expectedComments), viewer.GetEntry(f.entry.ID).CommentCount)
}

func (f fixture) moveEntryToCommunity(community api.Community) {
	request := apitest.BuildCommunityEntryRequest(community)
	request.BaseRevision = new(f.author.GetEntry(f.entry.ID).Revision)
	f.author.SaveEntry(apitest.Today, request)
}

func TestCommentsAreListedOldestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.VisibilityPublic)

	first, second := f.follower.Comment(f.entry, " Lovely\n"), f.author.Comment(f.entry, "Thank you")

	require.Equal(t, "Lovely", first.Text)
	f.requireComments(t, f.stranger, first, second)
}

func TestCommentTextIsEncryptedAtRest(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.VisibilityPublic)
	f.follower.Comment(f.entry, "Lovely")

	var stored model.Comment
	require.NoError(t, f.author.Server.DB.Take(&stored).Error)

	require.NotContains(t, string(stored.TextCiphertext), "Lovely")
}

func TestABlankOrOverlongCommentIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.VisibilityPublic)

	for _, text := range []string{" \n", strings.Repeat("a", 301)} {
		f.follower.Post(f.path, api.CreateCommentRequest{ClientID: uuid.New(), Text: text}).RequireInvalidField("text")
	}
}

func TestARepeatedClientIDStoresOneComment(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.VisibilityPublic)
	request := api.CreateCommentRequest{ClientID: uuid.New(), Text: "Lovely"}

	countsByStatus := apitest.CountStatuses(6, func(int) *apitest.Response { return f.follower.Post(f.path, request) })

	require.Equal(t, map[int]int{http.StatusOK: 6}, countsByStatus)
	f.requireComments(t, f.author, apitest.Decode[api.Comment](f.follower.Post(f.path, request)))
}

func TestAReplayDoesNotRestoreADeletedComment(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.VisibilityPublic)
	request := api.CreateCommentRequest{ClientID: uuid.New(), Text: "Lovely"}
	created := apitest.Decode[api.Comment](f.follower.Post(f.path, request))
	f.author.Delete("/comments/" + created.ID.String()).RequireStatus(http.StatusNoContent)

	f.follower.Post(f.path, request).RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)

	f.requireComments(t, f.author)
}

func TestAClientIDOfAnotherEntrysCommentIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.VisibilityPublic)
	otherEntry := f.author.CreateEntry(apitest.FormatDaysAgo(1), api.VisibilityPublic)
	request := api.CreateCommentRequest{ClientID: uuid.New(), Text: "Lovely"}
	f.follower.Post(f.path, request).RequireStatus(http.StatusOK)

	f.follower.Post(apitest.FormatEntryPath(otherEntry)+"/comments", request).RequireInvalidField("clientId")
}

func TestTheEntrysAuthorDeletesAnyComment(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.VisibilityPublic)

	f.author.Delete("/comments/" + f.follower.Comment(f.entry, "Lovely").ID.String()).RequireStatus(http.StatusNoContent)

	f.requireComments(t, f.follower)
}

func TestACommentsAuthorDeletesItEvenOnceTheEntryIsHidden(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.VisibilityPublic)
	comment := f.follower.Comment(f.entry, "Lovely")
	f.author.ChangeVisibility(f.entry, api.VisibilityPrivate)

	f.follower.Delete("/comments/" + comment.ID.String()).RequireStatus(http.StatusNoContent)

	f.requireComments(t, f.author)
}

func TestNobodyElseDeletesAComment(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.VisibilityPublic)
	comment := f.follower.Comment(f.entry, "Lovely")

	f.stranger.Delete("/comments/"+comment.ID.String()).RequireProblem(http.StatusForbidden, api.ProblemCodeForbidden)

	f.requireComments(t, f.author, comment)
}

func TestWideningAnEntryKeepsEachCommentsAudience(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.VisibilityPrivate)
	privateComment := f.author.Comment(f.entry, "A note to myself")
	forFollowers := f.author.ChangeVisibility(f.entry, api.VisibilityFollowers)
	followersComment := f.follower.Comment(f.entry, "Between friends")
	f.author.ChangeVisibility(forFollowers, api.VisibilityPublic)
	publicComment := f.follower.Comment(f.entry, "For everyone")

	f.requireComments(t, f.author, privateComment, followersComment, publicComment)
	f.requireComments(t, f.follower, followersComment, publicComment)
	f.requireComments(t, f.stranger, publicComment)
}

func TestGoingPublicDoesNotExposeComments(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.VisibilityPublic)
	f.author.SetPrivate(true)
	f.follower.Comment(f.entry, "Between friends")

	f.author.SetPrivate(false)

	f.requireComments(t, f.stranger)
}

func TestMovingAnEntryToAnotherCommunityDoesNotExposeComments(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.VisibilityPrivate)
	choir, runners := f.author.CreateCommunity("Choir", api.JoinModeOpen), f.author.CreateCommunity("Runners", api.JoinModeOpen)
	f.follower.Join(choir)
	f.follower.Join(runners)
	f.stranger.Join(runners)
	f.moveEntryToCommunity(choir)
	comment := f.author.Comment(f.entry, "Within the choir")

	f.moveEntryToCommunity(runners)

	f.requireComments(t, f.stranger)
	f.requireComments(t, f.follower, comment)
}
