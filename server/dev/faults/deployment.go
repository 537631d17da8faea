package main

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

const databaseName = "evenkeep"

// deployment is the production binary and every service that it needs.
type deployment struct {
	directory string
	jwtSecret string
	postgres  *postgresCluster
	redis     *process
	redisPort int
	smtp      *localserver.SMTPServer
	s3        *localserver.S3Server
	gateway   *localserver.GorushServer
	instances []*instance
}

// instance is one process of the production binary.
type instance struct {
	process
	address string
}

func (d *deployment) startServices(ctx context.Context) (err error) {
	build := exec.CommandContext(ctx, "go", "build", "-o", d.directory, "evenkeep/server/cmd/server")
	if output, err := build.CombinedOutput(); err != nil {
		return fmt.Errorf("go build: %w\n%s", err, output)
	}

	d.jwtSecret = rand.Text() + rand.Text()
	d.gateway = localserver.StartGorushServer()
	if d.smtp, err = localserver.StartSMTPServer(); err != nil {
		return err
	}
	if d.s3, err = localserver.StartS3Server(); err != nil {
		return err
	}
	d.redisPort = findFreePort()
	d.redis = &process{
		arguments: []string{"redis-server", "--bind", "127.0.0.1", "--port", strconv.Itoa(d.redisPort), "--dir", d.directory, "--save", ""},
		logPath:   filepath.Join(d.directory, "redis.log"),
	}
	if err := d.redis.start(ctx); err != nil {
		return err
	}
	if d.postgres, err = createPostgresCluster(ctx, d.directory); err != nil {
		return err
	}
	if err := d.postgres.start(ctx); err != nil {
		return err
	}
	return d.postgres.createDatabase(ctx, databaseName)
}

// stop ends the child processes. The local servers end with this process.
func (d *deployment) stop() {
	for _, server := range d.instances {
		_ = server.stop(syscall.SIGKILL)
	}
	_ = d.redis.stop(syscall.SIGKILL)
	if d.postgres != nil {
		_ = d.postgres.server.stop(postgresCrash)
	}
}

// addInstance returns an instance that is not yet started.
func (d *deployment) addInstance(databaseName string) *instance {
	port, smtp, s3 := findFreePort(), d.smtp.Config(), d.s3.Config()
	server := &instance{address: fmt.Sprintf("127.0.0.1:%d", port), process: process{
		arguments: []string{filepath.Join(d.directory, "server")},
		logPath:   filepath.Join(d.directory, fmt.Sprintf("server-%d.log", len(d.instances))),
		environment: []string{
			"LISTEN_HOST=127.0.0.1",
			"PORT=" + strconv.Itoa(port),
			"DATABASE_URL=" + d.postgres.getURL(databaseName),
			"REDIS_URL=redis://127.0.0.1:" + strconv.Itoa(d.redisPort),
			"JWT_SECRET=" + d.jwtSecret,
			"BCRYPT_COST=4",
			"RATE_LIMIT_PER_ACCOUNT=" + strconv.Itoa(attemptLimit),
			// Every client has the same address.
			"RATE_LIMIT_PER_ADDRESS=1000000",
			"GORUSH_URL=" + d.gateway.URL,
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
	d.instances = append(d.instances, server)
	return server
}

// startInstances starts all of servers before it waits for any to be ready.
func startInstances(ctx context.Context, servers ...*instance) error {
	for _, server := range servers {
		if err := server.start(ctx); err != nil {
			return err
		}
	}
	for _, server := range servers {
		if err := waitUntil(ctx, server.address+" is ready", func() bool { return server.isReady(ctx) }); err != nil {
			return err
		}
	}
	return nil
}

func (i *instance) isReady(ctx context.Context) bool {
	_, err := client{}.sendOnce(ctx, i, http.MethodGet, "/readyz", nil)
	return err == nil
}
