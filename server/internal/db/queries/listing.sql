-- name: LockListing :one
SELECT * FROM listings WHERE id = @id FOR NO KEY UPDATE;

-- name: GetExactLocation :one
SELECT address, lat::float8, lng::float8, arrival_instructions, check_in_time
FROM listings
WHERE listings.id = @listing_id
  AND lat IS NOT NULL
  AND (listings.host_id = @viewer_id OR EXISTS (
    SELECT FROM stay_requests
    WHERE listing_id = listings.id AND guest_id = @viewer_id AND stay_requests.status = 'accepted'));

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

-- name: DeleteHostingPreferences :exec
DELETE FROM hosting_preferences WHERE member_id = @member_id;
