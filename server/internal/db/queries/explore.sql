-- name: SearchListings :many
-- This query and the next two return the same columns, so that one function converts their rows.
SELECT listing.id, listing.title, listing.photo_keys[1]::text AS cover_photo_key, listing.place_type, listing.capacity,
    listing.city, listing.country, listing.approx_lat::float8 AS approx_lat, listing.approx_lng::float8 AS approx_lng,
    listing.rating_sum, listing.review_count, requestable_nights(listing, @now::timestamptz) AS requestable_nights,
    sqlc.embed(member_summaries), listing.created_at, 0::float8 AS distance_km
FROM searchable_listings(
    @viewer_id::uuid, sqlc.narg(check_in)::date, sqlc.narg(check_out)::date, sqlc.narg(guests)::integer, @now::timestamptz
) AS listing
JOIN member_summaries ON member_summaries.id = listing.host_id
WHERE (listing.created_at, listing.id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY listing.created_at DESC, listing.id DESC
LIMIT @row_limit::integer;

-- name: SearchNearbyListings :many
-- The index orders by distance alone, so the inner query keeps the ties for the outer one to order by ID.
SELECT nearest.id, title, cover_photo_key, place_type, capacity, nearest.city, nearest.country,
    approx_lat::float8 AS approx_lat, approx_lng::float8 AS approx_lng, rating_sum, review_count, requestable_nights,
    sqlc.embed(member_summaries), created_at, distance_km
FROM (
    SELECT listing.*, listing.photo_keys[1]::text AS cover_photo_key,
        requestable_nights(listing, @now::timestamptz) AS requestable_nights, measured.distance_km
    FROM searchable_listings(
        @viewer_id::uuid, sqlc.narg(check_in)::date, sqlc.narg(check_out)::date, sqlc.narg(guests)::integer, @now::timestamptz
    ) AS listing
    CROSS JOIN LATERAL (
        SELECT (to_cartesian(listing.approx_lat, listing.approx_lng) <-> to_cartesian(@center_lat::float8, @center_lng::float8))::float8 AS distance_km
    ) AS measured
    WHERE to_cartesian(listing.approx_lat, listing.approx_lng) && cube_enlarge(to_cartesian(@center_lat::float8, @center_lng::float8), 25, 3)
      AND (NOT @excludes_own::boolean OR listing.host_id <> @viewer_id::uuid)
      AND (measured.distance_km, listing.id) > (@after_distance_km::float8, @after_id::uuid)
    ORDER BY measured.distance_km
    FETCH FIRST (@row_limit::integer) ROWS WITH TIES
) AS nearest
JOIN member_summaries ON member_summaries.id = nearest.host_id
WHERE is_nearby(nearest.approx_lat, nearest.approx_lng, @center_lat::float8, @center_lng::float8)
  AND (NOT @at_center_only::boolean OR nearest.distance_km = 0)
ORDER BY nearest.distance_km, nearest.id
LIMIT @row_limit::integer;

-- name: ListListingSummaries :many
SELECT listing.id, listing.title, listing.photo_keys[1]::text AS cover_photo_key, listing.place_type, listing.capacity,
    listing.city, listing.country, listing.approx_lat::float8 AS approx_lat, listing.approx_lng::float8 AS approx_lng,
    listing.rating_sum, listing.review_count, requestable_nights(listing, @now::timestamptz) AS requestable_nights,
    sqlc.embed(member_summaries), listing.created_at, 0::float8 AS distance_km
FROM published_listings(@viewer_id::uuid) AS listing
JOIN member_summaries ON member_summaries.id = listing.host_id
WHERE listing.id = ANY(@listing_ids::uuid[])
ORDER BY array_position(@listing_ids::uuid[], listing.id);

-- name: ClusterListings :many
SELECT count(*)::integer AS listing_count,
    (array_agg(listing.id))[1]::uuid AS first_listing_id,
    min(listing.approx_lat)::float8 AS south, min(listing.approx_lng)::float8 AS west,
    max(listing.approx_lat)::float8 AS north, max(listing.approx_lng)::float8 AS east
FROM searchable_listings(
    @viewer_id::uuid, sqlc.narg(check_in)::date, sqlc.narg(check_out)::date, sqlc.narg(guests)::integer, @now::timestamptz
) AS listing
WHERE listing.approx_lat BETWEEN @south::float8 AND @north::float8
  AND listing.approx_lng BETWEEN @west::float8 AND @east::float8
  AND (sqlc.narg(center_lat)::float8 IS NULL
    OR is_nearby(listing.approx_lat, listing.approx_lng, sqlc.narg(center_lat)::float8, sqlc.narg(center_lng)::float8))
GROUP BY floor(listing.approx_lat / @cell_height::float8), floor(listing.approx_lng / @cell_width::float8);

-- name: ListListingBounds :many
-- The bounds of the listings in each 10 degrees of longitude. It reads an index alone.
SELECT min(listing.approx_lat)::float8 AS south, min(listing.approx_lng)::float8 AS west,
    max(listing.approx_lat)::float8 AS north, max(listing.approx_lng)::float8 AS east
FROM searchable_listings(@viewer_id::uuid, NULL, NULL, NULL, NULL) AS listing
GROUP BY floor(listing.approx_lng / 10);

-- name: CountNearbyMembers :one
SELECT count(*)::integer FROM nearby_members(@viewer_id::uuid, @center_lat::float8, @center_lng::float8);

-- name: GetListingDetail :one
SELECT listing.id, listing.status, listing.title, listing.description, listing.rules, listing.photo_keys,
    listing.place_type, listing.capacity, listing.city, listing.country,
    listing.approx_lat::float8 AS approx_lat, listing.approx_lng::float8 AS approx_lng,
    listing.rating_sum, listing.review_count, listing.accepting_guests, listing.max_nights,
    requestable_nights(listing, @now::timestamptz) AS requestable_nights,
    earliest_check_in(listing, @now::timestamptz) AS earliest_check_in,
    hosting_preferences.note AS host_note, host.stays_hosted,
    open_request.id AS request_id, open_request.status AS request_status,
    open_request.check_in AS request_check_in, open_request.check_out AS request_check_out,
    sqlc.embed(member_summaries)
FROM visible_listings(@viewer_id::uuid) AS listing
JOIN members AS host ON host.id = listing.host_id
CROSS JOIN summarize_member(host) AS member_summaries
JOIN hosting_preferences ON hosting_preferences.member_id = listing.host_id
LEFT JOIN stay_requests AS open_request
    ON open_request.listing_id = listing.id AND open_request.guest_id = @viewer_id::uuid
    AND is_open_request(open_request, @now::timestamptz)
WHERE listing.id = @listing_id::uuid AND listing.status IN ('published', 'paused')
ORDER BY open_request.check_in
LIMIT 1;
