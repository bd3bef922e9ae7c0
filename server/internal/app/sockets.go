package app

import (
	"context"
	"errors"
	"net"

	"threefold/server/internal/realtime"
)

func (a *App) serveSockets(ctx context.Context, listener net.Listener) error {
	server := realtime.NewServer(realtime.Dependencies{
		Authenticate: a.Services.Auth.Authenticate,
		Handlers:     realtime.NewHandlers(a.Services.Chats),
		Limiter:      a.Limiter,
		Now:          a.Services.Auth.Now,
		Logger:       a.Logger,
	})
	a.Bus.Subscribe(ctx, server)

	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()
	select {
	case err := <-serveResult:
		return err
	case <-ctx.Done():
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return errors.Join(server.Shutdown(shutdownCtx), <-serveResult)
	}
}
