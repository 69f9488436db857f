-- +goose Up
CREATE TYPE notification_type AS ENUM (
    'request_created', 'request_accepted', 'request_declined', 'request_cancelled', 'request_expired',
    'request_reminder', 'stay_cancelled', 'stay_address_changed', 'stay_reminder',
    'dates_proposed', 'dates_accepted', 'dates_declined',
    'review_prompt', 'review_received',
    'post_reply', 'event_changed', 'event_cancelled', 'travel_match', 'host_offer',
    'application_submitted'
);

-- A notification holds IDs only; its text is built when it is read. A NULL actor_id is the system.
CREATE TABLE notifications (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    member_id uuid NOT NULL REFERENCES members,
    type notification_type NOT NULL,
    actor_id uuid REFERENCES members,
    request_id uuid REFERENCES stay_requests,
    post_id uuid REFERENCES posts ON DELETE CASCADE,
    reply_id uuid REFERENCES replies ON DELETE CASCADE,
    offer_id uuid REFERENCES host_offers ON DELETE CASCADE,
    -- True while the notification is to be emailed if it stays unread.
    awaits_email boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    read_at timestamptz
);

CREATE INDEX notifications_member_idx ON notifications (member_id, created_at, id);
CREATE INDEX notifications_post_idx ON notifications (post_id) WHERE post_id IS NOT NULL;
CREATE INDEX notifications_reply_idx ON notifications (reply_id) WHERE reply_id IS NOT NULL;
CREATE INDEX notifications_offer_idx ON notifications (offer_id) WHERE offer_id IS NOT NULL;
CREATE INDEX notifications_unread_idx ON notifications (member_id) WHERE read_at IS NULL;
CREATE INDEX notifications_email_idx ON notifications (created_at) WHERE awaits_email;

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
