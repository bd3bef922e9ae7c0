package account

import (
	"context"
	"net/http"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/database"
	"threefold/server/internal/media"
	"threefold/server/internal/model"
	"threefold/server/internal/problem"
	"threefold/server/internal/usertext"
)

// CreateProfile completes profile setup. It leaves an existing profile unchanged, so it can be retried.
func (s *Service) CreateProfile(ctx context.Context, userID uuid.UUID, request api.CreateProfileRequest) (api.User, error) {
	if !request.TermsAccepted {
		return api.User{}, problem.NewInvalidInput("termsAccepted", "must be true")
	}
	changes := api.UpdateMeRequest{Handle: &request.Handle, DisplayName: &request.DisplayName, IsPrivate: &request.IsPrivate}
	if request.AvatarMediaID != nil {
		changes.AvatarMediaID = nullable.NewNullableWithValue(*request.AvatarMediaID)
	}
	return s.modifyUser(ctx, userID, func(tx *gorm.DB, user *model.User) error {
		if user.Handle != nil {
			return nil
		}
		user.TermsAcceptedAt = new(s.Now())
		return s.applyChanges(tx, user, changes)
	})
}

// UpdateUser changes the fields that request holds.
func (s *Service) UpdateUser(ctx context.Context, userID uuid.UUID, request api.UpdateMeRequest) (api.User, error) {
	return s.modifyUser(ctx, userID, func(tx *gorm.DB, user *model.User) error {
		return s.applyChanges(tx, user, request)
	})
}

// modifyUser locks the user's row, lets modify change it, and saves it.
func (s *Service) modifyUser(ctx context.Context, userID uuid.UUID, modify func(*gorm.DB, *model.User) error) (api.User, error) {
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		var user model.User
		err := tx.Clauses(database.WriteLock).Take(&user, "id = ? AND deleted_at IS NULL", userID).Error
		if err != nil {
			return wrapLoadError(err, userID)
		}
		if err := modify(tx, &user); err != nil {
			return err
		}
		return tx.Save(&user).Error
	})
	if database.IsUniqueViolation(err, "users_handle_key") {
		return api.User{}, problem.New(http.StatusConflict, api.ProblemCodeHandleTaken, "handle is taken").WithField("handle")
	}
	if err != nil {
		return api.User{}, err
	}
	return s.GetUser(ctx, userID)
}

func (s *Service) applyChanges(tx *gorm.DB, user *model.User, changes api.UpdateMeRequest) error {
	if err := applyNameChanges(user, changes); err != nil {
		return err
	}
	if err := applyAvatarChange(tx, user, changes.AvatarMediaID); err != nil {
		return err
	}
	user.Bio = usertext.Trim(lo.FromPtrOr(changes.Bio, user.Bio))
	user.DefaultVisibility = lo.FromPtrOr(changes.DefaultVisibility, user.DefaultVisibility)
	wasPrivate := user.IsPrivate
	user.IsPrivate = lo.FromPtrOr(changes.IsPrivate, user.IsPrivate)
	if wasPrivate && !user.IsPrivate {
		return s.Relationships.AcceptPendingRequests(tx, user.ID)
	}
	return nil
}

func applyAvatarChange(tx *gorm.DB, user *model.User, mediaID nullable.Nullable[uuid.UUID]) error {
	switch {
	case mediaID.IsNull():
		user.AvatarMediaID = nil
	case mediaID.IsSpecified():
		user.AvatarMediaID = new(mediaID.MustGet())
		return media.RequirePhoto(tx, user.ID, "avatarMediaId", *user.AvatarMediaID)
	}
	return nil
}

func applyNameChanges(user *model.User, changes api.UpdateMeRequest) error {
	if changes.Handle != nil {
		handle, err := parseHandle(*changes.Handle)
		if err != nil {
			return err
		}
		user.Handle = &handle
	}
	if changes.DisplayName != nil {
		displayName, err := usertext.RequireText("displayName", usertext.CollapseSpace(*changes.DisplayName))
		if err != nil {
			return err
		}
		user.DisplayName = displayName
	}
	user.SearchText = usertext.Fold(*user.Handle + " " + user.DisplayName)
	return nil
}
