package model

import (
	"time"

	"github.com/google/uuid"
)

// PendingJob is background work that has not completed yet.
type PendingJob struct {
	ID           uuid.UUID
	Kind         string
	SubjectID    uuid.UUID
	RequestCount int64
	EnqueueAt    time.Time
}
