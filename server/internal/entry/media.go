package entry

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"threefold/server/internal/media"
	"threefold/server/internal/model"
)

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
