package notification

import (
	"context"
	"errors"
	"fmt"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"threefold/server/api"
	"threefold/server/internal/database"
	"threefold/server/internal/model"
	"threefold/server/internal/outbox"
	"threefold/server/internal/problem"
	"threefold/server/internal/usertext"
)

// JobDeliverAnnouncement is handled by DeliverAnnouncement.
const JobDeliverAnnouncement outbox.Kind = "notification:deliver-announcement"

const (
	maxAnnouncementTitleLength = 100
	maxAnnouncementBodyLength  = 4000
	announcementBatchSize      = 500
)

// SendAnnouncement stores an announcement and queues its delivery to every user.
func (s *Service) SendAnnouncement(ctx context.Context, title, body string) (api.Announcement, error) {
	announcement := model.Announcement{ID: database.NewID(), Title: usertext.CollapseSpace(title), Body: usertext.Trim(body), CreatedAt: s.Now()}
	if err := errors.Join(
		requireLength("title", announcement.Title, maxAnnouncementTitleLength),
		requireLength("body", announcement.Body, maxAnnouncementBodyLength),
	); err != nil {
		return api.Announcement{}, err
	}
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		if err := tx.Create(&announcement).Error; err != nil {
			return fmt.Errorf("insert announcement: %w", err)
		}
		return s.Queue.Add(tx, JobDeliverAnnouncement, announcement.ID)
	})
	return convertAnnouncement(announcement), err
}

func requireLength(field, text string, maxLength int) error {
	if text == "" || utf8.RuneCountInString(text) > maxLength {
		return problem.NewInvalidInput(field, "must have 1 to %d characters", maxLength)
	}
	return nil
}

// DeliverAnnouncement notifies the remaining users, one transaction per batch.
func (s *Service) DeliverAnnouncement(ctx context.Context, announcementID uuid.UUID) error {
	for hasMoreUsers := true; hasMoreUsers; {
		err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (err error) {
			hasMoreUsers, err = s.deliverNextBatch(tx, announcementID)
			return err
		})
		if err != nil {
			return fmt.Errorf("deliver announcement id=%s: %w", announcementID, err)
		}
	}
	return nil
}

func (s *Service) deliverNextBatch(tx *gorm.DB, announcementID uuid.UUID) (hasMoreUsers bool, err error) {
	var announcement model.Announcement
	if err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&announcement, "id = ?", announcementID).Error; err != nil {
		return false, err
	}
	var userIDs []uuid.UUID
	err = tx.Model(&model.User{}).Where("id > ?", announcement.LastUserID).Order("id").Limit(announcementBatchSize).Pluck("id", &userIDs).Error
	if err != nil || len(userIDs) == 0 {
		return false, err
	}
	if err := s.Create(tx, Activity{Action: api.NotificationActionAnnounced, TargetID: announcementID}, userIDs...); err != nil {
		return false, err
	}
	return true, tx.Model(&announcement).Update("last_user_id", userIDs[len(userIDs)-1]).Error
}

// GetAnnouncement returns an announcement. Every user may read it.
func (s *Service) GetAnnouncement(ctx context.Context, announcementID uuid.UUID) (api.Announcement, error) {
	var announcement model.Announcement
	err := s.DB.WithContext(ctx).Take(&announcement, "id = ?", announcementID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return api.Announcement{}, problem.NewNotFound("announcement id=%s does not exist", announcementID)
	}
	if err != nil {
		return api.Announcement{}, fmt.Errorf("load announcement id=%s: %w", announcementID, err)
	}
	return convertAnnouncement(announcement), nil
}

func convertAnnouncement(announcement model.Announcement) api.Announcement {
	return api.Announcement{ID: announcement.ID, Title: announcement.Title, Body: announcement.Body, CreatedAt: announcement.CreatedAt}
}
