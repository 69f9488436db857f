package servertest

import (
	"sync"

	"github.com/stretchr/testify/require"
)

// CallConcurrently starts callCount calls together and returns their responses by index.
func CallConcurrently(callCount int, call func(index int) *Response) []*Response {
	responses := make([]*Response, callCount)
	start := make(chan struct{})
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() {
			<-start
			responses[index] = call(index)
		})
	}
	close(start)
	group.Wait()
	return responses
}

// CountStatuses returns the number of responses with each HTTP status.
func CountStatuses(responses []*Response) map[int]int {
	counts := map[int]int{}
	for _, response := range responses {
		counts[response.Status]++
	}
	return counts
}

// WaitForBlockedQuery returns once a query on the app's database is waiting for a lock.
func (a *App) WaitForBlockedQuery() {
	a.t.Helper()
	require.Eventually(a.t, func() bool {
		return a.CountRows("pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'") > 0
	}, pollTimeout, pollInterval)
}
