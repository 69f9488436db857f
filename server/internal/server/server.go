// Package server wires the features into one HTTP service with its background jobs.
package server

import (
	"log/slog"
	"net/http"

	"github.com/google/uuid"

	"porchlight/internal/chat"
	"porchlight/internal/config"
	"porchlight/internal/gazetteer"
	"porchlight/internal/jobs"
	"porchlight/internal/mail"
	"porchlight/internal/notification"
	"porchlight/internal/ratelimit"
	"porchlight/internal/realtime"
	"porchlight/internal/store"
)

// Options holds what an entry point supplies to the server.
type Options struct {
	Config config.Config
	Store  *store.Store
	Mailer mail.Mailer
	Push   notification.PushGateway
	Logger *slog.Logger
}

// Server is one replica.
type Server struct {
	// Handler serves the API. An entry point may wrap it before calling Run.
	Handler http.Handler
	Jobs    *jobs.Registry

	options Options
	metrics *metrics
	hub     *realtime.Hub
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
	gazetteer.LoadDataset()
	writeLimiter := ratelimit.New[uuid.UUID](options.Config.WritesPerMinute)
	hub := &realtime.Hub{
		Store:        options.Store,
		Logger:       options.Logger,
		WriteLimiter: writeLimiter,
		Authenticate: handlers.Authenticate,
		SendMessage:  handlers.SendMessage,
		LoadMessage:  chat.LoadMessage,
	}
	serverMetrics := newMetrics(hub.CountSockets)
	routes := &router{
		ServeMux:       http.NewServeMux(),
		observer:       &observer{logger: options.Logger, metrics: serverMetrics},
		requestTimeout: options.Config.RequestTimeout,
		guard: &guard{
			authenticate:          handlers.Authenticate,
			authenticationTimeout: options.Config.RequestTimeout,
			clientAddresses:       clientAddresses,
			signInLimiter:         ratelimit.New[string](options.Config.SignInCallsPerMinute),
			writeLimiter:          writeLimiter,
		},
	}
	routes.mountOperations(handlers)
	routes.Handle("GET /socket", routes.observer.wrapHandler("openSocket", hub.ServeHTTP))
	return &Server{Handler: routes, Jobs: handlers.collectJobs(), options: options, metrics: serverMetrics, hub: hub}, nil
}
