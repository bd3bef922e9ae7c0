package community

import (
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/model"
	"threefold/server/internal/notification"
	"threefold/server/internal/problem"
)

var actionsByRole = map[api.Role]api.NotificationAction{
	api.RoleLeader:   api.NotificationActionMadeLeader,
	api.RoleColeader: api.NotificationActionMadeColeader,
	api.RoleMember:   api.NotificationActionMadeMember,
}

// changeRole makes the leader a coleader when it gives their role to another member.
func (s *Service) changeRole(tx *gorm.DB, userID, communityID uuid.UUID, member *api.Member, role api.Role) error {
	if err := requireRole(tx, communityID, userID, leaderRoles); err != nil {
		return err
	}
	switch {
	case member.Role == role:
		return nil
	case member.Role == api.RoleLeader:
		return newTransferRequired()
	case member.Status != api.MembershipStatusActive:
		return problem.New(http.StatusConflict, api.ProblemCodeNotAMember, "userId=%s must be approved first", member.UserID)
	}
	if role == api.RoleLeader {
		if err := writeRole(tx, communityID, userID, api.RoleColeader); err != nil {
			return err
		}
	}
	member.Role = role
	return s.assignRole(tx, userID, communityID, member.UserID, role)
}

// assignRole gives a member a role and tells them. actorID is uuid.Nil for succession.
func (s *Service) assignRole(tx *gorm.DB, actorID, communityID, memberID uuid.UUID, role api.Role) error {
	if err := writeRole(tx, communityID, memberID, role); err != nil {
		return err
	}
	return s.Notifications.Create(tx, notification.Activity{Action: actionsByRole[role], ActorID: actorID, TargetID: communityID}, memberID)
}

func writeRole(tx *gorm.DB, communityID, memberID uuid.UUID, role api.Role) error {
	return tx.Model(&model.Membership{}).Where("community_id = ? AND user_id = ?", communityID, memberID).Update("role", role).Error
}
