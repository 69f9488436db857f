//go:build faults

// Package faults_test injects faults into production binaries. Each test starts its own PostgreSQL
// cluster, SMTP server and blob store on loopback, and removes them when it ends.
package faults_test

import (
	"context"
	"os"
	"testing"

	"github.com/samber/lo"

	"porchlight/dev/process"
)

var binaryPath string

func TestMain(m *testing.M) {
	outputDirectory := lo.Must(os.MkdirTemp("", "porchlight-binary-"))
	defer os.RemoveAll(outputDirectory)
	binaryPath = lo.Must(process.Build(context.Background(), outputDirectory))
	m.Run()
}
