package explore_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

// insertReviewedStays adds a completed stay and its review for each rating, oldest first.
func insertReviewedStays(app *servertest.App, guest *servertest.Client, listingID uuid.UUID, ratings ...int) {
	for index, rating := range ratings {
		checkIn := guest.GetListing(listingID).EarliestCheckIn.AddDays(index)
		request := guest.CreateStayRequest(listingID, checkIn, checkIn.AddDays(1))
		app.ExecSQL("UPDATE stay_requests SET status = 'completed' WHERE id = $1", request.ID)
		app.ExecSQL(`INSERT INTO reviews (request_id, author_id, subject_id, listing_id, rating, text, created_at)
			SELECT id, guest_id, host_id, listing_id, $2, 'A lovely stay.', check_out FROM stay_requests WHERE id = $1`,
			request.ID, rating)
	}
	app.ExecSQL("UPDATE listings SET rating_sum = $2, review_count = $3 WHERE id = $1", listingID, lo.Sum(ratings), len(ratings))
}

func TestDetailHasTheRulesOfTheRequestForm(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	host := app.CreateMember("Inês")
	host.SetHostingPreferences(api.HostingPreferences{AcceptingGuests: true, MaxNights: 7, MinNoticeDays: 3, Note: "I work from home."})
	listingID := host.PublishListing(servertest.WithAvailability(
		servertest.NewOpenRange("2027-03-01", "2027-03-31"), servertest.NewBlockedRange("2027-03-10", "2027-03-12"),
	)).ID

	detail := app.CreateMember("Amara").GetListing(listingID)

	assert.Equal(t, []api.NightRange{{Start: "2027-03-04", End: "2027-03-09"}, {Start: "2027-03-13", End: "2027-03-31"}}, detail.AvailableNights)
	assert.EqualValues(t, "2027-03-04", detail.EarliestCheckIn)
	assert.Equal(t, 7, detail.MaxNights)
	assert.Equal(t, "I work from home.", detail.HostNote)
	assert.Nil(t, detail.UnavailableReason)
}

func TestDetailSaysWhyItCannotBeRequested(t *testing.T) {
	t.Parallel()
	for expectedReason, statement := range map[api.UnavailableReason]string{
		api.UnavailableReasonPaused:             "UPDATE listings SET status = 'paused'",
		api.UnavailableReasonNotAcceptingGuests: "UPDATE hosting_preferences SET accepting_guests = false",
		api.UnavailableReasonNoAvailableNights:  "UPDATE listings SET available_nights = '{}'",
	} {
		t.Run(string(expectedReason), func(t *testing.T) {
			t.Parallel()
			app := servertest.Start(t)
			listingID, guest := app.CreateMember("Inês").PublishListing().ID, app.CreateMember("Amara")
			guest.CreateStayRequest(listingID, "2027-04-10", "2027-04-12")

			app.ExecSQL(statement)

			assert.Equal(t, &expectedReason, guest.GetListing(listingID).UnavailableReason)
		})
	}
}

func TestHostCannotRequestOwnListing(t *testing.T) {
	t.Parallel()
	host := servertest.Start(t).CreateMember("Inês")

	assert.Equal(t, new(api.UnavailableReasonOwnListing), host.GetListing(host.PublishListing().ID).UnavailableReason)
}

func TestDraftHasNoDetail(t *testing.T) {
	t.Parallel()
	host := servertest.Start(t).CreateMember("Inês")
	draft := host.CreateListing(api.ListingInput{ClientID: new("draft"), Title: "Attic"})

	host.Get("/listings/"+draft.ID.String()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDetailHasOnlyTheViewersOpenRequest(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	listingID, guest := app.CreateMember("Inês").PublishListing().ID, app.CreateMember("Amara")
	request := guest.CreateStayRequest(listingID, "2027-04-10", "2027-04-12")

	expected := api.OpenRequest{ID: request.ID, Status: api.RequestStatusPending, CheckIn: "2027-04-10", CheckOut: "2027-04-12"}
	assert.Equal(t, &expected, guest.GetListing(listingID).OpenRequest)
	assert.Nil(t, app.CreateMember("Tom").GetListing(listingID).OpenRequest)
}

func TestDetailHasTheThreeNewestReviewsThatWereNotRemoved(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	listingID, guest := app.CreateMember("Inês").PublishListing().ID, app.CreateMember("Amara")
	insertReviewedStays(app, guest, listingID, 1, 2, 3, 4, 5)
	app.ExecSQL("UPDATE reviews SET removed_at = created_at WHERE rating = 4")

	reviews := guest.GetListing(listingID).Reviews

	assert.Equal(t, []int{5, 3, 2}, lo.Map(reviews, func(review api.Review, _ int) int { return review.Rating }))
}

func TestStaysHostedCountsCompletedStaysAtEveryListingOfTheHost(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	host, guest := app.CreateMember("Inês"), app.CreateMember("Amara")
	insertReviewedStays(app, guest, host.PublishListing().ID, 5, 5)
	otherListingID := host.PublishListing().ID
	app.CreateAcceptedStay(host, guest, otherListingID, "2027-04-10", "2027-04-12")

	assert.Equal(t, 2, guest.GetListing(otherListingID).StaysHosted)
}
