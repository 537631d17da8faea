-- +goose Up
CREATE TABLE users (
    id uuid PRIMARY KEY,
    -- Lower case, so that the unique index compares without case.
    email text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    display_name text NOT NULL CHECK (display_name <> ''),
    locale text NOT NULL CHECK (locale IN ('en', 'ja')),
    push_enabled boolean NOT NULL,
    photo_version uuid,
    created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    push_token text UNIQUE,
    push_platform text CHECK (push_platform IN ('ios', 'android')),
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    CHECK ((push_token IS NULL) = (push_platform IS NULL))
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE password_resets (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limits (
    -- A keyed hash of the action and the address or account that attempts it.
    key_hash bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE rate_limits, password_resets, sessions, users;
