-- +goose Up
CREATE TYPE request_status AS ENUM ('pending', 'accepted', 'declined', 'cancelled', 'expired', 'completed');
CREATE TYPE stay_event_type AS ENUM (
    'created', 'accepted', 'declined', 'cancelled', 'expired', 'completed',
    'dates_proposed', 'dates_accepted', 'dates_declined', 'dates_withdrawn'
);

-- A request outlives its listing, so it keeps its own copy of the city and the time zone.
CREATE TABLE stay_requests (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    listing_id uuid REFERENCES listings ON DELETE SET NULL,
    guest_id uuid NOT NULL REFERENCES members,
    host_id uuid NOT NULL REFERENCES members,
    client_id text NOT NULL,
    status request_status NOT NULL DEFAULT 'pending',
    check_in date NOT NULL,
    check_out date NOT NULL,
    guests integer NOT NULL,
    message text NOT NULL,
    city text NOT NULL,
    time_zone text NOT NULL,
    created_at timestamptz NOT NULL,
    decided_at timestamptz,
    -- A pending request counts as expired from this time, even before the job changes its status.
    expires_at timestamptz NOT NULL,
    -- The new dates that one party proposed and the other has not answered.
    proposer_id uuid REFERENCES members,
    proposed_check_in date,
    proposed_check_out date,
    answer_reminder_sent boolean NOT NULL DEFAULT false,
    arrival_reminder_sent boolean NOT NULL DEFAULT false,
    UNIQUE (guest_id, client_id),
    CHECK (check_in < check_out),
    CHECK (guest_id <> host_id),
    CHECK (num_nulls(proposer_id, proposed_check_in, proposed_check_out) IN (0, 3)),
    CONSTRAINT stay_requests_no_overlap
        EXCLUDE USING gist (listing_id WITH =, daterange(check_in, check_out) WITH &&)
        WHERE (status IN ('accepted', 'completed'))
);

CREATE INDEX stay_requests_guest_idx ON stay_requests (guest_id, host_id);
CREATE INDEX stay_requests_host_idx ON stay_requests (host_id, status);
CREATE INDEX stay_requests_listing_idx ON stay_requests (listing_id, guest_id);
CREATE INDEX stay_requests_open_idx ON stay_requests (status, check_in) WHERE status IN ('pending', 'accepted');

-- The timeline of a request. A NULL actor_id is the system.
CREATE TABLE stay_events (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    request_id uuid NOT NULL REFERENCES stay_requests,
    actor_id uuid REFERENCES members,
    type stay_event_type NOT NULL,
    note text NOT NULL DEFAULT '',
    -- The proposed dates, in the events of a date change.
    check_in date,
    check_out date,
    created_at timestamptz NOT NULL
);

CREATE INDEX stay_events_request_idx ON stay_events (request_id, id);
