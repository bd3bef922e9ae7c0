// Package outbox commits background jobs in PostgreSQL together with the change that causes them.
// Package jobs runs them.
package outbox

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"threefold/server/internal/database"
	"threefold/server/internal/model"
)

// staleAfter is how long a job may stay unfinished before it is handed to Redis again.
const staleAfter = 30 * time.Second

// Kind names a job's handler, as "package:verb-noun".
type Kind string

// Queue is the table of unfinished jobs.
type Queue struct {
	db      *gorm.DB
	signals chan struct{}
}

// NewQueue returns the queue in db.
func NewQueue(db *gorm.DB) *Queue {
	return &Queue{db: db, signals: make(chan struct{}, 1)}
}

// Add guarantees that the handler of kind starts for each subject after tx has committed. Requests
// for one kind and subject are coalesced: they join a waiting job, or repeat a running one once.
func (q *Queue) Add(tx *gorm.DB, kind Kind, subjectIDs ...uuid.UUID) error {
	if len(subjectIDs) == 0 {
		return nil
	}
	if err := tx.Exec("SELECT add_pending_jobs(?, ?)", kind, database.NewIDArray(subjectIDs)).Error; err != nil {
		return fmt.Errorf("add job kind=%s: %w", kind, err)
	}
	database.AfterCommit(tx, func(context.Context) { q.SignalDueJobs() })
	return nil
}

// SignalDueJobs makes this process's runner look for due jobs now. It never blocks, so a request
// does not wait for Redis.
func (q *Queue) SignalDueJobs() {
	select {
	case q.signals <- struct{}{}:
	default:
	}
}

// Signals receives a value after SignalDueJobs.
func (q *Queue) Signals() <-chan struct{} {
	return q.signals
}

// AddPeriodic adds a job without a subject, in a transaction of its own.
func (q *Queue) AddPeriodic(ctx context.Context, kind Kind) error {
	return database.RunTransaction(ctx, q.db, func(tx *gorm.DB) error { return q.Add(tx, kind, uuid.Nil) })
}

// ListDueJobs returns new and stale jobs, oldest first.
func (q *Queue) ListDueJobs(ctx context.Context, limit int) ([]model.PendingJob, error) {
	var jobs []model.PendingJob
	err := q.db.WithContext(ctx).Where("enqueue_at <= now()").Order("enqueue_at").Limit(limit).Find(&jobs).Error
	return jobs, err
}

// MarkEnqueued postpones jobs until they are stale. A job that a transaction has locked stays due.
func (q *Queue) MarkEnqueued(ctx context.Context, jobIDs []uuid.UUID) error {
	unlockedIDs := q.db.Model(&model.PendingJob{}).Select("id").Where("id IN ?", jobIDs).
		Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked})
	return q.db.WithContext(ctx).Model(&model.PendingJob{}).Where("id IN (?)", unlockedIDs).
		Update("enqueue_at", gorm.Expr("now() + make_interval(secs => ?)", staleAfter.Seconds())).Error
}

// RunJob calls handler for the job's subject and completes the job, unless it is already complete.
func (q *Queue) RunJob(ctx context.Context, jobID uuid.UUID, handler func(context.Context, uuid.UUID) error) error {
	db := q.db.WithContext(ctx)
	var job model.PendingJob
	if found := db.Find(&job, "id = ?", jobID); found.RowsAffected == 0 {
		return found.Error
	}
	if err := handler(ctx, job.SubjectID); err != nil {
		return fmt.Errorf("subjectID=%s: %w", job.SubjectID, err)
	}
	if deleted := db.Delete(&job, "request_count = ?", job.RequestCount); deleted.Error != nil || deleted.RowsAffected > 0 {
		return deleted.Error
	}
	// The job was requested again while it ran. Redis still holds the old id, so it needs a new one.
	defer q.SignalDueJobs()
	return db.Exec("UPDATE pending_jobs SET id = DEFAULT, enqueue_at = now() WHERE id = ?", jobID).Error
}
