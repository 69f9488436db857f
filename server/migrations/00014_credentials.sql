-- +goose Up
CREATE TABLE passkeys (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    member_id uuid NOT NULL REFERENCES members,
    credential_id bytea NOT NULL UNIQUE,
    -- A webauthn.Credential: the public key, its flags and its signature counter.
    credential json NOT NULL,
    device_name text NOT NULL,
    created_at timestamptz NOT NULL,
    last_used_at timestamptz
);

CREATE INDEX passkeys_member_idx ON passkeys (member_id);

CREATE TABLE passkey_challenges (
    challenge bytea PRIMARY KEY,
    -- A webauthn.SessionData. That of a registration holds the member's user handle.
    session_data json NOT NULL,
    created_at timestamptz NOT NULL
);

-- Holds both addresses until the previous one has been told, because a job's arguments are IDs only.
CREATE TABLE email_change_notices (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    member_id uuid NOT NULL REFERENCES members,
    previous_email text NOT NULL,
    new_email text NOT NULL
);
