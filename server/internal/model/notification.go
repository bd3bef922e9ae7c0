package model

import (
	"time"

	"github.com/google/uuid"

	"threefold/server/api"
)

// Notification tells UserID about one action.
type Notification struct {
	ID           uuid.UUID
	BatchID      uuid.UUID
	UserID       uuid.UUID
	Action       api.NotificationAction
	ActorID      *uuid.UUID
	TargetID     uuid.UUID
	OccurrenceID uuid.UUID
	CommentID    *uuid.UUID
	MessageID    *uuid.UUID
	ReadAt       *time.Time
	CreatedAt    time.Time
}

// PushToken addresses the device of one sign-in.
type PushToken struct {
	SignInID  uuid.UUID `gorm:"primaryKey"`
	Token     string
	CreatedAt time.Time
}

// Announcement is news from the operator to every user.
type Announcement struct {
	ID         uuid.UUID
	Title      string
	Body       string
	LastUserID uuid.UUID
	CreatedAt  time.Time
}
