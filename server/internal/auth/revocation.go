package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"threefold/server/internal/database"
	"threefold/server/internal/model"
	"threefold/server/internal/outbox"
	"threefold/server/internal/problem"
)

// JobCloseSockets is handled by CloseSockets.
const JobCloseSockets outbox.Kind = "auth:close-sockets"

// RevokeSignIn signs one device out.
func (s *Service) RevokeSignIn(ctx context.Context, signInID uuid.UUID) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		return s.deleteSignIns(tx, "id", signInID)
	})
}

// RevokeAllSignIns signs every device of a user out when tx commits.
func (s *Service) RevokeAllSignIns(tx *gorm.DB, userID uuid.UUID) error {
	return s.deleteSignIns(tx, "user_id", userID)
}

func (s *Service) deleteSignIns(tx *gorm.DB, column string, id uuid.UUID) error {
	var signIns []model.SignIn
	if err := tx.Clauses(clause.Returning{}).Where(column+" = ?", id).Delete(&signIns).Error; err != nil {
		return fmt.Errorf("delete sign-ins with %s=%s: %w", column, id, err)
	}
	signInIDs := lo.Map(signIns, func(signIn model.SignIn, _ int) uuid.UUID { return signIn.ID })
	database.AfterCommit(tx, func(ctx context.Context) { s.Bus.CloseSockets(ctx, signInIDs...) })
	// The job repeats the event, because an operator command exits even if Redis never received it.
	return s.Queue.Add(tx, JobCloseSockets, signInIDs...)
}

// CloseSockets closes the sockets of a revoked sign-in in every process.
func (s *Service) CloseSockets(ctx context.Context, signInID uuid.UUID) error {
	s.Bus.CloseSockets(ctx, signInID)
	return nil
}

func newRevokedError(signInID uuid.UUID) error {
	return problem.NewUnauthenticated("sign-in id=%s is revoked", signInID)
}
