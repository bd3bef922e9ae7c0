package media

import (
	"context"
	"fmt"
	"io"

	"github.com/google/uuid"

	"threefold/server/api"
	"threefold/server/internal/mediafile"
	"threefold/server/internal/model"
	"threefold/server/internal/problem"
	"threefold/server/internal/visibility"
)

// File describes the content or the thumbnail of ready media.
type File struct {
	// Key identifies the bytes, which never change.
	Key         string
	ContentType string
	ByteCount   int64
	row         model.Media
}

func describeContent(row model.Media) File {
	return File{Key: formatContentKey(row.ID), ContentType: row.ContentType, ByteCount: row.ContentBytes, row: row}
}

// describeThumbnail returns the thumbnail, whose ByteCount is 0 for a video without a poster.
func describeThumbnail(row model.Media) File {
	return File{Key: formatThumbnailKey(row.ID), ContentType: mediafile.PhotoContentType, ByteCount: row.ThumbnailBytes, row: row}
}

// GetVisibleFile authorizes the viewer as the entry, message, profile or community that holds the media would.
func (s *Service) GetVisibleFile(ctx context.Context, viewerID, mediaID uuid.UUID, isThumbnail bool) (File, error) {
	db := s.DB.WithContext(ctx)
	if err := visibility.Require(db, viewerID, visibility.CanSeeMedia, "media", mediaID); err != nil {
		return File{}, err
	}
	var row model.Media
	if err := db.Find(&row, "id = ? AND status = ?", mediaID, api.MediaStatusReady).Error; err != nil {
		return File{}, fmt.Errorf("load media id=%s: %w", mediaID, err)
	}
	file := describeContent(row)
	if isThumbnail {
		file = describeThumbnail(row)
	}
	if file.ByteCount == 0 {
		return File{}, problem.NewNotFound("media id=%s is not ready or has no file of this size", mediaID)
	}
	return file, nil
}

// OpenFile returns a reader that fetches and decrypts on demand, under ctx.
func (s *Service) OpenFile(ctx context.Context, file File) (*io.SectionReader, error) {
	files, err := s.openEncryptedStore(file.row)
	if err != nil {
		return nil, err
	}
	return files.Open(ctx, file.Key, file.ByteCount)
}
