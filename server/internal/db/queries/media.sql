-- name: CreateMedia :exec
INSERT INTO media (key, owner_id, created_at) VALUES (@key, @owner_id, @now);

-- name: GetVisibleMediaKey :one
SELECT key FROM media
WHERE key = @key
  AND (owner_id = @viewer_id OR CASE parent_type
    WHEN 'member' THEN EXISTS (SELECT FROM visible_members(@viewer_id) AS parent WHERE parent.id = parent_id)
    WHEN 'listing' THEN EXISTS (SELECT FROM visible_listings(@viewer_id) AS parent WHERE parent.id = parent_id)
    WHEN 'post' THEN EXISTS (SELECT FROM visible_posts(@viewer_id) AS parent WHERE parent.id = parent_id)
  END OR is_reported_photo(@viewer_id, owner_id, key));

-- name: ListOwnedMedia :many
SELECT * FROM media WHERE owner_id = @owner_id ORDER BY created_at, key;

-- name: AttachMedia :execrows
UPDATE media
SET parent_type = @parent_type::media_parent_type, parent_id = @parent_id::uuid
WHERE key = ANY(@keys::text[]) AND owner_id = @owner_id AND (parent_id IS NULL OR parent_id = @parent_id::uuid);

-- name: DeleteUnlistedMedia :many
DELETE FROM media
WHERE parent_id = @parent_id::uuid AND key <> ALL(coalesce(@listed_keys::text[], '{}'))
RETURNING key;

-- name: DeleteMedia :exec
DELETE FROM media WHERE key = @key;

-- name: DeleteOwnedMedia :many
DELETE FROM media WHERE owner_id = @owner_id RETURNING key;

-- name: DeleteUnattachedMedia :many
DELETE FROM media WHERE parent_id IS NULL AND created_at <= @created_before RETURNING key;
