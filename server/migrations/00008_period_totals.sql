-- +goose Up
-- chore_totals summed over the chore types, so that a member's whole history is one row a period.
CREATE TABLE period_totals (
    household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
    period_id uuid NOT NULL,
    user_id uuid NOT NULL,
    amount bigint NOT NULL,
    entry_count integer NOT NULL,
    PRIMARY KEY (household_id, period_id, user_id)
);

-- +goose StatementBegin
CREATE FUNCTION update_period_total() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO period_totals AS total (household_id, period_id, user_id, amount, entry_count)
    VALUES (NEW.household_id, NEW.period_id, NEW.user_id,
            NEW.amount - coalesce(OLD.amount, 0), NEW.entry_count - coalesce(OLD.entry_count, 0))
    ON CONFLICT (household_id, period_id, user_id) DO UPDATE
    SET amount = total.amount + excluded.amount,
        entry_count = total.entry_count + excluded.entry_count;

    IF NEW.entry_count = 0 THEN
        DELETE FROM period_totals
        WHERE household_id = NEW.household_id AND period_id = NEW.period_id AND user_id = NEW.user_id AND entry_count = 0;
    END IF;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

-- No DELETE trigger: a chore total is removed only when it is zero, or with its household.
-- Creating the trigger blocks writes until the commit, so the backfill below misses none.
CREATE TRIGGER add_chore_total_change AFTER INSERT OR UPDATE ON chore_totals
    FOR EACH ROW EXECUTE FUNCTION update_period_total();

INSERT INTO period_totals (household_id, period_id, user_id, amount, entry_count)
SELECT household_id, period_id, user_id, sum(amount), sum(entry_count)
FROM chore_totals GROUP BY 1, 2, 3 ORDER BY period_id;
ANALYZE period_totals;

-- +goose Down
DROP TRIGGER add_chore_total_change ON chore_totals;
DROP FUNCTION update_period_total;
DROP TABLE period_totals;
