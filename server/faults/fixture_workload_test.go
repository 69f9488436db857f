//go:build faults

package faults_test

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

const (
	messageCount      = 10_000
	threadCount       = 10
	messagesPerThread = messageCount / threadCount

	roundCount       = 20
	requestsPerRound = 4
	workloadTimeout  = 6 * time.Minute
)

// workload sends chat messages while a host accepts overlapping requests concurrently, in rounds.
type workload struct {
	chatClients []*chatClient
	// The requests of one round overlap one another, and none of another round.
	rounds [][]*acceptance

	hostToken string
	ackCount  atomic.Int64
}

// acceptance is the attempt to accept one request.
type acceptance struct {
	requestID      uuid.UUID
	isAcknowledged bool
}

func createWorkload(server *replica) *workload {
	host := server.CreateMember("Host")
	w := &workload{hostToken: host.Token}
	for range threadCount {
		first, second := server.CreateMember("First"), server.CreateMember("Second")
		threadID := first.GetThread(second).ID
		w.chatClients = append(w.chatClients, w.newChatClient(first, threadID), w.newChatClient(second, threadID))
	}

	listing := publishListing(host)
	guests := lo.Times(requestsPerRound, func(int) *servertest.Client { return server.CreateMember("Guest") })
	for roundIndex := range roundCount {
		firstCheckIn := getRelativeDate(10 * (roundIndex + 1))
		w.rounds = append(w.rounds, lo.Map(guests, func(guest *servertest.Client, guestIndex int) *acceptance {
			checkIn := firstCheckIn.AddDays(guestIndex)
			return &acceptance{requestID: guest.CreateStayRequest(listing.ID, checkIn, checkIn.AddDays(requestsPerRound)).ID}
		}))
	}
	return w
}

func (w *workload) newChatClient(member *servertest.Client, threadID uuid.UUID) *chatClient {
	outbox := lo.Times(messagesPerThread/2, func(index int) api.MessageSendFrame {
		return servertest.BuildMessageFrame(threadID, fmt.Sprintf("Message %d", index))
	})
	return &chatClient{token: member.Token, threadID: threadID, outbox: outbox, expectedMessageCount: messagesPerThread, totalAckCount: &w.ackCount}
}

// runWithFaults spreads the rounds evenly over the messages, and injects each fault as its round starts.
func (w *workload) runWithFaults(t *testing.T, baseURLs []string, faultsByRound map[int]func()) {
	t.Helper()
	ctx, cancel := context.WithTimeout(t.Context(), workloadTimeout)
	defer cancel()
	group, ctx := errgroup.WithContext(ctx)

	for index, client := range w.chatClients {
		group.Go(func() error {
			return retryAcrossReplicas(ctx, baseURLs, index, func(baseURL string) error { return client.runConnection(ctx, baseURL) })
		})
	}
	for roundIndex, round := range w.rounds {
		minAckCount := int64(roundIndex * messageCount / roundCount)
		waitUntil(t, fmt.Sprintf("%d messages are acknowledged", minAckCount), func() bool {
			require.NoError(t, context.Cause(ctx))
			return w.ackCount.Load() >= minAckCount
		})
		for index, attempt := range round {
			group.Go(func() error { return w.acceptRequest(ctx, baseURLs, index, attempt) })
		}
		if injectFault, found := faultsByRound[roundIndex]; found {
			injectFault()
		}
	}
	require.NoError(t, group.Wait())
}

func (w *workload) acceptRequest(ctx context.Context, baseURLs []string, firstIndex int, attempt *acceptance) error {
	err := retryAcrossReplicas(ctx, baseURLs, firstIndex, func(baseURL string) error {
		_, err := sendRequest(ctx, http.MethodPost, fmt.Sprintf("%s/requests/%s/accept", baseURL, attempt.requestID), w.hostToken, "{}")
		return err
	})
	attempt.isAcknowledged = err == nil
	if errors.Is(err, errConflict) {
		return nil
	}
	return err
}
