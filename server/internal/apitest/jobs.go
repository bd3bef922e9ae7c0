package apitest

import (
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"threefold/server/internal/model"
)

// WaitForJobs returns once no job is pending, including the jobs that other jobs add.
func (s *Server) WaitForJobs() {
	s.t.Helper()
	require.EventuallyWithT(s.t, func(t *assert.CollectT) {
		s.Queue.SignalDueJobs()
		var pendingKinds []string
		assert.NoError(t, s.DB.Model(&model.PendingJob{}).Distinct().Pluck("kind", &pendingKinds).Error)
		assert.Empty(t, pendingKinds)
	}, time.Minute, 20*time.Millisecond)
}

// PostponeNewJobs keeps every job that is added from now on from becoming due.
func (s *Server) PostponeNewJobs() {
	s.t.Helper()
	require.NoError(s.t, s.DB.Exec("ALTER TABLE pending_jobs ALTER enqueue_at SET DEFAULT now() + interval '1 day'").Error)
}
