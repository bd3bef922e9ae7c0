package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/comment"
	"threefold/server/internal/database"
	"threefold/server/internal/entry"
	"threefold/server/internal/model"
)

// ResolveReport deletes a report with its copy, and leaves the target as it is.
func (s *Service) ResolveReport(ctx context.Context, reportID uuid.UUID) error {
	return s.runWithReport(ctx, reportID, func(tx *gorm.DB, report model.Report) error {
		return tx.Delete(&report).Error
	})
}

// RemoveTarget removes what was reported, and resolves every report of the same target.
func (s *Service) RemoveTarget(ctx context.Context, reportID uuid.UUID) error {
	return s.runWithReport(ctx, reportID, func(tx *gorm.DB, report model.Report) error {
		if err := s.removeContent(tx, report.TargetType, report.TargetID); err != nil {
			return fmt.Errorf("remove %s id=%s: %w", report.TargetType, report.TargetID, err)
		}
		return tx.Delete(&model.Report{}, "target_id = ? AND target_type = ?", report.TargetID, report.TargetType).Error
	})
}

func (s *Service) runWithReport(ctx context.Context, reportID uuid.UUID, body func(*gorm.DB, model.Report) error) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		var report model.Report
		if err := tx.Take(&report, "id = ?", reportID).Error; err != nil {
			return fmt.Errorf("find open report id=%s: %w", reportID, err)
		}
		return body(tx, report)
	})
}

// removeContent does nothing for a target that no longer exists.
func (s *Service) removeContent(tx *gorm.DB, targetType api.ReportTargetType, targetID uuid.UUID) error {
	switch targetType {
	case api.ReportTargetTypeEntry:
		// Nobody loses a journal entry through another person's action.
		return entry.MakePrivate(tx, "id = ?", targetID)
	case api.ReportTargetTypeComment:
		return comment.RemoveComment(tx, targetID)
	case api.ReportTargetTypeMessage:
		return s.Chats.RemoveMessage(tx, targetID)
	case api.ReportTargetTypeUser:
		return tx.Exec(`
			UPDATE users SET display_name = handle, search_text = handle, bio = '', avatar_media_id = NULL
			WHERE id = ? AND handle IS NOT NULL`, targetID).Error
	case api.ReportTargetTypeCommunity:
		return s.Communities.RemoveCommunity(tx, targetID)
	default:
		return fmt.Errorf("unknown targetType=%s", targetType)
	}
}
