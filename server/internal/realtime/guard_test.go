package realtime

import (
	"encoding/json"
	"net"
	"net/http"
	"runtime"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"threefold/server/internal/apitest/socketclient"
	"threefold/server/internal/event"
)

type openPacket struct {
	SID          string
	PingInterval int
	PingTimeout  int
}

func readOpenPacket(t *testing.T, connection *websocket.Conn) (packet openPacket) {
	_, frame, err := connection.ReadMessage()
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(frame[1:], &packet))
	return packet
}

func resetConnection(t *testing.T, connection *websocket.Conn) {
	require.NoError(t, connection.NetConn().(*net.TCPConn).SetLinger(0))
	require.NoError(t, connection.Close())
}

func TestBurstOfBroadcastsLosesNoFrame(t *testing.T) {
	fixture := startTransport(t)
	userIDs := lo.Times(50, func(int) uuid.UUID { return uuid.New() })
	var eventCount atomic.Int64
	for _, userID := range userIDs {
		fixture.connectUser(userID, func(string, json.RawMessage) { eventCount.Add(1) })
	}

	for range 100 {
		fixture.Emit(event.Encoded{Name: event.ChatMessage, UserIDs: userIDs, Payload: []byte("{}")})
		fixture.library.Emit(string(event.ChatMessage), struct{}{})
	}

	require.Eventually(t, func() bool { return eventCount.Load() == 50*200 }, waitTimeout, pollInterval)
}

func TestCompressionIsNotNegotiated(t *testing.T) {
	fixture := startTransport(t)
	dialer := websocket.Dialer{EnableCompression: true}

	connection, response, err := dialer.Dial(fixture.getOrigin()+socketclient.HandshakePath, nil)

	require.NoError(t, err)
	assert.Empty(t, response.Header.Get("Sec-WebSocket-Extensions"))
	require.NoError(t, response.Body.Close())
	require.NoError(t, connection.Close())
}

func TestSecondWebSocketForSessionIDIsRefused(t *testing.T) {
	fixture := startTransport(t)
	sessionID := readOpenPacket(t, fixture.dialWebSocket(t)).SID

	_, response, err := new(websocket.Dialer).Dial(fixture.getOrigin()+socketclient.HandshakePath+"&sid="+sessionID, nil)

	require.ErrorIs(t, err, websocket.ErrBadHandshake)
	assert.Equal(t, http.StatusBadRequest, response.StatusCode)
	require.NoError(t, response.Body.Close())
}

func TestPongDuringHandshakeDoesNotCrash(t *testing.T) {
	fixture := startTransport(t)

	for range 1000 {
		connection := fixture.dialWebSocket(t)
		require.NoError(t, connection.WriteMessage(websocket.TextMessage, []byte("3")))
		readOpenPacket(t, connection)
		resetConnection(t, connection)
	}

	require.NoError(t, emitEcho(t, fixture.connectUser(uuid.New(), nil)))
}

var unsupportedFrames = map[string]string{
	"EVENT without a payload": "42",
	"EVENT with only an id":   "421",
	"EVENT without a name":    "42[]",
	"EVENT with invalid JSON": `42["chat:send",{`,
	"reserved event name":     `42["disconnect"]`,
	"ACK without a payload":   "431",
	"binary EVENT":            `45999999-["chat:send",{"_placeholder":true,"num":0}]`,
	"base64 attachment":       "bAAAA",
	"repeated CONNECT":        "40{}",
	"other namespace":         "40/admin,{}",
	"DISCONNECT":              "41",
	"PING from the client":    "2",
	"unknown packet type":     "9",
	"empty frame":             "",
	"oversized packet":        `42["chat:send","` + strings.Repeat("a", maxPacketBytes) + `"]`,
}

func TestUnsupportedFrameClosesOnlyItsSocket(t *testing.T) {
	fixture := startTransport(t)
	otherClient := fixture.connectUser(uuid.New(), nil)
	for name, frame := range unsupportedFrames {
		t.Run(name, func(t *testing.T) {
			client := fixture.connectUser(uuid.New(), nil)

			_ = client.WriteFrame(frame)

			waitUntilClosed(t, client)
			require.NoError(t, emitEcho(t, otherClient))
		})
	}
}

func TestPacketFloodClosesTheSocket(t *testing.T) {
	client := startTransport(t).connectUser(uuid.New(), nil)

	for range 5 * maxPacketBurst {
		_ = client.WriteFrame(`42["unknown"]`)
	}

	waitUntilClosed(t, client)
}

