package entry

import (
	"bytes"
	"context"
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"threefold/server/api"
	"threefold/server/internal/encryption"
	"threefold/server/internal/model"
	"threefold/server/internal/paging"
	"threefold/server/internal/usertext"
)

const journalCondition = "author_id = @authorID AND date BETWEEN @from AND @to"

var (
	journalQuery      = NewQuery("SELECT * FROM entries WHERE "+journalCondition, ByDate)
	entriesByIDsQuery = NewQuery("SELECT * FROM entries WHERE id IN @entryIDs", ByDate)
)

// contentFilter selects entries by their encrypted part.
type contentFilter struct {
	foldedWords [][]byte
	emotion     *api.Emotion
	// These buffers serve every entry, since garbage collection would otherwise dominate a search.
	plaintext, foldedText []byte
}

// matchesEntry looks for substrings, since some scripts put no spaces between words.
func (f *contentFilter) matchesEntry(keyring *encryption.Keyring, entryID uuid.UUID, ciphertext []byte) (isMatch bool, err error) {
	if f.plaintext, err = keyring.AppendDecrypted(f.plaintext[:0], model.EntryContentColumn, entryID, ciphertext); err != nil {
		return false, err
	}
	emotion, items, _ := bytes.Cut(f.plaintext, []byte(fieldSeparator))
	if f.emotion != nil && string(*f.emotion) != string(emotion) {
		return false, nil
	}
	if len(f.foldedWords) > 0 {
		f.foldedText = usertext.AppendFolded(f.foldedText[:0], items)
	}
	return lo.EveryBy(f.foldedWords, func(word []byte) bool { return bytes.Contains(f.foldedText, word) }), nil
}

// ListOwnEntries lists or searches the user's journal, newest date first.
func (s *Service) ListOwnEntries(ctx context.Context, userID uuid.UUID, params api.ListMyEntriesParams) (api.EntryPage, error) {
	page := paging.NewRequest(params.Cursor, params.Limit)
	journalParameters := map[string]any{
		"authorID": userID,
		"from":     lo.FromPtrOr(params.From, api.EntryDate{Time: paging.OldestFirst.Time}).Time,
		"to":       lo.FromPtrOr(params.To, api.EntryDate{Time: paging.NewestFirst.Time}).Time,
	}
	filter := contentFilter{
		foldedWords: bytes.Fields([]byte(usertext.Fold(usertext.Trim(lo.FromPtr(params.Query))))),
		emotion:     params.Emotion,
	}
	if len(filter.foldedWords) == 0 && filter.emotion == nil {
		return s.ReadPage(ctx, userID, journalQuery, journalParameters, page)
	}
	entryIDs, err := s.findMatchingIDs(ctx, journalParameters, filter, page)
	if err != nil {
		return api.EntryPage{}, fmt.Errorf("search journal of userID=%s: %w", userID, err)
	}
	return s.ReadPage(ctx, userID, entriesByIDsQuery, map[string]any{"entryIDs": entryIDs}, page)
}

// findMatchingIDs decrypts entries until it has one page of matches. An index would store their words.
func (s *Service) findMatchingIDs(
	ctx context.Context, journalParameters map[string]any, filter contentFilter, page paging.Request,
) ([]uuid.UUID, error) {
	pageParameters, err := paging.BuildTimeParameters(page, paging.NewestFirst)
	if err != nil {
		return nil, err
	}
	rows, err := s.DB.WithContext(ctx).Table("entries entry").Select("id, content_ciphertext").
		Where(journalCondition, journalParameters).Where(ByDate.cursorCondition, pageParameters).
		Order(ByDate.sortColumns).Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()

	var matchingIDs []uuid.UUID
	for len(matchingIDs) < page.RowLimit() && rows.Next() {
		var entryID uuid.UUID
		var ciphertext sql.RawBytes
		if err := rows.Scan(&entryID, &ciphertext); err != nil {
			return nil, err
		}
		isMatch, err := filter.matchesEntry(s.Keyring, entryID, ciphertext)
		if err != nil {
			return nil, err
		}
		if isMatch {
			matchingIDs = append(matchingIDs, entryID)
		}
	}
	return matchingIDs, rows.Err()
}
