// Package httpapi serves the REST API. A handler decodes the request, calls one service and encodes
// the result.
package httpapi

import (
	"log/slog"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/recover"
	"github.com/segmentio/encoding/json"

	"threefold/server/internal/ratelimit"
)

const (
	// One 2 MiB upload chunk with its multipart framing.
	maxBodyBytes = 2<<20 + 16<<10
	// Long enough to send one chunk over a slow mobile connection.
	readTimeout  = 3 * time.Minute
	writeTimeout = time.Minute
	idleTimeout  = 2 * time.Minute
)

// Options configures the middleware.
type Options struct {
	Limiter        *ratelimit.Limiter
	Logger         *slog.Logger
	TrustedProxies []string
}

// NewServer returns a Fiber application that serves every operation of the contract.
func NewServer(handlers *Handlers, options Options) *fiber.App {
	server := fiber.New(fiber.Config{
		BodyLimit:             maxBodyBytes,
		ReadTimeout:           readTimeout,
		WriteTimeout:          writeTimeout,
		IdleTimeout:           idleTimeout,
		ErrorHandler:          sendProblem,
		DisableStartupMessage: true,
		// It encodes a feed page in half the time of encoding/json.
		JSONEncoder: json.Marshal,
		// Strings read from a request would otherwise change when Fiber reuses its buffers.
		Immutable: true,
		// The form would otherwise be parsed before the request is authenticated.
		DisablePreParseMultipartForm: true,
		// A proxy overwrites X-Real-IP, whereas X-Forwarded-For keeps what the client sent.
		ProxyHeader:             "X-Real-IP",
		EnableTrustedProxyCheck: true,
		EnableIPValidation:      true,
		TrustedProxies:          options.TrustedProxies,
	})
	server.Use(
		newRequestLogger(options.Logger),
		recover.New(recover.Config{EnableStackTrace: true}),
		setResponseHeaders,
		refuseCompressedBody,
		newConcurrencyLimiter(),
		setDeadline,
	)
	guard := newOperationGuard(handlers.Auth, options.Limiter)
	RegisterHandlersWithOptions(server, handlers, FiberServerOptions{
		HandlerMiddlewares: []HandlerMiddlewareFunc{guard.checkRequest},
	})
	handlers.registerPages(server)
	registerDeletionPages(server, handlers, options)
	return server
}
