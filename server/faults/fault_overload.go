package main

import (
	"context"
	"net/http"

	"github.com/samber/lo"

	"threefold/server/api"
)

const (
	// Far more than a process can answer in the second for which it queues requests.
	overloadConnectionCount = 5000
	// More than the 120 per minute that one user may send.
	excessiveWriteCount = 200
)

func (s *suite) overloadProcess(ctx context.Context) error {
	results := s.sendBurst(ctx, overloadConnectionCount, func(index int) request {
		return buildSaveRequest(formatDate(firstOverloadEntryYear, index), api.SaveEntryRequest{Items: []string{"A busy day"}})
	})
	s.report.addCheck(results.requireStatus(http.StatusOK, http.StatusServiceUnavailable), "simultaneous saves get 200 or 503 (%s)", results)
	refusals := results.filterByStatus(http.StatusServiceUnavailable)
	s.report.addCheck(refusals.requireQuickStatus(http.StatusServiceUnavailable), "the excess gets a quick 503 (%s)", refusals)

	update := buildJSONRequest(http.MethodPatch, "/me", api.UpdateMeRequest{Bio: new("Grateful")})
	results = lo.Times(excessiveWriteCount, func(int) outcome { return sendProbe(ctx, s.idleDevices[0], s.cluster.processes[0], update) })
	refusals = results.filterByStatus(http.StatusTooManyRequests)
	s.report.addCheck(refusals.requireQuickStatus(http.StatusTooManyRequests), "one user's excess gets a quick 429 (%s)", refusals)
	return nil
}
