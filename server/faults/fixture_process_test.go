//go:build faults

package faults_test

import (
	"fmt"
	"net"
	"os"
	"os/exec"
	"regexp"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

const (
	// waitTimeout is reached only by a failing test, so it allows for a heavily loaded machine.
	waitTimeout  = 90 * time.Second
	pollInterval = 50 * time.Millisecond

	// These ports are below the ephemeral range, so the kernel assigns none while its server is down.
	firstPort       = 20_000
	portCount       = 12_000
	portsPerProcess = 500
)

var (
	reservedPortCount atomic.Int32
	numberPattern     = regexp.MustCompile(`\d+`)
)

// reservePort returns a free loopback port that no other test of this process receives.
func reservePort() int {
	for {
		port := firstPort + (os.Getpid()*portsPerProcess+int(reservedPortCount.Add(1)))%portCount
		if !isListening(formatAddress(port)) {
			return port
		}
	}
}

func formatAddress(port int) string {
	return fmt.Sprintf("127.0.0.1:%d", port)
}

func isListening(address string) bool {
	connection, err := net.Dial("tcp", address)
	return err == nil && connection.Close() == nil
}

// startUnresponsiveServer completes TCP handshakes on the address and never sends a byte.
func startUnresponsiveServer(t *testing.T, address string) net.Listener {
	t.Helper()
	listener, err := net.Listen("tcp", address)
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	return listener
}

// waitUntil polls on the test's goroutine, so isSatisfied may fail the test.
func waitUntil(t *testing.T, description string, isSatisfied func() bool) {
	t.Helper()
	deadline := time.Now().Add(waitTimeout)
	for !isSatisfied() {
		require.True(t, time.Now().Before(deadline), "timed out after %s waiting until %s", waitTimeout, description)
		time.Sleep(pollInterval)
	}
}

// startCommand returns a function that signals the process and waits for its exit.
func startCommand(t *testing.T, command *exec.Cmd, output *logBuffer) (stop func(os.Signal)) {
	t.Helper()
	command.Stdout, command.Stderr = output, output
	require.NoError(t, command.Start())
	waitForExit := sync.OnceValue(command.Wait)
	return func(signal os.Signal) {
		_ = command.Process.Signal(signal) // It fails only if the process has exited.
		_ = waitForExit()
	}
}

// logBuffer collects the output of a child process.
type logBuffer struct {
	mutex sync.Mutex
	text  strings.Builder
}

// newLogBuffer returns a buffer that is printed if the test fails, without lines that differ only in numbers.
func newLogBuffer(t *testing.T, processName string) *logBuffer {
	buffer := &logBuffer{}
	t.Cleanup(func() {
		if t.Failed() {
			lines := lo.UniqBy(strings.Split(buffer.String(), "\n"), func(line string) string { return numberPattern.ReplaceAllString(line, "") })
			t.Logf("output of %s:\n%s", processName, strings.Join(lines, "\n"))
		}
	})
	return buffer
}

func (b *logBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.Write(data)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.String()
}
