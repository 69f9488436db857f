-- name: LockAdminActions :exec
SELECT pg_advisory_xact_lock(hashtext('admin_actions'));

-- name: HasOtherApprovedMember :one
SELECT EXISTS (SELECT FROM members WHERE status = 'approved' AND id <> @member_id);

-- name: SearchManagedMembers :many
-- Text before an @ must be the whole local part, so that yuki@ does not also match yuki.sato@.
SELECT entry.sort_key, members.id, members.name, members.email, members.photo_key, members.status, members.role,
    members.created_at, suspensions.reason AS suspension_reason,
    (members.id IN (SELECT * FROM blocked_member_ids(@viewer_id::uuid)))::boolean AS is_blocked
FROM search_members(
    'managed_members', @search_text::text,
    ARRAY[
        build_search_tag('status', @status::text),
        build_search_tag('role', @role::text),
        build_search_tag('local part', substring(lower(@search_text::text), '([^[:space:]<@]+)@'))],
    @after_sort_key::bytea, @after_id::uuid
) AS entry
JOIN members ON members.id = entry.member_id
LEFT JOIN suspensions ON suspensions.member_id = members.id AND members.status = 'suspended'
ORDER BY entry.sort_key, entry.member_id
LIMIT @row_limit::integer;

-- name: SetMemberRole :exec
UPDATE members SET role = @role WHERE id = @id;

-- name: SuspendMember :exec
WITH suspended AS (
    UPDATE members SET status = 'suspended', role = 'member' WHERE id = @member_id::uuid RETURNING id
)
INSERT INTO suspensions (member_id, reason) SELECT id, @reason::text FROM suspended
ON CONFLICT (member_id) DO UPDATE SET reason = excluded.reason;

-- name: DeleteSuspension :exec
DELETE FROM suspensions WHERE member_id = @member_id;

-- name: UpdateCommunity :exec
UPDATE community SET name = @name, rules = @rules, contact_email = @contact_email;

-- name: CreateReportAuditEntry :exec
INSERT INTO audit_entries (admin_id, action, member_id, target_type, target_id, created_at)
SELECT @admin_id::uuid, @action::audit_action, reported_member_id, reports.target_type, reports.target_id, @now::timestamptz
FROM reports WHERE reports.id = @report_id::uuid;

-- name: ListAuditEntries :many
-- An admin does not see the dismissal of a report about them: its target can identify the reporter.
SELECT * FROM audit_entries
WHERE (created_at, id) < (@after_time::timestamptz, @after_id::uuid)
  AND (action <> 'dismiss_report' OR member_id <> @viewer_id::uuid)
ORDER BY created_at DESC, id DESC
LIMIT @row_limit::integer;

-- name: ListAuditedMembers :many
SELECT * FROM member_summaries WHERE id = ANY(@ids::uuid[]);
