// Package moderation takes users' reports, and lets operators review them, remove what was reported
// and suspend users. Operators can read nothing but the copy that a report holds.
package moderation

import (
	"time"

	"gorm.io/gorm"

	"threefold/server/internal/auth"
	"threefold/server/internal/chat"
	"threefold/server/internal/community"
	"threefold/server/internal/encryption"
)

// Service implements reports and the operator's moderation commands.
type Service struct {
	DB          *gorm.DB
	Keyring     *encryption.Keyring
	Auth        *auth.Service
	Chats       *chat.Service
	Communities *community.Service
	Now         func() time.Time
}

// Content is the encrypted part of a report.
type Content struct {
	Details string `json:"details"`
	// Texts are those of the target at the time of the report.
	Texts []string `json:"texts"`
}
