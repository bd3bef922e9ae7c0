package media_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"threefold/server/api"
	"threefold/server/internal/apitest"
	"threefold/server/internal/mediafile/mediatest"
)

func setAvatar(user *apitest.Client, mediaID *uuid.UUID) *apitest.Response {
	return user.Patch("/me", map[string]any{"avatarMediaId": mediaID})
}

func TestANewUserCanSetAnAvatarDuringProfileSetup(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).SignIn("maya@example.com")
	photo := maya.UploadPhoto()

	user := apitest.Decode[api.User](maya.Post("/me/profile",
		api.CreateProfileRequest{Handle: "maya", DisplayName: "Maya", TermsAccepted: true, AvatarMediaID: &photo.ID}))

	assert.Equal(t, &photo.URL, user.AvatarURL)
}

func TestAnAvatarMustBeTheUsersOwnReadyPhoto(t *testing.T) {
	t.Parallel()
	maya := apitest.NewServer(t).CreateUser("maya")
	unfinished := apitest.Decode[api.Media](maya.NewUpload(api.MediaKindPhoto, mediatest.CreatePhoto(t, 64, 48)).SendChunk(0, 100))

	for _, mediaID := range []uuid.UUID{uuid.New(), unfinished.ID, maya.UploadVideo().ID, maya.Server.CreateUser("noah").UploadPhoto().ID} {
		refusal := setAvatar(maya, &mediaID).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeMediaUnavailable)

		assert.Equal(t, new("avatarMediaId"), refusal.Field)
	}
}

func TestAnotherUsersPhotoCannotBecomeAPoster(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	upload := newVideoUpload(t, server.CreateUser("maya"), 0)
	upload.Fields["posterMediaId"] = server.CreateUser("noah").UploadPhoto().ID.String()

	sendRemainder(upload, 0).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeMediaUnavailable)
}
