// Package rotation re-encrypts stored values under the first key of ENCRYPTION_KEYS, while the
// server keeps serving. A value's key id is its only state, so an interrupted run can be repeated.
package rotation

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"gorm.io/gorm"

	"threefold/server/internal/encryption"
)

const applicationNamePrefix = "threefold key="

const columnsQuery = `
SELECT table_name || '.' || column_name
FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
WHERE table_schema = current_schema() AND table_type = 'BASE TABLE' AND column_name LIKE '%\_ciphertext'
ORDER BY 1`

const otherKeysQuery = `
SELECT DISTINCT application_name FROM pg_stat_activity
WHERE datname = current_database() AND starts_with(application_name, ?) AND application_name <> ?`

// Service rotates the encryption key.
type Service struct {
	DB      *gorm.DB
	Keyring *encryption.Keyring
}

// FormatApplicationName returns the name under which a process connects to PostgreSQL. It tells
// RotateKey which key each running process encrypts with.
func FormatApplicationName(keyring *encryption.Keyring) string {
	return applicationNamePrefix + keyring.CurrentFingerprint()
}

// RotateKey returns nil once no value is left under another key. It calls reportColumn after each
// column, with the number of values that it re-encrypted.
func (s *Service) RotateKey(ctx context.Context, reportColumn func(column encryption.Column, rotatedCount int)) error {
	if err := s.requireSameKeyInEveryProcess(ctx); err != nil {
		return err
	}
	var columns []encryption.Column
	if err := s.DB.WithContext(ctx).Raw(columnsQuery).Scan(&columns).Error; err != nil {
		return fmt.Errorf("list encrypted columns: %w", err)
	}
	var decryptErrors []error
	for _, column := range columns {
		rotation := newColumnRotation(s, column)
		if err := rotation.rotateRows(ctx); err != nil {
			return fmt.Errorf("rotate %s: %w", column, err)
		}
		reportColumn(column, rotation.rotatedCount)
		decryptErrors = append(decryptErrors, rotation.describeFailures())
	}
	// A process with the old key may have started in the meantime.
	return errors.Join(errors.Join(decryptErrors...), s.requireSameKeyInEveryProcess(ctx))
}

// requireSameKeyInEveryProcess exists because a process with another first key would keep writing
// under that key, and might be unable to read the rotated values.
func (s *Service) requireSameKeyInEveryProcess(ctx context.Context) error {
	ownName := FormatApplicationName(s.Keyring)
	var otherNames []string
	if err := s.DB.WithContext(ctx).Raw(otherKeysQuery, applicationNamePrefix, ownName).Scan(&otherNames).Error; err != nil {
		return fmt.Errorf("list connected processes: %w", err)
	}
	if len(otherNames) > 0 {
		return fmt.Errorf("restart every process with the same first key in ENCRYPTION_KEYS: this command is %q, but PostgreSQL also serves %q",
			ownName, strings.Join(otherNames, ", "))
	}
	return nil
}
