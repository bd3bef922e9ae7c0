package main

import (
	"context"

	"threefold/server/internal/apitest/tcpproxy"
)

const killRoundCount = 2

// killProcesses kills each process in turn, just before a commit and between a commit and its reply.
func (s *suite) killProcesses(ctx context.Context) error {
	for index := range killRoundCount * processCount {
		target := s.cluster.processes[index%processCount]
		proxy := target.databaseProxy
		crash := func() {
			target.kill()
			// The proxy would otherwise still forward the commit.
			proxy.Disable()
		}
		if err := restartAfter(ctx, target, proxy.RunBeforeRequest(tcpproxy.CommitMarker, crash)); err != nil {
			return err
		}
		if err := restartAfter(ctx, target, proxy.RunBeforeReply(tcpproxy.CommitMarker, crash)); err != nil {
			return err
		}
	}
	return nil
}

func restartAfter(ctx context.Context, target *process, crashed <-chan struct{}) error {
	if err := waitForTrigger(ctx, crashed); err != nil {
		return err
	}
	target.databaseProxy.Enable()
	if err := target.start(ctx); err != nil {
		return err
	}
	// Clients return in this time, so that the next crash interrupts their writes too.
	sleep(ctx, maxRetryDelay)
	return nil
}
