package database

import (
	"fmt"
	"time"

	"gorm.io/gorm"
)

const (
	idleTimeoutSetting = "idle_in_transaction_session_timeout"
	// defaultIdleTimeout outlasts a request's deadline. Without it, a transaction whose connection is
	// lost without a reset would keep its locks, such as a chat's or an author's, for hours.
	defaultIdleTimeout = "20s"
)

// SetIdleTimeout replaces the time for which tx may wait between two statements.
func SetIdleTimeout(tx *gorm.DB, timeout time.Duration) error {
	if err := tx.Exec("SELECT set_config(?, ?, true)", idleTimeoutSetting, fmt.Sprint(timeout.Milliseconds())).Error; err != nil {
		return fmt.Errorf("set %s=%s: %w", idleTimeoutSetting, timeout, err)
	}
	return nil
}
