package realtime

import (
	"slices"
	"sync"

	"github.com/google/uuid"
)

// registry indexes open connections by household. Its lists are copies.
type registry struct {
	mutex       sync.RWMutex
	byHousehold map[uuid.UUID][]*connection
}

func newRegistry() *registry {
	return &registry{byHousehold: map[uuid.UUID][]*connection{}}
}

func (r *registry) add(client *connection) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	householdID := client.subscriber.HouseholdID
	r.byHousehold[householdID] = append(r.byHousehold[householdID], client)
}

// remove ignores a client that is not registered.
func (r *registry) remove(client *connection) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	householdID := client.subscriber.HouseholdID
	r.byHousehold[householdID] = slices.DeleteFunc(r.byHousehold[householdID], func(other *connection) bool {
		return other == client
	})
	if len(r.byHousehold[householdID]) == 0 {
		delete(r.byHousehold, householdID)
	}
}

func (r *registry) listByHousehold(householdID uuid.UUID) []*connection {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return slices.Clone(r.byHousehold[householdID])
}

func (r *registry) listByUser(userID uuid.UUID) []*connection {
	return slices.DeleteFunc(r.listAll(), func(client *connection) bool {
		return client.subscriber.UserID != userID
	})
}

func (r *registry) listAll() []*connection {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	var all []*connection
	for _, clients := range r.byHousehold {
		all = append(all, clients...)
	}
	return all
}
