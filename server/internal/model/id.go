package model

import (
	"database/sql/driver"
	"strings"

	"github.com/google/uuid"
)

// NewID returns a UUID that sorts by creation, which orders rows that share a timestamp.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}

// IDArray binds as one uuid[] parameter. GORM would expand a plain slice into one parameter for
// each element, and so into a different prepared statement for each length.
type IDArray []uuid.UUID

// Value implements driver.Valuer.
func (a IDArray) Value() (driver.Value, error) {
	return "{" + strings.Join(uuid.UUIDs(a).Strings(), ",") + "}", nil
}
