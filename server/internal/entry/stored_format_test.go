package entry_test

import (
	"encoding/base64"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/encryption"
	"threefold/server/internal/entry"
)

// Databases hold entries in this format, so the ciphertext below must never be regenerated.
func TestAnEntryInTheFirstStoredFormatDecrypts(t *testing.T) {
	keyring := lo.Must(encryption.ParseKeyring("1:BwcHBwcHBwcHBwcHBwcHBwcHBwcHBwcHBwcHBwcHBwc="))
	ciphertext := lo.Must(base64.StdEncoding.DecodeString("MTq7wuqC4uSZg+EtHtC8PeEPd4Ws0icLcizofY3xhIKJ1gxk3pPbJBwNcHMjQro="))

	content, err := entry.DecryptContent(keyring, uuid.MustParse("01a2b3c4-d5e6-7f80-91a2-b3c4d5e6f708"), ciphertext)

	require.NoError(t, err)
	require.Equal(t, entry.Content{Items: []string{"Café", "감사"}, Emotion: new(api.EmotionCalm)}, content)
}
