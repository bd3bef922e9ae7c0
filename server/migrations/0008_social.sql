-- The users who fail visibility.IsActive.
CREATE INDEX users_inactive ON users (id) WHERE handle IS NULL OR suspended_at IS NOT NULL OR deleted_at IS NOT NULL;

CREATE TABLE follows (
    follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    followee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    status      text NOT NULL CHECK (status IN ('pending', 'accepted')),
    created_at  timestamptz NOT NULL,
    PRIMARY KEY (follower_id, followee_id),
    CHECK (follower_id <> followee_id)
);
CREATE INDEX follows_by_follower ON follows (follower_id, status, created_at DESC, followee_id DESC);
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
CREATE INDEX likes_by_entry ON likes (entry_id, created_at DESC, user_id DESC);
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
CREATE INDEX comments_by_entry ON comments (entry_id, created_at, id) INCLUDE (author_id, visibility, community_id);

-- Keeps a replayed request from restoring a deleted comment.
CREATE TABLE deleted_comments (
    author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    client_id uuid NOT NULL,
    PRIMARY KEY (author_id, client_id)
);

-- Every suffix of each user's and community's search_text, so that a substring search is a range
-- scan. Unlike a trigram index, it serves one or two characters and returns matches in order.
CREATE TABLE name_suffixes (
    row_id     uuid NOT NULL,
    position   integer NOT NULL,
    table_name text NOT NULL,
    -- 0 at the start of the text, 1 at the start of a later word, 2 inside a word.
    rank       smallint NOT NULL,
    -- At most 16 characters, as in package namesearch.
    suffix     text COLLATE "C" NOT NULL,
    PRIMARY KEY (row_id, position)
);
CREATE INDEX name_suffixes_of_users ON name_suffixes (rank, suffix, row_id) INCLUDE (position)
    WHERE table_name = 'users';
CREATE INDEX name_suffixes_of_communities ON name_suffixes (rank, suffix, row_id) INCLUDE (position)
    WHERE table_name = 'communities';

CREATE FUNCTION index_name_suffixes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF NEW.search_text IS DISTINCT FROM OLD.search_text THEN
        DELETE FROM name_suffixes WHERE TG_OP <> 'INSERT' AND row_id = OLD.id;
        INSERT INTO name_suffixes (row_id, position, table_name, rank, suffix)
        SELECT NEW.id, position, TG_TABLE_NAME,
            CASE WHEN position = 1 THEN 0 WHEN substr(NEW.search_text, position - 1, 1) = ' ' THEN 1 ELSE 2 END,
            substr(NEW.search_text, position, 16)
        FROM generate_series(1, length(NEW.search_text)) AS position;
    END IF;
    RETURN NULL;
END
$$;

CREATE TRIGGER index_name_suffixes AFTER INSERT OR DELETE OR UPDATE OF search_text ON users
    FOR EACH ROW EXECUTE FUNCTION index_name_suffixes();

CREATE TRIGGER index_name_suffixes AFTER INSERT OR DELETE OR UPDATE OF search_text ON communities
    FOR EACH ROW EXECUTE FUNCTION index_name_suffixes();
