// Package realtime delivers household events to WebSockets on every server instance.
package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"net/http"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/redis/go-redis/v9"

	"evenkeep/server/api"
	"evenkeep/server/internal/apperror"
)

const (
	redisChannel       = "evenkeep:events"
	accessCheckTimeout = 5 * time.Second
)

var resyncEvent = []byte(`{"type":"resync"}`)

// Subscriber identifies the owner of a socket.
type Subscriber struct {
	SessionID   uuid.UUID
	UserID      uuid.UUID
	HouseholdID uuid.UUID
}

// HouseholdLookup maps each of sessionIDs that is still valid to its user's current household.
type HouseholdLookup func(ctx context.Context, sessionIDs []uuid.UUID) (map[uuid.UUID]uuid.UUID, error)

// Hub holds this instance's sockets. Redis only makes delivery prompt: a resync event or the
// periodic access check compensates for a lost Redis message.
type Hub struct {
	redisClient      redis.UniversalClient
	lookupHouseholds HouseholdLookup
	logger           *slog.Logger
	connections      *registry
	hasLostMessage   atomic.Bool
}

// message is what instances exchange through Redis. A message with neither id requests a resync.
type message struct {
	HouseholdID   uuid.UUID       `json:"householdId,omitzero"`
	Event         json.RawMessage `json:"event,omitempty"`
	RecheckUserID uuid.UUID       `json:"recheckUserId,omitzero"`
}

// NewHub does not connect, so it succeeds while Redis is down.
func NewHub(redisClient redis.UniversalClient, lookupHouseholds HouseholdLookup, logger *slog.Logger) *Hub {
	return &Hub{redisClient: redisClient, lookupHouseholds: lookupHouseholds, logger: logger, connections: newRegistry()}
}

// Serve upgrades the request and returns at once, which frees the request's goroutine and
// buffers. If the request is not a WebSocket handshake, it writes nothing and refuses it.
func (h *Hub) Serve(writer http.ResponseWriter, request *http.Request, subscriber Subscriber) error {
	// Registering first means that a client misses no event after its handshake.
	client := newConnection(subscriber)
	h.connections.add(client)
	socket, err := upgrader.Upgrade(writer, request, writer.Header())
	if err != nil {
		h.connections.remove(client)
		return apperror.New(api.ErrorCodeValidationFailed, "%s", err)
	}

	client.socket = socket
	go client.readMessages()
	go func() {
		client.writeMessages()
		h.connections.remove(client)
	}()
	return nil
}

// PublishEvent sends event, as JSON, to the household's sockets on every instance.
func (h *Hub) PublishEvent(ctx context.Context, householdID uuid.UUID, event any) error {
	encodedEvent, err := json.Marshal(event)
	if err != nil {
		return fmt.Errorf("encode event: %w", err)
	}
	return h.publishMessage(ctx, message{HouseholdID: householdID, Event: encodedEvent})
}

// RecheckUser makes every instance close the user's sockets that have lost their access.
func (h *Hub) RecheckUser(ctx context.Context, userID uuid.UUID) error {
	return h.publishMessage(ctx, message{RecheckUserID: userID})
}

// ReportLostMessage makes a later Reconcile resync the clients of every instance.
func (h *Hub) ReportLostMessage() {
	h.hasLostMessage.Store(true)
}

// Reconcile compensates for lost Redis messages, and must be called periodically. Closing the
// sockets that have lost their access needs no Redis.
func (h *Hub) Reconcile(ctx context.Context) error {
	if err := h.closeUnauthorized(ctx, h.connections.listAll()); err != nil {
		return err
	}
	if h.hasLostMessage.Swap(false) {
		return h.publishMessage(ctx, message{})
	}
	return nil
}

// Run delivers Redis messages until ctx ends, then closes every socket.
func (h *Hub) Run(ctx context.Context) {
	subscription := h.redisClient.Subscribe(ctx, redisChannel)
	var closer sync.WaitGroup
	defer closer.Wait()
	closer.Go(func() {
		<-ctx.Done()
		h.closeConnections(h.connections.listAll(), websocket.CloseGoingAway)
		_ = subscription.Close()
	})

	for received := range subscription.ChannelWithSubscriptions() {
		switch received := received.(type) {
		case *redis.Subscription:
			// go-redis subscribes again after each reconnect, so this marks the end of a gap.
			h.resyncClients(ctx)
		case *redis.Message:
			h.handleMessage(ctx, received.Payload)
		}
	}
}

func (h *Hub) publishMessage(ctx context.Context, outgoing message) error {
	payload, err := json.Marshal(outgoing)
	if err != nil {
		return fmt.Errorf("encode hub message: %w", err)
	}
	if err := h.redisClient.Publish(ctx, redisChannel, payload).Err(); err != nil {
		h.ReportLostMessage()
		return fmt.Errorf("publish to %s: %w", redisChannel, err)
	}
	return nil
}

func (h *Hub) handleMessage(ctx context.Context, payload string) {
	var incoming message
	if err := json.Unmarshal([]byte(payload), &incoming); err != nil {
		h.logger.ErrorContext(ctx, "decode hub message", "error", err)
		return
	}
	switch {
	case incoming.HouseholdID != uuid.Nil:
		for _, client := range h.connections.listByHousehold(incoming.HouseholdID) {
			client.send(incoming.Event)
		}
	case incoming.RecheckUserID != uuid.Nil:
		h.recheckAccess(ctx, h.connections.listByUser(incoming.RecheckUserID))
	default:
		h.resyncClients(ctx)
	}
}

// resyncClients checks access first, because a revocation may be among the missed messages.
func (h *Hub) resyncClients(ctx context.Context) {
	h.recheckAccess(ctx, h.connections.listAll())
	for _, client := range h.connections.listAll() {
		client.send(resyncEvent)
	}
}

// recheckAccess closes all of clients when their access cannot be checked.
func (h *Hub) recheckAccess(ctx context.Context, clients []*connection) {
	if err := h.closeUnauthorized(ctx, clients); err != nil {
		h.logger.WarnContext(ctx, "closing unverified sockets", "socketCount", len(clients), "error", err)
		h.closeConnections(clients, websocket.CloseTryAgainLater)
	}
}

func (h *Hub) closeUnauthorized(ctx context.Context, clients []*connection) error {
	if len(clients) == 0 {
		return nil
	}
	sessionIDs := make([]uuid.UUID, len(clients))
	for index, client := range clients {
		sessionIDs[index] = client.subscriber.SessionID
	}
	ctx, cancel := context.WithTimeout(ctx, accessCheckTimeout)
	defer cancel()
	householdIDs, err := h.lookupHouseholds(ctx, sessionIDs)
	if err != nil {
		return fmt.Errorf("check socket access: %w", err)
	}

	var unauthorized []*connection
	for _, client := range clients {
		if householdIDs[client.subscriber.SessionID] != client.subscriber.HouseholdID {
			unauthorized = append(unauthorized, client)
		}
	}
	h.closeConnections(unauthorized, websocket.ClosePolicyViolation)
	return nil
}

// closeConnections unregisters clients at once, so that they receive no later event.
func (h *Hub) closeConnections(clients []*connection, closeCode int) {
	for _, client := range clients {
		h.connections.remove(client)
		client.requestClose(closeCode)
	}
}
