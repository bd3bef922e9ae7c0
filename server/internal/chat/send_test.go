package chat_test

import (
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
	"threefold/server/internal/event"
	"threefold/server/internal/model"
)

func TestMessageReachesTheRecipientWithAnUnreadCount(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)

	sent := maya.socket.SendText(chatID, "  Thank you 🙏\n")

	assert.Equal(t, "Thank you 🙏", *sent.Text)
	assert.Equal(t, "maya", sent.Sender.Handle)
	assert.Equal(t, []api.Message{sent}, apitest.ListEvents[api.Message](jon.socket, event.ChatMessage))
	assert.Equal(t, []api.ChatUnreadEvent{{ChatID: chatID, UnreadCount: 1}}, apitest.ListEvents[api.ChatUnreadEvent](jon.socket, event.ChatUnread))
	assert.Equal(t, []api.Message{sent}, jon.listMessages(chatID, "").Results)
}

func TestMessageReachesTheSendersOtherDeviceAndNoThirdUser(t *testing.T) {
	t.Parallel()
	maya, _, chatID := startConversation(t)
	tablet, ada := connectDevice(maya.Server.SignIn(maya.Email)), connectDevice(maya.Server.CreateUser("ada"))

	maya.socket.SendText(chatID, "Hello")

	assert.Equal(t, []string{"Hello"}, tablet.listReceivedTexts())
	assert.Empty(t, ada.listReceivedTexts())
}

func TestMessageTextIsEncryptedAtRest(t *testing.T) {
	t.Parallel()
	maya, _, chatID := startConversation(t)

	maya.socket.SendText(chatID, "plaintext marker")

	var stored model.Message
	require.NoError(t, maya.Server.DB.Take(&stored).Error)
	assert.NotEmpty(t, stored.TextCiphertext)
	assert.NotContains(t, string(stored.TextCiphertext), "plaintext marker")
}

func TestReplayAfterRestartReturnsTheStoredMessage(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)
	request := apitest.BuildTextMessage(chatID, "Once")
	sent := maya.socket.SendMessage(request)
	maya.Server.Stop()
	restarted := maya.Server.StartPeer()
	jon = connectDevice(jon.WithServer(restarted))

	replayed := maya.WithServer(restarted).OpenSocket().SendMessage(request)

	assert.Equal(t, sent, replayed)
	assert.Empty(t, jon.listReceivedTexts())
	assert.Equal(t, []string{"Once"}, jon.listHistoryTexts(chatID))
}

func TestConcurrentReplaysAreDeliveredOnce(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)
	request := apitest.BuildTextMessage(chatID, "Once")

	var sends sync.WaitGroup
	for range 16 {
		sends.Go(func() { assert.EqualValues(t, 1, maya.socket.SendMessage(request).SequenceNumber) })
	}
	sends.Wait()

	assert.Equal(t, []string{"Once"}, jon.listReceivedTexts())
}

func TestClientIDOfAnotherChatIsRefused(t *testing.T) {
	t.Parallel()
	maya, _, chatID := startConversation(t)
	request := apitest.BuildTextMessage(chatID, "Hello")
	maya.socket.SendMessage(request)
	request.ChatID = maya.OpenConversation(maya.Server.CreateUser("ada"))

	refusal := maya.socket.RequireRefusal("chat:send", request, api.ProblemCodeInvalidInput)

	assert.Equal(t, "clientId", *refusal.Field)
}

func TestConcurrentSendsArriveInSequence(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)

	var sends sync.WaitGroup
	for index := range 20 {
		sends.Go(func() { maya.socket.SendText(chatID, fmt.Sprint("maya ", index)) })
		sends.Go(func() { jon.socket.SendText(chatID, fmt.Sprint("jon ", index)) })
	}
	sends.Wait()

	require.Len(t, jon.listReceivedTexts(), 40)
	assert.Equal(t, jon.listHistoryTexts(chatID), jon.listReceivedTexts())
}

func TestMessageHolds2000CodePoints(t *testing.T) {
	t.Parallel()
	maya, _, chatID := startConversation(t)
	text := strings.Repeat("🙏", 2000)

	assert.Equal(t, text, *maya.socket.SendText(chatID, text).Text)
	refusal := maya.socket.RequireRefusal("chat:send", apitest.BuildTextMessage(chatID, text+"!"), api.ProblemCodeInvalidInput)
	assert.Contains(t, refusal.Detail, "2000")
}

func TestInvalidMessageIsRefusedWithItsField(t *testing.T) {
	t.Parallel()
	maya, _, chatID := startConversation(t)

	for name, testCase := range map[string]struct {
		request       api.ChatSendRequest
		expectedField string
	}{
		"no content":      {api.ChatSendRequest{}, "text"},
		"text and photo":  {api.ChatSendRequest{Text: new("Hello"), MediaID: new(uuid.New())}, "text"},
		"blank text":      {api.ChatSendRequest{Text: new(" \n\u200b")}, "text"},
		"NUL":             {api.ChatSendRequest{Text: new("a\x00")}, "text"},
		"photo as thanks": {api.ChatSendRequest{MediaID: new(uuid.New()), IsThanks: new(true)}, "isThanks"},
	} {
		testCase.request.ChatID, testCase.request.ClientID = chatID, uuid.New()

		refusal := maya.socket.RequireRefusal("chat:send", testCase.request, api.ProblemCodeInvalidInput)

		assert.Equal(t, testCase.expectedField, *refusal.Field, name)
	}
}

func TestThanksFlagIsStored(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)
	request := apitest.BuildTextMessage(chatID, "Jon drove me home")
	request.IsThanks = new(true)

	maya.socket.SendMessage(request)

	assert.True(t, jon.listMessages(chatID, "").Results[0].IsThanks)
}

func buildPhotoMessage(chatID uuid.UUID, photo api.Media) api.ChatSendRequest {
	return api.ChatSendRequest{ChatID: chatID, ClientID: uuid.New(), MediaID: &photo.ID}
}

func TestPhotoIsVisibleToMembersOnly(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)
	photo := maya.UploadPhoto()

	sent := maya.socket.SendMessage(buildPhotoMessage(chatID, photo))

	assert.Equal(t, &photo, sent.Media)
	assert.Equal(t, &sent, jon.listConversations()[0].LastMessage)
	jon.Get(photo.URL).RequireStatus(http.StatusOK)
	maya.Server.CreateUser("ada").Get(photo.URL).RequireStatus(http.StatusForbidden)
}

func TestOnlyTheSendersOwnPhotoCanBeSent(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)

	for _, attachment := range []api.Media{jon.UploadPhoto(), maya.UploadVideo(), {ID: uuid.New()}} {
		maya.socket.RequireRefusal("chat:send", buildPhotoMessage(chatID, attachment), api.ProblemCodeMediaUnavailable)
	}
}

func TestRefusedMessageDoesNotFailConcurrentSends(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)

	var sends sync.WaitGroup
	for range 16 {
		sends.Go(func() { maya.socket.SendText(chatID, "Hello") })
		sends.Go(func() {
			jon.socket.RequireRefusal("chat:send", buildPhotoMessage(chatID, api.Media{ID: uuid.New()}), api.ProblemCodeMediaUnavailable)
		})
	}
	sends.Wait()

	assert.Len(t, jon.listHistoryTexts(chatID), 16)
}
