package push_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
)

func TestRotatedTokenReplacesThePreviousOne(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	registerToken(f.ken, "previous", api.PushPlatformAndroid)

	registerToken(f.ken, "rotated", api.PushPlatformAndroid)

	assert.Equal(t, []string{"rotated"}, f.listNotifiedTokens())
}

func TestPhoneThatChangedUserStopsGettingThePreviousUsersPushes(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	registerToken(f.ken, "shared-phone", api.PushPlatformIos)

	registerToken(f.server.SignUp("Ana"), "shared-phone", api.PushPlatformIos)

	assert.Empty(t, f.listNotifiedTokens())
}

func TestSimultaneousRegistrationsOfOneTokenBothSucceed(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	ana := f.server.SignUp("Ana")
	request := api.PushTokenRequest{Token: "shared-phone", Platform: api.PushPlatformIos}

	responses := apitest.RunConcurrently(
		func() *apitest.Response { return f.ken.Put("/account/push-token", request) },
		func() *apitest.Response { return ana.Put("/account/push-token", request) },
	)

	for _, response := range responses {
		response.RequireStatus(http.StatusNoContent)
	}
}

func TestDeletedTokenGetsNoPush(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	registerToken(f.ken, "phone", api.PushPlatformIos)

	f.ken.Delete("/account/push-token", nil).RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.listNotifiedTokens())
}

func TestSignedOutPhoneGetsNoPush(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	registerToken(f.ken, "phone", api.PushPlatformIos)

	f.ken.Post("/auth/signout", nil).RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.listNotifiedTokens())
}

func TestExpiredSessionGetsNoPush(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	registerToken(f.ken, "phone", api.PushPlatformIos)

	f.server.SetTime("2047-01-01T00:00:00Z")

	assert.Empty(t, f.listNotifiedTokens())
}

func TestTokenOutsidePrintableASCIIIsRefused(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	response := f.ken.Put("/account/push-token", api.PushTokenRequest{Token: "トークン", Platform: api.PushPlatformIos})

	response.RequireInvalidField("token")
}
