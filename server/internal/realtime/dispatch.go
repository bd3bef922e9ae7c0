package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/zishang520/socket.io/v2/socket"

	"threefold/server/api"
	"threefold/server/internal/contract"
	"threefold/server/internal/problem"
	"threefold/server/internal/ratelimit"
)

// Handler answers one client event.
type Handler struct {
	RateLimit ratelimit.Rule
	// Call validates a decoded JSON payload and returns the acknowledgement.
	Call func(ctx context.Context, userID uuid.UUID, payload any) (any, error)
}

// newHandler adapts a service method whose request has the contract schema schemaName.
func newHandler[Request, Result any](
	schemaName string,
	rateLimit ratelimit.Rule,
	method func(ctx context.Context, userID uuid.UUID, request Request) (Result, error),
) Handler {
	return Handler{RateLimit: rateLimit, Call: func(ctx context.Context, userID uuid.UUID, payload any) (any, error) {
		var request Request
		if err := decodePayload(schemaName, payload, &request); err != nil {
			return nil, err
		}
		return method(ctx, userID, request)
	}}
}

func decodePayload(schemaName string, payload, request any) error {
	if err := contract.ValidatePayload(schemaName, payload); err != nil {
		return err
	}
	err := json.Unmarshal(lo.Must(json.Marshal(payload)), request)
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		return problem.NewInvalidInput(typeError.Field, "must fit the type %s", typeError.Type)
	}
	return err
}

// handleEvent takes the event's name, its payload and, if the client asked for one, an acknowledgement
// function.
func (s *Server) handleEvent(sender *session, arguments []any) {
	acknowledge, hasAcknowledgement := arguments[len(arguments)-1].(socket.Ack)
	if hasAcknowledgement {
		arguments = arguments[:len(arguments)-1]
	}
	name, _ := arguments[0].(string)
	payload := lo.NthOrEmpty(arguments, 1)

	var reply any
	refusal := s.runOperation(name, func(ctx context.Context) (err error) {
		reply, err = s.callHandler(ctx, sender, name, payload)
		return err
	})
	if refusal != nil {
		reply = api.SocketError{Error: *refusal}
	}
	if hasAcknowledgement {
		// An acknowledgement follows every event that was emitted before it.
		sender.flushPackets()
		acknowledge([]any{reply}, nil)
	}
}

func (s *Server) callHandler(ctx context.Context, sender *session, name string, payload any) (any, error) {
	handler, ok := s.dependencies.Handlers[name]
	if !ok {
		return nil, problem.NewNotFound("the event name is not in ClientEvents")
	}

	defer sender.pendingEventCount.Add(-1)
	if sender.pendingEventCount.Add(1) > maxConcurrentEventsPerSocket {
		return nil, problem.NewRateLimited(time.Second, "a socket may have %d unacknowledged events", maxConcurrentEventsPerSocket)
	}
	if err := s.dependencies.Limiter.CountRequest(ctx, name, sender.caller.UserID.String(), handler.RateLimit); err != nil {
		return nil, err
	}
	if !s.eventSlots.TryAcquire(1) {
		return nil, problem.NewUnavailable(nil, "the server is overloaded or shutting down")
	}
	defer s.eventSlots.Release(1)
	return handler.Call(ctx, sender.caller.UserID, payload)
}

// runOperation runs operation with a deadline and returns what the client is told about its failure.
func (s *Server) runOperation(name string, operation func(ctx context.Context) error) *api.Problem {
	ctx, cancel := context.WithTimeout(context.Background(), eventTimeout)
	defer cancel()
	err := recoverPanic(func() error { return operation(ctx) })
	if err == nil {
		return nil
	}
	refusal := problem.FromError(err)
	if refusal.Status >= http.StatusInternalServerError {
		s.dependencies.Logger.Error("socket operation failed", "operation", name, "status", refusal.Status, "error", err)
	}
	return &refusal
}

// recoverPanic is needed because the library recovers nothing in the goroutines that it starts.
func recoverPanic(operation func() error) (err error) {
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
		}
	}()
	return operation()
}
