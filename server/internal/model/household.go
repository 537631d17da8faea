package model

import (
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"

	"evenkeep/server/api"
)

// Household holds the settings that two partners share. Its row lock orders their writes.
type Household struct {
	ID              uuid.UUID
	InviteCode      *string
	InviteExpiresAt *time.Time
	SplitEnabled    bool
	Schedule        Schedule `gorm:"embedded"`
	Currency        string
	CurrencyDigits  int
	TimeZone        TimeZone
	SampleSeeded    bool
	CreatedAt       time.Time
}

// Schedule says where periods begin. Only the field that PeriodType selects applies.
type Schedule struct {
	PeriodType     api.PeriodType
	PeriodStartDay int
	PeriodDays     int
}

// Equal reports whether both schedules give the same boundaries.
func (s Schedule) Equal(other Schedule) bool {
	if s.PeriodType == api.PeriodTypeMonthly {
		return other.PeriodType == s.PeriodType && other.PeriodStartDay == s.PeriodStartDay
	}
	return other.PeriodType == s.PeriodType && other.PeriodDays == s.PeriodDays
}

// Membership ties a user to a household. LeftAt is nil for a current member.
type Membership struct {
	UserID      uuid.UUID `gorm:"primaryKey"`
	HouseholdID uuid.UUID `gorm:"primaryKey"`
	MemberIndex int
	JoinedAt    time.Time
	LeftAt      *time.Time
}

// Pairing is an interval in which UserID and PartnerID were both members. UnpairedAt is nil until it ends.
type Pairing struct {
	UserID      uuid.UUID `gorm:"primaryKey"`
	HouseholdID uuid.UUID `gorm:"primaryKey"`
	PartnerID   uuid.UUID `gorm:"primaryKey"`
	PairedAt    time.Time `gorm:"primaryKey"`
	UnpairedAt  *time.Time
}

// EssentialCost is a member's agreed personal cost. A member without a row has none.
type EssentialCost struct {
	HouseholdID   uuid.UUID `gorm:"primaryKey"`
	UserID        uuid.UUID `gorm:"primaryKey"`
	MonthlyAmount int64
	Items         []api.CostItem `gorm:"serializer:json"`
}

// Period is one settlement cycle. The dates are inclusive, and the instants are half-open.
type Period struct {
	ID          uuid.UUID
	HouseholdID uuid.UUID
	// PeriodType is that of the schedule which last set EndDate.
	PeriodType api.PeriodType
	StartDate  civil.Date
	EndDate    civil.Date
	// DisplayStart and DisplayEnd differ from the dates above around an early settlement.
	DisplayStart civil.Date
	DisplayEnd   civil.Date
	StartsAt     time.Time
	EndsAt       time.Time
	State        api.PeriodState
	RemindedAt   *time.Time
	// EndedBeforePairing is true if the latest pair was not together at any instant of the period.
	EndedBeforePairing bool
}

// HasEnded reports whether now is past the period's last instant.
func (p Period) HasEnded(now time.Time) bool {
	return !now.Before(p.EndsAt)
}
