-- +goose Up
CREATE INDEX posts_travel_idx ON posts (lat, travel_to) WHERE kind = 'travel';

-- A host's offer of one listing for a travel plan. It is deleted with the plan or the listing.
CREATE TABLE host_offers (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    host_id uuid NOT NULL REFERENCES members,
    listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
    note text NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (post_id, host_id)
);

CREATE INDEX host_offers_listing_idx ON host_offers (listing_id);
CREATE INDEX host_offers_host_idx ON host_offers (host_id);
