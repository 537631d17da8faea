-- +goose Up
-- Rows belong to the current pair: they are all deleted when either partner leaves.
CREATE TABLE agreements (
    id uuid PRIMARY KEY,
    household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('chore_created', 'chore_changed', 'cost_changed')),
    state text NOT NULL CHECK (state IN ('pending', 'agreed', 'outdated')),
    -- The member for cost_changed, otherwise the chore type.
    subject_id uuid NOT NULL,
    proposed_by uuid NOT NULL,
    -- The last agreed terms; zero and empty for chore_created.
    previous_amount bigint NOT NULL,
    previous_note text NOT NULL,
    amount bigint NOT NULL,
    note text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON agreements (household_id);
CREATE UNIQUE INDEX agreements_one_pending ON agreements (household_id, subject_id) WHERE state = 'pending';

-- A row is visible to its actor and to the partner that the actor had at the time.
CREATE TABLE activities (
    id uuid PRIMARY KEY,
    household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
    kind text NOT NULL,
    actor_id uuid REFERENCES users ON DELETE SET NULL,
    partner_id uuid REFERENCES users ON DELETE SET NULL,
    -- Whose essential costs the row holds; they are deleted with that account.
    subject_user_id uuid REFERENCES users ON DELETE CASCADE,
    entry_id uuid,
    settlement_id uuid,
    before jsonb NOT NULL,
    after jsonb NOT NULL,
    local_date date NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON activities (household_id, created_at, id);
CREATE INDEX ON activities (actor_id);
CREATE INDEX ON activities (partner_id);
CREATE INDEX ON activities (subject_user_id) WHERE subject_user_id IS NOT NULL;

-- +goose Down
DROP TABLE activities, agreements;
