package httpapi

import (
	"github.com/gofiber/fiber/v2"

	"threefold/server/api"
)

func (h *Handlers) GetStats(c *fiber.Ctx, params api.GetStatsParams) error {
	stats, err := h.Stats.GetStats(c.UserContext(), getUserID(c), params.From.Time, params.To.Time)
	return sendJSON(c, stats, err)
}
