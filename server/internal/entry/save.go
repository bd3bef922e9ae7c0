package entry

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"threefold/server/api"
	"threefold/server/internal/database"
	"threefold/server/internal/media"
	"threefold/server/internal/model"
)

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
	stored, err := lockOwnEntry(tx, userID, date)
	if err != nil {
		return err
	}
	if stored == nil {
		if err := refuseDeletedEntry(tx, userID, date, request); err != nil {
			return err
		}
		created := model.Entry{ID: database.NewID(), AuthorID: userID, Date: date, FirstIdempotencyKey: request.IdempotencyKey}
		return s.writeRevision(tx, created, request, content)
	}
	if isReplay := stored.IdempotencyKey != nil && *stored.IdempotencyKey == request.IdempotencyKey; isReplay {
		return nil
	}
	if lo.FromPtr(request.BaseRevision) != stored.Revision {
		return s.newRevisionConflict(tx, *stored)
	}
	return s.writeRevision(tx, *stored, request, content)
}

func (s *Service) writeRevision(tx *gorm.DB, row model.Entry, request api.SaveEntryRequest, content Content) error {
	if err := tx.Raw("SELECT " + nextRevision).Scan(&row.Revision).Error; err != nil {
		return fmt.Errorf("allocate a revision: %w", err)
	}
	now := s.Now()
	row.ContentCiphertext = EncryptContent(s.Keyring, row.ID, content)
	row.Visibility = request.Visibility
	row.CommunityID = request.CommunityID
	row.IdempotencyKey = &request.IdempotencyKey
	row.UpdatedAt = now
	if row.CreatedAt.IsZero() {
		row.CreatedAt = now
	}
	if row.SharedAt == nil && row.Visibility != api.VisibilityPrivate {
		row.SharedAt = &now
	}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return fmt.Errorf("write entry id=%s: %w", row.ID, err)
	}
	if err := replaceMedia(tx, row, lo.FromPtr(request.MediaIds)); err != nil {
		return err
	}
	return updateLastSharedAt(tx, row.AuthorID)
}

func replaceMedia(tx *gorm.DB, row model.Entry, mediaIDs []uuid.UUID) error {
	var attachedIDs []uuid.UUID
	err := tx.Model(&model.EntryMedia{}).Where("entry_id = ?", row.ID).Order("position").Pluck("media_id", &attachedIDs).Error
	if err != nil {
		return fmt.Errorf("list media of entry id=%s: %w", row.ID, err)
	}
	if slices.Equal(attachedIDs, mediaIDs) {
		return nil
	}
	if err := media.RequireAttachable(tx, row.AuthorID, "mediaIds", mediaIDs...); err != nil {
		return err
	}
	if err := tx.Delete(&model.EntryMedia{}, "entry_id = ?", row.ID).Error; err != nil {
		return fmt.Errorf("detach media of entry id=%s: %w", row.ID, err)
	}
	for position, mediaID := range mediaIDs {
		if err := tx.Create(&model.EntryMedia{EntryID: row.ID, Position: position, MediaID: mediaID}).Error; err != nil {
			return fmt.Errorf("attach media id=%s: %w", mediaID, err)
		}
	}
	return nil
}
