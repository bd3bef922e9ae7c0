package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/model"
	"threefold/server/internal/paging"
)

// A user has at most one row per batch, and batch ids increase with time.
const newestFirst = "notifications.created_at DESC, notifications.batch_id DESC"

// ListNotifications returns one page of a user's notifications, newest first.
func (s *Service) ListNotifications(ctx context.Context, userID uuid.UUID, page paging.Request) (api.NotificationPage, error) {
	cursor, err := paging.DecodeCursor[paging.TimeKey](page)
	if err != nil {
		return api.NotificationPage{}, err
	}
	query := s.selectVisible(ctx).Where("notifications.user_id = ?", userID)
	if cursor != nil {
		query = query.Where("(notifications.created_at, notifications.batch_id) < (?, ?)", cursor.Time, cursor.ID)
	}
	var rows []notificationRow
	if err := query.Order(newestFirst).Limit(page.RowLimit()).Scan(&rows).Error; err != nil {
		return api.NotificationPage{}, fmt.Errorf("list notifications of userID=%s: %w", userID, err)
	}
	rows, nextCursor := paging.TrimPage(page, rows, func(row notificationRow) paging.TimeKey {
		return paging.TimeKey{Time: row.CreatedAt, ID: row.BatchID}
	})
	results, err := s.convertRows(rows)
	return api.NotificationPage{Results: results, NextCursor: nextCursor}, err
}

// MarkNotificationsRead marks the given notifications of a user as read, or all of them.
func (s *Service) MarkNotificationsRead(ctx context.Context, userID uuid.UUID, request api.MarkNotificationsReadRequest) error {
	query := s.DB.WithContext(ctx)
	if request.Ids != nil {
		query = query.Where("id IN ?", *request.Ids)
	}
	return s.markRead(query, userID)
}

func (s *Service) markRead(query *gorm.DB, userID uuid.UUID) error {
	err := query.Model(&model.Notification{}).Where("user_id = ? AND read_at IS NULL", userID).Update("read_at", s.Now()).Error
	if err != nil {
		return fmt.Errorf("mark notifications of userID=%s as read: %w", userID, err)
	}
	return nil
}
