package httpapi

import (
	"github.com/gofiber/fiber/v2"

	"threefold/server/api"
)

func (h *Handlers) JoinCommunity(c *fiber.Ctx, id api.ID) error {
	membership, err := h.Communities.JoinCommunity(c.UserContext(), getUserID(c), id)
	return sendJSON(c, membership, err)
}

func (h *Handlers) LeaveCommunity(c *fiber.Ctx, id api.ID) error {
	return sendNoContent(c, h.Communities.LeaveCommunity(c.UserContext(), getUserID(c), id))
}

func (h *Handlers) ListMembers(c *fiber.Ctx, id api.ID, params api.ListMembersParams) error {
	page, err := h.Communities.ListMembers(c.UserContext(), getUserID(c), id, params)
	return sendJSON(c, page, err)
}

func (h *Handlers) UpdateMember(c *fiber.Ctx, id api.ID, userID api.UserID) error {
	request, err := decodeBody[api.UpdateMemberRequest](c)
	if err != nil {
		return err
	}
	member, err := h.Communities.UpdateMember(c.UserContext(), getUserID(c), id, userID, request)
	return sendJSON(c, member, err)
}

func (h *Handlers) RemoveMember(c *fiber.Ctx, id api.ID, userID api.UserID) error {
	return sendNoContent(c, h.Communities.RemoveMember(c.UserContext(), getUserID(c), id, userID))
}
