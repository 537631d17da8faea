package app_test

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeep/server/internal/app"
)

func TestServeFinishesRequestInProgressAtShutdown(t *testing.T) {
	t.Parallel()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	serveContext, stopServing := context.WithCancel(t.Context())
	defer stopServing()
	closingListener := &signallingListener{Listener: listener, closed: make(chan struct{})}
	handler := http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		stopServing()
		<-closingListener.closed
		writer.WriteHeader(http.StatusNoContent)
	})
	serveErrors := make(chan error)
	go func() {
		serveErrors <- app.Serve(serveContext, closingListener, handler, slog.New(slog.DiscardHandler), time.Minute)
	}()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, "http://"+listener.Addr().String(), nil)
	require.NoError(t, err)

	response, err := http.DefaultClient.Do(request)

	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	assert.Equal(t, http.StatusNoContent, response.StatusCode)
	assert.NoError(t, <-serveErrors)
}

// signallingListener closes closed when the shutdown begins.
type signallingListener struct {
	net.Listener
	closed chan struct{}
}

func (l *signallingListener) Close() error {
	close(l.closed)
	return l.Listener.Close()
}
