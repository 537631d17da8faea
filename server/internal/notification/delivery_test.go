package notification_test

import (
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/api"
	"evenkeep/server/dev/standin"
	"evenkeep/server/internal/apitest"
	"evenkeep/server/internal/event"
	"evenkeep/server/internal/notification"
)

// pushFixture is a household in which a push from Mia to Ken is waiting to be sent.
type pushFixture struct {
	server   *apitest.Server
	mia, ken *apitest.Client
	request  notification.PushRequest
}

func createPushFixture(t *testing.T) *pushFixture {
	t.Helper()
	server := apitest.NewServer(t)
	mia, ken := server.CreatePairedHousehold()
	return &pushFixture{server: server, mia: mia, ken: ken, request: notification.PushRequest{
		HouseholdID: mia.GetAccount().Household.ID,
		RecipientID: ken.UserID,
		ActorID:     &mia.UserID,
		ChoreName:   "皿洗い",
		Data:        api.PushData{Kind: api.PushKindCreate},
	}}
}

func (f *pushFixture) sendPush(t *testing.T) []standin.Push {
	t.Helper()
	recorder := &standin.PushRecorder{}
	require.NoError(t, notification.NewDelivery(f.server.DB, recorder, nil).SendPush(t.Context(), f.request))
	return recorder.List(f.ken.UserID)
}

func TestSendPushUsesTheRecipientsLanguage(t *testing.T) {
	t.Parallel()
	fixture := createPushFixture(t)
	fixture.ken.UpdateSettings(api.SettingsRequest{Locale: new(api.LocaleJa)})

	pushes := fixture.sendPush(t)

	require.Len(t, pushes, 1)
	assert.Equal(t, "Miaさんが「皿洗い」を記録しました。", pushes[0].Message)
}

func TestSendPushSkipsRecipientWhoTurnedPushesOff(t *testing.T) {
	t.Parallel()
	fixture := createPushFixture(t)
	fixture.ken.UpdateSettings(api.SettingsRequest{PushEnabled: new(false)})

	assert.Empty(t, fixture.sendPush(t))
}

func TestSendPushSkipsRecipientWhoLeft(t *testing.T) {
	t.Parallel()
	fixture := createPushFixture(t)
	fixture.ken.LeaveHousehold()

	assert.Empty(t, fixture.sendPush(t))
}

func TestSendPushDoesNotAttributeAChangeToTheActorsSuccessor(t *testing.T) {
	t.Parallel()
	fixture := createPushFixture(t)
	fixture.mia.LeaveHousehold()
	fixture.server.SignUp("Ana").JoinHouseholdOf(fixture.ken)

	assert.Empty(t, fixture.sendPush(t))
}

func TestSendResetMailUsesTheRecipientsLanguage(t *testing.T) {
	t.Parallel()
	recorder := &standin.MailRecorder{Output: io.Discard}
	request := event.ResetMail{Email: "ken@example.com", Locale: api.LocaleJa, Code: "012345"}

	require.NoError(t, notification.NewDelivery(nil, nil, recorder).SendResetMail(t.Context(), request))

	assert.Contains(t, recorder.List(request.Email)[0].Body, "確認コード：012345")
}
