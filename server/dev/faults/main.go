// Command faults runs two production binaries under load, injects faults and checks the outcome.
// It starts its own PostgreSQL and Redis in a temporary directory, and uses only loopback.
package main

import (
	"context"
	"flag"
	"fmt"
	"os"
	"os/signal"
	"syscall"
	"time"
)

const runTimeout = 10 * time.Minute

// step is one fault or check. Each leaves every service and both instances running.
type step struct {
	name string
	run  func(context.Context) error
}

func main() {
	isShort := flag.Bool("short", false, "inject each fault once and briefly, and do not judge latency")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runFaults(ctx, *isShort)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "FAIL", err)
		os.Exit(1)
	}
}

func runFaults(ctx context.Context, isShort bool) error {
	ctx, cancel := context.WithTimeout(ctx, runTimeout)
	defer cancel()
	directory, err := os.MkdirTemp("", "evenkeep-faults-")
	if err != nil {
		return err
	}
	if err := runSteps(ctx, directory, isShort); err != nil {
		return fmt.Errorf("%w\nlogs are in %s", err, directory)
	}
	return os.RemoveAll(directory)
}

func runSteps(ctx context.Context, directory string, isShort bool) error {
	s := &suite{workload: newWorkload(), faultDuration: 12 * time.Second, judgesLatency: !isShort}
	defer s.stopServices()
	defer s.workload.abort()
	roundCount := 2
	if isShort {
		s.faultDuration, roundCount = time.Second, 1
	}

	steps := []step{
		{"build the server and start its services", func(ctx context.Context) error { return s.startServices(ctx, directory) }},
		{"two instances migrate an empty database together", s.startInstancesTogether},
		{"a mailed code resets the password", s.checkPasswordReset},
		{"a photo is stored, fetched and removed", s.checkPhoto},
		{"a rate limit holds across instances", s.checkRateLimit},
		{"events and pushes are delivered", s.checkDelivery},
		{"clients start writing and settling", s.startWorkload},
	}
	for range roundCount {
		steps = append(steps,
			step{"kill an instance", s.killInstance},
			step{"restart PostgreSQL", func(ctx context.Context) error { return s.restartPostgres(ctx, postgresFastShutdown) }},
			step{"crash PostgreSQL", func(ctx context.Context) error { return s.restartPostgres(ctx, postgresCrash) }},
			step{"stop Redis", s.stopRedis},
			step{"stall the push gateway", s.stallGateway},
			step{"send SIGTERM during a request", s.terminateInstance},
		)
	}
	steps = append(steps,
		step{"the database holds exactly what was acknowledged", s.checkStoredData},
		step{"a pg_dump restores into a working server", s.checkRestore},
		step{"logs hold no email, password or token", s.checkLogs},
	)

	for _, next := range steps {
		startedAt := time.Now()
		if err := next.run(ctx); err != nil {
			return fmt.Errorf("%s: %w", next.name, err)
		}
		fmt.Printf("ok   %s (%.1f s)\n", next.name, time.Since(startedAt).Seconds())
	}
	return nil
}
