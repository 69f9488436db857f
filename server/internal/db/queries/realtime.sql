-- name: NotifyReplicas :exec
SELECT pg_notify('porchlight_events', @payload::text);

-- name: NotifyPushSessions :exec
-- Sends the event once for each of the member's sessions that has a push token.
SELECT pg_notify('porchlight_events', jsonb_set(@payload::jsonb, '{sessionId}', to_jsonb(sessions.id))::text)
FROM sessions
JOIN push_tokens ON push_tokens.session_id = sessions.id
WHERE sessions.member_id = @member_id;

-- name: ListApprovedSessionIDs :many
SELECT sessions.id
FROM sessions
JOIN members ON members.id = sessions.member_id
WHERE members.id = ANY(@member_ids::uuid[]) AND members.status = 'approved';
