-- name: SearchDirectory :many
-- Reads the members of the rarest term in name order, and keeps those who have the other terms too.
WITH search AS MATERIALIZED (SELECT list_search_terms(@search_text::text, @cohort::text) AS terms)
SELECT entry.sort_key, sqlc.embed(member_summaries),
    EXISTS (SELECT FROM active_hosts WHERE active_hosts.member_id = entry.member_id) AS is_hosting
FROM directory_terms AS entry
JOIN member_summaries ON member_summaries.id = entry.member_id
WHERE entry.term = (SELECT coalesce(terms[1], '') FROM search)
  AND (entry.sort_key, entry.member_id) > (@after_sort_key::bytea, @after_id::uuid)
  AND NOT EXISTS (
      SELECT FROM unnest((SELECT terms[2:] FROM search)) AS required (term)
      WHERE NOT EXISTS (
          SELECT FROM directory_terms AS other
          WHERE (other.term, other.sort_key, other.member_id) = (required.term, entry.sort_key, entry.member_id)))
  AND entry.member_id NOT IN (SELECT * FROM blocked_member_ids(@viewer_id::uuid))
  AND (NOT @hosting_only::boolean OR EXISTS (SELECT FROM active_hosts WHERE active_hosts.member_id = entry.member_id))
ORDER BY entry.sort_key, entry.member_id
LIMIT @row_limit::integer;

-- name: GetDirectorySummary :one
SELECT coalesce(sum(member_count), 0)::integer AS member_count,
    (count(DISTINCT place_id) FILTER (WHERE show_location))::integer AS city_count,
    coalesce(array_agg(DISTINCT cohort ORDER BY cohort DESC) FILTER (WHERE cohort <> ''), '{}')::text[] AS cohorts
FROM (
    SELECT member.cohort, member.place_id, member.show_location, count(*) AS member_count
    FROM visible_members(@viewer_id::uuid) AS member
    WHERE is_in_directory(member)
    GROUP BY member.cohort, member.place_id, member.show_location
) AS groups;
