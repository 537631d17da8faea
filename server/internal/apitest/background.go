package apitest

import (
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/gorilla/websocket"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"evenkeep/server/api"
	"evenkeep/server/dev/standin"
	"evenkeep/server/internal/app"
)

const waitTimeout = 20 * time.Second

// Transports are the stand-ins behind the instances that have the option WithBackground.
type Transports struct {
	RedisServer *miniredis.Miniredis
	RedisClient *redis.Client
	Pushes      *standin.PushRecorder
	Mails       *standin.MailRecorder

	t testing.TB
}

// StartTransports starts a Redis that stops when the test ends.
func StartTransports(t testing.TB) *Transports {
	t.Helper()
	redisServer := miniredis.RunT(t)
	redisClient := redis.NewClient(&redis.Options{Addr: redisServer.Addr(), MaxRetries: -1, DialerRetries: 1})
	t.Cleanup(func() { _ = redisClient.Close() })
	return &Transports{
		RedisServer: redisServer,
		RedisClient: redisClient,
		Pushes:      &standin.PushRecorder{},
		Mails:       &standin.MailRecorder{Output: io.Discard},
		t:           t,
	}
}

// WithBackground replaces the event recorder by the real delivery of events, pushes and mail.
func WithBackground(transports *Transports) Option {
	return func(d *app.Dependencies) {
		background := app.NewBackground(*d, app.Transports{Redis: transports.RedisClient, Push: transports.Pushes, Mail: transports.Mails})
		d.Events, d.Hub = background.Events, background.Hub

		var group sync.WaitGroup
		group.Go(func() { background.RunDelivery(transports.t.Context()) })
		transports.t.Cleanup(group.Wait)
	}
}

// WaitUntil stops the test unless condition becomes true.
func WaitUntil(t testing.TB, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, waitTimeout, 10*time.Millisecond)
}

// WaitForItems returns the first result of list that is not empty.
func WaitForItems[Key, Item any](t testing.TB, list func(Key) []Item, key Key) []Item {
	t.Helper()
	WaitUntil(t, func() bool { return len(list(key)) > 0 })
	return list(key)
}

// Socket is a client's event stream.
type Socket struct {
	connection *websocket.Conn
	t          testing.TB
}

// OpenSocket opens GET /events on instance.
func (c *Client) OpenSocket(instance *Server) *Socket {
	c.t.Helper()
	url := "ws" + strings.TrimPrefix(instance.URL, "http") + "/events"
	connection, response, err := websocket.DefaultDialer.Dial(url, http.Header{"Authorization": {"Bearer " + c.Token}})
	require.NoError(c.t, err)
	require.NoError(c.t, response.Body.Close())
	c.t.Cleanup(func() { _ = connection.Close() })
	require.NoError(c.t, connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	return &Socket{connection: connection, t: c.t}
}

// ReadEvent returns the next event of eventType, and skips the others.
func (s *Socket) ReadEvent(eventType api.EventType) api.Event {
	s.t.Helper()
	for {
		var event api.Event
		require.NoError(s.t, s.connection.ReadJSON(&event))
		if event.Type == eventType {
			return event
		}
	}
}

// ReadCloseCode skips events until the server closes the socket.
func (s *Socket) ReadCloseCode() int {
	s.t.Helper()
	var err error
	for err == nil {
		_, _, err = s.connection.NextReader()
	}
	var closeError *websocket.CloseError
	require.ErrorAs(s.t, err, &closeError)
	return closeError.Code
}
