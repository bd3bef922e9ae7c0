package relationship

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/model"
	"threefold/server/internal/notification"
	"threefold/server/internal/problem"
	"threefold/server/internal/visibility"
)

// FollowUser follows a public account or asks to follow a private one. An existing follow is unchanged.
func (s *Service) FollowUser(ctx context.Context, userID, followeeID uuid.UUID) (api.FollowState, error) {
	var follow model.Follow
	err := s.changeRelationship(ctx, userID, followeeID, func(tx *gorm.DB, followee model.User) error {
		if err := visibility.Require(tx, userID, visibility.CanSeeUser, "users", followeeID); err != nil {
			return err
		}
		if found := selectFollow(tx, userID, followeeID).Find(&follow); found.Error != nil || found.RowsAffected > 0 {
			return found.Error
		}
		status, action := api.FollowStatusAccepted, api.NotificationActionFollowed
		if followee.IsPrivate {
			status, action = api.FollowStatusPending, api.NotificationActionFollowRequested
		}
		follow = model.Follow{FollowerID: userID, FolloweeID: followeeID, Status: status, CreatedAt: s.Now()}
		if err := tx.Create(&follow).Error; err != nil {
			return err
		}
		return s.notifyUsers(tx, action, userID, followeeID)
	})
	return api.FollowState{Status: follow.Status}, err
}

// UnfollowUser ends the user's follow or cancels their request.
func (s *Service) UnfollowUser(ctx context.Context, userID, followeeID uuid.UUID) error {
	return s.changeRelationship(ctx, userID, followeeID, func(tx *gorm.DB, _ model.User) error {
		return selectFollow(tx, userID, followeeID).Delete(&model.Follow{}).Error
	})
}

// RemoveFollower ends another user's follow of the user.
func (s *Service) RemoveFollower(ctx context.Context, userID, followerID uuid.UUID) error {
	return s.deleteIncomingFollow(ctx, userID, followerID, api.FollowStatusAccepted)
}

// DeclineRequest deletes a request to follow the user.
func (s *Service) DeclineRequest(ctx context.Context, userID, requesterID uuid.UUID) error {
	return s.deleteIncomingFollow(ctx, userID, requesterID, api.FollowStatusPending)
}

// ApproveRequest accepts a request to follow the user. It can be repeated.
func (s *Service) ApproveRequest(ctx context.Context, userID, requesterID uuid.UUID) error {
	return s.changeRelationship(ctx, userID, requesterID, func(tx *gorm.DB, _ model.User) error {
		var follow model.Follow
		if err := selectFollow(tx, requesterID, userID).Find(&follow).Error; err != nil {
			return err
		}
		switch follow.Status {
		case api.FollowStatusAccepted:
			return nil
		case api.FollowStatusPending:
			if err := selectFollow(tx, requesterID, userID).Update("status", api.FollowStatusAccepted).Error; err != nil {
				return err
			}
			return s.notifyUsers(tx, api.NotificationActionFollowApproved, userID, requesterID)
		default:
			return problem.NewNotFound("userId=%s has no follow request", requesterID)
		}
	})
}

// AcceptPendingRequests accepts every request to follow a user who goes public. tx must hold the
// lock on the user's row.
func (s *Service) AcceptPendingRequests(tx *gorm.DB, userID uuid.UUID) error {
	var requesterIDs []uuid.UUID
	err := tx.Raw("UPDATE follows SET status = 'accepted' WHERE followee_id = ? AND status = 'pending' RETURNING follower_id", userID).
		Scan(&requesterIDs).Error
	if err != nil {
		return fmt.Errorf("accept follow requests of userID=%s: %w", userID, err)
	}
	return s.notifyUsers(tx, api.NotificationActionFollowApproved, userID, requesterIDs...)
}

func (s *Service) deleteIncomingFollow(ctx context.Context, userID, followerID uuid.UUID, status api.FollowStatus) error {
	return s.changeRelationship(ctx, userID, followerID, func(tx *gorm.DB, _ model.User) error {
		return selectFollow(tx, followerID, userID).Delete(&model.Follow{}, "status = ?", status).Error
	})
}

func (s *Service) notifyUsers(tx *gorm.DB, action api.NotificationAction, actorID uuid.UUID, recipientIDs ...uuid.UUID) error {
	return s.Notifications.Create(tx, notification.Activity{Action: action, ActorID: actorID, TargetID: actorID}, recipientIDs...)
}

func selectFollow(tx *gorm.DB, followerID, followeeID uuid.UUID) *gorm.DB {
	return tx.Model(&model.Follow{}).Where("follower_id = ? AND followee_id = ?", followerID, followeeID)
}
