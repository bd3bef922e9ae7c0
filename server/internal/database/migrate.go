package database

import (
	"context"
	"fmt"
	"io/fs"

	"github.com/go-gormigrate/gormigrate/v2"
	"gorm.io/gorm"

	"threefold/server/migrations"
)

// Migrate applies pending migrations in one transaction. Concurrent callers wait for each other.
func Migrate(ctx context.Context, db *gorm.DB) error {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return fmt.Errorf("list migrations: %w", err)
	}
	steps := make([]*gormigrate.Migration, len(fileNames))
	for index, fileName := range fileNames {
		steps[index] = &gormigrate.Migration{
			ID:      fileName,
			Migrate: func(tx *gorm.DB) error { return applyMigration(tx, fileName) },
		}
	}
	return RunTransaction(ctx, db, func(tx *gorm.DB) error {
		if err := AcquireLock(tx, "migrations"); err != nil {
			return err
		}
		return gormigrate.New(tx, &gormigrate.Options{}, steps).Migrate()
	})
}

func applyMigration(tx *gorm.DB, fileName string) error {
	statements, err := migrations.Files.ReadFile(fileName)
	if err != nil {
		return fmt.Errorf("read migration %s: %w", fileName, err)
	}
	if err := tx.Exec(string(statements)).Error; err != nil {
		return fmt.Errorf("apply migration %s: %w", fileName, err)
	}
	return nil
}
