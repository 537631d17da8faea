package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/internal/config"
)

func buildEnvironment() map[string]string {
	return map[string]string{"DATABASE_URL": "postgres://localhost/evenkeep", "JWT_SECRET": strings.Repeat("s", 32)}
}

func TestLoadTrustsNoProxyByDefault(t *testing.T) {
	t.Parallel()
	loaded, err := config.Load(buildEnvironment())

	require.NoError(t, err)
	assert.Empty(t, loaded.TrustedProxies)
}

func TestLoadNamesInvalidVariable(t *testing.T) {
	t.Parallel()
	for name, value := range map[string]string{
		"DATABASE_URL":           "",
		"JWT_SECRET":             "too short",
		"BCRYPT_COST":            "3",
		"RATE_LIMIT_PER_ACCOUNT": "0",
		"REQUEST_TIMEOUT":        "-1s",
	} {
		environment := buildEnvironment()
		environment[name] = value

		_, err := config.Load(environment)

		assert.ErrorContains(t, err, name)
	}
}
