// Package config declares the settings of the API server and reads them from the environment.
package config

import (
	"fmt"
	"time"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"
)

const minJWTSecretLength = 32

// Config holds the settings that both entry points share.
type Config struct {
	// Host is the address to listen on; empty means every interface.
	Host                   string `env:"LISTEN_HOST"`
	Port                   int    `env:"PORT" envDefault:"8080"`
	DatabaseURL            string `env:"DATABASE_URL,required,notEmpty"`
	DatabaseMaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	JWTSecret              string `env:"JWT_SECRET,required,notEmpty"`
	// SessionLifetime counts from sign-in or the latest refresh.
	SessionLifetime time.Duration `env:"SESSION_LIFETIME" envDefault:"2160h"`
	BcryptCost      int           `env:"BCRYPT_COST" envDefault:"11"`
	// TrustedProxies lists the addresses or CIDR ranges whose X-Forwarded-For is trusted.
	TrustedProxies  []string      `env:"TRUSTED_PROXIES"`
	RequestTimeout  time.Duration `env:"REQUEST_TIMEOUT" envDefault:"10s"`
	ShutdownTimeout time.Duration `env:"SHUTDOWN_TIMEOUT" envDefault:"15s"`
	RateLimit       RateLimit     `envPrefix:"RATE_LIMIT_"`
}

// RateLimit bounds the attempts at each guarded action within one window.
type RateLimit struct {
	Window     time.Duration `env:"WINDOW" envDefault:"15m"`
	PerAccount int           `env:"PER_ACCOUNT" envDefault:"10"`
	// PerAddress is higher, because many phones share a carrier's address.
	PerAddress int `env:"PER_ADDRESS" envDefault:"60"`
}

// Load parses and validates environment, such as env.ToMap(os.Environ()).
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, fmt.Errorf("read configuration: %w", err)
	}
	return config, config.validate()
}

func (c Config) validate() error {
	if len(c.JWTSecret) < minJWTSecretLength {
		return fmt.Errorf("JWT_SECRET must have at least %d bytes, got %d", minJWTSecretLength, len(c.JWTSecret))
	}
	if c.BcryptCost < bcrypt.MinCost || c.BcryptCost > bcrypt.MaxCost {
		return fmt.Errorf("BCRYPT_COST must be in [%d, %d], got %d", bcrypt.MinCost, bcrypt.MaxCost, c.BcryptCost)
	}
	for name, isPositive := range map[string]bool{
		"DATABASE_MAX_CONNECTIONS": c.DatabaseMaxConnections > 0,
		"SESSION_LIFETIME":         c.SessionLifetime > 0,
		"REQUEST_TIMEOUT":          c.RequestTimeout > 0,
		"SHUTDOWN_TIMEOUT":         c.ShutdownTimeout > 0,
		"RATE_LIMIT_WINDOW":        c.RateLimit.Window > 0,
		"RATE_LIMIT_PER_ACCOUNT":   c.RateLimit.PerAccount > 0,
		"RATE_LIMIT_PER_ADDRESS":   c.RateLimit.PerAddress > 0,
	} {
		if !isPositive {
			return fmt.Errorf("%s must be greater than 0", name)
		}
	}
	return nil
}
