-- name: GetReportableTarget :one
-- A NULL viewer sees what a member without blocks or connections sees, so a block prevents no report.
SELECT target.member_id, target.title, target.text, target.photo_keys
FROM report_targets AS target
WHERE target.target_type = @target_type::report_target_type AND target.id = @target_id::uuid
  AND CASE @target_type::report_target_type
    WHEN 'member' THEN
        EXISTS (SELECT FROM visible_members(NULL) AS member WHERE member.id = target.id)
        OR target.id IN (SELECT * FROM thread_partner_ids(@viewer_id::uuid))
    WHEN 'listing' THEN
        EXISTS (SELECT FROM visible_listings(@viewer_id::uuid) AS listing WHERE listing.id = target.id)
        OR EXISTS (SELECT FROM visible_listings(NULL) AS listing WHERE listing.id = target.id)
    WHEN 'post' THEN
        EXISTS (SELECT FROM visible_posts(@viewer_id::uuid) AS post WHERE post.id = target.id)
        OR EXISTS (SELECT FROM visible_posts(NULL) AS post WHERE post.id = target.id)
    WHEN 'reply' THEN EXISTS (
        SELECT FROM visible_replies(NULL) AS reply
        WHERE reply.id = target.id
          AND (EXISTS (SELECT FROM visible_posts(@viewer_id::uuid) AS post WHERE post.id = reply.post_id)
            OR EXISTS (SELECT FROM visible_posts(NULL) AS post WHERE post.id = reply.post_id)))
    WHEN 'message' THEN EXISTS (
        SELECT FROM messages
        JOIN thread_members ON thread_members.thread_id = messages.thread_id
        WHERE messages.id = target.id AND messages.removed_at IS NULL AND thread_members.member_id = @viewer_id::uuid)
    WHEN 'review' THEN EXISTS (
        SELECT FROM reviews
        JOIN visible_members(NULL) AS subject ON subject.id = reviews.subject_id
        WHERE reviews.id = target.id AND reviews.removed_at IS NULL)
  END;

-- name: CreateReport :exec
-- A retry adds no second row.
INSERT INTO reports (
    reporter_id, reported_member_id, target_type, target_id, reason, details,
    snapshot_title, snapshot_text, snapshot_photo_keys, created_at
)
SELECT @reporter_id::uuid, @reported_member_id::uuid, @target_type::report_target_type, @target_id::uuid,
    @reason::text, @details::text, @snapshot_title::text, @snapshot_text::text, @snapshot_photo_keys::text[], @now::timestamptz
WHERE NOT EXISTS (
    SELECT FROM reports AS existing
    WHERE existing.state = 'open' AND existing.target_id = @target_id::uuid AND existing.reporter_id = @reporter_id::uuid
      AND existing.reason = @reason::text AND existing.details = @details::text
      AND existing.snapshot_title = @snapshot_title::text AND existing.snapshot_text = @snapshot_text::text
      AND existing.snapshot_photo_keys = @snapshot_photo_keys::text[]);

-- name: CountOpenReportTargets :one
-- The length of one admin's queue, which never holds the reports about that admin.
SELECT count(DISTINCT target_id)::integer FROM reports WHERE state = 'open' AND reported_member_id <> @admin_id;

-- name: ListOpenReportTargets :many
-- Each target is represented by its oldest open report. The cursor is its ID, because gaps between
-- sequence numbers would tell an admin when a report about them was filed.
SELECT oldest.id, oldest.target_type, oldest.target_id, sqlc.embed(member_summaries),
    EXISTS (
        SELECT FROM report_targets AS target
        WHERE target.target_type = oldest.target_type AND target.id = oldest.target_id AND target.is_removable
    ) AS is_removable
FROM reports AS oldest
JOIN member_summaries ON member_summaries.id = oldest.reported_member_id
WHERE oldest.state = 'open' AND oldest.reported_member_id <> @admin_id
  AND oldest.sequence > coalesce((SELECT previous.sequence FROM reports AS previous WHERE previous.id = @after_id::uuid), 0)
  AND NOT EXISTS (
      SELECT FROM reports AS earlier
      WHERE earlier.state = 'open' AND earlier.target_id = oldest.target_id AND earlier.sequence < oldest.sequence)
ORDER BY oldest.sequence
LIMIT @row_limit::integer;

-- name: ListOpenReports :many
SELECT sqlc.embed(reports), sqlc.embed(member_summaries),
    ARRAY(SELECT key FROM media WHERE key = ANY(reports.snapshot_photo_keys)
          ORDER BY array_position(reports.snapshot_photo_keys, key))::text[] AS remaining_photo_keys
FROM unnest(@target_ids::uuid[]) AS requested (id)
JOIN reports ON reports.id = ANY(ARRAY(
    SELECT listed.id FROM reports AS listed
    WHERE listed.state = 'open' AND listed.target_id = requested.id
    ORDER BY listed.sequence
    LIMIT @row_limit_per_target::integer))
JOIN member_summaries ON member_summaries.id = reports.reporter_id
ORDER BY reports.sequence;

-- name: GetReport :one
SELECT * FROM reports WHERE id = @id AND reported_member_id <> @admin_id;

-- name: ResolveReports :exec
UPDATE reports SET state = @state, resolved_at = @now::timestamptz
WHERE state = 'open' AND target_id = @target_id AND sequence <= @max_sequence;

-- name: DeleteResolvedReports :exec
DELETE FROM reports WHERE resolved_at <= @resolved_before::timestamptz;

-- name: DeleteResolvedReportsByReporter :exec
DELETE FROM reports WHERE reporter_id = @reporter_id AND state <> 'open';
