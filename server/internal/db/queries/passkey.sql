-- name: CreatePasskeyChallenge :exec
INSERT INTO passkey_challenges (challenge, session_data, created_at) VALUES (@challenge, @session_data, @now);

-- name: ConsumePasskeyChallenge :one
DELETE FROM passkey_challenges WHERE challenge = @challenge AND created_at > @cutoff RETURNING session_data;

-- name: DeleteExpiredPasskeyChallenges :exec
DELETE FROM passkey_challenges WHERE created_at <= @cutoff;

-- name: CreatePasskey :one
-- Returns no row if the credential is registered already.
INSERT INTO passkeys (member_id, credential_id, credential, device_name, created_at)
VALUES (@member_id, @credential_id, @credential, @device_name, @now)
ON CONFLICT (credential_id) DO NOTHING
RETURNING *;

-- name: ListPasskeys :many
SELECT * FROM passkeys WHERE member_id = @member_id ORDER BY created_at, id;

-- name: LockPasskeyOwner :one
SELECT members.* FROM passkeys
JOIN members ON members.id = passkeys.member_id
WHERE passkeys.credential_id = @credential_id
FOR NO KEY UPDATE OF members;

-- name: RecordPasskeyUse :exec
UPDATE passkeys SET credential = @credential, last_used_at = @now::timestamptz WHERE credential_id = @credential_id;

-- name: DeletePasskey :one
DELETE FROM passkeys WHERE id = @id AND member_id = @member_id RETURNING id;

-- name: DeleteMemberPasskeys :exec
DELETE FROM passkeys WHERE member_id = @member_id;
