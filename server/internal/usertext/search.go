package usertext

import (
	"strings"
	"sync/atomic"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

// Letters whose accent Unicode does not decompose, and the quotes that phone keyboards substitute.
var plainEquivalents = map[rune]rune{
	'ø': 'o', 'ł': 'l', 'đ': 'd', 'ħ': 'h', 'ı': 'i',
	'‘': '\'', '’': '\'', '“': '"', '”': '"',
}

// foldedCharacter is the result of folding one character.
type foldedCharacter struct {
	text string
	// isPlain is set for a letter that folds to itself and cannot join the character before it.
	isPlain bool
	// canCompose is set if text can join the character before it, as a Korean jamo does.
	canCompose bool
	// isInert is set if no following character can join text, as holds for most Indic consonants.
	isInert bool
	// combiningClass is the canonical order of the marks on one letter, and 0 for a letter.
	combiningClass uint8
}

const blockSize = 256

// foldedBlocks caches the first two Unicode planes, one block at a time. Journal search folds years
// of text per request, and normalizing all of it would take up to a second.
var foldedBlocks [0x20000 / blockSize]atomic.Pointer[[blockSize]foldedCharacter]

// Fold removes case and accents, so that "Café" and "cafe" compare equal.
func Fold(text string) string {
	return string(AppendFolded(make([]byte, 0, len(text)), []byte(text)))
}

// AppendFolded appends Fold(text) to result.
func AppendFolded(result, text []byte) []byte {
	// A segment is one letter with the marks and jamo that follow it. Only these can interact.
	segmentStart := len(result)
	isNormalized, isLetterInert := true, false
	var previousClass uint8
	for len(text) > 0 {
		if length, lastCharacter := findPlainPrefix(text); length > 0 && isNormalized {
			result, text = append(result, text[:length]...), text[length:]
			last := lookUpCharacter(lastCharacter)
			segmentStart, isLetterInert, previousClass = len(result)-len(last.text), last.isInert, 0
			continue
		}
		character, length := utf8.DecodeRune(text)
		text = text[length:]
		folded := lookUpCharacter(character)
		switch {
		case folded.text == "":
			continue
		case folded.canCompose && !isLetterInert, 0 < folded.combiningClass && folded.combiningClass < previousClass:
			isNormalized = false
		case folded.combiningClass == 0:
			if !isNormalized {
				result = normalizeSuffix(result, segmentStart)
			}
			segmentStart, isLetterInert, isNormalized = len(result), folded.isInert, true
		}
		previousClass = folded.combiningClass
		result = append(result, folded.text...)
	}
	if !isNormalized {
		result = normalizeSuffix(result, segmentStart)
	}
	return result
}

// findPlainPrefix measures the start of text that can be copied. It reads only blocks that are already
// cached, because a call per character would double the time.
func findPlainPrefix(text []byte) (length int, lastCharacter rune) {
	for length < len(text) {
		character, characterLength := utf8.DecodeRune(text[length:])
		blockIndex := int(character) / blockSize
		if blockIndex >= len(foldedBlocks) {
			break
		}
		if block := foldedBlocks[blockIndex].Load(); block == nil || !block[uint8(character)].isPlain {
			break
		}
		length, lastCharacter = length+characterLength, character
	}
	return length, lastCharacter
}

func normalizeSuffix(text []byte, startIndex int) []byte {
	return append(text[:startIndex], norm.NFC.Bytes(text[startIndex:])...)
}

func lookUpCharacter(character rune) *foldedCharacter {
	blockIndex := int(character / blockSize)
	if blockIndex >= len(foldedBlocks) {
		return new(foldCharacter(character))
	}
	block := foldedBlocks[blockIndex].Load()
	if block == nil {
		block = new([blockSize]foldedCharacter)
		for offset := range block {
			block[offset] = foldCharacter(rune(blockIndex*blockSize + offset))
		}
		foldedBlocks[blockIndex].Store(block)
	}
	return &block[character%blockSize]
}

func foldCharacter(character rune) foldedCharacter {
	text := foldUncached(string(character))
	if text == "" {
		return foldedCharacter{}
	}
	_, lastLength := utf8.DecodeLastRuneInString(text)
	folded := foldedCharacter{
		text:           text,
		canCompose:     norm.NFC.QuickSpanString(text) < len(text),
		isInert:        norm.NFC.PropertiesString(text[len(text)-lastLength:]).BoundaryAfter(),
		combiningClass: norm.NFC.PropertiesString(text).CCC(),
	}
	// An invalid byte decodes as utf8.RuneError, and must not be copied.
	folded.isPlain = text == string(character) && character != utf8.RuneError && !folded.canCompose && folded.combiningClass == 0
	return folded
}

func foldUncached(text string) string {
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
