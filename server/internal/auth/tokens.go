package auth

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"threefold/server/api"
	"threefold/server/internal/model"
	"threefold/server/internal/problem"
)

const (
	accessAudience       = "threefold-access"
	refreshAudience      = "threefold-refresh"
	accessTokenLifetime  = 15 * time.Minute
	refreshTokenLifetime = 90 * 24 * time.Hour
)

type tokenClaims struct {
	jwt.RegisteredClaims
	SignInID   uuid.UUID `json:"sid"`
	Generation int       `json:"gen"`
}

// IssueTokens derives the refresh token from signIn alone, so the same row gives the same token.
func (s *Service) IssueTokens(signIn model.SignIn) (api.Tokens, error) {
	accessToken, err := s.signToken(signIn, accessAudience, s.Now().Add(accessTokenLifetime))
	if err != nil {
		return api.Tokens{}, err
	}
	refreshToken, err := s.signToken(signIn, refreshAudience, signIn.RefreshedAt.Add(refreshTokenLifetime))
	if err != nil {
		return api.Tokens{}, err
	}
	return api.Tokens{AccessToken: accessToken, RefreshToken: refreshToken}, nil
}

func (s *Service) signToken(signIn model.SignIn, audience string, expiresAt time.Time) (string, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, tokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   signIn.UserID.String(),
			Audience:  jwt.ClaimStrings{audience},
			ExpiresAt: jwt.NewNumericDate(expiresAt),
		},
		SignInID:   signIn.ID,
		Generation: signIn.Generation,
	}).SignedString(s.JWTSecret)
	if err != nil {
		return "", fmt.Errorf("sign token for audience=%s: %w", audience, err)
	}
	return token, nil
}

func (s *Service) parseToken(token, audience string) (tokenClaims, error) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.JWTSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithAudience(audience),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Now),
	)
	if err != nil {
		return tokenClaims{}, problem.NewUnauthenticated("token for audience=%s is missing, invalid or expired", audience)
	}
	return claims, nil
}
