-- name: RefreshAvailableNights :exec
UPDATE listings
SET available_nights =
    (SELECT coalesce(range_agg(daterange(start_date, end_date, '[]')) FILTER (WHERE kind = 'open'), '{}')
          - coalesce(range_agg(daterange(start_date, end_date, '[]')) FILTER (WHERE kind = 'blocked'), '{}')
     FROM availability_ranges WHERE availability_ranges.listing_id = listings.id)
  - (SELECT coalesce(range_agg(daterange(check_in, check_out)), '{}')
     FROM stay_requests
     WHERE stay_requests.listing_id = listings.id AND stay_requests.status IN ('accepted', 'completed'))
WHERE listings.id = @listing_id;

-- name: CheckStayRules :one
SELECT
    coalesce(first_failed_stay_rule(
        listings, @check_in::date, @check_out::date, @guests::integer,
        CASE WHEN NOT @skip_notice::boolean THEN @now::timestamptz END,
        (SELECT datemultirange(daterange(held.check_in, held.check_out)) FROM stay_requests AS held
         WHERE held.id = sqlc.narg(request_id)::uuid AND held.status = 'accepted')
    ), '')::text AS failed_rule,
    earliest_check_in(listings, @now::timestamptz)::date AS earliest_check_in,
    capacity,
    max_nights
FROM listings
WHERE listings.id = @listing_id;

-- name: ListAvailabilityRanges :many
SELECT kind, start_date, end_date FROM availability_ranges
WHERE listing_id = @listing_id
ORDER BY start_date, kind, end_date;

-- name: ListBookedNights :many
SELECT check_in AS first_night, (check_out - 1)::date AS last_night FROM stay_requests
WHERE listing_id = @listing_id::uuid AND status = 'accepted'
ORDER BY check_in;

-- name: DeleteAvailabilityRanges :exec
DELETE FROM availability_ranges WHERE listing_id = @listing_id;

-- name: CreateAvailabilityRanges :exec
INSERT INTO availability_ranges (listing_id, kind, start_date, end_date)
SELECT @listing_id, (item ->> 'kind')::availability_kind, (item ->> 'start')::date, (item ->> 'end')::date
FROM jsonb_array_elements(@ranges::jsonb) AS item;
