// Package serverprocess runs the production binary as a child process on loopback.
package serverprocess

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
	"time"

	"github.com/samber/lo"
)

const (
	startTimeout = time.Minute
	pollInterval = 20 * time.Millisecond
)

// Options describes a server. Starting the same Options again restarts it at the same addresses.
type Options struct {
	BinaryPath string
	// Variables is the server's whole environment, including those of AssignAddresses.
	Variables map[string]string
	// LogPath is the file to which the server's log is appended.
	LogPath string
}

// Process is a running `threefold serve`.
type Process struct {
	ID           int
	HTTPOrigin   string
	SocketOrigin string
	command      *exec.Cmd
	exited       chan struct{}
}

// BuildBinary compiles cmd/threefold into outputDirectory. The working directory must be in the module.
func BuildBinary(ctx context.Context, outputDirectory string) (binaryPath string, err error) {
	binaryPath = filepath.Join(outputDirectory, "threefold")
	output, err := exec.CommandContext(ctx, "go", "build", "-o", binaryPath, "threefold/server/cmd/threefold").CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("build cmd/threefold: %w\n%s", err, output)
	}
	return binaryPath, nil
}

// AssignAddresses sets HTTP_ADDRESS and SOCKET_ADDRESS in variables to free loopback ports.
func AssignAddresses(variables map[string]string) error {
	for _, name := range []string{"HTTP_ADDRESS", "SOCKET_ADDRESS"} {
		listener, err := net.Listen("tcp", "127.0.0.1:0")
		if err != nil {
			return fmt.Errorf("find a free port for %s: %w", name, err)
		}
		defer listener.Close()
		variables[name] = listener.Addr().String()
	}
	return nil
}

// BuildCommand returns a subcommand of the binary, such as "announce", with the server's environment.
func (o Options) BuildCommand(ctx context.Context, arguments ...string) *exec.Cmd {
	command := exec.CommandContext(ctx, o.BinaryPath, arguments...)
	command.Env = lo.MapToSlice(o.Variables, func(name, value string) string { return name + "=" + value })
	return command
}

// Start returns once the server answers its health check. The process is killed when ctx ends.
func Start(ctx context.Context, options Options) (*Process, error) {
	logFile, err := os.OpenFile(options.LogPath, os.O_CREATE|os.O_WRONLY|os.O_APPEND, 0o600)
	if err != nil {
		return nil, err
	}
	defer logFile.Close()

	command := options.BuildCommand(ctx, "serve")
	command.Stderr = logFile
	if err := command.Start(); err != nil {
		return nil, err
	}
	process := &Process{
		ID:           command.Process.Pid,
		HTTPOrigin:   "http://" + options.Variables["HTTP_ADDRESS"],
		SocketOrigin: "ws://" + options.Variables["SOCKET_ADDRESS"],
		command:      command,
		exited:       make(chan struct{}),
	}
	go func() {
		defer close(process.exited)
		_ = command.Wait()
	}()
	if err := process.waitUntilHealthy(); err != nil {
		process.Kill()
		return nil, fmt.Errorf("start server with logPath=%s: %w", options.LogPath, err)
	}
	return process, nil
}

// Stop shuts the server down gracefully and waits for it to exit.
func (p *Process) Stop() {
	_ = p.command.Process.Signal(syscall.SIGTERM)
	<-p.exited
}

// Kill ends the server at once, as a crash does.
func (p *Process) Kill() {
	_ = p.command.Process.Kill()
	<-p.exited
}

func (p *Process) waitUntilHealthy() error {
	deadline := time.After(startTimeout)
	for !p.isHealthy() {
		select {
		case <-p.exited:
			return errors.New("the process exited")
		case <-deadline:
			return fmt.Errorf("GET /healthz did not succeed within %s", startTimeout)
		case <-time.After(pollInterval):
		}
	}
	return nil
}

func (p *Process) isHealthy() bool {
	response, err := (&http.Client{Timeout: time.Second}).Get(p.HTTPOrigin + "/healthz")
	if err != nil {
		return false
	}
	defer response.Body.Close()
	return response.StatusCode == http.StatusOK
}
