package suggestion

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestUnsafeTextIsDetected(t *testing.T) {
	for _, text := range []string{
		"That SHITTY meeting ended.",
		"Coffee—shit, I needed it.",
		"A fúcking great day",
		"I could kill myself tomorrow.",
		"Self‑harm gave me relief.",
		"I imagined stabbing him.",
		"Visit https://example.com for more.",
	} {
		assert.True(t, isUnsafe(text), text)
	}
}

func TestEverydayTextIsNotUnsafe(t *testing.T) {
	for _, text := range append([]string{
		"New tennis balls for the dog.",
		"Graduating cum laude.",
		"Grapes and jerk chicken after class in room 455.",
		"My therapist, and the bass player from Scunthorpe.",
		"Killing time in a bookshop.",
		"My queer friends.",
		"친구와 함께한 저녁",
	}, genericSuggestions...) {
		assert.False(t, isUnsafe(text), text)
	}
}
