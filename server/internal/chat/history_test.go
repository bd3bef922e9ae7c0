package chat_test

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
)

func TestHistoryPagesInBothDirections(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)
	for _, text := range []string{"a", "b", "c"} {
		maya.socket.SendText(chatID, text)
	}

	for query, expected := range map[string]struct {
		texts      []string
		nextCursor *string
	}{
		"limit=2":          {[]string{"c", "b"}, new("2")},
		"limit=2&before=2": {[]string{"a"}, nil},
		"limit=2&after=0":  {[]string{"a", "b"}, new("2")},
		"limit=2&after=2":  {[]string{"c"}, nil},
		"after=3":          {[]string{}, nil},
	} {
		page := jon.listMessages(chatID, query)

		assert.Equal(t, expected.texts, extractTexts(page.Results), query)
		assert.Equal(t, expected.nextCursor, page.NextCursor, query)
	}
}

func TestHistoryRefusesBeforeCombinedWithAfter(t *testing.T) {
	t.Parallel()
	maya, _, chatID := startConversation(t)

	maya.Get(formatChatPath(chatID) + "/messages?before=5&after=1").RequireInvalidField("after")
}

func TestDeletedMessageLeavesHistoryPreviewAndUnreadCount(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)
	kept, deleted := maya.socket.SendText(chatID, "Kept"), maya.socket.SendText(chatID, "Deleted")

	maya.deleteMessage(deleted).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"Kept"}, jon.listHistoryTexts(chatID))
	assert.Equal(t, &kept, jon.listConversations()[0].LastMessage)
	assert.Equal(t, 1, jon.listConversations()[0].UnreadCount)
}

func TestRepeatedDeletionIsAnnouncedOnce(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)
	sent := maya.socket.SendText(chatID, "Deleted")

	maya.deleteMessage(sent).RequireStatus(http.StatusNoContent)
	maya.deleteMessage(sent).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []api.MessageDeletedEvent{{ChatID: chatID, MessageID: sent.ID}},
		apitest.ListEvents[api.MessageDeletedEvent](jon.socket, event.ChatMessageDeleted))
}

func TestDeletionErasesTextAndPhoto(t *testing.T) {
	t.Parallel()
	maya, _, chatID := startConversation(t)
	textMessage := maya.socket.SendText(chatID, "Deleted")
	photoMessage := maya.socket.SendMessage(buildPhotoMessage(chatID, maya.UploadPhoto()))

	maya.deleteMessage(textMessage).RequireStatus(http.StatusNoContent)
	maya.deleteMessage(photoMessage).RequireStatus(http.StatusNoContent)
	maya.Server.WaitForJobs()

	stored := model.Message{ID: textMessage.ID}
	require.NoError(t, maya.Server.DB.Take(&stored).Error)
	assert.Nil(t, stored.TextCiphertext)
	assert.Empty(t, maya.Server.ListStoredKeys())
}

func TestReplayDoesNotRestoreADeletedMessage(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)
	request := apitest.BuildTextMessage(chatID, "Deleted")
	maya.deleteMessage(maya.socket.SendMessage(request)).RequireStatus(http.StatusNoContent)

	refusal := maya.socket.RequireRefusal("chat:send", request, api.ProblemCodeNotFound)

	assert.Equal(t, new("clientId"), refusal.Field)
	assert.Empty(t, jon.listHistoryTexts(chatID))
}

func TestRecipientCannotDeleteAMessage(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)

	jon.deleteMessage(maya.socket.SendText(chatID, "Kept")).RequireStatus(http.StatusForbidden)
	jon.deleteMessage(api.Message{ID: uuid.New()}).RequireStatus(http.StatusNotFound)

	assert.Equal(t, []string{"Kept"}, jon.listHistoryTexts(chatID))
}
