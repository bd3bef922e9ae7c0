package auth

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"threefold/server/api"
	"threefold/server/internal/database"
	"threefold/server/internal/model"
	"threefold/server/internal/problem"
)

// CreateSignIn signs a new device in to the account of a verified, normalized address, creating
// the account if there is none.
func (s *Service) CreateSignIn(ctx context.Context, email string) (api.Tokens, error) {
	db := s.DB.WithContext(ctx)
	user, err := s.findOrCreateUser(db, email)
	if err != nil {
		return api.Tokens{}, err
	}
	if user.SuspendedAt != nil {
		return api.Tokens{}, problem.New(http.StatusForbidden, api.ProblemCodeAccountSuspended, "the account is suspended")
	}
	signIn := model.SignIn{ID: database.NewID(), UserID: user.ID, Generation: 1, RefreshedAt: s.Now(), CreatedAt: s.Now()}
	if err := db.Create(&signIn).Error; err != nil {
		return api.Tokens{}, fmt.Errorf("create sign-in for user id=%s: %w", user.ID, err)
	}
	return s.IssueTokens(signIn)
}

func (s *Service) findOrCreateUser(db *gorm.DB, email string) (model.User, error) {
	newUserID, emailHash := database.NewID(), s.HashKey.Hash(email)
	err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.User{
		ID:                newUserID,
		EmailHash:         emailHash,
		EmailCiphertext:   s.Keyring.Encrypt(model.UserEmailColumn, newUserID, []byte(email)),
		DefaultVisibility: api.DefaultVisibilityPrivate,
		CreatedAt:         s.Now(),
	}).Error
	if err != nil {
		return model.User{}, fmt.Errorf("create user: %w", err)
	}
	var user model.User
	if err := db.Take(&user, "email_hash = ?", emailHash).Error; err != nil {
		return model.User{}, fmt.Errorf("find user by email hash: %w", err)
	}
	return user, nil
}

// RefreshTokens rotates the refresh token. The previous generation, whose response may have been
// lost, gets the current token again. An older one must have been copied, so it revokes the sign-in.
func (s *Service) RefreshTokens(ctx context.Context, refreshToken string) (api.Tokens, error) {
	claims, err := s.parseToken(refreshToken, refreshAudience)
	if err != nil {
		return api.Tokens{}, err
	}
	db := s.DB.WithContext(ctx)
	err = db.Model(&model.SignIn{}).
		Where("id = ? AND generation = ?", claims.SignInID, claims.Generation).
		Updates(map[string]any{"generation": claims.Generation + 1, "refreshed_at": s.Now()}).Error
	if err != nil {
		return api.Tokens{}, fmt.Errorf("rotate sign-in id=%s: %w", claims.SignInID, err)
	}

	var signIn model.SignIn
	err = db.Take(&signIn, "id = ? AND generation = ?", claims.SignInID, claims.Generation+1).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		if err := s.RevokeSignIn(ctx, claims.SignInID); err != nil {
			return api.Tokens{}, err
		}
		return api.Tokens{}, newRevokedError(claims.SignInID)
	}
	if err != nil {
		return api.Tokens{}, fmt.Errorf("load sign-in id=%s: %w", claims.SignInID, err)
	}
	return s.IssueTokens(signIn)
}
