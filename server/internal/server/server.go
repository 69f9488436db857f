// Package server wires the features into one HTTP service with its background jobs.
package server

import (
	"log/slog"
	"net/http"

	"github.com/google/uuid"

	"porchlight/internal/config"
	"porchlight/internal/jobs"
	"porchlight/internal/mail"
	"porchlight/internal/ratelimit"
	"porchlight/internal/store"
)

// Options holds what an entry point supplies to the server.
type Options struct {
	Config config.Config
	Store  *store.Store
	Mailer mail.Mailer
	Logger *slog.Logger
}

// Server is one replica.
type Server struct {
	// Handler serves the API. An entry point may wrap it before calling Run.
	Handler http.Handler
	Jobs    *jobs.Registry

	options Options
	metrics *metrics
}

// New builds a server that is ready to Run.
func New(options Options) (*Server, error) {
	clientAddresses, err := newClientAddressStrategy(options.Config.TrustedProxies)
	if err != nil {
		return nil, err
	}
	handlers, err := newFeatures(options)
	if err != nil {
		return nil, err
	}
	serverMetrics := newMetrics()
	routes := &router{
		ServeMux: http.NewServeMux(),
		observer: &observer{logger: options.Logger, metrics: serverMetrics},
		guard: &guard{
			authenticate:    handlers.Authenticate,
			clientAddresses: clientAddresses,
			signInLimiter:   ratelimit.New[string](options.Config.SignInCallsPerMinute),
			writeLimiter:    ratelimit.New[uuid.UUID](options.Config.WritesPerMinute),
		},
	}
	routes.mountOperations(handlers)
	return &Server{Handler: routes, Jobs: handlers.collectJobs(), options: options, metrics: serverMetrics}, nil
}
