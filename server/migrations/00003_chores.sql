-- +goose Up
CREATE TABLE chore_types (
    id uuid PRIMARY KEY,
    household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
    name text NOT NULL CHECK (name <> ''),
    unit_value bigint NOT NULL CHECK (unit_value BETWEEN 0 AND 100000),
    note text NOT NULL,
    icon text NOT NULL,
    interval_days integer CHECK (interval_days BETWEEN 1 AND 365),
    active boolean NOT NULL,
    -- A deleted type is a tombstone: hidden from users, but a queued entry may still name it.
    state text NOT NULL CHECK (state IN ('listed', 'archived', 'deleted')),
    sort_order integer NOT NULL,
    revision integer NOT NULL,
    updated_at timestamptz NOT NULL,
    UNIQUE (household_id, id)
);

CREATE TABLE chore_type_revisions (
    household_id uuid NOT NULL,
    chore_type_id uuid NOT NULL,
    revision integer NOT NULL,
    unit_value bigint NOT NULL CHECK (unit_value BETWEEN 0 AND 100000),
    PRIMARY KEY (household_id, chore_type_id, revision),
    FOREIGN KEY (household_id, chore_type_id) REFERENCES chore_types (household_id, id) ON DELETE CASCADE
);

CREATE TABLE entries (
    id uuid PRIMARY KEY,
    household_id uuid NOT NULL,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    chore_type_id uuid NOT NULL,
    period_id uuid NOT NULL,
    value_snapshot bigint NOT NULL CHECK (value_snapshot BETWEEN 0 AND 100000),
    done_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    chore_type_revision integer NOT NULL,
    quantity integer NOT NULL CHECK (quantity BETWEEN 1 AND 10),
    local_date date NOT NULL,
    thanked boolean NOT NULL,
    deleted boolean NOT NULL,
    -- The updatedAt values, as sent, of writes that were clamped to the server's time.
    clamped_write_times jsonb,
    FOREIGN KEY (household_id, period_id) REFERENCES periods (household_id, id) ON DELETE CASCADE,
    FOREIGN KEY (household_id, chore_type_id, chore_type_revision) REFERENCES chore_type_revisions ON DELETE CASCADE
);
-- One keyset index for each list filter. A period filter is a range of done_at.
CREATE INDEX ON entries (household_id, done_at, id);
CREATE INDEX ON entries (chore_type_id, done_at, id);
CREATE INDEX ON entries (user_id, done_at, id);

-- Totals of the entries that are not deleted. Their size depends on the calendar and not on the
-- entry count. The nil UUID in user_id stands for a deleted account.
CREATE TABLE daily_totals (
    household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
    period_id uuid NOT NULL,
    user_id uuid NOT NULL,
    amount bigint NOT NULL,
    entry_count integer NOT NULL,
    local_date date NOT NULL,
    PRIMARY KEY (period_id, user_id, local_date)
);
CREATE INDEX ON daily_totals (household_id, local_date);

CREATE TABLE chore_totals (
    household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
    period_id uuid NOT NULL,
    user_id uuid NOT NULL,
    chore_type_id uuid NOT NULL,
    amount bigint NOT NULL,
    quantity integer NOT NULL,
    entry_count integer NOT NULL,
    PRIMARY KEY (household_id, period_id, user_id, chore_type_id)
);

-- Adds changed_entries to the totals, multiplied by the trigger's argument (1 or -1).
-- +goose StatementBegin
CREATE FUNCTION update_entry_totals() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    factor CONSTANT integer := TG_ARGV[0];
    deleted_user_id CONSTANT uuid := '00000000-0000-0000-0000-000000000000';
BEGIN
    INSERT INTO daily_totals AS total (household_id, period_id, user_id, local_date, amount, entry_count)
    SELECT household_id, period_id, coalesce(user_id, deleted_user_id), local_date,
           factor * sum(value_snapshot * quantity), factor * count(*)
    FROM changed_entries WHERE NOT deleted GROUP BY 1, 2, 3, 4
    ON CONFLICT (period_id, user_id, local_date) DO UPDATE
    SET amount = total.amount + excluded.amount,
        entry_count = total.entry_count + excluded.entry_count;

    INSERT INTO chore_totals AS total (household_id, period_id, user_id, chore_type_id, amount, quantity, entry_count)
    SELECT household_id, period_id, coalesce(user_id, deleted_user_id), chore_type_id,
           factor * sum(value_snapshot * quantity), factor * sum(quantity), factor * count(*)
    FROM changed_entries WHERE NOT deleted GROUP BY 1, 2, 3, 4
    ON CONFLICT (household_id, period_id, user_id, chore_type_id) DO UPDATE
    SET amount = total.amount + excluded.amount,
        quantity = total.quantity + excluded.quantity,
        entry_count = total.entry_count + excluded.entry_count;

    IF factor < 0 THEN
        DELETE FROM daily_totals
        WHERE entry_count = 0 AND period_id = ANY (ARRAY(SELECT DISTINCT period_id FROM changed_entries));
        DELETE FROM chore_totals
        WHERE entry_count = 0
          AND household_id = ANY (ARRAY(SELECT DISTINCT household_id FROM changed_entries))
          AND period_id = ANY (ARRAY(SELECT DISTINCT period_id FROM changed_entries));
    END IF;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

-- No DELETE trigger: rows are removed only with their household, which removes its totals too.
CREATE TRIGGER add_inserted_entries AFTER INSERT ON entries
    REFERENCING NEW TABLE AS changed_entries EXECUTE FUNCTION update_entry_totals('1');
CREATE TRIGGER add_updated_entries AFTER UPDATE ON entries
    REFERENCING NEW TABLE AS changed_entries EXECUTE FUNCTION update_entry_totals('1');
CREATE TRIGGER subtract_replaced_entries AFTER UPDATE ON entries
    REFERENCING OLD TABLE AS changed_entries EXECUTE FUNCTION update_entry_totals('-1');

-- +goose Down
DROP TABLE chore_totals, daily_totals, entries, chore_type_revisions, chore_types;
DROP FUNCTION update_entry_totals;
