-- name: NotifyReplicas :exec
SELECT pg_notify('porchlight_events', @payload::text);

-- name: ListApprovedSessionIDs :many
SELECT sessions.id
FROM sessions
JOIN members ON members.id = sessions.member_id
WHERE members.id = ANY(@member_ids::uuid[]) AND members.status = 'approved';
