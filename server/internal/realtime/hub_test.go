package realtime

import (
	"context"
	"errors"
	"log/slog"
	"maps"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const waitTimeout = 10 * time.Second

// cluster is the Redis and the session table that the hubs of one test share.
type cluster struct {
	t           *testing.T
	redisServer *miniredis.Miniredis

	mutex        sync.Mutex
	householdIDs map[uuid.UUID]uuid.UUID
	lookupErr    error
}

func newCluster(t *testing.T) *cluster {
	return &cluster{t: t, redisServer: miniredis.RunT(t), householdIDs: map[uuid.UUID]uuid.UUID{}}
}

func (c *cluster) lookupHouseholds(context.Context, []uuid.UUID) (map[uuid.UUID]uuid.UUID, error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return maps.Clone(c.householdIDs), c.lookupErr
}

func (c *cluster) setHousehold(subscriber Subscriber, householdID uuid.UUID) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.householdIDs[subscriber.SessionID] = householdID
}

func (c *cluster) failLookups() {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.lookupErr = errors.New("database is down")
}

func (c *cluster) newHub() *Hub {
	redisClient := redis.NewClient(&redis.Options{Addr: c.redisServer.Addr(), MaxRetries: -1, DialerRetries: 1})
	c.t.Cleanup(func() { _ = redisClient.Close() })
	return NewHub(redisClient, c.lookupHouseholds, slog.New(slog.DiscardHandler))
}

// startHub returns once the hub has subscribed, which it announces with a resync.
func (c *cluster) startHub(ctx context.Context) *Hub {
	hub := c.newHub()
	probe, _ := c.connect(hub, uuid.New())
	go hub.Run(ctx)
	require.JSONEq(c.t, string(resyncEvent), readEvent(c.t, probe))
	return hub
}

func (c *cluster) connect(hub *Hub, householdID uuid.UUID) (*websocket.Conn, Subscriber) {
	subscriber := Subscriber{SessionID: uuid.New(), UserID: uuid.New(), HouseholdID: householdID}
	c.setHousehold(subscriber, householdID)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		assert.NoError(c.t, hub.Serve(writer, request, subscriber))
	}))
	c.t.Cleanup(server.Close)

	socket, response, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(server.URL, "http"), nil)
	require.NoError(c.t, err)
	require.NoError(c.t, response.Body.Close())
	c.t.Cleanup(func() { _ = socket.Close() })
	require.NoError(c.t, socket.SetReadDeadline(time.Now().Add(waitTimeout)))
	return socket, subscriber
}

func readEvent(t *testing.T, socket *websocket.Conn) string {
	t.Helper()
	_, payload, err := socket.ReadMessage()
	require.NoError(t, err)
	return string(payload)
}

// readCloseCode fails if an event arrives before the close frame.
func readCloseCode(t *testing.T, socket *websocket.Conn) int {
	t.Helper()
	_, _, err := socket.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(t, err, &closeError)
	return closeError.Code
}

func TestEventReachesSocketOnAnotherInstance(t *testing.T) {
	cluster := newCluster(t)
	socket, subscriber := cluster.connect(cluster.startHub(t.Context()), uuid.New())

	require.NoError(t, cluster.newHub().PublishEvent(t.Context(), subscriber.HouseholdID, "event"))

	assert.Equal(t, `"event"`, readEvent(t, socket))
}

func TestEventSkipsOtherHouseholds(t *testing.T) {
	cluster := newCluster(t)
	hub := cluster.startHub(t.Context())
	socket, subscriber := cluster.connect(hub, uuid.New())
	_, otherSubscriber := cluster.connect(hub, uuid.New())

	require.NoError(t, hub.PublishEvent(t.Context(), otherSubscriber.HouseholdID, "other"))
	require.NoError(t, hub.PublishEvent(t.Context(), subscriber.HouseholdID, "own"))

	assert.Equal(t, `"own"`, readEvent(t, socket))
}

func TestRecheckUserClosesLeaversSocketBeforeTheNextEvent(t *testing.T) {
	cluster := newCluster(t)
	socket, subscriber := cluster.connect(cluster.startHub(t.Context()), uuid.New())
	otherHub := cluster.newHub()
	cluster.setHousehold(subscriber, uuid.New())

	require.NoError(t, otherHub.RecheckUser(t.Context(), subscriber.UserID))
	require.NoError(t, otherHub.PublishEvent(t.Context(), subscriber.HouseholdID, "event"))

	assert.Equal(t, websocket.ClosePolicyViolation, readCloseCode(t, socket))
}

