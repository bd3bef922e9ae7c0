package apitest

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"strings"
	"sync"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"threefold/server/dev/localenv"
	"threefold/server/internal/database"
	"threefold/server/migrations"
)

// A template's name is this prefix and 16 hex digits. A copy's name extends that of its template.
const templateNamePrefix = "threefold_test_"

// Selects the role's templates and copies on whose template no process holds a lock.
const unusedDatabasesQuery = `
	SELECT datname FROM pg_database, substring(datname FROM '^(` + templateNamePrefix + `[0-9a-f]{16})(?:_|$)') template_name
	WHERE pg_get_userbyid(datdba) = current_user AND pg_try_advisory_xact_lock(hashtextextended(template_name, 0))`

// databaseTemplate is a migrated database that tests copy. All packages and runs with the same role
// and migrations share it.
type databaseTemplate struct {
	name string
	// maintenanceURL names the postgres database, in which every process takes its advisory locks.
	maintenanceURL string
	// connection stays open until the process exits, because it holds the lock that marks the
	// template and its copies as in use.
	connection *pgx.Conn
}

var loadTemplate = sync.OnceValues(func() (*databaseTemplate, error) {
	ctx := context.Background()
	maintenanceURL, err := localenv.ReplaceDatabaseName(localenv.ReadVariables()["DATABASE_URL"], "postgres")
	if err != nil {
		return nil, err
	}
	connection, err := pgx.Connect(ctx, maintenanceURL)
	if err != nil {
		return nil, fmt.Errorf("cannot connect to PostgreSQL; start it or set DATABASE_URL: %w", err)
	}
	template := &databaseTemplate{name: computeTemplateName(connection.Config().User), maintenanceURL: maintenanceURL, connection: connection}
	if err := template.prepare(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("prepare template database %s: %w", template.name, err), connection.Close(ctx))
	}
	return template, nil
})

// computeTemplateName includes roleName because only its owner may copy a database.
func computeTemplateName(roleName string) string {
	digest := sha256.New()
	fmt.Fprintln(digest, roleName)
	for _, fileName := range lo.Must(fs.Glob(migrations.Files, "*.sql")) {
		fmt.Fprintf(digest, "%s\n%s\n", fileName, lo.Must(migrations.Files.ReadFile(fileName)))
	}
	return fmt.Sprintf("%s%x", templateNamePrefix, digest.Sum(nil)[:8])
}

// prepare runs in one process at a time. After an error, closing the connection releases its locks.
func (t *databaseTemplate) prepare(ctx context.Context) error {
	if err := t.callLockFunction(ctx, "pg_advisory_lock", templateNamePrefix); err != nil {
		return err
	}
	if err := t.dropUnusedDatabases(ctx); err != nil {
		return err
	}
	if err := t.createIfAbsent(ctx); err != nil {
		return err
	}
	if err := t.callLockFunction(ctx, "pg_advisory_lock_shared", t.name); err != nil {
		return err
	}
	return t.callLockFunction(ctx, "pg_advisory_unlock", templateNamePrefix)
}

func (t *databaseTemplate) callLockFunction(ctx context.Context, functionName, lockName string) error {
	_, err := t.connection.Exec(ctx, "SELECT "+functionName+"(hashtextextended($1, 0))", lockName)
	return err
}

// dropUnusedDatabases drops the templates of other migrations, and the copies of killed test runs.
func (t *databaseTemplate) dropUnusedDatabases(ctx context.Context) error {
	rows, _ := t.connection.Query(ctx, unusedDatabasesQuery) // CollectRows returns the error.
	names, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		return err
	}
	for _, name := range lo.Without(names, t.name) {
		if err := localenv.DropDatabase(ctx, t.buildURL(name)); err != nil {
			return err
		}
	}
	return nil
}

// createIfAbsent migrates under another name, so that an interrupted run leaves no partial template.
func (t *databaseTemplate) createIfAbsent(ctx context.Context) error {
	var exists bool
	err := t.connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", t.name).Scan(&exists)
	if err != nil || exists {
		return err
	}
	temporaryName := t.generateCopyName()
	if err := localenv.CreateDatabase(ctx, t.buildURL(temporaryName)); err != nil {
		return err
	}
	db, err := database.Open(t.buildURL(temporaryName), 1)
	if err != nil {
		return err
	}
	if err := errors.Join(database.Migrate(ctx, db), database.Close(db)); err != nil {
		return err
	}
	_, err = t.connection.Exec(ctx, "ALTER DATABASE "+temporaryName+" RENAME TO "+t.name)
	return err
}

func (t *databaseTemplate) generateCopyName() string {
	return t.name + "_" + strings.ToLower(rand.Text())
}

func (t *databaseTemplate) buildURL(databaseName string) string {
	return lo.Must(localenv.ReplaceDatabaseName(t.maintenanceURL, databaseName))
}
