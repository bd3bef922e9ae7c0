package realtime

import (
	"cmp"
	"context"
	"encoding/json"
	"log/slog"
	"net"
	"os"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/redis/go-redis/v9"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/apitest/socketclient"
	"threefold/server/internal/auth"
	"threefold/server/internal/problem"
	"threefold/server/internal/ratelimit"
	"threefold/server/internal/redisclient"
)

const (
	waitTimeout  = 20 * time.Second
	pollInterval = 10 * time.Millisecond
	echoEvent    = "test:echo"
)

var highRateLimit = ratelimit.Rule{MaxCount: 1_000_000, Window: time.Minute}

// transportFixture is a Server without a database. Its access tokens are user ids.
type transportFixture struct {
	*Server
	t        testing.TB
	listener *countingListener
}

func authenticateUserID(_ context.Context, accessToken string) (auth.Caller, error) {
	userID, err := uuid.Parse(accessToken)
	if err != nil {
		return auth.Caller{}, problem.NewUnauthenticated("the access token is invalid")
	}
	return auth.Caller{UserID: userID, SignInID: userID, HasProfile: true, ExpiresAt: time.Now().Add(time.Hour)}, nil
}

func echoRequest(_ context.Context, _ uuid.UUID, request api.ChatReadRequest) (api.ChatReadRequest, error) {
	return request, nil
}

func startTransport(t testing.TB, overrides ...func(*Dependencies)) *transportFixture {
	logger := slog.New(slog.DiscardHandler)
	redisClient := redis.NewClient(lo.Must(redis.ParseURL(cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379"))))
	dependencies := Dependencies{
		Authenticate: authenticateUserID,
		Handlers:     map[string]Handler{echoEvent: newHandler("ChatReadRequest", highRateLimit, echoRequest)},
		Limiter:      &ratelimit.Limiter{Redis: redisclient.Wrap(redisClient), KeyPrefix: uuid.NewString(), Logger: logger},
		Now:          time.Now,
		Logger:       logger,
	}
	for _, override := range overrides {
		override(&dependencies)
	}
	fixture := &transportFixture{NewServer(dependencies), t, &countingListener{Listener: lo.Must(net.Listen("tcp", "127.0.0.1:0"))}}
	serveResult := lo.Async(func() error { return fixture.Serve(fixture.listener) })
	t.Cleanup(func() {
		assert.NoError(t, fixture.Shutdown(context.Background()))
		assert.NoError(t, <-serveResult)
		assert.NoError(t, redisClient.Close())
	})
	return fixture
}

func (f *transportFixture) getOrigin() string {
	return "ws://" + f.listener.Addr().String()
}

func (f *transportFixture) tryConnect(accessToken string, onEvent func(string, json.RawMessage)) (*socketclient.Client, error) {
	client, err := socketclient.Connect(f.t.Context(), socketclient.Options{Origin: f.getOrigin(), AccessToken: accessToken, OnEvent: onEvent})
	if err == nil {
		f.t.Cleanup(client.Close)
	}
	return client, err
}

func (f *transportFixture) connectUser(userID uuid.UUID, onEvent func(string, json.RawMessage)) *socketclient.Client {
	client, err := f.tryConnect(userID.String(), onEvent)
	require.NoError(f.t, err)
	return client
}

// dialWebSocket opens a connection that has sent no Socket.IO packet.
func (f *transportFixture) dialWebSocket(t testing.TB) *websocket.Conn {
	connection, response, err := new(websocket.Dialer).Dial(f.getOrigin()+socketclient.HandshakePath, nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	t.Cleanup(func() { _ = connection.Close() })
	return connection
}

func (f *transportFixture) waitUntilNoSocketStateRemains() {
	require.EventuallyWithT(f.t, func(t *assert.CollectT) {
		f.mutex.RLock()
		defer f.mutex.RUnlock()
		assert.Zero(t, len(f.byUser)+len(f.bySignIn), "sessions")
		assert.Zero(t, f.listener.openCount.Load(), "descriptors")
		assert.Zero(t, f.library.Engine().Clients().Len(), "engine clients")
		assert.Zero(t, f.library.Sockets().Sockets().Len(), "namespace sockets")
		assert.Zero(t, f.library.Sockets().Adapter().Sids().Len(), "adapter entries")
	}, waitTimeout, pollInterval)
}

func emitEcho(t testing.TB, client *socketclient.Client) error {
	ctx, cancel := context.WithTimeout(t.Context(), waitTimeout)
	defer cancel()
	_, err := client.Emit(ctx, echoEvent, api.ChatReadRequest{ChatID: uuid.New()})
	return err
}

func formatConnectFrame(userID uuid.UUID) []byte {
	return []byte(`40{"token":"` + userID.String() + `"}`)
}

func waitUntilClosed(t testing.TB, client *socketclient.Client) {
	t.Helper()
	select {
	case <-client.Done():
	case <-time.After(waitTimeout):
		t.Fatalf("the socket is still open after waitTimeout=%s", waitTimeout)
	}
}

func requireProblem(t testing.TB, err error, expectedCode api.ProblemCode) api.Problem {
	t.Helper()
	var refusal *problem.Error
	require.ErrorAs(t, err, &refusal)
	require.Equal(t, expectedCode, refusal.Code, refusal.Detail)
	return refusal.Problem
}

// countingListener counts the accepted connections that the server has not closed.
type countingListener struct {
	net.Listener
	openCount atomic.Int64
}

func (l *countingListener) Accept() (net.Conn, error) {
	connection, err := l.Listener.Accept()
	if err != nil {
		return nil, err
	}
	l.openCount.Add(1)
	return &countedConnection{connection, sync.OnceFunc(func() { l.openCount.Add(-1) })}, nil
}

type countedConnection struct {
	net.Conn
	recordClose func()
}

func (c *countedConnection) Close() error {
	c.recordClose()
	return c.Conn.Close()
}
