package model

import (
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"

	"evenkeep/server/api"
)

// ChoreTypeState says where users see a chore type.
type ChoreTypeState string

// The states of a chore type. A deleted type is a tombstone, which a queued entry may still name.
const (
	ChoreTypeListed   ChoreTypeState = "listed"
	ChoreTypeArchived ChoreTypeState = "archived"
	ChoreTypeDeleted  ChoreTypeState = "deleted"
)

// ChoreType is the latest revision of a chore that a household rewards.
type ChoreType struct {
	ID           uuid.UUID
	HouseholdID  uuid.UUID
	Name         string
	UnitValue    int64
	Note         string
	Icon         api.ChoreIcon
	IntervalDays *int
	Active       bool
	State        ChoreTypeState
	SortOrder    int
	Revision     int
	UpdatedAt    time.Time `gorm:"autoUpdateTime:false"`
}

// ChoreTypeRevision keeps the value that a chore type had at one revision.
type ChoreTypeRevision struct {
	HouseholdID uuid.UUID `gorm:"primaryKey"`
	ChoreTypeID uuid.UUID `gorm:"primaryKey"`
	Revision    int       `gorm:"primaryKey;autoIncrement:false"`
	UnitValue   int64
}

// Entry is one logged chore. UserID is nil after its author deleted their account.
type Entry struct {
	ID                uuid.UUID
	HouseholdID       uuid.UUID
	UserID            *uuid.UUID
	ChoreTypeID       uuid.UUID
	ChoreTypeRevision int
	PeriodID          uuid.UUID
	ValueSnapshot     int64
	Quantity          int
	DoneAt            time.Time
	LocalDate         civil.Date
	Thanked           bool
	Deleted           bool
	// ClampedWriteTimes holds the future updatedAt values of applied writes, to detect a replay.
	ClampedWriteTimes []time.Time `gorm:"serializer:json"`
	CreatedAt         time.Time
	UpdatedAt         time.Time `gorm:"autoUpdateTime:false"`
}

// DailyTotal sums one user's entries of one day and period. A trigger on entries maintains it.
type DailyTotal struct {
	HouseholdID uuid.UUID
	PeriodID    uuid.UUID
	UserID      uuid.UUID
	LocalDate   civil.Date
	Amount      int64
	EntryCount  int
}

// ChoreTotal sums one user's entries of one type and period. A trigger on entries maintains it.
type ChoreTotal struct {
	HouseholdID uuid.UUID
	PeriodID    uuid.UUID
	UserID      uuid.UUID
	ChoreTypeID uuid.UUID
	Amount      int64
	Quantity    int
	EntryCount  int
}
