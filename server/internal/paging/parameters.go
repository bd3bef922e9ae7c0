package paging

import (
	"strconv"
	"time"

	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// The keys from which a first page starts, so that every page of a list runs the same statement.
var (
	NewestFirst = TimeKey{Time: time.Date(9999, time.December, 31, 0, 0, 0, 0, time.UTC)}
	OldestFirst = TimeKey{}
)

// BuildTimeParameters returns the named SQL parameters @cursorTime, @cursorID and @rowLimit.
func BuildTimeParameters(request Request, startKey TimeKey) (map[string]any, error) {
	cursorKey, err := DecodeCursor[TimeKey](request)
	if err != nil {
		return nil, err
	}
	key := lo.FromPtrOr(cursorKey, startKey)
	return map[string]any{"cursorTime": key.Time, "cursorID": key.ID, "rowLimit": request.FormatRowLimit()}, nil
}

// FormatRowLimit returns RowLimit as an SQL literal. Given a parameter instead, a generic plan
// expects to read a tenth of the list.
func (r Request) FormatRowLimit() clause.Expr {
	return gorm.Expr(strconv.Itoa(r.RowLimit()))
}
