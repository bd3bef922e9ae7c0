package entry

import (
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/problem"
	"threefold/server/internal/usertext"
)

// Each date begins first at UTC+14.
const maxUTCOffset = 14 * time.Hour

func validateDate(date, now time.Time) error {
	// The journal's list, and so its export, starts in the year 1.
	if date.Year() < 1 {
		return problem.NewInvalidInput("date", "must be 0001-01-01 or later")
	}
	if latestLocalTime := now.Add(maxUTCOffset); date.After(latestLocalTime) {
		return problem.New(http.StatusUnprocessableEntity, api.ProblemCodeFutureDate,
			"date: must be %s or earlier", latestLocalTime.Format(time.DateOnly)).WithField("date")
	}
	return nil
}

func parseContent(request api.SaveEntryRequest) (Content, error) {
	items := lo.Compact(lo.Map(request.Items, func(item string, _ int) string { return usertext.Trim(item) }))
	if len(items) == 0 {
		return Content{}, problem.NewInvalidInput("items", "must hold at least 1 item that is not blank")
	}
	return Content{Items: items, Emotion: request.Emotion}, nil
}

// authorizeAudience refuses a community of which the user is not an active member. It locks the
// membership, so a concurrent removal waits for the save and then makes the entry private.
func authorizeAudience(tx *gorm.DB, userID uuid.UUID, request api.SaveEntryRequest) error {
	if (request.Visibility == api.VisibilityCommunity) != (request.CommunityID != nil) {
		return problem.NewInvalidInput("communityId", "must be given exactly when visibility is community")
	}
	if request.CommunityID == nil {
		return nil
	}
	locked := tx.Exec("SELECT FROM memberships WHERE community_id = ? AND user_id = ? AND status = 'active' FOR KEY SHARE",
		request.CommunityID, userID)
	if locked.Error != nil {
		return fmt.Errorf("lock membership of communityID=%s: %w", request.CommunityID, locked.Error)
	}
	if locked.RowsAffected == 0 {
		return problem.New(http.StatusForbidden, api.ProblemCodeNotAMember,
			"communityId: the caller is not an active member of id=%s", request.CommunityID).WithField("communityId")
	}
	return nil
}
