package apitest

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/model"
)

// FormatUserPath returns the path of a user's profile.
func FormatUserPath(user *Client) string {
	return "/users/" + user.ID.String()
}

// FormatEntryPath returns the path of an entry.
func FormatEntryPath(entry api.Entry) string {
	return "/entries/" + entry.ID.String()
}

// Follow follows a public account, or asks to follow a private one.
func (c *Client) Follow(followee *Client) api.FollowStatus {
	c.Server.t.Helper()
	return Decode[api.FollowState](c.Put(FormatUserPath(followee)+"/follow", nil)).Status
}

// FollowApproved makes the user an accepted follower of a public or private account.
func (c *Client) FollowApproved(followee *Client) {
	c.Server.t.Helper()
	if c.Follow(followee) == api.FollowStatusPending {
		followee.Post("/follow-requests/"+c.ID.String()+"/approve", nil).RequireStatus(http.StatusNoContent)
	}
}

// Block blocks another user.
func (c *Client) Block(blocked *Client) {
	c.Server.t.Helper()
	c.Put(FormatUserPath(blocked)+"/block", nil).RequireStatus(http.StatusNoContent)
}

// SetPrivate makes the user's account private or public.
func (c *Client) SetPrivate(isPrivate bool) {
	c.Server.t.Helper()
	c.Patch("/me", api.UpdateMeRequest{IsPrivate: &isPrivate}).RequireStatus(http.StatusOK)
}

// GetProfile returns a profile that the user must be able to see.
func (c *Client) GetProfile(user *Client) api.Profile {
	c.Server.t.Helper()
	return Decode[api.Profile](c.Get(FormatUserPath(user)))
}

// Like likes an entry.
func (c *Client) Like(entry api.Entry) api.LikeState {
	c.Server.t.Helper()
	return Decode[api.LikeState](c.Put(FormatEntryPath(entry)+"/like", nil))
}

// Comment adds a comment to an entry.
func (c *Client) Comment(entry api.Entry, text string) api.Comment {
	c.Server.t.Helper()
	return Decode[api.Comment](c.Post(FormatEntryPath(entry)+"/comments", api.CreateCommentRequest{ClientID: uuid.New(), Text: text}))
}

// SuspendUser marks a user as suspended and changes nothing else.
func (s *Server) SuspendUser(user *Client) {
	require.NoError(s.t, s.DB.Model(&model.User{ID: user.ID}).Update("suspended_at", s.Clock.Now()).Error)
}
