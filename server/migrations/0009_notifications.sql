-- A user without a row has every preference on.
CREATE TABLE notification_prefs (
    user_id    uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    follow     boolean NOT NULL DEFAULT true,
    "like"     boolean NOT NULL DEFAULT true,
    comment    boolean NOT NULL DEFAULT true,
    message    boolean NOT NULL DEFAULT true,
    community  boolean NOT NULL DEFAULT true,
    news       boolean NOT NULL DEFAULT true,
    updated_at timestamptz NOT NULL
);

-- A row outlives the like or follow that caused it, so that repeating the action notifies nobody.
CREATE TABLE notifications (
    id            uuid PRIMARY KEY,
    -- Shared by the rows that one statement inserts, which one job pushes.
    batch_id      uuid NOT NULL,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    action        text NOT NULL,
    actor_id      uuid REFERENCES users ON DELETE CASCADE,
    target_id     uuid NOT NULL,
    -- Distinguishes the occurrences of an action on one target that each deserve a notification.
    occurrence_id uuid NOT NULL,
    comment_id    uuid REFERENCES comments ON DELETE CASCADE,
    message_id    uuid REFERENCES messages ON DELETE CASCADE,
    read_at       timestamptz,
    created_at    timestamptz NOT NULL,
    UNIQUE (target_id, user_id, action, occurrence_id)
);
CREATE INDEX notifications_by_user ON notifications (user_id, created_at DESC, batch_id DESC);
CREATE INDEX notifications_unread ON notifications (user_id, created_at DESC, batch_id DESC)
    WHERE read_at IS NULL;
CREATE INDEX notifications_by_batch ON notifications (batch_id);
CREATE INDEX notifications_by_actor ON notifications (actor_id) WHERE actor_id IS NOT NULL;
CREATE INDEX notifications_by_comment ON notifications (comment_id) WHERE comment_id IS NOT NULL;
CREATE INDEX notifications_by_message ON notifications (message_id) WHERE message_id IS NOT NULL;

CREATE TABLE push_tokens (
    sign_in_id uuid PRIMARY KEY REFERENCES sign_ins ON DELETE CASCADE,
    token      text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL
);

CREATE TABLE announcements (
    id           uuid PRIMARY KEY,
    title        text NOT NULL,
    body         text NOT NULL,
    -- Users are notified in id order, and an interrupted delivery resumes after this id.
    last_user_id uuid NOT NULL,
    created_at   timestamptz NOT NULL
);
