package media

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"threefold/server/api"
	"threefold/server/internal/database"
	"threefold/server/internal/model"
	"threefold/server/internal/outbox"
)

// The subject of each job is a media id.
const (
	// JobDeleteUnattached is also added by the release_media triggers whenever a reference is removed.
	JobDeleteUnattached outbox.Kind = "media:delete-unattached"
	JobDeleteFiles      outbox.Kind = "media:delete-files"
	JobDeleteChunks     outbox.Kind = "media:delete-chunks"
)

// lockedDeletionTimeout ends a deletion before PostgreSQL's idle timeout releases its lock.
const lockedDeletionTimeout = 15 * time.Second

// DeleteExpiredUploads queues the deletion of uploads that were not attached within 7 days.
func (s *Service) DeleteExpiredUploads(ctx context.Context) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		var expiredIDs []uuid.UUID
		if err := tx.Model(&model.Media{}).Where("expires_at <= ?", s.Now()).Pluck("id", &expiredIDs).Error; err != nil {
			return fmt.Errorf("list expired uploads: %w", err)
		}
		return s.Queue.Add(tx, JobDeleteUnattached, expiredIDs...)
	})
}

// DeleteUnattached deletes media unless an entry, message, profile or community refers to it.
func (s *Service) DeleteUnattached(ctx context.Context, mediaID uuid.UUID) error {
	return s.runWithLockedRow(ctx, mediaID, func(tx *gorm.DB, row model.Media) error {
		var referenceCount int64
		if err := tx.Table("media_references").Where("media_id = ?", mediaID).Count(&referenceCount).Error; err != nil {
			return fmt.Errorf("count media references: %w", err)
		}
		if referenceCount > 0 {
			return tx.Model(&row).Update("expires_at", nil).Error
		}
		if row.PosterMediaID != nil {
			if err := s.Queue.Add(tx, JobDeleteUnattached, *row.PosterMediaID); err != nil {
				return err
			}
		}
		return s.deleteRows(tx, clause.Eq{Column: "id", Value: mediaID})
	})
}

// DeleteFiles deletes the objects of a deleted row.
func (s *Service) DeleteFiles(ctx context.Context, mediaID uuid.UUID) error {
	return s.Store.DeleteDirectory(ctx, mediaID.String())
}

// DeleteChunks deletes the chunks of a ready or failed upload, unless it has been started again.
func (s *Service) DeleteChunks(ctx context.Context, mediaID uuid.UUID) error {
	var row model.Media
	if err := s.DB.WithContext(ctx).Find(&row, "id = ?", mediaID).Error; err != nil {
		return fmt.Errorf("load media id=%s: %w", mediaID, err)
	}
	// A ready upload never starts again, and its lock would make the entry that attaches it wait for the store.
	if row.Status == api.MediaStatusReady {
		return s.Store.DeleteDirectory(ctx, formatChunkDirectory(mediaID))
	}
	return s.deleteChunksUnderLock(ctx, mediaID)
}

func (s *Service) deleteChunksUnderLock(ctx context.Context, mediaID uuid.UUID) error {
	ctx, cancel := context.WithTimeout(ctx, lockedDeletionTimeout)
	defer cancel()
	if err := s.StoreSlots.Acquire(ctx, 1); err != nil {
		return err
	}
	defer s.StoreSlots.Release(1)
	return s.runWithLockedRow(ctx, mediaID, func(_ *gorm.DB, row model.Media) error {
		if row.Status == api.MediaStatusUploading {
			return nil
		}
		return s.Store.DeleteDirectory(ctx, formatChunkDirectory(mediaID))
	})
}

// deleteRows deletes rows before their files, so that no row ever promises a missing file.
func (s *Service) deleteRows(tx *gorm.DB, condition clause.Expression) error {
	var deletedIDs []uuid.UUID
	if err := tx.Raw("DELETE FROM media WHERE ? RETURNING id", condition).Scan(&deletedIDs).Error; err != nil {
		return fmt.Errorf("delete media rows: %w", err)
	}
	return s.Queue.Add(tx, JobDeleteFiles, deletedIDs...)
}

// runWithLockedRow does nothing if the row no longer exists.
func (s *Service) runWithLockedRow(ctx context.Context, mediaID uuid.UUID, body func(*gorm.DB, model.Media) error) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		var row model.Media
		found := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Find(&row, "id = ?", mediaID)
		if found.RowsAffected == 0 {
			return found.Error
		}
		return body(tx, row)
	})
}
