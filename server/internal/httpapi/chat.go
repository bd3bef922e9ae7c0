package httpapi

import (
	"github.com/gofiber/fiber/v2"

	"threefold/server/api"
	"threefold/server/internal/paging"
)

func (h *Handlers) ListConversations(c *fiber.Ctx, params api.ListConversationsParams) error {
	page, err := h.Chats.ListConversations(c.UserContext(), getUserID(c), paging.NewRequest(params.Cursor, params.Limit))
	return sendJSON(c, page, err)
}

func (h *Handlers) OpenConversation(c *fiber.Ctx) error {
	request, err := decodeBody[api.OpenConversationRequest](c)
	if err != nil {
		return err
	}
	conversation, err := h.Chats.OpenConversation(c.UserContext(), getUserID(c), request.UserID)
	return sendJSON(c, conversation, err)
}

func (h *Handlers) GetChat(c *fiber.Ctx, id api.ID) error {
	chat, err := h.Chats.GetChat(c.UserContext(), getUserID(c), id)
	return sendJSON(c, chat, err)
}

func (h *Handlers) UpdateChat(c *fiber.Ctx, id api.ID) error {
	request, err := decodeBody[api.UpdateChatRequest](c)
	if err != nil {
		return err
	}
	chat, err := h.Chats.UpdateChat(c.UserContext(), getUserID(c), id, request)
	return sendJSON(c, chat, err)
}

func (h *Handlers) ListMessages(c *fiber.Ctx, id api.ID, params api.ListMessagesParams) error {
	page, err := h.Chats.ListMessages(c.UserContext(), getUserID(c), id, params)
	return sendJSON(c, page, err)
}

func (h *Handlers) DeleteMessage(c *fiber.Ctx, id api.ID) error {
	return sendNoContent(c, h.Chats.DeleteMessage(c.UserContext(), getUserID(c), id))
}
