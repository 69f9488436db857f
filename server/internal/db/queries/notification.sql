-- name: CreateNotifications :many
INSERT INTO notifications (member_id, type, actor_id, request_id, post_id, reply_id, offer_id, awaits_email, created_at)
SELECT members.id, @type, sqlc.narg(actor_id), sqlc.narg(request_id), sqlc.narg(post_id), sqlc.narg(reply_id),
    sqlc.narg(offer_id), @awaits_email, @now
FROM members
WHERE members.id = ANY(@member_ids::uuid[]) AND status = 'approved'
RETURNING notifications.id, notifications.member_id;

-- name: IsStayAccepted :one
SELECT (status = 'accepted')::boolean FROM stay_requests WHERE id = @id;

-- name: ListNotifications :many
-- The member is the other party of a request, or else the actor, or else the recipient.
SELECT visible.id, visible.type, visible.actor_id, visible.request_id, visible.post_id,
    visible.created_at, visible.read_at, sqlc.embed(member_summaries),
    (member_summaries.id IN (SELECT * FROM blocked_member_ids(@viewer_id)))::boolean AS has_block,
    request.host_id, request.city, request.check_in, request.check_out,
    request.proposed_check_in, request.proposed_check_out,
    coalesce((SELECT title FROM posts WHERE posts.id = visible.post_id), '')::text AS post_title
FROM visible_notifications(@viewer_id) AS visible
LEFT JOIN stay_requests AS request ON request.id = visible.request_id
JOIN member_summaries ON member_summaries.id
    = coalesce(nullif(request.guest_id, visible.member_id), request.host_id, visible.actor_id, visible.member_id)
WHERE (visible.created_at, visible.id) < (@after_time::timestamptz, @after_id::uuid)
  AND (sqlc.narg(only_id)::uuid IS NULL OR visible.id = sqlc.narg(only_id)::uuid)
ORDER BY visible.created_at DESC, visible.id DESC
LIMIT (SELECT @row_limit::integer);

-- name: MarkNotificationsRead :execrows
UPDATE notifications SET read_at = @now::timestamptz, awaits_email = false
WHERE member_id = @member_id AND read_at IS NULL
  AND (sqlc.narg(subject_id)::uuid IS NULL OR sqlc.narg(subject_id)::uuid IN (id, request_id, post_id));

-- name: MarkApplicationNotificationsRead :exec
UPDATE notifications SET read_at = @now::timestamptz, awaits_email = false
WHERE member_id = ANY(@admin_ids::uuid[]) AND read_at IS NULL
  AND type = 'application_submitted' AND actor_id = ANY(@applicant_ids::uuid[]);

-- name: CountUnreadNotifications :one
SELECT count(*)::integer FROM visible_notifications(@viewer_id) WHERE read_at IS NULL;

-- name: CountWaitingApplicants :one
SELECT count(*)::integer FROM applicants;

-- name: GetNotificationRecipient :one
SELECT * FROM notification_recipients WHERE id = @member_id;

-- name: SaveNotificationPreferences :exec
INSERT INTO notification_preferences (member_id, requests, messages, community, reviews)
VALUES (@member_id, @requests, @messages, @community, @reviews)
ON CONFLICT (member_id) DO UPDATE
SET requests = excluded.requests, messages = excluded.messages, community = excluded.community, reviews = excluded.reviews;

-- name: SavePushToken :exec
-- A session has one token, and a token moves to the session that registered it last.
WITH replaced AS (
    DELETE FROM push_tokens WHERE session_id = @session_id::uuid AND token <> @token::text
)
INSERT INTO push_tokens (token, session_id) VALUES (@token::text, @session_id::uuid)
ON CONFLICT (token) DO UPDATE SET session_id = excluded.session_id;

-- name: ListPushTokens :many
SELECT push_tokens.* FROM push_tokens
JOIN sessions ON sessions.id = push_tokens.session_id
WHERE sessions.member_id = @member_id;

-- name: GetUnreadMessage :one
SELECT messages.thread_id, messages.text, sqlc.embed(member_summaries), sqlc.embed(notification_recipients)
FROM messages
JOIN member_summaries ON member_summaries.id = messages.sender_id
JOIN notification_recipients ON notification_recipients.id = @recipient_id::uuid
WHERE messages.id = @message_id::uuid AND read_at IS NULL AND removed_at IS NULL;

-- name: GetUnreadThread :one
SELECT thread_members.unread_count, sender.name::text AS sender_name
FROM thread_members
JOIN visible_members(@member_id) AS sender ON sender.id = thread_members.other_member_id
WHERE thread_members.thread_id = @thread_id AND thread_members.member_id = @member_id AND unread_count > 0;

-- name: ClaimUnreadNotifications :many
-- Of two concurrent calls, only one receives each row.
UPDATE notifications SET awaits_email = false
WHERE id IN (
    SELECT id FROM notifications AS due WHERE due.awaits_email AND due.created_at <= @cutoff
    LIMIT @row_limit::integer FOR UPDATE SKIP LOCKED
)
RETURNING id, member_id;

-- name: ClaimUnreadThreads :many
-- Of two concurrent calls, only one receives each row.
INSERT INTO thread_emails AS previous (member_id, thread_id, unread_since)
SELECT unread.member_id, unread.thread_id, unread.unread_since
FROM thread_members AS unread
WHERE unread.unread_count > 0 AND unread.unread_since <= @cutoff::timestamptz
  AND NOT EXISTS (
    SELECT FROM thread_emails AS sent
    WHERE sent.member_id = unread.member_id AND sent.thread_id = unread.thread_id AND sent.unread_since = unread.unread_since
  )
ORDER BY unread.member_id, unread.thread_id
LIMIT @row_limit::integer
ON CONFLICT (member_id, thread_id) DO UPDATE SET unread_since = excluded.unread_since
WHERE previous.unread_since <> excluded.unread_since
RETURNING previous.member_id, previous.thread_id;

-- name: DeleteMemberNotificationData :exec
WITH preferences AS (
    DELETE FROM notification_preferences WHERE member_id = @member_id::uuid
), emails AS (
    DELETE FROM thread_emails WHERE member_id = @member_id::uuid
)
DELETE FROM notifications WHERE member_id = @member_id::uuid;
