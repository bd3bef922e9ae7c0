package moderation

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"threefold/server/api"
	"threefold/server/internal/database"
	"threefold/server/internal/model"
	"threefold/server/internal/usertext"
)

// CreateReport stores a report with a copy of its target, which the reporter must be able to see.
// A repeated clientId changes nothing.
func (s *Service) CreateReport(ctx context.Context, reporterID uuid.UUID, request api.CreateReportRequest) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		// A replay succeeds even if the target has been hidden since.
		replayed := tx.Find(&model.Report{}, "reporter_id = ? AND client_id = ?", reporterID, request.ClientID)
		if replayed.Error != nil || replayed.RowsAffected > 0 {
			return replayed.Error
		}
		report, err := s.buildReport(tx, reporterID, request)
		if err != nil {
			return err
		}
		inserted := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&report)
		if inserted.Error != nil || inserted.RowsAffected == 0 {
			return inserted.Error
		}
		return targetSources[request.TargetType].attachMedia(tx, report)
	})
}

func (s *Service) buildReport(tx *gorm.DB, reporterID uuid.UUID, request api.CreateReportRequest) (model.Report, error) {
	source := targetSources[request.TargetType]
	target, err := source.lockVisibleRow(tx, reporterID, request.TargetID)
	if err != nil {
		return model.Report{}, err
	}
	texts, err := source.readTexts(s.Keyring, request.TargetID, target)
	if err != nil {
		return model.Report{}, err
	}
	content := Content{Details: usertext.Trim(lo.FromPtr(request.Details)), Texts: texts}
	reportID := database.NewID()
	return model.Report{
		ID:                reportID,
		ReporterID:        reporterID,
		ClientID:          request.ClientID,
		TargetType:        request.TargetType,
		TargetID:          request.TargetID,
		AuthorID:          target.AuthorID,
		Reason:            request.Reason,
		ContentCiphertext: s.Keyring.Encrypt(model.ReportContentColumn, reportID, lo.Must(json.Marshal(content))),
		CreatedAt:         s.Now(),
	}, nil
}
