// Package realtime is the Socket.IO transport, and the only package that imports that library.
package realtime

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/zishang520/socket.io/v2/socket"
	"golang.org/x/sync/semaphore"

	"threefold/server/internal/auth"
	"threefold/server/internal/ratelimit"
)

const (
	handshakeTimeout = 10 * time.Second
	eventTimeout     = 10 * time.Second

	maxPacketBytes               = 16 << 10
	maxSocketsPerUser            = 100
	maxConcurrentEvents          = 2048
	maxConcurrentEventsPerSocket = 128
)

// Dependencies are what a Server needs from the rest of the application.
type Dependencies struct {
	Authenticate func(ctx context.Context, accessToken string) (auth.Caller, error)
	// Handlers maps the keys of the contract's ClientEvents schema to their handlers.
	Handlers map[string]Handler
	Limiter  *ratelimit.Limiter
	Now      func() time.Time
	Logger   *slog.Logger
}

// Server accepts sockets and handles their events. It implements event.Sockets.
type Server struct {
	*registry
	dependencies Dependencies
	library      *socket.Server
	httpServer   *http.Server
	eventSlots   *semaphore.Weighted
}

// NewServer returns a server that is ready to Serve.
func NewServer(dependencies Dependencies) *Server {
	library, handler := newGuardedLibrary()
	routes := http.NewServeMux()
	routes.Handle("GET /socket.io/", handler)
	server := &Server{
		registry:     newRegistry(),
		dependencies: dependencies,
		library:      library,
		httpServer: &http.Server{
			Handler:        routes,
			ReadTimeout:    handshakeTimeout,
			WriteTimeout:   handshakeTimeout,
			MaxHeaderBytes: maxPacketBytes,
			ErrorLog:       slog.NewLogLogger(dependencies.Logger.Handler(), slog.LevelWarn),
		},
		eventSlots: semaphore.NewWeighted(maxConcurrentEvents),
	}
	library.Use(guardHandshake(server.handleHandshake))
	return server
}

// Serve accepts connections on listener until Shutdown.
func (s *Server) Serve(listener net.Listener) error {
	if err := s.httpServer.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
		return fmt.Errorf("serve sockets on %s: %w", listener.Addr(), err)
	}
	return nil
}

// Shutdown stops listening, waits for the events in progress and closes every socket.
func (s *Server) Shutdown(ctx context.Context) error {
	defer s.library.Engine().Close()
	return errors.Join(s.httpServer.Close(), s.eventSlots.Acquire(ctx, maxConcurrentEvents))
}
