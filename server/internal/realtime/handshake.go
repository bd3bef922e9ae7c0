package realtime

import (
	"context"
	"net/http"
	"time"

	"github.com/zishang520/socket.io/v2/socket"

	"threefold/server/api"
	"threefold/server/internal/problem"
)

// handleHandshake refuses with a Problem as the error's data, so that the client can tell a bad
// token from a failed dependency.
func (s *Server) handleHandshake(client *socket.Socket) *socket.ExtendedError {
	refusal := s.runOperation("handshake", func(ctx context.Context) error { return s.openSession(ctx, client) })
	if refusal != nil {
		return socket.NewExtendedError(string(refusal.Code), refusal)
	}
	return nil
}

func (s *Server) openSession(ctx context.Context, client *socket.Socket) error {
	credentials, _ := client.Handshake().Auth.(map[string]any)
	accessToken, _ := credentials["token"].(string)
	caller, err := s.dependencies.Authenticate(ctx, accessToken)
	if err != nil {
		return err
	}
	if !caller.HasProfile {
		return problem.New(http.StatusForbidden, api.ProblemCodeProfileRequired, "a socket requires a profile")
	}

	opened := &session{caller: caller, connection: client.Conn()}
	if err := s.addSession(opened); err != nil {
		return err
	}
	// A revocation between the first check and addSession found no socket to close.
	if _, err := s.dependencies.Authenticate(ctx, accessToken); err != nil {
		s.removeSession(opened)
		return err
	}

	expiryTimer := time.AfterFunc(caller.ExpiresAt.Sub(s.dependencies.Now()), func() { s.closeSession(opened) })
	runOnClose(opened.connection, func() {
		expiryTimer.Stop()
		s.removeSession(opened)
	})
	client.OnAny(func(arguments ...any) { s.handleEvent(opened, arguments) })
	return nil
}
