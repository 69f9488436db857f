//go:build faults

package faults_test

import (
	"net/http"
	"syscall"
	"testing"

	"github.com/coder/websocket"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/servertest"
)

func startTwoReplicas(t *testing.T) (first, second *replica) {
	t.Helper()
	d := newDeployment(t)
	return d.startReplica(), d.startReplica()
}

func TestMessageCrossesReplicas(t *testing.T) {
	t.Parallel()
	first, second := startTwoReplicas(t)
	sender, recipient := first.CreateMember("Sender"), second.CreateMember("Recipient")
	socket := recipient.OpenSocket()

	ack := sender.SendMessage(recipient, "See you at six.")

	assert.Equal(t, ack.ID, socket.ReceiveMessage().ID)
}

func TestRequestUpdateCrossesReplicas(t *testing.T) {
	t.Parallel()
	first, second := startTwoReplicas(t)
	guest, host := first.CreateMember("Guest"), second.CreateMember("Host")
	listing := publishListing(host)
	socket := host.OpenSocket()

	request := guest.CreateStayRequest(listing.ID, getRelativeDate(10), getRelativeDate(12))

	update := servertest.ReceiveFrame[api.RequestUpdateFrame](socket, api.RequestUpdateFrameTypeRequestUpdate)
	assert.Equal(t, request.ID, update.RequestID)
}

func TestSuspensionCrossesReplicas(t *testing.T) {
	t.Parallel()
	first, second := startTwoReplicas(t)
	admin, member := first.CreateAdmin("Admin"), second.CreateMember("Member")
	socket := member.OpenSocket()

	admin.SuspendMember(member)

	member.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
	assert.Equal(t, websocket.StatusCode(4401), socket.ReceiveCloseCode())
}

func TestQueuedEmailIsSentOnceByTwoReplicas(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	replicas := []*replica{d.startReplica(), d.startReplica()}

	emails := lo.Times(30, func(index int) string { return queueApprovalEmail(replicas[index%2]) })

	replicas[0].waitUntilJobsComplete()
	for _, email := range emails {
		assert.Len(t, d.smtp.ListMessages(email), 1)
	}
}

func TestPeriodicJobTakesEffectOnceAcrossLeaders(t *testing.T) {
	t.Parallel()
	first, second := startTwoReplicas(t)
	guest := first.CreateMember("Guest")
	guest.CreateStayRequest(publishListing(first.CreateMember("Host")).ID, getRelativeDate(10), getRelativeDate(12))
	waitForStayJobRuns(first, 1)
	first.ExecSQL("UPDATE stay_requests SET expires_at = created_at")

	// Each new leader runs the periodic jobs.
	require.NoError(t, first.process.Stop())
	waitForStayJobRuns(second, 2)
	first.start()
	require.NoError(t, second.process.Stop())
	waitForStayJobRuns(first, 3)

	assert.Equal(t, 1, first.CountRows("stay_events WHERE type = 'expired'"))
	assert.Equal(t, 1, first.CountNotifications(guest, db.NotificationTypeRequestExpired))
}

func TestFrozenReplicaLosesItsLocks(t *testing.T) {
	t.Parallel()
	first, second := startTwoReplicas(t)
	member := second.CreateMember("Member")
	unlock, _ := startBlockedPost(first, member)

	require.NoError(t, syscall.Kill(first.process.PID, syscall.SIGSTOP))
	unlock()

	waitUntil(t, "the other replica can write for the member", func() bool {
		return member.Post("/posts", servertest.BuildPostInput()).Status == http.StatusCreated
	})
}

func waitForStayJobRuns(server *replica, runCount int) {
	server.t.Helper()
	waitUntil(server.t, "the leader has run advance_stay_requests", func() bool {
		return server.CountRows("river_job WHERE state = 'completed' AND args->>'name' = 'advance_stay_requests'") >= runCount
	})
}
