package httpapi

import (
	"github.com/gofiber/fiber/v2"

	"threefold/server/api"
	"threefold/server/internal/paging"
)

func (h *Handlers) FollowUser(c *fiber.Ctx, id api.ID) error {
	state, err := h.Relationships.FollowUser(c.UserContext(), getUserID(c), id)
	return sendJSON(c, state, err)
}

func (h *Handlers) UnfollowUser(c *fiber.Ctx, id api.ID) error {
	return sendNoContent(c, h.Relationships.UnfollowUser(c.UserContext(), getUserID(c), id))
}

func (h *Handlers) RemoveFollower(c *fiber.Ctx, userID api.UserID) error {
	return sendNoContent(c, h.Relationships.RemoveFollower(c.UserContext(), getUserID(c), userID))
}

func (h *Handlers) ListFollowers(c *fiber.Ctx, id api.ID, params api.ListFollowersParams) error {
	page, err := h.Relationships.ListFollowers(c.UserContext(), getUserID(c), id, paging.NewRequest(params.Cursor, params.Limit))
	return sendJSON(c, page, err)
}

func (h *Handlers) ListFollowees(c *fiber.Ctx, id api.ID, params api.ListFolloweesParams) error {
	page, err := h.Relationships.ListFollowees(c.UserContext(), getUserID(c), id, paging.NewRequest(params.Cursor, params.Limit))
	return sendJSON(c, page, err)
}

func (h *Handlers) ListFollowRequests(c *fiber.Ctx, params api.ListFollowRequestsParams) error {
	page, err := h.Relationships.ListRequests(c.UserContext(), getUserID(c), paging.NewRequest(params.Cursor, params.Limit))
	return sendJSON(c, page, err)
}

func (h *Handlers) ApproveFollowRequest(c *fiber.Ctx, userID api.UserID) error {
	return sendNoContent(c, h.Relationships.ApproveRequest(c.UserContext(), getUserID(c), userID))
}

func (h *Handlers) DeclineFollowRequest(c *fiber.Ctx, userID api.UserID) error {
	return sendNoContent(c, h.Relationships.DeclineRequest(c.UserContext(), getUserID(c), userID))
}

func (h *Handlers) BlockUser(c *fiber.Ctx, id api.ID) error {
	return sendNoContent(c, h.Relationships.BlockUser(c.UserContext(), getUserID(c), id))
}

func (h *Handlers) UnblockUser(c *fiber.Ctx, id api.ID) error {
	return sendNoContent(c, h.Relationships.UnblockUser(c.UserContext(), getUserID(c), id))
}

func (h *Handlers) ListBlockedUsers(c *fiber.Ctx, params api.ListBlockedUsersParams) error {
	page, err := h.Relationships.ListBlockedUsers(c.UserContext(), getUserID(c), paging.NewRequest(params.Cursor, params.Limit))
	return sendJSON(c, page, err)
}
