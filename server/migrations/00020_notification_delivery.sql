-- +goose Up
-- A member without a row has every category on.
CREATE TABLE notification_preferences (
    member_id uuid PRIMARY KEY REFERENCES members,
    requests boolean NOT NULL,
    messages boolean NOT NULL,
    community boolean NOT NULL,
    reviews boolean NOT NULL
);

-- A token identifies an installation of the app, and ends with the session that registered it.
CREATE TABLE push_tokens (
    token text PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);

CREATE INDEX push_tokens_session_idx ON push_tokens (session_id);

-- True while the notification is to be emailed if it stays unread.
ALTER TABLE notifications ADD COLUMN awaits_email boolean NOT NULL DEFAULT false;

CREATE INDEX notifications_unread_idx ON notifications (member_id) WHERE read_at IS NULL;
CREATE INDEX notifications_email_idx ON notifications (created_at) WHERE awaits_email;

-- The run of unread messages, identified by its start, that a member was last emailed about.
CREATE TABLE thread_emails (
    member_id uuid NOT NULL REFERENCES members,
    thread_id uuid NOT NULL REFERENCES threads,
    unread_since timestamptz NOT NULL,
    PRIMARY KEY (member_id, thread_id)
);

-- A notification is visible while its subject is. Both parties can always read a request.
CREATE FUNCTION visible_notifications(viewer_id uuid) RETURNS SETOF notifications
LANGUAGE sql STABLE AS $$
    SELECT * FROM notifications
    WHERE member_id = viewer_id AND CASE
        WHEN post_id IS NOT NULL THEN
            EXISTS (SELECT FROM visible_posts(viewer_id) AS post WHERE post.id = post_id)
            AND (actor_id IS NULL OR actor_id NOT IN (SELECT * FROM hidden_member_ids(viewer_id)))
        WHEN type = 'application_submitted' THEN
            EXISTS (SELECT FROM members WHERE members.id = viewer_id AND role = 'admin')
        ELSE true
    END
$$;
