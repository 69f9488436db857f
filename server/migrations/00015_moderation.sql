-- +goose Up
CREATE TYPE report_target_type AS ENUM ('member', 'post', 'reply', 'listing', 'message', 'review');
CREATE TYPE report_state AS ENUM ('open', 'removed', 'dismissed');

CREATE TABLE reports (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Orders the reports of the queue.
    sequence bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    reporter_id uuid NOT NULL REFERENCES members,
    -- The member, or the author of the record. The target itself may have been deleted since.
    reported_member_id uuid NOT NULL REFERENCES members,
    target_type report_target_type NOT NULL,
    target_id uuid NOT NULL,
    reason text NOT NULL,
    details text NOT NULL,
    -- The target's row of report_targets at the time of the report.
    snapshot_title text NOT NULL,
    snapshot_text text NOT NULL,
    snapshot_photo_keys text[] NOT NULL,
    state report_state NOT NULL DEFAULT 'open',
    created_at timestamptz NOT NULL,
    resolved_at timestamptz,
    CHECK ((state = 'open') = (resolved_at IS NULL))
);

CREATE INDEX reports_queue_idx ON reports (sequence) WHERE state = 'open';
CREATE INDEX reports_target_idx ON reports (target_id, sequence) WHERE state = 'open';
CREATE INDEX reports_reported_member_idx ON reports (reported_member_id) WHERE state = 'open';
CREATE INDEX reports_reporter_idx ON reports (reporter_id);

-- The reason for a current suspension, which only admins read.
CREATE TABLE suspensions (
    member_id uuid PRIMARY KEY REFERENCES members,
    reason text NOT NULL
);

CREATE INDEX members_name_idx ON members (normalize_search_text(name), id);
CREATE INDEX members_search_idx ON members USING gin (normalize_search_text(name || ' ' || email) gin_trgm_ops);

-- Everything that can be reported, with all that a snapshot holds of it. It has no exact location
-- and no hidden profile field.
CREATE VIEW report_targets AS
SELECT 'member'::report_target_type AS target_type, id, id AS member_id, name AS title,
    concat_ws(E'\n', CASE WHEN show_organization THEN nullif(organization, '') END, nullif(bio, ''))::text AS text,
    array_remove(ARRAY[photo_key], NULL)::text[] AS photo_keys,
    (status = 'approved')::boolean AS is_removable
FROM members
UNION ALL
SELECT 'post'::report_target_type, id, author_id, title, body, photo_keys, true FROM posts
UNION ALL
SELECT 'reply'::report_target_type, id, author_id, ''::text, text, '{}'::text[], true FROM replies
UNION ALL
SELECT 'listing'::report_target_type, id, host_id, title, concat_ws(E'\n\n', description, nullif(rules, '')),
    photo_keys, status <> 'removed'
FROM listings
UNION ALL
SELECT 'message'::report_target_type, id, sender_id, ''::text, text, '{}'::text[], removed_at IS NULL FROM messages
UNION ALL
SELECT 'review'::report_target_type, id, author_id, rating || ' out of 5 stars', text, '{}'::text[], removed_at IS NULL
FROM reviews;

-- The members in the viewer's inbox, where they remain after a block or a suspension.
CREATE FUNCTION thread_partner_ids(viewer_id uuid) RETURNS SETOF uuid
LANGUAGE sql STABLE AS $$
    SELECT other_member_id FROM thread_members WHERE member_id = viewer_id AND last_activity_at IS NOT NULL
$$;

-- An admin sees the photos in the snapshot of an open report, and no other photo of that record.
CREATE FUNCTION is_reported_photo(viewer_id uuid, owner_id uuid, media_key text) RETURNS boolean
LANGUAGE sql STABLE AS $$
    SELECT EXISTS (SELECT FROM members WHERE id = viewer_id AND role = 'admin')
       AND EXISTS (
           SELECT FROM reports
           WHERE state = 'open' AND reported_member_id = owner_id AND media_key = ANY(snapshot_photo_keys))
$$;
