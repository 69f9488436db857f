-- name: LockListing :one
SELECT * FROM listings WHERE id = @id FOR NO KEY UPDATE;

-- name: GetExactLocation :one
-- A guest's access ends with the check-out day, even before the job completes the stay.
SELECT address, lat::float8, lng::float8, arrival_instructions, check_in_time
FROM listings
WHERE listings.id = @listing_id
  AND lat IS NOT NULL
  AND (listings.host_id = @viewer_id OR EXISTS (
    SELECT FROM stay_requests
    WHERE listing_id = listings.id AND guest_id = @viewer_id AND stay_requests.status = 'accepted'
      AND check_out >= timezone(stay_requests.time_zone, @now::timestamptz)::date));

-- name: RefreshListingRating :exec
UPDATE listings
SET rating_sum = totals.rating_sum, review_count = totals.review_count
FROM (
    SELECT coalesce(sum(rating), 0) AS rating_sum, count(*) AS review_count
    FROM reviews WHERE listing_id = @listing_id::uuid AND removed_at IS NULL
) AS totals
WHERE listings.id = @listing_id::uuid;

-- name: SetListingStatus :exec
UPDATE listings SET status = @status, updated_at = @now WHERE id = @id;

-- name: DeleteHostListings :exec
DELETE FROM listings WHERE host_id = @host_id;

-- name: DeleteListing :exec
DELETE FROM listings WHERE id = @id;

-- name: FindOrCreateListing :one
-- The update on conflict locks and returns the existing row.
INSERT INTO listings (
    host_id, client_id, title, accepting_guests, max_nights, min_notice_days, created_at, updated_at
)
SELECT member_id, @client_id, '', accepting_guests, max_nights, min_notice_days, @now, @now
FROM hosting_preferences
WHERE member_id = @host_id
ON CONFLICT (host_id, client_id) DO UPDATE SET updated_at = excluded.updated_at
RETURNING *;

-- name: UpdateListing :one
UPDATE listings
SET status = @status, title = @title, description = @description, place_type = @place_type,
    capacity = @capacity, rules = @rules, photo_keys = @photo_keys,
    address = @address, lat = @lat, lng = @lng,
    arrival_instructions = @arrival_instructions, check_in_time = @check_in_time,
    approx_lat = @approx_lat, approx_lng = @approx_lng,
    place_id = @place_id, city = @city, country = @country, time_zone = @time_zone,
    updated_at = @now
WHERE id = @id
RETURNING *;

-- name: GetOwnListing :one
SELECT * FROM listings WHERE id = @id AND host_id = @host_id;

-- name: ListOwnListings :many
SELECT
    id, status, title, photo_keys, place_type, capacity, city, rating_sum, review_count, created_at,
    requestable_nights(listings, @now::timestamptz)::datemultirange AS requestable_nights,
    (SELECT count(*) FROM stay_requests
     WHERE listing_id = listings.id AND stay_requests.status = 'pending' AND expires_at > @now::timestamptz
    )::integer AS pending_request_count
FROM listings
WHERE listings.host_id = @host_id AND (listings.created_at, listings.id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY listings.created_at DESC, listings.id DESC
LIMIT @row_limit::integer;
