package main

import (
	"context"
	"net/http"
	"time"

	"threefold/server/internal/apitest/tcpproxy"
)

const (
	// About a third of the commits are messages, so this many cuts hit each kind of write.
	briefCutCount  = 24
	outageDuration = 5 * time.Second
)

// cutDatabase first drops the replies to single commits, whose outcome the server then cannot know.
func (s *suite) cutDatabase(ctx context.Context) error {
	for index := range briefCutCount {
		proxy := s.cluster.processes[index%processCount].databaseProxy
		if err := waitForTrigger(ctx, proxy.RunBeforeReply(tcpproxy.CommitMarker, proxy.Disable)); err != nil {
			return err
		}
		sleep(ctx, pollInterval)
		proxy.Enable()
	}

	for _, target := range s.cluster.processes {
		target.databaseProxy.Disable()
		defer target.databaseProxy.Enable()
	}
	results := s.sendBurst(ctx, idleCount, buildFeedRequest)
	s.report.addCheck(results.requireQuickStatus(http.StatusServiceUnavailable), "requests get a quick 503 (%s)", results)
	sleep(ctx, outageDuration)
	return nil
}

// stallDatabase withholds a commit of each process, whose transaction then stays open with its locks.
func (s *suite) stallDatabase(ctx context.Context) error {
	var triggers []<-chan struct{}
	for _, target := range s.cluster.processes {
		triggers = append(triggers, target.databaseProxy.RunBeforeRequest(tcpproxy.CommitMarker, target.databaseProxy.Stall))
		defer target.databaseProxy.Enable()
	}
	for _, done := range triggers {
		if err := waitForTrigger(ctx, done); err != nil {
			return err
		}
	}
	results := s.sendBurst(ctx, idleCount, buildFeedRequest)
	s.report.addCheck(results.requireStatus(http.StatusServiceUnavailable), "requests get 503 by their deadline (%s)", results)
	return nil
}

func buildFeedRequest(int) request {
	return buildGetRequest("/feed")
}
