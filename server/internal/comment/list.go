package comment

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"threefold/server/api"
	"threefold/server/internal/entry"
	"threefold/server/internal/model"
	"threefold/server/internal/paging"
	"threefold/server/internal/usersummary"
	"threefold/server/internal/visibility"
)

var (
	commentByClientIDStatement = buildStatement(`
		SELECT * FROM comments WHERE author_id = ? AND client_id = ? AND NOT EXISTS (
			SELECT FROM deleted_comments WHERE author_id = comments.author_id AND client_id = comments.client_id)`)

	commentPageStatement = buildStatement(`
		SELECT candidate.* FROM (
			SELECT * FROM comments WHERE entry_id = @entryID AND (created_at, id) > (@cursorTime, @cursorID)
			ORDER BY created_at, id
		) candidate
		WHERE ` + visibility.CanSeeComment("@viewerID", "candidate") + `
		ORDER BY created_at, id LIMIT @rowLimit`)
)

type commentRow struct {
	ID             uuid.UUID
	EntryID        uuid.UUID
	TextCiphertext []byte
	CreatedAt      time.Time
	Author         usersummary.Row `gorm:"embedded;embeddedPrefix:author_"`
}

// ListComments lists the comments that the viewer may see on an entry, oldest first.
func (s *Service) ListComments(ctx context.Context, viewerID, entryID uuid.UUID, page paging.Request) (api.CommentPage, error) {
	pageParameters, err := paging.BuildTimeParameters(page, paging.OldestFirst)
	if err != nil {
		return api.CommentPage{}, err
	}
	db := s.DB.WithContext(ctx)
	if err := entry.RequireVisible(db, viewerID, entryID); err != nil {
		return api.CommentPage{}, err
	}
	var rows []commentRow
	err = db.Raw(commentPageStatement, pageParameters, sql.Named("viewerID", viewerID), sql.Named("entryID", entryID)).Scan(&rows).Error
	if err != nil {
		return api.CommentPage{}, fmt.Errorf("list comments of entry id=%s: %w", entryID, err)
	}
	rows, nextCursor := paging.TrimPage(page, rows, func(row commentRow) paging.TimeKey {
		return paging.TimeKey{Time: row.CreatedAt, ID: row.ID}
	})
	comments, err := lo.MapErr(rows, func(row commentRow, _ int) (api.Comment, error) { return s.buildComment(row) })
	return api.CommentPage{Results: comments, NextCursor: nextCursor}, err
}

// buildStatement turns a SELECT of whole rows of the comments table into one of commentRow values.
func buildStatement(selection string) string {
	return `
		SELECT selected.id, selected.entry_id, selected.text_ciphertext, selected.created_at, ` + usersummary.SelectColumns("author") + `
		FROM (` + selection + `) selected JOIN users author ON author.id = selected.author_id
		ORDER BY selected.created_at, selected.id`
}

func (s *Service) buildComment(row commentRow) (api.Comment, error) {
	text, err := s.Keyring.Decrypt(model.CommentTextColumn, row.ID, row.TextCiphertext)
	if err != nil {
		return api.Comment{}, err
	}
	return api.Comment{
		ID:        row.ID,
		EntryID:   row.EntryID,
		AuthorID:  row.Author.UserID,
		Author:    row.Author.ToAPI(),
		Text:      string(text),
		CreatedAt: row.CreatedAt,
	}, nil
}
