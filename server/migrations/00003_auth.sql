-- +goose Up
CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    member_id uuid NOT NULL REFERENCES members,
    token_hash bytea NOT NULL UNIQUE,
    device_name text NOT NULL,
    created_at timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL
);

CREATE INDEX sessions_member_idx ON sessions (member_id);

-- One row for each address that awaits verification. Sending and checking a code lock it.
-- Addresses and codes are stored as HMACs.
CREATE TABLE email_verifications (
    email_hmac bytea PRIMARY KEY,
    failure_count integer NOT NULL DEFAULT 0,
    first_failed_at timestamptz,
    updated_at timestamptz NOT NULL
);

-- A code that is no longer valid has a NULL code_hmac and still counts toward the resend limits.
CREATE TABLE email_codes (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    email_hmac bytea NOT NULL REFERENCES email_verifications ON DELETE CASCADE,
    code_hmac bytea,
    created_at timestamptz NOT NULL
);

CREATE INDEX email_codes_email_idx ON email_codes (email_hmac, id);
