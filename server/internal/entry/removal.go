package entry

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/database"
	"threefold/server/internal/model"
)

// DeleteEntry deletes the user's entry for a date, if there is one, with its likes and comments.
func (s *Service) DeleteEntry(ctx context.Context, userID uuid.UUID, date time.Time, baseRevision *int64) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		stored, err := lockOwnEntry(tx, userID, date)
		if err != nil || stored == nil {
			return err
		}
		if baseRevision != nil && *baseRevision != stored.Revision {
			return s.newRevisionConflict(tx, *stored)
		}
		if err := tx.Delete(stored).Error; err != nil {
			return fmt.Errorf("delete entry id=%s: %w", stored.ID, err)
		}
		tombstone := model.DeletedEntry{AuthorID: userID, Date: date, FirstIdempotencyKey: stored.FirstIdempotencyKey}
		if err := tx.Create(&tombstone).Error; err != nil {
			return fmt.Errorf("record deletion of entry id=%s: %w", stored.ID, err)
		}
		return updateLastSharedAt(tx, userID)
	})
}

// MakePrivate makes the entries that match a GORM condition private. Their revisions advance, so a
// device that saves from an older copy gets a conflict instead of sharing the entry again.
func MakePrivate(tx *gorm.DB, condition string, args ...any) error {
	sharedEntries := tx.Model(&model.Entry{}).Where("visibility <> 'private'").Where(condition, args...).Session(&gorm.Session{})
	authorIDs, err := lockAuthors(tx, sharedEntries.Select("author_id"))
	if err != nil || len(authorIDs) == 0 {
		return err
	}
	err = sharedEntries.Updates(map[string]any{
		"visibility":      api.VisibilityPrivate,
		"community_id":    nil,
		"revision":        gorm.Expr(nextRevision),
		"idempotency_key": nil,
	}).Error
	if err != nil {
		return fmt.Errorf("make entries private: %w", err)
	}
	return updateLastSharedAt(tx, authorIDs...)
}
