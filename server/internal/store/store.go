// Package store connects to PostgreSQL and runs transactions.
package store

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"porchlight/internal/clock"
	"porchlight/internal/db"
)

const (
	connectTimeout      = 5 * time.Second
	maxQueueConnections = 2
)

// Store runs each query on a pooled connection. It carries the clock because queries take the
// current time as a parameter.
type Store struct {
	*db.Queries
	clock.Clock
	Pool  *pgxpool.Pool
	queue *river.Client[pgx.Tx]
}

// Open connects to the database at databaseURL and verifies that it answers.
func Open(ctx context.Context, databaseURL string, timeSource clock.Clock) (*Store, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	poolConfig.ConnConfig.ConnectTimeout = connectTimeout
	poolConfig.AfterConnect = configureConnection

	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create the connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	queue, err := river.NewClient(riverpgxv5.New(pool), &river.Config{})
	if err != nil {
		pool.Close()
		return nil, fmt.Errorf("create the job queue client: %w", err)
	}
	return &Store{Queries: db.New(pool), Clock: timeSource, Pool: pool, queue: queue}, nil
}

// OpenQueuePool returns a separate pool for fetching and completing jobs. The caller closes it.
func (s *Store) OpenQueuePool(ctx context.Context) (*pgxpool.Pool, error) {
	poolConfig := s.Pool.Config()
	poolConfig.MinConns, poolConfig.MaxConns = 0, maxQueueConnections
	poolConfig.AfterConnect = configureQueueConnection
	return pgxpool.NewWithConfig(ctx, poolConfig)
}

// Close closes the pool's connections.
func (s *Store) Close() {
	s.Pool.Close()
}
