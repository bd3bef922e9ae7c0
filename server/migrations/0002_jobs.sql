-- Work that is committed with the change that causes it and deleted once it has run.
CREATE TABLE pending_jobs (
    id         uuid PRIMARY KEY,
    kind       text NOT NULL,
    subject_id uuid NOT NULL,
    -- When the job was last handed to Redis; a stale job is handed over again.
    enqueued_at timestamptz NOT NULL
);
CREATE INDEX pending_jobs_by_enqueue_time ON pending_jobs (enqueued_at);
