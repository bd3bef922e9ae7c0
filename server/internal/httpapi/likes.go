package httpapi

import (
	"github.com/gofiber/fiber/v2"

	"threefold/server/api"
	"threefold/server/internal/paging"
)

func (h *Handlers) LikeEntry(c *fiber.Ctx, id api.ID) error {
	state, err := h.Likes.LikeEntry(c.UserContext(), getUserID(c), id)
	return sendJSON(c, state, err)
}

func (h *Handlers) UnlikeEntry(c *fiber.Ctx, id api.ID) error {
	state, err := h.Likes.UnlikeEntry(c.UserContext(), getUserID(c), id)
	return sendJSON(c, state, err)
}

func (h *Handlers) ListLikers(c *fiber.Ctx, id api.ID, params api.ListLikersParams) error {
	page, err := h.Likes.ListLikers(c.UserContext(), getUserID(c), id, paging.NewRequest(params.Cursor, params.Limit))
	return sendJSON(c, page, err)
}
