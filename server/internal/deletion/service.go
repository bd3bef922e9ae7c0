// Package deletion deletes accounts in two steps: the request hides the user and revokes access,
// and a job erases the rows and files.
package deletion

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/auth"
	"threefold/server/internal/chat"
	"threefold/server/internal/community"
	"threefold/server/internal/database"
	"threefold/server/internal/media"
	"threefold/server/internal/model"
	"threefold/server/internal/outbox"
	"threefold/server/internal/problem"
)

// Service implements account deletion.
type Service struct {
	DB          *gorm.DB
	Queue       *outbox.Queue
	Auth        *auth.Service
	Chats       *chat.Service
	Communities *community.Service
	Media       *media.Service
	Now         func() time.Time
	Logger      *slog.Logger
}

// DeleteAccount passes on the user's communities, hides the user, signs every device out, frees the
// address and the handle, and queues the erasure, all in one transaction.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		if err := s.Chats.PublishHiddenUser(tx, userID); err != nil {
			return err
		}
		if err := s.Communities.RemoveUser(tx, userID); err != nil {
			return err
		}
		if err := media.DetachCovers(tx, userID); err != nil {
			return err
		}
		if err := s.markDeleted(tx, userID); err != nil {
			return fmt.Errorf("mark user id=%s deleted: %w", userID, err)
		}
		if err := s.Auth.RevokeAllSignIns(tx, userID); err != nil {
			return err
		}
		// After restoring a backup, the operator repeats the deletions that the log names.
		database.AfterCommit(tx, func(ctx context.Context) { s.Logger.InfoContext(ctx, "account deleted", "userId", userID) })
		return s.Queue.Add(tx, JobEraseUser, userID)
	})
}

// DeleteAccountByCode is DeleteAccount for the owner of an emailed code, who need not be signed in.
func (s *Service) DeleteAccountByCode(ctx context.Context, request api.VerifyRequest) (hadAccount bool, err error) {
	userID, exists, err := s.Auth.FindUserByCode(ctx, request)
	if err != nil || !exists {
		return false, err
	}
	return true, s.DeleteAccount(ctx, userID)
}

func (s *Service) markDeleted(tx *gorm.DB, userID uuid.UUID) error {
	// Only the hash ties the codes to the user, so the job could not find them.
	if err := tx.Delete(&model.SignInCode{}, "email_hash = (SELECT email_hash FROM users WHERE id = ?)", userID).Error; err != nil {
		return err
	}
	result := tx.Model(&model.User{}).Where("id = ?", userID).
		Updates(map[string]any{"deleted_at": s.Now(), "email_hash": nil, "email_ciphertext": nil, "handle": nil, "search_text": ""})
	if result.Error == nil && result.RowsAffected == 0 {
		return problem.NewNotFound("user id=%s does not exist", userID)
	}
	return result.Error
}
