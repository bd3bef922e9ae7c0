CREATE TABLE media (
    id              uuid PRIMARY KEY,
    -- No cascade: deleting a row must also queue the deletion of its files.
    owner_id        uuid NOT NULL REFERENCES users,
    client_id       uuid NOT NULL,
    kind            text NOT NULL CHECK (kind IN ('photo', 'video')),
    status          text NOT NULL CHECK (status IN ('uploading', 'ready', 'failed')),
    -- The secret key of this row's files.
    key_ciphertext  bytea NOT NULL,
    total_bytes     bigint NOT NULL,
    received_bytes  bigint NOT NULL DEFAULT 0,
    -- The length of each stored chunk of an unfinished upload.
    chunk_sizes     jsonb,
    content_type    text NOT NULL DEFAULT '',
    content_bytes   bigint NOT NULL DEFAULT 0,
    -- 0 for a video without a poster.
    thumbnail_bytes bigint NOT NULL DEFAULT 0,
    -- The photo from which a video's thumbnail was copied. It is deleted with the video at the latest.
    poster_media_id uuid,
    width           integer NOT NULL DEFAULT 0,
    height          integer NOT NULL DEFAULT 0,
    duration_sec    integer,
    -- When the upload is deleted unless it is attached. NULL once it has been found attached.
    expires_at      timestamptz,
    created_at      timestamptz NOT NULL,
    UNIQUE (owner_id, client_id)
);
CREATE INDEX media_by_expiry ON media (expires_at) WHERE expires_at IS NOT NULL;

ALTER TABLE users ADD COLUMN avatar_media_id uuid REFERENCES media;
CREATE INDEX users_by_avatar ON users (avatar_media_id) WHERE avatar_media_id IS NOT NULL;
