package entry

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/database"
	"threefold/server/internal/model"
)

// The tombstone keeps a replay of the save that created an entry from restoring it once it is deleted.
const insertStatement = `
	INSERT INTO entries (id, author_id, date, content_ciphertext, visibility, community_id,
		idempotency_key, first_idempotency_key, shared_at, created_at, updated_at)
	SELECT @ID, @AuthorID, @Date, @ContentCiphertext, @Visibility, @CommunityID,
		@IdempotencyKey, @IdempotencyKey, @SharedAt, @UpdatedAt, @UpdatedAt
	WHERE NOT EXISTS (
		SELECT FROM deleted_entries WHERE author_id = @AuthorID AND date = @Date AND first_idempotency_key = @IdempotencyKey)
	ON CONFLICT (author_id, date) DO NOTHING`

const updateStatement = `
	UPDATE entries
	SET content_ciphertext = @ContentCiphertext, visibility = @Visibility, community_id = @CommunityID,
		idempotency_key = @IdempotencyKey, shared_at = @SharedAt, updated_at = @UpdatedAt, revision = ` + nextRevision + `
	WHERE id = @ID`

// SaveEntry creates or replaces the user's entry for a date.
//
// A replay succeeds only while the revision that it wrote is current, and is a conflict afterwards.
// Answering it with a later revision would let the device's next save overwrite a change that its
// user never saw.
func (s *Service) SaveEntry(ctx context.Context, userID uuid.UUID, date time.Time, request api.SaveEntryRequest) (api.Entry, error) {
	if err := validateDate(date, s.Now()); err != nil {
		return api.Entry{}, err
	}
	content, err := parseContent(request)
	if err != nil {
		return api.Entry{}, err
	}
	var saved api.Entry
	err = database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		if err := s.applySave(tx, userID, date, request, content); err != nil {
			return err
		}
		// Read under the locks, so that the response holds this save's revision.
		saved, err = s.readOwnEntry(tx, userID, date)
		return err
	})
	return saved, err
}

func (s *Service) applySave(tx *gorm.DB, userID uuid.UUID, date time.Time, request api.SaveEntryRequest, content Content) error {
	if err := authorizeAudience(tx, userID, request); err != nil {
		return err
	}
	if lo.FromPtr(request.BaseRevision) == 0 {
		created := s.buildRevision(model.Entry{ID: database.NewID(), AuthorID: userID, Date: date}, request, content)
		if isInserted, err := insertEntry(tx, created, lo.FromPtr(request.MediaIds)); isInserted || err != nil {
			return err
		}
	}

	stored, err := lockOwnEntry(tx, userID, date)
	switch {
	case err != nil:
		return err
	case stored == nil:
		return newEntryDeleted()
	case stored.IdempotencyKey != nil && *stored.IdempotencyKey == request.IdempotencyKey:
		return nil
	case lo.FromPtr(request.BaseRevision) != stored.Revision:
		return s.newRevisionConflict(tx, *stored)
	default:
		return updateEntry(tx, s.buildRevision(*stored, request, content), lo.FromPtr(request.MediaIds))
	}
}

func (s *Service) buildRevision(row model.Entry, request api.SaveEntryRequest, content Content) model.Entry {
	row.ContentCiphertext = EncryptContent(s.Keyring, row.ID, content)
	row.Visibility = request.Visibility
	row.CommunityID = request.CommunityID
	row.IdempotencyKey = &request.IdempotencyKey
	row.UpdatedAt = s.Now()
	if row.SharedAt == nil && row.Visibility != api.VisibilityPrivate {
		row.SharedAt = new(row.UpdatedAt)
	}
	return row
}

// insertEntry inserts nothing if the date has an entry, or if the same save created one that is deleted.
func insertEntry(tx *gorm.DB, row model.Entry, mediaIDs []uuid.UUID) (isInserted bool, err error) {
	if _, err := lockAuthors(tx, row.AuthorID); err != nil {
		return false, err
	}
	inserted := tx.Exec(insertStatement, row)
	if inserted.Error != nil {
		return false, fmt.Errorf("insert entry id=%s: %w", row.ID, inserted.Error)
	}
	if inserted.RowsAffected == 0 {
		return false, nil
	}
	if len(mediaIDs) > 0 {
		if err := replaceMedia(tx, row, mediaIDs); err != nil {
			return false, err
		}
	}
	return true, updateLastSharedAt(tx, row.AuthorID)
}

func updateEntry(tx *gorm.DB, row model.Entry, mediaIDs []uuid.UUID) error {
	if err := tx.Exec(updateStatement, row).Error; err != nil {
		return fmt.Errorf("update entry id=%s: %w", row.ID, err)
	}
	if err := replaceMedia(tx, row, mediaIDs); err != nil {
		return err
	}
	return updateLastSharedAt(tx, row.AuthorID)
}
