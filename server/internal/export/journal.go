package export

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"threefold/server/api"
	"threefold/server/internal/mediafile"
	"threefold/server/internal/model"
	"threefold/server/internal/visibility"
)

const pageSize = 50

// journal reads one user's entries a page at a time.
type journal struct {
	service    *Service
	user       api.User
	exportedAt time.Time
	// filesByPath collects every file that a visited entry links to, so the archive has no broken
	// link even if the journal changes during the export.
	filesByPath map[string]fileReference
}

// visitEntries calls visit for each entry, newest date first.
func (j *journal) visitEntries(ctx context.Context, visit func(entryRecord) error) error {
	params := api.ListMyEntriesParams{Limit: new(pageSize)}
	for {
		page, err := j.service.Entries.ListOwnEntries(ctx, j.user.ID, params)
		if err != nil {
			return err
		}
		mediaRowsByID, err := j.loadMediaRows(ctx, page.Results)
		if err != nil {
			return err
		}
		for _, entry := range page.Results {
			if err := visit(j.buildEntryRecord(entry, mediaRowsByID)); err != nil {
				return err
			}
		}
		if page.NextCursor == nil {
			return nil
		}
		params.Cursor = page.NextCursor
	}
}

// requireActiveUser fails if the user was suspended or deleted during the export. That hides their
// entries, so visitEntries may have ended early without an error.
func (j *journal) requireActiveUser(ctx context.Context) error {
	return visibility.Require(j.service.DB.WithContext(ctx), j.user.ID, visibility.CanSeeUser, "users", j.user.ID)
}

func (j *journal) loadMediaRows(ctx context.Context, entries []api.Entry) (map[uuid.UUID]model.Media, error) {
	mediaIDs := lo.FlatMap(entries, func(entry api.Entry, _ int) []uuid.UUID {
		return lo.Map(entry.Media, func(media api.Media, _ int) uuid.UUID { return media.ID })
	})
	var rows []model.Media
	if err := j.service.DB.WithContext(ctx).Find(&rows, "id IN ?", mediaIDs).Error; err != nil {
		return nil, fmt.Errorf("load media rows: %w", err)
	}
	return lo.KeyBy(rows, func(row model.Media) uuid.UUID { return row.ID }), nil
}

func (j *journal) buildEntryRecord(entry api.Entry, mediaRowsByID map[uuid.UUID]model.Media) entryRecord {
	record := entryRecord{
		ID:            entry.ID,
		Date:          entry.Date,
		Items:         entry.Items,
		Emotion:       lo.FromPtr(entry.Emotion),
		Visibility:    entry.Visibility,
		CommunityName: lo.FromPtr(entry.CommunityName),
		Media:         []mediaRecord{},
		CreatedAt:     entry.CreatedAt.UTC(),
		UpdatedAt:     entry.UpdatedAt.UTC(),
	}
	for _, media := range entry.Media {
		// A row is absent only if the user has removed it since the page was read.
		if row, exists := mediaRowsByID[media.ID]; exists {
			record.Media = append(record.Media, j.registerMedia(entry.Date, row))
		}
	}
	return record
}

func (j *journal) registerMedia(date api.EntryDate, row model.Media) mediaRecord {
	// The end of a time-ordered id is its random part.
	pathStem := fmt.Sprintf("media/%s-%x", date, row.ID[10:])
	record := mediaRecord{
		Kind:        row.Kind,
		Path:        pathStem + mediafile.ExtensionsByContentType[row.ContentType],
		Width:       row.Width,
		Height:      row.Height,
		DurationSec: lo.FromPtr(row.DurationSec),
	}
	j.filesByPath[record.Path] = fileReference{mediaID: row.ID}
	if row.PosterMediaID != nil {
		record.PosterPath = pathStem + "-poster.jpg"
		j.filesByPath[record.PosterPath] = fileReference{mediaID: row.ID, isThumbnail: true}
	}
	return record
}
