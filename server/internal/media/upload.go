package media

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"threefold/server/api"
	"threefold/server/internal/database"
	"threefold/server/internal/model"
	"threefold/server/internal/problem"
	"threefold/server/internal/storage"
)

const (
	unattachedLifetime = 7 * 24 * time.Hour
	// Assembling 100 MB in a remote store can outlast the deadline of an ordinary request.
	videoAssemblyTimeout = 2 * time.Minute
)

// UploadChunk appends a chunk to the user's upload, and processes the file after the last one.
func (s *Service) UploadChunk(ctx context.Context, userID uuid.UUID, chunk Chunk) (api.Media, error) {
	if err := chunk.validateFields(); err != nil {
		return api.Media{}, err
	}
	if err := s.StoreSlots.Acquire(ctx, 1); err != nil {
		return api.Media{}, problem.NewUnavailable(err, "too many uploads are in progress")
	}
	defer s.StoreSlots.Release(1)

	// The row is committed before any object is written, so that cleanup can find every object.
	if err := s.createUploadIfAbsent(ctx, userID, chunk); err != nil {
		return api.Media{}, err
	}
	if chunk.Kind == api.MediaKindVideo && chunk.isLast() {
		var cancel context.CancelFunc
		ctx, cancel = context.WithTimeout(context.WithoutCancel(ctx), videoAssemblyTimeout)
		defer cancel()
	}
	var row model.Media
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
			Take(&row, "owner_id = ? AND client_id = ?", userID, chunk.ClientID).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return problem.NewUnavailable(err, "the upload expired during this request; send the chunk again")
		}
		if err != nil {
			return fmt.Errorf("lock upload clientID=%s: %w", chunk.ClientID, err)
		}
		return s.appendChunk(ctx, tx, &row, chunk)
	})
	if errors.Is(err, errFileRefused) {
		err = errors.Join(err, s.markFailed(ctx, row.ID))
	}
	return ToAPI(row), err
}

func (s *Service) createUploadIfAbsent(ctx context.Context, userID uuid.UUID, chunk Chunk) error {
	secretKey, err := storage.GenerateSecretKey()
	if err != nil {
		return err
	}
	mediaID, now := database.NewID(), s.Now()
	return s.DB.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&model.Media{
		ID:            mediaID,
		OwnerID:       userID,
		ClientID:      chunk.ClientID,
		Kind:          chunk.Kind,
		Status:        api.MediaStatusUploading,
		KeyCiphertext: s.Keyring.Encrypt(keyColumn, mediaID, secretKey),
		TotalBytes:    chunk.TotalBytes,
		ExpiresAt:     new(now.Add(unattachedLifetime)),
		CreatedAt:     now,
	}).Error
}

func (s *Service) appendChunk(ctx context.Context, tx *gorm.DB, row *model.Media, chunk Chunk) error {
	switch {
	case row.ReceivedBytes > 0 && (row.Kind != chunk.Kind || row.TotalBytes != chunk.TotalBytes):
		return problem.NewInvalidInput("clientId", "belongs to a %s with totalBytes=%d", row.Kind, row.TotalBytes)
	case row.Status == api.MediaStatusReady:
		return nil
	case row.ReceivedBytes != chunk.ByteOffset:
		refusal := problem.New(http.StatusConflict, api.ProblemCodeOffsetMismatch,
			"byteOffset is %d, but %d bytes were received", chunk.ByteOffset, row.ReceivedBytes)
		refusal.ReceivedBytes = &row.ReceivedBytes
		return refusal.WithField("byteOffset")
	}
	row.Kind, row.TotalBytes, row.Status = chunk.Kind, chunk.TotalBytes, api.MediaStatusUploading
	row.ReceivedBytes += chunk.countBytes()
	row.ExpiresAt = new(s.Now().Add(unattachedLifetime))

	files, err := s.openEncryptedStore(*row)
	if err != nil {
		return err
	}
	if chunk.PosterMediaID != nil && row.PosterMediaID == nil {
		if err := s.copyPoster(ctx, tx, files, row, *chunk.PosterMediaID); err != nil {
			return err
		}
	}
	if chunk.isLast() {
		err = s.completeUpload(ctx, tx, files, row, chunk.Content)
	} else {
		err = files.Put(ctx, formatChunkKey(row.ID, len(row.ChunkSizes)), bytes.NewReader(chunk.Content), chunk.countBytes())
		row.ChunkSizes = append(row.ChunkSizes, chunk.countBytes())
	}
	if err != nil {
		return err
	}
	return tx.Save(row).Error
}

// copyPoster gives a video its own copy of the photo's thumbnail, which is thereby authorized and
// deleted with the video.
func (s *Service) copyPoster(
	ctx context.Context, tx *gorm.DB, files *storage.EncryptedStore, video *model.Media, posterID uuid.UUID,
) error {
	if err := RequirePhoto(tx, video.OwnerID, "posterMediaId", posterID); err != nil {
		return err
	}
	var poster model.Media
	if err := tx.Take(&poster, "id = ?", posterID).Error; err != nil {
		return fmt.Errorf("load poster id=%s: %w", posterID, err)
	}
	thumbnail, err := s.OpenFile(ctx, describeThumbnail(poster))
	if err != nil {
		return err
	}
	video.PosterMediaID, video.ThumbnailBytes = &posterID, poster.ThumbnailBytes
	return files.Put(ctx, formatThumbnailKey(video.ID), thumbnail, poster.ThumbnailBytes)
}

// markFailed discards the chunks of a refused file. The same clientId may start again from offset 0.
func (s *Service) markFailed(ctx context.Context, mediaID uuid.UUID) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		err := tx.Model(&model.Media{}).Where("id = ? AND status = ?", mediaID, api.MediaStatusUploading).
			Updates(map[string]any{"status": api.MediaStatusFailed, "received_bytes": 0, "chunk_sizes": nil}).Error
		if err != nil {
			return fmt.Errorf("mark upload id=%s failed: %w", mediaID, err)
		}
		return s.Queue.Add(tx, JobDeleteChunks, mediaID)
	})
}
