// Package encryption encrypts column values and hashes lookup keys.
package encryption

import (
	"bytes"
	"crypto/aes"
	"crypto/cipher"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"regexp"
	"strings"

	"github.com/google/uuid"
)

const (
	keyByteCount   = 32
	keyIDSeparator = ":"
)

var keyIDPattern = regexp.MustCompile(`^[A-Za-z0-9_-]{1,32}$`)

// Column names an encrypted column as "table.column". The column's name ends in _ciphertext and its
// table has a uuid primary key named id; key rotation finds encrypted values by that convention.
type Column string

// Keyring encrypts with its first key and decrypts with any. A ciphertext is the key id, a colon,
// and the AES-256-GCM nonce, data and tag.
type Keyring struct {
	currentKeyID   string
	currentKeyHash [sha256.Size]byte
	ciphers        map[string]cipher.AEAD
}

// GenerateKey returns 32 random bytes in base64.
func GenerateKey() string {
	key := make([]byte, keyByteCount)
	rand.Read(key)
	return base64.StdEncoding.EncodeToString(key)
}

// ParseKeyring reads comma-separated keys of the form id:base64.
func ParseKeyring(encodedKeys string) (*Keyring, error) {
	keyring := &Keyring{ciphers: map[string]cipher.AEAD{}}
	for index, element := range strings.Split(encodedKeys, ",") {
		keyID, encodedKey, hasSeparator := strings.Cut(strings.TrimSpace(element), keyIDSeparator)
		if !hasSeparator || !keyIDPattern.MatchString(keyID) {
			return nil, fmt.Errorf("key %d must be id:base64, with an id that matches %s", index+1, keyIDPattern)
		}
		if keyring.ciphers[keyID] != nil {
			return nil, fmt.Errorf("key id=%s appears twice", keyID)
		}
		aead, err := newCipher(encodedKey)
		if err != nil {
			return nil, fmt.Errorf("key id=%s: %w", keyID, err)
		}
		keyring.ciphers[keyID] = aead
		if index == 0 {
			keyring.currentKeyID = keyID
			keyring.currentKeyHash = sha256.Sum256([]byte(encodedKey))
		}
	}
	return keyring, nil
}

func newCipher(encodedKey string) (cipher.AEAD, error) {
	key, err := base64.StdEncoding.DecodeString(encodedKey)
	if err != nil || len(key) != keyByteCount {
		return nil, fmt.Errorf("must be %d bytes in base64", keyByteCount)
	}
	block, err := aes.NewCipher(key)
	if err != nil {
		return nil, err
	}
	return cipher.NewGCMWithRandomNonce(block)
}

// CurrentPrefix returns the bytes that start every ciphertext under the first key.
func (k *Keyring) CurrentPrefix() []byte {
	return []byte(k.currentKeyID + keyIDSeparator)
}

// CurrentFingerprint identifies the first key without revealing it.
func (k *Keyring) CurrentFingerprint() string {
	return fmt.Sprintf("%s/%x", k.currentKeyID, k.currentKeyHash[:4])
}

// Encrypt returns a ciphertext that decrypts only for the same column and row.
func (k *Keyring) Encrypt(column Column, rowID uuid.UUID, plaintext []byte) []byte {
	return k.ciphers[k.currentKeyID].Seal(k.CurrentPrefix(), nil, plaintext, buildAssociatedData(column, rowID))
}

// Decrypt reverses Encrypt.
func (k *Keyring) Decrypt(column Column, rowID uuid.UUID, ciphertext []byte) ([]byte, error) {
	return k.AppendDecrypted(nil, column, rowID, ciphertext)
}

// AppendDecrypted appends the result of Decrypt to buffer.
func (k *Keyring) AppendDecrypted(buffer []byte, column Column, rowID uuid.UUID, ciphertext []byte) ([]byte, error) {
	keyID, sealed, _ := bytes.Cut(ciphertext, []byte(keyIDSeparator))
	aead, ok := k.ciphers[string(keyID)]
	if !ok {
		return nil, fmt.Errorf("decrypt %s id=%s: key id=%.32q is not in ENCRYPTION_KEYS", column, rowID, keyID)
	}
	plaintext, err := aead.Open(buffer, nil, sealed, buildAssociatedData(column, rowID))
	if err != nil {
		return nil, fmt.Errorf("decrypt %s id=%s: %w", column, rowID, err)
	}
	return plaintext, nil
}

func buildAssociatedData(column Column, rowID uuid.UUID) []byte {
	return append([]byte(column), rowID[:]...)
}
