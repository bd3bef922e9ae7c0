package media

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"threefold/server/internal/database"
	"threefold/server/internal/model"
)

const detachCoversStatement = "UPDATE communities SET cover_media_id = NULL WHERE cover_media_id IN (?)"

// DetachCovers takes the user's photos off every community, including one that others now lead.
func DetachCovers(tx *gorm.DB, userID uuid.UUID) error {
	return detachUserMedia(tx, userID, detachCoversStatement)
}

// EraseUserMedia detaches and deletes everything that the user uploaded. The files' keys are gone
// when it returns; jobs delete the files.
func (s *Service) EraseUserMedia(ctx context.Context, userID uuid.UUID) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		for _, statement := range []string{
			"DELETE FROM entry_media WHERE media_id IN (?)",
			"UPDATE messages SET media_id = NULL WHERE media_id IN (?)",
			"UPDATE users SET avatar_media_id = NULL WHERE avatar_media_id IN (?)",
			detachCoversStatement,
		} {
			if err := detachUserMedia(tx, userID, statement); err != nil {
				return err
			}
		}
		return s.deleteRows(tx, clause.Eq{Column: "owner_id", Value: userID})
	})
}

// detachUserMedia runs statement with the ids of the user's media as its parameter.
func detachUserMedia(tx *gorm.DB, userID uuid.UUID, statement string) error {
	ownedIDs := tx.Model(&model.Media{}).Select("id").Where("owner_id = ?", userID)
	if err := tx.Exec(statement, ownedIDs).Error; err != nil {
		return fmt.Errorf("detach media of userID=%s: %w", userID, err)
	}
	return nil
}
