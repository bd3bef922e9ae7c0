package encryption

import (
	"crypto/hmac"
	"crypto/sha256"
)

// HashKey is the secret of a keyed hash, by which an encrypted value can be looked up.
type HashKey []byte

// Hash returns the HMAC-SHA-256 of value.
func (key HashKey) Hash(value string) []byte {
	mac := hmac.New(sha256.New, key)
	mac.Write([]byte(value))
	return mac.Sum(nil)
}
