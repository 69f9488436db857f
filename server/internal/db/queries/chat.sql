-- name: FindOrCreateThread :one
-- The update changes nothing; it makes the statement return, and lock, an existing row.
WITH thread AS (
    INSERT INTO threads (member_a, member_b)
    VALUES (least(@member_id::uuid, @other_member_id::uuid), greatest(@member_id::uuid, @other_member_id::uuid))
    ON CONFLICT (member_a, member_b) DO UPDATE SET member_a = threads.member_a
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
UPDATE thread_members SET request_id = @request_id::uuid, last_activity_at = @now::timestamptz WHERE thread_id = @thread_id;

-- name: GetThreadWithMember :one
SELECT threads.id, own.request_id, own.read_sequence, own.last_activity_at,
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
SELECT own.thread_id, own.request_id, own.last_sequence, own.unread_count, own.last_activity_at,
    sqlc.embed(member_summaries),
    (own.other_member_id IN (SELECT blocked_id FROM blocks WHERE blocker_id = @viewer_id::uuid))::boolean AS is_blocked_by_viewer,
    (own.other_member_id IN (SELECT blocker_id FROM blocks WHERE blocked_id = @viewer_id::uuid))::boolean AS has_blocked_viewer,
    messages.id AS message_id, messages.sender_id, messages.client_id, messages.text,
    messages.sent_at, messages.read_at, messages.removed_at,
    (SELECT * FROM count_unread_messages(@viewer_id::uuid))::integer AS total_unread_count
FROM thread_members AS own
JOIN member_summaries ON member_summaries.id = own.other_member_id
LEFT JOIN messages ON messages.thread_id = own.thread_id AND messages.sequence = own.last_sequence
WHERE own.member_id = @viewer_id::uuid
  AND (own.last_activity_at, own.thread_id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY own.last_activity_at DESC, own.thread_id DESC
LIMIT @row_limit::integer;

-- name: CountUnreadMessages :one
SELECT count_unread_messages::integer FROM count_unread_messages(@viewer_id::uuid);

-- name: GetThreadMember :one
SELECT * FROM thread_members WHERE thread_id = @thread_id AND member_id = @member_id;

-- name: LockThreadMember :one
-- A message updates both sides of its thread, so none commits while the caller holds one.
SELECT * FROM thread_members WHERE thread_id = @thread_id AND member_id = @member_id FOR NO KEY UPDATE;

-- name: LockThreadMembers :many
-- Takes the locks of LockMembers, in the same order. Returns no row unless the viewer is in the thread.
SELECT members.id, members.status
FROM threads
JOIN members ON members.id = ANY(ARRAY[threads.member_a, threads.member_b])
WHERE threads.id = @thread_id AND @viewer_id::uuid IN (threads.member_a, threads.member_b)
ORDER BY members.id
FOR NO KEY UPDATE OF members;

-- name: CreateMessage :one
-- Returns no row if either member blocks the other, or if the sender has used client_id before.
-- The caller has locked both members, so messages commit in the order of their sequence numbers.
WITH sides AS (
    UPDATE thread_members
    SET last_sequence = last_sequence + 1,
        last_activity_at = @now::timestamptz,
        has_sent = has_sent OR member_id = @sender_id::uuid,
        unread_count = unread_count + (member_id <> @sender_id::uuid)::integer,
        unread_since = coalesce(unread_since, CASE WHEN member_id <> @sender_id::uuid THEN @now::timestamptz END)
    WHERE thread_members.thread_id = @thread_id::uuid
      AND @recipient_id::uuid NOT IN (SELECT * FROM blocked_member_ids(@sender_id::uuid))
      AND NOT EXISTS (SELECT FROM messages WHERE messages.sender_id = @sender_id::uuid AND messages.client_id = @client_id::text)
    RETURNING thread_members.thread_id, member_id, other_member_id, last_sequence, has_sent
), connection AS (
    INSERT INTO connections (member_id, other_member_id, created_at)
    SELECT sides.member_id, sides.other_member_id, @now::timestamptz FROM sides
    WHERE (SELECT bool_and(has_sent) FROM sides)
    ON CONFLICT DO NOTHING
)
INSERT INTO messages (id, thread_id, sequence, sender_id, client_id, text, sent_at)
SELECT @id::uuid, sides.thread_id, sides.last_sequence, sides.member_id, @client_id::text, @text::text, @now::timestamptz
FROM sides WHERE sides.member_id = @sender_id::uuid
RETURNING *;

-- name: FindMessageByClientID :one
SELECT * FROM messages WHERE sender_id = @sender_id AND client_id = @client_id;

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
-- The caller has called LockThreadMember, so no message is added during the count.
UPDATE thread_members SET (unread_count, unread_since) = (
    SELECT count(*), min(sent_at) FROM messages
    WHERE messages.thread_id = thread_members.thread_id AND sequence > thread_members.read_sequence
      AND sender_id <> thread_members.member_id AND removed_at IS NULL
)
WHERE thread_members.thread_id = @thread_id AND thread_members.member_id = @member_id;

-- name: RemoveMessage :exec
UPDATE messages SET text = '', removed_at = @now::timestamptz WHERE id = @id AND removed_at IS NULL;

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
