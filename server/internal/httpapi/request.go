package httpapi

import (
	"encoding/json"
	"errors"
	"net/netip"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"

	"threefold/server/internal/auth"
	"threefold/server/internal/problem"
)

type callerKey struct{}

func getCaller(c *fiber.Ctx) auth.Caller {
	return c.Locals(callerKey{}).(auth.Caller)
}

func getUserID(c *fiber.Ctx) uuid.UUID {
	return getCaller(c).UserID
}

// getClientIP returns the address that limits count by. One IPv6 subscriber holds a whole /64.
func getClientIP(c *fiber.Ctx) string {
	address, err := netip.ParseAddr(c.IP())
	if err != nil || address.Unmap().Is4() {
		return c.IP()
	}
	return netip.PrefixFrom(address, 64).Masked().String()
}

// decodeBody decodes a body that has passed contract validation.
func decodeBody[Body any](c *fiber.Ctx) (Body, error) {
	var body Body
	err := json.Unmarshal(c.Body(), &body)
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		return body, problem.NewInvalidInput(typeError.Field, "must be of type %s", typeError.Type)
	}
	if err != nil {
		return body, problem.NewInvalidInput("body", "must be one JSON object")
	}
	return body, nil
}
