// Package tcpproxy forwards loopback connections to a dependency, so that a test can simulate an
// outage without stopping the dependency.
package tcpproxy

import (
	"context"
	"fmt"
	"io"
	"net"
	"path/filepath"
	"sync/atomic"

	"github.com/samber/lo"
)

// Proxy forwards each connection to one target address.
type Proxy struct {
	listener      net.Listener
	targetAddress string
	lifetime      context.Context
	endLifetime   context.CancelFunc
	generation    atomic.Pointer[generation]
	trigger       atomic.Pointer[trigger]
}

// generation is the state of the connections that were accepted since one call of Enable.
type generation struct {
	ctx              context.Context
	closeConnections context.CancelFunc
	isStalled        atomic.Bool
}

// Start listens on a free loopback port. targetAddress is host:port or the path of a Unix socket.
func Start(targetAddress string) (*Proxy, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("listen for targetAddress=%s: %w", targetAddress, err)
	}
	proxy := &Proxy{listener: listener, targetAddress: targetAddress}
	proxy.lifetime, proxy.endLifetime = context.WithCancel(context.Background())
	proxy.Enable()
	go proxy.acceptConnections()
	return proxy, nil
}

// Address returns the host and port that clients connect to.
func (p *Proxy) Address() string {
	return p.listener.Addr().String()
}

// Disable closes every connection, and each new one until Enable.
func (p *Proxy) Disable() {
	p.generation.Load().closeConnections()
}

// Stall discards the data of every connection, and of each new one until Enable. As in a network
// partition, neither side is told, and those connections never recover.
func (p *Proxy) Stall() {
	p.generation.Load().isStalled.Store(true)
}

// Enable ends the outage that Disable or Stall began.
func (p *Proxy) Enable() {
	next := &generation{}
	next.ctx, next.closeConnections = context.WithCancel(p.lifetime)
	p.generation.Store(next)
}

// Close stops the proxy.
func (p *Proxy) Close() {
	_ = p.listener.Close()
	p.endLifetime()
}

func (p *Proxy) acceptConnections() {
	for {
		client, err := p.listener.Accept()
		if err != nil {
			return
		}
		go p.forwardConnection(p.generation.Load(), client)
	}
}

func (p *Proxy) forwardConnection(current *generation, client net.Conn) {
	defer func() { _ = client.Close() }()
	network := lo.Ternary(filepath.IsAbs(p.targetAddress), "unix", "tcp")
	target, err := new(net.Dialer).DialContext(current.ctx, network, p.targetAddress)
	if err != nil {
		return
	}
	defer func() { _ = target.Close() }()

	ctx, cancel := context.WithCancel(current.ctx)
	defer cancel()
	copyStream := func(destination io.Writer, source io.Reader, inspectData func([]byte)) {
		_, _ = io.Copy(forwarder{current, destination, inspectData}, source)
		if !current.isStalled.Load() {
			cancel()
		}
	}
	inspector := &inspector{proxy: p}
	go copyStream(target, client, inspector.inspectRequest)
	go copyStream(client, target, inspector.inspectReply)
	<-ctx.Done()
}

// forwarder forwards no byte once Disable or Stall has returned.
type forwarder struct {
	generation  *generation
	destination io.Writer
	inspectData func([]byte)
}

func (f forwarder) Write(data []byte) (int, error) {
	f.inspectData(data)
	if err := f.generation.ctx.Err(); err != nil {
		return 0, err
	}
	if f.generation.isStalled.Load() {
		return len(data), nil
	}
	return f.destination.Write(data)
}
