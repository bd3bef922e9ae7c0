CREATE INDEX users_by_search_text ON users USING gin (search_text gin_trgm_ops);

CREATE TABLE follows (
    follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    followee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    status      text NOT NULL CHECK (status IN ('pending', 'accepted')),
    created_at  timestamptz NOT NULL,
    PRIMARY KEY (follower_id, followee_id),
    CHECK (follower_id <> followee_id)
);
CREATE INDEX follows_by_followee ON follows (followee_id, status, created_at DESC, follower_id DESC);

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_by_blocked ON blocks (blocked_id, blocker_id);

CREATE TABLE likes (
    entry_id   uuid NOT NULL REFERENCES entries ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (entry_id, user_id)
);
CREATE INDEX likes_by_user ON likes (user_id);

CREATE TABLE comments (
    id              uuid PRIMARY KEY,
    entry_id        uuid NOT NULL REFERENCES entries ON DELETE CASCADE,
    author_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    client_id       uuid NOT NULL,
    text_ciphertext bytea NOT NULL,
    -- The entry's effective audience when the comment was written. The community id has no foreign
    -- key: once the community is deleted nobody is its member, so the comment stays restricted.
    visibility      text NOT NULL
        CHECK (visibility IN ('public', 'followers', 'private', 'community')),
    community_id    uuid,
    created_at      timestamptz NOT NULL,
    UNIQUE (author_id, client_id)
);
CREATE INDEX comments_by_entry ON comments (entry_id, created_at, id);
