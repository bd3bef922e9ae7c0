package media

import (
	"net/http"

	"github.com/google/uuid"

	"threefold/server/api"
	"threefold/server/internal/mediafile"
	"threefold/server/internal/problem"
)

const (
	// MaxChunkBytes is the limit of one request's file part.
	MaxChunkBytes = 2 << 20
	// maxChunkCount sets a minimum chunk size, because each chunk becomes an object.
	maxChunkCount = 2000
)

// Chunk is a range of the file that ClientID identifies.
type Chunk struct {
	ClientID      uuid.UUID
	Kind          api.MediaKind
	TotalBytes    int64
	ByteOffset    int64
	PosterMediaID *uuid.UUID
	Content       []byte
}

func (c Chunk) countBytes() int64 {
	return int64(len(c.Content))
}

func (c Chunk) isLast() bool {
	return c.ByteOffset+c.countBytes() == c.TotalBytes
}

func (c Chunk) validateFields() error {
	if !c.Kind.Valid() {
		return problem.NewInvalidInput("kind", "must be photo or video")
	}
	if err := mediafile.CheckSize(c.Kind, c.TotalBytes); err != nil {
		return err
	}
	minChunkBytes := (c.TotalBytes + maxChunkCount - 1) / maxChunkCount
	switch {
	case c.TotalBytes < 1:
		return problem.NewInvalidInput("totalBytes", "must be at least 1")
	case c.ByteOffset < 0 || c.ByteOffset >= c.TotalBytes:
		return problem.NewInvalidInput("byteOffset", "must be from 0 to %d", c.TotalBytes-1)
	case c.countBytes() > MaxChunkBytes:
		return problem.New(http.StatusRequestEntityTooLarge, api.ProblemCodePayloadTooLarge,
			"file: has %d bytes; a chunk may have at most %d", c.countBytes(), MaxChunkBytes).WithField("file")
	case c.ByteOffset+c.countBytes() > c.TotalBytes:
		return problem.NewInvalidInput("file", "ends after totalBytes=%d", c.TotalBytes)
	case !c.isLast() && c.countBytes() < minChunkBytes:
		return problem.NewInvalidInput("file", "must have at least %d bytes unless it is the last chunk", minChunkBytes)
	case c.PosterMediaID != nil && c.Kind != api.MediaKindVideo:
		return problem.NewInvalidInput("posterMediaId", "is allowed only for a video")
	case c.ByteOffset == 0 && c.countBytes() >= mediafile.SignatureBytes:
		// A file of the wrong format is refused before the rest of it is sent.
		_, err := mediafile.CheckFormat(c.Kind, c.Content)
		return err
	}
	return nil
}