func TestClientThatStopsReadingIsClosedWithoutDelayingOthers(t *testing.T) {
	fixture := startTransport(t)
	stalledUserID, readingUserID := uuid.New(), uuid.New()
	fixture.connectUser(stalledUserID, func(string, json.RawMessage) { <-t.Context().Done() })
	deliveries := make(chan struct{})
	fixture.connectUser(readingUserID, func(string, json.RawMessage) { deliveries <- struct{}{} })
	payload := []byte(`"` + strings.Repeat("a", 8<<10) + `"`)

	for range 4 * maxQueuedPackets {
		fixture.Emit(event.Encoded{Name: event.ChatMessage, UserIDs: []uuid.UUID{stalledUserID, readingUserID}, Payload: payload})
		<-deliveries
	}

	require.Eventually(t, func() bool { return fixture.listener.openCount.Load() == 1 }, waitTimeout, pollInterval)
	assert.Len(t, fixture.findSessions([]uuid.UUID{readingUserID}, nil), 1)
}

func TestResetsDuringHandshakeLeaveNoState(t *testing.T) {
	fixture := startTransport(t)

	for index := range 600 {
		connection := fixture.dialWebSocket(t)
		for range index % 3 {
			_ = connection.WriteMessage(websocket.TextMessage, formatConnectFrame(uuid.New()))
		}
		resetConnection(t, connection)
	}

	fixture.waitUntilNoSocketStateRemains()
}

func TestRepeatedConnectLeavesNoState(t *testing.T) {
	fixture := startTransport(t)
	connection := fixture.dialWebSocket(t)

	for range 50 {
		_ = connection.WriteMessage(websocket.TextMessage, formatConnectFrame(uuid.New()))
	}

	fixture.waitUntilNoSocketStateRemains()
}

func TestFirstEventIsAlwaysAcknowledged(t *testing.T) {
	fixture := startTransport(t)

	for range 200 {
		connection := fixture.dialWebSocket(t)
		require.NoError(t, connection.WriteMessage(websocket.TextMessage, formatConnectFrame(uuid.New())))
		require.NoError(t, connection.WriteMessage(websocket.TextMessage, []byte(`427["unknown"]`)))

		for _, expectedPrefix := range []string{"0{", "40{", "437["} {
			_, frame, err := connection.ReadMessage()
			require.NoError(t, err)
			require.True(t, strings.HasPrefix(string(frame), expectedPrefix), string(frame))
		}
	}
}

func TestPingTimeoutExceedsPingInterval(t *testing.T) {
	packet := readOpenPacket(t, startTransport(t).dialWebSocket(t))

	assert.Greater(t, packet.PingTimeout, packet.PingInterval)
}

func TestGoroutinesAndDescriptorsAreReleasedAfterSocketsClose(t *testing.T) {
	fixture := startTransport(t)
	initialGoroutineCount := runtime.NumGoroutine()

	for range 3 {
		for _, client := range lo.Times(200, func(int) *socketclient.Client { return fixture.connectUser(uuid.New(), nil) }) {
			client.Close()
		}
	}

	fixture.waitUntilNoSocketStateRemains()
	// Eventually runs the condition in a goroutine of its own.
	require.Eventually(t, func() bool { return runtime.NumGoroutine()-1 <= initialGoroutineCount }, waitTimeout, pollInterval)
}

func FuzzFrame(f *testing.F) {
	for _, frame := range unsupportedFrames {
		f.Add(frame, true)
		f.Add(frame, false)
	}
	f.Add(`421["test:echo",{"chatId":"0198c0de-0000-7000-8000-000000000000","sequenceNumber":1}]`, true)
	fixture := startTransport(f)

	f.Fuzz(func(t *testing.T, frame string, isAuthenticated bool) {
		connection := fixture.dialWebSocket(t)
		frames := [][]byte{[]byte(frame), formatConnectFrame(uuid.New()), []byte(`42987["unknown"]`)}
		if isAuthenticated {
			frames[0], frames[1] = frames[1], frames[0]
		}
		for _, frame := range frames {
			_ = connection.WriteMessage(websocket.TextMessage, frame)
		}

		// The server either closes the socket or acknowledges the last event.
		for {
			_, reply, err := connection.ReadMessage()
			if err != nil {
				require.NotContains(t, err.Error(), "timeout")
				return
			}
			require.NotContains(t, string(reply), `"code":"internal_error"`)
			if strings.HasPrefix(string(reply), "43987[") {
				return
			}
		}
	})
}
