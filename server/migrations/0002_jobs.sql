-- Work that is committed with the change that causes it and deleted once it has run.
CREATE TABLE pending_jobs (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    kind          text NOT NULL,
    subject_id    uuid NOT NULL,
    -- A job whose count rose while it ran is run again.
    request_count bigint NOT NULL DEFAULT 1,
    -- When the job is next handed to Redis: at once, and again whenever it has become stale.
    enqueue_at    timestamptz NOT NULL DEFAULT now(),
    UNIQUE (kind, subject_id)
);
CREATE INDEX pending_jobs_by_enqueue_time ON pending_jobs (enqueue_at);

-- Used by the server and by triggers. Rows are locked in a fixed order to avoid deadlocks.
CREATE FUNCTION add_pending_jobs(job_kind text, subject_ids uuid[]) RETURNS void LANGUAGE sql AS $$
    INSERT INTO pending_jobs (kind, subject_id)
    SELECT DISTINCT job_kind, subject_id FROM unnest(subject_ids) AS subject_id ORDER BY subject_id
    ON CONFLICT (kind, subject_id) DO UPDATE SET request_count = pending_jobs.request_count + 1
$$;
