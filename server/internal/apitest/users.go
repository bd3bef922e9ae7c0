package apitest

import (
	"net/http"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
)

// SignIn signs a new device in without a code. A new address has no profile yet.
func (s *Server) SignIn(email string) *Client {
	tokens, err := s.Services.Auth.CreateSignIn(s.t.Context(), email)
	require.NoError(s.t, err)
	caller, err := s.Services.Auth.Authenticate(s.t.Context(), tokens.AccessToken)
	require.NoError(s.t, err)
	return &Client{Server: s, ID: caller.UserID, Email: email, Tokens: tokens}
}

// CreateUser returns a signed-in user with a public profile, whose name is the capitalized handle.
func (s *Server) CreateUser(handle string) *Client {
	return s.createUser(handle, false)
}

// CreatePrivateUser is CreateUser for a private account.
func (s *Server) CreatePrivateUser(handle string) *Client {
	return s.createUser(handle, true)
}

func (s *Server) createUser(handle string, isPrivate bool) *Client {
	client := s.SignIn(handle + "@example.com")
	client.Post("/me/profile", api.CreateProfileRequest{
		Handle:        handle,
		DisplayName:   lo.Capitalize(handle),
		IsPrivate:     isPrivate,
		TermsAccepted: true,
	}).RequireStatus(http.StatusOK)
	return client
}

// RefreshTokens replaces the device's tokens with rotated ones.
func (c *Client) RefreshTokens() {
	c.Tokens = Decode[api.Tokens](c.Post("/auth/refresh", api.RefreshRequest{RefreshToken: c.Tokens.RefreshToken}))
}
