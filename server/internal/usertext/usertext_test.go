package usertext_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"threefold/server/internal/usertext"
)

func TestFoldRemovesCaseAndAccents(t *testing.T) {
	for text, expected := range map[string]string{
		"Café":       "cafe",
		"Cafe\u0301": "cafe",
		"STRAßE":     "strasse",
		"Łódź":       "lodz",
		"İstanbul":   "istanbul",
		"Mom’s":      "mom's",
		"شُكْرًا":    "شكرا",
	} {
		require.Equal(t, expected, usertext.Fold(text))
	}
}

func TestFoldKeepsMarksThatChangeAWord(t *testing.T) {
	for _, text := range []string{"감사", "ありがとう", "धन्यवाद", "ขอบคุณ"} {
		require.Equal(t, text, usertext.Fold(text))
	}
}

func TestRequireTextRefusesInvisibleText(t *testing.T) {
	_, err := usertext.RequireText("text", " \u200b\n\u00a0")

	require.ErrorContains(t, err, "text: must not be blank")
}

func TestFoldComposesSeparatelyEncodedLetters(t *testing.T) {
	for text, expected := range map[string]string{"\u1100\u1161\u11b7": "감", "か\u3099": "が", "ｶﾞ": "ガ", "ｶﾞ Aｷﾞ": "ガ aギ", "\u0995\u09c7\u09be": "\u0995\u09cb"} {
		require.Equal(t, expected, usertext.Fold(text))
	}
}
