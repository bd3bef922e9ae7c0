package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
)

// Client is one device. Without Tokens it is signed out.
type Client struct {
	Server *Server
	// ID is the user's id.
	ID     uuid.UUID
	Email  string
	Tokens api.Tokens
}

// NewClient returns a signed-out device.
func (s *Server) NewClient() *Client {
	return &Client{Server: s}
}

// WithServer returns the same device, talking to another server process.
func (c *Client) WithServer(server *Server) *Client {
	client := *c
	client.Server = server
	return &client
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	return c.SendJSON(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c *Client) Post(path string, body any) *Response {
	return c.SendJSON(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(path string, body any) *Response {
	return c.SendJSON(http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) *Response {
	return c.SendJSON(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	return c.SendJSON(http.MethodDelete, path, nil)
}

// SendJSON sends body as JSON, or no body when it is nil.
func (c *Client) SendJSON(method, path string, body any) *Response {
	if body == nil {
		return c.SendRequest(method, path, nil, nil)
	}
	encodedBody, err := json.Marshal(body)
	require.NoError(c.Server.t, err)
	return c.SendRequest(method, path, map[string]string{"Content-Type": "application/json"}, encodedBody)
}

// SendRequest sends a request with the device's access token, and fails the test if the response
// violates the contract.
func (c *Client) SendRequest(method, path string, headers map[string]string, body []byte) *Response {
	t := c.Server.t
	request, err := http.NewRequestWithContext(t.Context(), method, c.Server.URL+path, bytes.NewReader(body))
	require.NoError(t, err)
	if c.Tokens.AccessToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.Tokens.AccessToken)
	}
	for name, value := range headers {
		request.Header.Set(name, value)
	}

	httpResponse, err := c.Server.HTTPClient.Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)

	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody, t: t}
	response.requireContract(request)
	return response
}
