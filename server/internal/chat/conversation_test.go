package chat_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
)

func requestConversation(user *apitest.Client, peerID uuid.UUID) *apitest.Response {
	return user.Post("/conversations", api.OpenConversationRequest{UserID: peerID})
}

func (d device) requireChatRefusal(chatID uuid.UUID, expectedStatus int, expectedCode api.ProblemCode) {
	d.Get(formatChatPath(chatID)).RequireProblem(expectedStatus, expectedCode)
	d.Get(formatChatPath(chatID)+"/messages").RequireProblem(expectedStatus, expectedCode)
	d.Patch(formatChatPath(chatID), api.UpdateChatRequest{IsMuted: true}).RequireProblem(expectedStatus, expectedCode)
	d.socket.RequireRefusal("chat:join", api.ChatJoinRequest{ChatID: chatID}, expectedCode)
	d.socket.RequireRefusal("chat:read", api.ChatReadRequest{ChatID: chatID}, expectedCode)
	d.socket.RequireRefusal("chat:send", apitest.BuildTextMessage(chatID, "Hello"), expectedCode)
}

func TestConcurrentOpensFromBothSidesGiveOneConversation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	users := []*apitest.Client{server.CreateUser("maya"), server.CreateUser("jon")}

	chatIDs := parallel.Times(8, func(index int) uuid.UUID { return users[index%2].OpenConversation(users[1-index%2]) })

	assert.Len(t, lo.Uniq(chatIDs), 1)
}

func TestConversationNeedsAnotherExistingUser(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")

	requestConversation(maya, maya.ID).RequireProblem(http.StatusForbidden, api.ProblemCodeCannotMessage)
	requestConversation(maya, uuid.New()).RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
}

func TestOnlyFollowersAndFolloweesCanStartWithAPrivateAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	maya := server.CreatePrivateUser("maya")
	stranger, requester := server.CreateUser("stranger"), server.CreateUser("requester")
	follower, followee := server.CreateUser("follower"), server.CreateUser("followee")
	requester.Follow(maya)
	follower.FollowApproved(maya)
	maya.Follow(followee)

	requestConversation(stranger, maya.ID).RequireProblem(http.StatusForbidden, api.ProblemCodeCannotMessage)
	requestConversation(requester, maya.ID).RequireProblem(http.StatusForbidden, api.ProblemCodeCannotMessage)
	requestConversation(follower, maya.ID).RequireStatus(http.StatusOK)
	requestConversation(followee, maya.ID).RequireStatus(http.StatusOK)
}

func TestStrangerCanWriteToAPrivateAccountOnlyAfterItsFirstMessage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	maya, stranger := connectDevice(server.CreatePrivateUser("maya")), connectDevice(server.CreateUser("stranger"))
	chatID := maya.OpenConversation(stranger.Client)
	stranger.socket.RequireRefusal("chat:send", apitest.BuildTextMessage(chatID, "First"), api.ProblemCodeCannotMessage)

	maya.socket.SendText(chatID, "Hello")
	stranger.socket.SendText(chatID, "Reply")

	assert.Equal(t, []string{"Hello", "Reply"}, maya.listHistoryTexts(chatID))
}

func TestConversationsWithAMessageAreListedMostRecentFirst(t *testing.T) {
	t.Parallel()
	maya, _, jonChatID := startConversation(t)
	maya.socket.SendText(jonChatID, "Oldest")
	for _, handle := range []string{"ada", "ben"} {
		maya.socket.SendText(maya.OpenConversation(maya.Server.CreateUser(handle)), "Hello")
	}
	maya.OpenConversation(maya.Server.CreateUser("empty"))
	newest := maya.socket.SendText(jonChatID, "Newest")

	conversations := maya.listConversations()

	handles := lo.Map(conversations, func(conversation api.Conversation, _ int) string { return conversation.Peer.Handle })
	require.Equal(t, []string{"jon", "ben", "ada"}, handles)
	assert.Equal(t, &newest, conversations[0].LastMessage)
}

func TestJoinReturnsTheChatWithItsPeer(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)
	sent := maya.socket.SendText(chatID, "Hello")

	assert.Equal(t, api.Chat{ID: chatID, Peer: &sent.Sender, UnreadCount: 1}, jon.socket.JoinChat(chatID))
}

func TestChatIsForbiddenToAThirdUser(t *testing.T) {
	t.Parallel()
	maya, _, chatID := startConversation(t)

	connectDevice(maya.Server.CreateUser("ada")).requireChatRefusal(chatID, http.StatusForbidden, api.ProblemCodeForbidden)
}

func TestUnknownChatIsNotFound(t *testing.T) {
	t.Parallel()
	maya := connectDevice(apitest.NewServer(t).CreateUser("maya"))

	maya.requireChatRefusal(uuid.New(), http.StatusNotFound, api.ProblemCodeNotFound)
}

func TestBlockHidesTheConversationFromBothOpenSockets(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)
	maya.socket.SendText(chatID, "Hello")
	jon.socket.SendText(chatID, "Reply")

	maya.Block(jon.Client)

	for _, user := range []device{maya, jon} {
		user.requireChatRefusal(chatID, http.StatusForbidden, api.ProblemCodeForbidden)
		assert.Empty(t, user.listConversations())
		assert.Zero(t, user.GetBadges())
	}
	requestConversation(jon.Client, maya.ID).RequireProblem(http.StatusForbidden, api.ProblemCodeForbidden)
}

func TestSuspensionHidesTheConversation(t *testing.T) {
	t.Parallel()
	maya, jon, chatID := startConversation(t)
	jon.socket.SendText(chatID, "Hello")

	maya.Server.SuspendUser(jon.Client)

	maya.requireChatRefusal(chatID, http.StatusForbidden, api.ProblemCodeForbidden)
	assert.Empty(t, maya.listConversations())
	assert.Zero(t, maya.GetBadges())
}
