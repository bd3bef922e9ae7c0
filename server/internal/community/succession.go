package community

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/database"
	"threefold/server/internal/model"
	"threefold/server/internal/visibility"
)

// RemoveUser ends every membership of a user who deletes their account. Each community that they
// lead passes to its successor, or is deleted if it has none. It can be repeated. To avoid a
// deadlock, call it before tx locks the user's row.
func (s *Service) RemoveUser(tx *gorm.DB, userID uuid.UUID) error {
	communities, err := lockJoinedCommunities(tx, userID)
	if err != nil {
		return err
	}
	for _, community := range communities {
		if err := s.leaveWithSuccession(tx, community, userID); err != nil {
			return fmt.Errorf("remove userID=%s from community id=%s: %w", userID, community.ID, err)
		}
	}
	return nil
}

// ChangeSuspension runs change, which suspends or reinstates a user, and then replaces the suspended
// leader of each of the user's communities. It locks them first, as every change to a community does.
func (s *Service) ChangeSuspension(tx *gorm.DB, userID uuid.UUID, change func() error) error {
	communities, err := lockJoinedCommunities(tx, userID)
	if err != nil {
		return err
	}
	if err := change(); err != nil {
		return err
	}
	for _, community := range communities {
		if err := s.replaceSuspendedLeader(tx, community.ID); err != nil {
			return fmt.Errorf("replace the leader of community id=%s: %w", community.ID, err)
		}
	}
	return nil
}

func lockJoinedCommunities(tx *gorm.DB, userID uuid.UUID) ([]model.Community, error) {
	var communities []model.Community
	joinedIDs := tx.Model(&model.Membership{}).Select("community_id").Where("user_id = ?", userID)
	if err := tx.Clauses(database.WriteLock).Order("id").Find(&communities, "id IN (?)", joinedIDs).Error; err != nil {
		return nil, fmt.Errorf("lock communities of userID=%s: %w", userID, err)
	}
	return communities, nil
}

func (s *Service) leaveWithSuccession(tx *gorm.DB, community model.Community, userID uuid.UUID) error {
	membership, err := findMembership(tx, community.ID, userID)
	if err != nil || membership == nil {
		return err
	}
	if err := s.endMembership(tx, community, userID); err != nil || membership.Role != api.RoleLeader {
		return err
	}
	successor, err := findSuccessor(tx, community.ID)
	if err != nil {
		return err
	}
	if successor == nil {
		return s.deleteLockedCommunity(tx, community)
	}
	return s.assignRole(tx, uuid.Nil, community.ID, successor.UserID, api.RoleLeader)
}

// replaceSuspendedLeader makes a suspended leader a member, once the community has a successor.
func (s *Service) replaceSuspendedLeader(tx *gorm.DB, communityID uuid.UUID) error {
	leader, err := findFirstMembership(selectMembersWithUsers(tx, communityID).Where("role = 'leader' AND suspended_at IS NOT NULL"))
	if err != nil || leader == nil {
		return err
	}
	successor, err := findSuccessor(tx, communityID)
	if err != nil || successor == nil {
		return err
	}
	if err := writeRole(tx, communityID, leader.UserID, api.RoleMember); err != nil {
		return err
	}
	return s.assignRole(tx, uuid.Nil, communityID, successor.UserID, api.RoleLeader)
}

// findSuccessor returns the coleader who has been an active member for longest, else the member who
// has, else nil. A suspended or deleted user is never a successor.
func findSuccessor(tx *gorm.DB, communityID uuid.UUID) (*model.Membership, error) {
	return findFirstMembership(selectMembersWithUsers(tx, communityID).
		Where("role <> 'leader'").Where(visibility.IsActive("users")).Order("rank, status_since, user_id"))
}

func selectMembersWithUsers(tx *gorm.DB, communityID uuid.UUID) *gorm.DB {
	return tx.Joins("JOIN users ON users.id = memberships.user_id").Where("community_id = ? AND status = 'active'", communityID)
}
