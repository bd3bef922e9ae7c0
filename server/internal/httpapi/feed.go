package httpapi

import (
	"github.com/gofiber/fiber/v2"

	"threefold/server/api"
	"threefold/server/internal/paging"
)

func (h *Handlers) ListFeedEntries(c *fiber.Ctx, params api.ListFeedEntriesParams) error {
	page, err := h.Feed.ListFolloweeEntries(c.UserContext(), getUserID(c), paging.NewRequest(params.Cursor, params.Limit))
	return sendJSON(c, page, err)
}

func (h *Handlers) ListCommunityEntries(c *fiber.Ctx, id api.ID, params api.ListCommunityEntriesParams) error {
	page, err := h.Feed.ListCommunityEntries(c.UserContext(), getUserID(c), id, paging.NewRequest(params.Cursor, params.Limit))
	return sendJSON(c, page, err)
}
