package database

import (
	"context"
	"fmt"

	"github.com/samber/lo"
	"gorm.io/gorm"
)

type callbacksKey struct{}

type callbacks struct {
	afterCommit       []func(context.Context)
	afterFailedCommit []func(context.Context)
}

// RunTransaction runs body in a transaction and, once it has committed, the callbacks that body
// registered with AfterCommit. Inside body, query only through tx: a second connection can
// deadlock the bounded pool.
func RunTransaction(ctx context.Context, db *gorm.DB, body func(tx *gorm.DB) error) error {
	var registered callbacks
	var bodyError error
	err := db.WithContext(context.WithValue(ctx, callbacksKey{}, &registered)).Transaction(func(tx *gorm.DB) error {
		bodyError = body(tx)
		return bodyError
	})
	if bodyError != nil {
		return err
	}
	for _, callback := range lo.Ternary(err == nil, registered.afterCommit, registered.afterFailedCommit) {
		callback(context.WithoutCancel(ctx))
	}
	return err
}

// AfterCommit defers callback until tx, which must come from RunTransaction, has committed.
func AfterCommit(tx *gorm.DB, callback func(ctx context.Context)) {
	registered := getCallbacks(tx)
	registered.afterCommit = append(registered.afterCommit, callback)
}

// AfterFailedCommit runs callback if the commit of tx returns an error. The transaction may have
// committed nevertheless, because a lost connection can lose the reply alone.
func AfterFailedCommit(tx *gorm.DB, callback func(ctx context.Context)) {
	registered := getCallbacks(tx)
	registered.afterFailedCommit = append(registered.afterFailedCommit, callback)
}

func getCallbacks(tx *gorm.DB) *callbacks {
	return tx.Statement.Context.Value(callbacksKey{}).(*callbacks)
}

// AcquireLock takes the advisory lock with the given name until tx ends.
func AcquireLock(tx *gorm.DB, name string) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", name).Error; err != nil {
		return fmt.Errorf("acquire advisory lock: %w", err)
	}
	return nil
}
