package server

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"golang.org/x/sync/errgroup"
)

const (
	readHeaderTimeout = 5 * time.Second
	readTimeout       = 10 * time.Second
	writeTimeout      = 5 * time.Minute
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 15 * time.Second
	maxHeaderBytes    = 16 << 10
)

// Run serves the API and the metrics and works jobs until ctx ends, then finishes what is in progress.
func (s *Server) Run(ctx context.Context) error {
	apiListener, err := net.Listen("tcp", s.options.Config.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	s.options.Logger.Info("server started", "listenAddress", apiListener.Addr().String())

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return s.ServeAPI(ctx, apiListener) })
	group.Go(func() error { return s.serveMetrics(ctx) })
	group.Go(func() error { return s.workJobs(ctx) })
	return group.Wait()
}

// ServeAPI serves the API and its sockets on the listener until ctx ends.
func (s *Server) ServeAPI(ctx context.Context, listener net.Listener) error {
	ctx, stopHub := context.WithCancel(ctx)
	defer stopHub()
	hubStopped, err := s.hub.Start(ctx)
	if err != nil && ctx.Err() != nil {
		// A shutdown during start-up is not a failure.
		return listener.Close()
	}
	if err != nil {
		return errors.Join(err, listener.Close())
	}
	err = s.serveHTTP(ctx, listener, s.Handler)
	stopHub()
	<-hubStopped
	return err
}

func (s *Server) serveMetrics(ctx context.Context) error {
	if s.options.Config.MetricsAddress == "" {
		return nil
	}
	listener, err := net.Listen("tcp", s.options.Config.MetricsAddress)
	if err != nil {
		return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	return s.serveHTTP(ctx, listener, s.metrics.handler)
}

func (s *Server) serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	httpServer := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(s.options.Logger.Handler(), slog.LevelError),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- httpServer.Serve(listener) }()

	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
		return stopGracefully(ctx, httpServer.Shutdown)
	}
}

func (s *Server) workJobs(ctx context.Context) error {
	pool, err := s.options.Store.OpenQueuePool(ctx)
	if err != nil {
		return fmt.Errorf("create the job queue's connection pool: %w", err)
	}
	defer pool.Close()
	client, err := river.NewClient(riverpgxv5.New(pool), s.Jobs.BuildConfig(s.options.Logger))
	if err != nil {
		return fmt.Errorf("create the job client: %w", err)
	}
	// River cancels running jobs when this context ends, whereas Stop lets them finish.
	if err := client.Start(context.WithoutCancel(ctx)); err != nil {
		return fmt.Errorf("start the job client: %w", err)
	}
	<-ctx.Done()
	return stopGracefully(ctx, client.Stop)
}

func stopGracefully(ctx context.Context, stop func(context.Context) error) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	err := stop(ctx)
	if errors.Is(err, context.DeadlineExceeded) {
		return fmt.Errorf("work was still in progress %s after the shutdown began", shutdownTimeout)
	}
	return err
}
