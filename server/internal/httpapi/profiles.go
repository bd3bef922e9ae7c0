package httpapi

import (
	"github.com/gofiber/fiber/v2"
	"github.com/samber/lo"

	"threefold/server/api"
	"threefold/server/internal/paging"
)

func (h *Handlers) SearchUsers(c *fiber.Ctx, params api.SearchUsersParams) error {
	page, err := h.Profiles.SearchUsers(c.UserContext(), getUserID(c), lo.FromPtr(params.Query), paging.NewRequest(params.Cursor, params.Limit))
	return sendJSON(c, page, err)
}

func (h *Handlers) GetProfile(c *fiber.Ctx, id api.ID) error {
	profile, err := h.Profiles.GetProfile(c.UserContext(), getUserID(c), id)
	return sendJSON(c, profile, err)
}

func (h *Handlers) ListUserEntries(c *fiber.Ctx, id api.ID, params api.ListUserEntriesParams) error {
	page, err := h.Profiles.ListEntries(c.UserContext(), getUserID(c), id, paging.NewRequest(params.Cursor, params.Limit))
	return sendJSON(c, page, err)
}
