-- +goose Up
-- Both sides of a thread hold its latest request and sequence number, so that the inbox reads no
-- thread and a message updates none.
ALTER TABLE thread_members
    ADD COLUMN request_id uuid REFERENCES stay_requests,
    ADD COLUMN last_sequence integer NOT NULL DEFAULT 0;

UPDATE thread_members SET request_id = threads.request_id, last_sequence = threads.last_sequence
FROM threads WHERE threads.id = thread_members.thread_id;

ALTER TABLE threads DROP COLUMN request_id, DROP COLUMN last_sequence;

CREATE FUNCTION count_unread_messages(viewer_id uuid) RETURNS SETOF integer
LANGUAGE sql STABLE AS $$
    SELECT coalesce(sum(unread_count), 0)::integer FROM thread_members WHERE member_id = viewer_id AND unread_count > 0
$$;