func TestRecheckUserKeepsAuthorizedSocket(t *testing.T) {
	cluster := newCluster(t)
	hub := cluster.startHub(t.Context())
	socket, subscriber := cluster.connect(hub, uuid.New())

	require.NoError(t, hub.RecheckUser(t.Context(), subscriber.UserID))
	require.NoError(t, hub.PublishEvent(t.Context(), subscriber.HouseholdID, "event"))

	assert.Equal(t, `"event"`, readEvent(t, socket))
}

func TestRecheckUserClosesSocketWhenLookupFails(t *testing.T) {
	cluster := newCluster(t)
	hub := cluster.startHub(t.Context())
	socket, subscriber := cluster.connect(hub, uuid.New())
	cluster.failLookups()

	require.NoError(t, hub.RecheckUser(t.Context(), subscriber.UserID))

	assert.Equal(t, websocket.CloseTryAgainLater, readCloseCode(t, socket))
}

func TestReconcileClosesRevokedSocketWhileRedisIsDown(t *testing.T) {
	cluster := newCluster(t)
	hub := cluster.startHub(t.Context())
	socket, subscriber := cluster.connect(hub, uuid.New())
	cluster.redisServer.Close()
	cluster.setHousehold(subscriber, uuid.Nil)

	require.NoError(t, hub.Reconcile(t.Context()))

	assert.Equal(t, websocket.ClosePolicyViolation, readCloseCode(t, socket))
}

func TestRedisRestartSendsResync(t *testing.T) {
	cluster := newCluster(t)
	socket, _ := cluster.connect(cluster.startHub(t.Context()), uuid.New())

	cluster.redisServer.Close()
	require.NoError(t, cluster.redisServer.Restart())

	assert.JSONEq(t, `{"type":"resync"}`, readEvent(t, socket))
}

func TestRedisRestartClosesSocketRevokedDuringTheGap(t *testing.T) {
	cluster := newCluster(t)
	socket, subscriber := cluster.connect(cluster.startHub(t.Context()), uuid.New())

	cluster.redisServer.Close()
	cluster.setHousehold(subscriber, uuid.Nil)
	require.NoError(t, cluster.redisServer.Restart())

	assert.Equal(t, websocket.ClosePolicyViolation, readCloseCode(t, socket))
}

func TestReconcileResyncsOtherInstancesAfterFailedPublish(t *testing.T) {
	cluster := newCluster(t)
	socket, subscriber := cluster.connect(cluster.startHub(t.Context()), uuid.New())
	otherHub := cluster.newHub()
	canceledContext, cancel := context.WithCancel(t.Context())
	cancel()
	require.Error(t, otherHub.PublishEvent(canceledContext, subscriber.HouseholdID, "lost"))

	require.NoError(t, otherHub.Reconcile(t.Context()))

	assert.JSONEq(t, `{"type":"resync"}`, readEvent(t, socket))
}

func TestShutdownClosesSockets(t *testing.T) {
	cluster := newCluster(t)
	ctx, stopHub := context.WithCancel(t.Context())
	socket, _ := cluster.connect(cluster.startHub(ctx), uuid.New())

	stopHub()

	assert.Equal(t, websocket.CloseGoingAway, readCloseCode(t, socket))
}

func TestDisconnectedClientIsUnregistered(t *testing.T) {
	cluster := newCluster(t)
	hub := cluster.newHub()
	socket, _ := cluster.connect(hub, uuid.New())

	require.NoError(t, socket.Close())

	assert.Eventually(t, func() bool { return len(hub.connections.listAll()) == 0 }, waitTimeout, time.Millisecond)
}

func TestOversizedClientMessageClosesSocket(t *testing.T) {
	cluster := newCluster(t)
	socket, _ := cluster.connect(cluster.newHub(), uuid.New())

	require.NoError(t, socket.WriteMessage(websocket.TextMessage, make([]byte, readBufferSize+1)))

	assert.Equal(t, websocket.CloseMessageTooBig, readCloseCode(t, socket))
}

func TestSendDisconnectsClientThatFallsBehind(t *testing.T) {
	client := newConnection(Subscriber{})

	for range outboundCapacity + 1 {
		client.send(resyncEvent)
	}

	require.Len(t, client.closeCodes, 1)
	assert.Equal(t, websocket.CloseTryAgainLater, <-client.closeCodes)
}
