package media_test

import (
	"bytes"
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
	"threefold/server/internal/app"
	"threefold/server/internal/config"
	"threefold/server/internal/media"
	"threefold/server/internal/mediafile/mediatest"
	"threefold/server/internal/storage"
	"threefold/server/internal/storage/storagetest"
)

func newVideoUpload(t *testing.T, user *apitest.Client, paddingBytes int) *apitest.Upload {
	return user.NewUpload(api.MediaKindVideo, mediatest.CreateVideo(t, 2000, paddingBytes))
}

func sendRemainder(upload *apitest.Upload, offset int) *apitest.Response {
	return upload.SendChunk(offset, len(upload.Content))
}

func TestAPhotoIsStoredUprightAndWithoutLocation(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	photo := maya.NewUpload(api.MediaKindPhoto, mediatest.ReadFixture(t, "located.jpg")).SendAllChunks()

	assert.Equal(t, []int{32, 64}, []int{photo.Width, photo.Height})
	assert.NotContains(t, string(downloadFile(maya, photo.URL)), mediatest.LocationMarker)
}

func TestAVideoOfSeveralChunksIsAssembledInEachStore(t *testing.T) {
	t.Parallel()
	const paddingBytes = 2*media.MaxChunkBytes + 1000
	storagetest.RunWithEachStore(t, func(t *testing.T, store storage.Store) {
		useStore := func(_ *config.Config, dependencies *app.Dependencies) { dependencies.Store = store }
		maya := apitest.NewServer(t, useStore).CreateUser("maya")
		upload := newVideoUpload(t, maya, paddingBytes)

		video := upload.SendAllChunks()
		maya.Server.WaitForJobs()

		paddingOffset := len(upload.Content) - paddingBytes
		assert.Equal(t, new(2), video.DurationSec)
		assert.True(t, bytes.Equal(upload.Content[paddingOffset:], downloadFile(maya, video.URL)[paddingOffset:]))
	})
}

func TestAnInterruptedUploadResumesOnAnotherProcess(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	upload := maya.NewUpload(api.MediaKindPhoto, mediatest.CreatePhoto(t, 64, 48))
	partial := apitest.Decode[api.Media](upload.SendChunk(0, 300))
	require.Equal(t, api.MediaStatusUploading, partial.Status)
	maya.Server.Stop()

	upload.Client = maya.WithServer(maya.Server.StartPeer())
	photo := apitest.Decode[api.Media](sendRemainder(upload, int(partial.ReceivedBytes)))

	assert.Equal(t, partial.ID, photo.ID)
	assert.Equal(t, api.MediaStatusReady, photo.Status)
}

func TestAWrongOffsetIsAnsweredWithTheBytesReceived(t *testing.T) {
	t.Parallel()
	upload := newVideoUpload(t, apitest.NewServer(t).CreateUser("maya"), 0)
	upload.SendChunk(0, 500).RequireStatus(http.StatusOK)

	for _, offset := range []int{0, 600} {
		refusal := upload.SendChunk(offset, offset+500).RequireProblem(http.StatusConflict, api.ProblemCodeOffsetMismatch)

		assert.Equal(t, new(int64(500)), refusal.ReceivedBytes)
	}
}

func TestAChunkForAFinishedUploadReturnsItsMedia(t *testing.T) {
	t.Parallel()
	upload := newVideoUpload(t, apitest.NewServer(t).CreateUser("maya"), 0)
	video := upload.SendAllChunks()

	assert.Equal(t, video, apitest.Decode[api.Media](upload.SendChunk(0, 500)))
}

func TestParallelCopiesOfAChunkAreAppendedOnce(t *testing.T) {
	t.Parallel()
	upload := newVideoUpload(t, apitest.NewServer(t).CreateUser("maya"), 0)

	countsByStatus := apitest.CountStatuses(8, func(int) *apitest.Response { return upload.SendChunk(0, 500) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 7}, countsByStatus)
}

func TestAClientIDIsScopedToItsUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	upload := newVideoUpload(t, server.CreateUser("maya"), 0)
	mayaVideo := upload.SendAllChunks()

	upload.Client = server.CreateUser("noah")

	assert.NotEqual(t, mayaVideo.ID, upload.SendAllChunks().ID)
}

func TestAClientIDCannotBeReusedForAnotherFile(t *testing.T) {
	t.Parallel()
	upload := newVideoUpload(t, apitest.NewServer(t).CreateUser("maya"), 0)
	upload.SendAllChunks()

	upload.Fields["totalBytes"] = "5000"

	upload.SendChunk(0, 500).RequireInvalidField("clientId")
}

