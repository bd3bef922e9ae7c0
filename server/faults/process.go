package main

import (
	"context"
	"errors"
	"net"
	"path/filepath"

	"github.com/samber/lo"

	"threefold/server/dev/localenv"
	"threefold/server/dev/serverprocess"
	"threefold/server/internal/apitest/tcpproxy"
)

// process is one server, which keeps its addresses across restarts.
type process struct {
	httpOrigin    string
	socketOrigin  string
	pprofOrigin   string
	databaseProxy *tcpproxy.Proxy
	options       serverprocess.Options
	running       *serverprocess.Process
}

func startProcess(
	ctx context.Context, name, binaryPath string, sharedVariables map[string]string, databaseProxy *tcpproxy.Proxy,
) (*process, error) {
	databaseURL, err := localenv.RedirectDatabaseURL(sharedVariables["DATABASE_URL"], databaseProxy.Address())
	if err != nil {
		return nil, err
	}
	pprofListener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	variables := lo.Assign(sharedVariables, map[string]string{
		"DATABASE_URL": databaseURL,
		// Half the default, so that a fault exhausts the pool sooner.
		"DATABASE_POOL_SIZE": "8",
		"PPROF_ADDRESS":      pprofListener.Addr().String(),
		// Each device reports its own IP address, as behind a proxy, and so has its own sign-in limit.
		"TRUSTED_PROXIES": "127.0.0.1",
	})
	if err := errors.Join(serverprocess.AssignAddresses(variables), pprofListener.Close()); err != nil {
		return nil, err
	}
	p := &process{
		httpOrigin:    "http://" + variables["HTTP_ADDRESS"],
		socketOrigin:  "ws://" + variables["SOCKET_ADDRESS"],
		pprofOrigin:   "http://" + variables["PPROF_ADDRESS"],
		databaseProxy: databaseProxy,
		options:       serverprocess.Options{BinaryPath: binaryPath, Variables: variables, LogPath: filepath.Join(outputDirectory, name+".log")},
	}
	return p, p.start(ctx)
}

func (p *process) start(ctx context.Context) error {
	running, err := serverprocess.Start(ctx, p.options)
	if err != nil {
		return err
	}
	p.running = running
	return nil
}

func (p *process) kill() {
	p.running.Kill()
}
