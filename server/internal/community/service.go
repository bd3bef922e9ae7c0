// Package community manages communities, their memberships and roles.
//
// Every change locks the community's row first and reads roles afterwards, so concurrent changes
// cannot act on a role that has just been lost.
package community

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/chat"
	"threefold/server/internal/database"
	"threefold/server/internal/model"
	"threefold/server/internal/notification"
	"threefold/server/internal/problem"
)

var (
	leaderRoles    = []api.Role{api.RoleLeader}
	moderatorRoles = []api.Role{api.RoleLeader, api.RoleColeader}
)

// Service implements communities.
type Service struct {
	DB            *gorm.DB
	Chats         *chat.Service
	Notifications *notification.Service
	Now           func() time.Time
}

// changeCommunity runs change in a transaction that holds the community's lock.
func (s *Service) changeCommunity(
	ctx context.Context, communityID uuid.UUID, change func(tx *gorm.DB, community model.Community) error,
) error {
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		community, err := loadCommunity(tx.Clauses(database.WriteLock), communityID)
		if err != nil {
			return err
		}
		return change(tx, community)
	})
	if err != nil {
		return fmt.Errorf("change community id=%s: %w", communityID, err)
	}
	return nil
}

func loadCommunity(db *gorm.DB, communityID uuid.UUID) (model.Community, error) {
	var community model.Community
	found := db.Find(&community, "id = ?", communityID)
	if found.Error == nil && found.RowsAffected == 0 {
		return community, newNotFound(communityID)
	}
	return community, found.Error
}

// findMembership returns the user's membership or join request, or nil.
func findMembership(db *gorm.DB, communityID, userID uuid.UUID) (*model.Membership, error) {
	return findFirstMembership(db.Where("community_id = ? AND user_id = ?", communityID, userID))
}

func findFirstMembership(query *gorm.DB) (*model.Membership, error) {
	var membership model.Membership
	found := query.Limit(1).Find(&membership)
	if found.RowsAffected == 0 {
		return nil, found.Error
	}
	return &membership, nil
}

func requireRole(db *gorm.DB, communityID, userID uuid.UUID, allowedRoles []api.Role) error {
	membership, err := findMembership(db, communityID, userID)
	if err != nil {
		return err
	}
	if membership == nil || !slices.Contains(allowedRoles, membership.Role) {
		return problem.New(http.StatusForbidden, api.ProblemCodeRoleRequired, "the caller's role must be one of %v", allowedRoles)
	}
	return nil
}

func newNotFound(communityID uuid.UUID) error {
	return problem.NewNotFound("community id=%s does not exist", communityID)
}

func newTransferRequired() error {
	return problem.New(http.StatusConflict, api.ProblemCodeLeadershipTransferRequired, "the leader must transfer leadership first")
}
