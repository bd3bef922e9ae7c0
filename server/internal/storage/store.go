// Package storage keeps opaque objects on local disk or in an S3-compatible bucket, and encrypts
// them in a format that allows random access.
package storage

import (
	"context"
	"errors"
	"io"
)

// ErrNotFound reports that no object has the requested key.
var ErrNotFound = errors.New("object not found")

// Store holds objects under slash-separated keys.
type Store interface {
	// Put stores exactly byteCount bytes of content. The object appears whole or not at all.
	Put(ctx context.Context, key string, content io.Reader, byteCount int64) error
	// ReadAt fills buffer with the object's bytes from offset, or returns an error.
	ReadAt(ctx context.Context, key string, buffer []byte, offset int64) error
	// DeleteDirectory deletes every object under directory. An absent directory is not an error.
	DeleteDirectory(ctx context.Context, directory string) error
}
