package apitest

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"threefold/server/dev/localenv"
)

// createDatabase returns the URL of a new, migrated database. It needs only the CREATEDB privilege,
// and drops the database when the test ends.
func createDatabase(t testing.TB) string {
	template, err := loadTemplate()
	require.NoError(t, err)
	databaseURL := template.buildURL(template.generateCopyName())
	require.NoError(t, localenv.CopyDatabase(t.Context(), template.name, databaseURL))
	t.Cleanup(func() { assert.NoError(t, localenv.DropDatabase(context.Background(), databaseURL)) })
	return databaseURL
}
