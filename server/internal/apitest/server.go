// Package apitest runs the whole server for a test, on its own database, Redis keys and ports, and
// validates every response against the contract.
package apitest

import (
	"context"
	"crypto/rand"
	"io"
	"log/slog"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"threefold/server/dev/localenv"
	"threefold/server/dev/standin"
	"threefold/server/internal/app"
	"threefold/server/internal/config"
	"threefold/server/internal/storage"
)

// Server is one running server process. The embedded App gives its DB, Redis and Services.
type Server struct {
	*app.App
	URL           string
	SocketAddress string
	HTTPClient    *http.Client
	Clock         *Clock
	Mailer        *standin.FakeMailer
	Store         storage.Store
	Log           *LogBuffer
	// Stop shuts the process down. It runs by itself when the test ends.
	Stop func()

	t testing.TB
}

// Option changes a server's settings or dependencies before it starts.
type Option func(*config.Config, *app.Dependencies)

// NewServer starts a server on empty storage.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	settings, err := config.Parse(localenv.ReadVariables())
	require.NoError(t, err)
	settings.DatabaseURL = createDatabase(t)
	settings.DatabasePoolSize = 4
	settings.RedisPrefix = "threefold_test_" + rand.Text()
	settings.MediaDirectory = t.TempDir()
	settings.HTTPAddress = "127.0.0.1:0"
	settings.SocketAddress = "127.0.0.1:0"
	t.Cleanup(func() {
		assert.NoError(t, localenv.DeleteRedisKeys(context.Background(), settings.RedisURL, settings.RedisPrefix))
	})

	server := &Server{t: t, Clock: newClock(), Mailer: &standin.FakeMailer{Output: io.Discard}, Log: &LogBuffer{}}
	server.Store, err = storage.NewDisk(settings.MediaDirectory)
	require.NoError(t, err)
	t.Cleanup(server.printErrorsIfFailed)
	server.start(settings, options)
	return server
}

// StartPeer starts another server process on the same storage, clock and stand-ins.
func (s *Server) StartPeer(options ...Option) *Server {
	peer := *s
	peer.start(s.Config, options)
	return &peer
}

func (s *Server) start(settings config.Config, options []Option) {
	dependencies := app.Dependencies{
		Mailer: s.Mailer,
		Store:  s.Store,
		Model:  &standin.FakeModel{},
		Now:    s.Clock.Now,
		Logger: slog.New(slog.NewTextHandler(s.Log, nil)),
	}
	for _, option := range options {
		option(&settings, &dependencies)
	}
	application, err := app.New(settings, dependencies)
	require.NoError(s.t, err)
	listeners, err := application.Listen()
	require.NoError(s.t, err)

	ctx, cancel := context.WithCancel(context.Background())
	serveResult := make(chan error, 1)
	go func() { serveResult <- application.Serve(ctx, listeners) }()

	s.App = application
	s.URL = "http://" + listeners.HTTP.Addr().String()
	s.SocketAddress = listeners.Socket.Addr().String()
	s.HTTPClient = &http.Client{Transport: &http.Transport{}}
	s.Stop = sync.OnceFunc(func() {
		s.HTTPClient.CloseIdleConnections()
		cancel()
		assert.NoError(s.t, <-serveResult)
		assert.NoError(s.t, application.Close())
	})
	s.t.Cleanup(s.Stop)
}

func (s *Server) printErrorsIfFailed() {
	if !s.t.Failed() {
		return
	}
	for line := range strings.Lines(s.Log.String()) {
		if !strings.Contains(line, "level=INFO") {
			s.t.Log(line)
		}
	}
}