func TestChunksAndFilesAreEncryptedInTheStore(t *testing.T) {
	t.Parallel()
	const marker = "plaintext-marker"
	maya := apitest.NewServer(t).CreateUser("maya")
	content := append(mediatest.CreateVideo(t, 2000, 0), mediatest.EncodeBox("mdat", []byte(marker+"."))...)
	maya.NewUpload(api.MediaKindVideo, content).SendAllChunks()
	maya.NewUpload(api.MediaKindVideo, content).SendChunk(0, len(content)-1).RequireStatus(http.StatusOK)

	storedFiles := maya.Server.ReadStoredFiles()

	require.Len(t, storedFiles, 2)
	for _, stored := range storedFiles {
		assert.NotContains(t, string(stored), marker)
	}
}

func TestAnOversizedFileIsRefusedAtItsFirstChunk(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	for kind, limitMegabytes := range map[api.MediaKind]int{api.MediaKindPhoto: 10, api.MediaKindVideo: 100} {
		upload := maya.NewUpload(kind, make([]byte, 100))
		upload.Fields["totalBytes"] = strconv.Itoa(limitMegabytes<<20 + 1)

		refusal := upload.SendChunk(0, 100).RequireProblem(http.StatusRequestEntityTooLarge, api.ProblemCodeMediaTooLarge)

		assert.Contains(t, refusal.Detail, strconv.Itoa(limitMegabytes)+" MB")
	}
}

func TestAChunkOver2MiBIsRefused(t *testing.T) {
	t.Parallel()
	upload := newVideoUpload(t, apitest.NewServer(t).CreateUser("maya"), media.MaxChunkBytes)

	upload.SendChunk(0, media.MaxChunkBytes+1).RequireProblem(http.StatusRequestEntityTooLarge, api.ProblemCodePayloadTooLarge)
}

func TestAHEICPhotoIsRefusedAtItsFirstChunk(t *testing.T) {
	t.Parallel()
	upload := apitest.NewServer(t).CreateUser("maya").NewUpload(api.MediaKindPhoto, mediatest.CreateHEICHeader())

	refusal := upload.SendChunk(0, 20).RequireProblem(http.StatusUnsupportedMediaType, api.ProblemCodeMediaUnsupported)

	assert.Equal(t, "file content is image/heic; kind photo requires JPEG, PNG, WebP or GIF", refusal.Detail)
}

func TestARefusedFileLeavesNoChunks(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	upload := maya.NewUpload(api.MediaKindVideo, mediatest.CreateVideo(t, 61_000, 0))
	upload.SendChunk(0, 500).RequireStatus(http.StatusOK)

	sendRemainder(upload, 500).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeMediaTooLong)

	assert.Empty(t, maya.Server.ListStoredKeys())
}

func TestARefusedUploadCanStartAgain(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	complete := maya.NewUpload(api.MediaKindPhoto, mediatest.CreatePhoto(t, 64, 48))
	truncated := maya.NewUpload(api.MediaKindPhoto, complete.Content[:300])
	truncated.Fields["clientId"] = complete.Fields["clientId"]
	sendRemainder(truncated, 0).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeMediaCorrupt)

	assert.Equal(t, api.MediaStatusReady, complete.SendAllChunks().Status)
}

func TestAStoreOutageKeepsTheReceivedChunks(t *testing.T) {
	t.Parallel()
	var store storagetest.FaultyStore
	upload := newVideoUpload(t, apitest.NewServer(t, apitest.WithFaultyStore(&store)).CreateUser("maya"), 0)
	upload.SendChunk(0, 500).RequireStatus(http.StatusOK)
	store.IsFailing.Store(true)
	sendRemainder(upload, 500).RequireProblem(http.StatusServiceUnavailable, api.ProblemCodeUnavailable)

	store.IsFailing.Store(false)

	assert.Equal(t, api.MediaStatusReady, apitest.Decode[api.Media](sendRemainder(upload, 500)).Status)
}

func TestAnInvalidFormValueIsRefusedByName(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	for _, test := range []struct{ field, value, expectedField string }{
		{"clientId", "first", "clientId"},
		{"kind", "audio", "kind"},
		{"totalBytes", "1.5", "totalBytes"},
		{"totalBytes", "0", "totalBytes"},
		{"totalBytes", "499", "file"},
		{"totalBytes", "100000000", "file"},
		{"byteOffset", "-1", "byteOffset"},
		{"byteOffset", "9223372036854775807", "byteOffset"},
		{"posterMediaId", "undefined", "posterMediaId"},
	} {
		upload := newVideoUpload(t, maya, 0)
		upload.Fields[test.field] = test.value

		upload.SendChunk(0, 500).RequireInvalidField(test.expectedField)
	}
}

func TestABodyThatIsNotMultipartIsRefused(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).CreateUser("maya").Post("/media", map[string]string{"kind": "photo"}).RequireInvalidField("body")
}
