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
