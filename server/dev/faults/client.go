package main

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"math/rand/v2"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"evenkeep/server/api"
)

// httpClient has the app's timeout.
var httpClient = &http.Client{Timeout: 15 * time.Second, Transport: &http.Transport{MaxIdleConnsPerHost: 32}}

// client is one user's phone behind a load balancer that picks any of instances.
type client struct {
	instances []*instance
	userID    uuid.UUID
	email     string
	token     string
}

// responseError is a response with an error status.
type responseError struct {
	status int
	body   api.APIError
}

func (e *responseError) Error() string {
	return fmt.Sprintf("status %d, %s: %s", e.status, e.body.Code, e.body.Message)
}

func hasErrorCode(err error, codes ...api.ErrorCode) bool {
	refusal, ok := errors.AsType[*responseError](err)
	return ok && slices.Contains(codes, refusal.body.Code)
}

// pinTo returns the same session on one instance only.
func (c client) pinTo(server *instance) client {
	c.instances = []*instance{server}
	return c
}

// call is send with a decoded response.
func call[Response any](ctx context.Context, c client, method, path string, body any) (Response, error) {
	var response Response
	content, err := c.send(ctx, method, path, body)
	if err == nil {
		err = json.Unmarshal(content, &response)
	}
	return response, err
}

// send repeats a request after a network error or a 503. A 500 is returned: no fault may cause one.
func (c client) send(ctx context.Context, method, path string, body any) (content []byte, err error) {
	waitErr := waitUntil(ctx, "the request is answered", func() bool {
		content, err = c.sendOnce(ctx, c.instances[rand.IntN(len(c.instances))], method, path, body)
		_, hasResponse := errors.AsType[*responseError](err)
		return err == nil || (hasResponse && !hasErrorCode(err, api.ErrorCodeUnavailable))
	})
	if err != nil {
		return nil, fmt.Errorf("%s %s: %w", method, path, errors.Join(waitErr, err))
	}
	return content, nil
}

// sendOnce sends body as it is if it is a []byte, and otherwise as JSON.
func (c client) sendOnce(ctx context.Context, server *instance, method, path string, body any) ([]byte, error) {
	reader, err := encodeBody(body)
	if err != nil {
		return nil, err
	}
	request, err := http.NewRequestWithContext(ctx, method, "http://"+server.address+path, reader)
	if err != nil {
		return nil, err
	}
	request.Header = c.buildHeader()
	response, err := httpClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()

	content, err := io.ReadAll(response.Body)
	if err != nil || response.StatusCode < http.StatusBadRequest {
		return content, err
	}
	refusal := &responseError{status: response.StatusCode}
	return nil, errors.Join(refusal, json.Unmarshal(content, &refusal.body))
}

func encodeBody(body any) (io.Reader, error) {
	switch body := body.(type) {
	case nil:
		return http.NoBody, nil
	case []byte:
		return bytes.NewReader(body), nil
	default:
		encoded, err := json.Marshal(body)
		return bytes.NewReader(encoded), err
	}
}

func (c client) buildHeader() http.Header {
	return http.Header{"Authorization": {"Bearer " + c.token}}
}

// openSocket returns a socket whose reads fail after waitTimeout.
func (c client) openSocket(ctx context.Context, server *instance) (*websocket.Conn, error) {
	socket, response, err := new(websocket.Dialer).DialContext(ctx, "ws://"+server.address+"/events", c.buildHeader())
	if err != nil {
		return nil, fmt.Errorf("open socket: %w", err)
	}
	return socket, errors.Join(response.Body.Close(), socket.SetReadDeadline(time.Now().Add(waitTimeout)))
}

// waitForEvent skips events of other types.
func waitForEvent(socket *websocket.Conn, eventType api.EventType) error {
	for event := (api.Event{}); event.Type != eventType; {
		if err := socket.ReadJSON(&event); err != nil {
			return fmt.Errorf("wait for event %s: %w", eventType, err)
		}
	}
	return nil
}

// waitForClose skips events until the server closes the socket.
func waitForClose(socket *websocket.Conn, expectedCode int) (err error) {
	for err == nil {
		_, _, err = socket.NextReader()
	}
	if !websocket.IsCloseError(err, expectedCode) {
		return fmt.Errorf("expected close code %d: %w", expectedCode, err)
	}
	return nil
}
