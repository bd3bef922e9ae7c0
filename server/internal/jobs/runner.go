// Package jobs hands the outbox's jobs to Redis and runs them with asynq. A job runs at least once
// and is retried until it succeeds, so every handler must be idempotent.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/robfig/cron/v3"
	"github.com/samber/lo/parallel"

	"threefold/server/internal/outbox"
)

const (
	workerCount       = 4
	enqueueBatchSize  = 500
	redisPollInterval = 100 * time.Millisecond
	// Jobs that a trigger or a stopped process added come without a signal.
	outboxPollInterval = 2 * time.Second
	// Without these two deadlines, a connection that hangs would stop the relay or a worker.
	relayTimeout = 10 * time.Second
	// Each retry gets twice the time, up to asynq's 30 minutes, so that a long job still finishes.
	firstAttemptTimeout = 30 * time.Second
	maxRetryDelay       = 5 * time.Minute
	// asynq archives a task after this many retries, which at maxRetryDelay is years.
	maxRetryCount = 1_000_000
)

// Handler runs one job. A subject that no longer exists is not an error.
type Handler func(ctx context.Context, subjectID uuid.UUID) error

// Periodic is a job that runs on a cron schedule, such as "@hourly".
type Periodic struct {
	Name     outbox.Kind
	Schedule string
	Run      func(ctx context.Context) error
}

// Options holds a Runner's dependencies.
type Options struct {
	Queue       *outbox.Queue
	Redis       redis.UniversalClient
	RedisPrefix string
	Logger      *slog.Logger
	Handlers    map[outbox.Kind]Handler
	Periodic    []Periodic
}

// Runner is one process's share of the workers.
type Runner struct {
	queue        *outbox.Queue
	logger       *slog.Logger
	redisPrefix  string
	client       *asynq.Client
	servers      []*asynq.Server
	mux          *asynq.ServeMux
	scheduler    *cron.Cron
	cancelRelay  context.CancelFunc
	relayRoutine sync.WaitGroup
}

// Start runs jobs until Stop. It succeeds while Redis is down, and catches up when Redis returns.
func Start(options Options) (*Runner, error) {
	ctx, cancel := context.WithCancel(context.Background())
	runner := &Runner{
		queue:       options.Queue,
		logger:      options.Logger,
		redisPrefix: options.RedisPrefix,
		client:      asynq.NewClientFromRedisClient(options.Redis),
		mux:         asynq.NewServeMux(),
		scheduler:   cron.New(cron.WithLocation(time.UTC)),
		cancelRelay: cancel,
	}
	for kind, handler := range options.Handlers {
		runner.registerHandler(kind, handler)
	}
	for _, periodic := range options.Periodic {
		if err := runner.schedulePeriodic(ctx, periodic); err != nil {
			return nil, fmt.Errorf("schedule job kind=%s: %w", periodic.Name, err)
		}
	}
	for _, queueName := range ListQueueNames(options.RedisPrefix) {
		server := asynq.NewServerFromRedisClient(options.Redis, buildServerConfig(queueName, options.Logger))
		if err := server.Start(runner.mux); err != nil {
			return nil, fmt.Errorf("start workers of queue=%s: %w", queueName, err)
		}
		runner.servers = append(runner.servers, server)
	}
	runner.scheduler.Start()
	runner.relayRoutine.Go(func() { runner.relayJobs(ctx) })
	return runner, nil
}

// Stop waits a few seconds for running jobs. Unfinished ones are run again later.
func (r *Runner) Stop() {
	r.cancelRelay()
	<-r.scheduler.Stop().Done()
	r.relayRoutine.Wait()
	parallel.ForEach(r.servers, func(server *asynq.Server, _ int) { server.Shutdown() })
}

func buildServerConfig(queueName string, logger *slog.Logger) asynq.Config {
	return asynq.Config{
		Concurrency:              workerCount,
		Queues:                   map[string]int{queueName: 1},
		TaskCheckInterval:        redisPollInterval,
		DelayedTaskCheckInterval: time.Second,
		Logger:                   asynqLogger{logger},
		LogLevel:                 asynq.WarnLevel,
		RetryDelayFunc: func(retryCount int, _ error, _ *asynq.Task) time.Duration {
			return min(time.Second<<min(retryCount, 10), maxRetryDelay)
		},
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			logger.ErrorContext(ctx, "job failed and will be retried", "kind", task.Type(), "error", err)
		}),
	}
}

func (r *Runner) registerHandler(kind outbox.Kind, handler Handler) {
	r.mux.HandleFunc(string(kind), func(ctx context.Context, task *asynq.Task) error {
		jobID, err := uuid.ParseBytes(task.Payload())
		if err != nil {
			return fmt.Errorf("parse job id: %w", err)
		}
		retryCount, _ := asynq.GetRetryCount(ctx)
		ctx, cancel := context.WithTimeout(ctx, firstAttemptTimeout<<min(retryCount, 10))
		defer cancel()
		return r.queue.RunJob(ctx, jobID, handler)
	})
}

// schedulePeriodic goes through the outbox, which coalesces the requests of several processes.
func (r *Runner) schedulePeriodic(ctx context.Context, periodic Periodic) error {
	r.registerHandler(periodic.Name, func(ctx context.Context, _ uuid.UUID) error { return periodic.Run(ctx) })
	_, err := r.scheduler.AddFunc(periodic.Schedule, func() {
		if err := r.queue.AddPeriodic(ctx, periodic.Name); err != nil && ctx.Err() == nil {
			r.logger.WarnContext(ctx, "periodic job was skipped", "kind", periodic.Name, "error", err)
		}
	})
	return err
}

func (r *Runner) relayJobs(ctx context.Context) {
	for ctx.Err() == nil {
		signals := r.queue.Signals()
		if err := r.enqueueDueJobs(ctx); err != nil && ctx.Err() == nil {
			r.logger.WarnContext(ctx, "jobs were not enqueued and stay pending", "error", err)
			signals = nil // During an outage, retry once per interval instead of once per request.
		}
		select {
		case <-ctx.Done():
		case <-signals:
		case <-time.After(outboxPollInterval):
		}
	}
}

func (r *Runner) enqueueDueJobs(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, relayTimeout)
	defer cancel()
	dueJobs, err := r.queue.ListDueJobs(ctx, enqueueBatchSize)
	if err != nil || len(dueJobs) == 0 {
		return err
	}
	jobIDs := make([]uuid.UUID, len(dueJobs))
	for index, job := range dueJobs {
		jobIDs[index] = job.ID
		_, err := r.client.EnqueueContext(ctx, asynq.NewTask(job.Kind, []byte(job.ID.String())),
			asynq.Queue(selectQueueName(r.redisPrefix, job.Kind)), asynq.TaskID(job.ID.String()), asynq.MaxRetry(maxRetryCount))
		// A conflict means that Redis still has the job.
		if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
			return fmt.Errorf("enqueue job kind=%s: %w", job.Kind, err)
		}
	}
	if len(dueJobs) == enqueueBatchSize {
		r.queue.SignalDueJobs()
	}
	return r.queue.MarkEnqueued(ctx, jobIDs)
}
