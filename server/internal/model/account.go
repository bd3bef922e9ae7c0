// Package model maps the database tables to GORM structs, in one file per migration.
package model

import (
	"time"

	"github.com/google/uuid"

	"threefold/server/api"
	"threefold/server/internal/encryption"
)

// UserEmailColumn holds the normalized email address.
const UserEmailColumn encryption.Column = "users.email_ciphertext"

// User is an account. It has no Handle until profile setup.
type User struct {
	ID                uuid.UUID
	EmailHash         []byte
	EmailCiphertext   []byte
	Handle            *string
	DisplayName       string
	Bio               string
	SearchText        string
	AvatarMediaID     *uuid.UUID
	IsPrivate         bool
	DefaultVisibility api.DefaultVisibility
	LastSharedAt      *time.Time
	TermsAcceptedAt   *time.Time
	SuspendedAt       *time.Time
	DeletedAt         *time.Time
	CreatedAt         time.Time
}

// SignInCode is an emailed code. Only an address's newest row can be verified; the older ones count
// toward the sign-in limits.
type SignInCode struct {
	ID              int64
	EmailHash       []byte
	IPHash          []byte
	CodeHash        []byte
	WrongGuessCount int
	ConsumedAt      *time.Time
	CreatedAt       time.Time
}

// SignIn is one signed-in device. Generation counts the rotations of its refresh token.
type SignIn struct {
	ID          uuid.UUID
	UserID      uuid.UUID
	Generation  int
	RefreshedAt time.Time
	CreatedAt   time.Time
}
