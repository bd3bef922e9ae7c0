// Package socketclient speaks the client side of Socket.IO over a plain WebSocket, for tests and the
// benchmark. It neither reconnects nor decodes payloads.
package socketclient

import (
	"bytes"
	"context"
	"crypto/tls"
	"encoding/json"
	"errors"
	"fmt"
	"strconv"
	"sync"
	"sync/atomic"

	"github.com/gorilla/websocket"

	"threefold/server/api"
	"threefold/server/internal/problem"
)

// HandshakePath follows the server's ws:// or wss:// origin.
const HandshakePath = "/socket.io/?EIO=4&transport=websocket"

// A frame starts with an Engine.IO packet type. Type 4 is followed by a Socket.IO packet type.
const (
	pingFrame          = "2"
	pongFrame          = "3"
	connectPrefix      = "40"
	eventPrefix        = "42"
	ackPrefix          = "43"
	connectErrorPrefix = "44"
)

// ErrClosed is returned when the connection closes before the server answers.
var ErrClosed = errors.New("the socket is closed")

// Options configure Connect.
type Options struct {
	// Origin is a URL such as ws://127.0.0.1:4001.
	Origin      string
	AccessToken string
	TLSConfig   *tls.Config
	// OnEvent receives server events in order. The client reads nothing while it runs. Optional.
	OnEvent func(name string, payload json.RawMessage)
}

// Client is one authenticated socket. Its methods are safe for concurrent use.
type Client struct {
	connection *websocket.Conn
	onEvent    func(name string, payload json.RawMessage)
	writeMutex sync.Mutex
	lastAckID  atomic.Int64
	// pendingAcks maps a decimal acknowledgement id to a chan json.RawMessage.
	pendingAcks     sync.Map
	handshakeResult chan error
	done            chan struct{}
}

// Connect completes the handshake. A refusal is a *problem.Error.
func Connect(ctx context.Context, options Options) (*Client, error) {
	dialer := websocket.Dialer{TLSClientConfig: options.TLSConfig}
	connection, response, err := dialer.DialContext(ctx, options.Origin+HandshakePath, nil)
	if err != nil {
		return nil, fmt.Errorf("dial origin=%s: %w", options.Origin, err)
	}
	_ = response.Body.Close()
	client := &Client{
		connection:      connection,
		onEvent:         options.OnEvent,
		handshakeResult: make(chan error, 1),
		done:            make(chan struct{}),
	}
	go client.readFrames()
	if err := client.authenticate(ctx, options.AccessToken); err != nil {
		client.Close()
		return nil, err
	}
	return client, nil
}

func (c *Client) authenticate(ctx context.Context, accessToken string) error {
	if err := c.writePacket(connectPrefix, map[string]string{"token": accessToken}); err != nil {
		return err
	}
	refusal, err := awaitReply(ctx, c, c.handshakeResult)
	return errors.Join(refusal, err)
}

// Emit sends an event and returns its acknowledgement. A refusal is a *problem.Error.
func (c *Client) Emit(ctx context.Context, name string, payload any) (json.RawMessage, error) {
	ackID := strconv.FormatInt(c.lastAckID.Add(1), 10)
	replies := make(chan json.RawMessage, 1)
	c.pendingAcks.Store(ackID, replies)
	defer c.pendingAcks.Delete(ackID)

	if err := c.writePacket(eventPrefix+ackID, []any{name, payload}); err != nil {
		return nil, err
	}
	reply, err := awaitReply(ctx, c, replies)
	if err != nil || !bytes.HasPrefix(reply, []byte(`{"error":`)) {
		return reply, err
	}
	var refusal api.SocketError
	if err := json.Unmarshal(reply, &refusal); err != nil {
		return nil, fmt.Errorf("decode acknowledgement of event=%s: %w", name, err)
	}
	return nil, &problem.Error{Problem: refusal.Error}
}

// WriteFrame sends one text frame unchanged.
func (c *Client) WriteFrame(frame string) error {
	c.writeMutex.Lock()
	defer c.writeMutex.Unlock()
	if err := c.connection.WriteMessage(websocket.TextMessage, []byte(frame)); err != nil {
		return errors.Join(ErrClosed, err)
	}
	return nil
}

// Done is closed once the connection has closed and OnEvent has received every event.
func (c *Client) Done() <-chan struct{} {
	return c.done
}

// Close drops the connection without a closing handshake, as a lost network does.
func (c *Client) Close() {
	_ = c.connection.Close()
}

func (c *Client) writePacket(prefix string, data any) error {
	encoded, err := json.Marshal(data)
	if err != nil {
		return fmt.Errorf("encode packet prefix=%s: %w", prefix, err)
	}
	return c.WriteFrame(prefix + string(encoded))
}

func awaitReply[Reply any](ctx context.Context, client *Client, replies chan Reply) (reply Reply, err error) {
	select {
	case reply = <-replies:
		return reply, nil
	case <-client.done:
		if len(replies) > 0 {
			return <-replies, nil
		}
		return reply, ErrClosed
	case <-ctx.Done():
		return reply, ctx.Err()
	}
}

func (c *Client) readFrames() {
	defer close(c.done)
	defer c.Close()
	for {
		_, frame, err := c.connection.ReadMessage()
		if err != nil {
			return
		}
		c.handleFrame(frame)
	}
}

// handleFrame splits frames without parsing their JSON, so that a client costs less than the server.
func (c *Client) handleFrame(frame []byte) {
	prefixLength := min(len(frame), len(eventPrefix))
	body := bytes.TrimSuffix(frame[prefixLength:], []byte("]"))
	switch string(frame[:prefixLength]) {
	case pingFrame:
		_ = c.WriteFrame(pongFrame)
	case connectPrefix:
		c.handshakeResult <- nil
	case connectErrorPrefix:
		var refusal struct{ Data api.Problem }
		err := json.Unmarshal(body, &refusal)
		c.handshakeResult <- errors.Join(&problem.Error{Problem: refusal.Data}, err)
	case eventPrefix:
		if name, payload, _ := bytes.Cut(body, []byte(`",`)); c.onEvent != nil {
			c.onEvent(string(bytes.TrimPrefix(name, []byte(`["`))), payload)
		}
	case ackPrefix:
		ackID, reply, _ := bytes.Cut(body, []byte("["))
		if replies, ok := c.pendingAcks.LoadAndDelete(string(ackID)); ok {
			replies.(chan json.RawMessage) <- reply
		}
	}
}
