package realtime

import (
	"context"
	"encoding/json"
	"strconv"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/auth"
	"threefold/server/internal/event"
	"threefold/server/internal/problem"
	"threefold/server/internal/ratelimit"
)

func withEchoMethod(rule ratelimit.Rule, method func(context.Context, uuid.UUID, api.ChatReadRequest) (api.ChatReadRequest, error)) func(*Dependencies) {
	return func(dependencies *Dependencies) {
		dependencies.Handlers[echoEvent] = newHandler("ChatReadRequest", rule, method)
	}
}

func TestHandshakeReportsFailedDependencyAsUnavailable(t *testing.T) {
	fixture := startTransport(t, func(dependencies *Dependencies) {
		dependencies.Authenticate = func(context.Context, string) (auth.Caller, error) {
			return auth.Caller{}, context.DeadlineExceeded
		}
	})

	_, err := fixture.tryConnect(uuid.NewString(), nil)

	requireProblem(t, err, api.ProblemCodeUnavailable)
}

func TestRevocationDuringHandshakeRefusesTheSocket(t *testing.T) {
	var isRevoked atomic.Bool
	fixture := startTransport(t, func(dependencies *Dependencies) {
		dependencies.Authenticate = func(ctx context.Context, accessToken string) (auth.Caller, error) {
			if isRevoked.Swap(true) {
				return auth.Caller{}, problem.NewUnauthenticated("the sign-in is revoked")
			}
			return authenticateUserID(ctx, accessToken)
		}
	})

	_, err := fixture.tryConnect(uuid.NewString(), nil)

	requireProblem(t, err, api.ProblemCodeUnauthenticated)
	fixture.waitUntilNoSocketStateRemains()
}

func TestTokenExpiryClosesTransportWithoutDisconnectPacket(t *testing.T) {
	fixture := startTransport(t, func(dependencies *Dependencies) {
		dependencies.Now = func() time.Time { return time.Now().Add(time.Hour - 200*time.Millisecond) }
	})
	connection := fixture.dialWebSocket(t)

	err := connection.WriteMessage(websocket.TextMessage, formatConnectFrame(uuid.New()))

	for frame := []byte(nil); err == nil; _, frame, err = connection.ReadMessage() {
		require.NotEqual(t, "41", string(frame))
	}
	assert.True(t, websocket.IsCloseError(err, websocket.CloseAbnormalClosure), err)
}

func TestSocketCountPerUserIsLimited(t *testing.T) {
	fixture, userID := startTransport(t), uuid.New()
	for range maxSocketsPerUser {
		fixture.connectUser(userID, nil)
	}

	_, err := fixture.tryConnect(userID.String(), nil)

	requireProblem(t, err, api.ProblemCodeLimitReached)
}

func TestEventWithoutRecipientsReachesNobody(t *testing.T) {
	fixture := startTransport(t)
	var eventCount atomic.Int64
	client := fixture.connectUser(uuid.New(), func(string, json.RawMessage) { eventCount.Add(1) })

	fixture.Emit(event.Encoded{Name: event.ChatMessage, Payload: []byte("{}")})

	require.NoError(t, emitEcho(t, client))
	assert.Zero(t, eventCount.Load())
}

func TestAcknowledgementFollowsEarlierEvents(t *testing.T) {
	fixture := startTransport(t)
	userID := uuid.New()
	var eventCount atomic.Int64
	client := fixture.connectUser(userID, func(string, json.RawMessage) { eventCount.Add(1) })
	// A flusher that counts as running is never started, so only the acknowledgement can flush.
	fixture.flusher.isRunning = true

	fixture.Emit(event.Encoded{Name: event.ChatMessage, UserIDs: []uuid.UUID{userID}, Payload: []byte("{}")})

	require.NoError(t, emitEcho(t, client))
	assert.EqualValues(t, 1, eventCount.Load())
}

