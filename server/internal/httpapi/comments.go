package httpapi

import (
	"github.com/gofiber/fiber/v2"

	"threefold/server/api"
	"threefold/server/internal/paging"
)

func (h *Handlers) ListComments(c *fiber.Ctx, id api.ID, params api.ListCommentsParams) error {
	page, err := h.Comments.ListComments(c.UserContext(), getUserID(c), id, paging.NewRequest(params.Cursor, params.Limit))
	return sendJSON(c, page, err)
}

func (h *Handlers) CreateComment(c *fiber.Ctx, id api.ID) error {
	request, err := decodeBody[api.CreateCommentRequest](c)
	if err != nil {
		return err
	}
	comment, err := h.Comments.CreateComment(c.UserContext(), getUserID(c), id, request)
	return sendJSON(c, comment, err)
}

func (h *Handlers) DeleteComment(c *fiber.Ctx, id api.ID) error {
	return sendNoContent(c, h.Comments.DeleteComment(c.UserContext(), getUserID(c), id))
}
