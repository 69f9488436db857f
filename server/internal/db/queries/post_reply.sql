-- name: ListReplies :many
SELECT sqlc.embed(replies), sqlc.embed(member_summaries)
FROM visible_replies(@viewer_id) AS replies
JOIN member_summaries ON member_summaries.id = replies.author_id
WHERE replies.post_id = @post_id::uuid
  AND (replies.created_at, replies.id) > (@after_time::timestamptz, @after_id::uuid)
ORDER BY replies.created_at, replies.id
LIMIT @row_limit::integer;

-- name: GetReplyByClientID :one
SELECT sqlc.embed(replies), sqlc.embed(member_summaries)
FROM replies
JOIN member_summaries ON member_summaries.id = replies.author_id
WHERE replies.author_id = @author_id AND replies.client_id = @client_id;

-- name: CreateReply :execrows
INSERT INTO replies (post_id, author_id, client_id, text, created_at)
VALUES (@post_id, @author_id, @client_id, @text, @now)
ON CONFLICT (author_id, client_id) DO NOTHING;

-- name: UpdateRetriedReply :execrows
UPDATE replies SET text = @text, edited_at = CASE WHEN text = @text THEN edited_at ELSE @now::timestamptz END
WHERE author_id = @author_id AND client_id = @client_id AND post_id = @post_id;

-- name: UpdateReply :one
UPDATE replies SET text = @text, edited_at = @now::timestamptz
WHERE replies.id = @id AND replies.author_id = @viewer_id
  AND EXISTS (SELECT FROM visible_posts(@viewer_id) AS posts WHERE posts.id = replies.post_id)
RETURNING client_id;

-- name: HasReplyFromOtherMember :one
SELECT EXISTS (SELECT FROM replies WHERE post_id = @post_id AND author_id <> @author_id);

-- name: ListReplyRecipientIDs :many
-- The post's author and its repliers, as far as they can see the post and the new reply.
SELECT participants.author_id
FROM (
    SELECT posts.author_id FROM posts WHERE posts.id = @post_id
    UNION
    SELECT replies.author_id FROM replies WHERE replies.post_id = @post_id
) AS participants
WHERE EXISTS (SELECT FROM visible_posts(participants.author_id) AS post WHERE post.id = @post_id)
  AND EXISTS (SELECT FROM visible_replies(participants.author_id) AS reply
      WHERE reply.id = @reply_id::uuid AND reply.author_id <> participants.author_id);

-- name: DeleteOwnReply :one
DELETE FROM replies WHERE id = @id AND author_id = @author_id RETURNING id;

-- name: DeleteReply :exec
DELETE FROM replies WHERE id = @id;

-- name: DeleteRepliesByAuthor :exec
DELETE FROM replies WHERE author_id = @author_id;
