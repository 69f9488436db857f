package servertest

import (
	"time"

	"github.com/google/uuid"

	"porchlight/internal/api"
	"porchlight/internal/calendar"
)

// CreateReviewableStay books one night, advances the clock by four days to the day after check-out,
// runs the job that completes the request, and returns the request's ID.
func (a *App) CreateReviewableStay(host, guest *Client, listingID uuid.UUID) uuid.UUID {
	a.t.Helper()
	today := calendar.Date(a.Clock.Now().Format(time.DateOnly))
	request := a.CreateAcceptedStay(host, guest, listingID, today.AddDays(2), today.AddDays(3))
	a.Clock.Advance(4 * 24 * time.Hour)
	a.RunPeriodicJobs()
	return request.ID
}

// SubmitReview tries to review the other party of a request.
func (c *Client) SubmitReview(requestID uuid.UUID, rating int) *Response {
	c.t.Helper()
	return c.Post("/requests/"+requestID.String()+"/reviews", api.ReviewInput{Rating: rating, Text: "Felt at home within an hour."})
}

// CreateReview returns a new review of the other party of a completed request.
func (c *Client) CreateReview(requestID uuid.UUID, rating int) api.Review {
	c.t.Helper()
	return Decode[api.Review](c.SubmitReview(requestID, rating))
}
