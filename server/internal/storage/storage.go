// Package storage keeps small files outside the database.
package storage

import (
	"context"
	"errors"
)

// ErrNotFound reports that no object has the requested key.
var ErrNotFound = errors.New("object not found")

// Store maps slash-separated keys to objects that fit in memory.
type Store interface {
	Put(ctx context.Context, key string, content []byte) error
	// Get returns an error that wraps ErrNotFound for an unknown key.
	Get(ctx context.Context, key string) ([]byte, error)
	// Delete succeeds for an unknown key.
	Delete(ctx context.Context, key string) error
}
