package moderation

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/model"
)

// Summary describes an open report without any of its text. A community's author is its leader.
type Summary struct {
	ID             uuid.UUID
	CreatedAt      time.Time
	TargetType     api.ReportTargetType
	Reason         api.ReportReason
	ReporterHandle string
	AuthorID       uuid.UUID
	AuthorHandle   string
}

// Report is everything that an operator may see of one report.
type Report struct {
	Summary
	Content
	Media []model.Media
}

// ListReports returns the open reports, oldest first.
func (s *Service) ListReports(ctx context.Context) ([]Summary, error) {
	var summaries []Summary
	if err := selectSummaries(s.DB.WithContext(ctx)).Order("reports.id").Find(&summaries).Error; err != nil {
		return nil, fmt.Errorf("list reports: %w", err)
	}
	return summaries, nil
}

// GetReport returns an open report with the target as it was when it was reported.
func (s *Service) GetReport(ctx context.Context, reportID uuid.UUID) (Report, error) {
	db := s.DB.WithContext(ctx)
	var row struct {
		Summary
		ContentCiphertext []byte
	}
	if err := selectSummaries(db).Take(&row, "reports.id = ?", reportID).Error; err != nil {
		return Report{}, fmt.Errorf("find open report id=%s: %w", reportID, err)
	}
	plaintext, err := s.Keyring.Decrypt(model.ReportContentColumn, reportID, row.ContentCiphertext)
	if err != nil {
		return Report{}, err
	}
	report := Report{Summary: row.Summary}
	if err := json.Unmarshal(plaintext, &report.Content); err != nil {
		return Report{}, fmt.Errorf("decode report id=%s: %w", reportID, err)
	}
	err = db.Order("id").Find(&report.Media, "id IN (SELECT media_id FROM report_media WHERE report_id = ?)", reportID).Error
	return report, err
}

func selectSummaries(db *gorm.DB) *gorm.DB {
	return db.Table("reports").
		Select(`reports.id, reports.created_at, target_type, reason, content_ciphertext,
			reporter.handle AS reporter_handle, author.id AS author_id, author.handle AS author_handle`).
		Joins("JOIN users reporter ON reporter.id = reports.reporter_id").
		Joins("LEFT JOIN memberships leader ON leader.community_id = reports.target_id AND leader.role = 'leader'").
		Joins("LEFT JOIN users author ON author.id = COALESCE(reports.author_id, leader.user_id)")
}
