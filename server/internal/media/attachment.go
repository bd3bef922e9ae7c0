package media

import (
	"fmt"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"threefold/server/api"
	"threefold/server/internal/model"
	"threefold/server/internal/problem"
)

// RequireAttachable refuses any id that is not ready media of the user, naming the request field.
// It locks the rows until tx ends, so the cleanup job cannot delete what is being attached.
func RequireAttachable(tx *gorm.DB, userID uuid.UUID, field string, mediaIDs ...uuid.UUID) error {
	return requireReadyMedia(tx, userID, field, mediaIDs, api.MediaKindPhoto, api.MediaKindVideo)
}

// RequirePhoto is RequireAttachable for a field that takes no video.
func RequirePhoto(tx *gorm.DB, userID uuid.UUID, field string, mediaID uuid.UUID) error {
	return requireReadyMedia(tx, userID, field, []uuid.UUID{mediaID}, api.MediaKindPhoto)
}

func requireReadyMedia(tx *gorm.DB, userID uuid.UUID, field string, mediaIDs []uuid.UUID, kinds ...api.MediaKind) error {
	if len(mediaIDs) == 0 {
		return nil
	}
	var readyIDs []uuid.UUID
	err := tx.Model(&model.Media{}).Clauses(clause.Locking{Strength: "KEY SHARE"}).
		Where("id IN ? AND owner_id = ? AND status = ? AND kind IN ?", mediaIDs, userID, api.MediaStatusReady, kinds).
		Pluck("id", &readyIDs).Error
	if err != nil {
		return fmt.Errorf("lock media of field=%s: %w", field, err)
	}
	for _, mediaID := range mediaIDs {
		if !slices.Contains(readyIDs, mediaID) {
			return problem.New(http.StatusUnprocessableEntity, api.ProblemCodeMediaUnavailable,
				"%s: id=%s is not the caller's ready media of kind %v", field, mediaID, kinds).WithField(field)
		}
	}
	return nil
}
