package httpapi

import (
	"github.com/gofiber/fiber/v2"

	"threefold/server/api"
)

func (h *Handlers) CreateSuggestions(c *fiber.Ctx) error {
	request, err := decodeBody[api.SuggestionRequest](c)
	if err != nil {
		return err
	}
	result, err := h.Suggestions.CreateSuggestions(c.UserContext(), getUserID(c), request.Note)
	return sendJSON(c, result, err)
}

func (h *Handlers) GetSuggestionQuota(c *fiber.Ctx) error {
	quota, err := h.Suggestions.GetQuota(c.UserContext(), getUserID(c))
	return sendJSON(c, quota, err)
}
