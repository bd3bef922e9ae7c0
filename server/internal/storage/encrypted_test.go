package storage_test

import (
	"bytes"
	"crypto/rand"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"threefold/server/internal/storage"
	"threefold/server/internal/storage/storagetest"
)

func encryptWithNewKey(t *testing.T, store storage.Store) *storage.EncryptedStore {
	t.Helper()
	secretKey, err := storage.GenerateSecretKey()
	require.NoError(t, err)
	encrypted, err := storage.NewEncryptedStore(store, secretKey)
	require.NoError(t, err)
	return encrypted
}

func TestEncryptedObjectsRoundTripAtBlockBoundaries(t *testing.T) {
	storagetest.RunWithEachStore(t, func(t *testing.T, store storage.Store) {
		encrypted := encryptWithNewKey(t, store)
		for _, byteCount := range []int64{1, 64<<10 - 1, 64 << 10, 64<<10 + 1, 1 << 20, 2<<20 + 5} {
			expected := make([]byte, byteCount)
			_, _ = rand.Read(expected)
			require.NoError(t, encrypted.Put(t.Context(), "a/object", bytes.NewReader(expected), byteCount))

			reader, err := encrypted.Open(t.Context(), "a/object", byteCount)
			require.NoError(t, err)
			actual, err := io.ReadAll(reader)

			require.NoError(t, err)
			assert.True(t, bytes.Equal(expected, actual), "byteCount=%d", byteCount)
		}
	})
}

func TestEncryptedObjectCannotBeOpenedWithAnotherKey(t *testing.T) {
	store := storagetest.NewDisk(t)
	require.NoError(t, encryptWithNewKey(t, store).Put(t.Context(), "a/object", strings.NewReader("secret"), 6))

	_, err := encryptWithNewKey(t, store).Open(t.Context(), "a/object", 6)

	assert.ErrorContains(t, err, "decrypt object")
}
