package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"net/url"
	"sync"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/api"
)

var getContractRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(document)
})

// Client sends requests as one session, or anonymously if Token is empty.
type Client struct {
	UserID uuid.UUID
	Email  string
	Token  string
	// Header is added to each request.
	Header http.Header

	server *Server
	t      testing.TB
}

// Response is a response that has been read and checked against the OpenAPI file.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// NewClient returns an anonymous client.
func (s *Server) NewClient() *Client {
	return &Client{Header: http.Header{}, server: s, t: s.t}
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c *Client) Post(path string, body any) *Response {
	c.t.Helper()
	return c.Send(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(path string, body any) *Response {
	c.t.Helper()
	return c.Send(http.MethodPut, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string, body any) *Response {
	c.t.Helper()
	return c.Send(http.MethodDelete, path, body)
}

// Send sends body as it is if it is a []byte, and otherwise as JSON. Any goroutine may call it.
func (c *Client) Send(method, path string, body any) *Response {
	c.t.Helper()
	c.server.Clock.Advance(time.Millisecond)
	response, err := c.roundTrip(method, path, body)
	if !assert.NoError(c.t, err, "%s %s", method, path) {
		return &Response{t: c.t}
	}
	assert.NoError(c.t, response.validate(method, path), "%s %s violates the OpenAPI file", method, path)
	return response
}

func (c *Client) roundTrip(method, path string, body any) (_ *Response, err error) {
	encoded, isRaw := body.([]byte)
	if !isRaw && body != nil {
		if encoded, err = json.Marshal(body); err != nil {
			return nil, err
		}
	}
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.server.URL+path, bytes.NewReader(encoded))
	if err != nil {
		return nil, err
	}
	request.Header = c.Header.Clone()
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	return &Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, t: c.t}, err
}

func (r *Response) validate(method, path string) error {
	router, err := getContractRouter()
	if err != nil {
		return err
	}
	requestURL, err := url.Parse(path)
	if err != nil {
		return err
	}
	request := &http.Request{Method: method, URL: requestURL}
	route, _, err := router.FindRoute(request)
	if err != nil {
		if r.Status == http.StatusNotFound || r.Status == http.StatusMethodNotAllowed {
			return nil
		}
		return err
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		// A file has no schema beyond its media type.
		Options: &openapi3filter.Options{ExcludeResponseBody: r.Status < http.StatusBadRequest && !json.Valid(r.Body)},
	}
	return openapi3filter.ValidateResponse(r.t.Context(), input.SetBodyBytes(r.Body))
}

// RequireStatus stops the test unless the response has expectedStatus.
func (r *Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %s", r.Body)
}

// RequireError stops the test unless the response is the expected refusal, which it returns.
func (r *Response) RequireError(expectedStatus int, expectedCode api.ErrorCode) api.APIError {
	r.t.Helper()
	refusal := Decode[api.APIError](r, expectedStatus)
	require.Equal(r.t, expectedCode, refusal.Code, refusal.Message)
	return refusal
}

// RequireInvalidField stops the test unless the response is validation_failed for expectedField.
func (r *Response) RequireInvalidField(expectedField string) {
	r.t.Helper()
	refusal := r.RequireError(http.StatusBadRequest, api.ErrorCodeValidationFailed)
	require.Equal(r.t, &expectedField, refusal.Field, refusal.Message)
}

// Decode returns the JSON body of a response that must have expectedStatus.
func Decode[Body any](response *Response, expectedStatus int) Body {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}
