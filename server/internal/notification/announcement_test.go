package notification_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
	"threefold/server/internal/event"
	"threefold/server/internal/model"
)

func sendAnnouncement(t *testing.T, server *apitest.Server) api.Announcement {
	announcement, err := server.Services.Notifications.SendAnnouncement(t.Context(), "Memories are here", "See an entry from a year ago.")
	require.NoError(t, err)
	server.WaitForJobs()
	return announcement
}

func countNotifications(t *testing.T, server *apitest.Server) (rowCount int64) {
	require.NoError(t, server.DB.Model(&model.Notification{}).Count(&rowCount).Error)
	return rowCount
}

func TestAnnouncementIsListedPushedAndReadable(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	maya.RegisterPushToken()
	socket := maya.OpenSocket()

	announcement := sendAnnouncement(t, maya.Server)

	notification := maya.ListNotifications()[0]
	assert.Equal(t, api.NotificationTypeNews, notification.Type)
	assert.Nil(t, notification.Actor)
	assert.Equal(t, announcement.Title, apitest.ListEvents[api.PushMessage](socket, event.PushMessage)[0].Body)
	assert.Equal(t, announcement, apitest.Decode[api.Announcement](maya.Get("/announcements/"+notification.TargetID.String())))
}

func TestAnnouncementFollowsTheNewsPreference(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	maya.DisablePreference("news")

	sendAnnouncement(t, maya.Server)

	assert.Empty(t, maya.ListNotifications())
}

func TestInterruptedDeliveryResumesAndNotifiesEachUserOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	announcement := model.Announcement{ID: uuid.New(), Title: "Title", Body: "Body"}
	require.NoError(t, server.DB.Create(&announcement).Error)
	require.NoError(t, server.DB.Exec(`INSERT INTO users (id, handle, created_at)
		SELECT CAST(lpad(to_hex(n), 32, '0') AS uuid), 'user' || n, now() FROM generate_series(1, 1200) n`).Error)
	// The user with the hexadecimal id 300 is in the second batch.
	require.NoError(t, server.DB.Exec(`ALTER TABLE notifications
		ADD CONSTRAINT injected_failure CHECK (user_id <> '00000000-0000-0000-0000-000000000300')`).Error)
	require.Error(t, server.Services.Notifications.DeliverAnnouncement(t.Context(), announcement.ID))
	require.EqualValues(t, 500, countNotifications(t, server))
	require.NoError(t, server.DB.Exec("ALTER TABLE notifications DROP CONSTRAINT injected_failure").Error)

	require.NoError(t, server.Services.Notifications.DeliverAnnouncement(t.Context(), announcement.ID))

	assert.EqualValues(t, 1200, countNotifications(t, server))
}

func TestAnnouncementWithBlankTitleOrLongBodyIsRefused(t *testing.T) {
	t.Parallel()

	_, err := apitest.NewServer(t).Services.Notifications.SendAnnouncement(t.Context(), " ", strings.Repeat("a", 4001))

	require.ErrorContains(t, err, "title: must have 1 to 100 characters")
	require.ErrorContains(t, err, "body: must have 1 to 4000 characters")
}

func TestUnknownAnnouncementIsNotFound(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).CreateUser("maya").Get("/announcements/" + uuid.NewString()).RequireStatus(http.StatusNotFound)
}
