package reminder_test

import (
	"encoding/json"
	"errors"
	"log/slog"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
	"evenkeep/server/internal/jobs"
	"evenkeep/server/internal/notification"
	"evenkeep/server/internal/reminder"
)

// The household's January ends at midnight in Tokyo.
const (
	februaryMorning = "2027-02-01T09:00:00+09:00"
	marchMorning    = "2027-03-01T09:00:00+09:00"
)

// fixture has no task workers, so every enqueued push stays in Redis.
type fixture struct {
	t          *testing.T
	server     *apitest.Server
	transports *apitest.Transports
	service    *reminder.Service
}

func createFixture(t *testing.T) *fixture {
	t.Helper()
	server, transports := apitest.NewServer(t), apitest.StartTransports(t)
	queue := jobs.NewQueue(transports.RedisClient, slog.New(slog.DiscardHandler))
	sendPush := jobs.RegisterTask[notification.PushRequest](queue, "send_push", nil)
	return &fixture{t: t, server: server, transports: transports, service: reminder.NewService(server.DB, server.Clock, sendPush)}
}

// sendRemindersAt returns every push that has been enqueued so far.
func (f *fixture) sendRemindersAt(instant string) []notification.PushRequest {
	f.t.Helper()
	f.server.SetTime(instant)
	require.NoError(f.t, f.service.SendDueReminders(f.t.Context()))

	tasks, err := asynq.NewInspectorFromRedisClient(f.transports.RedisClient).ListPendingTasks("default")
	if !errors.Is(err, asynq.ErrQueueNotFound) {
		require.NoError(f.t, err)
	}
	requests := make([]notification.PushRequest, len(tasks))
	for index, task := range tasks {
		require.NoError(f.t, json.Unmarshal(task.Payload, &requests[index]))
	}
	return requests
}

func TestUnsettledPeriodRemindsBothPartners(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	mia, ken := f.server.CreatePairedHousehold()
	january := mia.GetHome().Period

	requests := f.sendRemindersAt(februaryMorning)

	require.Len(t, requests, 2)
	assert.ElementsMatch(t, []uuid.UUID{mia.UserID, ken.UserID}, []uuid.UUID{requests[0].RecipientID, requests[1].RecipientID})
	assert.Equal(t, api.PushData{Kind: api.PushKindReminder, PeriodID: &january.ID}, requests[0].Data)
}

func TestReminderWaitsForThePeriodsEndAndDaytimeHours(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.server.CreatePairedHousehold()

	for _, instant := range []string{"2027-01-31T12:00:00+09:00", "2027-02-01T08:59:59+09:00", "2027-02-01T21:00:00+09:00"} {
		assert.Empty(t, f.sendRemindersAt(instant), instant)
	}
	assert.Len(t, f.sendRemindersAt("2027-02-02T20:59:00+09:00"), 2)
}

func TestReminderIsNotRepeatedAfterRedisLosesItsData(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.server.CreatePairedHousehold()
	f.sendRemindersAt(februaryMorning)
	f.transports.RedisServer.FlushAll()

	assert.Empty(t, f.sendRemindersAt("2027-02-02T09:00:00+09:00"))
}

func TestSimultaneousInstancesRemindOnce(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.server.CreatePairedHousehold()
	f.server.SetTime(februaryMorning)

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { assert.NoError(t, f.service.SendDueReminders(t.Context())) })
	}
	group.Wait()

	assert.Len(t, f.sendRemindersAt(februaryMorning), 2)
}

func TestHouseholdThatNeverOpensTheAppIsRemindedEachPeriod(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.server.CreatePairedHousehold()
	f.sendRemindersAt(februaryMorning)

	assert.Len(t, f.sendRemindersAt(marchMorning), 4)
}

func TestReminderIsRetriedAfterARedisFailure(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.server.CreatePairedHousehold()
	f.server.SetTime(februaryMorning)
	f.transports.RedisServer.SetError("LOADING")
	require.Error(t, f.service.SendDueReminders(t.Context()))
	f.transports.RedisServer.SetError("")

	assert.Len(t, f.sendRemindersAt(februaryMorning), 2)
}

func TestNoReminderWhileTheSplitIsOff(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	mia, _ := f.server.CreatePairedHousehold()
	f.server.SetTime("2027-02-01T07:00:00+09:00")
	mia.UpdateSettings(api.SettingsRequest{SplitEnabled: new(false)})

	assert.Empty(t, f.sendRemindersAt(februaryMorning))
}

func TestNoReminderForALoneMember(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.server.CreateLoneMember()

	assert.Empty(t, f.sendRemindersAt(februaryMorning))
}

func TestNoReminderForAPeriodThatEndedBeforePairing(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	mia := f.server.CreateLoneMember()
	f.server.SetTime("2027-02-01T07:00:00+09:00")
	f.server.SignUp("Ken").JoinHouseholdOf(mia)

	assert.Empty(t, f.sendRemindersAt(februaryMorning))
}

func TestNoReminderForASettledPeriod(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	mia, _ := f.server.CreatePairedHousehold()
	mia.SettlePeriod(mia.GetHome().Period.ID)

	assert.Empty(t, f.sendRemindersAt(februaryMorning))
}

func TestNoReminderForAReopenedPeriod(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	mia, ken := f.server.CreatePairedHousehold()
	mia.ReopenSettlement(mia.SettlePeriod(mia.GetHome().Period.ID).ID, ken)

	assert.Empty(t, f.sendRemindersAt(februaryMorning))
}
