// Package deployment runs the production binary and the services that it needs on loopback, for
// the fault run and the benchmarks. The caller provides PostgreSQL.
package deployment

import (
	"context"
	"crypto/rand"
	"fmt"
	"net/http"
	"os/exec"
	"path/filepath"
	"strconv"
	"syscall"

	"evenkeep/server/dev/localserver"
)

// Deployment is the production binary with its Redis, mail, storage and push servers.
type Deployment struct {
	directory string
	JWTSecret string
	Redis     *Process
	redisPort int
	SMTP      *localserver.SMTPServer
	S3        *localserver.S3Server
	Gateway   *localserver.GorushServer
	Instances []*Instance
}

// Instance is one process of the production binary.
type Instance struct {
	Process
	Address string
}

// Start builds the binary into directory, which also receives the logs, and starts the services.
func Start(ctx context.Context, directory string) (*Deployment, error) {
	d := &Deployment{directory: directory}
	if err := d.startServices(ctx); err != nil {
		return nil, err
	}
	return d, nil
}

func (d *Deployment) startServices(ctx context.Context) (err error) {
	build := exec.CommandContext(ctx, "go", "build", "-o", d.directory, "evenkeep/server/cmd/server")
	if output, err := build.CombinedOutput(); err != nil {
		return fmt.Errorf("go build: %w\n%s", err, output)
	}

	d.JWTSecret = rand.Text() + rand.Text()
	d.Gateway = localserver.StartGorushServer()
	if d.SMTP, err = localserver.StartSMTPServer(); err != nil {
		return err
	}
	if d.S3, err = localserver.StartS3Server(); err != nil {
		return err
	}
	d.redisPort = FindFreePort()
	d.Redis = &Process{
		Arguments: []string{"redis-server", "--bind", "127.0.0.1", "--port", strconv.Itoa(d.redisPort), "--dir", d.directory, "--save", ""},
		LogPath:   filepath.Join(d.directory, "redis.log"),
	}
	return d.Redis.Start(ctx)
}

// Stop ends the child processes. The local servers end with this process.
func (d *Deployment) Stop() {
	for _, server := range d.Instances {
		_ = server.Stop(syscall.SIGKILL)
	}
	_ = d.Redis.Stop(syscall.SIGKILL)
}

// AddInstance returns an instance that is not yet started. Each of overrides is a NAME=value
// that adds or replaces a setting.
func (d *Deployment) AddInstance(databaseURL string, overrides ...string) *Instance {
	port, smtp, s3 := FindFreePort(), d.SMTP.Config(), d.S3.Config()
	server := &Instance{Address: fmt.Sprintf("127.0.0.1:%d", port), Process: Process{
		Arguments: []string{filepath.Join(d.directory, "server")},
		LogPath:   filepath.Join(d.directory, fmt.Sprintf("server-%d.log", len(d.Instances))),
		environment: []string{
			"LISTEN_HOST=127.0.0.1",
			"PORT=" + strconv.Itoa(port),
			"DATABASE_URL=" + databaseURL,
			"REDIS_URL=redis://127.0.0.1:" + strconv.Itoa(d.redisPort),
			"JWT_SECRET=" + d.JWTSecret,
			"BCRYPT_COST=4",
			// Every client has the same address.
			"RATE_LIMIT_PER_ADDRESS=1000000",
			"GORUSH_URL=" + d.Gateway.URL,
			"IOS_BUNDLE_ID=app.evenkeep",
			"SMTP_HOST=" + smtp.Host,
			"SMTP_PORT=" + strconv.Itoa(smtp.Port),
			"SMTP_SECURITY=" + smtp.Security,
			"MAIL_FROM=" + smtp.From,
			"S3_ENDPOINT=" + s3.Endpoint,
			"S3_BUCKET=" + s3.Bucket,
			"S3_ACCESS_KEY_ID=" + s3.AccessKeyID,
			"S3_SECRET_ACCESS_KEY=" + s3.SecretAccessKey,
		},
	}}
	server.environment = append(server.environment, overrides...)
	d.Instances = append(d.Instances, server)
	return server
}

// StartInstances starts all of servers before it waits for any to be ready.
func StartInstances(ctx context.Context, servers ...*Instance) error {
	for _, server := range servers {
		if err := server.Start(ctx); err != nil {
			return err
		}
	}
	for _, server := range servers {
		if err := WaitUntil(ctx, server.Address+" is ready", func() bool { return server.IsReady(ctx) }); err != nil {
			return err
		}
	}
	return nil
}

// IsReady reports whether the instance answers /readyz.
func (i *Instance) IsReady(ctx context.Context) bool {
	_, err := Client{}.SendOnce(ctx, i, http.MethodGet, "/readyz", nil)
	return err == nil
}
