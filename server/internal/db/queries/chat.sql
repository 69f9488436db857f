-- name: FindOrCreateThread :one
-- The update changes nothing; it makes the statement return, and lock, an existing row.
WITH thread AS (
    INSERT INTO threads (member_a, member_b)
    VALUES (least(@member_id::uuid, @other_member_id::uuid), greatest(@member_id::uuid, @other_member_id::uuid))
    ON CONFLICT (member_a, member_b) DO UPDATE SET last_sequence = threads.last_sequence
    RETURNING id, member_a, member_b
), sides AS (
    INSERT INTO thread_members (thread_id, member_id, other_member_id)
    SELECT id, member_a, member_b FROM thread
    UNION ALL
    SELECT id, member_b, member_a FROM thread
    ON CONFLICT DO NOTHING
)
SELECT id FROM thread;

-- name: SetThreadRequest :exec
WITH thread AS (
    UPDATE threads SET request_id = @request_id::uuid WHERE id = @thread_id
)
UPDATE thread_members SET last_activity_at = @now::timestamptz WHERE thread_id = @thread_id;

-- name: GetThreadWithMember :one
SELECT threads.id, threads.request_id, own.read_sequence, own.last_activity_at,
    other.read_sequence AS other_read_sequence,
    sqlc.embed(member_summaries),
    EXISTS (SELECT FROM blocks WHERE blocker_id = own.member_id AND blocked_id = other.member_id) AS is_blocked_by_viewer,
    EXISTS (SELECT FROM blocks WHERE blocker_id = other.member_id AND blocked_id = own.member_id) AS has_blocked_viewer
FROM threads
JOIN thread_members AS own ON own.thread_id = threads.id AND own.member_id = @viewer_id::uuid
JOIN thread_members AS other ON other.thread_id = threads.id AND other.member_id = @member_id::uuid
JOIN member_summaries ON member_summaries.id = other.member_id
WHERE threads.member_a = least(@viewer_id::uuid, @member_id::uuid)
  AND threads.member_b = greatest(@viewer_id::uuid, @member_id::uuid);

-- name: ListThreads :many
SELECT threads.id, threads.request_id, threads.last_sequence, own.unread_count, own.last_activity_at,
    sqlc.embed(member_summaries),
    (own.other_member_id IN (SELECT blocked_id FROM blocks WHERE blocker_id = @viewer_id::uuid))::boolean AS is_blocked_by_viewer,
    (own.other_member_id IN (SELECT blocker_id FROM blocks WHERE blocked_id = @viewer_id::uuid))::boolean AS has_blocked_viewer,
    messages.id AS message_id, messages.sender_id, messages.client_id, messages.text,
    messages.sent_at, messages.read_at, messages.removed_at
