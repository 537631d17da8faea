package storage_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/dev/localserver"
	"evenkeep/server/internal/storage"
)

const objectKey = "photos/a/b.jpg"

func startS3Server(t *testing.T) storage.S3Config {
	t.Helper()
	server, err := localserver.StartS3Server()
	require.NoError(t, err)
	t.Cleanup(server.Close)
	return server.Config()
}

func TestGetReturnsStoredContent(t *testing.T) {
	store := storage.NewS3Store(startS3Server(t))
	expectedContent := []byte{0xff, 0xd8, 0x00, 0x01}
	require.NoError(t, store.Put(t.Context(), objectKey, expectedContent))

	actualContent, err := store.Get(t.Context(), objectKey)

	require.NoError(t, err)
	assert.Equal(t, expectedContent, actualContent)
}

func TestGetReportsDeletedObjectAsNotFound(t *testing.T) {
	store := storage.NewS3Store(startS3Server(t))
	require.NoError(t, store.Put(t.Context(), objectKey, []byte("content")))
	require.NoError(t, store.Delete(t.Context(), objectKey))

	_, err := store.Get(t.Context(), objectKey)

	assert.ErrorIs(t, err, storage.ErrNotFound)
}

func TestDeleteAcceptsUnknownKey(t *testing.T) {
	store := storage.NewS3Store(startS3Server(t))

	assert.NoError(t, store.Delete(t.Context(), objectKey))
}

func TestGetDoesNotReportMissingBucketAsNotFound(t *testing.T) {
	config := startS3Server(t)
	config.Bucket = "misspelled"

	_, err := storage.NewS3Store(config).Get(t.Context(), objectKey)

	require.Error(t, err)
	assert.NotErrorIs(t, err, storage.ErrNotFound)
}
