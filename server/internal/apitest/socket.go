package apitest

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest/socketclient"
	"threefold/server/internal/contract"
	"threefold/server/internal/event"
	"threefold/server/internal/problem"
)

const (
	socketTimeout      = 30 * time.Second
	socketPollInterval = 5 * time.Millisecond
)

// Socket is a device's open socket. It records server events and validates them against the contract.
type Socket struct {
	*socketclient.Client

	t        testing.TB
	mutex    sync.Mutex
	payloads map[event.Name][]json.RawMessage
}

// OpenSocket connects a socket that closes when the test ends.
func (c *Client) OpenSocket() *Socket {
	socket, err := c.TryOpenSocket()
	require.NoError(c.Server.t, err)
	return socket
}

// TryOpenSocket is OpenSocket for a handshake that may be refused.
func (c *Client) TryOpenSocket() (socket *Socket, err error) {
	socket = &Socket{t: c.Server.t, payloads: map[event.Name][]json.RawMessage{}}
	socket.Client, err = socketclient.Connect(socket.t.Context(), socketclient.Options{
		Origin:      lo.Ternary(c.Server.Config.HasTLS(), "wss://", "ws://") + c.Server.SocketAddress,
		AccessToken: c.Tokens.AccessToken,
		TLSConfig:   c.Server.HTTPClient.Transport.(*http.Transport).TLSClientConfig,
		OnEvent:     socket.recordEvent,
	})
	if err != nil {
		return nil, err
	}
	socket.t.Cleanup(func() {
		socket.Close()
		<-socket.Done()
	})
	return socket, nil
}

func (s *Socket) recordEvent(name string, payload json.RawMessage) {
	schema := contract.LoadDocument().Components.Schemas["ServerEvents"].Value.Properties[name].Value
	assert.NoError(s.t, schema.VisitJSON(decodePayload[any](s.t, payload)), "event=%s", name)

	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.payloads[event.Name(name)] = append(s.payloads[event.Name(name)], payload)
}

func (s *Socket) listPayloads(name event.Name) []json.RawMessage {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.payloads[name])
}

func decodePayload[Payload any](t testing.TB, encoded json.RawMessage) (payload Payload) {
	assert.NoError(t, json.Unmarshal(encoded, &payload))
	return payload
}

// ListEvents returns every event that the server has queued on the socket so far, so an empty result
// proves that a completed request emitted none. Events of jobs and other processes need WaitForEvents.
func ListEvents[Payload any](socket *Socket, name event.Name) []Payload {
	socket.t.Helper()
	// An acknowledgement is queued behind the earlier events.
	socket.RequireRefusal("test:flush", nil, api.ProblemCodeNotFound)
	return lo.Map(socket.listPayloads(name), func(payload json.RawMessage, _ int) Payload {
		return decodePayload[Payload](socket.t, payload)
	})
}

// WaitForEvents returns the socket's events of one name once it has received at least minCount.
func WaitForEvents[Payload any](socket *Socket, name event.Name, minCount int) []Payload {
	socket.t.Helper()
	require.Eventually(socket.t, func() bool { return len(socket.listPayloads(name)) >= minCount },
		socketTimeout, socketPollInterval, "event=%s minCount=%d", name, minCount)
	return ListEvents[Payload](socket, name)
}

// WaitUntilClosed fails the test unless the server closes the socket.
func (s *Socket) WaitUntilClosed() {
	s.t.Helper()
	select {
	case <-s.Done():
	case <-time.After(socketTimeout):
		s.t.Fatalf("the socket is still open after socketTimeout=%s", socketTimeout)
	}
}

// RequireRefusal emits an event and fails the test unless it is refused with expectedCode.
func (s *Socket) RequireRefusal(name string, payload any, expectedCode api.ProblemCode) api.Problem {
	s.t.Helper()
	_, err := s.emitWithTimeout(name, payload)
	refusal, ok := errors.AsType[*problem.Error](err)
	require.True(s.t, ok, "event=%s was not refused: err=%v", name, err)
	require.Equal(s.t, expectedCode, refusal.Code, refusal.Detail)
	return refusal.Problem
}

func (s *Socket) emitWithTimeout(name string, payload any) (json.RawMessage, error) {
	ctx, cancel := context.WithTimeout(s.t.Context(), socketTimeout)
	defer cancel()
	return s.Emit(ctx, name, payload)
}

func requireAcknowledgement[Result any](socket *Socket, name string, payload any, schemaName string) Result {
	socket.t.Helper()
	reply, err := socket.emitWithTimeout(name, payload)
	require.NoError(socket.t, err)
	require.NoError(socket.t, contract.ValidatePayload(schemaName, decodePayload[any](socket.t, reply)))
	return decodePayload[Result](socket.t, reply)
}

// JoinChat emits chat:join.
func (s *Socket) JoinChat(chatID uuid.UUID) api.Chat {
	return requireAcknowledgement[api.Chat](s, "chat:join", api.ChatJoinRequest{ChatID: chatID}, "Chat")
}

// SendMessage emits chat:send.
func (s *Socket) SendMessage(request api.ChatSendRequest) api.Message {
	return requireAcknowledgement[api.Message](s, "chat:send", request, "Message")
}

// SendText sends a text message with a new client id.
func (s *Socket) SendText(chatID uuid.UUID, text string) api.Message {
	return s.SendMessage(BuildTextMessage(chatID, text))
}

// MarkChatRead emits chat:read.
func (s *Socket) MarkChatRead(chatID uuid.UUID, sequenceNumber int64) api.ChatUnreadEvent {
	request := api.ChatReadRequest{ChatID: chatID, SequenceNumber: sequenceNumber}
	return requireAcknowledgement[api.ChatUnreadEvent](s, "chat:read", request, "ChatUnreadEvent")
}

// BuildTextMessage returns a chat:send payload with a new client id.
func BuildTextMessage(chatID uuid.UUID, text string) api.ChatSendRequest {
	return api.ChatSendRequest{ChatID: chatID, ClientID: uuid.New(), Text: &text}
}

// OpenConversation returns the id of the user's chat with peer.
func (c *Client) OpenConversation(peer *Client) uuid.UUID {
	return Decode[api.Conversation](c.Post("/conversations", api.OpenConversationRequest{UserID: peer.ID})).ChatID
}
