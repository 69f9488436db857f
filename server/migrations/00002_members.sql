-- +goose Up
CREATE TYPE member_status AS ENUM ('pending', 'approved', 'rejected', 'suspended', 'deleted');
CREATE TYPE member_role AS ENUM ('member', 'admin');

-- A deleted member keeps an anonymous row, which messages, reviews and requests refer to.
CREATE TABLE members (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- The passkey user handle.
    auth_subject uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
    -- Lower case.
    email text UNIQUE,
    status member_status NOT NULL DEFAULT 'pending',
    role member_role NOT NULL DEFAULT 'member',
    name text NOT NULL DEFAULT '',
    photo_key text,
    bio text NOT NULL DEFAULT '',
    organization text NOT NULL DEFAULT '',
    cohort text NOT NULL DEFAULT '',
    linkedin_url text,
    -- The profile city: a gazetteer entry, with the fields that queries need copied from it.
    place_id integer,
    city text NOT NULL DEFAULT '',
    country text NOT NULL DEFAULT '',
    city_lat double precision,
    city_lng double precision,
    show_location boolean NOT NULL DEFAULT true,
    show_organization boolean NOT NULL DEFAULT true,
    directory_visible boolean NOT NULL DEFAULT true,
    application_reason text NOT NULL DEFAULT '',
    applied_at timestamptz,
    created_at timestamptz NOT NULL,
    CHECK ((status = 'deleted') = (email IS NULL))
);

CREATE INDEX members_applicants_idx ON members (applied_at, id) WHERE status = 'pending';
CREATE INDEX members_suspended_idx ON members (id) WHERE status = 'suspended';
CREATE INDEX members_admins_idx ON members (id) WHERE role = 'admin';

-- The input of access.BuildMemberSummary, which applies the two privacy settings.
CREATE VIEW member_summaries AS
SELECT id, status, name, photo_key, organization, city, country, show_location, show_organization
FROM members;

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES members,
    blocked_id uuid NOT NULL REFERENCES members,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);

CREATE INDEX blocks_blocked_idx ON blocks (blocked_id, blocker_id);
