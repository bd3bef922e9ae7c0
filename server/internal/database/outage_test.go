package database_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"threefold/server/internal/apitest"
	"threefold/server/internal/database"
)

func TestEveryTransactionHasAnIdleTimeout(t *testing.T) {
	t.Parallel()
	var timeout string

	require.NoError(t, apitest.NewServer(t).DB.Raw("SHOW idle_in_transaction_session_timeout").Scan(&timeout).Error)

	assert.Equal(t, "20s", timeout)
}

func TestATransactionPastItsIdleTimeoutLosesItsLocksAndCanBeRetried(t *testing.T) {
	t.Parallel()
	db := apitest.NewServer(t).DB
	acquireLock := func(tx *gorm.DB) error { return database.AcquireLock(tx, "chat") }

	err := database.RunTransaction(t.Context(), db, func(idle *gorm.DB) error {
		require.NoError(t, acquireLock(idle))
		require.NoError(t, database.SetIdleTimeout(idle, time.Millisecond))
		require.NoError(t, database.RunTransaction(t.Context(), db, acquireLock))
		return nil
	})

	assert.True(t, database.IsTransient(err), "err=%v", err)
}
