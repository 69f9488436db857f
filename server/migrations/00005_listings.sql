-- +goose Up
CREATE TYPE place_type AS ENUM ('room', 'entire_home', 'couch');
-- An admin sets 'removed', which is final.
CREATE TYPE listing_status AS ENUM ('draft', 'published', 'paused', 'removed');
CREATE TYPE availability_kind AS ENUM ('open', 'blocked');

CREATE TABLE hosting_preferences (
    member_id uuid PRIMARY KEY REFERENCES members,
    accepting_guests boolean NOT NULL DEFAULT true,
    max_nights integer NOT NULL DEFAULT 14,
    min_notice_days integer NOT NULL DEFAULT 1,
    note text NOT NULL DEFAULT '',
    UNIQUE (member_id, accepting_guests, max_nights, min_notice_days)
);

CREATE TABLE listings (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    host_id uuid NOT NULL REFERENCES members,
    client_id text NOT NULL,
    status listing_status NOT NULL DEFAULT 'draft',
    title text NOT NULL,
    description text NOT NULL DEFAULT '',
    place_type place_type NOT NULL DEFAULT 'room',
    capacity integer NOT NULL DEFAULT 1,
    rules text NOT NULL DEFAULT '',
    photo_keys text[] NOT NULL DEFAULT '{}',

    -- Private to the host and accepted guests. No filter, sort or count may read these.
    address text NOT NULL DEFAULT '',
    lat double precision,
    lng double precision,
    arrival_instructions text NOT NULL DEFAULT '',
    check_in_time text,

    approx_lat double precision,
    approx_lng double precision,
    place_id integer,
    city text NOT NULL DEFAULT '',
    country text NOT NULL DEFAULT '',
    time_zone text NOT NULL DEFAULT 'UTC',

    -- Stored so that a search reads this table alone. The foreign key below keeps the three
    -- preferences current; listing.RefreshAvailability and listing.RefreshRating write the rest.
    accepting_guests boolean NOT NULL,
    max_nights integer NOT NULL,
    min_notice_days integer NOT NULL,
    available_nights datemultirange NOT NULL DEFAULT '{}',
    rating_sum integer NOT NULL DEFAULT 0,
    review_count integer NOT NULL DEFAULT 0,

    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    UNIQUE (host_id, client_id),
    FOREIGN KEY (host_id, accepting_guests, max_nights, min_notice_days)
        REFERENCES hosting_preferences (member_id, accepting_guests, max_nights, min_notice_days)
        ON UPDATE CASCADE
);

CREATE TABLE availability_ranges (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
    kind availability_kind NOT NULL,
    start_date date NOT NULL,
    -- The last night of the range.
    end_date date NOT NULL,
    CHECK (start_date <= end_date)
);

CREATE INDEX availability_ranges_listing_idx ON availability_ranges (listing_id);

-- Availability is defined here once, for search, "next available", the calendar and request
-- validation. PostgreSQL inlines these functions, so they cost what their expressions do.

-- Today in the listing's time zone, plus the host's notice.
CREATE FUNCTION earliest_check_in(listing listings, now timestamptz) RETURNS date
LANGUAGE sql STABLE AS $$
    SELECT (now AT TIME ZONE listing.time_zone)::date + listing.min_notice_days
$$;

-- The nights that a new request may cover.
CREATE FUNCTION requestable_nights(listing listings, now timestamptz) RETURNS datemultirange
LANGUAGE sql STABLE AS $$
    SELECT CASE
        WHEN listing.status = 'published' AND listing.accepting_guests
        THEN listing.available_nights * datemultirange(daterange(earliest_check_in(listing, now), NULL))
        ELSE '{}'
    END
$$;

-- The name of the first rule that a stay fails, or NULL if it passes all of them. A NULL argument
-- skips the rules that read it. held_nights count as available: they belong to the stay itself.
-- The caller ensures that check_in is before check_out.
CREATE FUNCTION first_failed_stay_rule(
    listing listings, check_in date, check_out date, guests integer, now timestamptz,
    held_nights datemultirange DEFAULT NULL
) RETURNS text
LANGUAGE sql STABLE AS $$
    SELECT CASE
        WHEN listing.status <> 'published' THEN 'published'
        WHEN NOT listing.accepting_guests THEN 'accepting_guests'
        WHEN guests > listing.capacity THEN 'capacity'
        WHEN check_in IS NULL OR check_out IS NULL THEN NULL
        WHEN check_out - check_in > listing.max_nights THEN 'max_nights'
        -- The first condition skips a slow conversion: dates in two time zones differ by at most two days.
        WHEN check_in < now::date + 2 + listing.min_notice_days AND check_in < earliest_check_in(listing, now) THEN 'notice'
        WHEN NOT coalesce(listing.available_nights + held_nights, listing.available_nights)
            @> daterange(check_in, check_out) THEN 'available_nights'
    END
$$;
