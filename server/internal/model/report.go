package model

import (
	"time"

	"github.com/google/uuid"

	"threefold/server/api"
	"threefold/server/internal/encryption"
)

// ReportContentColumn holds the reporter's details and a copy of the target's text.
const ReportContentColumn encryption.Column = "reports.content_ciphertext"

// Report is an open report. AuthorID is nil for a community.
type Report struct {
	ID                uuid.UUID
	ReporterID        uuid.UUID
	ClientID          uuid.UUID
	TargetType        api.ReportTargetType
	TargetID          uuid.UUID
	AuthorID          *uuid.UUID
	Reason            api.ReportReason
	ContentCiphertext []byte
	CreatedAt         time.Time
}
