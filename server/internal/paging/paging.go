// Package paging implements keyset pagination with opaque cursors.
package paging

import (
	"bytes"
	"encoding/base64"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"threefold/server/internal/problem"
)

const defaultLimit = 20

// Request selects one page. An empty Cursor selects the first.
type Request struct {
	Cursor string
	Limit  int
}

// TimeKey is the sort key of a list that is ordered by a time, then by id.
type TimeKey struct {
	Time time.Time `json:"time"`
	ID   uuid.UUID `json:"id"`
}

// NewRequest reads the optional cursor and limit parameters.
func NewRequest(cursor *string, limit *int) Request {
	return Request{Cursor: lo.FromPtr(cursor), Limit: lo.FromPtrOr(limit, defaultLimit)}
}

// RowLimit returns the number of rows to query: the extra row shows that a next page exists.
func (r Request) RowLimit() int {
	return r.Limit + 1
}

// DecodeCursor returns the sort key of the previous page's last row, or nil for the first page.
func DecodeCursor[Key any](request Request) (*Key, error) {
	if request.Cursor == "" {
		return nil, nil
	}
	encodedKey, err := base64.RawURLEncoding.DecodeString(request.Cursor)
	decoder := json.NewDecoder(bytes.NewReader(encodedKey))
	decoder.DisallowUnknownFields()
	var key Key
	if err != nil || decoder.Decode(&key) != nil {
		return nil, problem.NewInvalidInput("cursor", "must be a nextCursor of this list")
	}
	return &key, nil
}

// TrimPage cuts rows queried with RowLimit to one page, and returns the next page's cursor or nil.
func TrimPage[Row, Key any](request Request, rows []Row, getKey func(Row) Key) ([]Row, *string) {
	if len(rows) <= request.Limit {
		return rows, nil
	}
	encodedKey := lo.Must(json.Marshal(getKey(rows[request.Limit-1])))
	return rows[:request.Limit], new(base64.RawURLEncoding.EncodeToString(encodedKey))
}
