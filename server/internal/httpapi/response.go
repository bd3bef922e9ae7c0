package httpapi

import (
	"errors"
	"net/http"
	"regexp"
	"strconv"

	"github.com/gofiber/fiber/v2"

	"threefold/server/api"
	"threefold/server/internal/problem"
)

// The generated routes report a parameter that they cannot parse only through this message.
var parameterErrorPattern = regexp.MustCompile(`^Invalid format for parameter (\w+)`)

// sendJSON answers with a service's result, unless the service failed.
func sendJSON(c *fiber.Ctx, result any, err error) error {
	if err != nil {
		return err
	}
	return c.JSON(result)
}

// sendNoContent answers 204, unless the service failed.
func sendNoContent(c *fiber.Ctx, err error) error {
	if err != nil {
		return err
	}
	return c.Status(http.StatusNoContent).Send(nil)
}

func sendProblem(c *fiber.Ctx, err error) error {
	refusal := convertToProblem(err)
	if refusal.RetryAfterSec != nil {
		c.Set(fiber.HeaderRetryAfter, strconv.Itoa(*refusal.RetryAfterSec))
	}
	return c.Status(refusal.Status).JSON(refusal, "application/problem+json")
}

func convertToProblem(err error) api.Problem {
	fiberError, ok := errors.AsType[*fiber.Error](err)
	if !ok {
		return problem.FromError(err)
	}
	if match := parameterErrorPattern.FindStringSubmatch(fiberError.Message); match != nil {
		return problem.NewInvalidInput(match[1], "is missing or malformed").Problem
	}
	switch fiberError.Code {
	case http.StatusNotFound, http.StatusMethodNotAllowed:
		return problem.New(fiberError.Code, api.ProblemCodeNotFound, "no operation has this method and path").Problem
	case http.StatusRequestEntityTooLarge:
		return problem.New(fiberError.Code, api.ProblemCodePayloadTooLarge,
			"body must be at most %d bytes of JSON or %d bytes of multipart data", maxJSONBodyBytes, maxBodyBytes).Problem
	default:
		return problem.New(fiberError.Code, api.ProblemCodeInvalidInput, "the HTTP request is malformed").Problem
	}
}
