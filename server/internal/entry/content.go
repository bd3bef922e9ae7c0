package entry

import (
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"threefold/server/api"
	"threefold/server/internal/encryption"
	"threefold/server/internal/model"
)

// The plaintext is the emotion and the items, separated by NUL, which the contract refuses in an
// item. Search decodes a whole journal per request, which is too slow with JSON.
const fieldSeparator = "\x00"

// Content is the encrypted part of an entry.
type Content struct {
	Items   []string
	Emotion *api.Emotion
}

// EncryptContent returns the content_ciphertext of the entry with the given id.
func EncryptContent(keyring *encryption.Keyring, entryID uuid.UUID, content Content) []byte {
	fields := append([]string{string(lo.FromPtr(content.Emotion))}, content.Items...)
	return keyring.Encrypt(model.EntryContentColumn, entryID, []byte(strings.Join(fields, fieldSeparator)))
}

// DecryptContent reverses EncryptContent.
func DecryptContent(keyring *encryption.Keyring, entryID uuid.UUID, ciphertext []byte) (Content, error) {
	plaintext, err := keyring.Decrypt(model.EntryContentColumn, entryID, ciphertext)
	if err != nil {
		return Content{}, err
	}
	fields := strings.Split(string(plaintext), fieldSeparator)
	return Content{Emotion: lo.EmptyableToPtr(api.Emotion(fields[0])), Items: fields[1:]}, nil
}
