-- name: CountMemberRecords :one
SELECT
    (SELECT count(*) FROM listings WHERE listings.host_id = @member_id::uuid)::integer AS listing_count,
    (SELECT count(*) FROM posts WHERE posts.author_id = @member_id::uuid AND cancelled_at IS NULL)::integer AS post_count,
    (SELECT count(*) FROM media WHERE owner_id = @member_id::uuid)::integer AS photo_count,
    (SELECT count(*) FROM messages WHERE sender_id = @member_id::uuid AND messages.removed_at IS NULL)::integer AS message_count,
    (SELECT count(*) FROM reviews WHERE reviews.author_id = @member_id::uuid AND reviews.removed_at IS NULL)::integer AS review_count;

-- name: ExportMemberRecords :many
SELECT name::text, content::json FROM export_member_records(@member_id::uuid) AS documents (name, content)
WHERE content IS NOT NULL;
