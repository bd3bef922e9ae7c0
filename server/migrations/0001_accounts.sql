CREATE TABLE users (
    id                 uuid PRIMARY KEY,
    -- The address and the handle become NULL on deletion, so that both can be registered again.
    email_hash         bytea UNIQUE,
    email_ciphertext   bytea,
    -- NULL until profile setup.
    handle             text UNIQUE CHECK (handle ~ '^[a-z0-9_]{3,20}$'),
    display_name       text NOT NULL DEFAULT '',
    bio                text NOT NULL DEFAULT '',
    -- The handle and the display name without case and accents.
    search_text        text NOT NULL DEFAULT '',
    is_private         boolean NOT NULL DEFAULT false,
    default_visibility text NOT NULL DEFAULT 'private'
        CHECK (default_visibility IN ('public', 'followers', 'private')),
    -- The shared_at of the user's newest public or followers entry.
    last_shared_at     timestamptz,
    terms_accepted_at  timestamptz,
    suspended_at       timestamptz,
    deleted_at         timestamptz,
    created_at         timestamptz NOT NULL
-- Free space in each page lets a save update last_shared_at without writing to the indexes.
) WITH (fillfactor = 90);

CREATE TABLE sign_in_codes (
    id                bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    email_hash        bytea NOT NULL,
    ip_hash           bytea NOT NULL,
    code_hash         bytea NOT NULL,
    wrong_guess_count integer NOT NULL DEFAULT 0,
    consumed_at       timestamptz,
    created_at        timestamptz NOT NULL
);
CREATE INDEX sign_in_codes_by_email ON sign_in_codes (email_hash, id DESC);
CREATE INDEX sign_in_codes_by_ip ON sign_in_codes (ip_hash, created_at);

-- One row per signed-in device. Deleting the row revokes its tokens.
CREATE TABLE sign_ins (
    id           uuid PRIMARY KEY,
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    generation   integer NOT NULL,
    refreshed_at timestamptz NOT NULL,
    created_at   timestamptz NOT NULL
);
CREATE INDEX sign_ins_by_user ON sign_ins (user_id);
