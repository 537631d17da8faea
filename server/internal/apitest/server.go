// Package apitest runs the real server for a test: on its own PostgreSQL database, over HTTP, with
// a fake clock, and with every response checked against the OpenAPI file.
package apitest

import (
	"log/slog"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"evenkeep/server/dev/standin"
	"evenkeep/server/internal/app"
	"evenkeep/server/internal/config"
	"evenkeep/server/internal/realtime"
)

// JWTSecret signs the test server's tokens.
const JWTSecret = "a-signing-key-that-only-the-tests-use"

// StartTime is where each test's clock starts: noon on Monday 11 January 2027 in Tokyo.
var StartTime = time.Date(2027, time.January, 11, 3, 0, 0, 0, time.UTC)

// Server is a running API server.
type Server struct {
	URL string
	DB  *gorm.DB
	// Clock advances by one millisecond before each request, so no two requests share an instant.
	Clock  *clockwork.FakeClock
	Events *EventRecorder
	Logs   *LogRecorder

	t            testing.TB
	dependencies app.Dependencies
	statements   *statementCounter
}

// Option changes a dependency before the server is built.
type Option func(*app.Dependencies)

// NewServer starts a server that stops when the test ends.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	databaseURL := CreateDatabase(t)
	serverConfig, err := config.Load(map[string]string{
		"DATABASE_URL":           databaseURL,
		"JWT_SECRET":             JWTSecret,
		"BCRYPT_COST":            "4",
		"SESSION_LIFETIME":       "87600h",
		"RATE_LIMIT_PER_ACCOUNT": "100000",
		"RATE_LIMIT_PER_ADDRESS": "100000",
	})
	require.NoError(t, err)

	server := &Server{
		DB:         OpenDatabase(t, databaseURL),
		Clock:      clockwork.NewFakeClockAt(StartTime),
		Events:     &EventRecorder{},
		Logs:       &LogRecorder{t: t},
		t:          t,
		statements: &statementCounter{},
	}
	server.statements.Interface = server.DB.Logger
	server.dependencies = app.Dependencies{
		Config:  serverConfig,
		DB:      server.DB.Session(&gorm.Session{Logger: server.statements}),
		Clock:   server.Clock,
		Logger:  slog.New(slog.NewTextHandler(server.Logs, nil)),
		Events:  server.Events,
		Storage: standin.DirectoryStore{Directory: t.TempDir()},
	}
	// This hub accepts sockets but, without WithBackground, has no Redis and delivers nothing.
	server.dependencies.Hub = realtime.NewHub(nil, nil, server.dependencies.Logger)
	return server.StartInstance(options...)
}

// StartInstance starts another instance that shares the database, the clock and the recorders.
func (s *Server) StartInstance(options ...Option) *Server {
	s.t.Helper()
	instance := *s
	for _, option := range options {
		option(&instance.dependencies)
	}
	handler, err := app.NewHandler(instance.dependencies)
	require.NoError(s.t, err)
	httpServer := httptest.NewServer(handler)
	s.t.Cleanup(httpServer.Close)
	instance.URL = httpServer.URL
	return &instance
}

// SetTime moves the clock to an RFC 3339 instant.
func (s *Server) SetTime(instant string) {
	s.t.Helper()
	s.Clock.Advance(ParseTime(instant).Sub(s.Clock.Now()))
}

// CountStatements returns how many SQL statements the server ran during action, without BEGIN and COMMIT.
func (s *Server) CountStatements(action func()) int {
	countBefore := s.statements.count.Load()
	action()
	return int(s.statements.count.Load() - countBefore)
}

// ParseTime returns an RFC 3339 literal in UTC, and panics if it is malformed.
func ParseTime(instant string) time.Time {
	parsed, err := time.Parse(time.RFC3339, instant)
	if err != nil {
		panic(err)
	}
	return parsed.UTC()
}

// RunConcurrently starts the requests together and returns their responses in the same order.
func RunConcurrently(requests ...func() *Response) []*Response {
	responses := make([]*Response, len(requests))
	start := make(chan struct{})
	var group sync.WaitGroup
	for index, request := range requests {
		group.Go(func() {
			<-start
			responses[index] = request()
		})
	}
	close(start)
	group.Wait()
	return responses
}

// ListStatuses returns the status of each response.
func ListStatuses(responses []*Response) []int {
	statuses := make([]int, len(responses))
	for index, response := range responses {
		statuses[index] = response.Status
	}
	return statuses
}
