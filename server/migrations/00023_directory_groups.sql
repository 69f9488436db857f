-- +goose Up
DROP INDEX members_directory_idx;

CREATE TYPE directory_group_kind AS ENUM ('cohort', 'place');

-- The number of the directory's members in each cohort, the empty one included, and in each shown city.
CREATE TABLE directory_groups (
    kind directory_group_kind NOT NULL,
    value text NOT NULL,
    member_count integer NOT NULL,
    PRIMARY KEY (kind, value)
);

-- The groups that count a member, each with the given weight as its member_count.
CREATE FUNCTION list_directory_groups(member members, weight integer) RETURNS SETOF directory_groups
LANGUAGE sql IMMUTABLE AS $$
    SELECT kind, value, weight
    FROM (VALUES
        ('cohort'::directory_group_kind, member.cohort),
        ('place', CASE WHEN member.show_location THEN member.place_id::text END)
    ) AS groups (kind, value)
    WHERE is_in_directory(member) AND value IS NOT NULL
$$;

-- Writes only the groups whose count changes, in key order, so that two statements do not deadlock.
-- +goose StatementBegin
CREATE FUNCTION adjust_directory_groups() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
    changes directory_groups[] := ARRAY(SELECT list_directory_groups(new_members, 1) FROM new_members);
BEGIN
    IF TG_OP = 'UPDATE' THEN
        changes := changes || ARRAY(SELECT list_directory_groups(old_members, -1) FROM old_members);
    END IF;
    INSERT INTO directory_groups
    SELECT kind, value, sum(member_count) FROM unnest(changes) GROUP BY kind, value HAVING sum(member_count) <> 0 ORDER BY kind, value
    ON CONFLICT (kind, value) DO UPDATE SET member_count = directory_groups.member_count + excluded.member_count;
    DELETE FROM directory_groups WHERE member_count = 0 AND (kind, value) IN (SELECT kind, value FROM unnest(changes));
    RETURN NULL;
END
$$;
-- +goose StatementEnd

-- No member's row is ever deleted.
CREATE TRIGGER members_count_inserted AFTER INSERT ON members
REFERENCING NEW TABLE AS new_members EXECUTE FUNCTION adjust_directory_groups();

CREATE TRIGGER members_count_updated AFTER UPDATE ON members
REFERENCING OLD TABLE AS old_members NEW TABLE AS new_members EXECUTE FUNCTION adjust_directory_groups();

INSERT INTO directory_groups
SELECT kind, value, sum(member_count) FROM members, list_directory_groups(members, 1) GROUP BY kind, value;
