-- name: FindOrCreateMember :one
-- The no-op update locks and returns an existing row.
INSERT INTO members (email, created_at) VALUES (@email::text, @now)
ON CONFLICT (email) DO UPDATE SET status = members.status
RETURNING *;
