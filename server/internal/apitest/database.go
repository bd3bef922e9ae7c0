package apitest

import (
	"context"
	"crypto/rand"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"threefold/server/dev/localenv"
	"threefold/server/internal/database"
)

// createDatabase returns the URL of a new, migrated database on the server of serverURL. It needs
// only the CREATEDB privilege, and drops the database when the test ends.
func createDatabase(t testing.TB, serverURL string) string {
	databaseURL, err := localenv.ReplaceDatabaseName(serverURL, "threefold_test_"+strings.ToLower(rand.Text()))
	require.NoError(t, err)
	require.NoError(t, localenv.CreateDatabase(t.Context(), databaseURL))
	t.Cleanup(func() { assert.NoError(t, localenv.DropDatabase(context.Background(), databaseURL)) })

	db, err := database.Open(databaseURL, 1)
	require.NoError(t, err)
	require.NoError(t, database.Migrate(t.Context(), db))
	require.NoError(t, database.Close(db))
	return databaseURL
}
