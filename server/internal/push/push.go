// Package push delivers notifications to phones and keeps their device tokens.
package push

import (
	"context"

	"github.com/google/uuid"

	"evenkeep/server/api"
)

// Notification is one push. It appears on the lock screen, so it holds no amount.
type Notification struct {
	// ID is the same on every retry, so that a phone replaces a duplicate.
	ID        uuid.UUID
	Data      api.PushData
	ChoreName string
	Title     string
	Message   string
}

// Sender delivers a notification to every device of a user. An error requests a retry.
type Sender interface {
	NotifyPartner(ctx context.Context, userID uuid.UUID, notification Notification) error
}
