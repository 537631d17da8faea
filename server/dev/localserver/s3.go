package localserver

import (
	"fmt"
	"net/http/httptest"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"

	"evenkeep/server/internal/storage"
)

const bucketName = "evenkeep"

// S3Server is a loopback, in-memory S3 server with one bucket.
type S3Server struct {
	*httptest.Server
}

// StartS3Server listens on a free port until Close.
func StartS3Server() (*S3Server, error) {
	backend := s3mem.New()
	if err := backend.CreateBucket(bucketName); err != nil {
		return nil, fmt.Errorf("create bucket %s: %w", bucketName, err)
	}
	return &S3Server{httptest.NewServer(gofakes3.New(backend).Server())}, nil
}

// Config returns the settings that reach this server.
func (s *S3Server) Config() storage.S3Config {
	return storage.S3Config{
		Endpoint:        s.URL,
		Region:          "us-east-1",
		Bucket:          bucketName,
		AccessKeyID:     "test-key-id",
		SecretAccessKey: "test-secret",
	}
}
