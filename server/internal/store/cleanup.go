package store

import (
	"context"
	"time"
)

const cleanupTimeout = 5 * time.Second

// TransactCleanup is Transact for undoing part of a failed request. It runs even if ctx has ended,
// which can be the cause of the failure.
func (s *Store) TransactCleanup(ctx context.Context, work func(ctx context.Context, tx *Tx) error) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), cleanupTimeout)
	defer cancel()
	return s.Transact(ctx, func(tx *Tx) error { return work(ctx, tx) })
}
