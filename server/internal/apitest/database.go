package apitest

import (
	"context"
	"database/sql"
	"errors"
	"net/url"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"threefold/server/internal/database"
	"threefold/server/migrations"
)

// createDatabase clones a migrated template on the server of serverURL and returns the clone's URL.
func createDatabase(t testing.TB, serverURL string) string {
	server, err := pgx.ParseConfig(serverURL)
	require.NoError(t, err)
	// pgtestdb formats URLs without escaping, so a socket directory and a password go in the query.
	options := url.Values{"host": {server.Host}, "password": {server.Password}}
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      "localhost",
		Port:                      strconv.Itoa(int(server.Port)),
		User:                      server.User,
		Database:                  "postgres",
		Options:                   options.Encode(),
		TestRole:                  &pgtestdb.Role{Username: server.User},
		ForceTerminateConnections: true,
	}, templateMigrator{}).URL()
}

type templateMigrator struct{}

func (templateMigrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (templateMigrator) Migrate(ctx context.Context, _ *sql.DB, template pgtestdb.Config) error {
	db, err := database.Open(template.URL(), 1)
	if err != nil {
		return err
	}
	return errors.Join(database.Migrate(ctx, db), database.Close(db))
}
