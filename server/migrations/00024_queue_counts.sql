-- +goose Up
-- The lengths of the admins' two queues are counted from these indexes alone.
CREATE INDEX members_applicant_email_idx ON members (email) INCLUDE (id) WHERE status = 'pending' AND applied_at IS NOT NULL;
CREATE INDEX roster_entries_unclaimed_idx ON roster_entries (email) INCLUDE (id) WHERE claimed_by IS NULL;

DROP INDEX reports_target_idx;
CREATE INDEX reports_target_idx ON reports (target_id, sequence) INCLUDE (reported_member_id) WHERE state = 'open';
