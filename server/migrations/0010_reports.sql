-- An open report. Resolving it deletes the row.
CREATE TABLE reports (
    id                 uuid PRIMARY KEY,
    reporter_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    client_id          uuid NOT NULL,
    target_type        text NOT NULL
        CHECK (target_type IN ('entry', 'comment', 'message', 'user', 'community')),
    -- No foreign key: deleting the target must not withdraw the report.
    target_id          uuid NOT NULL,
    -- NULL for a community.
    author_id          uuid REFERENCES users ON DELETE CASCADE,
    reason             text NOT NULL,
    -- The reporter's details and a copy of the target's text.
    content_ciphertext bytea NOT NULL,
    created_at         timestamptz NOT NULL,
    UNIQUE (reporter_id, client_id)
);
CREATE INDEX reports_by_author ON reports (author_id);
CREATE INDEX reports_by_target ON reports (target_id);

-- Keeps the target's media for operators, even if its author removes it.
CREATE TABLE report_media (
    report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
    media_id  uuid NOT NULL REFERENCES media ON DELETE CASCADE,
    PRIMARY KEY (report_id, media_id)
);
CREATE INDEX report_media_by_media ON report_media (media_id);
