package httpapi

import (
	"github.com/gofiber/fiber/v2"
	"github.com/samber/lo"

	"threefold/server/api"
	"threefold/server/internal/paging"
)

func (h *Handlers) ListCommunities(c *fiber.Ctx, params api.ListCommunitiesParams) error {
	page, err := h.Communities.ListCommunities(c.UserContext(), getUserID(c), lo.FromPtr(params.Query), paging.NewRequest(params.Cursor, params.Limit))
	return sendJSON(c, page, err)
}

func (h *Handlers) CreateCommunity(c *fiber.Ctx) error {
	request, err := decodeBody[api.CreateCommunityRequest](c)
	if err != nil {
		return err
	}
	community, err := h.Communities.CreateCommunity(c.UserContext(), getUserID(c), request)
	return sendJSON(c, community, err)
}

func (h *Handlers) GetCommunity(c *fiber.Ctx, id api.ID) error {
	community, err := h.Communities.GetCommunity(c.UserContext(), getUserID(c), id)
	return sendJSON(c, community, err)
}

func (h *Handlers) UpdateCommunity(c *fiber.Ctx, id api.ID) error {
	request, err := decodeBody[api.UpdateCommunityRequest](c)
	if err != nil {
		return err
	}
	community, err := h.Communities.UpdateCommunity(c.UserContext(), getUserID(c), id, request)
	return sendJSON(c, community, err)
}

func (h *Handlers) DeleteCommunity(c *fiber.Ctx, id api.ID) error {
	return sendNoContent(c, h.Communities.DeleteCommunity(c.UserContext(), getUserID(c), id))
}

func (h *Handlers) PinCommunityPrompt(c *fiber.Ctx, id api.ID) error {
	request, err := decodeBody[api.CommunityPromptRequest](c)
	if err != nil {
		return err
	}
	community, err := h.Communities.PinPrompt(c.UserContext(), getUserID(c), id, request.Text)
	return sendJSON(c, community, err)
}

func (h *Handlers) UnpinCommunityPrompt(c *fiber.Ctx, id api.ID) error {
	community, err := h.Communities.UnpinPrompt(c.UserContext(), getUserID(c), id)
	return sendJSON(c, community, err)
}

func (h *Handlers) RemoveCommunityEntry(c *fiber.Ctx, id, entryID api.ID) error {
	return sendNoContent(c, h.Communities.RemoveEntry(c.UserContext(), getUserID(c), id, entryID))
}
