-- name: ListAttendees :many
SELECT attendees.created_at, sqlc.embed(member_summaries)
FROM visible_attendees(@viewer_id) AS attendees
JOIN member_summaries ON member_summaries.id = attendees.member_id
WHERE attendees.post_id = @post_id::uuid
  AND (attendees.created_at, attendees.member_id) > (@after_time::timestamptz, @after_id::uuid)
ORDER BY attendees.created_at, attendees.member_id
LIMIT @row_limit::integer;

-- name: ListEventRecipientIDs :many
-- The attendees who can see the event, without its author.
SELECT member_id FROM event_attendees
WHERE post_id = @post_id
  AND EXISTS (SELECT FROM visible_posts(event_attendees.member_id) AS posts
      WHERE posts.id = event_attendees.post_id AND posts.author_id <> event_attendees.member_id);

-- name: AddAttendee :exec
INSERT INTO event_attendees (post_id, member_id, created_at)
VALUES (@post_id, @member_id, @now)
ON CONFLICT DO NOTHING;

-- name: DeleteAttendee :exec
DELETE FROM event_attendees WHERE post_id = @post_id AND member_id = @member_id;

-- name: DeleteAttendeesWithoutAccess :exec
DELETE FROM event_attendees
WHERE post_id = @post_id
  AND NOT EXISTS (SELECT FROM visible_posts(event_attendees.member_id) AS posts
      WHERE posts.id = event_attendees.post_id);

-- name: DeleteAttendanceByMember :exec
DELETE FROM event_attendees WHERE member_id = @member_id;

-- name: CancelEvent :exec
-- From here on attendee_ids alone decides who sees the event, even if a connection ends.
WITH deleted_replies AS (
    DELETE FROM replies WHERE replies.post_id = @id
), deleted_attendees AS (
    DELETE FROM event_attendees
    WHERE event_attendees.post_id = @id AND event_attendees.member_id <> ALL(@attendee_ids::uuid[])
)
UPDATE posts
SET title = @title, body = '', photo_keys = '{}', visibility = 'members', cancelled_at = @now::timestamptz
WHERE posts.id = @id;

-- name: DeleteCancelledEvents :exec
DELETE FROM posts WHERE cancelled_at < @cutoff::timestamptz AND event_start < @cutoff::timestamptz;
