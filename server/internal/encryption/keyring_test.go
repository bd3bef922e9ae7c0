package encryption_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"threefold/server/internal/encryption"
)

const column encryption.Column = "notes.text_ciphertext"

func parseKeyring(t *testing.T, encodedKeys string) *encryption.Keyring {
	keyring, err := encryption.ParseKeyring(encodedKeys)
	require.NoError(t, err)
	return keyring
}

func TestAnOlderKeyStillDecrypts(t *testing.T) {
	oldKey, rowID := "old:"+encryption.GenerateKey(), uuid.New()
	ciphertext := parseKeyring(t, oldKey).Encrypt(column, rowID, []byte("soup"))

	plaintext, err := parseKeyring(t, "new:"+encryption.GenerateKey()+", "+oldKey).Decrypt(column, rowID, ciphertext)

	require.NoError(t, err)
	require.Equal(t, "soup", string(plaintext))
}

func TestACiphertextDoesNotDecryptForAnotherRow(t *testing.T) {
	keyring := parseKeyring(t, "1:"+encryption.GenerateKey())

	_, err := keyring.Decrypt(column, uuid.New(), keyring.Encrypt(column, uuid.New(), []byte("soup")))

	require.Error(t, err)
}

func TestAMissingKeyIsNamed(t *testing.T) {
	rowID := uuid.New()
	ciphertext := parseKeyring(t, "old:"+encryption.GenerateKey()).Encrypt(column, rowID, []byte("soup"))

	_, err := parseKeyring(t, "new:"+encryption.GenerateKey()).Decrypt(column, rowID, ciphertext)

	require.ErrorContains(t, err, `key id="old" is not in ENCRYPTION_KEYS`)
}

func TestMalformedKeysAreRefusedWithoutPrintingThem(t *testing.T) {
	key := encryption.GenerateKey()
	for _, encodedKeys := range []string{"", key, "1:c2hvcnQ=", "1:" + key + ",1:" + key} {
		_, err := encryption.ParseKeyring(encodedKeys)

		require.Error(t, err)
		require.NotContains(t, err.Error(), key)
	}
}
