package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"os/user"
	"path/filepath"
	"strconv"
	"syscall"

	"github.com/jackc/pgx/v5"

	"evenkeep/server/dev/deployment"
)

const (
	postgresFastShutdown = syscall.SIGINT
	// postgresCrash skips the checkpoint, so the next start recovers from the write-ahead log.
	postgresCrash = syscall.SIGQUIT
)

// postgresCluster is a private PostgreSQL server.
type postgresCluster struct {
	server          *deployment.Process
	binaryDirectory string
	port            int
}

func createPostgresCluster(ctx context.Context, directory string) (*postgresCluster, error) {
	binaryDirectory, err := findPostgresBinaries()
	if err != nil {
		return nil, err
	}
	dataDirectory := filepath.Join(directory, "postgres")
	credential, err := createDataDirectory(dataDirectory)
	if err != nil {
		return nil, fmt.Errorf("create PostgreSQL data directory: %w", err)
	}

	cluster := &postgresCluster{binaryDirectory: binaryDirectory, port: deployment.FindFreePort()}
	cluster.server = &deployment.Process{
		Arguments: []string{
			filepath.Join(binaryDirectory, "postgres"), "-D", dataDirectory,
			"-h", "127.0.0.1", "-p", strconv.Itoa(cluster.port), "-c", "unix_socket_directories=",
		},
		Credential: credential,
		LogPath:    filepath.Join(directory, "postgres.log"),
	}
	return cluster, cluster.runTool(ctx, "initdb", "-D", dataDirectory, "-U", "postgres", "-A", "trust", "-E", "UTF8", "--no-sync")
}

// findPostgresBinaries also looks where Debian installs them, which is not on PATH.
func findPostgresBinaries() (string, error) {
	if path, err := exec.LookPath("initdb"); err == nil {
		path, err = filepath.EvalSymlinks(path)
		return filepath.Dir(path), err
	}
	directories, _ := filepath.Glob("/usr/lib/postgresql/*/bin")
	if len(directories) == 0 {
		return "", errors.New("initdb is not on PATH; install the PostgreSQL server")
	}
	return directories[len(directories)-1], nil
}

// createDataDirectory returns the credential of its owner, or nil for the current user.
// PostgreSQL refuses to run as root.
func createDataDirectory(path string) (*syscall.Credential, error) {
	if err := os.Mkdir(path, 0o700); err != nil || os.Geteuid() != 0 {
		return nil, err
	}
	owner, err := user.Lookup("postgres")
	if err != nil {
		return nil, err
	}
	userID, userErr := strconv.Atoi(owner.Uid)
	groupID, groupErr := strconv.Atoi(owner.Gid)
	err = errors.Join(userErr, groupErr, os.Chmod(filepath.Dir(path), 0o711), os.Chown(path, userID, groupID))
	return &syscall.Credential{Uid: uint32(userID), Gid: uint32(groupID)}, err
}

// getURL connects as the role that has the database's name. Only postgres is a superuser.
func (c *postgresCluster) getURL(databaseName string) string {
	return fmt.Sprintf("postgres://%s@127.0.0.1:%d/%[1]s?sslmode=disable", databaseName, c.port)
}

// start returns once the server accepts connections.
func (c *postgresCluster) start(ctx context.Context) error {
	if err := c.server.Start(ctx); err != nil {
		return err
	}
	return deployment.WaitUntil(ctx, "PostgreSQL accepts connections", func() bool {
		connection, err := pgx.Connect(ctx, c.getURL("postgres"))
		return err == nil && connection.Close(ctx) == nil
	})
}

// createDatabase also creates its owner, a role of the same name.
func (c *postgresCluster) createDatabase(ctx context.Context, name string) error {
	return c.runTool(ctx, "psql", "--no-psqlrc", "--dbname", c.getURL("postgres"),
		"--command", "CREATE ROLE "+name+" LOGIN", "--command", "CREATE DATABASE "+name+" OWNER "+name)
}

// copyDatabase uses the commands that docs/deployment.md gives for a backup and its restore.
func (c *postgresCluster) copyDatabase(ctx context.Context, sourceName, targetName string) error {
	dumpPath := filepath.Join(filepath.Dir(c.server.LogPath), "postgres", "evenkeep.dump")
	if err := c.runTool(ctx, "pg_dump", "--format=custom", "--file", dumpPath, c.getURL(sourceName)); err != nil {
		return err
	}
	if err := c.createDatabase(ctx, targetName); err != nil {
		return err
	}
	return c.runTool(ctx, "pg_restore", "--no-owner", "--exit-on-error", "--dbname", c.getURL(targetName), dumpPath)
}

func (c *postgresCluster) runTool(ctx context.Context, name string, arguments ...string) error {
	tool := deployment.Process{
		Arguments:  append([]string{filepath.Join(c.binaryDirectory, name)}, arguments...),
		Credential: c.server.Credential,
		LogPath:    c.server.LogPath,
	}
	return tool.Run(ctx)
}
