-- +goose Up
CREATE TABLE threads (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    member_a uuid NOT NULL REFERENCES members,
    member_b uuid NOT NULL REFERENCES members,
    -- The latest request between the two members.
    request_id uuid REFERENCES stay_requests,
    last_sequence integer NOT NULL DEFAULT 0,
    UNIQUE (member_a, member_b),
    CHECK (member_a < member_b)
);

-- Each member's side of a thread, which is one row of their inbox.
CREATE TABLE thread_members (
    thread_id uuid NOT NULL REFERENCES threads,
    member_id uuid NOT NULL REFERENCES members,
    other_member_id uuid NOT NULL REFERENCES members,
    read_sequence integer NOT NULL DEFAULT 0,
    unread_count integer NOT NULL DEFAULT 0,
    -- When the oldest unread message was sent; NULL when there is none.
    unread_since timestamptz,
    -- NULL until the thread has a message or a request.
    last_activity_at timestamptz,
    -- Whether the member has sent a message since the last block between the two.
    has_sent boolean NOT NULL DEFAULT false,
    PRIMARY KEY (thread_id, member_id)
);

CREATE INDEX thread_members_inbox_idx ON thread_members (member_id, last_activity_at, thread_id);
CREATE INDEX thread_members_unread_idx ON thread_members (member_id) WHERE unread_count > 0;

CREATE TABLE messages (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    thread_id uuid NOT NULL REFERENCES threads,
    sequence integer NOT NULL,
    sender_id uuid NOT NULL REFERENCES members,
    client_id text NOT NULL,
    text text NOT NULL,
    sent_at timestamptz NOT NULL,
    read_at timestamptz,
    -- A removed message keeps its row without its text, so sequence numbers have no gaps.
    removed_at timestamptz,
    UNIQUE (thread_id, sequence),
    UNIQUE (sender_id, client_id)
);

-- A connection is two rows, one in each direction.
CREATE TABLE connections (
    member_id uuid NOT NULL REFERENCES members,
    other_member_id uuid NOT NULL REFERENCES members,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (member_id, other_member_id)
);
