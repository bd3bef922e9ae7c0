package rotation

import (
	"context"
	"encoding/json"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"threefold/server/internal/database"
	"threefold/server/internal/encryption"
)

const (
	batchSize = 500
	// passInterval gives the transactions that held a skipped row time to finish.
	passInterval = 200 * time.Millisecond
)

const updateStatement = `
UPDATE ? stored SET ? = decode(rotated.ciphertext, 'base64')
FROM jsonb_to_recordset(CAST(? AS jsonb)) rotated (id uuid, ciphertext text)
WHERE stored.id = rotated.id`

type encryptedValue struct {
	ID         uuid.UUID `json:"id"`
	Ciphertext []byte    `json:"ciphertext"`
}

// columnRotation is the progress of one column.
type columnRotation struct {
	*Service
	column    encryption.Column
	sqlTable  clause.Table
	sqlColumn clause.Column

	rotatedCount     int
	failedCount      int
	lastDecryptError error
}

func newColumnRotation(service *Service, column encryption.Column) *columnRotation {
	tableName, columnName, _ := strings.Cut(string(column), ".")
	return &columnRotation{
		Service:   service,
		column:    column,
		sqlTable:  clause.Table{Name: tableName},
		sqlColumn: clause.Column{Name: columnName},
	}
}

// rotateRows passes over the table until only values that cannot be decrypted are left.
func (r *columnRotation) rotateRows(ctx context.Context) error {
	for {
		if err := r.runPass(ctx); err != nil {
			return err
		}
		var staleCount int64
		if err := r.selectStaleRows(r.DB.WithContext(ctx)).Count(&staleCount).Error; err != nil {
			return err
		}
		if int(staleCount) == r.failedCount {
			return nil
		}
		time.Sleep(passInterval)
	}
}

func (r *columnRotation) runPass(ctx context.Context) error {
	r.failedCount = 0
	for lastID := uuid.Nil; ; {
		var batch []encryptedValue
		err := database.RunTransaction(ctx, r.DB, func(tx *gorm.DB) error {
			// The lock keeps a concurrent edit from being overwritten. Never waiting for a lock keeps
			// the rotation from deadlocking with a request.
			err := r.selectStaleRows(tx).Select("id, ? AS ciphertext", r.sqlColumn).
				Where("id > ?", lastID).Order("id").Limit(batchSize).
				Clauses(clause.Locking{Strength: "NO KEY UPDATE", Options: clause.LockingOptionsSkipLocked}).
				Find(&batch).Error
			if err != nil {
				return err
			}
			return r.reencryptBatch(tx, batch)
		})
		if err != nil || len(batch) < batchSize {
			return err
		}
		lastID = batch[len(batch)-1].ID
	}
}

func (r *columnRotation) selectStaleRows(db *gorm.DB) *gorm.DB {
	prefix := r.Keyring.CurrentPrefix()
	return db.Table(r.sqlTable.Name).Where("substr(?, 1, ?) <> ?", r.sqlColumn, len(prefix), prefix)
}

// reencryptBatch skips a value that cannot be decrypted, so that it does not hold back the rest.
func (r *columnRotation) reencryptBatch(tx *gorm.DB, batch []encryptedValue) error {
	rotated := make([]encryptedValue, 0, len(batch))
	for _, value := range batch {
		plaintext, err := r.Keyring.Decrypt(r.column, value.ID, value.Ciphertext)
		if err != nil {
			r.failedCount++
			r.lastDecryptError = err
			continue
		}
		rotated = append(rotated, encryptedValue{value.ID, r.Keyring.Encrypt(r.column, value.ID, plaintext)})
	}
	encodedValues, err := json.Marshal(rotated)
	if err != nil {
		return err
	}
	r.rotatedCount += len(rotated)
	return tx.Exec(updateStatement, r.sqlTable, r.sqlColumn, string(encodedValues)).Error
}

func (r *columnRotation) describeFailures() error {
	if r.failedCount == 0 {
		return nil
	}
	return fmt.Errorf("%d values of %s keep their old key, the last because: %w", r.failedCount, r.column, r.lastDecryptError)
}
