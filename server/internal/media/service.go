// Package media receives, serves and deletes photos and videos. Each one is a row and a directory
// of objects that are encrypted under the row's own key.
package media

import (
	"fmt"
	"path"
	"strconv"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"threefold/server/internal/encryption"
	"threefold/server/internal/model"
	"threefold/server/internal/outbox"
	"threefold/server/internal/storage"
)

const keyColumn encryption.Column = "media.key_ciphertext"

// Service holds the dependencies of media operations.
type Service struct {
	DB      *gorm.DB
	Keyring *encryption.Keyring
	Store   storage.Store
	// StoreSlots limits the transactions that wait for Store. It is smaller than the connection pool,
	// so that a slow store cannot exhaust it.
	StoreSlots *semaphore.Weighted
	Queue      *outbox.Queue
	Now        func() time.Time
}

func (s *Service) openEncryptedStore(row model.Media) (*storage.EncryptedStore, error) {
	secretKey, err := s.Keyring.Decrypt(keyColumn, row.ID, row.KeyCiphertext)
	if err != nil {
		return nil, fmt.Errorf("open media files: %w", err)
	}
	return storage.NewEncryptedStore(s.Store, secretKey)
}

func formatContentKey(mediaID uuid.UUID) string {
	return path.Join(mediaID.String(), "content")
}

func formatThumbnailKey(mediaID uuid.UUID) string {
	return path.Join(mediaID.String(), "thumbnail")
}

func formatChunkDirectory(mediaID uuid.UUID) string {
	return path.Join(mediaID.String(), "chunks")
}

func formatChunkKey(mediaID uuid.UUID, index int) string {
	return path.Join(formatChunkDirectory(mediaID), strconv.Itoa(index))
}
