-- +goose Up
CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE households (
    id uuid PRIMARY KEY,
    invite_code text UNIQUE CHECK (invite_code ~ '^[A-Z0-9]{6}$'),
    invite_expires_at timestamptz,
    split_enabled boolean NOT NULL,
    period_type text NOT NULL CHECK (period_type IN ('monthly', 'days')),
    period_start_day integer NOT NULL CHECK (period_start_day BETWEEN 1 AND 28),
    period_days integer NOT NULL CHECK (period_days BETWEEN 7 AND 92),
    currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
    currency_digits integer NOT NULL CHECK (currency_digits BETWEEN 0 AND 3),
    time_zone text NOT NULL,
    sample_seeded boolean NOT NULL,
    created_at timestamptz NOT NULL,
    CHECK ((invite_code IS NULL) = (invite_expires_at IS NULL))
);

-- A row outlives leaving, so that a member who rejoins has their original joined_at.
CREATE TABLE memberships (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
    member_index integer NOT NULL CHECK (member_index IN (0, 1)),
    joined_at timestamptz NOT NULL,
    left_at timestamptz,
    PRIMARY KEY (user_id, household_id)
);
CREATE INDEX ON memberships (household_id);
CREATE UNIQUE INDEX memberships_two_members ON memberships (household_id, member_index) WHERE left_at IS NULL;
CREATE UNIQUE INDEX memberships_one_household ON memberships (user_id) WHERE left_at IS NULL;

-- Two users who have been members at the same time, stored in both directions.
-- A user may see a former member's name only through such a row.
CREATE TABLE pairings (
    user_id uuid NOT NULL,
    household_id uuid NOT NULL,
    partner_id uuid NOT NULL,
    PRIMARY KEY (user_id, household_id, partner_id),
    FOREIGN KEY (user_id, household_id) REFERENCES memberships ON DELETE CASCADE,
    FOREIGN KEY (partner_id, household_id) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX ON pairings (partner_id, household_id);

-- A member without a row has no essential costs.
CREATE TABLE essential_costs (
    user_id uuid NOT NULL,
    household_id uuid NOT NULL,
    monthly_amount bigint NOT NULL CHECK (monthly_amount BETWEEN 0 AND 100000000),
    items jsonb NOT NULL,
    PRIMARY KEY (household_id, user_id),
    FOREIGN KEY (user_id, household_id) REFERENCES memberships ON DELETE CASCADE
);

CREATE TABLE periods (
    id uuid PRIMARY KEY,
    household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
    period_type text NOT NULL CHECK (period_type IN ('monthly', 'days')),
    start_date date NOT NULL,
    end_date date NOT NULL,
    display_start date NOT NULL,
    display_end date NOT NULL,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    state text NOT NULL CHECK (state IN ('open', 'settled', 'skipped')),
    reminded_at timestamptz,
    CHECK (start_date <= end_date AND starts_at < ends_at),
    UNIQUE (household_id, id),
    UNIQUE (household_id, starts_at),
    CONSTRAINT periods_no_overlap EXCLUDE USING gist (household_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
);
CREATE INDEX periods_awaiting_reminder ON periods (ends_at) WHERE state = 'open' AND reminded_at IS NULL;

-- +goose Down
DROP TABLE periods, essential_costs, pairings, memberships, households;
