-- name: ListPosts :many
SELECT sqlc.embed(posts), sqlc.embed(member_summaries), reply_count::integer, attendee_count::integer, is_attending::boolean
FROM visible_posts(@viewer_id) AS posts
CROSS JOIN post_activity(@viewer_id, posts)
JOIN member_summaries ON member_summaries.id = posts.author_id
WHERE posts.cancelled_at IS NULL
  AND (posts.created_at, posts.id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY posts.created_at DESC, posts.id DESC
LIMIT @row_limit::integer;

-- name: ListPostsByKind :many
-- Separate from ListPosts so that each statement keeps one cached plan, on its own index.
SELECT sqlc.embed(posts), sqlc.embed(member_summaries), reply_count::integer, attendee_count::integer, is_attending::boolean
FROM visible_posts(@viewer_id) AS posts
CROSS JOIN post_activity(@viewer_id, posts)
JOIN member_summaries ON member_summaries.id = posts.author_id
WHERE posts.cancelled_at IS NULL AND posts.kind = @kind::post_kind
  AND (posts.created_at, posts.id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY posts.created_at DESC, posts.id DESC
LIMIT @row_limit::integer;

-- name: GetVisiblePost :one
SELECT sqlc.embed(posts) FROM visible_posts(@viewer_id) AS posts WHERE posts.id = @post_id::uuid;

-- name: GetPostDetail :one
SELECT sqlc.embed(posts), sqlc.embed(member_summaries), reply_count::integer, attendee_count::integer, is_attending::boolean
FROM visible_posts(@viewer_id) AS posts
CROSS JOIN post_activity(@viewer_id, posts)
JOIN member_summaries ON member_summaries.id = posts.author_id
WHERE posts.id = @post_id::uuid;

-- name: FindPostIDByClientID :one
SELECT id FROM posts WHERE author_id = @author_id AND client_id = @client_id;

-- name: LockPost :one
SELECT * FROM posts WHERE id = @id FOR NO KEY UPDATE;

-- name: LockPostsByAuthor :many
SELECT * FROM posts WHERE author_id = @author_id ORDER BY id FOR NO KEY UPDATE;

-- name: SavePost :one
INSERT INTO posts (
    id, author_id, client_id, kind, visibility, title, body, photo_keys,
    place_id, lat, lng, event_start, event_end, travel_from, travel_to, created_at
) VALUES (
    @id, @author_id, @client_id, @kind, @visibility, @title, @body, @photo_keys,
    @place_id, @lat, @lng, @event_start, @event_end, @travel_from, @travel_to, @now
)
ON CONFLICT (id) DO UPDATE
SET kind = excluded.kind, visibility = excluded.visibility, title = excluded.title, body = excluded.body,
    photo_keys = excluded.photo_keys, place_id = excluded.place_id, lat = excluded.lat, lng = excluded.lng,
    event_start = excluded.event_start, event_end = excluded.event_end,
    travel_from = excluded.travel_from, travel_to = excluded.travel_to,
    edited_at = CASE
        WHEN (posts.kind, posts.visibility, posts.title, posts.body, posts.photo_keys, posts.place_id,
              posts.event_start, posts.event_end, posts.travel_from, posts.travel_to)
            IS DISTINCT FROM
             (excluded.kind, excluded.visibility, excluded.title, excluded.body, excluded.photo_keys, excluded.place_id,
              excluded.event_start, excluded.event_end, excluded.travel_from, excluded.travel_to)
        THEN excluded.created_at
        ELSE posts.edited_at
    END
RETURNING *;

-- name: DeletePost :exec
DELETE FROM posts WHERE id = @id;
