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

CREATE TABLE notifications (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    action     text NOT NULL,
    actor_id   uuid REFERENCES users ON DELETE CASCADE,
    target_id  uuid NOT NULL,
    comment_id uuid REFERENCES comments ON DELETE CASCADE,
    read_at    timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX notifications_by_user ON notifications (user_id, created_at DESC, id DESC);
CREATE INDEX notifications_by_actor ON notifications (actor_id) WHERE actor_id IS NOT NULL;
CREATE INDEX notifications_by_comment ON notifications (comment_id) WHERE comment_id IS NOT NULL;

CREATE TABLE push_tokens (
    sign_in_id uuid PRIMARY KEY REFERENCES sign_ins ON DELETE CASCADE,
    token      text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL
);

CREATE TABLE announcements (
    id         uuid PRIMARY KEY,
    title      text NOT NULL,
    body       text NOT NULL,
    created_at timestamptz NOT NULL
);
