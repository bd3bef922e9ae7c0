CREATE TABLE communities (
    id             uuid PRIMARY KEY,
    chat_id        uuid NOT NULL UNIQUE REFERENCES chats,
    name           text NOT NULL,
    -- The name without case and accents.
    search_text    text NOT NULL,
    description    text NOT NULL DEFAULT '',
    prompt         text,
    join_mode      text NOT NULL CHECK (join_mode IN ('open', 'approval')),
    cover_media_id uuid REFERENCES media,
    creator_id     uuid REFERENCES users ON DELETE SET NULL,
    client_id      uuid,
    created_at     timestamptz NOT NULL,
    UNIQUE (creator_id, client_id)
);
CREATE INDEX communities_by_cover ON communities (cover_media_id) WHERE cover_media_id IS NOT NULL;

CREATE TABLE memberships (
    community_id uuid NOT NULL REFERENCES communities ON DELETE CASCADE,
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    role         text NOT NULL CHECK (role IN ('leader', 'coleader', 'member')),
    status       text NOT NULL CHECK (status IN ('pending', 'active')),
    -- When the current status began, so succession counts time as an active member.
    status_since timestamptz NOT NULL,
    -- The order of the member list and of succession.
    rank         smallint GENERATED ALWAYS AS (
        CASE WHEN status = 'pending' THEN 0 WHEN role = 'leader' THEN 1 WHEN role = 'coleader' THEN 2 ELSE 3 END
    ) STORED,
    PRIMARY KEY (community_id, user_id),
    CHECK (status = 'active' OR role = 'member')
);
CREATE UNIQUE INDEX memberships_one_leader ON memberships (community_id) WHERE role = 'leader';
CREATE INDEX memberships_by_rank ON memberships (community_id, rank, status_since, user_id);
CREATE INDEX memberships_by_user ON memberships (user_id, status_since DESC, community_id DESC);

-- A removed member needs approval to rejoin, even in an open community.
CREATE TABLE removed_members (
    community_id uuid NOT NULL REFERENCES communities ON DELETE CASCADE,
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (community_id, user_id)
);
CREATE INDEX removed_members_by_user ON removed_members (user_id);
