package realtime

import (
	"sync"
	"sync/atomic"

	"github.com/zishang520/engine.io/v2/engine"
	"golang.org/x/time/rate"
)

const (
	maxQueuedPackets    = 1000
	maxPacketsPerSecond = 200
	maxPacketBurst      = 2000
)

func guardConnection(server engine.BaseServer, connection engine.Socket) {
	coalesceWrites(connection)
	limitSendQueue(connection)
	limitPacketRate(connection)
	runOnClose(connection, func() {
		// A connection that is reset during the handshake stays in the client table.
		server.Clients().Delete(connection.Id())
		// The descriptor stays open when the client closes first.
		_ = connection.Request().Websocket.Conn.Close()
	})
}

// limitSendQueue closes a client that has stopped reading, whose send buffer is otherwise unbounded.
func limitSendQueue(connection engine.Socket) {
	var queuedPacketCount atomic.Int32
	_ = connection.On("packetCreate", func(...any) {
		if queuedPacketCount.Add(1) == maxQueuedPackets {
			closeConnection(connection)
		}
	})
	_ = connection.On("flush", func(...any) { queuedPacketCount.Store(0) })
}

// limitPacketRate closes a client that floods, since the library starts a goroutine for each packet.
func limitPacketRate(connection engine.Socket) {
	limiter := rate.NewLimiter(maxPacketsPerSecond, maxPacketBurst)
	_ = connection.On("packet", func(...any) {
		if !limiter.Allow() {
			closeConnection(connection)
		}
	})
}

// closeConnection closes the transport, because a client does not reconnect after Disconnect. It
// does not wait, because closing TLS blocks while the client is not reading.
func closeConnection(connection engine.Socket) {
	go connection.Close(true)
}

// runOnClose runs cleanup exactly once, unlike a "disconnect" listener, which can run twice or never.
func runOnClose(connection engine.Socket, cleanup func()) {
	cleanup = sync.OnceFunc(cleanup)
	_ = connection.On("close", func(...any) { cleanup() })
	if !isOpen(connection) {
		cleanup()
	}
}

func isOpen(connection engine.Socket) bool {
	return connection.ReadyState() == "open"
}
