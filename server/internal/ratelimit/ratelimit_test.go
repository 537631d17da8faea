package ratelimit_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/api"
	"evenkeep/server/internal/apitest"
	"evenkeep/server/internal/app"
	"evenkeep/server/internal/config"
)

func withLimits(perAccount, perAddress int) apitest.Option {
	return func(d *app.Dependencies) {
		d.Config.RateLimit = config.RateLimit{Window: time.Minute, PerAccount: perAccount, PerAddress: perAddress}
		d.Config.TrustedProxies = []string{"127.0.0.1"}
	}
}

func signInFrom(server *apitest.Server, address, email string) *apitest.Response {
	client := server.NewClient()
	client.Header.Set("X-Forwarded-For", address)
	return client.Post("/auth/signin", api.SignInRequest{Email: email, Password: "wrong"})
}

func TestEachGuardedRouteIsLimited(t *testing.T) {
	t.Parallel()
	body := map[string]string{
		"email": "mia@example.com", "displayName": "Mia", "code": "000000", "inviteCode": "AAAAAA",
		"password": "wrong password", "currentPassword": "wrong password", "newPassword": "a new password",
	}
	server := apitest.NewServer(t, withLimits(1, 100))
	ken := server.SignUp("Ken")

	for _, route := range []string{
		"POST /auth/signup", "POST /auth/signin", "POST /auth/password-reset", "POST /auth/password-reset/confirm",
		"POST /households/join", "PUT /account/email", "PUT /account/password", "DELETE /account",
	} {
		method, path, _ := strings.Cut(route, " ")
		server.Clock.Advance(time.Minute)

		assert.NotEqual(t, http.StatusTooManyRequests, ken.Send(method, path, body).Status, route)
		assert.Equal(t, http.StatusTooManyRequests, ken.Send(method, path, body).Status, route)
	}
}

func TestAccountLimitHoldsAcrossAddressesAndSpellings(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, withLimits(1, 100))
	signInFrom(server, "192.0.2.1", "mia@example.com")

	signInFrom(server, "192.0.2.2", "MIA@example.com").RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestAddressLimitHoldsAcrossAccounts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, withLimits(100, 1))
	signInFrom(server, "192.0.2.1", "mia@example.com")

	signInFrom(server, "192.0.2.1", "ken@example.com").RequireStatus(http.StatusTooManyRequests)
	signInFrom(server, "192.0.2.2", "ken@example.com").RequireStatus(http.StatusUnauthorized)
}

func TestAddressLimitCoversIPv6Prefix(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, withLimits(100, 1))
	signInFrom(server, "2001:db8::1", "mia@example.com")

	signInFrom(server, "2001:db8::2", "ken@example.com").RequireStatus(http.StatusTooManyRequests)
}

func TestLimitEndsAfterRetryAfter(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, withLimits(1, 100))
	signInFrom(server, "192.0.2.1", "mia@example.com")
	server.Clock.Advance(20 * time.Second)
	require.Equal(t, "40", signInFrom(server, "192.0.2.1", "mia@example.com").Header.Get("Retry-After"))

	server.Clock.Advance(40 * time.Second)

	signInFrom(server, "192.0.2.1", "mia@example.com").RequireStatus(http.StatusUnauthorized)
}
