package media_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/apitest"
	"threefold/server/internal/database"
	"threefold/server/internal/media"
)

const week = 7 * 24 * time.Hour

func runCleanupAfter(t *testing.T, server *apitest.Server, duration time.Duration) {
	server.Clock.Advance(duration)
	require.NoError(t, server.Services.Media.DeleteExpiredUploads(t.Context()))
}

func listKeysOf(stored api.Media) []string {
	return []string{stored.ID.String() + "/content", stored.ID.String() + "/thumbnail"}
}

func createCommunityWithCover(leader *apitest.Client) api.Community {
	return apitest.Decode[api.Community](leader.Post("/communities",
		api.CreateCommunityRequest{Name: "Choir", JoinMode: api.JoinModeOpen, CoverMediaID: new(leader.UploadPhoto().ID)}))
}

func sendPhotoMessage(sender *apitest.Client) api.Message {
	chatID := sender.OpenConversation(sender.Server.CreateUser("noah"))
	return sender.OpenSocket().SendMessage(api.ChatSendRequest{ChatID: chatID, ClientID: uuid.New(), MediaID: new(sender.UploadPhoto().ID)})
}

func TestUnattachedUploadsAreDeletedAfter7Days(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	maya.UploadPhoto()
	newVideoUpload(t, maya, 0).SendChunk(0, 500).RequireStatus(http.StatusOK)
	runCleanupAfter(t, maya.Server, week-time.Hour)
	require.Len(t, maya.Server.ListStoredKeys(), 3)

	runCleanupAfter(t, maya.Server, time.Hour)

	assert.Empty(t, maya.Server.ListStoredKeys())
}

func TestAnExpiredUploadCanBeSentAgain(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	upload := newVideoUpload(t, maya, 0)
	expired := upload.SendAllChunks()
	runCleanupAfter(t, maya.Server, week)
	maya.Server.WaitForJobs()
	maya.RefreshTokens()

	video := upload.SendAllChunks()

	assert.NotEqual(t, expired.ID, video.ID)
	assert.Len(t, downloadFile(maya, video.URL), len(upload.Content))
}

func TestAnAttachedVideoAndItsThumbnailNeverExpire(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	video := maya.UploadVideoWithPoster(maya.UploadPhoto())
	maya.CreateEntryWithMedia(apitest.Today, api.VisibilityPrivate, video.ID)

	runCleanupAfter(t, maya.Server, 52*week)

	assert.Equal(t, listKeysOf(video), maya.Server.ListStoredKeys())
}

func TestCleanupWaitsForAnAttachmentInProgress(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	server, photo := maya.Server, maya.UploadPhoto()

	require.NoError(t, database.RunTransaction(t.Context(), server.DB, func(tx *gorm.DB) error {
		require.NoError(t, media.RequirePhoto(tx, maya.ID, "avatarMediaId", photo.ID))
		runCleanupAfter(t, server, week)
		require.Eventually(t, func() bool {
			return server.DB.Exec("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'").RowsAffected > 0
		}, time.Minute, 20*time.Millisecond)
		return tx.Exec("UPDATE users SET avatar_media_id = ? WHERE id = ?", photo.ID, maya.ID).Error
	}))

	assert.Equal(t, listKeysOf(photo), server.ListStoredKeys())
}

func TestChunksAreDeletedOnceAssembled(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	upload := newVideoUpload(t, maya, 0)
	upload.SendChunk(0, 500).RequireStatus(http.StatusOK)

	video := apitest.Decode[api.Media](sendRemainder(upload, 500))

	assert.Equal(t, []string{video.ID.String() + "/content"}, maya.Server.ListStoredKeys())
}

func TestDeletingAnEntryDeletesItsFilesAndPosters(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	maya.CreateEntryWithMedia(apitest.Today, api.VisibilityPrivate, maya.UploadPhoto().ID, maya.UploadVideoWithPoster(maya.UploadPhoto()).ID)

	maya.Delete("/me/entries/" + apitest.Today).RequireStatus(http.StatusNoContent)

	assert.Empty(t, maya.Server.ListStoredKeys())
}

func TestEditingAnEntryDeletesOnlyTheRemovedFile(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	kept := maya.UploadPhoto()
	edit := apitest.BuildEditRequest(maya.CreateEntryWithMedia(apitest.Today, api.VisibilityPrivate, maya.UploadPhoto().ID, kept.ID))
	edit.MediaIds = &[]uuid.UUID{kept.ID}

	maya.SaveEntry(apitest.Today, edit)

	assert.Equal(t, listKeysOf(kept), maya.Server.ListStoredKeys())
}

func TestAFileStaysWhileAnythingRefersToIt(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	photo := maya.UploadPhoto()
	maya.CreateEntryWithMedia(apitest.Today, api.VisibilityPrivate, photo.ID)
	setAvatar(maya, &photo.ID).RequireStatus(http.StatusOK)

	maya.Delete("/me/entries/" + apitest.Today).RequireStatus(http.StatusNoContent)

	assert.Equal(t, listKeysOf(photo), maya.Server.ListStoredKeys())
}

func TestRemovingAnAvatarDeletesItsFile(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	setAvatar(maya, new(maya.UploadPhoto().ID)).RequireStatus(http.StatusOK)

	setAvatar(maya, nil).RequireStatus(http.StatusOK)

	assert.Empty(t, maya.Server.ListStoredKeys())
}

func TestDeletingAMessageDeletesItsFile(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	maya.Delete("/messages/" + sendPhotoMessage(maya).ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, maya.Server.ListStoredKeys())
}

func TestDeletingACommunityDeletesItsCover(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	maya.Delete("/communities/" + createCommunityWithCover(maya).ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, maya.Server.ListStoredKeys())
}

func TestErasureDeletesAllAndOnlyTheUsersMedia(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	maya, otherPhoto := server.CreateUser("maya"), server.CreateUser("iris").UploadPhoto()
	maya.CreateEntryWithMedia(apitest.Today, api.VisibilityPrivate, maya.UploadVideo().ID)
	setAvatar(maya, new(maya.UploadPhoto().ID)).RequireStatus(http.StatusOK)
	createCommunityWithCover(maya)
	sendPhotoMessage(maya)
	newVideoUpload(t, maya, 0).SendChunk(0, 500).RequireStatus(http.StatusOK)

	require.NoError(t, server.Services.Media.EraseUserMedia(t.Context(), maya.ID))

	assert.Equal(t, listKeysOf(otherPhoto), server.ListStoredKeys())
}

func TestEveryTableThatRefersToMediaReleasesIt(t *testing.T) {
	t.Parallel()
	db := apitest.NewServer(t).DB
	var referringTables, triggerTables, viewTables []string

	require.NoError(t, db.Raw("SELECT conrelid::regclass::text FROM pg_constraint WHERE confrelid = 'media'::regclass").Scan(&referringTables).Error)
	require.NoError(t, db.Raw("SELECT tgrelid::regclass::text FROM pg_trigger WHERE tgname = 'release_media'").Scan(&triggerTables).Error)
	require.NoError(t, db.Raw("SELECT table_name FROM information_schema.view_table_usage WHERE view_name = 'media_references'").Scan(&viewTables).Error)

	require.NotEmpty(t, referringTables)
	assert.ElementsMatch(t, referringTables, triggerTables)
	assert.ElementsMatch(t, referringTables, viewTables)
}
