package push_test

import (
	"context"
	"log/slog"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/api"
	"evenkeep/server/dev/localserver"
	"evenkeep/server/internal/apitest"
	"evenkeep/server/internal/push"
)

var testNotification = push.Notification{
	ID:      uuid.MustParse("11111111-1111-4111-8111-111111111111"),
	Data:    api.PushData{Kind: api.PushKindCreate, EntryID: new(uuid.MustParse("22222222-2222-4222-8222-222222222222"))},
	Title:   "Chore done",
	Message: "Mia logged “Dishes”.",
}

type fixture struct {
	t       *testing.T
	server  *apitest.Server
	gateway *localserver.GorushServer
	config  push.GorushConfig
	ken     *apitest.Client
}

func createFixture(t *testing.T) *fixture {
	t.Helper()
	server, gateway := apitest.NewServer(t), localserver.StartGorushServer()
	t.Cleanup(gateway.Close)
	config := push.GorushConfig{URL: gateway.URL, IOSBundleID: "com.example.evenkeep"}
	return &fixture{t: t, server: server, gateway: gateway, config: config, ken: server.SignUp("Ken")}
}

func registerToken(user *apitest.Client, token string, platform api.PushPlatform) {
	user.Put("/account/push-token", api.PushTokenRequest{Token: token, Platform: platform}).RequireStatus(http.StatusNoContent)
}

func (f *fixture) notifyKen(ctx context.Context) error {
	tokens := push.NewTokenService(f.server.DB, f.server.Clock)
	sender := push.NewGorushSender(f.config, tokens, slog.New(slog.NewTextHandler(f.server.Logs, nil)))
	return sender.NotifyPartner(ctx, f.ken.UserID, testNotification)
}

// listNotifiedTokens pushes to Ken and returns the tokens that the gateway delivered to.
func (f *fixture) listNotifiedTokens() (tokens []string) {
	f.t.Helper()
	require.NoError(f.t, f.notifyKen(f.t.Context()))
	for _, notification := range f.gateway.Notifications() {
		tokens = append(tokens, notification.Tokens...)
	}
	return tokens
}

func (f *fixture) listStoredTokens() (tokens []string) {
	f.t.Helper()
	require.NoError(f.t, f.server.DB.Table("sessions").Where("push_token IS NOT NULL").Pluck("push_token", &tokens).Error)
	return tokens
}

func TestIOSRequestFollowsTheGorushContract(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	registerToken(f.ken, "apns-token", api.PushPlatformIos)

	require.NoError(t, f.notifyKen(t.Context()))

	actual := f.gateway.Notifications()[0]
	assert.JSONEq(t, `{
		"notif_id": "`+actual.ID+`", "platform": 1, "tokens": ["apns-token"],
		"title": "Chore done", "message": "Mia logged “Dishes”.", "priority": "high", "sound": "default",
		"data": {"body": {"kind": "create", "entryId": "22222222-2222-4222-8222-222222222222"}},
		"topic": "com.example.evenkeep", "push_type": "alert", "collapse_id": "11111111-1111-4111-8111-111111111111"
	}`, actual.JSON)
}

func TestAndroidRequestHasAChannelAndNoTopic(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	registerToken(f.ken, "fcm-token", api.PushPlatformAndroid)

	require.NoError(t, f.notifyKen(t.Context()))

	actual := f.gateway.Notifications()[0]
	assert.JSONEq(t, `{
		"notif_id": "`+actual.ID+`", "platform": 2, "tokens": ["fcm-token"],
		"title": "Chore done", "message": "Mia logged “Dishes”.", "priority": "high", "sound": "default",
		"data": {"body": {"kind": "create", "entryId": "22222222-2222-4222-8222-222222222222"}},
		"android": {"notification": {"channel_id": "default", "tag": "11111111-1111-4111-8111-111111111111"}}
	}`, actual.JSON)
}

func TestEveryDeviceOfTheUserIsNotified(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	registerToken(f.ken, "phone", api.PushPlatformIos)
	registerToken(f.server.SignIn(f.ken.Email), "tablet", api.PushPlatformAndroid)

	assert.ElementsMatch(t, []string{"phone", "tablet"}, f.listNotifiedTokens())
}

func TestOnlyDeadTokensAreRemoved(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	registerToken(f.ken, "valid", api.PushPlatformIos)
	for _, errorText := range []string{"Unregistered", "ExpiredToken", "NotRegistered", "Requested entity was not found."} {
		registerToken(f.server.SignIn(f.ken.Email), "token of "+errorText, api.PushPlatformIos)
		f.gateway.FailToken("token of "+errorText, errorText)
	}

	require.NoError(t, f.notifyKen(t.Context()))

	assert.Equal(t, []string{"valid"}, f.listStoredTokens())
}

func TestWrongAPNsEnvironmentKeepsTheToken(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	registerToken(f.ken, "apns-token", api.PushPlatformIos)
	f.gateway.FailToken("apns-token", "BadDeviceToken")

	require.ErrorContains(t, f.notifyKen(t.Context()), "BadDeviceToken")

	assert.Equal(t, []string{"apns-token"}, f.listStoredTokens())
}

func TestDeliveryErrorOmitsTheToken(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	registerToken(f.ken, "apns-token", api.PushPlatformIos)
	f.gateway.FailToken("apns-token", `Post "/3/device/apns-token": EOF`)

	assert.ErrorContains(t, f.notifyKen(t.Context()), `Post "/3/device/[token]": EOF`)
}

func TestDisabledPlatformIsLoggedAndNotRetried(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	registerToken(f.ken, "apns-token", api.PushPlatformIos)
	f.gateway.DisablePlatform(1)

	require.NoError(t, f.notifyKen(t.Context()))

	assert.Contains(t, f.server.Logs.String(), "disabled platform")
}

func TestErrorStatusRequestsARetry(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	registerToken(f.ken, "apns-token", api.PushPlatformIos)
	f.config.URL += "/unknown"

	assert.ErrorContains(t, f.notifyKen(t.Context()), "got 404")
}

func TestStalledGatewayEndsAtTheDeadline(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	registerToken(f.ken, "apns-token", api.PushPlatformIos)
	t.Cleanup(f.gateway.Stall())
	ctx, cancel := context.WithTimeout(t.Context(), 100*time.Millisecond)
	defer cancel()

	assert.ErrorIs(t, f.notifyKen(ctx), context.DeadlineExceeded)
}
