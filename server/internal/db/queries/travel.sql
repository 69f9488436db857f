-- name: ListOverlappingPlans :many
-- The plans of other members that share a place and a day with plan_id, and which of the two
-- authors can see the other's plan.
SELECT other.id, other.travel_from, other.travel_to, sqlc.embed(member_summaries),
    EXISTS (SELECT FROM visible_posts(plan.author_id) AS visible WHERE visible.id = other.id) AS is_visible,
    EXISTS (SELECT FROM visible_posts(other.author_id) AS visible WHERE visible.id = plan.id) AS author_sees_plan
FROM posts AS plan
JOIN posts AS other
    ON other.kind = 'travel' AND other.author_id <> plan.author_id
    AND is_nearby(other.lat, other.lng, plan.lat, plan.lng)
    AND other.travel_from <= plan.travel_to AND other.travel_to >= greatest(plan.travel_from, @today::date)
JOIN member_summaries ON member_summaries.id = other.author_id
WHERE plan.id = @plan_id AND plan.travel_to >= @today::date
ORDER BY other.travel_from, other.id;

-- name: LockTravelMatching :exec
SELECT pg_advisory_xact_lock(hashtext('travel_matching'));

-- name: ListTravelMatchNotifications :many
SELECT member_id, post_id::uuid AS post_id FROM notifications
WHERE type = 'travel_match' AND (post_id = @plan_id::uuid OR member_id = @author_id);

-- name: ListNearbyMembers :many
-- The inner query reads an index alone, so only the listed members' rows are read.
SELECT sqlc.embed(member_summaries), listed.total_count
FROM (
    SELECT member.id, (count(*) OVER ())::integer AS total_count
    FROM nearby_members(@viewer_id::uuid, @center_lat::float8, @center_lng::float8) AS member
    ORDER BY member.name, member.id
    LIMIT @row_limit::integer
) AS listed
JOIN member_summaries ON member_summaries.id = listed.id
ORDER BY member_summaries.name, member_summaries.id;

-- name: ListOfferableListingIDs :many
-- The listings of host_ids that are near the plan's place and available on its dates.
SELECT listing.id
FROM posts AS plan
CROSS JOIN searchable_listings(plan.author_id, plan.travel_from, plan.travel_to, 1, @now::timestamptz) AS listing
WHERE plan.id = @plan_id AND listing.host_id = ANY(@host_ids::uuid[])
  AND is_nearby(listing.approx_lat, listing.approx_lng, plan.lat, plan.lng);

-- name: ListOffers :many
SELECT DISTINCT ON (host_offers.created_at, host_offers.id) host_offers.*, request.id AS request_id
FROM host_offers
JOIN posts AS plan ON plan.id = host_offers.post_id
LEFT JOIN stay_requests AS request
    ON request.listing_id = host_offers.listing_id AND request.guest_id = plan.author_id
    AND daterange(request.check_in, request.check_out) && daterange(plan.travel_from, plan.travel_to)
    AND is_open_request(request, @now::timestamptz)
WHERE host_offers.post_id = @plan_id
ORDER BY host_offers.created_at, host_offers.id;

-- name: GetOffer :one
SELECT listing_id, note FROM host_offers WHERE post_id = @plan_id AND host_id = @host_id;

-- name: UpdateOffer :execrows
UPDATE host_offers SET listing_id = @listing_id, note = @note WHERE post_id = @plan_id AND host_id = @host_id;

-- name: CreateOffer :one
INSERT INTO host_offers (post_id, host_id, listing_id, note, created_at)
VALUES (@plan_id, @host_id, @listing_id, @note, @now)
RETURNING id;

-- name: DeleteOffer :exec
DELETE FROM host_offers WHERE post_id = @plan_id AND host_id = @host_id;
