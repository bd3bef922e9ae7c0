// Package demo fills a development database with test logins and sample content.
package demo

import (
	"context"

	"threefold/server/api"
	"threefold/server/internal/app"
)

// Login is a demo account that the preview offers for one-click sign-in.
type Login struct {
	Email       string `json:"email"`
	DisplayName string `json:"displayName"`
	Handle      string `json:"handle"`
}

// ListLogins returns the demo accounts.
func ListLogins() []Login {
	return []Login{
		{Email: "maya@example.com", DisplayName: "Maya Chen", Handle: "maya"},
		{Email: "daniel@example.com", DisplayName: "Daniel Okafor", Handle: "daniel"},
	}
}

// Seed creates the demo accounts that do not exist yet.
func Seed(ctx context.Context, application *app.App) error {
	services := application.Services
	for _, login := range ListLogins() {
		tokens, err := services.Auth.CreateSignIn(ctx, login.Email)
		if err != nil {
			return err
		}
		caller, err := services.Auth.Authenticate(ctx, tokens.AccessToken)
		if err != nil {
			return err
		}
		profile := api.CreateProfileRequest{Handle: login.Handle, DisplayName: login.DisplayName, TermsAccepted: true}
		if _, err := services.Accounts.CreateProfile(ctx, caller.UserID, profile); err != nil {
			return err
		}
	}
	return nil
}
