package community

import (
	"context"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/entry"
	"threefold/server/internal/model"
	"threefold/server/internal/notification"
	"threefold/server/internal/problem"
)

var actionsByRole = map[api.Role]api.NotificationAction{
	api.RoleLeader:   api.NotificationActionMadeLeader,
	api.RoleColeader: api.NotificationActionMadeColeader,
	api.RoleMember:   api.NotificationActionMadeMember,
}

// UpdateMember approves a join request, as the leader or a coleader, or changes a role, as the leader.
func (s *Service) UpdateMember(
	ctx context.Context, userID, communityID, memberID uuid.UUID, request api.UpdateMemberRequest,
) (api.Member, error) {
	if (request.Role == nil) == (request.Status == nil) {
		return api.Member{}, problem.NewInvalidInput("body", "must hold exactly one of role and status")
	}
	if request.Status != nil && *request.Status != api.MembershipStatusActive {
		return api.Member{}, problem.NewInvalidInput("status", "must be active")
	}
	var member api.Member
	err := s.changeCommunity(ctx, communityID, func(tx *gorm.DB, community model.Community) (err error) {
		if err := requireRole(tx, communityID, userID, moderatorRoles); err != nil {
			return err
		}
		if member, err = readMember(tx, userID, communityID, memberID); err != nil {
			return err
		}
		if request.Role != nil {
			return s.changeRole(tx, userID, communityID, &member, *request.Role)
		}
		return s.approveRequest(tx, userID, community, &member)
	})
	return member, err
}

// RemoveMember declines a join request or removes a member, who then needs approval to rejoin. Only
// the leader can remove a coleader.
func (s *Service) RemoveMember(ctx context.Context, userID, communityID, memberID uuid.UUID) error {
	return s.changeCommunity(ctx, communityID, func(tx *gorm.DB, community model.Community) error {
		member, err := findMembership(tx, communityID, memberID)
		if err != nil {
			return err
		}
		allowedRoles := moderatorRoles
		if member != nil && member.Role != api.RoleMember {
			allowedRoles = leaderRoles
		}
		if err := requireRole(tx, communityID, userID, allowedRoles); err != nil || member == nil {
			return err
		}
		if member.Role == api.RoleLeader {
			return newTransferRequired()
		}
		if member.Status == api.MembershipStatusActive {
			if err := tx.Create(&model.RemovedMember{CommunityID: communityID, UserID: memberID}).Error; err != nil {
				return err
			}
		}
		return endMembership(tx, community, memberID)
	})
}

// RemoveEntry makes one of the community's entries private, as the leader or a coleader.
func (s *Service) RemoveEntry(ctx context.Context, userID, communityID, entryID uuid.UUID) error {
	const isPosted = "id = ? AND community_id = ?"
	return s.changeCommunity(ctx, communityID, func(tx *gorm.DB, _ model.Community) error {
		if err := requireRole(tx, communityID, userID, moderatorRoles); err != nil {
			return err
		}
		var entryCount int64
		if err := tx.Model(&model.Entry{}).Where(isPosted, entryID, communityID).Count(&entryCount).Error; err != nil {
			return err
		}
		if entryCount == 0 {
			return problem.NewNotFound("entryId=%s is not an entry of the community", entryID)
		}
		return entry.MakePrivate(tx, isPosted, entryID, communityID)
	})
}

func (s *Service) approveRequest(tx *gorm.DB, userID uuid.UUID, community model.Community, member *api.Member) error {
	if member.Status == api.MembershipStatusActive {
		return nil
	}
	member.Status = api.MembershipStatusActive
	if err := s.activateMember(tx, community, member.UserID, api.RoleMember); err != nil {
		return err
	}
	activity := notification.Activity{Action: api.NotificationActionJoinApproved, ActorID: userID, TargetID: community.ID}
	return s.Notifications.Create(tx, activity, member.UserID)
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
