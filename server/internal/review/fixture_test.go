package review_test

import (
	"testing"

	"github.com/google/uuid"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

// completedStay is a request in Lisbon that completed on 2027-03-05 and has no review.
type completedStay struct {
	app                  *servertest.App
	host, guest          *servertest.Client
	listingID, requestID uuid.UUID
}

func startWithCompletedStay(t *testing.T) completedStay {
	t.Helper()
	app := servertest.Start(t)
	host, guest := app.CreateMember("Inês Carvalho"), app.CreateMember("Daniel Kim")
	listingID := host.PublishListing().ID
	return completedStay{app: app, host: host, guest: guest, listingID: listingID, requestID: app.CreateReviewableStay(host, guest, listingID)}
}

func (s completedStay) listListingReviews() api.ReviewPage {
	return servertest.Decode[api.ReviewPage](s.guest.Get("/listings/" + s.listingID.String() + "/reviews"))
}

func (s completedStay) listMemberReviews(subject *servertest.Client) api.ReviewPage {
	return servertest.Decode[api.ReviewPage](subject.Get("/members/" + subject.ID.String() + "/reviews"))
}
