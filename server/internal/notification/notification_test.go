package notification_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
	"threefold/server/internal/event"
)

func createPublicEntry(t *testing.T) (author, reader *apitest.Client, entry api.Entry) {
	server := apitest.NewServer(t)
	author = server.CreateUser("maya")
	return author, server.CreateUser("jon"), author.CreateEntry(apitest.Today, api.VisibilityPublic, "entry marker")
}

func listSummaries(user *apitest.Client) []string {
	return lo.Map(user.ListNotifications(), func(notification api.Notification, _ int) string { return notification.Summary })
}

func markRead(user *apitest.Client, ids *[]uuid.UUID) {
	user.Post("/notifications/read", api.MarkNotificationsReadRequest{Ids: ids}).RequireStatus(http.StatusNoContent)
}

func TestLikeNotifiesTheAuthorInAnotherProcess(t *testing.T) {
	t.Parallel()
	maya, jon, entry := createPublicEntry(t)
	socket := maya.WithServer(maya.Server.StartPeer()).OpenSocket()

	jon.Like(entry)

	events := apitest.WaitForEvents[api.Notification](socket, event.NotificationNew, 1)
	require.Equal(t, maya.ListNotifications(), events)
	assert.Equal(t, api.NotificationTypeLike, events[0].Type)
	assert.Equal(t, "jon", events[0].Actor.Handle)
	assert.Equal(t, entry.ID, events[0].TargetID)
}

func TestCommentsAreListedNewestFirstAcrossPages(t *testing.T) {
	t.Parallel()
	maya, jon, entry := createPublicEntry(t)

	for index := range 5 {
		jon.Comment(entry, fmt.Sprint(index))
	}

	texts := lo.Map(apitest.ListAll[api.Notification](maya, "/notifications?limit=2"),
		func(notification api.Notification, _ int) string { return *notification.CommentText })
	assert.Equal(t, []string{"4", "3", "2", "1", "0"}, texts)
}

func TestMalformedCursorIsRefused(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).CreateUser("maya").Get("/notifications?cursor=x").RequireInvalidField("cursor")
}

func TestNobodyIsNotifiedOfTheirOwnAction(t *testing.T) {
	t.Parallel()
	maya, _, entry := createPublicEntry(t)

	maya.Like(entry)
	maya.Comment(entry, "Note to self")

	assert.Empty(t, maya.ListNotifications())
}

func TestLikingAgainRestoresTheNotificationWithoutAnEvent(t *testing.T) {
	t.Parallel()
	maya, jon, entry := createPublicEntry(t)
	socket := maya.OpenSocket()
	jon.Like(entry)
	jon.Delete("/entries/" + entry.ID.String() + "/like").RequireStatus(http.StatusOK)
	require.Empty(t, maya.ListNotifications())

	jon.Like(entry)

	assert.Len(t, maya.ListNotifications(), 1)
	assert.Len(t, apitest.ListEvents[api.Notification](socket, event.NotificationNew), 1)
}

func TestFollowingAgainRestoresTheNotificationWithoutAnEvent(t *testing.T) {
	t.Parallel()
	maya, jon, _ := createPublicEntry(t)
	socket := maya.OpenSocket()
	jon.Follow(maya)
	jon.Delete("/users/" + maya.ID.String() + "/follow").RequireStatus(http.StatusNoContent)
	require.Empty(t, maya.ListNotifications())

	jon.Follow(maya)

	assert.Equal(t, []string{"started following you"}, listSummaries(maya))
	assert.Len(t, apitest.ListEvents[api.Notification](socket, event.NotificationNew), 1)
}

func TestApprovalReplacesTheFollowRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	maya, jon := server.CreatePrivateUser("maya"), server.CreateUser("jon")
	jon.Follow(maya)
	require.Equal(t, api.Badges{FollowRequestCount: 1, UnreadNotificationCount: 1}, maya.GetBadges())

	jon.FollowApproved(maya)

	assert.Zero(t, maya.GetBadges())
	assert.Equal(t, []string{"approved your follow request"}, listSummaries(jon))
}

func TestRequestAfterAnApprovedOneIsANewAction(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	maya, jon := server.CreatePrivateUser("maya"), server.CreateUser("jon")
	jon.FollowApproved(maya)
	maya.Delete("/me/followers/" + jon.ID.String()).RequireStatus(http.StatusNoContent)
	socket := maya.OpenSocket()

	jon.Follow(maya)

	assert.Len(t, apitest.ListEvents[api.Notification](socket, event.NotificationNew), 1)
}

func TestCommunityNotificationsNameTheCommunity(t *testing.T) {
	t.Parallel()
	maya, jon, _ := createPublicEntry(t)
	community := maya.CreateCommunity("Sunday Choir", api.JoinModeApproval)
	jon.Join(community)
	require.Equal(t, []string{"asked to join Sunday Choir"}, listSummaries(maya))

	maya.Patch(fmt.Sprintf("/communities/%s/members/%s", community.ID, jon.ID), api.UpdateMemberRequest{Status: new(api.MembershipStatusActive)})
	maya.SetRole(community, jon, api.RoleColeader)

	assert.Empty(t, maya.ListNotifications())
	assert.Equal(t, []string{"made you a Co-Leader of Sunday Choir", "welcomed you to Sunday Choir"}, listSummaries(jon))
}

func TestNotificationsDisappearWithTheirActorOrTarget(t *testing.T) {
	t.Parallel()
	for name, hide := range map[string]func(author, actor *apitest.Client){
		"recipient blocks actor": func(author, actor *apitest.Client) { author.Block(actor) },
		"actor blocks recipient": func(author, actor *apitest.Client) { actor.Block(author) },
		"actor is suspended":     func(_, actor *apitest.Client) { actor.Server.SuspendUser(actor) },
		"entry is deleted":       func(author, _ *apitest.Client) { author.Delete("/me/entries/" + apitest.Today) },
	} {
		t.Run(name, func(t *testing.T) {
			maya, jon, entry := createPublicEntry(t)
			maya.RegisterPushToken()
			jon.Like(entry)
			jon.Comment(entry, "Lovely")
			require.Equal(t, 2, maya.GetBadges().UnreadNotificationCount)

			hide(maya, jon)

			assert.Empty(t, maya.ListNotifications())
			assert.Empty(t, listPushMessages(maya))
			assert.Zero(t, maya.GetBadges())
		})
	}
}

func TestDeletingACommentDeletesItsNotification(t *testing.T) {
	t.Parallel()
	maya, jon, entry := createPublicEntry(t)
	comment := jon.Comment(entry, "Lovely")

	jon.Delete("/comments/" + comment.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, maya.ListNotifications())
}

func TestMarkReadAffectsOnlyTheCallersSelectedNotifications(t *testing.T) {
	t.Parallel()
	maya, jon, entry := createPublicEntry(t)
	jon.Like(entry)
	jon.Comment(entry, "Lovely")
	notifications := maya.ListNotifications()

	markRead(maya, &[]uuid.UUID{})
	markRead(maya, &[]uuid.UUID{notifications[0].ID})
	markRead(jon, &[]uuid.UUID{notifications[1].ID})

	notifications = maya.ListNotifications()
	assert.NotNil(t, notifications[0].ReadAt)
	assert.Nil(t, notifications[1].ReadAt)
}

func TestMarkReadWithoutIDsClearsTheBadge(t *testing.T) {
	t.Parallel()
	maya, jon, entry := createPublicEntry(t)
	jon.Like(entry)
	jon.Follow(maya)

	markRead(maya, nil)

	assert.Zero(t, maya.GetBadges())
	assert.Len(t, maya.ListNotifications(), 2)
}
