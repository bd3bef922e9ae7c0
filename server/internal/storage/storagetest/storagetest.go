// Package storagetest provides stores for tests.
package storagetest

import (
	"context"
	"errors"
	"io"
	"net/http/httptest"
	"sync/atomic"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"threefold/server/internal/storage"
)

// RunWithEachStore runs test once with an empty directory and once with an empty bucket.
func RunWithEachStore(t *testing.T, test func(t *testing.T, store storage.Store)) {
	t.Helper()
	t.Run("disk", func(t *testing.T) { test(t, NewDisk(t)) })
	t.Run("s3", func(t *testing.T) { test(t, newS3(t)) })
}

// NewDisk returns a store in a temporary directory.
func NewDisk(t *testing.T) storage.Store {
	t.Helper()
	store, err := storage.NewDisk(t.TempDir())
	require.NoError(t, err)
	return store
}

func newS3(t *testing.T) storage.Store {
	t.Helper()
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("media"))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	return storage.NewS3(storage.S3Config{
		Endpoint: server.URL, Region: "us-east-1", Bucket: "media", AccessKeyID: "test", SecretAccessKey: "test",
	})
}

// FaultyStore fails every operation while IsFailing is set.
type FaultyStore struct {
	Store     storage.Store
	IsFailing atomic.Bool
}

var errStoreFailure = errors.New("the store was set to fail")

// Put implements storage.Store.
func (s *FaultyStore) Put(ctx context.Context, key string, content io.Reader, byteCount int64) error {
	if s.IsFailing.Load() {
		return errStoreFailure
	}
	return s.Store.Put(ctx, key, content, byteCount)
}

// ReadAt implements storage.Store.
func (s *FaultyStore) ReadAt(ctx context.Context, key string, buffer []byte, offset int64) error {
	if s.IsFailing.Load() {
		return errStoreFailure
	}
	return s.Store.ReadAt(ctx, key, buffer, offset)
}

// DeleteDirectory implements storage.Store.
func (s *FaultyStore) DeleteDirectory(ctx context.Context, directory string) error {
	if s.IsFailing.Load() {
		return errStoreFailure
	}
	return s.Store.DeleteDirectory(ctx, directory)
}
