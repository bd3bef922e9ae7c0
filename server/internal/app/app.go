// Package app wires the server together. The production binary, the development entry point and
// the tests all start here, and differ only in the Dependencies that they hand in.
package app

import (
	"errors"
	"fmt"
	"log/slog"
	"time"

	"gorm.io/gorm"

	"threefold/server/internal/config"
	"threefold/server/internal/database"
	"threefold/server/internal/encryption"
	"threefold/server/internal/event"
	"threefold/server/internal/httpapi"
	"threefold/server/internal/mail"
	"threefold/server/internal/outbox"
	"threefold/server/internal/ratelimit"
	"threefold/server/internal/redisclient"
	"threefold/server/internal/rotation"
	"threefold/server/internal/storage"
	"threefold/server/internal/suggestion"
)

// Dependencies holds what differs between release, development and tests.
type Dependencies struct {
	Mailer mail.Mailer
	Store  storage.Store
	// Model is nil when suggestions are turned off.
	Model  suggestion.Model
	Now    func() time.Time
	Logger *slog.Logger
}

// App is one server process.
type App struct {
	Config  config.Config
	Logger  *slog.Logger
	DB      *gorm.DB
	Redis   redisclient.Handle
	Keyring *encryption.Keyring
	Limiter *ratelimit.Limiter
	Queue   *outbox.Queue
	Bus     *event.Bus
	// Services gives operator commands, demo data and tests the services behind the handlers.
	Services *httpapi.Handlers
}

// New connects to PostgreSQL and builds the services. It neither migrates nor listens.
func New(settings config.Config, dependencies Dependencies) (*App, error) {
	keyring, err := encryption.ParseKeyring(settings.EncryptionKeys)
	if err != nil {
		return nil, fmt.Errorf("parse ENCRYPTION_KEYS: %w", err)
	}
	redisClient, err := redisclient.Open(settings.RedisURL)
	if err != nil {
		return nil, err
	}
	db, err := database.OpenAs(rotation.FormatApplicationName(keyring), settings.DatabaseURL, settings.DatabasePoolSize)
	if err != nil {
		return nil, err
	}

	a := &App{Config: settings, Logger: dependencies.Logger, DB: db, Redis: redisclient.Wrap(redisClient), Keyring: keyring}
	a.Limiter = &ratelimit.Limiter{Redis: a.Redis, KeyPrefix: settings.RedisPrefix, Logger: a.Logger}
	a.Queue = outbox.NewQueue(db)
	a.Bus = event.NewBus(redisClient, settings.RedisPrefix, keyring, a.Logger)
	a.Services = a.buildServices(dependencies)
	return a, nil
}

// Close publishes the queued events, then closes the connections to PostgreSQL and Redis.
func (a *App) Close() error {
	a.Bus.Close()
	return errors.Join(redisclient.Unwrap(a.Redis).Close(), database.Close(a.DB))
}
