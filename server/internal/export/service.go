// Package export streams a user's journal as a ZIP archive, in the format of docs/export.md.
package export

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"threefold/server/internal/account"
	"threefold/server/internal/entry"
	"threefold/server/internal/media"
)

// The text appears twice in the archive, compressed to about half.
const estimateBytesSQL = `
	SELECT 4096 + coalesce(sum(length(entry.content_ciphertext) + (
		SELECT coalesce(sum(media.content_bytes), 0) FROM entry_media JOIN media ON media.id = entry_media.media_id
		WHERE entry_media.entry_id = entry.id)), 0)::bigint
	FROM entries entry WHERE entry.author_id = ?`

// Service holds the dependencies of exports.
type Service struct {
	DB       *gorm.DB
	Accounts *account.Service
	Entries  *entry.Service
	Media    *media.Service
	Logger   *slog.Logger
	Now      func() time.Time
}

// Archive is written while Content is read. Closing Content stops the writing.
type Archive struct {
	FileName       string
	EstimatedBytes int64
	Content        io.ReadCloser
}

// OpenArchive starts an export that outlives ctx. It holds no database connection while it waits
// for the reader, however slow that is.
func (s *Service) OpenArchive(ctx context.Context, userID uuid.UUID) (Archive, error) {
	user, err := s.Accounts.GetUser(ctx, userID)
	if err != nil {
		return Archive{}, err
	}
	var estimatedBytes int64
	if err := s.DB.WithContext(ctx).Raw(estimateBytesSQL, userID).Scan(&estimatedBytes).Error; err != nil {
		return Archive{}, fmt.Errorf("estimate export size of userID=%s: %w", userID, err)
	}

	source := &journal{service: s, user: user, exportedAt: s.Now(), filesByPath: map[string]fileReference{}}
	reader, writer := io.Pipe()
	go func() {
		err := writeArchive(context.WithoutCancel(ctx), writer, source)
		if err != nil && !errors.Is(err, io.ErrClosedPipe) {
			s.Logger.Error("export failed", "userID", userID, "error", err)
		}
		writer.CloseWithError(err)
	}()
	fileName := "threefold-journal-" + source.exportedAt.Format(time.DateOnly) + ".zip"
	return Archive{FileName: fileName, EstimatedBytes: estimatedBytes, Content: reader}, nil
}
