package notification

import (
	"fmt"
	"strings"

	"threefold/server/api"
)

// targetNamePlaceholder stands for a community's name or an announcement's title.
const targetNamePlaceholder = "{target}"

var actionDescriptions = map[api.NotificationAction]struct {
	notificationType api.NotificationType
	// summary follows the actor's name.
	summary string
}{
	api.NotificationActionFollowed:        {api.NotificationTypeFollow, "started following you"},
	api.NotificationActionFollowRequested: {api.NotificationTypeRequest, "asked to follow you"},
	api.NotificationActionFollowApproved:  {api.NotificationTypeFollow, "approved your follow request"},
	api.NotificationActionLiked:           {api.NotificationTypeLike, "liked your entry"},
	api.NotificationActionCommented:       {api.NotificationTypeComment, "commented on your entry"},
	api.NotificationActionMessaged:        {api.NotificationTypeMessage, "sent you a message"},
	api.NotificationActionGroupMessaged:   {api.NotificationTypeCommunity, "sent a message in {target}"},
	api.NotificationActionJoinRequested:   {api.NotificationTypeCommunity, "asked to join {target}"},
	api.NotificationActionJoinApproved:    {api.NotificationTypeCommunity, "welcomed you to {target}"},
	api.NotificationActionMadeLeader:      {api.NotificationTypeCommunity, "made you the Leader of {target}"},
	api.NotificationActionMadeColeader:    {api.NotificationTypeCommunity, "made you a Co-Leader of {target}"},
	api.NotificationActionMadeMember:      {api.NotificationTypeCommunity, "changed your role to Member in {target}"},
	api.NotificationActionAnnounced:       {api.NotificationTypeNews, "{target}"},
}

// successionSummary is for leadership that passed from a deleted or suspended account, and so has no actor.
const successionSummary = "You are now the Leader of {target}"

// isActionEnabled returns an SQL condition that holds unless the user has turned off the preference
// that the action follows. Both parameters are SQL expressions.
func isActionEnabled(userID, action string) string {
	var branches []string
	for name, description := range actionDescriptions {
		preference := description.notificationType
		if preference == api.NotificationTypeRequest {
			preference = api.NotificationTypeFollow
		}
		branches = append(branches, fmt.Sprintf("WHEN '%s' THEN prefs.%q", name, preference))
	}
	return fmt.Sprintf("NOT EXISTS (SELECT FROM notification_prefs prefs WHERE prefs.user_id = %s AND NOT CASE %s %s END)",
		userID, action, strings.Join(branches, " "))
}
