package localenv

import (
	"context"
	"errors"
	"fmt"
	"net/url"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const insufficientPrivilegeCode = "42501"

// CreateDatabase creates the database that databaseURL names, unless it exists.
func CreateDatabase(ctx context.Context, databaseURL string) error {
	return runMaintenance(ctx, databaseURL, func(connection *pgx.Conn, name string) error {
		var exists bool
		err := connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
		if err != nil || exists {
			return err
		}
		_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize())
		return err
	})
}

// CopyDatabase creates the database that databaseURL names as a copy of templateName.
func CopyDatabase(ctx context.Context, templateName, databaseURL string) error {
	return runMaintenance(ctx, databaseURL, func(connection *pgx.Conn, name string) error {
		_, err := connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()+" TEMPLATE "+pgx.Identifier{templateName}.Sanitize())
		return err
	})
}

// DropDatabase drops the database that databaseURL names.
func DropDatabase(ctx context.Context, databaseURL string) error {
	return runMaintenance(ctx, databaseURL, func(connection *pgx.Conn, name string) error {
		statement := "DROP DATABASE IF EXISTS " + pgx.Identifier{name}.Sanitize()
		_, err := connection.Exec(ctx, statement+" WITH (FORCE)")
		// FORCE may not end an autovacuum worker unless the role is a superuser. A plain drop may.
		if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && pgError.Code == insufficientPrivilegeCode {
			_, err = connection.Exec(ctx, statement)
		}
		return err
	})
}

// ReplaceDatabaseName returns the URL of another database on the same server.
func ReplaceDatabaseName(databaseURL, name string) (string, error) {
	parsedURL, err := url.Parse(databaseURL)
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	query := parsedURL.Query()
	if parsedURL.Scheme == "" || query.Has("dbname") || query.Has("database") {
		return "", errors.New("DATABASE_URL must have the form postgres://[user:password@host:port]/database")
	}
	parsedURL.Path = "/" + name
	return parsedURL.String(), nil
}

// runMaintenance connects to the postgres database of the same server, and passes run the name of
// the database in databaseURL.
func runMaintenance(ctx context.Context, databaseURL string, run func(connection *pgx.Conn, name string) error) error {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	name := connectionConfig.Database
	connectionConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return fmt.Errorf("cannot connect to PostgreSQL at %s:%d; start it or set DATABASE_URL: %w",
			connectionConfig.Host, connectionConfig.Port, err)
	}
	defer connection.Close(ctx)
	if err := run(connection, name); err != nil {
		return fmt.Errorf("database %s of DATABASE_URL: %w", name, err)
	}
	return nil
}
