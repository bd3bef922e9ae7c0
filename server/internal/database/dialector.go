package database

import (
	"database/sql"

	"gorm.io/driver/postgres"
	"gorm.io/gorm"
)

type dialector struct {
	postgres.Dialector
}

func newDialector(pool *sql.DB) gorm.Dialector {
	return dialector{postgres.Dialector{Config: &postgres.Config{Conn: pool}}}
}

// Explain leaves the parameters out. GORM's Scan calls it even when nothing is logged, and the
// default spends more CPU time on its regular expressions than a long statement takes to run.
func (dialector) Explain(statement string, _ ...any) string {
	return statement
}
