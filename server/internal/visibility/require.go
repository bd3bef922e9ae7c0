package visibility

import (
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"threefold/server/internal/problem"
)

// Rule returns the SQL condition under which a viewer may see the row with the given table alias.
type Rule func(viewerID, alias string) string

// Require refuses an id that is not in table with 404, and a row that fails rule with 403.
func Require(db *gorm.DB, viewerID uuid.UUID, rule Rule, table string, id uuid.UUID) error {
	statement := fmt.Sprintf("SELECT (%s) IS TRUE FROM %s target WHERE target.id = @id", rule("@viewerID", "target"), table)
	var isVisible bool
	result := db.Raw(statement, sql.Named("viewerID", viewerID), sql.Named("id", id)).Scan(&isVisible)
	switch {
	case result.Error != nil:
		return fmt.Errorf("authorize %s id=%s: %w", table, id, result.Error)
	case result.RowsAffected == 0:
		return problem.NewNotFound("%s: id=%s does not exist", table, id)
	case !isVisible:
		return problem.NewForbidden("%s: id=%s is hidden from the caller", table, id)
	default:
		return nil
	}
}
