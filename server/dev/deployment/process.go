package deployment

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
	// WaitTimeout bounds every wait for a process, a condition or an event.
	WaitTimeout  = 45 * time.Second
	pollInterval = 25 * time.Millisecond
)

// Process is a child process that can be stopped and started again.
type Process struct {
	Arguments []string
	// environment replaces the parent's, so that no child reads the developer's settings.
	environment []string
	Credential  *syscall.Credential
	LogPath     string

	command *exec.Cmd
}

// Start appends the output of the process to LogPath.
func (p *Process) Start(ctx context.Context) error {
	logFile, err := os.OpenFile(p.LogPath, os.O_CREATE|os.O_WRONLY|os.O_APPEND, 0o600)
	if err != nil {
		return err
	}
	defer logFile.Close()

	// Only Stop ends the process, because PostgreSQL needs a signal that it can handle.
	command := exec.CommandContext(context.WithoutCancel(ctx), p.Arguments[0], p.Arguments[1:]...)
	command.Env = append([]string{"LC_ALL=C"}, p.environment...)
	command.Dir = os.TempDir()
	command.Stdout, command.Stderr = logFile, logFile
	command.SysProcAttr = &syscall.SysProcAttr{Credential: p.Credential}
	if err := command.Start(); err != nil {
		return fmt.Errorf("start %s: %w", p.Arguments[0], err)
	}
	p.command = command
	return nil
}

// Wait returns an error unless the process exits with status 0 within WaitTimeout.
func (p *Process) Wait() error {
	command := p.command
	p.command = nil
	killTimer := time.AfterFunc(WaitTimeout, func() { _ = command.Process.Kill() })
	defer killTimer.Stop()
	if err := command.Wait(); err != nil {
		return fmt.Errorf("%s: %w", p.Arguments[0], err)
	}
	return nil
}

// PID returns the id of the running process.
func (p *Process) PID() int {
	return p.command.Process.Pid
}

// Run is Start followed by Wait.
func (p *Process) Run(ctx context.Context) error {
	if err := p.Start(ctx); err != nil {
		return err
	}
	return p.Wait()
}

// Stop sends signal and waits. It does nothing if the process is not running.
func (p *Process) Stop(signal os.Signal) error {
	if p == nil || p.command == nil {
		return nil
	}
	if err := p.command.Process.Signal(signal); err != nil {
		return err
	}
	return p.Wait()
}

// FindFreePort stays below the ephemeral range, from which a client connection could take the
// port while its server is stopped.
func FindFreePort() int {
	for {
		port := 20000 + rand.IntN(12000)
		if listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1), Port: port}); err == nil {
			_ = listener.Close()
			return port
		}
	}
}

// WaitUntil polls isMet for at most WaitTimeout.
func WaitUntil(ctx context.Context, description string, isMet func() bool) error {
	ctx, cancel := context.WithTimeout(ctx, WaitTimeout)
	defer cancel()
	for !isMet() {
		if err := Sleep(ctx, pollInterval); err != nil {
			return fmt.Errorf("wait until %s: %w", description, err)
		}
	}
	return nil
}

// Sleep returns early, with an error, if ctx ends.
func Sleep(ctx context.Context, duration time.Duration) error {
	select {
	case <-time.After(duration):
		return nil
	case <-ctx.Done():
		return ctx.Err()
	}
}
