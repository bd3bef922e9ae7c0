package apitest

import (
	"net/http"

	"github.com/google/uuid"

	"threefold/server/api"
)

// ListNotifications returns the user's 100 newest notifications.
func (c *Client) ListNotifications() []api.Notification {
	return Decode[api.NotificationPage](c.Get("/notifications?limit=100")).Results
}

// GetBadges returns the user's badge counts.
func (c *Client) GetBadges() api.Badges {
	return Decode[api.Badges](c.Get("/me/badges"))
}

// DisablePreference turns one notification preference off.
func (c *Client) DisablePreference(name string) {
	c.Patch("/me/notification-prefs", map[string]bool{name: false}).RequireStatus(http.StatusOK)
}

// RegisterPushToken registers the device for pushes.
func (c *Client) RegisterPushToken() {
	c.Put("/me/push-token", api.PushTokenRequest{Token: uuid.NewString()}).RequireStatus(http.StatusNoContent)
}
