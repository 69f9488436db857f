-- +goose Up
CREATE TYPE post_kind AS ENUM ('post', 'question', 'opportunity', 'event', 'travel');
CREATE TYPE post_visibility AS ENUM ('members', 'connections');

CREATE TABLE posts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    author_id uuid NOT NULL REFERENCES members,
    client_id text NOT NULL,
    kind post_kind NOT NULL,
    visibility post_visibility NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    photo_keys text[] NOT NULL DEFAULT '{}',
    -- The gazetteer entry of an event or a travel plan.
    place_id integer,
    lat double precision,
    lng double precision,
    event_start timestamptz,
    event_end timestamptz,
    travel_from date,
    travel_to date,
    created_at timestamptz NOT NULL,
    edited_at timestamptz,
    -- Set on what remains of a deleted event: its title, time and place, for its attendees.
    cancelled_at timestamptz,
    UNIQUE (author_id, client_id),
    CHECK ((kind IN ('event', 'travel')) = (place_id IS NOT NULL)),
    CHECK ((kind = 'event') = (event_start IS NOT NULL)),
    CHECK ((kind = 'travel') = (travel_from IS NOT NULL AND travel_to IS NOT NULL))
);

CREATE INDEX posts_feed_idx ON posts (created_at, id);
CREATE INDEX posts_kind_idx ON posts (kind, created_at, id);
CREATE INDEX posts_cancelled_idx ON posts (event_start) WHERE cancelled_at IS NOT NULL;

CREATE TABLE replies (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    author_id uuid NOT NULL REFERENCES members,
    client_id text NOT NULL,
    text text NOT NULL,
    created_at timestamptz NOT NULL,
    edited_at timestamptz,
    UNIQUE (author_id, client_id)
);

CREATE INDEX replies_post_idx ON replies (post_id, created_at, id) INCLUDE (author_id);

CREATE TABLE event_attendees (
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    member_id uuid NOT NULL REFERENCES members,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (post_id, member_id)
);

CREATE INDEX event_attendees_member_idx ON event_attendees (member_id);