func TestEventsArriveInOrderWithoutAnAcknowledgement(t *testing.T) {
	fixture := startTransport(t)
	userID := uuid.New()
	expectedPayloads := lo.Times(10*maxPendingPackets+1, strconv.Itoa)
	payloads := make(chan string, len(expectedPayloads))
	fixture.connectUser(userID, func(_ string, payload json.RawMessage) { payloads <- string(payload) })

	for _, payload := range expectedPayloads {
		fixture.Emit(event.Encoded{Name: event.ChatMessage, UserIDs: []uuid.UUID{userID}, Payload: []byte(payload)})
	}

	receivedPayloads, _, _, _ := lo.BufferWithTimeout(payloads, len(expectedPayloads), waitTimeout)
	assert.Equal(t, expectedPayloads, receivedPayloads)
}

func TestUnknownEventIsRefused(t *testing.T) {
	client := startTransport(t).connectUser(uuid.New(), nil)

	_, err := client.Emit(t.Context(), "chat:unknown", nil)

	requireProblem(t, err, api.ProblemCodeNotFound)
}

func TestInvalidPayloadIsRefusedWithItsField(t *testing.T) {
	client := startTransport(t).connectUser(uuid.New(), nil)
	for name, testCase := range map[string]struct {
		payload       any
		expectedField string
	}{
		"null":             {nil, "body"},
		"string":           {"text", "body"},
		"malformed id":     {map[string]any{"chatId": "7", "sequenceNumber": 1}, "chatId"},
		"negative number":  {map[string]any{"chatId": uuid.New(), "sequenceNumber": -1}, "sequenceNumber"},
		"integer overflow": {map[string]any{"chatId": uuid.New(), "sequenceNumber": 1e30}, "sequenceNumber"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := client.Emit(t.Context(), echoEvent, testCase.payload)

			assert.Equal(t, testCase.expectedField, *requireProblem(t, err, api.ProblemCodeInvalidInput).Field)
		})
	}
}

func TestRateLimitCountsAcrossSocketsOfOneUser(t *testing.T) {
	fixture, userID := startTransport(t, withEchoMethod(ratelimit.Rule{MaxCount: 1, Window: time.Minute}, echoRequest)), uuid.New()
	require.NoError(t, emitEcho(t, fixture.connectUser(userID, nil)))

	err := emitEcho(t, fixture.connectUser(userID, nil))

	assert.Positive(t, *requireProblem(t, err, api.ProblemCodeRateLimited).RetryAfterSec)
	require.NoError(t, emitEcho(t, fixture.connectUser(uuid.New(), nil)))
}

func TestUnacknowledgedEventsPerSocketAreLimited(t *testing.T) {
	fixture := startTransport(t, withEchoMethod(highRateLimit, func(_ context.Context, _ uuid.UUID, request api.ChatReadRequest) (api.ChatReadRequest, error) {
		<-t.Context().Done()
		return request, nil
	}))
	client := fixture.connectUser(uuid.New(), nil)
	results := make(chan error, maxConcurrentEventsPerSocket+1)

	for range cap(results) {
		go func() { results <- emitEcho(t, client) }()
	}

	requireProblem(t, <-results, api.ProblemCodeRateLimited)
}

func TestPanicInHandlerIsAnsweredAsInternalError(t *testing.T) {
	fixture := startTransport(t, withEchoMethod(highRateLimit, func(context.Context, uuid.UUID, api.ChatReadRequest) (api.ChatReadRequest, error) {
		panic("handler defect")
	}))

	err := emitEcho(t, fixture.connectUser(uuid.New(), nil))

	assert.NotContains(t, requireProblem(t, err, api.ProblemCodeInternalError).Detail, "handler defect")
}

func TestCloseAllClosesEverySocket(t *testing.T) {
	fixture := startTransport(t)
	for range 3 {
		fixture.connectUser(uuid.New(), nil)
	}

	fixture.CloseAll()

	fixture.waitUntilNoSocketStateRemains()
}
