// Package process runs the production binary as a child process, for benchmarks and fault tests.
package process

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
	"time"
)

const (
	readyTimeout      = time.Minute
	readyPollInterval = 5 * time.Millisecond
)

// Build compiles the production binary into outputDirectory and returns its path.
// The working directory must be inside the Go module.
func Build(ctx context.Context, outputDirectory string) (string, error) {
	binaryPath := filepath.Join(outputDirectory, "porchlight")
	output, err := exec.CommandContext(ctx, "go", "build", "-o", binaryPath, "porchlight/cmd/porchlight").CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("build the server: %w\n%s", err, output)
	}
	return binaryPath, nil
}

// Server is a running "porchlight serve".
type Server struct {
	// URL is the base URL of the API, without a trailing slash.
	URL string
	PID int

	process *os.Process
	exited  chan struct{}
	// exitError is valid once exited is closed.
	exitError error
}

// Start runs the binary and returns once it is ready. The variables in environment override the
// inherited ones. The server's log is written to logOutput, or discarded if that is nil.
func Start(ctx context.Context, binaryPath string, environment Environment, logOutput io.Writer) (*Server, error) {
	command := exec.Command(binaryPath, "serve")
	command.Env = os.Environ()
	for name, value := range environment {
		command.Env = append(command.Env, name+"="+value)
	}
	command.Stdout, command.Stderr = logOutput, logOutput
	if err := command.Start(); err != nil {
		return nil, fmt.Errorf("start the server: %w", err)
	}

	server := &Server{
		URL:     "http://" + environment["LISTEN_ADDRESS"],
		PID:     command.Process.Pid,
		process: command.Process,
		exited:  make(chan struct{}),
	}
	go func() {
		server.exitError = command.Wait()
		close(server.exited)
	}()
	if err := server.WaitUntilReady(ctx); err != nil {
		server.Kill()
		return nil, err
	}
	return server, nil
}

// WaitUntilReady polls the readiness endpoint. It fails if the process exits first.
func (s *Server) WaitUntilReady(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, readyTimeout)
	defer cancel()
	for !s.isReady(ctx) {
		select {
		case <-s.exited:
			return errors.Join(errors.New("the server exited before it was ready"), s.exitError)
		case <-ctx.Done():
			return fmt.Errorf("wait for %s/readyz: %w", s.URL, ctx.Err())
		case <-time.After(readyPollInterval):
		}
	}
	return nil
}

func (s *Server) isReady(ctx context.Context) bool {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, s.URL+"/readyz", nil)
	if err != nil {
		return false
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return false
	}
	response.Body.Close()
	return response.StatusCode == http.StatusOK
}

// Stop sends SIGTERM and waits. It returns an error unless the exit status is zero.
func (s *Server) Stop() error {
	s.signalAndWait(syscall.SIGTERM)
	return s.exitError
}

// Kill sends SIGKILL and waits. It does nothing to a server that has exited.
func (s *Server) Kill() {
	s.signalAndWait(os.Kill)
}

func (s *Server) signalAndWait(signal os.Signal) {
	// Signalling a child fails only if it has exited.
	_ = s.process.Signal(signal)
	<-s.exited
}
