package chat_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/servertest"
)

func sendMessages(sender, recipient *servertest.Client, messageCount int) {
	socket, threadID := sender.OpenSocket(), sender.GetThread(recipient).ID
	for index := range messageCount {
		socket.SendMessage(servertest.BuildMessageFrame(threadID, fmt.Sprintf("Message %d", index+1)))
	}
}

func getSequences(messages []api.Message) []int {
	return lo.Map(messages, func(message api.Message, _ int) int { return message.Sequence })
}

func TestConcurrentFirstReadsGiveOneThread(t *testing.T) {
	t.Parallel()
	app, sara, ines := startWithTwoMembers(t)
	members := []*servertest.Client{sara, ines}

	responses := servertest.CallConcurrently(6, func(index int) *servertest.Response {
		return members[index%2].Get(fmt.Sprintf("/members/%s/thread", members[1-index%2].ID))
	})

	assert.Equal(t, map[int]int{http.StatusOK: 6}, servertest.CountStatuses(responses))
	assert.Equal(t, 1, app.CountRows("threads"))
}

func TestThreadIsNotFound(t *testing.T) {
	t.Parallel()
	app, sara, blocker := startWithTwoMembers(t)
	app.InsertBlock(blocker, sara)

	for name, memberID := range map[string]uuid.UUID{
		"with oneself":           sara.ID,
		"with an unknown member": uuid.New(),
		"with an applicant":      app.CreateMemberWithStatus("Tom Visser", db.MemberStatusPending).ID,
		"across a block":         blocker.ID,
	} {
		t.Run(name, func(t *testing.T) {
			sara.WithTest(t).Get(fmt.Sprintf("/members/%s/thread", memberID)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
		})
	}
}

func TestThreadHasItsStayRequests(t *testing.T) {
	t.Parallel()
	_, guest, host := startWithTwoMembers(t)
	listingID := host.PublishListing().ID
	guest.CreateStayRequest(listingID, "2027-04-10", "2027-04-12")
	latest := guest.CreateStayRequest(listingID, "2027-05-10", "2027-05-12")

	thread := host.GetThread(guest)

	assert.Len(t, thread.Requests, 2)
	assert.Equal(t, &latest.ID, thread.RequestID)
}

func TestThreadHasTheLatestThirtyMessages(t *testing.T) {
	t.Parallel()
	_, sara, ines := startWithTwoMembers(t)

	sendMessages(sara, ines, 32)

	assert.Equal(t, lo.RangeFrom(3, 30), getSequences(ines.GetThread(sara).Messages))
}

func TestListMessages(t *testing.T) {
	t.Parallel()
	_, sara, ines := startWithTwoMembers(t)
	sendMessages(sara, ines, 6)
	threadID := sara.GetThread(ines).ID

	for query, expected := range map[string][]int{
		"limit=2":                  {5, 6},
		"limit=2&beforeSequence=5": {3, 4},
		"limit=2&afterSequence=1":  {2, 3},
		"afterSequence=6":          {},
	} {
		t.Run(query, func(t *testing.T) {
			page := servertest.Decode[api.MessagePage](ines.WithTest(t).Get(fmt.Sprintf("/threads/%s/messages?%s", threadID, query)))

			assert.Equal(t, expected, getSequences(page.Items))
		})
	}
}

func TestAdminCannotReadOthersMessages(t *testing.T) {
	t.Parallel()
	app, sara, ines := startWithTwoMembers(t)
	sara.SendMessage(ines, "The key is under the mat.")

	response := app.CreateAdmin("Tom Visser").Get(fmt.Sprintf("/threads/%s/messages", sara.GetThread(ines).ID))

	require.Equal(t, http.StatusNotFound, response.Status)
}
