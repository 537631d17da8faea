-- +goose Up
-- A user, chore type or period almost always determines the household. Without these statistics the
-- planner multiplies the selectivities of the two filters, expects one row, and so reads and sorts
-- a household's whole history in place of one page of an ordered index.
CREATE STATISTICS entries_dependencies (dependencies) ON household_id, user_id, chore_type_id FROM entries;
CREATE STATISTICS daily_totals_dependencies (dependencies) ON household_id, period_id, user_id FROM daily_totals;
CREATE STATISTICS chore_totals_dependencies (dependencies) ON household_id, period_id, user_id FROM chore_totals;

-- +goose Down
DROP STATISTICS entries_dependencies, daily_totals_dependencies, chore_totals_dependencies;
