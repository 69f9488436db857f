//go:build faults

package faults_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/db"
)

const approvalEmailJobs = "river_job WHERE kind = 'email_application_decision'"

// queueApprovalEmail approves a new applicant and returns the applicant's email address.
func queueApprovalEmail(server *replica) string {
	server.t.Helper()
	applicant := server.CreateMemberWithStatus("Applicant", db.MemberStatusPending)
	server.CreateAdmin("Admin").SubmitDecision(applicant, "approve").RequireSuccess()
	return applicant.Email
}

func TestSignInFailsClearlyUntilSMTPReturns(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server := d.startReplica()

	d.smtp.Stop()
	server.requestCode("sara@example.org").RequireError(http.StatusServiceUnavailable, api.ErrorCodeEmailNotSent)

	d.startSMTPServer(d.smtp.Address)
	server.signInByEmail("sara@example.org").Get("/me").RequireSuccess()
}

func TestUnresponsiveSMTPLeavesNoCode(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	d.environment["SMTP_URL"] = "smtp://" + startUnresponsiveServer(t, formatAddress(reservePort())).Addr().String()
	server := d.startReplica()

	server.requestCode("sara@example.org").RequireError(http.StatusServiceUnavailable, api.ErrorCodeEmailNotSent)

	assert.Zero(t, server.CountRows("email_codes"))
}

func TestQueuedEmailIsSentWhenSMTPReturns(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server := d.startReplica()
	d.smtp.Stop()
	email := queueApprovalEmail(server)
	waitUntil(t, "the job has failed", func() bool { return server.CountRows(approvalEmailJobs+" AND errors IS NOT NULL") == 1 })

	d.startSMTPServer(d.smtp.Address)

	server.waitUntilJobsComplete()
	assert.Len(t, d.smtp.ListMessages(email), 1)
}

func TestEmailOfKilledReplicaIsSentByAnother(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	d.environment["SMTP_URL"] = "smtp://" + startUnresponsiveServer(t, formatAddress(reservePort())).Addr().String()
	first := d.startReplica()
	email := queueApprovalEmail(first)
	waitUntil(t, "the job is running", func() bool { return first.CountRows(approvalEmailJobs+" AND state = 'running'") == 1 })

	first.process.Kill()
	first.skipStuckJobTimeout()
	d.environment["SMTP_URL"] = "smtp://" + d.smtp.Address
	d.startReplica().waitUntilJobsComplete()

	assert.Len(t, d.smtp.ListMessages(email), 1)
}
