package httpapi

import (
	"github.com/gofiber/fiber/v2"

	"threefold/server/api"
	"threefold/server/internal/paging"
)

func (h *Handlers) ListNotifications(c *fiber.Ctx, params api.ListNotificationsParams) error {
	page, err := h.Notifications.ListNotifications(c.UserContext(), getUserID(c), paging.NewRequest(params.Cursor, params.Limit))
	return sendJSON(c, page, err)
}

func (h *Handlers) MarkNotificationsRead(c *fiber.Ctx) error {
	request, err := decodeBody[api.MarkNotificationsReadRequest](c)
	if err != nil {
		return err
	}
	return sendNoContent(c, h.Notifications.MarkNotificationsRead(c.UserContext(), getUserID(c), request))
}

func (h *Handlers) GetNotificationPrefs(c *fiber.Ctx) error {
	prefs, err := h.Notifications.GetPrefs(c.UserContext(), getUserID(c))
	return sendJSON(c, prefs, err)
}

func (h *Handlers) UpdateNotificationPrefs(c *fiber.Ctx) error {
	request, err := decodeBody[api.UpdateNotificationPrefsRequest](c)
	if err != nil {
		return err
	}
	prefs, err := h.Notifications.UpdatePrefs(c.UserContext(), getUserID(c), request)
	return sendJSON(c, prefs, err)
}

func (h *Handlers) RegisterPushToken(c *fiber.Ctx) error {
	request, err := decodeBody[api.PushTokenRequest](c)
	if err != nil {
		return err
	}
	return sendNoContent(c, h.Notifications.RegisterPushToken(c.UserContext(), getCaller(c).SignInID, request.Token))
}

func (h *Handlers) UnregisterPushToken(c *fiber.Ctx) error {
	return sendNoContent(c, h.Notifications.UnregisterPushToken(c.UserContext(), getCaller(c).SignInID))
}

func (h *Handlers) ListPushMessages(c *fiber.Ctx) error {
	messages, err := h.Notifications.ListPushMessages(c.UserContext(), getUserID(c), getCaller(c).SignInID)
	return sendJSON(c, messages, err)
}

func (h *Handlers) GetAnnouncement(c *fiber.Ctx, id api.ID) error {
	announcement, err := h.Notifications.GetAnnouncement(c.UserContext(), id)
	return sendJSON(c, announcement, err)
}
