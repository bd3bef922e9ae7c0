// Package storagetest runs a test against every storage.Store implementation.
package storagetest

import (
	"net/http/httptest"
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
