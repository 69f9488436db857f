-- name: LockAdminActions :exec
SELECT pg_advisory_xact_lock(hashtext('admin_actions'));

-- name: HasOtherApprovedMember :one
SELECT EXISTS (SELECT FROM members WHERE status = 'approved' AND id <> @member_id);

-- name: SearchManagedMembers :many
SELECT sqlc.embed(members), suspensions.reason AS suspension_reason,
    (members.id IN (SELECT * FROM blocked_member_ids(@viewer_id::uuid)))::boolean AS is_blocked
FROM members
LEFT JOIN suspensions ON suspensions.member_id = members.id AND members.status = 'suspended'
WHERE members.status <> 'deleted' AND (members.status <> 'pending' OR members.applied_at IS NOT NULL)
  AND (sqlc.narg(status)::member_status IS NULL OR members.status = sqlc.narg(status))
  AND (sqlc.narg(role)::member_role IS NULL OR members.role = sqlc.narg(role))
  AND normalize_search_text(members.name || ' ' || members.email) LIKE build_search_pattern(@search_text::text)
  AND (normalize_search_text(members.name), members.id) > (
      coalesce((SELECT normalize_search_text(previous.name) FROM members AS previous WHERE previous.id = @after_id::uuid), ''),
      @after_id::uuid)
ORDER BY normalize_search_text(members.name), members.id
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
