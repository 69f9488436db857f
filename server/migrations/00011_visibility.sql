-- +goose Up
-- Each row visibility rule is defined here once, for lists, details, media and notifications.
-- PostgreSQL inlines STABLE set-returning SQL functions, so a caller's conditions reach the indexes.

CREATE FUNCTION blocked_member_ids(viewer_id uuid) RETURNS SETOF uuid
LANGUAGE sql STABLE AS $$
    SELECT blocked_id FROM blocks WHERE blocker_id = viewer_id
    UNION ALL
    SELECT blocker_id FROM blocks WHERE blocked_id = viewer_id
$$;

-- The authors whose content is hidden. Members in the other unapproved statuses have no content.
CREATE FUNCTION hidden_member_ids(viewer_id uuid) RETURNS SETOF uuid
LANGUAGE sql STABLE AS $$
    SELECT * FROM blocked_member_ids(viewer_id)
    UNION ALL
    SELECT id FROM members WHERE status = 'suspended'
$$;

CREATE FUNCTION visible_members(viewer_id uuid) RETURNS SETOF members
LANGUAGE sql STABLE AS $$
    SELECT * FROM members
    WHERE status = 'approved' AND id NOT IN (SELECT * FROM blocked_member_ids(viewer_id))
$$;

CREATE FUNCTION published_listings(viewer_id uuid) RETURNS SETOF listings
LANGUAGE sql STABLE AS $$
    SELECT * FROM listings
    WHERE status = 'published' AND host_id NOT IN (SELECT * FROM hidden_member_ids(viewer_id))
$$;

-- Besides published listings, a host sees their own, and a guest sees a paused one while their
-- request for it is open.
CREATE FUNCTION visible_listings(viewer_id uuid) RETURNS SETOF listings
LANGUAGE sql STABLE AS $$
    SELECT * FROM listings
    WHERE host_id NOT IN (SELECT * FROM hidden_member_ids(viewer_id))
      AND (status = 'published'
        OR host_id = viewer_id
        OR (status = 'paused' AND id IN (
            SELECT listing_id FROM stay_requests
            WHERE guest_id = viewer_id AND status IN ('pending', 'accepted'))))
$$;

-- A cancelled event is visible to its attendees only.
CREATE FUNCTION visible_posts(viewer_id uuid) RETURNS SETOF posts
LANGUAGE sql STABLE AS $$
    SELECT * FROM posts
    WHERE author_id NOT IN (SELECT * FROM hidden_member_ids(viewer_id))
      AND (cancelled_at IS NULL OR id IN (SELECT post_id FROM event_attendees WHERE member_id = viewer_id))
      AND (visibility = 'members'
        OR author_id = viewer_id
        OR author_id IN (SELECT other_member_id FROM connections WHERE member_id = viewer_id))
$$;

-- The caller also checks the reply's post with visible_posts.
CREATE FUNCTION visible_replies(viewer_id uuid) RETURNS SETOF replies
LANGUAGE sql STABLE AS $$
    SELECT * FROM replies WHERE author_id NOT IN (SELECT * FROM hidden_member_ids(viewer_id))
$$;

-- The caller also checks the event with visible_posts.
CREATE FUNCTION visible_attendees(viewer_id uuid) RETURNS SETOF event_attendees
LANGUAGE sql STABLE AS $$
    SELECT * FROM event_attendees WHERE member_id NOT IN (SELECT * FROM hidden_member_ids(viewer_id))
$$;
