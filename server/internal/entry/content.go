package entry

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"threefold/server/api"
	"threefold/server/internal/encryption"
	"threefold/server/internal/model"
)

// Content is the encrypted part of an entry.
type Content struct {
	Items   []string     `json:"items"`
	Emotion *api.Emotion `json:"emotion,omitempty"`
}

// EncryptContent returns the content_ciphertext of the entry with the given id.
func EncryptContent(keyring *encryption.Keyring, entryID uuid.UUID, content Content) []byte {
	return keyring.Encrypt(model.EntryContentColumn, entryID, lo.Must(json.Marshal(content)))
}

// DecryptContent reverses EncryptContent.
func DecryptContent(keyring *encryption.Keyring, entryID uuid.UUID, ciphertext []byte) (Content, error) {
	plaintext, err := keyring.Decrypt(model.EntryContentColumn, entryID, ciphertext)
	if err != nil {
		return Content{}, err
	}
	var content Content
	if err := json.Unmarshal(plaintext, &content); err != nil {
		return Content{}, fmt.Errorf("decode content of entry id=%s: %w", entryID, err)
	}
	return content, nil
}
