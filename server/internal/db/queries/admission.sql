-- name: SaveApplication :one
UPDATE members
SET name = @name, organization = @organization, application_reason = @reason,
    applied_at = coalesce(applied_at, @now::timestamptz)
WHERE id = @id
RETURNING *;

-- name: ListAdminIDs :many
SELECT id FROM members WHERE role = 'admin' AND status = 'approved';

-- name: SetMemberStatus :exec
UPDATE members SET status = @status WHERE id = @id;

-- name: ApproveAsAdmin :exec
UPDATE members SET status = 'approved', role = 'admin' WHERE id = @id;

-- name: DecideApplications :exec
WITH decided AS (
    UPDATE members SET status = @status WHERE members.id = ANY(@member_ids::uuid[]) RETURNING members.id
)
INSERT INTO audit_entries (admin_id, action, member_id, created_at)
SELECT @admin_id::uuid, @action::audit_action, decided.id, @now::timestamptz FROM decided;

-- name: ListApplicants :many
SELECT * FROM applicants
WHERE (applied_at, id) > (@after_time::timestamptz, @after_id::uuid)
ORDER BY applied_at, id
LIMIT @row_limit::integer;

-- name: CountApplicants :one
SELECT count(*)::integer AS total_count, (count(*) FILTER (WHERE is_verified))::integer AS verified_count FROM applicants;

-- name: ListVerifiedApplicantIDs :many
SELECT id FROM applicants WHERE is_verified;

-- name: FlagAddress :exec
INSERT INTO flagged_addresses (email_hmac) VALUES (@email_hmac) ON CONFLICT DO NOTHING;

-- name: IsAddressFlagged :one
SELECT EXISTS (SELECT FROM flagged_addresses WHERE email_hmac = @email_hmac);

-- name: LinkAddressFlag :exec
UPDATE flagged_addresses SET applicant_id = @applicant_id::uuid WHERE email_hmac = @email_hmac;

-- name: UnlinkAddressFlag :exec
UPDATE flagged_addresses SET applicant_id = NULL WHERE applicant_id = @applicant_id::uuid;

-- name: DeleteAddressFlags :exec
DELETE FROM flagged_addresses WHERE applicant_id = ANY(@applicant_ids::uuid[]);
