package entry

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/media"
	"threefold/server/internal/model"
	"threefold/server/internal/paging"
	"threefold/server/internal/problem"
	"threefold/server/internal/usersummary"
)

// entryRow receives the columns of a Query.
type entryRow struct {
	ID                uuid.UUID
	Date              time.Time
	ContentCiphertext []byte
	Visibility        api.Visibility
	CommunityID       *uuid.UUID
	CommunityName     *string
	Revision          int64
	SharedAt          *time.Time
	CreatedAt         time.Time
	UpdatedAt         time.Time
	Author            usersummary.Row `gorm:"embedded;embeddedPrefix:author_"`
	Media             []model.Media   `gorm:"serializer:json"`
	LikeCount         int
	CommentCount      int
	IsLiked           bool
}

// ReadPage runs query for a viewer. parameters holds the named parameters of its selection.
func (s *Service) ReadPage(
	ctx context.Context, viewerID uuid.UUID, query Query, parameters map[string]any, page paging.Request,
) (api.EntryPage, error) {
	return s.readPage(s.DB.WithContext(ctx), viewerID, query, parameters, page)
}

func (s *Service) readPage(
	db *gorm.DB, viewerID uuid.UUID, query Query, parameters map[string]any, page paging.Request,
) (api.EntryPage, error) {
	pageParameters, err := paging.BuildTimeParameters(page, paging.NewestFirst)
	if err != nil {
		return api.EntryPage{}, err
	}
	rows := make([]entryRow, 0, page.RowLimit())
	if err := db.Raw(query.statement, parameters, pageParameters, sql.Named("viewerID", viewerID)).Scan(&rows).Error; err != nil {
		return api.EntryPage{}, fmt.Errorf("read entries for viewerID=%s: %w", viewerID, err)
	}
	rows, nextCursor := paging.TrimPage(page, rows, func(row entryRow) paging.TimeKey {
		return paging.TimeKey{Time: query.order.getCursorTime(row), ID: row.ID}
	})
	entries, err := lo.MapErr(rows, func(row entryRow, _ int) (api.Entry, error) { return s.buildEntry(row) })
	return api.EntryPage{Results: entries, NextCursor: nextCursor}, err
}

func (s *Service) readEntry(db *gorm.DB, viewerID uuid.UUID, query Query, parameters map[string]any) (api.Entry, error) {
	page, err := s.readPage(db, viewerID, query, parameters, paging.Request{Limit: 1})
	if err != nil {
		return api.Entry{}, err
	}
	if len(page.Results) == 0 {
		return api.Entry{}, problem.NewNotFound("the entry does not exist")
	}
	return page.Results[0], nil
}

func (s *Service) buildEntry(row entryRow) (api.Entry, error) {
	content, err := DecryptContent(s.Keyring, row.ID, row.ContentCiphertext)
	if err != nil {
		return api.Entry{}, err
	}
	return api.Entry{
		ID:            row.ID,
		AuthorID:      row.Author.UserID,
		Author:        row.Author.ToAPI(),
		Date:          api.EntryDate{Time: row.Date},
		Items:         content.Items,
		Emotion:       content.Emotion,
		Visibility:    row.Visibility,
		CommunityID:   row.CommunityID,
		CommunityName: row.CommunityName,
		Media:         lo.Map(row.Media, func(attached model.Media, _ int) api.Media { return media.ToAPI(attached) }),
		LikeCount:     row.LikeCount,
		CommentCount:  row.CommentCount,
		IsLiked:       row.IsLiked,
		Revision:      row.Revision,
		SharedAt:      row.SharedAt,
		CreatedAt:     row.CreatedAt,
		UpdatedAt:     row.UpdatedAt,
	}, nil
}
