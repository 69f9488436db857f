package server

import (
	"log/slog"
	"net/http"
	"strconv"

	"github.com/felixge/httpsnoop"
	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

const requestIDHeader = "X-Request-Id"

type metrics struct {
	handler         http.Handler
	requestDuration *prometheus.HistogramVec
}

func newMetrics(countSockets func() int) *metrics {
	requestDuration := prometheus.NewHistogramVec(prometheus.HistogramOpts{
		Name:    "porchlight_http_request_duration_seconds",
		Help:    "Duration of API requests.",
		Buckets: prometheus.ExponentialBuckets(0.001, 4, 8),
	}, []string{"operation", "status"})
	openSockets := prometheus.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "porchlight_open_sockets",
		Help: "Authenticated sockets on this replica.",
	}, func() float64 { return float64(countSockets()) })

	registry := prometheus.NewRegistry()
	registry.MustRegister(
		requestDuration,
		openSockets,
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
	)
	return &metrics{handler: promhttp.HandlerFor(registry, promhttp.HandlerOpts{}), requestDuration: requestDuration}
}

// observer gives each request an ID, a log line and a duration sample.
type observer struct {
	logger  *slog.Logger
	metrics *metrics
}

// wrapHandler logs the operation ID in place of the URL, whose query can hold a street address.
func (o *observer) wrapHandler(operationID string, handler http.HandlerFunc) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		requestID := uuid.NewString()
		w.Header().Set(requestIDHeader, requestID)

		result := httpsnoop.CaptureMetrics(handler, w, r)

		o.metrics.requestDuration.WithLabelValues(operationID, strconv.Itoa(result.Code)).Observe(result.Duration.Seconds())
		o.logger.LogAttrs(r.Context(), slog.LevelInfo, "request",
			slog.String("requestId", requestID),
			slog.String("operation", operationID),
			slog.Int("status", result.Code),
			slog.Int64("durationMicroseconds", result.Duration.Microseconds()),
		)
	})
}
