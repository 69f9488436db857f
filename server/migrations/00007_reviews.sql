-- +goose Up
CREATE TABLE reviews (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    request_id uuid NOT NULL REFERENCES stay_requests,
    author_id uuid NOT NULL REFERENCES members,
    subject_id uuid NOT NULL REFERENCES members,
    -- Set on a guest's review only.
    listing_id uuid REFERENCES listings ON DELETE SET NULL,
    rating integer NOT NULL CHECK (rating BETWEEN 1 AND 5),
    text text NOT NULL,
    created_at timestamptz NOT NULL,
    removed_at timestamptz,
    UNIQUE (request_id, author_id)
);

CREATE INDEX reviews_subject_idx ON reviews (subject_id, created_at, id);
CREATE INDEX reviews_listing_idx ON reviews (listing_id, created_at, id);
CREATE INDEX reviews_author_idx ON reviews (author_id);
