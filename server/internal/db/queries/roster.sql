-- name: SearchRosterEntries :many
SELECT * FROM roster_entries
WHERE email > @after_email
  AND search_text LIKE build_search_pattern(@query_text::text)
ORDER BY email
LIMIT @row_limit::integer;

-- name: GetRosterTotals :one
SELECT entry_count, claimed_count FROM roster_totals;

-- name: FindRosterEmails :many
SELECT email FROM roster_entries WHERE email IN (SELECT unnest(@emails::text[]));

-- name: CreateRosterEntries :exec
INSERT INTO roster_entries (email, name, organization, cohort)
SELECT unnest(@emails::text[]), unnest(@names::text[]), unnest(@organizations::text[]), unnest(@cohorts::text[]);

-- name: ListRosterClaimantIDs :many
-- The members who were admitted before their address was on the roster.
SELECT members.id FROM members
JOIN roster_entries AS entry ON entry.email = members.email AND entry.claimed_by IS NULL
WHERE members.status IN ('approved', 'suspended');

-- name: ClaimRosterEntries :exec
WITH claimed AS (
    UPDATE roster_entries AS entry SET claimed_by = claimant.id
    FROM members AS claimant
    WHERE claimant.id = ANY(@member_ids::uuid[]) AND entry.email = claimant.email AND entry.claimed_by IS NULL
    RETURNING entry.claimed_by, entry.cohort
)
UPDATE members SET cohort = claimed.cohort FROM claimed WHERE members.id = claimed.claimed_by AND claimed.cohort <> '';

-- name: DeleteRosterEntry :one
DELETE FROM roster_entries WHERE id = @id RETURNING *;

-- name: ClearMemberCohort :exec
UPDATE members SET cohort = '' WHERE id = @id AND cohort = @cohort;

-- name: DeleteMemberRosterEntries :exec
DELETE FROM roster_entries WHERE roster_entries.id IN (SELECT own.id FROM own_roster_entries(@member_id::uuid) AS own);
