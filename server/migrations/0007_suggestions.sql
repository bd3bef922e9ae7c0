CREATE TABLE suggestion_quotas (
    user_id       uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    utc_date      date NOT NULL,
    request_count integer NOT NULL
);
