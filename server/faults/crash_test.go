//go:build faults

package faults_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
)

// The test is not parallel, because its load would consume the other tests' timeouts.
func TestCrashesUnderLoad(t *testing.T) {
	d := newDeployment(t)
	d.environment["WRITES_PER_MINUTE"] = "1000000"
	first, second := d.startReplica(), d.startReplica()
	load := createWorkload(first)

	load.runWithFaults(t, []string{first.URL, second.URL}, map[int]func(){
		3:  first.killAndRestart,
		7:  func() { d.postgres.restart(immediateShutdown) },
		11: second.killAndRestart,
		15: func() { d.postgres.restart(fastShutdown) },
	})
	first.Store.Pool.Reset()

	t.Run("each acknowledged message is stored once and in order", func(t *testing.T) {
		assert.Equal(t, messageCount, first.CountRows("messages"))
		for _, client := range load.chatClients {
			clientIDs := lo.Map(client.outbox, func(frame api.MessageSendFrame, _ int) string { return frame.ClientID })
			acknowledgedIDs := lo.Map(client.acks, func(ack api.MessageAckFrame, _ int) uuid.UUID { return ack.ID })
			assert.Equal(t, acknowledgedIDs, listMessageIDs(t, first, "client_id = ANY($1)", clientIDs))
		}
	})

	t.Run("each client has received its whole thread", func(t *testing.T) {
		for _, client := range load.chatClients {
			receivedIDs := lo.Map(client.received, func(message api.Message, _ int) uuid.UUID { return message.ID })
			assert.Equal(t, listMessageIDs(t, first, "thread_id = $1", client.threadID), receivedIDs)
		}
	})

	t.Run("exactly one of the overlapping requests is accepted", func(t *testing.T) {
		for _, round := range load.rounds {
			requestIDs := lo.Map(round, func(attempt *acceptance, _ int) uuid.UUID { return attempt.requestID })
			assert.Equal(t, 1, first.CountRows("stay_requests WHERE status = 'accepted' AND id = ANY($1)", requestIDs))
		}
	})

	t.Run("each acknowledged acceptance is stored once", func(t *testing.T) {
		acknowledged := lo.Filter(lo.Flatten(load.rounds), func(attempt *acceptance, _ int) bool { return attempt.isAcknowledged })
		require.NotEmpty(t, acknowledged)
		for _, attempt := range acknowledged {
			assert.Equal(t, 1, first.CountRows("stay_requests WHERE status = 'accepted' AND id = $1", attempt.requestID))
			assert.Equal(t, 1, first.CountRows("stay_events WHERE type = 'accepted' AND request_id = $1", attempt.requestID))
		}
	})
}

func listMessageIDs(t *testing.T, server *replica, condition string, argument any) []uuid.UUID {
	t.Helper()
	rows, _ := server.Store.Pool.Query(t.Context(), "SELECT id FROM messages WHERE "+condition+" ORDER BY sequence", argument)
	messageIDs, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	require.NoError(t, err)
	return messageIDs
}
