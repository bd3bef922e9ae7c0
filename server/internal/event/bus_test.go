package event_test

import (
	"cmp"
	"log/slog"
	"net"
	"os"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"threefold/server/internal/apitest/tcpproxy"
	"threefold/server/internal/encryption"
	"threefold/server/internal/event"
)

// Longer than the timeout of heartbeats.
const receiveTimeout = 40 * time.Second

var keyring = lo.Must(encryption.ParseKeyring("test:" + encryption.GenerateKey()))

type fakeSockets struct {
	events          chan event.Encoded
	closedSignInIDs chan []uuid.UUID
	closeAllCalls   chan struct{}
}

func (s *fakeSockets) Emit(events ...event.Encoded) {
	for _, encoded := range events {
		s.events <- encoded
	}
}

func (s *fakeSockets) CloseSignIns(signInIDs []uuid.UUID) { s.closedSignInIDs <- signInIDs }
func (s *fakeSockets) CloseAll()                          { s.closeAllCalls <- struct{}{} }

func parseRedisOptions() *redis.Options {
	options := lo.Must(redis.ParseURL(cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379")))
	options.ContextTimeoutEnabled = true
	return options
}

var redisAddress = parseRedisOptions().Addr

func connectRedis(t *testing.T, address string) *redis.Client {
	options := parseRedisOptions()
	options.Addr = address
	client := redis.NewClient(options)
	t.Cleanup(func() { _ = client.Close() })
	return client
}

func createBus(t *testing.T, keyPrefix, address string) *event.Bus {
	return event.NewBus(connectRedis(t, address), keyPrefix, keyring, slog.New(slog.DiscardHandler))
}

func startProcess(t *testing.T, keyPrefix, address string) (*event.Bus, *fakeSockets) {
	sockets := &fakeSockets{make(chan event.Encoded, 10_000), make(chan []uuid.UUID, 10), make(chan struct{}, 10)}
	bus := createBus(t, keyPrefix, address)
	bus.Subscribe(t.Context(), sockets)
	t.Cleanup(bus.Close)
	return bus, sockets
}

func startRedisProxy(t *testing.T) *tcpproxy.Proxy {
	proxy, err := tcpproxy.Start(redisAddress)
	require.NoError(t, err)
	t.Cleanup(proxy.Close)
	return proxy
}

func receiveValue[Value any](t *testing.T, values <-chan Value) (value Value) {
	t.Helper()
	select {
	case value = <-values:
	case <-time.After(receiveTimeout):
		t.Fatalf("no value within receiveTimeout=%s", receiveTimeout)
	}
	return value
}

func buildEvent(payload any) event.Event {
	return event.Event{Name: event.ChatMessage, UserIDs: []uuid.UUID{uuid.New()}, Payload: payload}
}

func TestEventsReachEveryProcessOnceAndInOrder(t *testing.T) {
	t.Parallel()
	keyPrefix := uuid.NewString()
	bus, localSockets := startProcess(t, keyPrefix, redisAddress)
	otherBus, remoteSockets := startProcess(t, keyPrefix, redisAddress)

	for index := range 200 {
		bus.Publish(t.Context(), buildEvent(index))
	}

	for index := range 200 {
		require.JSONEq(t, strconv.Itoa(index), string(receiveValue(t, localSockets.events).Payload))
		require.JSONEq(t, strconv.Itoa(index), string(receiveValue(t, remoteSockets.events).Payload))
	}
	otherBus.Publish(t.Context(), buildEvent("last"))
	assert.JSONEq(t, `"last"`, string(receiveValue(t, localSockets.events).Payload))
}

func TestCloseSocketsReachesEveryProcess(t *testing.T) {
	t.Parallel()
	keyPrefix, signInID := uuid.NewString(), uuid.New()
	bus, localSockets := startProcess(t, keyPrefix, redisAddress)
	_, remoteSockets := startProcess(t, keyPrefix, redisAddress)

	bus.CloseSockets(t.Context(), signInID)

	assert.Equal(t, []uuid.UUID{signInID}, receiveValue(t, localSockets.closedSignInIDs))
	assert.Equal(t, []uuid.UUID{signInID}, receiveValue(t, remoteSockets.closedSignInIDs))
}

func TestCloseFlushesEventsOfProcessWithoutSockets(t *testing.T) {
	t.Parallel()
	keyPrefix := uuid.NewString()
	_, sockets := startProcess(t, keyPrefix, redisAddress)
	commandBus := createBus(t, keyPrefix, redisAddress)

	commandBus.Publish(t.Context(), buildEvent("flushed"))
	commandBus.Close()

	assert.JSONEq(t, `"flushed"`, string(receiveValue(t, sockets.events).Payload))
}

func TestRedisReceivesOnlyCiphertext(t *testing.T) {
	t.Parallel()
	keyPrefix := uuid.NewString()
	subscription := connectRedis(t, redisAddress).Subscribe(t.Context(), keyPrefix+":events")
	_, err := subscription.Receive(t.Context())
	require.NoError(t, err)
	bus := createBus(t, keyPrefix, redisAddress)
	published := buildEvent("plaintext marker")

	bus.Publish(t.Context(), published)
	bus.Close()

	ciphertext := receiveValue(t, subscription.Channel()).Payload
	assert.NotContains(t, ciphertext, "plaintext marker")
	assert.NotContains(t, ciphertext, published.UserIDs[0].String())
}

func TestLocalSocketsAreServedWhileRedisHangs(t *testing.T) {
	t.Parallel()
	unresponsiveRedis, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer func() { _ = unresponsiveRedis.Close() }()
	bus, sockets := startProcess(t, uuid.NewString(), unresponsiveRedis.Addr().String())

	for index := range 10_000 {
		bus.Publish(t.Context(), buildEvent(index))
	}

	assert.Len(t, sockets.events, 10_000)
}

func TestSocketsCloseWhenInterruptedSubscriptionResumes(t *testing.T) {
	t.Parallel()
	keyPrefix, proxy := uuid.NewString(), startRedisProxy(t)
	bus, _ := startProcess(t, keyPrefix, redisAddress)
	_, remoteSockets := startProcess(t, keyPrefix, proxy.Address())

	proxy.Disable()
	proxy.Enable()

	receiveValue(t, remoteSockets.closeAllCalls)
	bus.Publish(t.Context(), buildEvent("after the outage"))
	assert.JSONEq(t, `"after the outage"`, string(receiveValue(t, remoteSockets.events).Payload))
}

type logLines chan string

func (lines logLines) Write(line []byte) (int, error) {
	lines <- string(line)
	return len(line), nil
}

func TestSocketsCloseWhenAnotherProcessCouldNotPublish(t *testing.T) {
	t.Parallel()
	keyPrefix, proxy, lines := uuid.NewString(), startRedisProxy(t), make(logLines, 10)
	_, remoteSockets := startProcess(t, keyPrefix, redisAddress)
	bus := event.NewBus(connectRedis(t, proxy.Address()), keyPrefix, keyring, slog.New(slog.NewTextHandler(lines, nil)))
	t.Cleanup(bus.Close)

	proxy.Disable()
	bus.Publish(t.Context(), buildEvent("lost"))
	require.Contains(t, receiveValue(t, lines), "events do not reach other processes")
	proxy.Enable()

	receiveValue(t, remoteSockets.closeAllCalls)
	assert.Empty(t, remoteSockets.events)
}

func TestSubscriptionThatHangsIsReplaced(t *testing.T) {
	t.Parallel()
	keyPrefix, proxy := uuid.NewString(), startRedisProxy(t)
	bus, _ := startProcess(t, keyPrefix, redisAddress)
	_, sockets := startProcess(t, keyPrefix, proxy.Address())

	proxy.Stall()
	proxy.Enable()

	// The sockets close at the timeout, and again when the new subscription is confirmed.
	receiveValue(t, sockets.closeAllCalls)
	receiveValue(t, sockets.closeAllCalls)
	bus.Publish(t.Context(), buildEvent("resumed"))
	assert.JSONEq(t, `"resumed"`, string(receiveValue(t, sockets.events).Payload))
}
