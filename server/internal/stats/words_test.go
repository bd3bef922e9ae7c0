package stats

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"threefold/server/api"
)

func TestWordsAreCounted(t *testing.T) {
	for name, test := range map[string]struct {
		item     string
		expected map[string]int
	}{
		"without case":              {"Coffee, COFFEE and coffee! Straße STRASSE", map[string]int{"coffee": 3, "straße": 2}},
		"without stop words":        {"Today I am so grateful for the rain", map[string]int{"rain": 1}},
		"with curly apostrophes":    {"I’m glad it didn’t snow", map[string]int{"glad": 1, "snow": 1}},
		"without possessives":       {"Mom’s soup, Mom's hug, ‘Mom’", map[string]int{"mom": 3, "soup": 1, "hug": 1}},
		"without elisions":          {"L’amour et amour", map[string]int{"amour": 2}},
		"in either Unicode form":    {"café cafe\u0301", map[string]int{"café": 2}},
		"without numbers and emoji": {"10,000 steps 🎉👨‍👩‍👧", map[string]int{"steps": 1}},
		"in Cyrillic and Greek":     {"Семья и семья, ΦΊΛΟΣ", map[string]int{"семья": 2, "φίλος": 1}},
		"in Turkish":                {"İyi iyi", map[string]int{"iyi": 2}},
		"in Arabic and Hindi":       {"في العائلة और परिवार", map[string]int{"العائلة": 1, "परिवार": 1}},
		"in Korean":                 {"오늘 커피 그리고 밥", map[string]int{"커피": 1, "밥": 1}},
		"without single ideographs": {"朝のコーヒー 感谢家人", map[string]int{"コーヒー": 1}},
	} {
		t.Run(name, func(t *testing.T) {
			actual := lo.SliceToMap(findTopWords([]string{test.item}), func(word api.WordCount) (string, int) {
				return word.Word, word.Count
			})

			assert.Equal(t, test.expected, actual)
		})
	}
}

func TestTopWordsAreTheTwelveMostFrequent(t *testing.T) {
	topWords := findTopWords([]string{"zoo zoo walk tea sun soup rain park nap music lunch kids jam ice home"})

	assert.Len(t, topWords, 12)
	assert.Equal(t, []api.WordCount{{Word: "zoo", Count: 2}, {Word: "home", Count: 1}}, topWords[:2])
}
