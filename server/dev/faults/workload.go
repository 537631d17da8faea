package main

import (
	"context"
	"errors"
	"math/rand/v2"
	"net/http"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"evenkeep/server/api"
	"evenkeep/server/dev/deployment"
)

const (
	workerCount      = 4
	entriesPerMember = 8
	maxThinkTime     = 40 * time.Millisecond
)

// workload keeps new households logging chores and settling, and records what was acknowledged.
// Every request is repeated until it is answered, so the record is complete.
type workload struct {
	group       errgroup.Group
	cancel      context.CancelFunc
	isFinishing atomic.Bool

	mutex         sync.Mutex
	entryIDs      []uuid.UUID
	settlementIDs map[uuid.UUID]bool
	latencies     []time.Duration
	failure       error
}

func newWorkload() *workload {
	return &workload{cancel: func() {}, settlementIDs: map[uuid.UUID]bool{}}
}

func (w *workload) start(ctx context.Context, instances []*deployment.Instance) {
	ctx, w.cancel = context.WithCancel(ctx)
	for range workerCount {
		w.group.Go(func() (err error) {
			for err == nil && !w.isFinishing.Load() {
				err = w.runHousehold(ctx, instances)
			}
			w.mutex.Lock()
			defer w.mutex.Unlock()
			w.failure = errors.Join(w.failure, err)
			return err
		})
	}
}

// finish lets each worker complete its household.
func (w *workload) finish() error {
	w.isFinishing.Store(true)
	return w.group.Wait()
}

func (w *workload) abort() {
	w.cancel()
	_ = w.group.Wait()
}

// runHousehold has both members log chores, and confirm the same period part of the way through.
func (w *workload) runHousehold(ctx context.Context, instances []*deployment.Instance) error {
	couple, err := createHousehold(ctx, instances)
	if err != nil {
		return err
	}
	var members errgroup.Group
	for _, member := range couple.members {
		members.Go(func() (err error) {
			settleIndex := rand.IntN(entriesPerMember)
			for index := 0; index < entriesPerMember && err == nil; index++ {
				err = errors.Join(w.logChore(ctx, couple, member), deployment.Sleep(ctx, rand.N(maxThinkTime)))
				if err == nil && index == settleIndex {
					err = w.settle(ctx, couple, member)
				}
			}
			return err
		})
	}
	return members.Wait()
}

func (w *workload) logChore(ctx context.Context, couple household, member deployment.Client) error {
	request := couple.buildEntryRequest()
	startedAt := time.Now()
	_, err := member.Send(ctx, http.MethodPost, "/entries", request)
	// The partner's settlement won the race, so the entry must not be stored.
	if deployment.HasErrorCode(err, api.ErrorCodePeriodClosed) {
		return nil
	}
	if err != nil {
		return err
	}
	w.recordEntry(request.ID)
	w.mutex.Lock()
	defer w.mutex.Unlock()
	w.latencies = append(w.latencies, time.Since(startedAt))
	return nil
}

func (w *workload) recordEntry(entryID uuid.UUID) {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	w.entryIDs = append(w.entryIDs, entryID)
}

func (w *workload) settle(ctx context.Context, couple household, member deployment.Client) error {
	settlement, err := couple.settle(ctx, member)
	if err != nil {
		return err
	}
	w.mutex.Lock()
	defer w.mutex.Unlock()
	w.settlementIDs[settlement.ID] = true
	return nil
}

// observe waits for duration and until more chores were logged and more periods settled.
// It returns the median latency of those chores.
func (w *workload) observe(ctx context.Context, duration time.Duration) (time.Duration, error) {
	w.mutex.Lock()
	firstIndex, expectedSettlementCount := len(w.latencies), len(w.settlementIDs)+2*workerCount
	w.mutex.Unlock()

	if err := deployment.Sleep(ctx, duration); err != nil {
		return 0, err
	}
	err := deployment.WaitUntil(ctx, "clients log and settle", func() bool {
		w.mutex.Lock()
		defer w.mutex.Unlock()
		return w.failure != nil || len(w.settlementIDs) >= expectedSettlementCount
	})

	w.mutex.Lock()
	defer w.mutex.Unlock()
	if err := errors.Join(w.failure, err); err != nil {
		return 0, err
	}
	latencies := slices.Sorted(slices.Values(w.latencies[firstIndex:]))
	return latencies[len(latencies)/2], nil
}
