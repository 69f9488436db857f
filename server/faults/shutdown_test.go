//go:build faults

package faults_test

import (
	"testing"

	"github.com/coder/websocket"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
)

func TestShutdownFinishesRequestInProgress(t *testing.T) {
	t.Parallel()
	server := newDeployment(t).startReplica()
	unlock, requestError := startBlockedPost(server, server.CreateMember("Author"))

	exitError := lo.Async(server.process.Stop)
	waitUntil(t, "the replica refuses connections", func() bool { return !isListening(server.address) })
	unlock()

	assert.NoError(t, <-requestError)
	assert.NoError(t, <-exitError)
}

func TestShutdownTellsSocketsToReconnect(t *testing.T) {
	t.Parallel()
	server := newDeployment(t).startReplica()
	socket := server.CreateMember("Member").OpenSocket()

	exitError := lo.Async(server.process.Stop)

	assert.Equal(t, websocket.StatusTryAgainLater, socket.ReceiveCloseCode())
	assert.NoError(t, <-exitError)
}
