package main

import (
	"context"
	"net/http"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"

	"threefold/server/api"
)

const (
	// Three times the 512 requests that a process has in progress at once.
	overloadConnectionCount = 1500
	requestsPerConnection   = 5
	// More than the 120 per minute that one user may send.
	excessiveWriteCount = 200
)

func (s *suite) overloadProcess(ctx context.Context) error {
	target := s.cluster.processes[0]
	update := buildJSONRequest(http.MethodPatch, "/me", api.UpdateMeRequest{Bio: new("Grateful")})
	sendUpdates := func(caller *device, requestCount int) outcomes {
		return lo.Times(requestCount, func(int) outcome { return sendProbe(ctx, caller, target, update) })
	}

	results := lo.Flatten(parallel.Times(overloadConnectionCount, func(index int) outcomes {
		return sendUpdates(s.idleDevices[index%idleCount], requestsPerConnection)
	}))
	s.report.addCheck(results.requireStatus(http.StatusOK, http.StatusServiceUnavailable),
		"%d connections get 200 or 503 (%s)", overloadConnectionCount, results)
	refusals := results.filterByStatus(http.StatusServiceUnavailable)
	s.report.addCheck(refusals.requireQuickStatus(http.StatusServiceUnavailable), "the excess gets a quick 503 (%s)", refusals)

	refusals = sendUpdates(s.idleDevices[0], excessiveWriteCount).filterByStatus(http.StatusTooManyRequests)
	s.report.addCheck(refusals.requireQuickStatus(http.StatusTooManyRequests), "one user's excess gets a quick 429 (%s)", refusals)
	return nil
}
