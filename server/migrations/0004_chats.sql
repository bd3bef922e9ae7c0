CREATE TABLE chats (
    id                   uuid PRIMARY KEY,
    -- A send holds this row's lock until it commits, so numbers become visible in order.
    last_sequence_number bigint NOT NULL DEFAULT 0
);

-- The two users of a conversation, or the active members of a community.
CREATE TABLE chat_members (
    chat_id                   uuid NOT NULL REFERENCES chats ON DELETE CASCADE,
    user_id                   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    last_read_sequence_number bigint NOT NULL DEFAULT 0,
    is_muted                  boolean NOT NULL DEFAULT false,
    PRIMARY KEY (chat_id, user_id)
);
CREATE INDEX chat_members_by_user ON chat_members (user_id);

CREATE TABLE conversations (
    id             uuid PRIMARY KEY,
    chat_id        uuid NOT NULL UNIQUE REFERENCES chats ON DELETE CASCADE,
    first_user_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    second_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at     timestamptz NOT NULL,
    CHECK (first_user_id < second_user_id),
    UNIQUE (first_user_id, second_user_id)
);
CREATE INDEX conversations_by_second_user ON conversations (second_user_id);

CREATE TABLE messages (
    id              uuid PRIMARY KEY,
    chat_id         uuid NOT NULL REFERENCES chats ON DELETE CASCADE,
    sequence_number bigint NOT NULL,
    sender_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    client_id       uuid NOT NULL,
    text_ciphertext bytea,
    media_id        uuid REFERENCES media,
    is_thanks       boolean NOT NULL DEFAULT false,
    created_at      timestamptz NOT NULL,
    -- A deleted message keeps its row without content, so that a replayed send cannot restore it.
    deleted_at      timestamptz,
    UNIQUE (chat_id, sequence_number),
    UNIQUE (sender_id, client_id)
);
CREATE INDEX messages_by_media ON messages (media_id) WHERE media_id IS NOT NULL;
