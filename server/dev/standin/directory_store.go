package standin

import (
	"context"
	"errors"
	"io/fs"
	"os"
	"path/filepath"

	"evenkeep/server/internal/storage"
)

// DirectoryStore is a storage.Store that keeps each object as a file under Directory.
type DirectoryStore struct {
	Directory string
}

// Put implements storage.Store.
func (s DirectoryStore) Put(_ context.Context, key string, content []byte) error {
	path := filepath.Join(s.Directory, key)
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return err
	}
	return os.WriteFile(path, content, 0o600)
}

// Get implements storage.Store.
func (s DirectoryStore) Get(_ context.Context, key string) ([]byte, error) {
	content, err := os.ReadFile(filepath.Join(s.Directory, key))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, storage.ErrNotFound
	}
	return content, err
}

// Delete implements storage.Store.
func (s DirectoryStore) Delete(_ context.Context, key string) error {
	if err := os.Remove(filepath.Join(s.Directory, key)); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}
