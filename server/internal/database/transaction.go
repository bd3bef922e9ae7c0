package database

import (
	"context"
	"fmt"

	"gorm.io/gorm"
)

type callbacksKey struct{}

type callbacks []func(context.Context)

// RunTransaction runs body in a transaction and, once it has committed, the callbacks that body
// registered with AfterCommit. Inside body, query only through tx: a second connection can
// deadlock the bounded pool.
func RunTransaction(ctx context.Context, db *gorm.DB, body func(tx *gorm.DB) error) error {
	var registered callbacks
	if err := db.WithContext(context.WithValue(ctx, callbacksKey{}, &registered)).Transaction(body); err != nil {
		return err
	}
	for _, callback := range registered {
		callback(context.WithoutCancel(ctx))
	}
	return nil
}

// AfterCommit defers callback until tx, which must come from RunTransaction, has committed.
func AfterCommit(tx *gorm.DB, callback func(ctx context.Context)) {
	registered := tx.Statement.Context.Value(callbacksKey{}).(*callbacks)
	*registered = append(*registered, callback)
}

// AcquireLock takes the advisory lock with the given name until tx ends.
func AcquireLock(tx *gorm.DB, name string) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", name).Error; err != nil {
		return fmt.Errorf("acquire advisory lock: %w", err)
	}
	return nil
}
