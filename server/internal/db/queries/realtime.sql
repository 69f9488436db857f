-- name: NotifyReplicas :exec
SELECT pg_notify('porchlight_events', @payload::text);
