package app

import (
	"context"
	"net"
	"time"

	"golang.org/x/sync/errgroup"

	"threefold/server/internal/httpapi"
)

const shutdownTimeout = 20 * time.Second

// Serve runs the server until ctx ends or one of its parts fails, then lets work in progress finish.
func (a *App) Serve(ctx context.Context, listeners Listeners) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.serveHTTP(ctx, listeners.HTTP) })
	group.Go(func() error { return a.serveSockets(ctx, listeners.Socket) })
	group.Go(func() error { return a.runJobs(ctx) })
	return group.Wait()
}

func (a *App) serveHTTP(ctx context.Context, listener net.Listener) error {
	server := httpapi.NewServer(a.Services, httpapi.Options{
		Limiter:        a.Limiter,
		Logger:         a.Logger,
		TrustedProxies: a.Config.TrustedProxies,
	})
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Listener(listener) }()
	select {
	case err := <-serveResult:
		return err
	case <-ctx.Done():
		// Shutdown misses a listener that the goroutine has not started to serve yet.
		defer listener.Close()
		return server.ShutdownWithTimeout(shutdownTimeout)
	}
}
