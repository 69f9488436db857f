package servertest

import "sync"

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
