// Package tcpproxy forwards loopback connections to a dependency, so that a test can simulate an
// outage without stopping the dependency.
package tcpproxy

import (
	"context"
	"fmt"
	"io"
	"net"
	"sync"
)

// Proxy forwards each connection to one target address.
type Proxy struct {
	listener      net.Listener
	targetAddress string

	mutex sync.Mutex
	// uptime is cancelled for the duration of an outage.
	uptime    context.Context
	endUptime context.CancelFunc
}

// Start listens on a free loopback port.
func Start(targetAddress string) (*Proxy, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("listen for targetAddress=%s: %w", targetAddress, err)
	}
	proxy := &Proxy{listener: listener, targetAddress: targetAddress}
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
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.endUptime()
}

// Enable ends the outage that Disable began.
func (p *Proxy) Enable() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.uptime, p.endUptime = context.WithCancel(context.Background())
}

// Close stops the proxy.
func (p *Proxy) Close() {
	_ = p.listener.Close()
	p.Disable()
}

func (p *Proxy) acceptConnections() {
	for {
		client, err := p.listener.Accept()
		if err != nil {
			return
		}
		p.mutex.Lock()
		go p.forwardConnection(p.uptime, client)
		p.mutex.Unlock()
	}
}

func (p *Proxy) forwardConnection(uptime context.Context, client net.Conn) {
	defer func() { _ = client.Close() }()
	target, err := new(net.Dialer).DialContext(uptime, "tcp", p.targetAddress)
	if err != nil {
		return
	}
	defer func() { _ = target.Close() }()

	ctx, cancel := context.WithCancel(uptime)
	copyStream := func(destination io.Writer, source io.Reader) {
		defer cancel()
		_, _ = io.Copy(cancelableWriter{ctx, destination}, source)
	}
	go copyStream(client, target)
	go copyStream(target, client)
	<-ctx.Done()
}

// cancelableWriter forwards no byte once Disable has returned.
type cancelableWriter struct {
	ctx    context.Context
	writer io.Writer
}

func (w cancelableWriter) Write(data []byte) (int, error) {
	if err := w.ctx.Err(); err != nil {
		return 0, err
	}
	return w.writer.Write(data)
}
