package media

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"

	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/database"
	"threefold/server/internal/mediafile"
	"threefold/server/internal/model"
	"threefold/server/internal/problem"
	"threefold/server/internal/storage"
)

// errFileRefused accompanies a refusal of the assembled file, which no retry can change.
var errFileRefused = errors.New("file refused")

// completeUpload stores the processed file, and describes it in row.
func (s *Service) completeUpload(
	ctx context.Context, tx *gorm.DB, files *storage.EncryptedStore, row *model.Media, lastChunk []byte,
) error {
	storedCount := len(row.ChunkSizes)
	upload := &chunkReader{sizes: append(row.ChunkSizes, int64(len(lastChunk)))}
	upload.openChunk = func(index int) (io.ReaderAt, error) {
		if index == storedCount {
			return bytes.NewReader(lastChunk), nil
		}
		return files.Open(ctx, formatChunkKey(row.ID, index), upload.sizes[index])
	}
	storeFile := storePhoto
	if row.Kind == api.MediaKindVideo {
		storeFile = storeVideo
		if err := database.SetIdleTimeout(tx, videoAssemblyTimeout); err != nil {
			return err
		}
	}
	if err := storeFile(ctx, files, row, upload); err != nil {
		if refusal, ok := errors.AsType[*problem.Error](err); ok && refusal.Code != api.ProblemCodeUnavailable {
			return fmt.Errorf("%w: %w", errFileRefused, err)
		}
		return err
	}
	row.Status, row.ChunkSizes = api.MediaStatusReady, nil
	if storedCount == 0 {
		return nil
	}
	return s.Queue.Add(tx, JobDeleteChunks, row.ID)
}

func storePhoto(ctx context.Context, files *storage.EncryptedStore, row *model.Media, upload io.ReaderAt) error {
	content := make([]byte, row.TotalBytes)
	if _, err := upload.ReadAt(content, 0); err != nil {
		return err
	}
	photo, err := mediafile.ProcessPhoto(ctx, content)
	if err != nil {
		return err
	}
	row.ContentType, row.Width, row.Height = mediafile.PhotoContentType, photo.Width, photo.Height
	row.ContentBytes, row.ThumbnailBytes = int64(len(photo.Content)), int64(len(photo.Thumbnail))
	if err := files.Put(ctx, formatContentKey(row.ID), bytes.NewReader(photo.Content), row.ContentBytes); err != nil {
		return err
	}
	return files.Put(ctx, formatThumbnailKey(row.ID), bytes.NewReader(photo.Thumbnail), row.ThumbnailBytes)
}

func storeVideo(ctx context.Context, files *storage.EncryptedStore, row *model.Media, upload io.ReaderAt) error {
	video, err := mediafile.ProcessVideo(upload, row.TotalBytes)
	if err != nil {
		return err
	}
	row.ContentType, row.Width, row.Height = video.ContentType, video.Width, video.Height
	row.ContentBytes, row.DurationSec = row.TotalBytes, &video.DurationSec
	return files.Put(ctx, formatContentKey(row.ID), video.Content, row.ContentBytes)
}

// chunkReader reads consecutive chunks as one file. It keeps one chunk open, which bounds its memory.
type chunkReader struct {
	sizes        []int64
	openChunk    func(index int) (io.ReaderAt, error)
	current      io.ReaderAt
	currentIndex int
}

func (r *chunkReader) ReadAt(buffer []byte, offset int64) (int, error) {
	readCount := 0
	for index, size := range r.sizes {
		if offset >= size {
			offset -= size
			continue
		}
		if r.current == nil || r.currentIndex != index {
			chunk, err := r.openChunk(index)
			if err != nil {
				return readCount, err
			}
			r.current, r.currentIndex = chunk, index
		}
		part := buffer[readCount:min(len(buffer), readCount+int(size-offset))]
		if _, err := io.ReadFull(io.NewSectionReader(r.current, offset, size-offset), part); err != nil {
			return readCount, err
		}
		if readCount += len(part); readCount == len(buffer) {
			return readCount, nil
		}
		offset = 0
	}
	return readCount, io.EOF
}
