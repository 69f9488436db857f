-- name: CreateReview :one
-- Returns no row if the author has already reviewed the request.
INSERT INTO reviews (request_id, author_id, subject_id, listing_id, rating, text, created_at)
VALUES (@request_id, @author_id, @subject_id, @listing_id, @rating, @text, @now)
ON CONFLICT (request_id, author_id) DO NOTHING
RETURNING *;

-- name: ListMemberReviews :many
SELECT sqlc.embed(reviews), sqlc.embed(member_summaries), (stay_requests.guest_id = reviews.author_id)::boolean AS is_by_guest,
    (member_summaries.id IN (SELECT * FROM blocked_member_ids(@viewer_id::uuid)))::boolean AS has_block
FROM reviews
JOIN member_summaries ON member_summaries.id = reviews.author_id
JOIN stay_requests ON stay_requests.id = reviews.request_id
WHERE reviews.subject_id = @subject_id AND reviews.removed_at IS NULL
  AND (reviews.created_at, reviews.id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY reviews.created_at DESC, reviews.id DESC
LIMIT @row_limit::integer;

-- name: ListListingReviews :many
SELECT sqlc.embed(reviews), sqlc.embed(member_summaries), true AS is_by_guest,
    (member_summaries.id IN (SELECT * FROM blocked_member_ids(@viewer_id::uuid)))::boolean AS has_block
FROM reviews
JOIN member_summaries ON member_summaries.id = reviews.author_id
WHERE reviews.listing_id = @listing_id::uuid AND reviews.removed_at IS NULL
  AND (reviews.created_at, reviews.id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY reviews.created_at DESC, reviews.id DESC
LIMIT @row_limit::integer;

-- name: GetVisibleListingRating :one
SELECT listing.title, listing.rating_sum, listing.review_count
FROM visible_listings(@viewer_id::uuid) AS listing
WHERE listing.id = @listing_id::uuid;

-- name: LockReviewedListing :exec
SELECT FROM listings WHERE id = (SELECT listing_id FROM reviews WHERE reviews.id = @review_id) FOR NO KEY UPDATE;

-- name: MarkReviewRemoved :one
UPDATE reviews SET removed_at = coalesce(removed_at, @now::timestamptz) WHERE id = @id RETURNING listing_id;

-- name: GetOwnReview :one
SELECT sqlc.embed(reviews), sqlc.embed(member_summaries), (stay_requests.guest_id = reviews.author_id)::boolean AS is_by_guest,
    false AS has_block
FROM reviews
JOIN member_summaries ON member_summaries.id = reviews.author_id
JOIN stay_requests ON stay_requests.id = reviews.request_id
WHERE reviews.request_id = @request_id AND reviews.author_id = @viewer_id AND reviews.removed_at IS NULL;
