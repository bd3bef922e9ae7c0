package chat

import (
	"context"
	"database/sql"
	"fmt"
	"math"
	"strconv"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/media"
	"threefold/server/internal/model"
	"threefold/server/internal/paging"
	"threefold/server/internal/problem"
	"threefold/server/internal/usersummary"
	"threefold/server/internal/visibility"
)

const messageJoins = `JOIN users sender ON sender.id = messages.sender_id LEFT JOIN media photo ON photo.id = messages.media_id`

var messageColumns = `messages.*, ` + usersummary.SelectColumns("sender") + `,
	photo.id AS photo_id, photo.kind AS photo_kind, photo.status AS photo_status, photo.width AS photo_width,
	photo.height AS photo_height, photo.received_bytes AS photo_received_bytes`

type messageRow struct {
	model.Message
	Sender usersummary.Row `gorm:"embedded;embeddedPrefix:sender_"`
	Photo  model.Media     `gorm:"embedded;embeddedPrefix:photo_"`
}

func (s *Service) selectMessages(ctx context.Context) *gorm.DB {
	return s.DB.WithContext(ctx).Table("messages").Select(messageColumns).Joins(messageJoins)
}

func (s *Service) convertMessage(row messageRow) (api.Message, error) {
	message := api.Message{
		ID:             row.ID,
		ChatID:         row.ChatID,
		ClientID:       row.ClientID,
		SequenceNumber: row.SequenceNumber,
		SenderID:       row.SenderID,
		Sender:         row.Sender.ToAPI(),
		IsThanks:       row.IsThanks,
		CreatedAt:      row.CreatedAt,
	}
	if row.MediaID != nil {
		message.Media = new(media.ToAPI(row.Photo))
		return message, nil
	}
	text, err := s.Keyring.Decrypt(model.MessageTextColumn, row.ID, row.TextCiphertext)
	message.Text = new(string(text))
	return message, err
}

// ListMessages returns one page of a chat's history: newest first, or oldest first with params.After.
func (s *Service) ListMessages(ctx context.Context, userID, chatID uuid.UUID, params api.ListMessagesParams) (api.MessagePage, error) {
	if params.Before != nil && params.After != nil {
		return api.MessagePage{}, problem.NewInvalidInput("after", "cannot be combined with before")
	}
	if err := s.requireVisibleChat(ctx, userID, chatID); err != nil {
		return api.MessagePage{}, err
	}

	page := paging.NewRequest(nil, params.Limit)
	query := s.selectMessages(ctx).Where("messages.chat_id = ?", chatID).
		Where(visibility.CanSeeMessageInChat("@userID", "messages"), sql.Named("userID", userID)).
		Limit(page.RowLimit())
	if params.After != nil {
		query = query.Where("sequence_number > ?", *params.After).Order("sequence_number")
	} else {
		query = query.Where("sequence_number < ?", lo.FromPtrOr(params.Before, math.MaxInt64)).Order("sequence_number DESC")
	}
	var rows []messageRow
	if err := query.Scan(&rows).Error; err != nil {
		return api.MessagePage{}, fmt.Errorf("list messages of chat id=%s: %w", chatID, err)
	}

	var nextCursor *string
	if len(rows) > page.Limit {
		rows = rows[:page.Limit]
		nextCursor = new(strconv.FormatInt(rows[page.Limit-1].SequenceNumber, 10))
	}
	results, err := lo.MapErr(rows, func(row messageRow, _ int) (api.Message, error) { return s.convertMessage(row) })
	return api.MessagePage{Results: results, NextCursor: nextCursor}, err
}
