// Package notification tells users what happened: in the app's list, on open sockets and by push.
package notification

import (
	"log/slog"
	"time"

	"gorm.io/gorm"

	"threefold/server/internal/encryption"
	"threefold/server/internal/event"
	"threefold/server/internal/outbox"
)

// Service implements notifications, preferences, push and announcements.
type Service struct {
	DB       *gorm.DB
	Keyring  *encryption.Keyring
	Bus      *event.Bus
	Queue    *outbox.Queue
	SendPush PushSender
	Now      func() time.Time
	Logger   *slog.Logger
}
