package auth

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
)

// Caller is the device behind a request or a socket.
type Caller struct {
	UserID     uuid.UUID
	SignInID   uuid.UUID
	HasProfile bool
	// ExpiresAt is when the access token expires.
	ExpiresAt time.Time
}

const callerQuery = `
SELECT users.id, users.handle IS NOT NULL
FROM sign_ins JOIN users ON users.id = sign_ins.user_id
WHERE sign_ins.id = ? AND users.suspended_at IS NULL AND users.deleted_at IS NULL`

// Authenticate verifies an access token. It reads the sign-in on every call, so that a revocation
// takes effect on the next request.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (Caller, error) {
	claims, err := s.parseToken(accessToken, accessAudience)
	if err != nil {
		return Caller{}, err
	}
	caller := Caller{SignInID: claims.SignInID, ExpiresAt: claims.ExpiresAt.Time}
	err = s.DB.WithContext(ctx).Raw(callerQuery, claims.SignInID).Row().Scan(&caller.UserID, &caller.HasProfile)
	if errors.Is(err, sql.ErrNoRows) {
		return Caller{}, newRevokedError(claims.SignInID)
	}
	if err != nil {
		return Caller{}, fmt.Errorf("load sign-in id=%s: %w", claims.SignInID, err)
	}
	return caller, nil
}
