// Package like adds, removes and lists the likes of an entry.
package like

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"threefold/server/api"
	"threefold/server/internal/database"
	"threefold/server/internal/entry"
	"threefold/server/internal/model"
	"threefold/server/internal/notification"
	"threefold/server/internal/paging"
	"threefold/server/internal/userlist"
	"threefold/server/internal/visibility"
)

var (
	likersQuery    = userlist.NewQuery("SELECT user_id, created_at FROM likes WHERE entry_id = @subjectID", visibility.CanSeeUser)
	stateStatement = visibility.SelectLikeState("@viewerID", "@entryID")
)

// Service implements likes.
type Service struct {
	DB            *gorm.DB
	Notifications *notification.Service
	Now           func() time.Time
}

// LikeEntry adds the user's like, unless it exists.
func (s *Service) LikeEntry(ctx context.Context, userID, entryID uuid.UUID) (api.LikeState, error) {
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		audience, err := entry.LockVisible(tx, userID, entryID)
		if err != nil {
			return err
		}
		inserted := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.Like{EntryID: entryID, UserID: userID, CreatedAt: s.Now()})
		if inserted.RowsAffected == 0 {
			return inserted.Error
		}
		activity := notification.Activity{Action: api.NotificationActionLiked, ActorID: userID, TargetID: entryID}
		return s.Notifications.Create(tx, activity, audience.AuthorID)
	})
	if err != nil {
		return api.LikeState{}, fmt.Errorf("like entry id=%s: %w", entryID, err)
	}
	return s.readState(ctx, userID, entryID)
}

// UnlikeEntry removes the user's like, if it exists.
func (s *Service) UnlikeEntry(ctx context.Context, userID, entryID uuid.UUID) (api.LikeState, error) {
	db := s.DB.WithContext(ctx)
	if err := entry.RequireVisible(db, userID, entryID); err != nil {
		return api.LikeState{}, err
	}
	if err := db.Delete(&model.Like{}, "entry_id = ? AND user_id = ?", entryID, userID).Error; err != nil {
		return api.LikeState{}, fmt.Errorf("unlike entry id=%s: %w", entryID, err)
	}
	return s.readState(ctx, userID, entryID)
}

// ListLikers lists the users who liked an entry, newest first.
func (s *Service) ListLikers(ctx context.Context, viewerID, entryID uuid.UUID, page paging.Request) (api.UserPage, error) {
	db := s.DB.WithContext(ctx)
	if err := entry.RequireVisible(db, viewerID, entryID); err != nil {
		return api.UserPage{}, err
	}
	return likersQuery.ReadPage(db, viewerID, entryID, page)
}

func (s *Service) readState(ctx context.Context, viewerID, entryID uuid.UUID) (api.LikeState, error) {
	var state api.LikeState
	err := s.DB.WithContext(ctx).Raw(stateStatement, sql.Named("viewerID", viewerID), sql.Named("entryID", entryID)).Scan(&state).Error
	if err != nil {
		return api.LikeState{}, fmt.Errorf("count likes of entry id=%s: %w", entryID, err)
	}
	return state, nil
}
