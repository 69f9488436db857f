//go:build faults

package faults_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
)

func TestDatabaseOutage(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server := d.startReplica()
	member := server.CreateMember("Member")

	d.postgres.stop(fastShutdown)

	t.Run("the replica is live", func(t *testing.T) {
		member.WithTest(t).Get("/healthz").RequireSuccess()
	})
	t.Run("the replica is not ready", func(t *testing.T) {
		member.WithTest(t).Get("/readyz").RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	})
	t.Run("a member gets a 503 and is not signed out", func(t *testing.T) {
		member.WithTest(t).Get("/me").RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	})

	d.postgres.start()

	t.Run("the replica recovers without a restart", func(t *testing.T) {
		require.NoError(t, server.process.WaitUntilReady(t.Context()))
		waitUntil(t, "the session works", func() bool { return member.WithTest(t).Get("/me").Status == http.StatusOK })
	})
}

func TestJobsResumeAfterDatabaseCrash(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server := d.startReplica()
	d.smtp.Stop()
	email := queueApprovalEmail(server)
	waitUntil(t, "the job has failed", func() bool {
		return server.CountRows(approvalEmailJobs+" AND errors IS NOT NULL") == 1
	})

	d.postgres.restart(immediateShutdown)
	server.Store.Pool.Reset()
	server.skipStuckJobTimeout() // The crash can interrupt a retry.
	d.startSMTPServer(d.smtp.Address)

	waitUntil(t, "the email is sent", func() bool { return len(d.smtp.ListMessages(email)) > 0 })
}

func TestUnresponsiveDatabaseFailsReadiness(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server := d.startReplica()

	d.postgres.stop(fastShutdown)
	startUnresponsiveServer(t, formatAddress(d.postgres.port))

	server.NewAnonymousClient().Get("/readyz").RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
}
