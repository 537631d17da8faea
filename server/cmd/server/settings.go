package main

import (
	"errors"
	"fmt"
	"net/url"

	"github.com/caarlos0/env/v11"

	"evenkeep/server/internal/config"
	"evenkeep/server/internal/mail"
	"evenkeep/server/internal/push"
	"evenkeep/server/internal/storage"
)

type settings struct {
	API      config.Config `env:"-"`
	RedisURL string        `env:"REDIS_URL,notEmpty"`
	Gorush   push.GorushConfig
	SMTP     mail.SMTPConfig
	S3       storage.S3Config
}

// loadSettings names every missing variable in one error.
func loadSettings(environment map[string]string) (settings, error) {
	apiConfig, apiErr := config.Load(environment)
	loaded, adapterErr := env.ParseAsWithOptions[settings](env.Options{Environment: environment})
	if err := errors.Join(apiErr, adapterErr); err != nil {
		return settings{}, err
	}
	loaded.API = apiConfig
	return loaded, errors.Join(
		validateHTTPURL("GORUSH_URL", loaded.Gorush.URL),
		validateHTTPURL("S3_ENDPOINT", loaded.S3.Endpoint),
	)
}

func validateHTTPURL(variable, value string) error {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return fmt.Errorf("%s must be an http:// or https:// URL", variable)
	}
	return nil
}
