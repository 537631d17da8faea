// Package event declares how services report what they have committed.
//
// Services call these interfaces after the commit. The methods return no error and must not block
// on the network, so that a slow or stopped Redis never delays or fails a write.
package event

import (
	"context"

	"github.com/google/uuid"

	"evenkeep/server/api"
	"evenkeep/server/internal/membership"
)

// Change is a committed change to a household. It holds no amount.
type Change struct {
	HouseholdID uuid.UUID
	ActorID     uuid.UUID
	// PartnerID is the recipient of the push; nil for a lone member.
	PartnerID *uuid.UUID
	Type      api.EventType
	// PushKind is empty for a change that sends no push.
	PushKind     api.PushKind
	EntryID      *uuid.UUID
	SettlementID *uuid.UUID
	ChoreName    string
}

// NewChange returns a change that scope's member made, with no push.
func NewChange(scope membership.Scope, eventType api.EventType) Change {
	return Change{
		HouseholdID: scope.Household.ID,
		ActorID:     scope.Self.UserID,
		PartnerID:   scope.PartnerID(),
		Type:        eventType,
	}
}

// Publisher turns a change into a live event and, if it has a PushKind, a push.
type Publisher interface {
	PublishChange(ctx context.Context, change Change)
}

// AccessObserver learns that a user's sessions were revoked, or that they joined or left a household.
type AccessObserver interface {
	NotifyAccessChanged(ctx context.Context, userID uuid.UUID)
}

// ResetMail carries a password reset code to its owner.
type ResetMail struct {
	Email  string
	Locale api.Locale
	Code   string
}

// ResetMailer sends reset codes in the background.
type ResetMailer interface {
	RequestResetMail(ctx context.Context, mail ResetMail)
}

// PhotoRemover deletes the stored photo of a deleted account in the background.
type PhotoRemover interface {
	RequestPhotoRemoval(ctx context.Context, userID, photoVersion uuid.UUID)
}

// Sink receives everything that services report.
type Sink interface {
	Publisher
	AccessObserver
	ResetMailer
	PhotoRemover
}
