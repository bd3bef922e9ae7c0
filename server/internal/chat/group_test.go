package chat_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
	"threefold/server/internal/event"
	"threefold/server/internal/model"
)

func startGroup(t *testing.T) (leader, jon, ada device, community api.Community) {
	server := apitest.NewServer(t)
	leader, jon, ada = connectDevice(server.CreateUser("maya")), connectDevice(server.CreateUser("jon")), connectDevice(server.CreateUser("ada"))
	community = leader.CreateCommunity("Sunday Choir", api.JoinModeOpen)
	jon.Join(community)
	ada.Join(community)
	return leader, jon, ada, community
}

func TestGroupMessageReachesEveryMemberAndNobodyElse(t *testing.T) {
	t.Parallel()
	leader, jon, ada, community := startGroup(t)
	stranger := connectDevice(leader.Server.CreateUser("stranger"))

	jon.socket.SendText(community.ChatGroupID, "Hello")

	for _, member := range []device{leader, jon, ada} {
		assert.Equal(t, []string{"Hello"}, member.listReceivedTexts())
	}
	assert.Empty(t, stranger.listReceivedTexts())
	assert.Equal(t, api.Chat{ID: community.ChatGroupID, CommunityID: &community.ID, UnreadCount: 1}, ada.getChat(community.ChatGroupID))
}

func TestNewMemberSeesTheWholeHistoryAsRead(t *testing.T) {
	t.Parallel()
	leader, _, _, community := startGroup(t)
	leader.socket.SendText(community.ChatGroupID, "Earlier")
	ben := connectDevice(leader.Server.CreateUser("ben"))

	ben.Join(community)

	assert.Equal(t, []string{"Earlier"}, ben.listHistoryTexts(community.ChatGroupID))
	assert.Zero(t, ben.GetBadges())
}

func TestRemovalStopsDeliveryToAnOpenSocket(t *testing.T) {
	t.Parallel()
	leader, jon, _, community := startGroup(t)
	jon.socket.JoinChat(community.ChatGroupID)
	leader.socket.SendText(community.ChatGroupID, "Before")
	leader.Server.WaitForJobs()

	leader.Delete("/communities/" + community.ID.String() + "/members/" + jon.ID.String()).RequireStatus(http.StatusNoContent)
	leader.socket.SendText(community.ChatGroupID, "After")

	assert.Equal(t, []string{"Before"}, jon.listReceivedTexts())
	assert.Zero(t, jon.GetBadges())
	jon.requireChatRefusal(community.ChatGroupID, http.StatusForbidden, api.ProblemCodeForbidden)
}

func TestMembersWithABlockSeeNothingOfEachOther(t *testing.T) {
	t.Parallel()
	leader, jon, ada, community := startGroup(t)
	jon.Block(ada.Client)

	jon.socket.SendText(community.ChatGroupID, "From Jon")
	ada.socket.SendText(community.ChatGroupID, "From Ada")
	leader.Server.WaitForJobs()

	assert.Equal(t, []string{"From Jon", "From Ada"}, leader.listReceivedTexts())
	for ownText, member := range map[string]device{"From Jon": jon, "From Ada": ada} {
		assert.Equal(t, []string{ownText}, member.listReceivedTexts())
		assert.Equal(t, []string{ownText}, member.listHistoryTexts(community.ChatGroupID))
		assert.Zero(t, member.GetBadges())
	}
}

func TestOnlyLeaderAndColeaderDeleteAnotherMembersMessage(t *testing.T) {
	t.Parallel()
	leader, jon, ada, community := startGroup(t)
	first, second := jon.socket.SendText(community.ChatGroupID, "First"), jon.socket.SendText(community.ChatGroupID, "Second")
	ada.deleteMessage(first).RequireStatus(http.StatusForbidden)
	leader.SetRole(community, ada.Client, api.RoleColeader)

	ada.deleteMessage(first).RequireStatus(http.StatusNoContent)
	leader.deleteMessage(second).RequireStatus(http.StatusNoContent)

	assert.Empty(t, jon.listHistoryTexts(community.ChatGroupID))
	assert.Len(t, apitest.ListEvents[api.MessageDeletedEvent](jon.socket, event.ChatMessageDeleted), 2)
}

func TestGroupMessagesGiveEachMemberOneNotification(t *testing.T) {
	t.Parallel()
	_, jon, ada, community := startGroup(t)

	for range 2 {
		jon.socket.SendText(community.ChatGroupID, "Hello")
		jon.Server.WaitForJobs()
	}

	notifications := apitest.ListEvents[api.Notification](ada.socket, event.NotificationNew)
	require.Len(t, notifications, 1)
	assert.Equal(t, api.NotificationTypeCommunity, notifications[0].Type)
	assert.Equal(t, "sent a message in Sunday Choir", notifications[0].Summary)
	assert.Equal(t, api.Badges{UnreadCommunityMessageCount: 2, UnreadNotificationCount: 1}, ada.GetBadges())
	assert.Zero(t, jon.GetBadges())
}

func TestGroupNotificationsFollowTheCommunityPreference(t *testing.T) {
	t.Parallel()
	leader, jon, ada, community := startGroup(t)
	jon.DisablePreference("community")
	ada.DisablePreference("message")

	leader.socket.SendText(community.ChatGroupID, "Hello")
	leader.Server.WaitForJobs()

	assert.Empty(t, jon.ListNotifications())
	assert.Len(t, ada.ListNotifications(), 1)
}

func TestMemberWhoReadsAtOnceKeepsNoUnreadNotification(t *testing.T) {
	t.Parallel()
	leader, jon, _, community := startGroup(t)

	jon.socket.MarkChatRead(community.ChatGroupID, leader.socket.SendText(community.ChatGroupID, "Hello").SequenceNumber)
	leader.Server.WaitForJobs()

	assert.Zero(t, jon.GetBadges())
}

func TestSendingWritesOneJobAndNoRowPerRecipient(t *testing.T) {
	t.Parallel()
	leader, _, _, community := startGroup(t)
	server, proxy := startPeerBehindRedisProxy(t, leader.Server)
	leader.Server.Stop()
	// Without Redis no job runs.
	proxy.Disable()
	defer proxy.Enable()
	socket := leader.WithServer(server).OpenSocket()

	for range 3 {
		socket.SendText(community.ChatGroupID, "Hello")
	}

	var jobCount, notificationCount int64
	require.NoError(t, server.DB.Model(&model.PendingJob{}).Count(&jobCount).Error)
	require.NoError(t, server.DB.Model(&model.Notification{}).Count(&notificationCount).Error)
	assert.EqualValues(t, 1, jobCount)
	assert.Zero(t, notificationCount)
}
