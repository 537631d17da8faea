package main

import (
	"log/slog"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// buildEnvironment returns every required setting. These tests stop before any connection.
func buildEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":         "postgres://db.invalid/evenkeep",
		"JWT_SECRET":           "0123456789abcdef0123456789abcdef",
		"REDIS_URL":            "redis://redis.invalid",
		"GORUSH_URL":           "http://gorush.invalid:8088",
		"IOS_BUNDLE_ID":        "com.example.evenkeep",
		"SMTP_HOST":            "smtp.invalid",
		"MAIL_FROM":            "no-reply@example.com",
		"S3_ENDPOINT":          "https://s3.invalid",
		"S3_BUCKET":            "evenkeep",
		"S3_ACCESS_KEY_ID":     "key-id",
		"S3_SECRET_ACCESS_KEY": "secret",
	}
}

func TestLoadSettingsNeedsOnlyTheRequiredVariables(t *testing.T) {
	loaded, err := loadSettings(buildEnvironment())

	require.NoError(t, err)
	assert.Equal(t, "starttls", loaded.SMTP.Security)
}

func TestLoadSettingsNamesEveryMissingVariable(t *testing.T) {
	_, err := loadSettings(map[string]string{})

	for variable := range buildEnvironment() {
		assert.ErrorContains(t, err, variable)
	}
}

func TestLoadSettingsNamesAnInvalidVariable(t *testing.T) {
	for variable, value := range map[string]string{
		"JWT_SECRET":  "short",
		"GORUSH_URL":  "gorush.invalid:8088",
		"S3_ENDPOINT": "s3.invalid",
		"S3_BUCKET":   "",
	} {
		environment := buildEnvironment()
		environment[variable] = value

		_, err := loadSettings(environment)

		assert.ErrorContains(t, err, variable)
	}
}

func TestMalformedRedisURLIsNamedAndNotQuoted(t *testing.T) {
	environment := buildEnvironment()
	environment["REDIS_URL"] = "redis://user:hunter2@redis.invalid:port"

	err := runServer(t.Context(), environment, slog.New(slog.DiscardHandler))

	require.ErrorContains(t, err, "REDIS_URL")
	assert.NotContains(t, err.Error(), "hunter2")
}
