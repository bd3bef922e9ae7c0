package httpapi

import (
	"gorm.io/gorm"

	"threefold/server/internal/account"
	"threefold/server/internal/auth"
	"threefold/server/internal/badge"
	"threefold/server/internal/chat"
	"threefold/server/internal/comment"
	"threefold/server/internal/community"
	"threefold/server/internal/deletion"
	"threefold/server/internal/entry"
	"threefold/server/internal/export"
	"threefold/server/internal/feed"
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

// Handlers implements ServerInterface, in one file per resource.
type Handlers struct {
	Notifications *notification.Service
	Chats         *chat.Service
	Badges        *badge.Service

	DB            *gorm.DB
	Auth          *auth.Service
	Accounts      *account.Service
	Media         *media.Service
	Suggestions   *suggestion.Service
	Stats         *stats.Service
	Exports       *export.Service
	Legal         *legal.Service
	Entries       *entry.Service
	Relationships *relationship.Service
	Feed          *feed.Service
	Profiles      *profile.Service
	Likes         *like.Service
	Comments      *comment.Service
	Communities   *community.Service
	Deletion      *deletion.Service
	Moderation    *moderation.Service
}
