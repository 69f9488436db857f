-- name: LockEmailVerification :one
-- Creates the row if needed, and resets a failure count that began at or before reset_cutoff.
INSERT INTO email_verifications AS existing (email_hmac, updated_at)
VALUES (@email_hmac, @now)
ON CONFLICT (email_hmac) DO UPDATE SET
    updated_at = excluded.updated_at,
    failure_count = CASE WHEN existing.first_failed_at > @reset_cutoff::timestamptz THEN existing.failure_count ELSE 0 END,
    first_failed_at = CASE WHEN existing.first_failed_at > @reset_cutoff::timestamptz THEN existing.first_failed_at END
RETURNING *;

-- name: RecordCodeFailure :one
UPDATE email_verifications
SET failure_count = failure_count + 1, first_failed_at = coalesce(first_failed_at, @now::timestamptz)
WHERE email_hmac = @email_hmac
RETURNING failure_count;

-- name: DeleteEmailVerification :exec
DELETE FROM email_verifications WHERE email_hmac = @email_hmac;

-- name: DeleteStaleEmailVerifications :exec
DELETE FROM email_verifications WHERE updated_at <= @cutoff;

-- name: ListRecentEmailCodes :many
SELECT * FROM email_codes WHERE email_hmac = @email_hmac AND created_at > @cutoff ORDER BY id DESC;

-- name: CreateEmailCode :one
INSERT INTO email_codes (email_hmac, code_hmac, created_at) VALUES (@email_hmac, @code_hmac, @now) RETURNING id;

-- name: InvalidateEmailCodes :exec
UPDATE email_codes SET code_hmac = NULL WHERE email_hmac = @email_hmac;

-- name: DeleteEmailCode :exec
DELETE FROM email_codes WHERE id = @id;

-- name: DeleteExpiredEmailCodes :exec
DELETE FROM email_codes WHERE created_at <= @cutoff;

-- name: CreateSession :exec
INSERT INTO sessions (member_id, token_hash, device_name, created_at, last_used_at)
VALUES (@member_id, @token_hash, @device_name, @now, @now);

-- name: GetActiveSession :one
SELECT sessions.id, sessions.member_id, sessions.last_used_at, members.status, members.role
FROM sessions
JOIN members ON members.id = sessions.member_id
WHERE sessions.token_hash = @token_hash AND sessions.last_used_at > @idle_cutoff;

-- name: TouchSession :exec
UPDATE sessions SET last_used_at = @now WHERE id = @id;

-- name: ListActiveSessions :many
SELECT id, device_name, created_at, last_used_at FROM sessions
WHERE member_id = @member_id AND last_used_at > @idle_cutoff
ORDER BY id = @current_id::uuid DESC, last_used_at DESC
LIMIT 50;

-- name: DeleteSession :one
DELETE FROM sessions WHERE id = @id AND member_id = @member_id RETURNING id;

-- name: DeleteOtherSessions :exec
DELETE FROM sessions WHERE member_id = @member_id AND id <> @current_id;

-- name: DeleteMemberSessions :exec
DELETE FROM sessions WHERE member_id = @member_id;

-- name: DeleteIdleSessions :exec
DELETE FROM sessions WHERE last_used_at <= @idle_cutoff;

-- name: SetMemberEmail :one
UPDATE members SET email = @email::text WHERE id = @id RETURNING *;

-- name: CreateEmailChangeNotice :one
INSERT INTO email_change_notices (member_id, previous_email, new_email)
VALUES (@member_id, @previous_email, @new_email)
RETURNING id;

-- name: GetEmailChangeNotice :one
SELECT * FROM email_change_notices WHERE id = @id;

-- name: DeleteEmailChangeNotice :exec
DELETE FROM email_change_notices WHERE id = @id;

-- name: DeleteMemberEmailChangeNotices :exec
DELETE FROM email_change_notices WHERE member_id = @member_id;
