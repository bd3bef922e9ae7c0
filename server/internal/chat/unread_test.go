package chat_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
	"threefold/server/internal/event"
)

func TestOwnMessagesAreNotUnread(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)

	maya.socket.SendText(chatID, "Hello")

	assert.Zero(t, maya.GetBadges())
	assert.Equal(t, api.Badges{UnreadConversationMessageCount: 1, UnreadNotificationCount: 1}, jon.GetBadges())
}

func TestUnreadCountStopsAt100(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)
	ada := maya.Server.CreateUser("ada")

	for range 105 {
		maya.socket.SendText(chatID, "Hello")
	}
	ada.OpenSocket().SendText(ada.OpenConversation(jon.Client), "Hello")

	assert.Equal(t, 100, jon.getChat(chatID).UnreadCount)
	assert.Equal(t, 100, jon.GetBadges().UnreadConversationMessageCount)
}

func TestReadingOnOneDeviceClearsTheCountOnAnother(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)
	sent := maya.socket.SendText(chatID, "Hello")
	tabletSocket := jon.Server.SignIn(jon.Email).OpenSocket()

	jon.socket.MarkChatRead(chatID, sent.SequenceNumber)

	assert.Equal(t, []api.ChatUnreadEvent{{ChatID: chatID}}, apitest.ListEvents[api.ChatUnreadEvent](tabletSocket, event.ChatUnread))
}

func TestReadPositionNeverMovesBack(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)
	for range 3 {
		maya.socket.SendText(chatID, "Hello")
	}
	jon.socket.MarkChatRead(chatID, 2)

	assert.Equal(t, 1, jon.socket.MarkChatRead(chatID, 1).UnreadCount)
}

func TestReadPositionDoesNotCoverFutureMessages(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)
	jon.socket.MarkChatRead(chatID, 1000)

	maya.socket.SendText(chatID, "Hello")

	assert.Equal(t, 1, jon.getChat(chatID).UnreadCount)
}

func TestChatHasAtMostOneUnreadNotification(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)

	for range 3 {
		maya.socket.SendText(chatID, "Hello")
	}

	notifications := jon.ListNotifications()
	require.Len(t, notifications, 1)
	assert.Equal(t, api.NotificationTypeMessage, notifications[0].Type)
	assert.Equal(t, chatID, notifications[0].TargetID)
	assert.Equal(t, notifications, apitest.ListEvents[api.Notification](jon.socket, event.NotificationNew))
}

func TestReadingTheChatClearsItsNotification(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)

	jon.socket.MarkChatRead(chatID, maya.socket.SendText(chatID, "Hello").SequenceNumber)

	assert.Zero(t, jon.GetBadges())
}

func TestMessageAfterReadingReplacesTheNotification(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)
	jon.socket.MarkChatRead(chatID, maya.socket.SendText(chatID, "First").SequenceNumber)

	maya.socket.SendText(chatID, "Second")

	events := apitest.ListEvents[api.Notification](jon.socket, event.NotificationNew)
	require.Len(t, events, 2)
	assert.NotEqual(t, events[0].ID, events[1].ID)
	assert.Equal(t, events[1:], jon.ListNotifications())
}

func TestOwnReplyDoesNotRepeatANotificationThatWasRead(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)
	maya.socket.SendText(chatID, "First")
	maya.socket.SendText(chatID, "Second")
	jon.Post("/notifications/read", api.MarkNotificationsReadRequest{}).RequireStatus(http.StatusNoContent)

	jon.socket.SendText(chatID, "Reply")

	assert.Zero(t, jon.GetBadges().UnreadNotificationCount)
}

func TestNotificationOfADeletedMessageDoesNotSuppressTheNext(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)
	maya.deleteMessage(maya.socket.SendText(chatID, "Deleted")).RequireStatus(http.StatusNoContent)
	require.Empty(t, jon.ListNotifications())

	maya.socket.SendText(chatID, "Next")

	assert.Len(t, jon.ListNotifications(), 1)
}

func TestDeletingTheNotifiedMessageKeepsTheNotificationOfLaterOnes(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)
	notifiedMessage := maya.socket.SendText(chatID, "First")
	maya.socket.SendText(chatID, "Second")

	maya.deleteMessage(notifiedMessage).RequireStatus(http.StatusNoContent)

	assert.Len(t, jon.ListNotifications(), 1)
}

func TestMutedChatCountsUnreadMessagesWithoutNotifying(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)
	require.True(t, apitest.Decode[api.Chat](jon.Patch(formatChatPath(chatID), api.UpdateChatRequest{IsMuted: true})).IsMuted)

	maya.socket.SendText(chatID, "Hello")

	assert.Equal(t, api.Badges{UnreadConversationMessageCount: 1}, jon.GetBadges())
	assert.True(t, lo.FirstOrEmpty(jon.listConversations()).IsMuted)
	assert.False(t, maya.getChat(chatID).IsMuted)
}

func TestTurningMessageNotificationsOffKeepsUnreadCounts(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)
	jon.DisablePreference("message")

	maya.socket.SendText(chatID, "Hello")

	assert.Equal(t, api.Badges{UnreadConversationMessageCount: 1}, jon.GetBadges())
}
