//go:build faults

package faults_test

import (
	"fmt"
	"os"
	"os/exec"
	"strings"
	"testing"

	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight/dev/process"
)

const (
	s3Bucket    = "media"
	s3Region    = "us-east-1"
	s3AccessKey = "scratch-access-key"
	s3SecretKey = "scratch-secret-key"
)

// s3Server is a scratch SeaweedFS with one bucket.
type s3Server struct {
	stop func(os.Signal)

	t             *testing.T
	endpoint      string
	dataDirectory string
	args          []string
	client        *s3.Client
	log           *logBuffer
}

func startS3Server(t *testing.T) *s3Server {
	t.Helper()
	_, err := exec.LookPath("weed")
	require.NoError(t, err, "the S3 tests need SeaweedFS's weed on PATH")

	port := reservePort()
	server := &s3Server{t: t, endpoint: "http://" + formatAddress(port), dataDirectory: t.TempDir(), log: newLogBuffer(t, "weed")}
	server.args = []string{
		"-logtostderr", "server", "-dir=" + server.dataDirectory,
		"-ip=127.0.0.1", "-ip.bind=127.0.0.1", "-master.telemetry=false", "-master.peers=none",
		"-master.volumeSizeLimitMB=16", "-volume.max=32", "-volume.minFreeSpace=0",
		"-filer.localSocket=filer.sock", "-s3.localSocket=s3.sock",
		"-s3", "-s3.port.iceberg=0",
	}
	for service, httpPort := range map[string]int{"master": reservePort(), "volume": reservePort(), "filer": reservePort(), "s3": port} {
		grpcPort := reservePort()
		server.args = append(server.args, fmt.Sprintf("-%s.port=%d", service, httpPort), fmt.Sprintf("-%s.port.grpc=%d", service, grpcPort))
		// SeaweedFS has no flag for the path of this socket.
		t.Cleanup(func() { os.Remove(fmt.Sprintf("/tmp/seaweedfs-%s-grpc-%d.sock", service, grpcPort)) })
	}
	server.client = s3.New(s3.Options{
		BaseEndpoint:     &server.endpoint,
		Credentials:      credentials.NewStaticCredentialsProvider(s3AccessKey, s3SecretKey, ""),
		Region:           s3Region,
		RetryMaxAttempts: 1,
		UsePathStyle:     true,
	})
	server.start()
	return server
}

// start returns once the bucket accepts writes. It may follow stop.
func (s *s3Server) start() {
	s.t.Helper()
	command := exec.Command("weed", s.args...)
	command.Dir = s.dataDirectory
	command.Env = []string{"HOME=" + s.dataDirectory, "AWS_ACCESS_KEY_ID=" + s3AccessKey, "AWS_SECRET_ACCESS_KEY=" + s3SecretKey}
	stop := startCommand(s.t, command, s.log)
	s.t.Cleanup(func() { stop(os.Kill) })
	s.stop = stop

	// SeaweedFS creates a bucket on its first write.
	waitUntil(s.t, "the S3 bucket accepts writes", func() bool {
		_, err := s.client.PutObject(s.t.Context(), &s3.PutObjectInput{Bucket: new(s3Bucket), Key: new("probe"), Body: strings.NewReader("probe")})
		return err == nil
	})
}

// buildEnvironment also overrides the developer's AWS settings, so that no request leaves loopback.
func (s *s3Server) buildEnvironment() process.Environment {
	return process.Environment{
		"BLOB_STORE_URL":        fmt.Sprintf("s3://%s?endpoint=%s&use_path_style=true&region=%s", s3Bucket, s.endpoint, s3Region),
		"AWS_ACCESS_KEY_ID":     s3AccessKey,
		"AWS_SECRET_ACCESS_KEY": s3SecretKey,

		"AWS_CONFIG_FILE":                     os.DevNull,
		"AWS_EC2_METADATA_DISABLED":           "true",
		"AWS_IGNORE_CONFIGURED_ENDPOINT_URLS": "true",
		"AWS_PROFILE":                         "",
		"AWS_SESSION_TOKEN":                   "",
		"AWS_SHARED_CREDENTIALS_FILE":         os.DevNull,
	}
}

func (s *s3Server) getObjectSize(name string) int {
	s.t.Helper()
	object, err := s.client.HeadObject(s.t.Context(), &s3.HeadObjectInput{Bucket: new(s3Bucket), Key: &name})
	require.NoError(s.t, err)
	return int(*object.ContentLength)
}

func (s *s3Server) countPhotoObjects() int {
	s.t.Helper()
	page, err := s.client.ListObjectsV2(s.t.Context(), &s3.ListObjectsV2Input{Bucket: new(s3Bucket)})
	require.NoError(s.t, err)
	return lo.CountBy(page.Contents, func(object types.Object) bool { return strings.HasSuffix(*object.Key, ".jpg") })
}
