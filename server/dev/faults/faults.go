package main

import (
	"bufio"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net"
	"net/http"
	"os"
	"syscall"
	"time"

	"github.com/gorilla/websocket"

	"evenkeep/server/api"
)

// maxSlowdown allows for noise. A save that waited for Redis or the gateway would exceed it by far.
const maxSlowdown = 3

// suite holds the state that the steps share.
type suite struct {
	*deployment
	workload      *workload
	faultDuration time.Duration
	judgesLatency bool

	first, second *instance
	// couple is a household outside the workload, for the checks.
	couple        household
	normalLatency time.Duration
}

func (s *suite) startInstancesTogether(ctx context.Context) (err error) {
	s.first, s.second = s.addInstance(databaseName), s.addInstance(databaseName)
	if err := startInstances(ctx, s.first, s.second); err != nil {
		return err
	}
	err = s.expectNoRows(ctx, databaseName, "migrations were applied twice",
		"SELECT version_id FROM goose_db_version GROUP BY 1 HAVING count(*) > 1")
	if err != nil {
		return err
	}
	s.couple, err = createHousehold(ctx, s.instances)
	return err
}

func (s *suite) startWorkload(ctx context.Context) (err error) {
	s.workload.start(ctx, s.instances)
	s.normalLatency, err = s.workload.observe(ctx, s.faultDuration)
	return err
}

func (s *suite) killInstance(ctx context.Context) error {
	if err := s.first.stop(syscall.SIGKILL); err == nil {
		return errors.New("the instance had already exited")
	}
	if _, err := s.workload.observe(ctx, s.faultDuration); err != nil {
		return err
	}
	if err := startInstances(ctx, s.first); err != nil {
		return err
	}
	return s.checkRecovery(ctx)
}

func (s *suite) restartPostgres(ctx context.Context, signal os.Signal) error {
	if err := errors.Join(s.postgres.server.stop(signal), sleep(ctx, s.faultDuration)); err != nil {
		return err
	}
	if s.first.isReady(ctx) {
		return errors.New("/readyz succeeded while PostgreSQL was down")
	}
	if err := s.postgres.start(ctx); err != nil {
		return err
	}
	return s.checkRecovery(ctx)
}

// stopRedis also restarts an instance and revokes a session during the outage.
func (s *suite) stopRedis(ctx context.Context) error {
	other, err := createHousehold(ctx, s.instances)
	if err != nil {
		return err
	}
	revokedSocket, revokedErr := other.members[0].openSocket(ctx, s.second)
	validSocket, validErr := other.members[1].openSocket(ctx, s.second)
	if err := errors.Join(revokedErr, validErr, s.redis.stop(syscall.SIGTERM)); err != nil {
		return err
	}
	defer revokedSocket.Close()
	defer validSocket.Close()

	if _, err := other.members[0].pinTo(s.first).send(ctx, http.MethodPost, "/auth/signout", nil); err != nil {
		return err
	}
	if err := s.checkNormalSpeed(ctx); err != nil {
		return err
	}
	if err := errors.Join(s.first.stop(syscall.SIGTERM), startInstances(ctx, s.first)); err != nil {
		return err
	}
	if err := waitForClose(revokedSocket, websocket.ClosePolicyViolation); err != nil {
		return err
	}

	if err := errors.Join(s.redis.start(ctx), waitForEvent(validSocket, api.EventTypeResync)); err != nil {
		return err
	}
	return s.checkRecovery(ctx)
}

func (s *suite) stallGateway(ctx context.Context) error {
	resume := s.gateway.Stall()
	err := s.checkNormalSpeed(ctx)
	resume()
	if err != nil {
		return err
	}
	return s.checkRecovery(ctx)
}

// terminateInstance holds back a request's body until the instance has stopped listening.
func (s *suite) terminateInstance(ctx context.Context) error {
	member, entry := s.couple.members[0], s.couple.buildEntryRequest()
	socket, err := member.openSocket(ctx, s.second)
	if err != nil {
		return err
	}
	defer socket.Close()
	finishRequest, err := beginEntryRequest(ctx, s.second, member, entry)
	if err != nil {
		return err
	}

	if err := s.second.command.Process.Signal(syscall.SIGTERM); err != nil {
		return err
	}
	if err := waitUntil(ctx, "the instance stops listening", func() bool { return !s.second.isReady(ctx) }); err != nil {
		return err
	}
	if err := errors.Join(finishRequest(), waitForClose(socket, websocket.CloseGoingAway), s.second.wait()); err != nil {
		return err
	}
	s.workload.recordEntry(entry.ID)

	if err := startInstances(ctx, s.second); err != nil {
		return err
	}
	return s.checkRecovery(ctx)
}

// beginEntryRequest returns once the server has answered "100 Continue", that is, once its
// handler is reading the body.
func beginEntryRequest(ctx context.Context, server *instance, member client, entry api.EntryRequest) (finish func() error, err error) {
	body, err := json.Marshal(entry)
	if err != nil {
		return nil, err
	}
	connection, err := new(net.Dialer).DialContext(ctx, "tcp", server.address)
	if err != nil {
		return nil, err
	}
	reader := bufio.NewReader(connection)
	exchange := func(text string, expectedStatus int) error {
		_, writeErr := connection.Write([]byte(text))
		response, readErr := http.ReadResponse(reader, nil)
		if err := errors.Join(writeErr, readErr); err != nil {
			return err
		}
		if response.StatusCode != expectedStatus {
			return fmt.Errorf("expected status %d, got %d", expectedStatus, response.StatusCode)
		}
		return response.Body.Close()
	}

	head := fmt.Sprintf("POST /entries HTTP/1.1\r\nHost: %s\r\nAuthorization: Bearer %s\r\nExpect: 100-continue\r\nContent-Length: %d\r\n\r\n",
		server.address, member.token, len(body))
	finish = func() error { return errors.Join(exchange(string(body), http.StatusCreated), connection.Close()) }
	return finish, errors.Join(connection.SetDeadline(time.Now().Add(waitTimeout)), exchange(head, http.StatusContinue))
}

func (s *suite) checkNormalSpeed(ctx context.Context) error {
	latency, err := s.workload.observe(ctx, s.faultDuration)
	if err != nil {
		return err
	}
	fmt.Printf("     median POST /entries: %s, normally %s\n", latency.Round(10*time.Microsecond), s.normalLatency.Round(10*time.Microsecond))
	if s.judgesLatency && latency > maxSlowdown*s.normalLatency {
		return fmt.Errorf("median latency must be at most %d times the normal one", maxSlowdown)
	}
	return nil
}

// checkRecovery checks that writes, events and pushes work again with no further intervention.
func (s *suite) checkRecovery(ctx context.Context) error {
	if _, err := s.workload.observe(ctx, 0); err != nil {
		return err
	}
	return s.checkDelivery(ctx)
}
