-- +goose Up
CREATE TYPE media_parent_type AS ENUM ('member', 'listing', 'post');

-- The parent record lists its keys in display order; this table decides who may download each.
CREATE TABLE media (
    key text PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES members,
    parent_type media_parent_type,
    parent_id uuid,
    created_at timestamptz NOT NULL,
    CHECK ((parent_type IS NULL) = (parent_id IS NULL))
);

CREATE INDEX media_owner_idx ON media (owner_id);
CREATE INDEX media_parent_idx ON media (parent_id, created_at);
