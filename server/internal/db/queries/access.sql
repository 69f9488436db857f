-- name: GetMember :one
SELECT * FROM members WHERE id = @id;

-- name: LockMembers :many
-- FOR NO KEY UPDATE lets other transactions insert rows that refer to these members.
SELECT * FROM members WHERE id = ANY(@ids::uuid[]) ORDER BY id FOR NO KEY UPDATE;

-- name: GetVisibleMemberSummary :one
SELECT sqlc.embed(member_summaries)
FROM visible_members(@viewer_id) AS visible
CROSS JOIN summarize_member(visible) AS member_summaries
WHERE visible.id = @member_id::uuid;

-- name: CreateAuditEntry :exec
INSERT INTO audit_entries (admin_id, action, member_id, target_id, created_at)
VALUES (@admin_id, @action, @member_id, @target_id, @now);

-- name: GetCommunity :one
SELECT name, rules, contact_email FROM community;
