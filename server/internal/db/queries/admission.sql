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
