package model

import (
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"

	"evenkeep/server/api"
)

// AgreementState says whether a change still waits for the partner.
type AgreementState string

// The states of an agreement. A further change to the same subject makes it outdated.
const (
	AgreementPending  AgreementState = "pending"
	AgreementAgreed   AgreementState = "agreed"
	AgreementOutdated AgreementState = "outdated"
)

// Agreement is an applied change that the other partner is asked to agree to.
type Agreement struct {
	ID          uuid.UUID
	HouseholdID uuid.UUID
	Kind        api.AgreementKind
	State       AgreementState
	// SubjectID is the member for cost_changed, otherwise the chore type.
	SubjectID      uuid.UUID
	ProposedBy     uuid.UUID
	PreviousAmount int64
	PreviousNote   string
	Amount         int64
	Note           string
	CreatedAt      time.Time
}

// Activity is one row of the timeline. Only ActorID and PartnerID may see it.
type Activity struct {
	ID            uuid.UUID
	HouseholdID   uuid.UUID
	Kind          api.ActivityKind
	ActorID       *uuid.UUID
	PartnerID     *uuid.UUID
	SubjectUserID *uuid.UUID
	EntryID       *uuid.UUID
	SettlementID  *uuid.UUID
	Before        api.ActivityValues `gorm:"serializer:json"`
	After         api.ActivityValues `gorm:"serializer:json"`
	LocalDate     civil.Date
	CreatedAt     time.Time
}