FROM thread_members AS own
JOIN threads ON threads.id = own.thread_id
JOIN member_summaries ON member_summaries.id = own.other_member_id
LEFT JOIN messages ON messages.thread_id = threads.id AND messages.sequence = threads.last_sequence
WHERE own.member_id = @viewer_id::uuid
  AND (own.last_activity_at, own.thread_id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY own.last_activity_at DESC, own.thread_id DESC
LIMIT @row_limit::integer;

-- name: CountUnreadMessages :one
SELECT coalesce(sum(unread_count), 0)::integer FROM thread_members WHERE member_id = @member_id AND unread_count > 0;

-- name: GetThreadMember :one
SELECT * FROM thread_members WHERE thread_id = @thread_id AND member_id = @member_id;

-- name: LockThread :one
SELECT * FROM threads WHERE id = @id FOR NO KEY UPDATE;

-- name: LockThreadMembers :many
-- Takes the locks of LockMembers, in the same order. Returns no row unless the viewer is in the thread.
SELECT members.id, members.status
FROM threads
JOIN members ON members.id = ANY(ARRAY[threads.member_a, threads.member_b])
WHERE threads.id = @thread_id AND @viewer_id::uuid IN (threads.member_a, threads.member_b)
ORDER BY members.id
FOR NO KEY UPDATE OF members;

-- name: GetSendState :one
SELECT
    (other.member_id IN (SELECT * FROM blocked_member_ids(@sender_id::uuid)))::boolean AS has_block,
    (other.has_sent AND NOT own.has_sent)::boolean AS forms_connection,
    messages.id AS existing_message_id
FROM thread_members AS own
JOIN thread_members AS other ON other.thread_id = own.thread_id AND other.member_id = own.other_member_id
LEFT JOIN messages ON messages.sender_id = own.member_id AND messages.client_id = @client_id
WHERE own.thread_id = @thread_id AND own.member_id = @sender_id::uuid;

-- name: CreateMessage :one
-- The lock on the thread's row makes messages commit in the order of their sequence numbers.
WITH thread AS (
    UPDATE threads SET last_sequence = last_sequence + 1 WHERE threads.id = @thread_id::uuid
    RETURNING threads.id, last_sequence
), sender AS (
    UPDATE thread_members SET last_activity_at = @now::timestamptz, has_sent = true
    WHERE thread_id = (SELECT id FROM thread) AND member_id = @sender_id::uuid
), recipient AS (
    UPDATE thread_members
    SET last_activity_at = @now::timestamptz,
        unread_count = unread_count + 1,
        unread_since = coalesce(unread_since, @now::timestamptz)
    WHERE thread_id = (SELECT id FROM thread) AND member_id = @recipient_id::uuid
)
INSERT INTO messages (thread_id, sequence, sender_id, client_id, text, sent_at)
SELECT thread.id, thread.last_sequence, @sender_id::uuid, @client_id::text, @text::text, @now::timestamptz FROM thread
RETURNING *;

-- name: GetMessage :one
SELECT * FROM messages WHERE id = @id;

-- name: ListMessagesBefore :many
SELECT * FROM messages WHERE thread_id = @thread_id AND sequence < @sequence
ORDER BY sequence DESC LIMIT @row_limit::integer;

-- name: ListMessagesAfter :many
SELECT * FROM messages WHERE thread_id = @thread_id AND sequence > @sequence
ORDER BY sequence LIMIT @row_limit::integer;

-- name: MarkMessagesRead :exec
WITH marker AS (
    UPDATE thread_members SET read_sequence = @sequence::integer
    WHERE thread_members.thread_id = @thread_id::uuid AND member_id = @reader_id::uuid
)
UPDATE messages SET read_at = @now::timestamptz
WHERE messages.thread_id = @thread_id::uuid AND sender_id <> @reader_id::uuid
  AND sequence > @previous_sequence::integer AND sequence <= @sequence::integer;

-- name: RecountUnreadMessages :exec
-- The caller has locked the thread, so no message is added during the count.
UPDATE thread_members SET (unread_count, unread_since) = (
    SELECT count(*), min(sent_at) FROM messages
    WHERE messages.thread_id = thread_members.thread_id AND sequence > thread_members.read_sequence
      AND sender_id <> thread_members.member_id AND removed_at IS NULL
)
WHERE thread_members.thread_id = @thread_id AND thread_members.member_id = @member_id;

-- name: RemoveMessage :exec
UPDATE messages SET text = '', removed_at = @now::timestamptz WHERE id = @id AND removed_at IS NULL;

-- name: CreateConnection :exec
INSERT INTO connections (member_id, other_member_id, created_at)
VALUES (@member_id, @other_member_id, @now), (@other_member_id, @member_id, @now)
ON CONFLICT DO NOTHING;

-- name: DeleteConnection :exec
WITH sides AS (
    UPDATE thread_members SET has_sent = false
    FROM threads
    WHERE threads.id = thread_members.thread_id
      AND threads.member_a = least(@member_id::uuid, @other_member_id::uuid)
      AND threads.member_b = greatest(@member_id::uuid, @other_member_id::uuid)
)
DELETE FROM connections
WHERE (connections.member_id = @member_id::uuid AND connections.other_member_id = @other_member_id::uuid)
   OR (connections.member_id = @other_member_id::uuid AND connections.other_member_id = @member_id::uuid);

-- name: DeleteMemberConnections :exec
WITH outgoing AS (
    DELETE FROM connections AS own WHERE own.member_id = @member_id::uuid RETURNING own.other_member_id
)
DELETE FROM connections
WHERE connections.member_id IN (SELECT outgoing.other_member_id FROM outgoing)
  AND connections.other_member_id = @member_id::uuid;

-- name: ClearInbox :many
UPDATE thread_members SET last_activity_at = NULL, unread_count = 0, unread_since = NULL
WHERE member_id = @member_id AND last_activity_at IS NOT NULL
RETURNING other_member_id;
