package export

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"

	"threefold/server/api"
)

// formatVersion changes when a field is removed or changes its meaning. The records are separate
// from the API's types, so that the API can change without it.
const formatVersion = 1

type headerRecord struct {
	FormatVersion int           `json:"formatVersion"`
	ExportedAt    time.Time     `json:"exportedAt"`
	Profile       profileRecord `json:"profile"`
}

type profileRecord struct {
	Handle      string    `json:"handle"`
	DisplayName string    `json:"displayName"`
	Bio         string    `json:"bio"`
	Email       string    `json:"email"`
	CreatedAt   time.Time `json:"createdAt"`
}

type entryRecord struct {
	ID            uuid.UUID      `json:"id"`
	Date          api.EntryDate  `json:"date"`
	Items         []string       `json:"items"`
	Emotion       api.Emotion    `json:"emotion,omitempty"`
	Visibility    api.Visibility `json:"visibility"`
	CommunityName string         `json:"communityName,omitempty"`
	Media         []mediaRecord  `json:"media"`
	CreatedAt     time.Time      `json:"createdAt"`
	UpdatedAt     time.Time      `json:"updatedAt"`
}

type mediaRecord struct {
	Kind        api.MediaKind `json:"kind"`
	Path        string        `json:"path"`
	PosterPath  string        `json:"posterPath,omitempty"`
	Width       int           `json:"width"`
	Height      int           `json:"height"`
	DurationSec int           `json:"durationSec,omitempty"`
}

// writeJSON leaves the header's object open and appends the entries to it one at a time.
func writeJSON(ctx context.Context, output io.Writer, source *journal) error {
	user := source.user
	header, err := json.MarshalIndent(headerRecord{
		FormatVersion: formatVersion,
		ExportedAt:    source.exportedAt,
		Profile: profileRecord{
			Handle: user.Handle, DisplayName: user.DisplayName, Bio: user.Bio, Email: user.Email, CreatedAt: user.CreatedAt.UTC(),
		},
	}, "", "  ")
	if err != nil {
		return err
	}
	if _, err := fmt.Fprintf(output, "%s,\n  \"entries\": [", bytes.TrimSuffix(header, []byte("\n}"))); err != nil {
		return err
	}

	separator := ""
	err = source.visitEntries(ctx, func(record entryRecord) error {
		encoded, err := json.MarshalIndent(record, "    ", "  ")
		if err != nil {
			return err
		}
		_, err = fmt.Fprintf(output, "%s\n    %s", separator, encoded)
		separator = ","
		return err
	})
	if err != nil {
		return err
	}
	_, err = io.WriteString(output, "\n  ]\n}\n")
	return err
}
