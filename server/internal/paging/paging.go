// Package paging pages a list newest first, by the keyset of a timestamp and an id.
package paging

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"evenkeep/server/internal/apperror"
)

// defaultLimit equals the default of the contract's limit parameter.
const defaultLimit = 30

// Request holds the cursor and limit query parameters.
type Request struct {
	Cursor *string
	Limit  *int
}

// Key is a row's position in the list.
type Key struct {
	Time time.Time `json:"t"`
	ID   uuid.UUID `json:"i"`
}

// Order names the columns that hold a row's Key, and reads it from a loaded row.
type Order[Row any] struct {
	TimeColumn string
	IDColumn   string
	GetKey     func(Row) Key
}

// FindPage runs query for one page, and returns the cursor of the next page if there is one.
func FindPage[Row any](query *gorm.DB, order Order[Row], request Request) ([]Row, *string, error) {
	limit := defaultLimit
	if request.Limit != nil {
		limit = *request.Limit
	}
	if request.Cursor != nil {
		key, err := decodeCursor(*request.Cursor)
		if err != nil {
			return nil, nil, apperror.Invalid("cursor", "must be the nextCursor of a previous page")
		}
		query = query.Where(fmt.Sprintf("(%s, %s) < (?, ?)", order.TimeColumn, order.IDColumn), key.Time, key.ID)
	}

	var rows []Row
	// One extra row tells whether a next page exists.
	err := query.Order(order.TimeColumn + " DESC, " + order.IDColumn + " DESC").Limit(limit + 1).Find(&rows).Error
	if err != nil {
		return nil, nil, fmt.Errorf("load page by %s: %w", order.TimeColumn, err)
	}
	if len(rows) <= limit {
		return rows, nil, nil
	}
	nextCursor, err := encodeCursor(order.GetKey(rows[limit-1]))
	return rows[:limit], &nextCursor, err
}

func encodeCursor(key Key) (string, error) {
	encoded, err := json.Marshal(key)
	return base64.RawURLEncoding.EncodeToString(encoded), err
}

func decodeCursor(cursor string) (Key, error) {
	encoded, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil {
		return Key{}, err
	}
	var key Key
	err = json.Unmarshal(encoded, &key)
	return key, err
}
