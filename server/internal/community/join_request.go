package community

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"threefold/server/api"
	"threefold/server/internal/chat"
	"threefold/server/internal/database"
	"threefold/server/internal/model"
	"threefold/server/internal/notification"
)

var isNotRemovedMember = gorm.Expr(`NOT EXISTS (
	SELECT FROM removed_members removed
	WHERE removed.community_id = memberships.community_id AND removed.user_id = memberships.user_id)`)

func (s *Service) createJoinRequest(tx *gorm.DB, communityID, userID uuid.UUID) error {
	request := model.Membership{
		CommunityID: communityID, UserID: userID, Role: api.RoleMember, Status: api.MembershipStatusPending, StatusSince: s.Now(),
	}
	if err := tx.Create(&request).Error; err != nil {
		return err
	}
	var moderatorIDs []uuid.UUID
	err := tx.Model(&model.Membership{}).Where("community_id = ? AND role IN ?", communityID, moderatorRoles).
		Pluck("user_id", &moderatorIDs).Error
	if err != nil {
		return err
	}
	activity := notification.Activity{Action: api.NotificationActionJoinRequested, ActorID: userID, TargetID: communityID}
	return s.Notifications.Create(tx, activity, moderatorIDs...)
}

// approveRequests admits to the community and its chat each applicant whose row in memberships meets
// condition.
func (s *Service) approveRequests(tx *gorm.DB, approverID uuid.UUID, community model.Community, condition clause.Expr) error {
	var approvedIDs []uuid.UUID
	err := tx.Raw(`
		UPDATE memberships SET status = 'active', status_since = ?
		WHERE community_id = ? AND status = 'pending' AND ? RETURNING user_id`, s.Now(), community.ID, condition).Scan(&approvedIDs).Error
	if err != nil || len(approvedIDs) == 0 {
		return err
	}
	err = tx.Delete(&model.RemovedMember{}, "community_id = ? AND user_id = ANY (?)", community.ID, database.NewIDArray(approvedIDs)).Error
	if err != nil {
		return err
	}
	if err := chat.AddMembers(tx, community.ChatID, approvedIDs...); err != nil {
		return err
	}
	activity := notification.Activity{Action: api.NotificationActionJoinApproved, ActorID: approverID, TargetID: community.ID}
	return s.Notifications.Create(tx, activity, approvedIDs...)
}
