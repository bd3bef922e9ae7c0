package media_test

import (
	"bytes"
	"fmt"
	"image/jpeg"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
	"threefold/server/internal/mediafile/mediatest"
	"threefold/server/internal/storage/storagetest"
)

const thumbnailQuery = "?size=thumbnail"

func downloadFile(user *apitest.Client, url string) []byte {
	response := user.Get(url)
	response.RequireStatus(http.StatusOK)
	return response.Body
}

func getWithHeader(user *apitest.Client, url, name, value string) *apitest.Response {
	return user.SendRequest(http.MethodGet, url, map[string]string{name: value}, nil)
}

func TestADownloadStaysOutOfSharedCaches(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	header := maya.Get(maya.UploadPhoto().URL).Header

	assert.Equal(t, "image/jpeg", header.Get("Content-Type"))
	assert.Equal(t, "private, no-cache", header.Get("Cache-Control"))
}

func TestAThumbnailIsScaledDown(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	photo := maya.NewUpload(api.MediaKindPhoto, mediatest.CreatePhoto(t, 1600, 20)).SendAllChunks()

	thumbnail, err := jpeg.DecodeConfig(bytes.NewReader(downloadFile(maya, photo.URL+thumbnailQuery)))

	require.NoError(t, err)
	assert.Equal(t, 800, thumbnail.Width)
}

func TestAVideoThumbnailIsItsPosterForEveryViewer(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	poster := maya.UploadPhoto()
	video := maya.UploadVideoWithPoster(poster)
	maya.CreateEntryWithMedia(apitest.Today, api.VisibilityPublic, video.ID)

	thumbnail := downloadFile(maya.Server.CreateUser("noah"), video.URL+thumbnailQuery)

	assert.Equal(t, downloadFile(maya, poster.URL+thumbnailQuery), thumbnail)
}

func TestAFileThatDoesNotExistIsNotFound(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	unfinished := apitest.Decode[api.Media](newVideoUpload(t, maya, 0).SendChunk(0, 500))

	for _, url := range []string{"/media/" + uuid.NewString(), unfinished.URL, maya.UploadVideo().URL + thumbnailQuery} {
		maya.Get(url).RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
	}
}

func TestARangeReturnsThoseBytes(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	video := newVideoUpload(t, maya, 200_000).SendAllChunks()
	content := downloadFile(maya, video.URL)
	lastOffset := len(content) - 1

	for header, expected := range map[string]struct{ first, last int }{
		"bytes=0-1":           {0, 1},
		"bytes=65530-65545":   {65530, 65545},
		"bytes=200000-":       {200000, lastOffset},
		"bytes=200000-999999": {200000, lastOffset},
		"bytes=-10":           {lastOffset - 9, lastOffset},
	} {
		response := getWithHeader(maya, video.URL, "Range", header)

		response.RequireStatus(http.StatusPartialContent)
		assert.Equal(t, fmt.Sprintf("bytes %d-%d/%d", expected.first, expected.last, len(content)), response.Header.Get("Content-Range"))
		assert.Equal(t, content[expected.first:expected.last+1], response.Body)
	}
}

func TestAnUnsatisfiableRangeIsRefused(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	video := maya.UploadVideo()

	for _, header := range []string{"bytes=999999-", "bytes=9-1", "bytes=-0", "bytes=a-b"} {
		response := getWithHeader(maya, video.URL, "Range", header)

		response.RequireProblem(http.StatusRequestedRangeNotSatisfiable, api.ProblemCodeRangeNotSatisfiable)
		assert.Equal(t, fmt.Sprintf("bytes */%d", video.ReceivedBytes), response.Header.Get("Content-Range"))
	}
}

func TestAnEntityTagMatchesOnlyItsOwnFile(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	photo := maya.UploadPhoto()
	entityTag := maya.Get(photo.URL).Header.Get("ETag")

	getWithHeader(maya, photo.URL, "If-None-Match", entityTag).RequireStatus(http.StatusNotModified)
	getWithHeader(maya, photo.URL+thumbnailQuery, "If-None-Match", entityTag).RequireStatus(http.StatusOK)
}

func TestUnattachedMediaIsHiddenFromOtherUsers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	photo := server.CreateUser("maya").UploadPhoto()

	server.CreateUser("noah").Get(photo.URL).RequireProblem(http.StatusForbidden, api.ProblemCodeForbidden)
}

func TestEveryKindOfDownloadIsAuthorizedAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	maya, noah := server.CreateUser("maya"), server.CreateUser("noah")
	photo := maya.UploadPhoto()
	entry := maya.CreateEntryWithMedia(apitest.Today, api.VisibilityPublic, photo.ID)
	entityTag := noah.Get(photo.URL).Header.Get("ETag")
	require.NotEmpty(t, entityTag)

	maya.ChangeVisibility(entry, api.VisibilityPrivate)

	noah.Get(photo.URL).RequireStatus(http.StatusForbidden)
	noah.Get(photo.URL + thumbnailQuery).RequireStatus(http.StatusForbidden)
	getWithHeader(noah, photo.URL, "Range", "bytes=0-1").RequireStatus(http.StatusForbidden)
	getWithHeader(noah, photo.URL, "If-None-Match", entityTag).RequireStatus(http.StatusForbidden)
}

func TestADownloadIsUnavailableDuringAStoreOutage(t *testing.T) {
	t.Parallel()
	var store storagetest.FaultyStore
	maya := apitest.NewServer(t, apitest.WithFaultyStore(&store)).CreateUser("maya")
	photo := maya.UploadPhoto()

	store.IsFailing.Store(true)

	maya.Get(photo.URL).RequireProblem(http.StatusServiceUnavailable, api.ProblemCodeUnavailable)
}
