package model

import (
	"time"

	"github.com/google/uuid"

	"threefold/server/api"
)

// Community is a group with a feed and a chat. CreatorID and ClientID identify a repeated creation.
type Community struct {
	ID           uuid.UUID
	ChatID       uuid.UUID
	Name         string
	SearchText   string
	Description  string
	Prompt       *string
	JoinMode     api.JoinMode
	CoverMediaID *uuid.UUID
	CreatorID    *uuid.UUID
	ClientID     *uuid.UUID
	CreatedAt    time.Time
}

// Membership is a join request until its status is active.
type Membership struct {
	CommunityID uuid.UUID `gorm:"primaryKey"`
	UserID      uuid.UUID `gorm:"primaryKey"`
	Role        api.Role
	Status      api.MembershipStatus
	StatusSince time.Time
}

// RemovedMember needs approval to rejoin the community.
type RemovedMember struct {
	CommunityID uuid.UUID `gorm:"primaryKey"`
	UserID      uuid.UUID `gorm:"primaryKey"`
}
