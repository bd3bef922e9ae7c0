package httpapi

import "github.com/gofiber/fiber/v2"

func (h *Handlers) GetBadges(c *fiber.Ctx) error {
	badges, err := h.Badges.GetBadges(c.UserContext(), getUserID(c))
	return sendJSON(c, badges, err)
}
