// Package ratelimit counts attempts in fixed windows, in PostgreSQL so that limits hold across instances.
package ratelimit

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"net/netip"

	"gorm.io/gorm"

	"evenkeep/server/api"
	"evenkeep/server/internal/apperror"
	"evenkeep/server/internal/clock"
	"evenkeep/server/internal/config"
	"evenkeep/server/internal/model"
)

// ipv6PrefixLength is the size of the range that one IPv6 subscriber controls.
const ipv6PrefixLength = 64

// Action names a guarded operation. Each action has its own counters.
type Action string

// The guarded operations.
const (
	SignUp        Action = "sign_up"
	SignIn        Action = "sign_in"
	RequestReset  Action = "request_reset"
	ConfirmReset  Action = "confirm_reset"
	CheckPassword Action = "check_password"
	Join          Action = "join"
)

// Limiter refuses attempts beyond the configured limits.
type Limiter struct {
	db      *gorm.DB
	clock   clock.Clock
	limits  config.RateLimit
	hashKey []byte
}

// NewLimiter returns a Limiter.
func NewLimiter(db *gorm.DB, clock clock.Clock, config config.Config) *Limiter {
	return &Limiter{db: db, clock: clock, limits: config.RateLimit, hashKey: []byte(config.JWTSecret)}
}

// CountAttempt counts one attempt for the client's address and one for account, which is an email
// or a user id. It returns rate_limited if either is over its limit.
func (l *Limiter) CountAttempt(ctx context.Context, action Action, address, account string) error {
	if err := l.incrementCounter(ctx, string(action)+" address "+normalizeAddress(address), l.limits.PerAddress); err != nil {
		return err
	}
	return l.incrementCounter(ctx, string(action)+" account "+account, l.limits.PerAccount)
}

func (l *Limiter) incrementCounter(ctx context.Context, key string, limit int) error {
	// The table holds hashes, so it reveals no email or address.
	keyHash := hmac.New(sha256.New, l.hashKey)
	keyHash.Write([]byte(key))
	now := l.clock.Now()

	var counter model.RateLimit
	err := l.db.WithContext(ctx).Raw(`
		INSERT INTO rate_limits AS counter (attempt_count, key_hash, expires_at) VALUES (1, @keyHash, @expiresAt)
		ON CONFLICT (key_hash) DO UPDATE SET
			attempt_count = CASE WHEN counter.expires_at > @now THEN counter.attempt_count + 1 ELSE 1 END,
			expires_at = CASE WHEN counter.expires_at > @now THEN counter.expires_at ELSE excluded.expires_at END
		RETURNING attempt_count, expires_at`,
		map[string]any{"keyHash": keyHash.Sum(nil), "now": now, "expiresAt": now.Add(l.limits.Window)},
	).Scan(&counter).Error
	if err != nil {
		return fmt.Errorf("increment rate limit counter: %w", err)
	}
	if counter.AttemptCount > limit {
		refusal := apperror.New(api.ErrorCodeRateLimited, "more than %d attempts in %s", limit, l.limits.Window)
		refusal.RetryAfter = counter.ExpiresAt.Sub(now)
		return refusal
	}
	return nil
}

func normalizeAddress(address string) string {
	parsed, err := netip.ParseAddr(address)
	if err != nil || parsed.Unmap().Is4() {
		return address
	}
	return netip.PrefixFrom(parsed, ipv6PrefixLength).Masked().String()
}
