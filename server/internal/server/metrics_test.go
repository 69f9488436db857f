package server_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/dev/process"
	"porchlight/internal/api"
	"porchlight/internal/server"
	"porchlight/internal/servertest"
)

func TestMetricsAreServedOnMetricsAddress(t *testing.T) {
	t.Parallel()
	var options server.Options
	servertest.Start(t, func(defaults *server.Options) { options = *defaults })
	options.Config.ListenAddress, options.Config.MetricsAddress = "127.0.0.1:0", lo.Must(process.FindFreeAddress())
	replica := lo.Must(server.New(options))
	runError := lo.Async(func() error { return replica.Run(t.Context()) })
	t.Cleanup(func() { assert.NoError(t, <-runError) })

	replica.Handler.ServeHTTP(httptest.NewRecorder(), httptest.NewRequest(http.MethodGet, "/healthz", nil))

	require.EventuallyWithT(t, func(collector *assert.CollectT) {
		response, err := http.Get("http://" + options.Config.MetricsAddress + "/metrics")
		require.NoError(collector, err)
		defer response.Body.Close()
		const expectedSample = `porchlight_http_request_duration_seconds_count{operation="getLiveness",status="200"} 1`
		assert.Contains(collector, string(lo.Must(io.ReadAll(response.Body))), expectedSample)
	}, 30*time.Second, 10*time.Millisecond)
}

func TestAPIListenerServesNoMetrics(t *testing.T) {
	t.Parallel()

	servertest.Start(t).CreateAdmin("Admin").Get("/metrics").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}
