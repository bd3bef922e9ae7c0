package media

import (
	"context"
	"io"

	"threefold/server/internal/mediafile"
	"threefold/server/internal/model"
)

// File describes the content or the thumbnail of ready media.
type File struct {
	// Key identifies the bytes, which never change.
	Key         string
	ContentType string
	ByteCount   int64
	row         model.Media
}

// DescribeContent returns the full photo or video.
func DescribeContent(row model.Media) File {
	return File{Key: formatContentKey(row.ID), ContentType: row.ContentType, ByteCount: row.ContentBytes, row: row}
}

// DescribeThumbnail returns the thumbnail, whose ByteCount is 0 for a video without a poster.
func DescribeThumbnail(row model.Media) File {
	return File{Key: formatThumbnailKey(row.ID), ContentType: mediafile.PhotoContentType, ByteCount: row.ThumbnailBytes, row: row}
}

// OpenFile returns a reader that fetches and decrypts on demand, under ctx.
func (s *Service) OpenFile(ctx context.Context, file File) (*io.SectionReader, error) {
	files, err := s.openEncryptedStore(file.row)
	if err != nil {
		return nil, err
	}
	return files.Open(ctx, file.Key, file.ByteCount)
}
