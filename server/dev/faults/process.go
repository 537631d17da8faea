package main

import (
	"context"
	"fmt"
	"math/rand/v2"
	"net"
	"os"
	"os/exec"
	"syscall"
	"time"
)

const (
	waitTimeout  = 45 * time.Second
	pollInterval = 25 * time.Millisecond
)

// process is a child process that can be stopped and started again.
type process struct {
	arguments []string
	// environment replaces the parent's, so that no child reads the developer's settings.
	environment []string
	credential  *syscall.Credential
	logPath     string

	command *exec.Cmd
}

func (p *process) start(ctx context.Context) error {
	logFile, err := os.OpenFile(p.logPath, os.O_CREATE|os.O_WRONLY|os.O_APPEND, 0o600)
	if err != nil {
		return err
	}
	defer logFile.Close()

	// Only stop ends the process, because PostgreSQL needs a signal that it can handle.
	command := exec.CommandContext(context.WithoutCancel(ctx), p.arguments[0], p.arguments[1:]...)
	command.Env = append([]string{"LC_ALL=C"}, p.environment...)
	command.Dir = os.TempDir()
	command.Stdout, command.Stderr = logFile, logFile
	command.SysProcAttr = &syscall.SysProcAttr{Credential: p.credential}
	if err := command.Start(); err != nil {
		return fmt.Errorf("start %s: %w", p.arguments[0], err)
	}
	p.command = command
	return nil
}

// wait returns an error unless the process exits with status 0 within waitTimeout.
func (p *process) wait() error {
	command := p.command
	p.command = nil
	killTimer := time.AfterFunc(waitTimeout, func() { _ = command.Process.Kill() })
	defer killTimer.Stop()
	if err := command.Wait(); err != nil {
		return fmt.Errorf("%s: %w", p.arguments[0], err)
	}
	return nil
}

func (p *process) run(ctx context.Context) error {
	if err := p.start(ctx); err != nil {
		return err
	}
	return p.wait()
}

// stop sends signal and waits. It does nothing if the process is not running.
func (p *process) stop(signal os.Signal) error {
	if p == nil || p.command == nil {
		return nil
	}
	if err := p.command.Process.Signal(signal); err != nil {
		return err
	}
	return p.wait()
}

// findFreePort stays below the ephemeral range, from which a client connection could take the
// port while its server is stopped.
func findFreePort() int {
	for {
		port := 20000 + rand.IntN(12000)
		if listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1), Port: port}); err == nil {
			_ = listener.Close()
			return port
		}
	}
}

// waitUntil polls isMet for at most waitTimeout.
func waitUntil(ctx context.Context, description string, isMet func() bool) error {
	ctx, cancel := context.WithTimeout(ctx, waitTimeout)
	defer cancel()
	for !isMet() {
		if err := sleep(ctx, pollInterval); err != nil {
			return fmt.Errorf("wait until %s: %w", description, err)
		}
	}
	return nil
}

func sleep(ctx context.Context, duration time.Duration) error {
	select {
	case <-time.After(duration):
		return nil
	case <-ctx.Done():
		return ctx.Err()
	}
}
