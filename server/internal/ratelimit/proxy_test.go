package ratelimit_test

import (
	"net/http"
	"testing"

	"evenkeep/server/internal/apitest"
	"evenkeep/server/internal/app"
)

func TestForwardedAddressIsIgnoredWithoutATrustedProxy(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, withLimits(100, 1), func(d *app.Dependencies) { d.Config.TrustedProxies = nil })
	signInFrom(server, "192.0.2.1", "mia@example.com")

	signInFrom(server, "192.0.2.2", "ken@example.com").RequireStatus(http.StatusTooManyRequests)
}

func TestOnlyTheAddressThatTheTrustedProxyAppendedCounts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, withLimits(100, 1))
	signInFrom(server, "198.51.100.1, 192.0.2.1", "mia@example.com")

	signInFrom(server, "198.51.100.2, 192.0.2.1", "ken@example.com").RequireStatus(http.StatusTooManyRequests)
}

func TestLimitHoldsAcrossInstances(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, withLimits(1, 100))
	signInFrom(server, "192.0.2.1", "mia@example.com")

	signInFrom(server.StartInstance(), "192.0.2.2", "mia@example.com").RequireStatus(http.StatusTooManyRequests)
}
