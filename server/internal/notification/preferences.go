package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"threefold/server/api"
	"threefold/server/internal/event"
)

const selectPrefsQuery = `
SELECT follow IS NOT FALSE AS follow, "like" IS NOT FALSE AS "like", comment IS NOT FALSE AS comment,
	message IS NOT FALSE AS message, community IS NOT FALSE AS community, news IS NOT FALSE AS news,
	COALESCE(prefs.updated_at, users.created_at) AS updated_at
FROM users LEFT JOIN notification_prefs prefs ON prefs.user_id = users.id
WHERE users.id = ?`

// A NULL parameter keeps the stored value, so two devices cannot undo each other's changes.
const updatePrefsStatement = `
INSERT INTO notification_prefs AS prefs (user_id, follow, "like", comment, message, community, news, updated_at)
VALUES (@userID, @Follow IS NOT FALSE, @Like IS NOT FALSE, @Comment IS NOT FALSE, @Message IS NOT FALSE,
	@Community IS NOT FALSE, @News IS NOT FALSE, @now)
ON CONFLICT (user_id) DO UPDATE
SET follow = COALESCE(@Follow, prefs.follow), "like" = COALESCE(@Like, prefs."like"),
	comment = COALESCE(@Comment, prefs.comment), message = COALESCE(@Message, prefs.message),
	community = COALESCE(@Community, prefs.community), news = COALESCE(@News, prefs.news),
	updated_at = GREATEST(excluded.updated_at, prefs.updated_at + interval '1 millisecond')
RETURNING *`

// GetPrefs returns a user's notification preferences.
func (s *Service) GetPrefs(ctx context.Context, userID uuid.UUID) (api.NotificationPrefs, error) {
	var prefs api.NotificationPrefs
	if err := s.DB.WithContext(ctx).Raw(selectPrefsQuery, userID).Scan(&prefs).Error; err != nil {
		return prefs, fmt.Errorf("load notification preferences of userID=%s: %w", userID, err)
	}
	return prefs, nil
}

// UpdatePrefs changes the given preferences and sends the result to the user's open devices.
func (s *Service) UpdatePrefs(ctx context.Context, userID uuid.UUID, request api.UpdateNotificationPrefsRequest) (api.NotificationPrefs, error) {
	var prefs api.NotificationPrefs
	err := s.DB.WithContext(ctx).Raw(updatePrefsStatement, request, map[string]any{"userID": userID, "now": s.Now()}).Scan(&prefs).Error
	if err != nil {
		return prefs, fmt.Errorf("update notification preferences of userID=%s: %w", userID, err)
	}
	s.Bus.Publish(ctx, event.Event{Name: event.PrefsUpdated, UserIDs: []uuid.UUID{userID}, Payload: prefs})
	return prefs, nil
}
