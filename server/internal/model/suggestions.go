package model

import (
	"time"

	"github.com/google/uuid"
)

// SuggestionQuota counts a user's model requests on the latest date with one.
type SuggestionQuota struct {
	UserID       uuid.UUID `gorm:"primaryKey"`
	UTCDate      time.Time
	RequestCount int
}

// TableName overrides GORM's pluralization.
func (SuggestionQuota) TableName() string {
	return "suggestion_quotas"
}
