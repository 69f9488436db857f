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
    created_at timestamptz NOT NULL,
    read_at timestamptz
);

CREATE INDEX notifications_member_idx ON notifications (member_id, created_at, id);
CREATE INDEX notifications_post_idx ON notifications (post_id) WHERE post_id IS NOT NULL;
CREATE INDEX notifications_reply_idx ON notifications (reply_id) WHERE reply_id IS NOT NULL;
