package deployment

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

// Client is one user's phone behind a load balancer that picks any of Instances.
type Client struct {
	Instances []*Instance
	UserID    uuid.UUID
	Email     string
	Token     string
}

// responseError is a response with an error status.
type responseError struct {
	status int
	body   api.APIError
}

func (e *responseError) Error() string {
	return fmt.Sprintf("status %d, %s: %s", e.status, e.body.Code, e.body.Message)
}

// HasErrorCode reports whether err is a response with one of codes.
func HasErrorCode(err error, codes ...api.ErrorCode) bool {
	refusal, ok := errors.AsType[*responseError](err)
	return ok && slices.Contains(codes, refusal.body.Code)
}

// PinTo returns the same session on one instance only.
func (c Client) PinTo(server *Instance) Client {
	c.Instances = []*Instance{server}
	return c
}

// Call is Send with a decoded response.
func Call[Response any](ctx context.Context, c Client, method, path string, body any) (Response, error) {
	var response Response
	content, err := c.Send(ctx, method, path, body)
	if err == nil {
		err = json.Unmarshal(content, &response)
	}
	return response, err
}

// Send repeats a request after a network error or a 503. A 500 is returned: no fault may cause one.
func (c Client) Send(ctx context.Context, method, path string, body any) (content []byte, err error) {
	waitErr := WaitUntil(ctx, "the request is answered", func() bool {
		content, err = c.SendOnce(ctx, c.Instances[rand.IntN(len(c.Instances))], method, path, body)
		_, hasResponse := errors.AsType[*responseError](err)
		return err == nil || (hasResponse && !HasErrorCode(err, api.ErrorCodeUnavailable))
	})
	if err != nil {
		return nil, fmt.Errorf("%s %s: %w", method, path, errors.Join(waitErr, err))
	}
	return content, nil
}

// BuildRequest takes body as it is if it is a []byte, and otherwise encodes it as JSON.
func (c Client) BuildRequest(ctx context.Context, server *Instance, method, path string, body any) (*http.Request, error) {
	reader, err := encodeBody(body)
	if err != nil {
		return nil, err
	}
	request, err := http.NewRequestWithContext(ctx, method, "http://"+server.Address+path, reader)
	if err != nil {
		return nil, err
	}
	request.Header = c.buildHeader()
	return request, nil
}

// SendOnce sends the request that BuildRequest returns, without a retry.
func (c Client) SendOnce(ctx context.Context, server *Instance, method, path string, body any) ([]byte, error) {
	request, err := c.BuildRequest(ctx, server, method, path, body)
	if err != nil {
		return nil, err
	}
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

func (c Client) buildHeader() http.Header {
	return http.Header{"Authorization": {"Bearer " + c.Token}}
}

// OpenSocket returns a socket whose reads fail after WaitTimeout.
func (c Client) OpenSocket(ctx context.Context, server *Instance) (*websocket.Conn, error) {
	socket, response, err := new(websocket.Dialer).DialContext(ctx, "ws://"+server.Address+"/events", c.buildHeader())
	if err != nil {
		return nil, fmt.Errorf("open socket: %w", err)
	}
	return socket, errors.Join(response.Body.Close(), socket.SetReadDeadline(time.Now().Add(WaitTimeout)))
}

// WaitForEvent skips events of other types.
func WaitForEvent(socket *websocket.Conn, eventType api.EventType) error {
	for event := (api.Event{}); event.Type != eventType; {
		if err := socket.ReadJSON(&event); err != nil {
			return fmt.Errorf("wait for event %s: %w", eventType, err)
		}
	}
	return nil
}

// WaitForClose skips events until the server closes the socket.
func WaitForClose(socket *websocket.Conn, expectedCode int) (err error) {
	for err == nil {
		_, _, err = socket.NextReader()
	}
	if !websocket.IsCloseError(err, expectedCode) {
		return fmt.Errorf("expected close code %d: %w", expectedCode, err)
	}
	return nil
}
