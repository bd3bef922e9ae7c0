package notification

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/model"
	"threefold/server/internal/outbox"
)

// JobPushBatch is handled by PushBatch.
const JobPushBatch outbox.Kind = "notification:push-batch"

const (
	maxListedPushCount = 20
	defaultPushTitle   = "Threefold"
)

type pushRow struct {
	Notification notificationRow `gorm:"embedded"`
	Device       model.PushToken `gorm:"embedded;embeddedPrefix:device_"`
}

var isPushEnabled = isActionEnabled("notifications.user_id", "notifications.action")

// PushBatch pushes those notifications of a batch that are still unread, visible and enabled.
func (s *Service) PushBatch(ctx context.Context, batchID uuid.UUID) error {
	var rows []pushRow
	if err := s.selectPushes(ctx).Where("notifications.batch_id = ?", batchID).Scan(&rows).Error; err != nil {
		return fmt.Errorf("load pushes of batchID=%s: %w", batchID, err)
	}
	return errors.Join(lo.Map(rows, func(row pushRow, _ int) error {
		return s.SendPush(ctx, row.Device, buildPushMessage(row.Notification))
	})...)
}

// ListPushMessages returns the newest pushes for a device, which misses them while it has no socket.
func (s *Service) ListPushMessages(ctx context.Context, userID, signInID uuid.UUID) (api.PushMessageList, error) {
	var rows []pushRow
	err := s.selectPushes(ctx).Where("notifications.user_id = ? AND device.sign_in_id = ?", userID, signInID).
		Order(newestFirst).Limit(maxListedPushCount).Scan(&rows).Error
	if err != nil {
		return api.PushMessageList{}, fmt.Errorf("list pushes of signInID=%s: %w", signInID, err)
	}
	return api.PushMessageList{
		Results: lo.Map(rows, func(row pushRow, _ int) api.PushMessage { return buildPushMessage(row.Notification) }),
	}, nil
}

func (s *Service) selectPushes(ctx context.Context) *gorm.DB {
	return s.selectVisible(ctx).
		Select(notificationColumns + ", device.sign_in_id AS device_sign_in_id, device.token AS device_token").
		Joins("JOIN sign_ins ON sign_ins.user_id = notifications.user_id").
		Joins("JOIN push_tokens device ON device.sign_in_id = sign_ins.id").
		Where("notifications.read_at IS NULL AND notifications.created_at >= device.created_at").
		Where(isPushEnabled)
}

// buildPushMessage uses names only, because a push appears on the lock screen.
func buildPushMessage(row notificationRow) api.PushMessage {
	return api.PushMessage{
		NotificationID: row.ID,
		Action:         row.Action,
		TargetID:       row.TargetID,
		Title:          cmp.Or(row.Actor.DisplayName, defaultPushTitle),
		Body:           row.formatSummary(),
		CreatedAt:      row.CreatedAt,
	}
}
