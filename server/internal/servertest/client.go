package servertest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// Client calls the API as one member, or anonymously if Token is empty.
type Client struct {
	ID    uuid.UUID
	Email string
	Token string

	app *App
	t   testing.TB
}

// NewAnonymousClient returns a client that has no session.
func (a *App) NewAnonymousClient() *Client {
	return &Client{app: a, t: a.t}
}

// WithTest returns a copy of the client that reports its failures to a subtest.
func (c *Client) WithTest(t testing.TB) *Client {
	client := *c
	client.t = t
	return &client
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodGet, path, nil)
}

// Post sends a POST request with an optional JSON body.
func (c *Client) Post(path string, body any) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPost, path, body)
}

// Put sends a PUT request with an optional JSON body.
func (c *Client) Put(path string, body any) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPut, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodDelete, path, nil)
}

// SendJSON sends a request with an optional JSON body.
func (c *Client) SendJSON(method, path string, body any) *Response {
	c.t.Helper()
	var encoded bytes.Buffer
	if body != nil {
		require.NoError(c.t, json.NewEncoder(&encoded).Encode(body))
	}
	return c.SendRequest(method, path, http.Header{"Content-Type": {"application/json"}}, &encoded)
}

// SendRequest sends a request, and fails the test unless the response conforms to openapi.yaml.
func (c *Client) SendRequest(method, path string, header http.Header, body io.Reader) *Response {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.app.URL+path, body)
	require.NoError(c.t, err)
	request.Header = header
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}

	received, err := c.app.httpClient.Do(request)
	require.NoError(c.t, err)
	defer received.Body.Close()
	responseBody, err := io.ReadAll(received.Body)
	require.NoError(c.t, err)

	response := &Response{Status: received.StatusCode, Header: received.Header, Body: responseBody, t: c.t}
	require.NoError(c.t, validateResponse(request, response), "%s %s", method, path)
	return response
}
