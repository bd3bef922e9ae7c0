package entry

import (
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/database"
	"threefold/server/internal/model"
	"threefold/server/internal/problem"
)

// One sequence serves all entries, so a deleted entry's revision never matches its successor's.
const nextRevision = "nextval('entry_revisions')"

// lockOwnEntry returns the user's entry for a date, or nil. Locking the author serializes first
// saves, which have no entry to lock, and updates of last_shared_at.
func lockOwnEntry(tx *gorm.DB, userID uuid.UUID, date time.Time) (*model.Entry, error) {
	if _, err := lockAuthors(tx, userID); err != nil {
		return nil, err
	}
	var stored model.Entry
	found := tx.Clauses(database.WriteLock).Find(&stored, "author_id = ? AND date = ?", userID, date)
	if found.RowsAffected == 0 {
		return nil, found.Error
	}
	return &stored, nil
}

// lockAuthors locks the users that authorIDs, an id or a subquery, names and returns their ids.
func lockAuthors(tx *gorm.DB, authorIDs any) ([]uuid.UUID, error) {
	var lockedIDs []uuid.UUID
	err := tx.Model(&model.User{}).Clauses(database.WriteLock).Where("id IN (?)", authorIDs).Order("id").Pluck("id", &lockedIDs).Error
	if err != nil {
		return nil, fmt.Errorf("lock authors: %w", err)
	}
	return lockedIDs, nil
}

// updateLastSharedAt recomputes the time by which the feed skips authors. The authors must be locked.
func updateLastSharedAt(tx *gorm.DB, authorIDs ...uuid.UUID) error {
	newestSharedAt := gorm.Expr(
		"(SELECT max(shared_at) FROM entries WHERE author_id = users.id AND visibility IN ('public', 'followers'))")
	err := tx.Model(&model.User{}).Where("id IN ? AND last_shared_at IS DISTINCT FROM ?", authorIDs, newestSharedAt).
		Update("last_shared_at", newestSharedAt).Error
	if err != nil {
		return fmt.Errorf("update last_shared_at: %w", err)
	}
	return nil
}

func newEntryDeleted() error {
	return problem.New(http.StatusConflict, api.ProblemCodeEntryDeleted,
		"the entry was deleted; to restore it, save with a new idempotencyKey and no baseRevision")
}

func (s *Service) newRevisionConflict(tx *gorm.DB, stored model.Entry) error {
	current, err := s.readOwnEntry(tx, stored.AuthorID, stored.Date)
	if err != nil {
		return err
	}
	conflict := problem.New(http.StatusConflict, api.ProblemCodeRevisionConflict,
		"baseRevision: must be the stored revision %d", stored.Revision).WithField("baseRevision")
	conflict.CurrentEntry = &current
	return conflict
}
