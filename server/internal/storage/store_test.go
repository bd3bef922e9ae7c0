package storage_test

import (
	"errors"
	"io"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"threefold/server/internal/storage"
	"threefold/server/internal/storage/storagetest"
)

func putText(t *testing.T, store storage.Store, key, text string) {
	t.Helper()
	require.NoError(t, store.Put(t.Context(), key, strings.NewReader(text), int64(len(text))))
}

func readFirstByte(t *testing.T, store storage.Store, key string) error {
	t.Helper()
	return store.ReadAt(t.Context(), key, make([]byte, 1), 0)
}

func TestReadAtReturnsTheRequestedRange(t *testing.T) {
	storagetest.RunWithEachStore(t, func(t *testing.T, store storage.Store) {
		putText(t, store, "a/object", "0123456789")

		buffer := make([]byte, 4)
		require.NoError(t, store.ReadAt(t.Context(), "a/object", buffer, 6))

		assert.Equal(t, "6789", string(buffer))
	})
}

func TestReadAtFailsPastTheEndOfAnObject(t *testing.T) {
	storagetest.RunWithEachStore(t, func(t *testing.T, store storage.Store) {
		putText(t, store, "a/object", "0123456789")

		assert.Error(t, store.ReadAt(t.Context(), "a/object", make([]byte, 5), 6))
	})
}

func TestPutReplacesAnObject(t *testing.T) {
	storagetest.RunWithEachStore(t, func(t *testing.T, store storage.Store) {
		putText(t, store, "a/object", "old")
		putText(t, store, "a/object", "new")

		buffer := make([]byte, 3)
		require.NoError(t, store.ReadAt(t.Context(), "a/object", buffer, 0))

		assert.Equal(t, "new", string(buffer))
	})
}

func TestInterruptedPutStoresNothing(t *testing.T) {
	storagetest.RunWithEachStore(t, func(t *testing.T, store storage.Store) {
		content := io.MultiReader(strings.NewReader("half"), iotest.ErrReader(errors.New("interrupted")))

		require.Error(t, store.Put(t.Context(), "a/object", content, 8))

		assert.ErrorIs(t, readFirstByte(t, store, "a/object"), storage.ErrNotFound)
	})
}

func TestDeleteDirectoryDeletesOnlyTheObjectsUnderIt(t *testing.T) {
	storagetest.RunWithEachStore(t, func(t *testing.T, store storage.Store) {
		putText(t, store, "a/object", "x")
		putText(t, store, "a/nested/object", "x")
		putText(t, store, "ab/object", "x")

		require.NoError(t, store.DeleteDirectory(t.Context(), "a"))

		require.ErrorIs(t, readFirstByte(t, store, "a/object"), storage.ErrNotFound)
		require.ErrorIs(t, readFirstByte(t, store, "a/nested/object"), storage.ErrNotFound)
		assert.NoError(t, readFirstByte(t, store, "ab/object"))
	})
}

func TestDeleteDirectoryAcceptsAnAbsentDirectory(t *testing.T) {
	storagetest.RunWithEachStore(t, func(t *testing.T, store storage.Store) {
		assert.NoError(t, store.DeleteDirectory(t.Context(), "absent/nested"))
	})
}
