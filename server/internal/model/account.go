// Package model declares the database rows. The migrations define the schema; GORM only maps it.
package model

import (
	"time"

	"github.com/google/uuid"

	"evenkeep/server/api"
)

// User is an account.
type User struct {
	ID           uuid.UUID
	Email        string
	PasswordHash string
	DisplayName  string
	Locale       api.Locale
	PushEnabled  bool
	PhotoVersion *uuid.UUID
	CreatedAt    time.Time
}

// Session is one sign-in on one phone. Deleting the row revokes its JWTs and its push token.
type Session struct {
	ID           uuid.UUID
	UserID       uuid.UUID
	PushToken    *string
	PushPlatform *api.PushPlatform
	CreatedAt    time.Time
	ExpiresAt    time.Time
}

// PasswordReset is a user's one valid reset code.
type PasswordReset struct {
	UserID       uuid.UUID `gorm:"primaryKey"`
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// RateLimit counts the attempts at one action within one window.
type RateLimit struct {
	KeyHash      []byte `gorm:"primaryKey"`
	AttemptCount int
	ExpiresAt    time.Time
}
