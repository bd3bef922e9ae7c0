// Package usertext normalizes text as people type and paste it.
package usertext

import (
	"strings"
	"unicode"

	"threefold/server/internal/problem"
)

// Zero-width space, word joiner and byte order mark, which arrive with pasted text.
const zeroWidthCharacters = "\u200b\u2060\ufeff"

func isBlank(character rune) bool {
	return unicode.IsSpace(character) || strings.ContainsRune(zeroWidthCharacters, character)
}

// Trim removes leading and trailing white space and zero-width characters.
func Trim(text string) string {
	return strings.TrimFunc(text, isBlank)
}

// CollapseSpace trims text and replaces each run of white space with one space, for names.
func CollapseSpace(text string) string {
	return strings.Join(strings.Fields(Trim(text)), " ")
}

// RequireText trims text and refuses a blank result, naming field.
func RequireText(field, text string) (string, error) {
	trimmed := Trim(text)
	if trimmed == "" {
		return "", problem.NewInvalidInput(field, "must not be blank")
	}
	return trimmed, nil
}

// NormalizeHandle returns a typed handle as it is stored: trimmed, in lowercase and without its @.
func NormalizeHandle(input string) string {
	return strings.TrimLeft(strings.ToLower(Trim(input)), "@＠")
}
