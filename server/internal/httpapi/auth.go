package httpapi

import (
	"github.com/gofiber/fiber/v2"

	"threefold/server/api"
)

func (h *Handlers) RequestCode(c *fiber.Ctx) error {
	request, err := decodeBody[api.CodeRequest](c)
	if err != nil {
		return err
	}
	return sendNoContent(c, h.Auth.RequestCode(c.UserContext(), request.Email, getClientIP(c)))
}

func (h *Handlers) VerifyCode(c *fiber.Ctx) error {
	request, err := decodeBody[api.VerifyRequest](c)
	if err != nil {
		return err
	}
	tokens, err := h.Auth.VerifyCode(c.UserContext(), request)
	return sendJSON(c, tokens, err)
}

func (h *Handlers) RefreshTokens(c *fiber.Ctx) error {
	request, err := decodeBody[api.RefreshRequest](c)
	if err != nil {
		return err
	}
	tokens, err := h.Auth.RefreshTokens(c.UserContext(), request.RefreshToken)
	return sendJSON(c, tokens, err)
}

func (h *Handlers) SignOut(c *fiber.Ctx) error {
	return sendNoContent(c, h.Auth.RevokeSignIn(c.UserContext(), getCaller(c).SignInID))
}
