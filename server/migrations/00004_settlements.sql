-- +goose Up
CREATE TABLE settlements (
    id uuid PRIMARY KEY,
    household_id uuid NOT NULL,
    period_id uuid NOT NULL,
    state text NOT NULL CHECK (state IN ('active', 'reopened', 'replaced')),
    user1_id uuid REFERENCES users ON DELETE SET NULL,
    user2_id uuid REFERENCES users ON DELETE SET NULL,
    total bigint NOT NULL CHECK (total BETWEEN 1 AND 100000000),
    in1 bigint NOT NULL CHECK (in1 BETWEEN 0 AND 100000000),
    in2 bigint NOT NULL CHECK (in2 BETWEEN 0 AND 100000000),
    pay1 bigint NOT NULL CHECK (pay1 >= 0),
    pay2 bigint NOT NULL CHECK (pay2 >= 0),
    hw1 bigint NOT NULL CHECK (hw1 >= 0),
    hw2 bigint NOT NULL CHECK (hw2 >= 0),
    share1 bigint NOT NULL,
    share2 bigint NOT NULL,
    -- Items name their payer by member index, so deleting an account leaves no user id in them.
    budget_items jsonb NOT NULL,
    previously_paid1 bigint NOT NULL,
    previously_paid2 bigint NOT NULL,
    paid_at1 timestamptz,
    paid_at2 timestamptz,
    -- The household's schedule at confirmation; figures are prefilled only under the same one.
    period_type text NOT NULL,
    period_start_day integer NOT NULL,
    period_days integer NOT NULL,
    replaces_settlement_id uuid UNIQUE REFERENCES settlements ON DELETE CASCADE,
    reopen_requested_by uuid REFERENCES users ON DELETE SET NULL,
    settled_by uuid REFERENCES users ON DELETE SET NULL,
    settled_at timestamptz NOT NULL,
    CHECK (in1 + in2 > 0),
    CHECK (share1 + share2 = total),
    FOREIGN KEY (household_id, period_id) REFERENCES periods (household_id, id) ON DELETE CASCADE
);
CREATE UNIQUE INDEX settlements_one_per_period ON settlements (period_id) WHERE state <> 'replaced';
CREATE INDEX ON settlements (household_id, settled_at, id);
CREATE INDEX ON settlements (user1_id);
CREATE INDEX ON settlements (user2_id);
CREATE INDEX ON settlements (settled_by);
CREATE INDEX ON settlements (reopen_requested_by) WHERE reopen_requested_by IS NOT NULL;

-- +goose Down
DROP TABLE settlements;
