package httpapi

import (
	"github.com/gofiber/fiber/v2"

	"threefold/server/api"
	"threefold/server/internal/problem"
)

// GetHealth ignores Redis, because the journal works without it.
func (h *Handlers) GetHealth(c *fiber.Ctx) error {
	if err := h.DB.WithContext(c.UserContext()).Exec("SELECT 1").Error; err != nil {
		return problem.NewUnavailable(err, "PostgreSQL is unreachable")
	}
	return c.JSON(api.Health{IsReady: true})
}
