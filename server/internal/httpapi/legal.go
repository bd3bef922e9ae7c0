package httpapi

import (
	"github.com/gofiber/fiber/v2"

	"threefold/server/api"
)

func (h *Handlers) GetLegalDocument(c *fiber.Ctx, name api.LegalDocumentName) error {
	return c.JSON(h.Legal.GetDocument(name))
}
