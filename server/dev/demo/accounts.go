package demo

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"threefold/server/api"
)

// Login is a demo account that the preview offers for one-click sign-in.
type Login struct {
	Email       string `json:"email"`
	DisplayName string `json:"displayName"`
	Handle      string `json:"handle"`
}

type account struct {
	Login
	bio       string
	isPrivate bool
	// items are the texts that only this account writes.
	items []string
}

type follow struct {
	follower  *account
	followees []*account
	start     moment
	// isPending leaves the request to a private account unanswered.
	isPending bool
}

// ListLogins returns the demo accounts.
func ListLogins() []Login {
	return lo.Map(accounts, func(account *account, _ int) Login { return account.Login })
}

func (s *seeder) scheduleAccounts() {
	for _, account := range accounts {
		s.timeline.addStep(s.timeline.resolveMoment(signUpMoment), func(ctx context.Context) error {
			return s.createAccount(ctx, account)
		})
	}
}

func (s *seeder) createAccount(ctx context.Context, account *account) error {
	userID, err := s.findOrCreateUser(ctx, account)
	if err != nil {
		return err
	}
	s.userIDs[account] = userID
	_, err = s.services.Accounts.CreateProfile(ctx, userID, api.CreateProfileRequest{
		Handle: account.Handle, DisplayName: account.DisplayName, IsPrivate: account.isPrivate, TermsAccepted: true,
	})
	if err != nil {
		return err
	}
	_, err = s.services.Accounts.UpdateUser(ctx, userID, api.UpdateMeRequest{Bio: &account.bio})
	return err
}

func (s *seeder) findOrCreateUser(ctx context.Context, account *account) (uuid.UUID, error) {
	tokens, err := s.services.Auth.CreateSignIn(ctx, account.Email)
	if err != nil {
		return uuid.Nil, err
	}
	caller, err := s.services.Auth.Authenticate(ctx, tokens.AccessToken)
	return caller.UserID, err
}

func (s *seeder) scheduleFollows() {
	const followInterval = 47 * time.Minute
	for _, follow := range follows {
		for index, followee := range follow.followees {
			followTime := s.timeline.resolveMoment(follow.start).Add(time.Duration(index) * followInterval)
			s.timeline.addStep(followTime, func(ctx context.Context) error {
				followerID, followeeID := s.userIDs[follow.follower], s.userIDs[followee]
				_, err := s.services.Relationships.FollowUser(ctx, followerID, followeeID)
				if err != nil || !followee.isPrivate || follow.isPending {
					return err
				}
				return s.services.Relationships.ApproveRequest(ctx, followeeID, followerID)
			})
		}
	}
}
