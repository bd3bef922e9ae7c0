package notification

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"threefold/server/api"
	"threefold/server/internal/database"
	"threefold/server/internal/event"
	"threefold/server/internal/model"
	"threefold/server/internal/visibility"
)

const (
	publishTimeout = 5 * time.Second
	// maxRecipientsPerBatch keeps one statement far below PostgreSQL's limit of 65,535 parameters.
	maxRecipientsPerBatch = 1000
)

// Activity is something that happened.
type Activity struct {
	Action api.NotificationAction
	// ActorID is uuid.Nil when no user acted.
	ActorID uuid.UUID
	// TargetID is what a tap opens: the actor for the follow actions, else an entry or a community.
	TargetID uuid.UUID
	// CommentID is set for the commented action.
	CommentID uuid.UUID
}

// getOccurrenceID returns the same id for two activities that count as one action.
func (a Activity) getOccurrenceID() uuid.UUID {
	switch a.Action {
	case api.NotificationActionFollowed, api.NotificationActionFollowRequested,
		api.NotificationActionLiked, api.NotificationActionJoinRequested:
		return a.ActorID
	case api.NotificationActionCommented:
		return a.CommentID
	case api.NotificationActionMessaged, api.NotificationActionGroupMessaged, api.NotificationActionAnnounced:
		return a.TargetID
	default:
		return database.NewID()
	}
}

// Create notifies the recipients when tx commits. It skips the actor, a recipient who has turned the
// preference off or has a block with the actor, and one who was already told of the same action.
//
// Undoing an action needs no call: visibility.CanSeeNotification hides the notification for as long
// as its like, follow or request does not exist.
func (s *Service) Create(tx *gorm.DB, activity Activity, recipientIDs ...uuid.UUID) error {
	for batchRecipientIDs := range slices.Chunk(recipientIDs, maxRecipientsPerBatch) {
		if err := s.createBatch(tx, activity, batchRecipientIDs); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) createBatch(tx *gorm.DB, activity Activity, recipientIDs []uuid.UUID) error {
	if err := deleteApprovedRequests(tx, activity, recipientIDs); err != nil {
		return fmt.Errorf("delete requests approved by action=%s: %w", activity.Action, err)
	}
	return s.insertBatch(tx, activity, gorm.Expr(
		"SELECT id, CAST(? AS uuid), CAST(NULL AS uuid) FROM users WHERE id IN ?",
		lo.EmptyableToPtr(activity.ActorID), recipientIDs))
}

// deleteApprovedRequests makes a later request by the same user count as a new action.
func deleteApprovedRequests(tx *gorm.DB, approval Activity, requesterIDs []uuid.UUID) error {
	requests := tx.Where("actor_id IN ?", requesterIDs)
	switch approval.Action {
	case api.NotificationActionFollowApproved:
		return requests.Delete(&model.Notification{}, "action = 'follow_requested' AND user_id = ?", approval.ActorID).Error
	case api.NotificationActionJoinApproved:
		return requests.Delete(&model.Notification{}, "action = 'join_requested' AND target_id = ?", approval.TargetID).Error
	default:
		return nil
	}
}

// Only a chat's notification is ever replaced. Any other conflict is a repeated action.
var insertStatement = `
INSERT INTO notifications (id, batch_id, user_id, action, actor_id, target_id, occurrence_id, comment_id, message_id, created_at)
SELECT gen_random_uuid(), @batchID, candidate.user_id, @action, candidate.actor_id, @targetID, @occurrenceID, @commentID,
	candidate.message_id, @now
FROM (@candidates) AS candidate (user_id, actor_id, message_id)
JOIN users recipient ON recipient.id = candidate.user_id
WHERE candidate.user_id IS DISTINCT FROM candidate.actor_id
	AND ` + visibility.CanSeeUser("candidate.actor_id", "recipient") + `
	AND ` + isActionEnabled("candidate.user_id", "@action") + `
ON CONFLICT (target_id, user_id, action, occurrence_id) DO UPDATE
SET id = excluded.id, batch_id = excluded.batch_id, actor_id = excluded.actor_id, message_id = excluded.message_id,
	read_at = NULL, created_at = excluded.created_at
WHERE excluded.message_id IS NOT NULL
RETURNING EXISTS (
	SELECT FROM sign_ins JOIN push_tokens ON push_tokens.sign_in_id = sign_ins.id
	WHERE sign_ins.user_id = notifications.user_id)`

// insertBatch notifies the rows of candidates, a query for a user id, an actor id and a message id.
func (s *Service) insertBatch(tx *gorm.DB, activity Activity, candidates clause.Expr) error {
	batchID := database.NewID()
	var hasPushTokenByRow []bool
	err := tx.Raw(insertStatement, map[string]any{
		"candidates":   candidates,
		"batchID":      batchID,
		"action":       activity.Action,
		"targetID":     activity.TargetID,
		"occurrenceID": activity.getOccurrenceID(),
		"commentID":    lo.EmptyableToPtr(activity.CommentID),
		"now":          s.Now(),
	}).Scan(&hasPushTokenByRow).Error
	if err != nil {
		return fmt.Errorf("insert notifications action=%s targetID=%s: %w", activity.Action, activity.TargetID, err)
	}
	if len(hasPushTokenByRow) > 0 {
		database.AfterCommit(tx, func(ctx context.Context) { s.publishBatch(ctx, batchID) })
	}
	if slices.Contains(hasPushTokenByRow, true) {
		return s.Queue.Add(tx, JobPushBatch, batchID)
	}
	return nil
}

// publishBatch only logs a failure, because the notifications are committed and will be listed.
func (s *Service) publishBatch(ctx context.Context, batchID uuid.UUID) {
	ctx, cancel := context.WithTimeout(ctx, publishTimeout)
	defer cancel()
	var rows []notificationRow
	err := s.selectVisible(ctx).Where("notifications.batch_id = ?", batchID).Scan(&rows).Error
	var notifications []api.Notification
	if err == nil {
		notifications, err = s.convertRows(rows)
	}
	if err != nil {
		s.Logger.Error("notifications not published", "batchID", batchID, "error", err)
	}
	for index, notification := range notifications {
		s.Bus.Publish(ctx, event.Event{Name: event.NotificationNew, UserIDs: []uuid.UUID{rows[index].UserID}, Payload: notification})
	}
}
