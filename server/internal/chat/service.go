// Package chat implements conversations and group chats, which share one kind of message stream.
package chat

import (
	"log/slog"
	"time"

	"gorm.io/gorm"

	"threefold/server/internal/encryption"
	"threefold/server/internal/event"
	"threefold/server/internal/notification"
	"threefold/server/internal/outbox"
)

// Service implements conversations, chats and messages.
type Service struct {
	DB            *gorm.DB
	Keyring       *encryption.Keyring
	Bus           *event.Bus
	Queue         *outbox.Queue
	Notifications *notification.Service
	Now           func() time.Time
	Logger        *slog.Logger

	sendQueue sendQueue
}
