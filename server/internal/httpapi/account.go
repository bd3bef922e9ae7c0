package httpapi

import (
	"github.com/gofiber/fiber/v2"

	"threefold/server/api"
)

func (h *Handlers) GetHandleAvailability(c *fiber.Ctx, params api.GetHandleAvailabilityParams) error {
	availability, err := h.Accounts.GetHandleAvailability(c.UserContext(), getUserID(c), params.Handle)
	return sendJSON(c, availability, err)
}

func (h *Handlers) CreateProfile(c *fiber.Ctx) error {
	request, err := decodeBody[api.CreateProfileRequest](c)
	if err != nil {
		return err
	}
	user, err := h.Accounts.CreateProfile(c.UserContext(), getUserID(c), request)
	return sendJSON(c, user, err)
}

func (h *Handlers) GetMe(c *fiber.Ctx) error {
	user, err := h.Accounts.GetUser(c.UserContext(), getUserID(c))
	return sendJSON(c, user, err)
}

func (h *Handlers) UpdateMe(c *fiber.Ctx) error {
	request, err := decodeBody[api.UpdateMeRequest](c)
	if err != nil {
		return err
	}
	user, err := h.Accounts.UpdateUser(c.UserContext(), getUserID(c), request)
	return sendJSON(c, user, err)
}

func (h *Handlers) DeleteMe(c *fiber.Ctx) error {
	return sendNoContent(c, h.Deletion.DeleteAccount(c.UserContext(), getUserID(c)))
}
