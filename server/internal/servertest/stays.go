package servertest

import (
	"github.com/google/uuid"

	"porchlight/internal/api"
	"porchlight/internal/calendar"
)

// BuildStayRequestInput returns a valid request for one guest, with a new clientId.
func BuildStayRequestInput(listingID uuid.UUID, checkIn, checkOut calendar.Date) api.StayRequestInput {
	return api.StayRequestInput{
		ClientID:  uuid.NewString(),
		ListingID: listingID,
		CheckIn:   checkIn,
		CheckOut:  checkOut,
		Guests:    1,
		Message:   "I am in town for a conference and would love to stay.",
	}
}

// SubmitStayRequest tries to request a stay for one guest.
func (c *Client) SubmitStayRequest(listingID uuid.UUID, checkIn, checkOut calendar.Date) *Response {
	c.t.Helper()
	return c.Post("/requests", BuildStayRequestInput(listingID, checkIn, checkOut))
}

// CreateStayRequest returns a new pending request for one guest.
func (c *Client) CreateStayRequest(listingID uuid.UUID, checkIn, checkOut calendar.Date) api.StayRequest {
	c.t.Helper()
	return Decode[api.StayRequest](c.SubmitStayRequest(listingID, checkIn, checkOut))
}

// SubmitStayAction tries to accept, decline or cancel a request, without a note.
func (c *Client) SubmitStayAction(requestID uuid.UUID, action api.StayAction) *Response {
	c.t.Helper()
	return c.Post("/requests/"+requestID.String()+"/"+string(action), api.StayNoteInput{})
}

// GetStayRequest returns a request as the client sees it.
func (c *Client) GetStayRequest(requestID uuid.UUID) api.StayRequest {
	c.t.Helper()
	return Decode[api.StayRequest](c.Get("/requests/" + requestID.String()))
}

// CreateAcceptedStay returns a request that the host has accepted, as the guest sees it.
func (a *App) CreateAcceptedStay(host, guest *Client, listingID uuid.UUID, checkIn, checkOut calendar.Date) api.StayRequest {
	a.t.Helper()
	request := guest.CreateStayRequest(listingID, checkIn, checkOut)
	host.SubmitStayAction(request.ID, api.StayActionAccept).RequireSuccess()
	return guest.GetStayRequest(request.ID)
}
