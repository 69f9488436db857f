//go:build faults

package faults_test

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/samber/lo"

	"porchlight/internal/servertest"
)

const retryDelay = 200 * time.Millisecond

var (
	errConflict = errors.New("status 409")
	// errContractViolation marks server behaviour that no outage justifies, such as a 500.
	errContractViolation = errors.New("contract violation")
)

// sendRequest returns the body of a 2xx response. Unlike servertest.Client, it tolerates a lost connection.
func sendRequest(ctx context.Context, method, url, token, body string) ([]byte, error) {
	request := lo.Must(http.NewRequestWithContext(ctx, method, url, strings.NewReader(body)))
	request.Header = http.Header{"Authorization": {"Bearer " + token}, "Content-Type": {"application/json"}}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)

	switch {
	case response.StatusCode < http.StatusMultipleChoices:
		return responseBody, err
	case response.StatusCode == http.StatusConflict:
		return nil, errConflict
	case response.StatusCode == http.StatusServiceUnavailable:
		return nil, errors.New("status 503")
	default:
		return nil, fmt.Errorf("%w: %s %s returned %d: %s", errContractViolation, method, url, response.StatusCode, responseBody)
	}
}

// retryAcrossReplicas repeats attempt on each base URL in turn, as a client behind a load balancer does.
func retryAcrossReplicas(ctx context.Context, baseURLs []string, firstIndex int, attempt func(baseURL string) error) error {
	for index := firstIndex; ; index++ {
		err := attempt(baseURLs[index%len(baseURLs)])
		if err == nil || errors.Is(err, errConflict) || errors.Is(err, errContractViolation) || ctx.Err() != nil {
			return err
		}
		time.Sleep(retryDelay)
	}
}

// startBlockedPost starts to create a post, and returns once the transaction waits for a lock.
func startBlockedPost(server *replica, author *servertest.Client) (unlock func(), result <-chan error) {
	server.t.Helper()
	unlock = server.lockMember(author)
	body := string(lo.Must(json.Marshal(servertest.BuildPostInput())))
	result = lo.Async(func() error {
		_, err := sendRequest(server.t.Context(), http.MethodPost, server.URL+"/posts", author.Token, body)
		return err
	})
	server.WaitForBlockedQuery()
	return unlock, result
}
