// Package comment adds, deletes and lists the comments on an entry.
package comment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"threefold/server/api"
	"threefold/server/internal/database"
	"threefold/server/internal/encryption"
	"threefold/server/internal/entry"
	"threefold/server/internal/model"
	"threefold/server/internal/notification"
	"threefold/server/internal/problem"
	"threefold/server/internal/usertext"
	"threefold/server/internal/visibility"
)

// Service implements comments.
type Service struct {
	DB            *gorm.DB
	Keyring       *encryption.Keyring
	Notifications *notification.Service
	Now           func() time.Time
}

// CreateComment adds a comment to an entry. A repeated client id returns the stored comment, or
// 404 once that is deleted.
func (s *Service) CreateComment(ctx context.Context, userID, entryID uuid.UUID, request api.CreateCommentRequest) (api.Comment, error) {
	var stored commentRow
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		if err := s.insertComment(tx, userID, entryID, request); err != nil {
			return err
		}
		// The insert waits for a concurrent deletion, so only a later read is sure to see its tombstone.
		found := tx.Raw(commentByClientIDStatement, userID, request.ClientID).Scan(&stored)
		if found.Error == nil && found.RowsAffected == 0 {
			return problem.NewNotFound("comment clientId=%s is deleted", request.ClientID)
		}
		return found.Error
	})
	if err != nil {
		return api.Comment{}, fmt.Errorf("comment on entry id=%s: %w", entryID, err)
	}
	if stored.EntryID != entryID {
		return api.Comment{}, problem.NewInvalidInput("clientId", "belongs to a comment on another entry")
	}
	return s.buildComment(stored)
}

// DeleteComment deletes a comment, as its author or as the entry's author.
func (s *Service) DeleteComment(ctx context.Context, userID, commentID uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	if err := visibility.Require(db, userID, visibility.CanDeleteComment, "comments", commentID); err != nil {
		return err
	}
	return RemoveComment(db, commentID)
}

// RemoveComment replaces a comment, if it exists, with a tombstone, without checking who asks.
func RemoveComment(db *gorm.DB, commentID uuid.UUID) error {
	err := db.Exec(`
		WITH deleted AS (DELETE FROM comments WHERE id = ? RETURNING author_id, client_id)
		INSERT INTO deleted_comments (author_id, client_id) SELECT author_id, client_id FROM deleted`, commentID).Error
	if err != nil {
		return fmt.Errorf("delete comment id=%s: %w", commentID, err)
	}
	return nil
}

func (s *Service) insertComment(tx *gorm.DB, userID, entryID uuid.UUID, request api.CreateCommentRequest) error {
	text, err := usertext.RequireText("text", request.Text)
	if err != nil {
		return err
	}
	audience, err := entry.LockVisible(tx, userID, entryID)
	if err != nil {
		return err
	}
	commentID := database.NewID()
	inserted := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.Comment{
		ID:             commentID,
		EntryID:        entryID,
		AuthorID:       userID,
		ClientID:       request.ClientID,
		TextCiphertext: s.Keyring.Encrypt(model.CommentTextColumn, commentID, []byte(text)),
		Visibility:     audience.Visibility,
		CommunityID:    audience.CommunityID,
		CreatedAt:      s.Now(),
	})
	if inserted.RowsAffected == 0 {
		return inserted.Error
	}
	activity := notification.Activity{Action: api.NotificationActionCommented, ActorID: userID, TargetID: entryID, CommentID: commentID}
	return s.Notifications.Create(tx, activity, audience.AuthorID)
}
