package notification_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"threefold/server/api"
	"threefold/server/internal/apitest"
	"threefold/server/internal/event"
)

func getPrefs(user *apitest.Client) api.NotificationPrefs {
	return apitest.Decode[api.NotificationPrefs](user.Get("/me/notification-prefs"))
}

func TestEveryPreferenceStartsOn(t *testing.T) {
	t.Parallel()

	prefs := getPrefs(apitest.NewServer(t).CreateUser("maya"))

	assert.Equal(t, api.NotificationPrefs{
		Follow: true, Like: true, Comment: true, Message: true, Community: true, News: true, UpdatedAt: prefs.UpdatedAt,
	}, prefs)
}

func TestConcurrentPreferenceChangesDoNotUndoEachOther(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	var changes sync.WaitGroup
	for _, name := range []string{"follow", "like", "comment", "message", "community"} {
		changes.Go(func() { maya.DisablePreference(name) })
	}
	changes.Wait()

	prefs := getPrefs(maya)
	assert.Equal(t, api.NotificationPrefs{News: true, UpdatedAt: prefs.UpdatedAt}, prefs)
}

func TestPreferenceChangeReachesADeviceInAnotherProcess(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone := server.CreateUser("maya")
	tabletSocket := server.StartPeer().SignIn(phone.Email).OpenSocket()

	phone.DisablePreference("follow")

	assert.Equal(t, []api.NotificationPrefs{getPrefs(phone)}, apitest.WaitForEvents[api.NotificationPrefs](tabletSocket, event.PrefsUpdated, 1))
}

func TestLikesTurnedOffGiveNoItemEventOrPush(t *testing.T) {
	t.Parallel()
	maya, jon, entry := createPublicEntry(t)
	maya.RegisterPushToken()
	maya.DisablePreference("like")
	socket := maya.OpenSocket()

	jon.Like(entry)
	jon.Comment(entry, "Lovely")
	maya.Server.WaitForJobs()

	assert.Equal(t, []string{"commented on your entry"}, listSummaries(maya))
	assert.Len(t, apitest.ListEvents[api.Notification](socket, event.NotificationNew), 1)
	assert.Len(t, apitest.ListEvents[api.PushMessage](socket, event.PushMessage), 1)
}

func TestFollowRequestsFollowTheFollowPreference(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	maya := server.CreatePrivateUser("maya")
	maya.DisablePreference("follow")

	server.CreateUser("jon").Follow(maya)

	assert.Equal(t, api.Badges{FollowRequestCount: 1}, maya.GetBadges())
}

func TestCommentsFollowTheCommentPreference(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := server.CreateUser("maya")
	author.DisablePreference("comment")

	server.CreateUser("jon").Comment(author.CreateEntry(apitest.Today, api.VisibilityPublic), "Lovely")

	assert.Empty(t, author.ListNotifications())
}
