package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
	"threefold/server/internal/event"
)

func reportAndRemove(t *testing.T, reporter *apitest.Client, targetType api.ReportTargetType, targetID uuid.UUID) {
	require.NoError(t, reporter.Server.Services.Moderation.RemoveTarget(t.Context(), fileReport(t, reporter, targetType, targetID)))
}

func TestResolvingAReportLeavesItsTarget(t *testing.T) {
	t.Parallel()
	author, reporter := createAuthorAndReporter(t)
	entry := createEntryWithPhoto(author)
	reportID := fileReport(t, reporter, api.ReportTargetTypeEntry, entry.ID)

	require.NoError(t, author.Server.Services.Moderation.ResolveReport(t.Context(), reportID))

	author.Server.WaitForJobs()
	require.Empty(t, listReports(t, author.Server))
	require.Equal(t, entry, reporter.GetEntry(entry.ID))
}

func TestResolvingAReportDeletesTheMediaThatOnlyItKept(t *testing.T) {
	t.Parallel()
	author, reporter := createAuthorAndReporter(t)
	reportID := fileReport(t, reporter, api.ReportTargetTypeEntry, createEntryWithPhoto(author).ID)
	author.Delete("/me/entries/" + apitest.Today).RequireStatus(http.StatusNoContent)
	require.NotEmpty(t, author.Server.ListStoredKeys())

	require.NoError(t, author.Server.Services.Moderation.ResolveReport(t.Context(), reportID))

	require.Empty(t, author.Server.ListStoredKeys())
}

func TestARemovedEntryStaysInItsAuthorsJournal(t *testing.T) {
	t.Parallel()
	author, reporter := createAuthorAndReporter(t)
	entry := createEntryWithPhoto(author)

	reportAndRemove(t, reporter, api.ReportTargetTypeEntry, entry.ID)

	reporter.Get(apitest.FormatEntryPath(entry)).RequireStatus(http.StatusForbidden)
	require.Equal(t, entry.Items, author.GetEntry(entry.ID).Items)
}

func TestARemovedCommentIsDeleted(t *testing.T) {
	t.Parallel()
	author, reporter := createAuthorAndReporter(t)
	entry := reporter.CreateEntry(apitest.Today, api.VisibilityPublic)

	reportAndRemove(t, reporter, api.ReportTargetTypeComment, author.Comment(entry, "Buy pills").ID)

	require.Zero(t, author.GetEntry(entry.ID).CommentCount)
}

func TestARemovedMessageDisappearsFromOpenSockets(t *testing.T) {
	t.Parallel()
	author, reporter := createAuthorAndReporter(t)
	message := author.OpenSocket().SendText(author.OpenConversation(reporter), "Buy pills")
	socket := reporter.OpenSocket()

	reportAndRemove(t, reporter, api.ReportTargetTypeMessage, message.ID)

	require.Equal(t, message.ID, apitest.WaitForEvents[api.MessageDeletedEvent](socket, event.ChatMessageDeleted, 1)[0].MessageID)
}

func TestARemovedProfileKeepsOnlyItsHandle(t *testing.T) {
	t.Parallel()
	author, reporter := createAuthorAndReporter(t)
	author.Patch("/me", map[string]any{"bio": "Buy pills", "avatarMediaId": author.UploadPhoto().ID}).RequireStatus(http.StatusOK)

	reportAndRemove(t, reporter, api.ReportTargetTypeUser, author.ID)

	profile := reporter.GetProfile(author)
	require.Equal(t, "author", profile.DisplayName)
	require.Empty(t, profile.Bio)
	require.Nil(t, profile.AvatarURL)
}

func TestARemovedCommunityLeavesItsPostsPrivate(t *testing.T) {
	t.Parallel()
	author, reporter := createAuthorAndReporter(t)
	community := author.CreateCommunity("Pills", api.JoinModeOpen)
	post := author.PostToCommunity(apitest.Today, community)

	reportAndRemove(t, reporter, api.ReportTargetTypeCommunity, community.ID)

	author.Get(apitest.FormatCommunityPath(community)).RequireStatus(http.StatusNotFound)
	require.Equal(t, api.VisibilityPrivate, author.GetEntry(post.ID).Visibility)
}

func TestRemovalResolvesEveryReportOfTheTarget(t *testing.T) {
	t.Parallel()
	author, reporter := createAuthorAndReporter(t)
	fileReport(t, author.Server.CreateUser("witness"), api.ReportTargetTypeUser, author.ID)

	reportAndRemove(t, reporter, api.ReportTargetTypeUser, author.ID)

	require.Empty(t, listReports(t, author.Server))
}
