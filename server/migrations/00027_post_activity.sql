-- +goose Up
-- A post's counts as the viewer sees them, and whether the viewer attends it.
CREATE FUNCTION post_activity(viewer_id uuid, post posts)
RETURNS TABLE (reply_count bigint, attendee_count bigint, is_attending boolean)
LANGUAGE sql STABLE AS $$
    SELECT (SELECT count(*) FROM visible_replies(viewer_id) WHERE post_id = post.id), count(*), count(*) FILTER (WHERE member_id = viewer_id) > 0
    FROM visible_attendees(viewer_id)
    WHERE post.kind = 'event' AND post_id = post.id
$$;
