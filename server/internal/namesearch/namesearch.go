// Package namesearch finds users and communities by any part of their search_text, through the
// name_suffixes table. A match at the start of the text comes first, then one at the start of a word.
package namesearch

import (
	"fmt"
	"strings"
	"unicode"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"threefold/server/internal/paging"
	"threefold/server/internal/usertext"
)

// maxSuffixLength is the number of characters that the index_name_suffixes trigger stores.
const maxSuffixLength = 16

// Query searches one table and scans each match into a Row.
type Query[Row any] struct {
	statement string
}

type matchKey struct {
	Rank   int16     `json:"rank"`
	Suffix string    `json:"suffix"`
	RowID  uuid.UUID `json:"id"`
}

type match[Row any] struct {
	Key matchKey `gorm:"embedded"`
	Row Row      `gorm:"embedded"`
}

// NewQuery builds the search for the rows of table that meet condition. Both condition and the select
// list columns name the row by alias, and can use @viewerID.
func NewQuery[Row any](table, alias, columns, condition string) Query[Row] {
	// The indexed word can occur several times in one name. Only its best position counts.
	return Query[Row]{statement: fmt.Sprintf(`
		SELECT candidate.rank, candidate.suffix, candidate.row_id, result.*
		FROM (
			SELECT rank, suffix, row_id, position FROM name_suffixes
			WHERE table_name = '%[1]s' AND rank IN (0, 1, 2) AND suffix >= @firstSuffix AND suffix <= @lastSuffix
				AND (rank, suffix, row_id) > (@cursorRank, @cursorSuffix, @cursorID)
			ORDER BY rank, suffix, row_id
		) candidate, LATERAL (
			SELECT %[3]s FROM %[1]s %[2]s
			WHERE %[2]s.id = candidate.row_id AND %[4]s AND candidate.position = COALESCE(
				NULLIF(strpos(' ' || %[2]s.search_text, ' ' || @indexedWord), 0), strpos(%[2]s.search_text, @indexedWord))
				AND NOT EXISTS (
					SELECT FROM unnest(string_to_array(@otherWords, ' ')) other_word
					WHERE strpos(' ' || %[2]s.search_text, ' ' || other_word) = 0)
			LIMIT 1
		) result
		ORDER BY candidate.rank, candidate.suffix, candidate.row_id LIMIT @rowLimit`, table, alias, columns, condition)}
}

// FindMatches returns one page of the rows that contain every word of input, and the next page's
// cursor. Case, accents and word order are ignored. The longest word, which selects the fewest index
// entries, can match anywhere; each other word must start a word. A blank input matches nothing.
func (q Query[Row]) FindMatches(db *gorm.DB, viewerID uuid.UUID, input string, page paging.Request) ([]Row, *string, error) {
	cursorKey, err := paging.DecodeCursor[matchKey](page)
	words := strings.Fields(strings.ReplaceAll(usertext.Fold(input), ", ", " "))
	if err != nil || len(words) == 0 {
		return nil, nil, err
	}
	key := lo.FromPtr(cursorKey)
	indexedWord := lo.MaxBy(words, func(word, longestWord string) bool { return len(word) > len(longestWord) })
	indexedPrefix := lo.Substring(indexedWord, 0, maxSuffixLength)
	var matches []match[Row]
	err = db.Raw(q.statement, map[string]any{
		"viewerID":     viewerID,
		"indexedWord":  indexedWord,
		"otherWords":   strings.Join(lo.Without(words, indexedWord), " "),
		"firstSuffix":  indexedPrefix,
		"lastSuffix":   indexedPrefix + string(unicode.MaxRune),
		"cursorRank":   key.Rank,
		"cursorSuffix": key.Suffix,
		"cursorID":     key.RowID,
		"rowLimit":     page.FormatRowLimit(),
	}).Scan(&matches).Error
	if err != nil {
		return nil, nil, fmt.Errorf("search names: %w", err)
	}
	matches, nextCursor := paging.TrimPage(page, matches, func(found match[Row]) matchKey { return found.Key })
	return lo.Map(matches, func(found match[Row], _ int) Row { return found.Row }), nextCursor, nil
}
