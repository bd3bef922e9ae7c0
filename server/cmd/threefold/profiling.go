package main

import (
	"context"
	"fmt"
	"net"
	"net/http"
	// Registers /debug/pprof/ on http.DefaultServeMux, which only startProfileServer serves.
	_ "net/http/pprof"
)

// startProfileServer serves Go's runtime profiles until ctx ends. An empty address turns them off.
func startProfileServer(ctx context.Context, address string) error {
	if address == "" {
		return nil
	}
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return fmt.Errorf("listen on PPROF_ADDRESS: %w", err)
	}
	context.AfterFunc(ctx, func() { _ = listener.Close() })
	go func() { _ = http.Serve(listener, http.DefaultServeMux) }()
	return nil
}
