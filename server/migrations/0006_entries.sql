CREATE SEQUENCE entry_revisions;

CREATE TABLE entries (
    id                    uuid PRIMARY KEY,
    author_id             uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    date                  date NOT NULL,
    -- The items and the emotion.
    content_ciphertext    bytea NOT NULL,
    visibility            text NOT NULL
        CHECK (visibility IN ('public', 'followers', 'private', 'community')),
    community_id          uuid REFERENCES communities,
    revision              bigint NOT NULL DEFAULT nextval('entry_revisions'),
    -- The key of the save that wrote this revision. NULL if the server wrote it.
    idempotency_key       uuid,
    -- The key of the save that created the entry.
    first_idempotency_key uuid NOT NULL,
    -- When the entry was first shared. Editing does not change it.
    shared_at             timestamptz,
    created_at            timestamptz NOT NULL,
    updated_at            timestamptz NOT NULL,
    -- The included columns let a profile count its visible entries without reading each row.
    CONSTRAINT entries_by_date UNIQUE (author_id, date) INCLUDE (visibility, community_id),
    CHECK ((visibility = 'community') = (community_id IS NOT NULL)),
    CHECK (visibility = 'private' OR shared_at IS NOT NULL)
);
CREATE INDEX entries_for_feed ON entries (author_id, shared_at DESC, id DESC)
    WHERE visibility IN ('public', 'followers');
CREATE INDEX entries_by_community ON entries (community_id, shared_at DESC, id DESC)
    WHERE community_id IS NOT NULL;

CREATE TABLE entry_media (
    entry_id uuid NOT NULL REFERENCES entries ON DELETE CASCADE,
    position smallint NOT NULL CHECK (position BETWEEN 0 AND 3),
    media_id uuid NOT NULL REFERENCES media,
    PRIMARY KEY (entry_id, position) INCLUDE (media_id)
);
CREATE INDEX entry_media_by_media ON entry_media (media_id);

-- A first save has no base revision, so only its key tells a late replay from a new entry.
CREATE TABLE deleted_entries (
    author_id             uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    date                  date NOT NULL,
    first_idempotency_key uuid NOT NULL,
    PRIMARY KEY (author_id, date, first_idempotency_key)
);
