-- +goose Up
-- A pairing row is one interval of shared membership, so a pair that forms again has several.
ALTER TABLE pairings
    ADD COLUMN paired_at timestamptz NOT NULL DEFAULT '-infinity',
    ADD COLUMN unpaired_at timestamptz,
    DROP CONSTRAINT pairings_pkey,
    ADD PRIMARY KEY (user_id, household_id, partner_id, paired_at);

-- Derived from pairings on each join: the latest pair was not together at any instant of the period.
ALTER TABLE periods ADD COLUMN ended_before_pairing boolean NOT NULL DEFAULT false;

-- +goose Down
ALTER TABLE periods DROP COLUMN ended_before_pairing;
ALTER TABLE pairings DROP COLUMN paired_at, DROP COLUMN unpaired_at, ADD PRIMARY KEY (user_id, household_id, partner_id);
