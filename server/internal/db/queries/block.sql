-- name: GetBlockableMember :one
-- A member who is hidden from the viewer can be blocked too, so that neither their reinstatement nor
-- the end of their own block reopens the thread.
SELECT members.id, members.name,
    EXISTS (SELECT FROM visible_members(@viewer_id::uuid) AS visible WHERE visible.id = members.id) AS is_visible,
    members.photo_key
FROM members
WHERE members.id = @member_id::uuid AND members.id <> @viewer_id::uuid AND members.status <> 'deleted'
  AND (EXISTS (SELECT FROM visible_members(@viewer_id::uuid) AS visible WHERE visible.id = members.id)
    OR members.id IN (SELECT * FROM thread_partner_ids(@viewer_id::uuid))
    OR members.id IN (SELECT blocked_id FROM blocks WHERE blocker_id = @viewer_id::uuid));

-- name: CreateBlock :exec
INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES (@blocker_id, @blocked_id, @now)
ON CONFLICT DO NOTHING;

-- name: DeleteBlock :execrows
DELETE FROM blocks WHERE blocker_id = @blocker_id AND blocked_id = @blocked_id;

-- name: DeleteMemberBlocks :exec
DELETE FROM blocks WHERE blocker_id = @member_id OR blocked_id = @member_id;

-- name: ListBlocks :many
SELECT members.id, members.name, blocks.created_at
FROM blocks
JOIN members ON members.id = blocks.blocked_id
WHERE blocks.blocker_id = @blocker_id
  AND (blocks.created_at, blocks.blocked_id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY blocks.created_at DESC, blocks.blocked_id DESC
LIMIT @row_limit::integer;
