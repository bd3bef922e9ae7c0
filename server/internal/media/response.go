package media

import (
	"github.com/google/uuid"

	"threefold/server/api"
	"threefold/server/internal/model"
)

// ToAPI converts a row to its contract type.
func ToAPI(row model.Media) api.Media {
	return api.Media{
		ID:            row.ID,
		Kind:          row.Kind,
		URL:           FormatURL(row.ID),
		Width:         row.Width,
		Height:        row.Height,
		DurationSec:   row.DurationSec,
		Status:        row.Status,
		ReceivedBytes: row.ReceivedBytes,
	}
}

// FormatURL returns the download URL, relative to the API's base address.
func FormatURL(mediaID uuid.UUID) string {
	return "/media/" + mediaID.String()
}

// FormatOptionalURL is FormatURL for an avatar or a cover, which may be absent.
func FormatOptionalURL(mediaID *uuid.UUID) *string {
	if mediaID == nil {
		return nil
	}
	return new(FormatURL(*mediaID))
}
