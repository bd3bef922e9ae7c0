package usertext

import (
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestFoldingByCharacterEqualsFoldingTheWholeText(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 0))
	for range 100_000 {
		// Characters interact only within one script, so they are drawn from one range.
		firstCharacter := random.Int32N(0x400) * 0x80
		characters := make([]rune, 5)
		for index := range characters {
			characters[index] = firstCharacter + random.Int32N(0x80)
		}
		text := string(characters)

		require.Equal(t, foldUncached(text), Fold(text), "%+q", text)
	}
}

func TestFoldingReplacesEveryInvalidByte(t *testing.T) {
	require.Equal(t, "a\ufffd\ufffdb", Fold("a\xff\xffb"))
}
