package notification_test

import (
	"bytes"
	"log/slog"
	"net/http"
	"regexp"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/api"
	"evenkeep/server/dev/standin"
	"evenkeep/server/internal/apitest"
	"evenkeep/server/internal/event"
	"evenkeep/server/internal/notification"
	"evenkeep/server/internal/realtime"
)

func startServer(t *testing.T) (*apitest.Server, *apitest.Transports) {
	t.Helper()
	transports := apitest.StartTransports(t)
	return apitest.NewServer(t, apitest.WithBackground(transports)), transports
}

// startSecondInstance returns once both instances have subscribed to Redis.
func startSecondInstance(t *testing.T, server *apitest.Server, transports *apitest.Transports) *apitest.Server {
	t.Helper()
	instance := server.StartInstance(apitest.WithBackground(transports))
	apitest.WaitUntil(t, func() bool { return transports.RedisServer.PubSubNumSub("evenkeep:events")["evenkeep:events"] == 2 })
	return instance
}

func TestLoggingAChorePushesToThePartner(t *testing.T) {
	t.Parallel()
	server, transports := startServer(t)
	mia, ken := server.CreatePairedHousehold()

	entry := mia.LogChore("Laundry", 2)

	expected := []standin.Push{{
		UserID:    ken.UserID,
		Kind:      api.PushKindCreate,
		ChoreName: "Laundry",
		Title:     "Chore done",
		Message:   "Mia logged “Laundry”.",
		EntryID:   &entry.ID,
	}}
	assert.Equal(t, expected, apitest.WaitForItems(t, transports.Pushes.List, uuid.Nil))
}

func TestLoggingAChoreReachesThePartnersSocketOnAnotherInstance(t *testing.T) {
	t.Parallel()
	server, transports := startServer(t)
	mia, ken := server.CreatePairedHousehold()
	socket := ken.OpenSocket(startSecondInstance(t, server, transports))

	entry := mia.LogChore("Laundry", 2)

	expected := api.Event{Type: api.EventTypeEntryCreated, ActorID: &mia.UserID, EntryID: &entry.ID, ChoreName: new("Laundry")}
	assert.Equal(t, expected, socket.ReadEvent(api.EventTypeEntryCreated))
}

func TestLosingAccessClosesTheSocketOnAnotherInstance(t *testing.T) {
	t.Parallel()
	server, transports := startServer(t)
	secondInstance := startSecondInstance(t, server, transports)
	for name, revokeAccess := range map[string]func(*apitest.Client){
		"sign out":       func(user *apitest.Client) { user.Post("/auth/signout", nil) },
		"leave":          (*apitest.Client).LeaveHousehold,
		"delete account": (*apitest.Client).DeleteAccount,
	} {
		_, ken := server.CreatePairedHousehold()
		socket := ken.OpenSocket(secondInstance)

		revokeAccess(ken)

		assert.Equal(t, websocket.ClosePolicyViolation, socket.ReadCloseCode(), name)
	}
}

func TestChoreLoggedWhileRedisIsDownIsPushedAfterwards(t *testing.T) {
	t.Parallel()
	server, transports := startServer(t)
	mia, ken := server.CreatePairedHousehold()
	transports.RedisServer.Close()
	entry := mia.LogChore("Laundry", 1)

	require.NoError(t, transports.RedisServer.Restart())

	assert.Equal(t, &entry.ID, apitest.WaitForItems(t, transports.Pushes.List, ken.UserID)[0].EntryID)
}

func TestPublishChangeDoesNotBlockOnFullBuffers(t *testing.T) {
	t.Parallel()
	logs := &bytes.Buffer{}
	logger := slog.New(slog.NewTextHandler(logs, nil))
	dispatcher := notification.NewDispatcher(realtime.NewHub(nil, nil, logger), notification.Tasks{}, logger)

	for range 5000 {
		dispatcher.PublishChange(t.Context(), event.Change{PartnerID: new(uuid.New()), PushKind: api.PushKindCreate})
	}

	assert.Contains(t, logs.String(), "buffer is full")
}

func TestMailedCodeResetsThePassword(t *testing.T) {
	t.Parallel()
	server, transports := startServer(t)
	mia := server.SignUp("Mia")
	server.NewClient().Post("/auth/password-reset", api.PasswordResetRequest{Email: mia.Email})
	message := apitest.WaitForItems(t, transports.Mails.List, mia.Email)[0]

	response := server.NewClient().Post("/auth/password-reset/confirm", api.PasswordResetConfirmation{
		Email:    mia.Email,
		Code:     regexp.MustCompile(`\d{6}`).FindString(message.Body),
		Password: "a new password",
	})

	response.RequireStatus(http.StatusOK)
}

func TestEventsRefusesARequestWithoutUpgrade(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).CreateLoneMember()

	mia.Get("/events").RequireError(http.StatusBadRequest, api.ErrorCodeValidationFailed)
}

func TestEventsRequiresAHousehold(t *testing.T) {
	t.Parallel()
	mia := apitest.NewServer(t).SignUp("Mia")

	mia.Get("/events").RequireError(http.StatusConflict, api.ErrorCodeHouseholdRequired)
}
