package stats

import (
	"cmp"
	_ "embed"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"github.com/clipperhouse/uax29/v2/graphemes"
	"github.com/clipperhouse/uax29/v2/words"
	"github.com/samber/lo"
	"golang.org/x/text/cases"
	"golang.org/x/text/language"
	"golang.org/x/text/unicode/norm"

	"threefold/server/api"
)

const topWordCount = 12

//go:embed stop_words.txt
var stopWordFile string

var (
	commentPattern = regexp.MustCompile(`#.*`)
	stopWords      = lo.Keyify(strings.Fields(cases.Fold().String(commentPattern.ReplaceAllString(stopWordFile, ""))))

	// Lowercasing the Turkish İ leaves a combining dot after the i.
	spellingReplacer = strings.NewReplacer("’", "'", "‘", "'", "ʼ", "'", "i\u0307", "i")
	// cliticPattern matches an English possessive and a French or Italian elision.
	cliticPattern = regexp.MustCompile(`'s$|^(qu|[cdjlmnst]|all|dell|nell|un)'`)
)

// findTopWords returns the most frequent words of items, with ties in alphabetical order.
func findTopWords(items []string) []api.WordCount {
	// Tokens are counted first, so that each distinct one is normalized only once.
	tokenCounts := map[string]int{}
	for _, item := range items {
		for tokens := words.FromString(item); tokens.Next(); {
			tokenCounts[tokens.Value()]++
		}
	}

	lowerCaser, foldCaser := cases.Lower(language.Und), cases.Fold()
	countsByFoldedWord := map[string]api.WordCount{}
	for token, count := range tokenCounts {
		word := cliticPattern.ReplaceAllString(spellingReplacer.Replace(lowerCaser.String(norm.NFKC.String(token))), "")
		// Folding merges "Straße" and "STRASSE" but misspells them, so the lowercase word is the one shown.
		folded := foldCaser.String(word)
		if isWord(word) && !lo.HasKey(stopWords, folded) {
			previous := countsByFoldedWord[folded]
			countsByFoldedWord[folded] = api.WordCount{Word: max(previous.Word, word), Count: previous.Count + count}
		}
	}

	wordCounts := lo.Values(countsByFoldedWord)
	slices.SortFunc(wordCounts, func(a, b api.WordCount) int {
		return cmp.Or(cmp.Compare(b.Count, a.Count), cmp.Compare(a.Word, b.Word))
	})
	return wordCounts[:min(len(wordCounts), topWordCount)]
}

// isWord excludes numbers, emoji and the single characters into which Chinese, Japanese and Thai
// text is segmented. One Korean syllable can be a whole word.
func isWord(token string) bool {
	isSingleCharacter := graphemes.FromString(token).First() == token
	isKorean := strings.ContainsFunc(token, func(character rune) bool { return unicode.Is(unicode.Hangul, character) })
	return strings.ContainsFunc(token, unicode.IsLetter) && (!isSingleCharacter || isKorean)
}
