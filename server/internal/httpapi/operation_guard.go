package httpapi

import (
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/routers"
	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/adaptor"

	"threefold/server/api"
	"threefold/server/internal/auth"
	"threefold/server/internal/contract"
	"threefold/server/internal/problem"
	"threefold/server/internal/ratelimit"
)

const maxJSONBodyBytes = 64 << 10

// operationGuard authenticates, rate-limits and validates each request as the contract describes
// its operation, so that no handler can forget to.
type operationGuard struct {
	auth    *auth.Service
	limiter *ratelimit.Limiter
	// routes is keyed by method and Fiber pattern, as in "GET /users/:id".
	routes map[string]*routers.Route
}

func newOperationGuard(authService *auth.Service, limiter *ratelimit.Limiter) *operationGuard {
	toFiberPattern := strings.NewReplacer("{", ":", "}", "")
	routes := map[string]*routers.Route{}
	for _, route := range contract.ListRoutes() {
		routes[route.Method+" "+toFiberPattern.Replace(route.Path)] = route
	}
	return &operationGuard{auth: authService, limiter: limiter, routes: routes}
}

func (g *operationGuard) checkRequest(c *fiber.Ctx, next fiber.Handler) error {
	// Fiber also routes HEAD to every GET handler, which the contract does not declare.
	route, isDeclared := g.routes[c.Method()+" "+c.Route().Path]
	if !isDeclared {
		return fiber.ErrMethodNotAllowed
	}
	if err := g.authenticateCaller(c, route); err != nil {
		return err
	}
	if err := g.applyRateLimit(c, route); err != nil {
		return err
	}
	if err := validateRequest(c, route); err != nil {
		return err
	}
	return next(c)
}

func (g *operationGuard) authenticateCaller(c *fiber.Ctx, route *routers.Route) error {
	if contract.IsPublic(route) {
		return nil
	}
	caller, err := g.auth.Authenticate(c.UserContext(), strings.TrimPrefix(c.Get(fiber.HeaderAuthorization), "Bearer "))
	if err != nil {
		return err
	}
	if !caller.HasProfile && !contract.IsProfileOptional(route) {
		return problem.New(http.StatusForbidden, api.ProblemCodeProfileRequired, "call POST /me/profile first")
	}
	c.Locals(callerKey{}, caller)
	return nil
}

func (g *operationGuard) applyRateLimit(c *fiber.Ctx, route *routers.Route) error {
	rule, isLimited := findRateLimit(route)
	if !isLimited {
		return nil
	}
	subject := getClientIP(c)
	if !contract.IsPublic(route) {
		subject = getUserID(c).String()
	}
	return g.limiter.CountRequest(c.UserContext(), route.Operation.OperationID, subject, rule)
}

func validateRequest(c *fiber.Ctx, route *routers.Route) error {
	if contract.HasJSONBody(route) && len(c.Request().Body()) > maxJSONBodyBytes {
		return fiber.ErrRequestEntityTooLarge
	}
	request, err := adaptor.ConvertRequest(c, false)
	if err != nil {
		return problem.NewInvalidInput("url", "is malformed")
	}
	return contract.ValidateRequest(route, request, c.AllParams())
}
