package like_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
)

func createPublicEntry(t *testing.T) (author, reader *apitest.Client, entry api.Entry) {
	server := apitest.NewServer(t)
	author = server.CreateUser("author")
	return author, server.CreateUser("reader"), author.CreateEntry(apitest.Today, api.VisibilityPublic)
}

func TestConcurrentLikesOfOneUserCountOnce(t *testing.T) {
	t.Parallel()
	_, reader, entry := createPublicEntry(t)

	countsByStatus := apitest.CountStatuses(6, func(int) *apitest.Response { return reader.Put(apitest.FormatEntryPath(entry)+"/like", nil) })

	require.Equal(t, map[int]int{http.StatusOK: 6}, countsByStatus)
	require.Equal(t, api.LikeState{IsLiked: true, LikeCount: 1}, reader.Like(entry))
}

func TestIsLikedIsTheViewersOwnLike(t *testing.T) {
	t.Parallel()
	author, reader, entry := createPublicEntry(t)

	reader.Like(entry)

	require.True(t, reader.GetEntry(entry.ID).IsLiked)
	require.False(t, author.GetEntry(entry.ID).IsLiked)
}

func TestUnlikingRemovesOnlyTheCallersLikeAndCanBeRepeated(t *testing.T) {
	t.Parallel()
	author, reader, entry := createPublicEntry(t)
	author.Like(entry)
	reader.Like(entry)

	for range 2 {
		state := apitest.Decode[api.LikeState](reader.Delete(apitest.FormatEntryPath(entry) + "/like"))
		require.Equal(t, api.LikeState{IsLiked: false, LikeCount: 1}, state)
	}
}

func TestLikersAreListedNewestFirst(t *testing.T) {
	t.Parallel()
	author, reader, entry := createPublicEntry(t)
	reader.Like(entry)
	author.Like(entry)

	require.Equal(t, []uuid.UUID{author.ID, reader.ID}, reader.ListIDs(apitest.FormatEntryPath(entry)+"/likes?limit=1"))
}
