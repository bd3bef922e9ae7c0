package database

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm/clause"
)

// WriteLock serializes the writers of a row. Unlike FOR UPDATE, it does not delay inserts that refer
// to the row.
var WriteLock = clause.Locking{Strength: "NO KEY UPDATE"}

// NewIDArray returns ids as one uuid[] parameter. GORM would expand a slice into one parameter per
// element, and a statement can have at most 65,535.
func NewIDArray(ids []uuid.UUID) pgtype.Array[uuid.UUID] {
	return pgtype.Array[uuid.UUID]{
		Elements: ids,
		Dims:     []pgtype.ArrayDimension{{Length: int32(len(ids)), LowerBound: 1}},
		Valid:    true,
	}
}
