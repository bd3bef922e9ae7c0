package app

import (
	"crypto/tls"
	"errors"
	"fmt"
	"net"
)

// Listeners holds the bound REST and Socket.IO addresses.
type Listeners struct {
	HTTP   net.Listener
	Socket net.Listener
}

// Listen binds both addresses, with TLS when a certificate is configured.
func (a *App) Listen() (Listeners, error) {
	httpListener, err := a.openListener(a.Config.HTTPAddress)
	if err != nil {
		return Listeners{}, fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	socketListener, err := a.openListener(a.Config.SocketAddress)
	if err != nil {
		return Listeners{}, errors.Join(fmt.Errorf("listen on SOCKET_ADDRESS: %w", err), httpListener.Close())
	}
	return Listeners{HTTP: httpListener, Socket: socketListener}, nil
}

func (a *App) openListener(address string) (net.Listener, error) {
	if !a.Config.HasTLS() {
		return net.Listen("tcp", address)
	}
	certificate, err := tls.LoadX509KeyPair(a.Config.TLSCertFile, a.Config.TLSKeyFile)
	if err != nil {
		return nil, fmt.Errorf("load TLS_CERT_FILE and TLS_KEY_FILE: %w", err)
	}
	return tls.Listen("tcp", address, &tls.Config{Certificates: []tls.Certificate{certificate}, MinVersion: tls.VersionTLS12})
}
