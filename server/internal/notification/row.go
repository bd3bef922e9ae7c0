package notification

import (
	"context"
	"strings"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/model"
	"threefold/server/internal/usersummary"
	"threefold/server/internal/visibility"
)

type notificationRow struct {
	model.Notification
	Actor                 usersummary.Row `gorm:"embedded;embeddedPrefix:actor_"`
	TargetName            string
	CommentTextCiphertext []byte
}

var (
	notificationColumns = `notifications.*, ` + usersummary.SelectColumns("actor") + `,
		COALESCE(
			(SELECT name FROM communities WHERE id = notifications.target_id),
			(SELECT name FROM communities WHERE chat_id = notifications.target_id),
			(SELECT title FROM announcements WHERE id = notifications.target_id)) AS target_name,
		(SELECT text_ciphertext FROM comments WHERE id = notifications.comment_id) AS comment_text_ciphertext`

	isNotificationVisible = visibility.CanSeeNotification("notifications")
)

// selectVisible starts every query whose rows reach a user.
func (s *Service) selectVisible(ctx context.Context) *gorm.DB {
	return s.DB.WithContext(ctx).Table("notifications").Select(notificationColumns).
		Joins("LEFT JOIN users actor ON actor.id = notifications.actor_id").
		Where(isNotificationVisible)
}

func (row notificationRow) formatSummary() string {
	summary := actionDescriptions[row.Action].summary
	if row.Action == api.NotificationActionMadeLeader && row.ActorID == nil {
		summary = successionSummary
	}
	return strings.Replace(summary, targetNamePlaceholder, row.TargetName, 1)
}

func (s *Service) convertRows(rows []notificationRow) ([]api.Notification, error) {
	return lo.MapErr(rows, func(row notificationRow, _ int) (api.Notification, error) {
		notification := api.Notification{
			ID:        row.ID,
			Type:      actionDescriptions[row.Action].notificationType,
			Action:    row.Action,
			ActorID:   row.ActorID,
			Actor:     row.Actor.ToOptionalAPI(),
			TargetID:  row.TargetID,
			Summary:   row.formatSummary(),
			ReadAt:    row.ReadAt,
			CreatedAt: row.CreatedAt,
		}
		if row.CommentID == nil {
			return notification, nil
		}
		text, err := s.Keyring.Decrypt(model.CommentTextColumn, *row.CommentID, row.CommentTextCiphertext)
		notification.CommentText = new(string(text))
		return notification, err
	})
}
