package store_test

import (
	"errors"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"porchlight/internal/servertest"
	"porchlight/internal/store"
)

func TestBothSidesOfADeadlockCommit(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	firstIDs, secondIDs := []uuid.UUID{app.CreateMember("Inês").ID}, []uuid.UUID{app.CreateMember("Amara").ID}
	var firstLocks sync.WaitGroup
	firstLocks.Add(2)
	lockInOrder := func(earlierIDs, laterIDs []uuid.UUID) error {
		markFirstLock := sync.OnceFunc(firstLocks.Done)
		return app.Store.Transact(t.Context(), func(tx *store.Tx) error {
			_, earlierError := tx.LockMembers(t.Context(), earlierIDs)
			markFirstLock()
			firstLocks.Wait()
			_, laterError := tx.LockMembers(t.Context(), laterIDs)
			return errors.Join(earlierError, laterError)
		})
	}

	var group errgroup.Group
	group.Go(func() error { return lockInOrder(firstIDs, secondIDs) })
	group.Go(func() error { return lockInOrder(secondIDs, firstIDs) })

	require.NoError(t, group.Wait())
}
