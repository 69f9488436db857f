-- name: SearchDirectory :many
SELECT entry.sort_key, sqlc.embed(member_summaries), (members.active_listing_count > 0)::boolean AS is_hosting
FROM search_members(
    'directory', @search_text::text, ARRAY[build_search_tag('cohort', @cohort::text)], @after_sort_key::bytea, @after_id::uuid
) AS entry
JOIN members ON members.id = entry.member_id
CROSS JOIN summarize_member(members) AS member_summaries
WHERE entry.member_id NOT IN (SELECT * FROM blocked_member_ids(@viewer_id::uuid))
  AND (NOT @hosting_only::boolean OR members.active_listing_count > 0)
ORDER BY entry.sort_key, entry.member_id
LIMIT @row_limit::integer;

-- name: GetDirectorySummary :one
-- The stored counts, less the members whom a block hides from the viewer.
SELECT coalesce(sum(member_count) FILTER (WHERE kind = 'cohort'), 0)::integer AS member_count,
    (count(*) FILTER (WHERE kind = 'place'))::integer AS city_count,
    coalesce(array_agg(value ORDER BY value DESC) FILTER (WHERE kind = 'cohort' AND value <> ''), '{}')::text[] AS cohorts
FROM (
    SELECT stored.kind, stored.value, stored.member_count - coalesce(blocked.member_count, 0) AS member_count
    FROM directory_groups AS stored
    LEFT JOIN (
        SELECT kind, value, count(*) AS member_count
        FROM members CROSS JOIN list_directory_groups(members, 1)
        WHERE members.id IN (SELECT * FROM blocked_member_ids(@viewer_id::uuid))
        GROUP BY kind, value
    ) AS blocked USING (kind, value)
) AS groups
WHERE member_count > 0;
