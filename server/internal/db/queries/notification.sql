-- name: CreateNotifications :exec
INSERT INTO notifications (member_id, type, actor_id, request_id, post_id, reply_id, offer_id, created_at)
SELECT id, @type, sqlc.narg(actor_id), sqlc.narg(request_id), sqlc.narg(post_id), sqlc.narg(reply_id),
    sqlc.narg(offer_id), @now
FROM members
WHERE id = ANY(@member_ids::uuid[]) AND status = 'approved';
