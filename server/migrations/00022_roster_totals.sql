-- +goose Up
-- One row, which the triggers below keep equal to the counts of roster_entries.
CREATE TABLE roster_totals (
    is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
    entry_count integer NOT NULL,
    claimed_count integer NOT NULL
);

-- Adds the counts of changed_entries to the totals, multiplied by the trigger's argument.
-- +goose StatementBegin
CREATE FUNCTION adjust_roster_totals() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
    factor integer := TG_ARGV[0];
BEGIN
    UPDATE roster_totals
    SET entry_count = entry_count + factor * changed.entries, claimed_count = claimed_count + factor * changed.claims
    FROM (SELECT count(*) AS entries, count(claimed_by) AS claims FROM changed_entries) AS changed
    WHERE changed.entries > 0;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER roster_entries_count_inserted AFTER INSERT ON roster_entries
REFERENCING NEW TABLE AS changed_entries EXECUTE FUNCTION adjust_roster_totals('1');

CREATE TRIGGER roster_entries_count_deleted AFTER DELETE ON roster_entries
REFERENCING OLD TABLE AS changed_entries EXECUTE FUNCTION adjust_roster_totals('-1');

CREATE TRIGGER roster_entries_count_updated_from AFTER UPDATE ON roster_entries
REFERENCING OLD TABLE AS changed_entries EXECUTE FUNCTION adjust_roster_totals('-1');

CREATE TRIGGER roster_entries_count_updated_to AFTER UPDATE ON roster_entries
REFERENCING NEW TABLE AS changed_entries EXECUTE FUNCTION adjust_roster_totals('1');

INSERT INTO roster_totals (entry_count, claimed_count) SELECT count(*), count(claimed_by) FROM roster_entries;
