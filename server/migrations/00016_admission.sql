-- +goose Up
CREATE TABLE roster_entries (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Lower case.
    email text NOT NULL UNIQUE,
    name text NOT NULL,
    organization text NOT NULL,
    cohort text NOT NULL,
    -- The first admitted member who had this address. They keep the claim if their address changes.
    claimed_by uuid REFERENCES members,
    search_text text NOT NULL GENERATED ALWAYS AS (
        normalize_search_text(name || ' ' || email || ' ' || organization || ' ' || cohort)
    ) STORED
);

CREATE INDEX roster_entries_claimed_by_idx ON roster_entries (claimed_by);
CREATE INDEX roster_entries_search_idx ON roster_entries USING gin (search_text gin_trgm_ops);

-- An entry with a member's address is not theirs if another member has claimed it.
CREATE FUNCTION own_roster_entries(member_id uuid) RETURNS SETOF roster_entries
LANGUAGE sql STABLE AS $$
    SELECT * FROM roster_entries
    WHERE claimed_by = member_id
       OR (claimed_by IS NULL AND email = (SELECT email FROM members WHERE members.id = member_id))
$$;

-- The addresses of accounts that were deleted during a suspension.
CREATE TABLE flagged_addresses (
    email_hmac bytea PRIMARY KEY,
    -- The member who has applied with this address since.
    applicant_id uuid UNIQUE REFERENCES members
);

-- The admins' queue. An applicant is verified by an unclaimed roster entry, unless the address is flagged.
CREATE VIEW applicants AS
SELECT members.id, members.email, members.name, members.organization, members.application_reason, members.applied_at,
    (flag.applicant_id IS NOT NULL)::boolean AS is_flagged,
    (entry.id IS NOT NULL AND flag.applicant_id IS NULL)::boolean AS is_verified,
    coalesce(entry.name, '')::text AS roster_name,
    coalesce(entry.cohort, '')::text AS roster_cohort
FROM members
LEFT JOIN roster_entries AS entry ON entry.email = members.email AND entry.claimed_by IS NULL
LEFT JOIN flagged_addresses AS flag ON flag.applicant_id = members.id
WHERE members.status = 'pending' AND members.applied_at IS NOT NULL;
