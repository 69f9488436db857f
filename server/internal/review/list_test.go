package review_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/member"
	"porchlight/internal/servertest"
	"porchlight/internal/store"
)

func TestReviewsPageNewestFirst(t *testing.T) {
	t.Parallel()
	stay := startWithCompletedStay(t)
	older := stay.guest.CreateReview(stay.requestID, 4)
	newer := stay.guest.CreateReview(stay.app.CreateReviewableStay(stay.host, stay.guest, stay.listingID), 5)
	paths := map[string]string{
		"listing": "/listings/" + stay.listingID.String() + "/reviews?limit=1",
		"member":  "/members/" + stay.host.ID.String() + "/reviews?limit=1",
	}
	for name, path := range paths {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			viewer := stay.guest.WithTest(t)

			firstPage := servertest.Decode[api.ReviewPage](viewer.Get(path))
			require.NotNil(t, firstPage.NextCursor)
			secondPage := servertest.Decode[api.ReviewPage](viewer.Get(path + "&cursor=" + *firstPage.NextCursor))

			assert.Equal(t, &api.Rating{Mean: 4.5, Count: 2}, firstPage.Rating)
			assert.Equal(t, []api.Review{newer}, firstPage.Items)
			assert.Equal(t, []api.Review{older}, secondPage.Items)
			assert.Nil(t, secondPage.NextCursor)
		})
	}
}

func TestReviewsOfAHiddenListingAreNotFound(t *testing.T) {
	t.Parallel()
	stay := startWithCompletedStay(t)
	stay.app.SetStatus(stay.host, db.MemberStatusSuspended)

	stay.guest.Get("/listings/"+stay.listingID.String()+"/reviews").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestReviewByADeletedMemberRemains(t *testing.T) {
	t.Parallel()
	stay := startWithCompletedStay(t)
	expected := stay.guest.CreateReview(stay.requestID, 5)
	expected.Author = api.MemberSummary{ID: stay.guest.ID, Name: "Deleted member", Deleted: true}

	require.NoError(t, stay.app.Store.Transact(t.Context(), func(tx *store.Tx) error {
		return member.EraseMemberData(t.Context(), tx, stay.guest.ID)
	}))

	assert.Equal(t, []api.Review{expected}, stay.listMemberReviews(stay.host).Items)
}
