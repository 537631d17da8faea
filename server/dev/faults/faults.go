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
	"evenkeep/server/dev/deployment"
)

const databaseName = "evenkeep"

// maxSlowdown allows for noise. A save that waited for Redis or the gateway would exceed it by far.
const maxSlowdown = 3

// suite holds the state that the steps share.
type suite struct {
	*deployment.Deployment
	postgres      *postgresCluster
	workload      *workload
	faultDuration time.Duration
	judgesLatency bool

	first, second *deployment.Instance
	// couple is a household outside the workload, for the checks.
	couple        household
	normalLatency time.Duration
}

func (s *suite) startServices(ctx context.Context, directory string) (err error) {
	if s.Deployment, err = deployment.Start(ctx, directory); err != nil {
		return err
	}
	if s.postgres, err = createPostgresCluster(ctx, directory); err != nil {
		return err
	}
	if err := s.postgres.start(ctx); err != nil {
		return err
	}
	return s.postgres.createDatabase(ctx, databaseName)
}

func (s *suite) stopServices() {
	if s.Deployment != nil {
		s.Stop()
	}
	if s.postgres != nil {
		_ = s.postgres.server.Stop(postgresCrash)
	}
}

func (s *suite) addInstance(databaseName string) *deployment.Instance {
	return s.AddInstance(s.postgres.getURL(databaseName), fmt.Sprint("RATE_LIMIT_PER_ACCOUNT=", attemptLimit))
}

func (s *suite) startInstancesTogether(ctx context.Context) (err error) {
	s.first, s.second = s.addInstance(databaseName), s.addInstance(databaseName)
	if err := deployment.StartInstances(ctx, s.first, s.second); err != nil {
		return err
	}
	err = s.expectNoRows(ctx, databaseName, "migrations were applied twice",
		"SELECT version_id FROM goose_db_version GROUP BY 1 HAVING count(*) > 1")
	if err != nil {
		return err
	}
	s.couple, err = createHousehold(ctx, s.Instances)
	return err
}

func (s *suite) startWorkload(ctx context.Context) (err error) {
	s.workload.start(ctx, s.Instances)
	s.normalLatency, err = s.workload.observe(ctx, s.faultDuration)
	return err
}

func (s *suite) killInstance(ctx context.Context) error {
	if err := s.first.Stop(syscall.SIGKILL); err == nil {
		return errors.New("the instance had already exited")
	}
	if _, err := s.workload.observe(ctx, s.faultDuration); err != nil {
		return err
	}
	if err := deployment.StartInstances(ctx, s.first); err != nil {
		return err
	}
	return s.checkRecovery(ctx)
}

func (s *suite) restartPostgres(ctx context.Context, signal os.Signal) error {
	if err := errors.Join(s.postgres.server.Stop(signal), deployment.Sleep(ctx, s.faultDuration)); err != nil {
		return err
	}
	if s.first.IsReady(ctx) {
		return errors.New("/readyz succeeded while PostgreSQL was down")
	}
	if err := s.postgres.start(ctx); err != nil {
		return err
	}
	return s.checkRecovery(ctx)
}

// stopRedis also restarts an instance and revokes a session during the outage.
func (s *suite) stopRedis(ctx context.Context) error {
	other, err := createHousehold(ctx, s.Instances)
	if err != nil {
		return err
	}
	revokedSocket, revokedErr := other.members[0].OpenSocket(ctx, s.second)
	validSocket, validErr := other.members[1].OpenSocket(ctx, s.second)
	if err := errors.Join(revokedErr, validErr, s.Redis.Stop(syscall.SIGTERM)); err != nil {
		return err
	}
	defer revokedSocket.Close()
	defer validSocket.Close()

	if _, err := other.members[0].PinTo(s.first).Send(ctx, http.MethodPost, "/auth/signout", nil); err != nil {
		return err
	}
	if err := s.checkNormalSpeed(ctx); err != nil {
		return err
	}
	if err := errors.Join(s.first.Stop(syscall.SIGTERM), deployment.StartInstances(ctx, s.first)); err != nil {
		return err
	}
	if err := deployment.WaitForClose(revokedSocket, websocket.ClosePolicyViolation); err != nil {
		return err
	}

	if err := errors.Join(s.Redis.Start(ctx), deployment.WaitForEvent(validSocket, api.EventTypeResync)); err != nil {
		return err
	}
	return s.checkRecovery(ctx)
}

func (s *suite) stallGateway(ctx context.Context) error {
	resume := s.Gateway.Stall()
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
	socket, err := member.OpenSocket(ctx, s.second)
	if err != nil {
		return err
	}
	defer socket.Close()
	finishRequest, err := beginEntryRequest(ctx, s.second, member, entry)
	if err != nil {
		return err
	}

	if err := syscall.Kill(s.second.PID(), syscall.SIGTERM); err != nil {
		return err
	}
	if err := deployment.WaitUntil(ctx, "the instance stops listening", func() bool { return !s.second.IsReady(ctx) }); err != nil {
		return err
	}
	if err := errors.Join(finishRequest(), deployment.WaitForClose(socket, websocket.CloseGoingAway), s.second.Wait()); err != nil {
		return err
	}
	s.workload.recordEntry(entry.ID)

	if err := deployment.StartInstances(ctx, s.second); err != nil {
		return err
	}
	return s.checkRecovery(ctx)
}

// beginEntryRequest returns once the server has answered "100 Continue", that is, once its
// handler is reading the body.
func beginEntryRequest(ctx context.Context, server *deployment.Instance, member deployment.Client, entry api.EntryRequest) (finish func() error, err error) {
	body, err := json.Marshal(entry)
	if err != nil {
		return nil, err
	}
	connection, err := new(net.Dialer).DialContext(ctx, "tcp", server.Address)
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
		server.Address, member.Token, len(body))
	finish = func() error { return errors.Join(exchange(string(body), http.StatusCreated), connection.Close()) }
	return finish, errors.Join(connection.SetDeadline(time.Now().Add(deployment.WaitTimeout)), exchange(head, http.StatusContinue))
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
