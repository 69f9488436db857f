package review_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"porchlight/internal/api"
	"porchlight/internal/review"
	"porchlight/internal/servertest"
	"porchlight/internal/store"
)

func removeReview(t *testing.T, app *servertest.App, reviewID uuid.UUID) {
	t.Helper()
	require.NoError(t, app.Store.Transact(t.Context(), func(tx *store.Tx) error {
		return review.RemoveReview(t.Context(), tx, reviewID)
	}))
}

func TestRemovedReviewLeavesListsAndRatings(t *testing.T) {
	t.Parallel()
	stay := startWithCompletedStay(t)
	removed := stay.guest.CreateReview(stay.requestID, 1)
	kept := stay.guest.CreateReview(stay.app.CreateReviewableStay(stay.host, stay.guest, stay.listingID), 5)

	removeReview(t, stay.app, removed.ID)

	for _, page := range []api.ReviewPage{stay.listListingReviews(), stay.listMemberReviews(stay.host)} {
		assert.Equal(t, []api.Review{kept}, page.Items)
		assert.Equal(t, &api.Rating{Mean: 5, Count: 1}, page.Rating)
	}
}

func TestRemovedReviewCannotBeWrittenAgain(t *testing.T) {
	t.Parallel()
	stay := startWithCompletedStay(t)

	removeReview(t, stay.app, stay.guest.CreateReview(stay.requestID, 1).ID)

	stay.guest.SubmitReview(stay.requestID, 1).RequireError(http.StatusConflict, api.ErrorCodeAlreadyReviewed)
}

func TestRemovalDoesNotDeadlockWithTheListingsDeletion(t *testing.T) {
	t.Parallel()
	stay := startWithCompletedStay(t)
	reviewID := stay.guest.CreateReview(stay.requestID, 1).ID
	var removal errgroup.Group

	require.NoError(t, stay.app.Store.Transact(t.Context(), func(deletion *store.Tx) error {
		_, err := deletion.LockListing(t.Context(), stay.listingID)
		require.NoError(t, err)
		removal.Go(func() error {
			return stay.app.Store.Transact(t.Context(), func(tx *store.Tx) error {
				assert.NoError(t, review.RemoveReview(t.Context(), tx, reviewID))
				return nil
			})
		})
		stay.app.WaitForBlockedQuery()
		require.NoError(t, deletion.DeleteListing(t.Context(), stay.listingID))
		return nil
	}))

	require.NoError(t, removal.Wait())
}
