package community

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/chat"
	"threefold/server/internal/contract"
	"threefold/server/internal/database"
	"threefold/server/internal/media"
	"threefold/server/internal/model"
	"threefold/server/internal/problem"
	"threefold/server/internal/usertext"
)

// CreateCommunity creates a community that the user leads. A repeated client id returns the same one.
func (s *Service) CreateCommunity(ctx context.Context, userID uuid.UUID, request api.CreateCommunityRequest) (api.Community, error) {
	var community model.Community
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		if err := database.AcquireLock(tx, "community-creation:"+userID.String()); err != nil {
			return err
		}
		found := tx.Find(&community, "creator_id = ? AND client_id = ?", userID, request.ClientID)
		if found.Error != nil || found.RowsAffected > 0 {
			return found.Error
		}
		community = model.Community{ID: database.NewID(), CreatorID: &userID, ClientID: request.ClientID, CreatedAt: s.Now()}
		if err := insertCommunity(tx, &community, request); err != nil {
			return err
		}
		return s.addMember(tx, community, userID, api.RoleLeader)
	})
	if err != nil {
		return api.Community{}, fmt.Errorf("create community: %w", err)
	}
	return s.GetCommunity(ctx, userID, community.ID)
}

// UpdateCommunity changes the fields that request holds, as the leader. Opening the community approves
// its join requests, except those of removed members.
func (s *Service) UpdateCommunity(
	ctx context.Context, userID, communityID uuid.UUID, request api.UpdateCommunityRequest,
) (api.Community, error) {
	return s.editCommunity(ctx, userID, communityID, leaderRoles, func(tx *gorm.DB, community *model.Community) error {
		if err := applySettings(tx, userID, community, request); err != nil || community.JoinMode != api.JoinModeOpen {
			return err
		}
		return s.approveRequests(tx, userID, *community, isNotRemovedMember)
	})
}

// PinPrompt replaces the community's pinned question, as the leader or a coleader.
func (s *Service) PinPrompt(ctx context.Context, userID, communityID uuid.UUID, text string) (api.Community, error) {
	return s.editCommunity(ctx, userID, communityID, moderatorRoles, func(_ *gorm.DB, community *model.Community) error {
		prompt, err := usertext.RequireText("text", text)
		community.Prompt = &prompt
		return err
	})
}

// UnpinPrompt reverses PinPrompt.
func (s *Service) UnpinPrompt(ctx context.Context, userID, communityID uuid.UUID) (api.Community, error) {
	return s.editCommunity(ctx, userID, communityID, moderatorRoles, func(_ *gorm.DB, community *model.Community) error {
		community.Prompt = nil
		return nil
	})
}

// editCommunity checks the user's role, lets edit change the community's row, and saves it.
func (s *Service) editCommunity(
	ctx context.Context, userID, communityID uuid.UUID, allowedRoles []api.Role, edit func(*gorm.DB, *model.Community) error,
) (api.Community, error) {
	err := s.changeCommunity(ctx, communityID, func(tx *gorm.DB, community model.Community) error {
		if err := requireRole(tx, communityID, userID, allowedRoles); err != nil {
			return err
		}
		if err := edit(tx, &community); err != nil {
			return err
		}
		return tx.Save(&community).Error
	})
	if err != nil {
		return api.Community{}, err
	}
	return s.GetCommunity(ctx, userID, communityID)
}

func insertCommunity(tx *gorm.DB, community *model.Community, request api.CreateCommunityRequest) error {
	settings := api.UpdateCommunityRequest{Name: &request.Name, Description: &request.Description, JoinMode: &request.JoinMode}
	if request.CoverMediaID != nil {
		settings.CoverMediaID = nullable.NewNullableWithValue(*request.CoverMediaID)
	}
	if err := applySettings(tx, *community.CreatorID, community, settings); err != nil {
		return err
	}
	chatID, err := chat.CreateChat(tx)
	if err != nil {
		return err
	}
	community.ChatID = chatID
	return tx.Create(community).Error
}

func applySettings(tx *gorm.DB, userID uuid.UUID, community *model.Community, settings api.UpdateCommunityRequest) error {
	community.Name = usertext.CollapseSpace(lo.FromPtrOr(settings.Name, community.Name))
	if contract.ValidatePayload("CommunityName", community.Name) != nil {
		return problem.NewInvalidInput("name", "must be 3 to 40 characters without surrounding white space")
	}
	community.SearchText = usertext.Fold(community.Name)
	community.Description = usertext.Trim(lo.FromPtrOr(settings.Description, community.Description))
	community.JoinMode = lo.FromPtrOr(settings.JoinMode, community.JoinMode)
	return applyCover(tx, userID, community, settings.CoverMediaID)
}

func applyCover(tx *gorm.DB, userID uuid.UUID, community *model.Community, cover nullable.Nullable[uuid.UUID]) error {
	if !cover.IsSpecified() {
		return nil
	}
	if cover.IsNull() {
		community.CoverMediaID = nil
		return nil
	}
	coverID := cover.MustGet()
	// The current cover can be an earlier leader's upload.
	if community.CoverMediaID != nil && *community.CoverMediaID == coverID {
		return nil
	}
	community.CoverMediaID = &coverID
	return media.RequirePhoto(tx, userID, "coverMediaId", coverID)
}
