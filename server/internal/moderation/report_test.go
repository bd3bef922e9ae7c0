package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
	"threefold/server/internal/moderation"
)

func createAuthorAndReporter(t *testing.T) (author, reporter *apitest.Client) {
	server := apitest.NewServer(t)
	return server.CreateUser("author"), server.CreateUser("reporter")
}

func listReports(t *testing.T, server *apitest.Server) []moderation.Summary {
	summaries, err := server.Services.Moderation.ListReports(t.Context())
	require.NoError(t, err)
	return summaries
}

func fileReport(t *testing.T, reporter *apitest.Client, targetType api.ReportTargetType, targetID uuid.UUID) (reportID uuid.UUID) {
	reporter.Report(targetType, targetID, " Please look ").RequireStatus(http.StatusNoContent)
	summaries := listReports(t, reporter.Server)
	return summaries[len(summaries)-1].ID
}

func getReport(t *testing.T, server *apitest.Server, reportID uuid.UUID) moderation.Report {
	report, err := server.Services.Moderation.GetReport(t.Context(), reportID)
	require.NoError(t, err)
	return report
}

func createEntryWithPhoto(author *apitest.Client) api.Entry {
	request := apitest.BuildEntryRequest(api.VisibilityPublic, "Buy pills")
	request.MediaIds = &[]uuid.UUID{author.UploadPhoto().ID}
	return author.SaveEntry(apitest.Today, request)
}

func TestAReportHoldsACopyOfEachTypeOfTarget(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	sample := server.CreateSample()

	for targetType, target := range map[api.ReportTargetType]struct {
		id                 uuid.UUID
		expectedText       string
		expectedMediaCount int
	}{
		api.ReportTargetTypeEntry:     {sample.Entry.ID, apitest.Marker, 1},
		api.ReportTargetTypeComment:   {sample.Comment.ID, apitest.Marker, 0},
		api.ReportTargetTypeMessage:   {sample.Message.ID, apitest.Marker, 0},
		api.ReportTargetTypeUser:      {sample.Owner.ID, "Owner", 1},
		api.ReportTargetTypeCommunity: {sample.Community.ID, "Choir", 0},
	} {
		report := getReport(t, server, fileReport(t, sample.Friend, targetType, target.id))

		require.Equal(t, moderation.Content{Details: "Please look", Texts: []string{target.expectedText}}, report.Content, targetType)
		require.Equal(t, sample.Owner.ID, report.AuthorID, targetType)
		require.Len(t, report.Media, target.expectedMediaCount, targetType)
	}
}

func TestAPhotoMessageCanBeReported(t *testing.T) {
	t.Parallel()
	author, reporter := createAuthorAndReporter(t)
	photo := author.UploadPhoto()
	message := author.OpenSocket().SendMessage(api.ChatSendRequest{ChatID: author.OpenConversation(reporter), ClientID: uuid.New(), MediaID: &photo.ID})

	reportID := fileReport(t, reporter, api.ReportTargetTypeMessage, message.ID)

	require.Equal(t, photo.ID, getReport(t, author.Server, reportID).Media[0].ID)
}

func TestOperatorsSeeWhatWasReportedAndNotALaterEdit(t *testing.T) {
	t.Parallel()
	author, reporter := createAuthorAndReporter(t)
	entry := createEntryWithPhoto(author)
	reportID := fileReport(t, reporter, api.ReportTargetTypeEntry, entry.ID)

	edit := apitest.BuildEditRequest(entry)
	edit.Items, edit.Visibility, edit.MediaIds = []string{"A secret"}, api.VisibilityPrivate, &[]uuid.UUID{author.UploadPhoto().ID}
	author.SaveEntry(apitest.Today, edit)

	author.Server.WaitForJobs()
	report := getReport(t, author.Server, reportID)
	require.Equal(t, entry.Items, report.Texts)
	require.Len(t, report.Media, 1)
	require.Equal(t, entry.Media[0].ID, report.Media[0].ID)
}

func TestAnUnknownTargetIsNotFound(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).CreateUser("maya").Report(api.ReportTargetTypeEntry, uuid.New(), "").RequireStatus(http.StatusNotFound)
}

func TestParallelReplaysFileOneReport(t *testing.T) {
	t.Parallel()
	author, reporter := createAuthorAndReporter(t)
	request := api.CreateReportRequest{ClientID: uuid.New(), TargetType: api.ReportTargetTypeUser, TargetID: author.ID, Reason: api.ReportReasonHate}

	countsByStatus := apitest.CountStatuses(5, func(int) *apitest.Response { return reporter.Post("/reports", request) })

	require.Equal(t, map[int]int{http.StatusNoContent: 5}, countsByStatus)
	require.Len(t, listReports(t, author.Server), 1)
}
