-- name: ListStaySummaries :many
-- Orders a member's requests by section: 0 awaits their answer, 1 is open, 2 is closed. Open requests
-- come soonest first and closed ones latest first.
SELECT sqlc.embed(stay_requests), sqlc.embed(member_summaries),
    (member_summaries.id IN (SELECT * FROM blocked_member_ids(@viewer_id)))::boolean AS has_block,
    (listing.id IS NOT NULL)::boolean AS is_listing_visible,
    coalesce(listing.title, '')::text AS listing_title,
    coalesce(listing.photo_keys[1], '')::text AS listing_photo_key,
    coalesce(NOT daterange(check_in, check_out) <@ listing.available_nights, false)::boolean AS has_unavailable_night,
    EXISTS (SELECT FROM reviews WHERE request_id = stay_requests.id AND author_id = @viewer_id) AS has_reviewed,
    ranked.section::integer AS section, sorted.sort_day::integer AS sort_day
FROM stay_requests
JOIN member_summaries
    ON member_summaries.id = CASE WHEN guest_id = @viewer_id THEN stay_requests.host_id ELSE guest_id END
LEFT JOIN visible_listings(@viewer_id) AS listing ON listing.id = stay_requests.listing_id
CROSS JOIN LATERAL (
    SELECT CASE
        WHEN NOT is_open_request(stay_requests, @now::timestamptz) THEN 2
        WHEN stay_requests.status = 'accepted' AND check_in <= timezone(stay_requests.time_zone, @now::timestamptz)::date THEN 1
        WHEN proposer_id <> @viewer_id THEN 0
        WHEN proposer_id IS NULL AND stay_requests.status = 'pending' AND stay_requests.host_id = @viewer_id THEN 0
        ELSE 1
    END AS section
) AS ranked
CROSS JOIN LATERAL (
    SELECT (check_in - DATE 'epoch') * CASE WHEN ranked.section = 2 THEN -1 ELSE 1 END AS sort_day
) AS sorted
WHERE (guest_id = @viewer_id OR stay_requests.host_id = @viewer_id)
  AND (sqlc.narg(as_host)::boolean IS NULL OR (stay_requests.host_id = @viewer_id) = sqlc.narg(as_host))
  AND (sqlc.narg(other_member_id)::uuid IS NULL OR sqlc.narg(other_member_id) IN (guest_id, stay_requests.host_id))
  AND (sqlc.narg(request_ids)::uuid[] IS NULL OR stay_requests.id = ANY(sqlc.narg(request_ids)::uuid[]))
  AND (sqlc.narg(only_section)::integer IS NULL OR ranked.section = sqlc.narg(only_section)::integer)
  AND (ranked.section, sorted.sort_day, stay_requests.id)
    > (@after_section::integer, @after_sort_day::integer, @after_id::uuid)
ORDER BY ranked.section, sorted.sort_day, stay_requests.id
LIMIT @row_limit::integer;

-- name: ListOpenStayRequests :many
SELECT * FROM stay_requests
WHERE (guest_id = @member_id OR host_id = @member_id)
  AND status IN ('pending', 'accepted')
  AND (sqlc.narg(other_member_id)::uuid IS NULL OR sqlc.narg(other_member_id) IN (guest_id, host_id))
  AND (sqlc.narg(listing_id)::uuid IS NULL OR listing_id = sqlc.narg(listing_id));

-- name: LockStayListings :exec
SELECT FROM listings
WHERE id IN (SELECT listing_id FROM stay_requests WHERE stay_requests.id = ANY(@request_ids::uuid[]))
ORDER BY id FOR NO KEY UPDATE;

-- name: LockStayRequests :many
SELECT * FROM stay_requests WHERE id = ANY(@ids::uuid[]) ORDER BY id FOR NO KEY UPDATE;

-- name: UpdateStayRequest :exec
UPDATE stay_requests
SET status = @status, check_in = @check_in, check_out = @check_out, decided_at = @decided_at, expires_at = @expires_at,
    proposer_id = @proposer_id, proposed_check_in = @proposed_check_in, proposed_check_out = @proposed_check_out,
    city = @city, time_zone = @time_zone,
    answer_reminder_sent = @answer_reminder_sent, arrival_reminder_sent = @arrival_reminder_sent
WHERE id = @id;

-- name: CreateStayEvent :exec
INSERT INTO stay_events (request_id, actor_id, type, note, check_in, check_out, created_at)
VALUES (@request_id, @actor_id, @type, @note, @check_in, @check_out, @now);

-- name: EraseStayTexts :exec
WITH erased_notes AS (
    UPDATE stay_events SET note = ''
    WHERE actor_id = @member_id::uuid
      AND request_id IN (SELECT id FROM stay_requests WHERE guest_id = @member_id::uuid OR host_id = @member_id::uuid)
)
UPDATE stay_requests SET message = '' WHERE guest_id = @member_id::uuid;

-- name: GetStayRequestOfParty :one
SELECT * FROM stay_requests WHERE id = @id AND (guest_id = @viewer_id OR host_id = @viewer_id);

-- name: FindStayRequestID :one
SELECT id FROM stay_requests WHERE guest_id = @guest_id AND client_id = @client_id;

-- name: GetRequestedHostID :one
-- A retry finds its host even if the listing has been deleted or hidden since.
SELECT host_id FROM stay_requests WHERE guest_id = @viewer_id::uuid AND stay_requests.client_id = @client_id
UNION ALL
SELECT host_id FROM visible_listings(@viewer_id::uuid) AS listing WHERE listing.id = @listing_id::uuid
LIMIT 1;

-- name: CreateStayRequest :one
INSERT INTO stay_requests (
    listing_id, guest_id, host_id, client_id, check_in, check_out, guests, message, city, time_zone, created_at, expires_at
) VALUES (
    @listing_id, @guest_id, @host_id, @client_id, @check_in, @check_out, @guests, @message, @city, @time_zone, @now, @expires_at
)
RETURNING *;

-- name: ListStayEvents :many
SELECT * FROM stay_events WHERE request_id = @request_id ORDER BY id;

-- name: GetProposableNights :one
-- Adds to the requestable nights those from the request's check-in, for which notice was already given.
SELECT
    (requestable_nights(listings, @now::timestamptz)
        + listings.available_nights * datemultirange(daterange(check_in, NULL))
        + CASE WHEN stay_requests.status = 'accepted' THEN datemultirange(daterange(check_in, check_out)) ELSE '{}' END
    )::datemultirange AS nights,
    listings.max_nights
FROM stay_requests
JOIN listings ON listings.id = listing_id
WHERE stay_requests.id = @id;

-- name: ListStayJobCandidates :many
-- Two days past the date in UTC covers "tomorrow" in every time zone.
SELECT * FROM stay_requests
WHERE status = 'pending' OR status = 'accepted' AND check_in <= timezone('UTC', @now::timestamptz)::date + 2;
