package feed_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
	"threefold/server/internal/app"
	"threefold/server/internal/config"
)

func TestTheFeedOrdersByFirstSharingAndEditsDoNotMoveAnEntry(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	maya, reader := server.CreateUser("maya"), server.CreateUser("reader")
	reader.Follow(maya)
	sharedLast := maya.CreateEntry(apitest.FormatDaysAgo(2), api.VisibilityPrivate)
	sharedFirst := maya.CreateEntry(apitest.Today, api.VisibilityPublic)
	sharedSecond := maya.CreateEntry(apitest.FormatDaysAgo(1), api.VisibilityPublic)

	maya.ChangeVisibility(sharedLast, api.VisibilityFollowers)
	maya.ChangeVisibility(sharedFirst, api.VisibilityFollowers)

	require.Equal(t, []uuid.UUID{sharedLast.ID, sharedSecond.ID, sharedFirst.ID}, reader.ListIDs("/feed"))
}

func TestPagingNeitherRepeatsNorSkipsWhileEntriesArrive(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	reader := server.CreateUser("reader")
	authors := createFollowees(reader, 4)
	for index := range 9 {
		authors[index%len(authors)].CreateEntry(apitest.FormatDaysAgo(index), api.VisibilityPublic)
	}
	expectedEntries := apitest.ListAll[api.Entry](reader, "/feed")

	var pagedEntries []api.Entry
	for cursor := new(""); cursor != nil; {
		page := apitest.Decode[api.EntryPage](reader.Get("/feed?limit=2&cursor=" + *cursor))
		pagedEntries, cursor = append(pagedEntries, page.Results...), page.NextCursor
		for _, author := range authors[1:] {
			author.CreateEntry(apitest.FormatDaysAgo(100+len(pagedEntries)), api.VisibilityPublic)
		}
	}

	require.Len(t, pagedEntries, 9)
	require.Equal(t, expectedEntries, pagedEntries)
}

func TestAMalformedCursorIsRefused(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).CreateUser("reader").Get("/feed?cursor=abc").RequireInvalidField("cursor")
}

func TestANewMemberPagesThroughTheCommunitysWholeHistory(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	leader, newcomer := server.CreateUser("leader"), server.CreateUser("newcomer")
	community := leader.CreateCommunity("Choir", api.JoinModeOpen)
	first := leader.PostToCommunity(apitest.Today, community)
	second := leader.PostToCommunity(apitest.FormatDaysAgo(1), community)
	leader.PostToCommunity(apitest.FormatDaysAgo(2), leader.CreateCommunity("Runners", api.JoinModeOpen))

	newcomer.Join(community)

	require.Equal(t, []uuid.UUID{second.ID, first.ID}, newcomer.ListIDs(apitest.FormatCommunityPath(community)+"/feed?limit=1"))
}

func TestTheFeedEqualsThePlainJoinAfterRandomChanges(t *testing.T) {
	t.Parallel()
	for seed := range uint64(4) {
		t.Run(fmt.Sprintf("seed %d", seed), func(t *testing.T) {
			t.Parallel()
			random := rand.New(rand.NewPCG(seed, 0))
			server := apitest.NewServer(t, truncateClockToMinutes)
			reader := server.CreateUser("reader")
			authors := createFollowees(reader, 12)
			for range 6 {
				for range 20 {
					changeRandomEntry(random, authors[random.IntN(len(authors))])
				}
				server.Clock.Advance(time.Minute)
			}
			reader.Block(authors[0])
			server.SuspendUser(authors[1])
			authors[2].SetPrivate(true)

			expectedIDs := listPlainJoin(t, reader)

			require.Greater(t, len(expectedIDs), 8)
			for _, limit := range []int{1, 2, 3, 7, 100} {
				require.Equal(t, expectedIDs, reader.ListIDs(fmt.Sprintf("/feed?limit=%d", limit)), "limit=%d", limit)
			}
		})
	}
}

// truncateClockToMinutes gives many entries the same shared_at.
func truncateClockToMinutes(_ *config.Config, dependencies *app.Dependencies) {
	now := dependencies.Now
	dependencies.Now = func() time.Time { return now().Truncate(time.Minute) }
}

func createFollowees(reader *apitest.Client, followeeCount int) []*apitest.Client {
	followees := make([]*apitest.Client, followeeCount)
	for index := range followees {
		followees[index] = reader.Server.CreateUser(fmt.Sprintf("author_%d", index))
		reader.Follow(followees[index])
	}
	return followees
}

// changeRandomEntry creates, deletes or changes the visibility of one of the author's recent entries.
func changeRandomEntry(random *rand.Rand, author *apitest.Client) {
	date := apitest.FormatDaysAgo(random.IntN(5))
	visibility := []api.Visibility{api.VisibilityPublic, api.VisibilityFollowers, api.VisibilityPrivate}[random.IntN(3)]
	switch stored := author.Get("/me/entries/" + date); {
	case stored.Status == http.StatusNotFound:
		author.CreateEntry(date, visibility)
	case random.IntN(3) == 0:
		author.Delete("/me/entries/" + date).RequireStatus(http.StatusNoContent)
	default:
		author.ChangeVisibility(apitest.Decode[api.Entry](stored), visibility)
	}
}

func listPlainJoin(t *testing.T, reader *apitest.Client) []uuid.UUID {
	var entryIDs []uuid.UUID
	require.NoError(t, reader.Server.DB.Raw(`
		SELECT entries.id FROM entries
		JOIN follows ON follows.followee_id = entries.author_id JOIN users ON users.id = entries.author_id
		WHERE follows.follower_id = ? AND follows.status = 'accepted' AND users.suspended_at IS NULL
			AND entries.visibility IN ('public', 'followers')
		ORDER BY entries.shared_at DESC, entries.id DESC`, reader.ID).Scan(&entryIDs).Error)
	return entryIDs
}
