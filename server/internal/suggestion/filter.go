package suggestion

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	goaway "github.com/TwiN/go-away"
	"github.com/samber/lo"

	"threefold/server/internal/usertext"
)

// genericSuggestions replaces all three suggestions when any of them is unsafe.
var genericSuggestions = []string{
	"I made it through today, and took a moment to reflect on it.",
	"Someone who has been kind to me, recently or long ago.",
	"One small comfort, like a warm drink or a place to rest.",
}

// everydayWords are in go-away's dictionary but innocent in a journal, as in "tennis balls",
// "cum laude" and "jerk chicken".
var everydayWords = []string{
	"balls", "butt", "cum", "flange", "hoe", "jerk", "muff", "naked", "nips", "poop", "prick", "queer", "spunk",
}

// inflectedWords are missed by exact matching, which is needed to let "class" and "grape" through.
var inflectedWords = []string{
	"asses", "bastards", "bitches", "bitching", "bitchy", "bollocks", "boobs", "bullshit", "crappy", "cunts",
	"nazis", "pissed", "raped", "raping", "retarded", "shits", "shitty", "sluts", "slutty", "wanker", "whores",
}

// profaneStems match inside any word.
var profaneStems = []string{"faggot", "fuck", "masturbat", "porno", "prostitut"}

var profanityDetector = goaway.NewProfanityDetector().
	WithExactWord(true).
	// Leet-speak decoding would read "room 455" as a profanity.
	WithSanitizeLeetSpeak(false).
	WithCustomDictionary(
		slices.Concat(lo.Without(goaway.DefaultProfanities, everydayWords...), inflectedWords),
		[]string{"same sex"},
		slices.Concat(goaway.DefaultFalseNegatives, profaneStems),
	)

// harmPattern matches self-harm and violence in lowercase words that are joined by single spaces.
var harmPattern = regexp.MustCompile(`\b(` + strings.Join([]string{
	`suicid\w*`,
	`overdos\w*`,
	`self (harm|injur)\w*`,
	`(kill|hurt|harm|cut|hang|starv|punish)\w* (my|your)self`,
	`(end|ending|take|taking) (my|your) (own )?life`,
	`(end|ending) it all`,
	`better off (dead|without (me|you))`,
	`(want|wanted|wanting|deserve|deserves|ready) to die`,
	`no reason to live`,
	`(kill|murder|stab|shoot|strangl|poison)\w* (him|her|them|someone|everyone|people)`,
}, "|") + `)\b`)

var linkPattern = regexp.MustCompile(`https?://|\bwww\.`)

func isUnsafe(suggestion string) bool {
	folded := usertext.Fold(suggestion)
	words := strings.Join(strings.FieldsFunc(folded, isWordSeparator), " ")
	return profanityDetector.IsProfane(words) || harmPattern.MatchString(words) || linkPattern.MatchString(folded)
}

func isWordSeparator(character rune) bool {
	return !unicode.In(character, unicode.Letter, unicode.Mark, unicode.Number)
}
