package app

import (
	"time"

	"golang.org/x/sync/semaphore"

	"threefold/server/internal/account"
	"threefold/server/internal/auth"
	"threefold/server/internal/badge"
	"threefold/server/internal/chat"
	"threefold/server/internal/comment"
	"threefold/server/internal/community"
	"threefold/server/internal/deletion"
	"threefold/server/internal/encryption"
	"threefold/server/internal/entry"
	"threefold/server/internal/export"
	"threefold/server/internal/feed"
	"threefold/server/internal/httpapi"
	"threefold/server/internal/legal"
	"threefold/server/internal/like"
	"threefold/server/internal/media"
	"threefold/server/internal/moderation"
	"threefold/server/internal/notification"
	"threefold/server/internal/profile"
	"threefold/server/internal/relationship"
	"threefold/server/internal/stats"
	"threefold/server/internal/suggestion"
)

func (a *App) buildServices(dependencies Dependencies) *httpapi.Handlers {
	// PostgreSQL stores microseconds, so a time equals its stored copy only once truncated.
	now := func() time.Time { return dependencies.Now().UTC().Truncate(time.Microsecond) }

	services := &httpapi.Handlers{DB: a.DB}
	services.Auth = &auth.Service{
		DB:        a.DB,
		Keyring:   a.Keyring,
		HashKey:   encryption.HashKey(a.Config.EmailHashKey),
		JWTSecret: []byte(a.Config.JWTSecret),
		Mailer:    dependencies.Mailer,
		Queue:     a.Queue,
		Bus:       a.Bus,
		Now:       now,
	}
	services.Notifications = &notification.Service{
		DB:       a.DB,
		Keyring:  a.Keyring,
		Bus:      a.Bus,
		Queue:    a.Queue,
		SendPush: notification.NewSocketPushSender(a.Bus),
		Now:      now,
		Logger:   a.Logger,
	}
	services.Chats = &chat.Service{
		DB:            a.DB,
		Keyring:       a.Keyring,
		Bus:           a.Bus,
		Queue:         a.Queue,
		Notifications: services.Notifications,
		Now:           now,
		Logger:        a.Logger,
	}
	services.Badges = &badge.Service{DB: a.DB}
	services.Relationships = &relationship.Service{DB: a.DB, Chats: services.Chats, Notifications: services.Notifications, Now: now}
	services.Accounts = &account.Service{DB: a.DB, Keyring: a.Keyring, Relationships: services.Relationships, Now: now}
	services.Media = &media.Service{
		DB:         a.DB,
		Keyring:    a.Keyring,
		Store:      dependencies.Store,
		StoreSlots: semaphore.NewWeighted(int64(max(1, a.Config.DatabasePoolSize/2))),
		Queue:      a.Queue,
		Now:        now,
	}
	services.Suggestions = &suggestion.Service{DB: a.DB, Model: dependencies.Model, Now: now}
	services.Legal = &legal.Service{ContactEmail: a.Config.ContactEmail}
	services.Entries = &entry.Service{DB: a.DB, Keyring: a.Keyring, Now: now}
	services.Stats = &stats.Service{DB: a.DB, Keyring: a.Keyring}
	services.Exports = &export.Service{
		DB:       a.DB,
		Accounts: services.Accounts,
		Entries:  services.Entries,
		Media:    services.Media,
		Logger:   a.Logger,
		Now:      now,
	}
	services.Feed = &feed.Service{DB: a.DB, Entries: services.Entries}
	services.Profiles = &profile.Service{DB: a.DB, Entries: services.Entries}
	services.Likes = &like.Service{DB: a.DB, Notifications: services.Notifications, Now: now}
	services.Comments = &comment.Service{DB: a.DB, Keyring: a.Keyring, Notifications: services.Notifications, Now: now}
	services.Communities = &community.Service{DB: a.DB, Chats: services.Chats, Notifications: services.Notifications, Now: now}
	services.Moderation = &moderation.Service{
		DB:          a.DB,
		Keyring:     a.Keyring,
		Auth:        services.Auth,
		Chats:       services.Chats,
		Communities: services.Communities,
		Now:         now,
	}
	services.Deletion = &deletion.Service{
		DB:          a.DB,
		Queue:       a.Queue,
		Auth:        services.Auth,
		Chats:       services.Chats,
		Communities: services.Communities,
		Media:       services.Media,
		Now:         now,
		Logger:      a.Logger,
	}
	return services
}
