package store

import (
	"context"
	"errors"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/riverqueue/river"
	"github.com/samber/lo"

	"porchlight/internal/db"
)

const (
	maxAttemptCount      = 3
	deadlockDetectedCode = "40P01"
)

// Tx is a transaction. Its rows, jobs and socket events take effect together or not at all.
type Tx struct {
	*db.Queries
	// Now is the time at which the transaction began.
	Now         time.Time
	transaction pgx.Tx
	queue       *river.Client[pgx.Tx]
}

// Transact runs work in a transaction, and commits it if work returns nil. Inside work, query
// through tx only: a query on the Store waits for a second connection and can exhaust the pool.
//
// Cascades and triggers lock rows outside the lock order, so work runs again if PostgreSQL aborts it
// to end a deadlock. Its effects outside tx must be safe to repeat.
func (s *Store) Transact(ctx context.Context, work func(tx *Tx) error) error {
	for attemptCount := 1; ; attemptCount++ {
		err := pgx.BeginFunc(ctx, s.Pool, func(transaction pgx.Tx) error {
			return work(&Tx{Queries: s.WithTx(transaction), Now: s.Now(), transaction: transaction, queue: s.queue})
		})
		if !isDeadlock(err) || attemptCount == maxAttemptCount {
			return err
		}
	}
}

// EnqueueJob queues a job that runs at least once after the commit. Job arguments stay readable in
// the database, so they hold IDs only.
func (tx *Tx) EnqueueJob(ctx context.Context, args river.JobArgs) error {
	return tx.EnqueueJobs(ctx, []river.JobArgs{args})
}

// EnqueueJobs is EnqueueJob for any number of jobs, in one statement.
func (tx *Tx) EnqueueJobs(ctx context.Context, jobs []river.JobArgs) error {
	if len(jobs) == 0 {
		return nil
	}
	params := lo.Map(jobs, func(args river.JobArgs, _ int) river.InsertManyParams { return river.InsertManyParams{Args: args} })
	_, err := tx.queue.InsertManyTx(ctx, tx.transaction, params)
	return err
}

func isDeadlock(err error) bool {
	databaseError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && databaseError.Code == deadlockDetectedCode
}
