package apitest

import (
	"github.com/stretchr/testify/require"
	"gorm.io/gorm/clause"
)

// DumpTables returns the rows of every table in the schema as text, by table name.
func (s *Server) DumpTables() map[string]string {
	tx := s.DB.Begin()
	defer tx.Rollback()
	// The default hex format would hide plaintext in a bytea column from a search.
	require.NoError(s.t, tx.Exec("SET LOCAL bytea_output = 'escape'").Error)
	tableNames, err := tx.Migrator().GetTables()
	require.NoError(s.t, err)

	rowsByTable := map[string]string{}
	for _, tableName := range tableNames {
		var rows string
		query := `SELECT COALESCE(string_agg(stored::text, E'\n' ORDER BY stored::text), '') FROM ? stored`
		require.NoError(s.t, tx.Raw(query, clause.Table{Name: tableName}).Scan(&rows).Error)
		rowsByTable[tableName] = rows
	}
	return rowsByTable
}
