// Package entry stores journal entries and reads them for any viewer.
//
// Writers lock rows in one order: a membership, then the author, then the entry.
package entry

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/encryption"
	"threefold/server/internal/model"
)

var (
	entryByIDQuery   = NewQuery("SELECT * FROM entries WHERE id = @entryID", ByDate)
	entryByDateQuery = NewQuery("SELECT * FROM entries WHERE author_id = @viewerID AND date = @date", ByDate)
)

// Service implements the journal.
type Service struct {
	DB      *gorm.DB
	Keyring *encryption.Keyring
	Now     func() time.Time
}

// GetEntry returns an entry that the viewer may see.
func (s *Service) GetEntry(ctx context.Context, viewerID, entryID uuid.UUID) (api.Entry, error) {
	db := s.DB.WithContext(ctx)
	if err := RequireVisible(db, viewerID, entryID); err != nil {
		return api.Entry{}, err
	}
	return s.readEntry(db, viewerID, entryByIDQuery, map[string]any{"entryID": entryID})
}

// GetOwnEntry returns the user's entry for a date.
func (s *Service) GetOwnEntry(ctx context.Context, userID uuid.UUID, date time.Time) (api.Entry, error) {
	return s.readOwnEntry(s.DB.WithContext(ctx), userID, date)
}

// ListDates returns every date on which the user has an entry, oldest first.
func (s *Service) ListDates(ctx context.Context, userID uuid.UUID) (api.EntryDateList, error) {
	var dates []time.Time
	err := s.DB.WithContext(ctx).Model(&model.Entry{}).Where("author_id = ?", userID).Order("date").Pluck("date", &dates).Error
	if err != nil {
		return api.EntryDateList{}, fmt.Errorf("list entry dates of userID=%s: %w", userID, err)
	}
	results := lo.Map(dates, func(date time.Time, _ int) api.EntryDate { return api.EntryDate{Time: date} })
	return api.EntryDateList{Results: results}, nil
}

func (s *Service) readOwnEntry(db *gorm.DB, userID uuid.UUID, date time.Time) (api.Entry, error) {
	return s.readEntry(db, userID, entryByDateQuery, map[string]any{"date": date})
}
