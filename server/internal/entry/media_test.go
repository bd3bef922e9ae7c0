package entry_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest"
)

func attachMedia(request api.SaveEntryRequest, mediaIDs ...uuid.UUID) api.SaveEntryRequest {
	request.MediaIds = &mediaIDs
	return request
}

func TestReorderedMediaStaysAttachedInItsNewOrder(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	photo, video := maya.UploadPhoto(), maya.UploadVideo()
	first := maya.SaveEntry(apitest.Today, attachMedia(apitest.BuildEntryRequest(api.VisibilityPrivate), photo.ID, video.ID))

	maya.SaveEntry(apitest.Today, attachMedia(apitest.BuildEditRequest(first), video.ID, photo.ID))
	maya.Server.WaitForJobs()

	require.Equal(t, []api.Media{video, photo}, maya.GetEntry(first.ID).Media)
}

func TestASaveWithAnotherUsersMediaChangesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	maya := server.CreateUser("maya")
	first := maya.CreateEntry(apitest.Today, api.VisibilityPrivate, "Soup")

	response := maya.Put(todayPath, attachMedia(buildEdit(first, "Bread"), server.CreateUser("daniel").UploadPhoto().ID))

	response.RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeMediaUnavailable)
	require.Equal(t, first, maya.GetEntry(first.ID))
}
