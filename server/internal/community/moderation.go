package community

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/entry"
	"threefold/server/internal/model"
	"threefold/server/internal/problem"
)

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
		member.Status = api.MembershipStatusActive
		return s.approveRequests(tx, userID, community, gorm.Expr("user_id = ?", memberID))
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
		return s.endMembership(tx, community, memberID)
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
