package notification_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
	"threefold/server/internal/event"
	"threefold/server/internal/model"
	"threefold/server/internal/problem"
)

func listPushMessages(device *apitest.Client) []api.PushMessage {
	return apitest.Decode[api.PushMessageList](device.Get("/me/push-messages")).Results
}

func registerFixedToken(device *apitest.Client) {
	device.Put("/me/push-token", api.PushTokenRequest{Token: "install-1"}).RequireStatus(http.StatusNoContent)
}

func TestPushHoldsNoEntryOrCommentText(t *testing.T) {
	t.Parallel()
	maya, jon, entry := createPublicEntry(t)
	maya.RegisterPushToken()
	socket := maya.OpenSocket()

	jon.Comment(entry, "comment marker")

	notification := maya.ListNotifications()[0]
	expected := []api.PushMessage{{
		NotificationID: notification.ID,
		Action:         api.NotificationActionCommented,
		TargetID:       entry.ID,
		Title:          "Jon",
		Body:           "commented on your entry",
		CreatedAt:      notification.CreatedAt,
	}}
	assert.Equal(t, expected, apitest.WaitForEvents[api.PushMessage](socket, event.PushMessage, 1))
	assert.Equal(t, expected, listPushMessages(maya))
}

func TestPushHoldsNoMessageText(t *testing.T) {
	t.Parallel()
	maya, jon, _ := createPublicEntry(t)
	maya.RegisterPushToken()
	socket := maya.OpenSocket()

	jon.OpenSocket().SendText(jon.OpenConversation(maya), "message marker")

	push := apitest.WaitForEvents[api.PushMessage](socket, event.PushMessage, 1)[0]
	assert.Equal(t, "Jon sent you a message", push.Title+" "+push.Body)
}

func TestPushReachesOnlyRegisteredDevices(t *testing.T) {
	t.Parallel()
	phone, jon, entry := createPublicEntry(t)
	tablet := phone.Server.SignIn(phone.Email)
	phone.RegisterPushToken()
	tablet.RegisterPushToken()
	tablet.Delete("/me/push-token").RequireStatus(http.StatusNoContent)
	phoneSocket, tabletSocket := phone.OpenSocket(), tablet.OpenSocket()

	jon.Like(entry)
	phone.Server.WaitForJobs()

	assert.Len(t, apitest.ListEvents[api.PushMessage](phoneSocket, event.PushMessage), 1)
	assert.Empty(t, apitest.ListEvents[api.PushMessage](tabletSocket, event.PushMessage))
	assert.Len(t, apitest.ListEvents[api.Notification](tabletSocket, event.NotificationNew), 1)
}

func TestPushJobChecksThePreferenceWhenItRuns(t *testing.T) {
	t.Parallel()
	maya, jon, entry := createPublicEntry(t)
	maya.RegisterPushToken()
	jon.Like(entry)
	maya.Server.WaitForJobs()
	var stored model.Notification
	require.NoError(t, maya.Server.DB.Take(&stored).Error)
	maya.DisablePreference("like")
	socket := maya.OpenSocket()

	require.NoError(t, maya.Server.Services.Notifications.PushBatch(t.Context(), stored.BatchID))

	assert.Empty(t, apitest.ListEvents[api.PushMessage](socket, event.PushMessage))
}

func TestPushListHoldsUnreadNotificationsSinceTheFirstRegistration(t *testing.T) {
	t.Parallel()
	maya, jon, entry := createPublicEntry(t)
	jon.Follow(maya)
	registerFixedToken(maya)
	jon.Like(entry)
	registerFixedToken(maya)

	pushes := listPushMessages(maya)
	markRead(maya, nil)

	require.Len(t, pushes, 1)
	assert.Equal(t, api.NotificationActionLiked, pushes[0].Action)
	assert.Empty(t, listPushMessages(maya))
}

func TestTokenMovesToTheAccountThatRegisteredItLast(t *testing.T) {
	t.Parallel()
	maya, jon, _ := createPublicEntry(t)
	registerFixedToken(maya)
	registerFixedToken(jon)

	jon.Follow(maya)
	maya.Follow(jon)

	assert.Empty(t, listPushMessages(maya))
	assert.Len(t, listPushMessages(jon), 1)
}

func TestRegistrationThatRacesASignOutCanBeRetried(t *testing.T) {
	t.Parallel()
	revokedSignInID := uuid.New()

	err := apitest.NewServer(t).Services.Notifications.RegisterPushToken(t.Context(), revokedSignInID, "token")

	assert.Equal(t, api.ProblemCodeUnavailable, problem.FromError(err).Code)
}
