package visibility_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"threefold/server/api"
	"threefold/server/internal/apitest"
)

func TestAPrivateAccountsAvatarIsVisibleToStrangers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	maya, stranger := server.CreatePrivateUser("maya"), server.CreateUser("stranger")
	maya.Patch("/me", map[string]any{"avatarMediaId": maya.UploadPhoto().ID}).RequireStatus(http.StatusOK)

	stranger.Get(*stranger.GetProfile(maya).AvatarURL).RequireStatus(http.StatusOK)
}

func TestACoverIsVisibleToEveryUserWithAProfile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	leader := server.CreateUser("leader")
	request := api.CreateCommunityRequest{Name: "Choir", JoinMode: api.JoinModeApproval, CoverMediaID: new(leader.UploadPhoto().ID)}
	community := apitest.Decode[api.Community](leader.Post("/communities", request))

	server.CreateUser("stranger").Get(*community.CoverURL).RequireStatus(http.StatusOK)
	server.SignIn("new@example.com").Get(*community.CoverURL).RequireStatus(http.StatusForbidden)
}

func TestAChatPhotoIsVisibleOnlyInItsChat(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	maya, daniel := server.CreateUser("maya"), server.CreateUser("daniel")
	photo := maya.UploadPhoto()
	maya.OpenSocket().SendMessage(api.ChatSendRequest{ChatID: maya.OpenConversation(daniel), ClientID: uuid.New(), MediaID: &photo.ID})

	daniel.Get(photo.URL).RequireStatus(http.StatusOK)
	server.CreateUser("stranger").Get(photo.URL).RequireStatus(http.StatusForbidden)
}
