package httpapi

import (
	"github.com/gofiber/fiber/v2"

	"threefold/server/api"
)

func (h *Handlers) CreateReport(c *fiber.Ctx) error {
	request, err := decodeBody[api.CreateReportRequest](c)
	if err != nil {
		return err
	}
	return sendNoContent(c, h.Moderation.CreateReport(c.UserContext(), getUserID(c), request))
}
