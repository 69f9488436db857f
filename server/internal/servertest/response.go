package servertest

import (
	"encoding/json"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/contract"
)

// Response is a complete API response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// Decode returns the body of a response, and fails the test unless the call succeeded.
func Decode[Body any](response *Response) Body {
	response.t.Helper()
	response.RequireSuccess()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireSuccess fails the test unless the status is 2xx.
func (r *Response) RequireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "body: %s", r.Body)
}

// RequireError fails the test unless the response has this status and error code.
func (r *Response) RequireError(status int, code api.ErrorCode) api.ErrorBody {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, "body: %s", r.Body)
	var body api.ErrorBody
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	require.Equal(r.t, code, body.Code)
	return body
}

var getPatternMatcher = sync.OnceValue(func() *http.ServeMux {
	mux := http.NewServeMux()
	for pattern := range contract.GetOperations() {
		mux.Handle(pattern, http.NotFoundHandler())
	}
	return mux
})

func validateResponse(request *http.Request, response *Response) error {
	_, pattern := getPatternMatcher().Handler(request)
	operation, found := contract.GetOperations()[pattern]
	if !found {
		return nil
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: operation.Route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options:                &openapi3filter.Options{ExcludeResponseBody: response.Header.Get("Content-Type") != "application/json"},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}
