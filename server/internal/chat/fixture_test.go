package chat_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"threefold/server/api"
	"threefold/server/internal/apitest"
	"threefold/server/internal/event"
)

// device is a signed-in user with an open socket.
type device struct {
	*apitest.Client
	socket *apitest.Socket
}

func connectDevice(client *apitest.Client) device {
	return device{Client: client, socket: client.OpenSocket()}
}

func startConversation(t *testing.T) (maya, jon device, chatID uuid.UUID) {
	server := apitest.NewServer(t)
	maya, jon = connectDevice(server.CreateUser("maya")), connectDevice(server.CreateUser("jon"))
	return maya, jon, maya.OpenConversation(jon.Client)
}

func formatChatPath(chatID uuid.UUID) string {
	return "/chats/" + chatID.String()
}

func (d device) getChat(chatID uuid.UUID) api.Chat {
	return apitest.Decode[api.Chat](d.Get(formatChatPath(chatID)))
}

func (d device) listMessages(chatID uuid.UUID, query string) api.MessagePage {
	return apitest.Decode[api.MessagePage](d.Get(formatChatPath(chatID) + "/messages?" + query))
}

func (d device) listHistoryTexts(chatID uuid.UUID) []string {
	return extractTexts(d.listMessages(chatID, "after=0&limit=100").Results)
}

func (d device) listReceivedTexts() []string {
	return extractTexts(apitest.ListEvents[api.Message](d.socket, event.ChatMessage))
}

func (d device) listConversations() []api.Conversation {
	return apitest.ListAll[api.Conversation](d.Client, "/conversations?limit=2")
}

func (d device) deleteMessage(message api.Message) *apitest.Response {
	return d.Delete("/messages/" + message.ID.String())
}

func extractTexts(messages []api.Message) []string {
	return lo.Map(messages, func(message api.Message, _ int) string { return lo.FromPtr(message.Text) })
}
