package main

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"threefold/server/api"
)

// hangingRequestCount exceeds the 512 requests of one kind that a process has in progress at once.
const hangingRequestCount = 600

// serviceRequest is a request that needs the media store, the SMTP server or the model.
type serviceRequest struct {
	name  string
	build func(index int) request
}

func (s *suite) listServiceRequests() []serviceRequest {
	return []serviceRequest{
		{"downloads", func(int) request { return buildGetRequest(s.photo.URL) }},
		{"sign-in codes", func(int) request { return buildCodeRequest(uuid.NewString() + "@example.com") }},
		{"suggestions", func(int) request {
			return buildJSONRequest(http.MethodPost, "/ai/suggest", api.SuggestionRequest{Note: "A long day"})
		}},
	}
}

func (s *suite) cutServices(ctx context.Context) error {
	for _, proxy := range s.cluster.serviceProxies {
		proxy.Disable()
	}
	s.checkServiceOutage(ctx, idleCount)
	s.restoreServices(ctx)
	return nil
}

func (s *suite) stallServices(ctx context.Context) error {
	for _, proxy := range s.cluster.serviceProxies {
		proxy.Stall()
	}
	s.checkServiceOutage(ctx, hangingRequestCount)
	s.restoreServices(ctx)
	return nil
}

// checkServiceOutage checks the journal while requestCount requests of each kind wait for their service.
func (s *suite) checkServiceOutage(ctx context.Context, requestCount int) {
	uploads := serviceRequest{"uploads", func(int) request { return buildChunkRequest(uuid.New(), 0) }}
	kinds := append(s.listServiceRequests(), uploads)
	results := make([]outcomes, len(kinds))
	s.checkJournal(ctx, func() {
		for index, kind := range kinds {
			results[index] = s.sendBurst(ctx, requestCount, kind.build)
		}
	})
	for index, kind := range kinds {
		s.report.addCheck(results[index].requireStatus(http.StatusServiceUnavailable), "%s get 503 (%s)", kind.name, results[index])
	}
}

// restoreServices leaves uploads to checkRecovery, because the workload has its own.
func (s *suite) restoreServices(ctx context.Context) {
	for _, proxy := range s.cluster.serviceProxies {
		proxy.Enable()
	}
	for _, kind := range s.listServiceRequests() {
		duration, err := waitUntil(ctx, recoveryTimeout, func() error { return s.sendBurst(ctx, 1, kind.build).requireStatus(http.StatusOK) })
		s.report.addCheck(err, "%s work again (%s)", kind.name, duration)
	}
}
