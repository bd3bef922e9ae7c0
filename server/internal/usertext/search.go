package usertext

import (
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

// Letters whose accent Unicode does not decompose, and the quotes that phone keyboards substitute.
var plainEquivalents = map[rune]rune{
	'ø': 'o', 'ł': 'l', 'đ': 'd', 'ħ': 'h', 'ı': 'i',
	'‘': '\'', '’': '\'', '“': '"', '”': '"',
}

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// Fold removes case and accents, so that "Café" and "cafe" compare equal.
func Fold(text string) string {
	decomposed := norm.NFKD.String(text)
	return norm.NFC.String(strings.Map(removeAccent, cases.Fold().String(decomposed)))
}

func removeAccent(character rune) rune {
	if character <= unicode.MaxASCII {
		return character
	}
	if isAccent(character) {
		return -1
	}
	if equivalent, ok := plainEquivalents[character]; ok {
		return equivalent
	}
	return character
}

// isAccent excludes the marks of scripts such as Devanagari and Thai, where they are vowels.
func isAccent(character rune) bool {
	isCombiningDiacritic := '\u0300' <= character && character <= '\u036f'
	return isCombiningDiacritic ||
		unicode.Is(unicode.Variation_Selector, character) ||
		isOptionalVowelMark(character)
}

func isOptionalVowelMark(character rune) bool {
	isHebrewOrArabic := '\u0590' <= character && character <= '\u06ff'
	return isHebrewOrArabic && unicode.Is(unicode.Mn, character)
}

// EscapeLike makes text match literally inside a LIKE pattern.
func EscapeLike(text string) string {
	return likeEscaper.Replace(text)
}
