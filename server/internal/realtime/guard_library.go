package realtime

// The guard_*.go files work around defects of zishang520/socket.io v2. Each guard names its defect.

import (
	"net/http"
	"time"

	"github.com/zishang520/engine.io/v2/engine"
	"github.com/zishang520/engine.io/v2/types"
	"github.com/zishang520/socket.io/v2/socket"
)

const (
	pingInterval = 25 * time.Second
	// A fast PONG can precede the start of its own timeout, which the next PING must then cancel.
	pingTimeout = pingInterval + 5*time.Second
)

func newGuardedLibrary() (*socket.Server, http.Handler) {
	options := socket.DefaultServerOptions()
	options.SetServeClient(false)
	options.SetTransports(types.NewSet("websocket"))
	options.SetMaxHttpBufferSize(maxPacketBytes)
	options.SetConnectTimeout(handshakeTimeout)
	options.SetPingInterval(pingInterval)
	options.SetPingTimeout(pingTimeout)
	options.SetParser(newStrictParser())
	// Without this option a batch of the library's own broadcasts loses all but its first frame.
	options.SetPerMessageDeflate(&types.PerMessageDeflate{Threshold: 1 << 20})

	library := socket.NewServer(nil, options)
	handler := guardUpgrade(library.ServeHandler(nil))
	_ = library.Engine().On("connection", func(arguments ...any) {
		guardConnection(library.Engine(), arguments[0].(engine.Socket))
	})
	_ = library.On("connection", func(arguments ...any) { finishHandshake(arguments[0].(*socket.Socket)) })
	return library, handler
}

// handshakeDone is a socket's data, and is closed once the library has registered the socket.
type handshakeDone chan struct{}

// guardHandshake turns handle, which also registers the event handlers, into middleware.
func guardHandshake(handle func(*socket.Socket) *socket.ExtendedError) socket.NamespaceMiddleware {
	return func(client *socket.Socket, next func(*socket.ExtendedError)) {
		if refusal := handle(client); refusal != nil {
			next(refusal)
			return
		}
		registered, closed := make(handshakeDone), make(chan struct{})
		client.SetData(registered)
		runOnClose(client.Conn(), func() { close(closed) })
		next(nil)
		// The library confirms a socket before it registers it, and closes it on an event in between.
		select {
		case <-registered:
		case <-closed:
		}
	}
}

func finishHandshake(client *socket.Socket) {
	defer close(client.Data().(handshakeDone))
	// A connection that closes during the handshake leaves its socket in the namespace.
	if !isOpen(client.Conn()) {
		client.Disconnect(false)
		client.Nsp().Adapter().DelAll(client.Id())
	}
}
