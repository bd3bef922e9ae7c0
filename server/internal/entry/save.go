package entry

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/database"
	"threefold/server/internal/model"
)

var errNotInserted = errors.New("the save is an edit, a replay or in conflict with a stored entry")

// The tombstone keeps a replay of the save that created an entry from restoring it once it is deleted.
var insertStatement = `
	WITH entry AS (
		INSERT INTO entries (id, author_id, date, content_ciphertext, visibility, community_id,
			idempotency_key, first_idempotency_key, shared_at, created_at, updated_at)
		SELECT @ID, @AuthorID, @Date, @ContentCiphertext, @Visibility, @CommunityID,
			@IdempotencyKey, @IdempotencyKey, @SharedAt, @UpdatedAt, @UpdatedAt
		WHERE NOT EXISTS (
			SELECT FROM deleted_entries WHERE author_id = @AuthorID AND date = @Date AND first_idempotency_key = @IdempotencyKey)
		ON CONFLICT (author_id, date) DO NOTHING
		RETURNING *
	)
	SELECT ` + entryColumns + ` FROM entry JOIN users author ON author.id = entry.author_id`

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
		if err := authorizeAudience(tx, userID, request); err != nil {
			return err
		}
		saved, err = s.insertEntry(tx, userID, date, request, content)
		if errors.Is(err, errNotInserted) {
			saved, err = s.updateEntry(tx, userID, date, request, content)
		}
		return err
	})
	return saved, err
}

func (s *Service) insertEntry(tx *gorm.DB, userID uuid.UUID, date time.Time, request api.SaveEntryRequest, content Content) (api.Entry, error) {
	if lo.FromPtr(request.BaseRevision) > 0 {
		return api.Entry{}, errNotInserted
	}
	if _, err := lockAuthors(tx, userID); err != nil {
		return api.Entry{}, err
	}
	created := s.buildRevision(model.Entry{ID: database.NewID(), AuthorID: userID, Date: date}, request, content)
	var rows []entryRow
	if err := tx.Raw(insertStatement, created).Scan(&rows).Error; err != nil {
		return api.Entry{}, fmt.Errorf("insert entry id=%s: %w", created.ID, err)
	}
	if len(rows) == 0 {
		return api.Entry{}, errNotInserted
	}
	if created.SharedAt != nil {
		if err := updateLastSharedAt(tx, userID); err != nil {
			return api.Entry{}, err
		}
	}
	// A new entry has no likes or comments, so without media the inserted row is complete.
	if len(lo.FromPtr(request.MediaIds)) == 0 {
		return s.buildEntry(rows[0])
	}
	return s.replaceMediaAndRead(tx, created, request)
}

func (s *Service) updateEntry(tx *gorm.DB, userID uuid.UUID, date time.Time, request api.SaveEntryRequest, content Content) (api.Entry, error) {
	stored, err := lockOwnEntry(tx, userID, date)
	if err != nil {
		return api.Entry{}, err
	}
	if stored == nil {
		return api.Entry{}, newEntryDeleted()
	}
	if isReplay := stored.IdempotencyKey != nil && *stored.IdempotencyKey == request.IdempotencyKey; isReplay {
		return s.readOwnEntry(tx, userID, date)
	}
	if lo.FromPtr(request.BaseRevision) != stored.Revision {
		return api.Entry{}, s.newRevisionConflict(tx, *stored)
	}
	if err := tx.Exec(updateStatement, s.buildRevision(*stored, request, content)).Error; err != nil {
		return api.Entry{}, fmt.Errorf("update entry id=%s: %w", stored.ID, err)
	}
	if err := updateLastSharedAt(tx, userID); err != nil {
		return api.Entry{}, err
	}
	return s.replaceMediaAndRead(tx, *stored, request)
}

// replaceMediaAndRead reads under the save's locks, so that the response holds the save's revision.
func (s *Service) replaceMediaAndRead(tx *gorm.DB, row model.Entry, request api.SaveEntryRequest) (api.Entry, error) {
	if err := replaceMedia(tx, row, lo.FromPtr(request.MediaIds)); err != nil {
		return api.Entry{}, err
	}
	return s.readOwnEntry(tx, row.AuthorID, row.Date)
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
