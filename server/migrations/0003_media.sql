CREATE TABLE media (
    id              uuid PRIMARY KEY,
    -- No cascade: the row must outlive its files, so erasure deletes both explicitly.
    owner_id        uuid NOT NULL REFERENCES users,
    client_id       uuid NOT NULL,
    kind            text NOT NULL CHECK (kind IN ('photo', 'video')),
    status          text NOT NULL CHECK (status IN ('uploading', 'ready', 'failed')),
    key_ciphertext  bytea NOT NULL,
    total_bytes     bigint NOT NULL,
    received_bytes  bigint NOT NULL DEFAULT 0,
    width           integer NOT NULL DEFAULT 0,
    height          integer NOT NULL DEFAULT 0,
    duration_sec    integer,
    created_at      timestamptz NOT NULL,
    UNIQUE (owner_id, client_id)
);

ALTER TABLE users ADD COLUMN avatar_media_id uuid REFERENCES media;
CREATE INDEX users_by_avatar ON users (avatar_media_id) WHERE avatar_media_id IS NOT NULL;
