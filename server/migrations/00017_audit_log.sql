-- +goose Up
CREATE TYPE audit_action AS ENUM (
    'approve_member', 'reject_member', 'suspend_member', 'reinstate_member', 'grant_admin', 'revoke_admin',
    'remove_content', 'dismiss_report', 'update_community', 'import_roster', 'remove_roster_entry'
);

-- Entries hold IDs only, so that deleting an account leaves nothing personal here.
CREATE TABLE audit_entries (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- NULL for the grant-admin command.
    admin_id uuid REFERENCES members,
    action audit_action NOT NULL,
    -- The member whom the action concerns.
    member_id uuid REFERENCES members,
    -- The record acted on, when it is not a member.
    target_type report_target_type,
    target_id uuid,
    created_at timestamptz NOT NULL
);

CREATE INDEX audit_entries_created_idx ON audit_entries (created_at, id);
