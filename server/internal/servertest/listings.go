package servertest

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight/internal/api"
	"porchlight/internal/calendar"
	"porchlight/internal/gazetteer"
)

// The private fields of the listing that BuildListingInput describes.
const (
	ListingAddress             = "Rua da Verónica 48, 2 Esq"
	ListingArrivalInstructions = "Ring the top bell. The door code is 4821."
	ListingLat                 = 38.717523
	ListingLng                 = -9.128347
)

// BuildListingInput uploads a photo and returns a complete listing to publish: a room for two in
// Lisbon that is open from 2027-03-01 to 2027-12-31.
func (c *Client) BuildListingInput(overrides ...func(*api.ListingInput)) api.ListingInput {
	c.t.Helper()
	input := api.ListingInput{
		ClientID:            new(uuid.NewString()),
		Publish:             new(true),
		Title:               "Garden room in Graça",
		Description:         new("A quiet room that opens onto a shared garden."),
		PlaceType:           new(api.PlaceTypeRoom),
		Capacity:            new(2),
		Rules:               new("Shoes off indoors."),
		PhotoKeys:           &[]string{c.UploadPhoto()},
		PlaceID:             new(LisbonPlaceID),
		Lat:                 new(ListingLat),
		Lng:                 new(ListingLng),
		Address:             new(ListingAddress),
		ArrivalInstructions: new(ListingArrivalInstructions),
		CheckInTime:         new("15:00"),
		Availability:        &[]api.AvailabilityRange{NewOpenRange("2027-03-01", "2027-12-31")},
	}
	for _, override := range overrides {
		override(&input)
	}
	return input
}

// PublishListing creates the listing of BuildListingInput.
func (c *Client) PublishListing(overrides ...func(*api.ListingInput)) api.OwnListing {
	c.t.Helper()
	return c.CreateListing(c.BuildListingInput(overrides...))
}

// CreateListing creates a listing, and fails the test if it is refused.
func (c *Client) CreateListing(input api.ListingInput) api.OwnListing {
	c.t.Helper()
	return Decode[api.OwnListing](c.Post("/listings", input))
}

// SetHostingPreferences saves the member's hosting preferences.
func (c *Client) SetHostingPreferences(preferences api.HostingPreferences) {
	c.t.Helper()
	c.Put("/me/hosting-preferences", preferences).RequireSuccess()
}

// WithPlace puts a listing at the centre of a gazetteer entry.
func WithPlace(placeID int) func(*api.ListingInput) {
	place := lo.Must(gazetteer.FindPlace(placeID))
	return func(input *api.ListingInput) {
		input.PlaceID, input.Lat, input.Lng = &place.ID, &place.Lat, &place.Lng
	}
}

// WithPoint moves a listing's pin.
func WithPoint(lat, lng float64) func(*api.ListingInput) {
	return func(input *api.ListingInput) { input.Lat, input.Lng = &lat, &lng }
}

// WithAvailability replaces a listing's ranges.
func WithAvailability(ranges ...api.AvailabilityRange) func(*api.ListingInput) {
	return func(input *api.ListingInput) { input.Availability = new(lo.CoalesceSliceOrEmpty(ranges)) }
}

// NewOpenRange returns an open range whose last night is end.
func NewOpenRange(start, end calendar.Date) api.AvailabilityRange {
	return api.AvailabilityRange{Kind: api.AvailabilityKindOpen, Start: start, End: end}
}

// NewBlockedRange returns a blocked range whose last night is end.
func NewBlockedRange(start, end calendar.Date) api.AvailabilityRange {
	return api.AvailabilityRange{Kind: api.AvailabilityKindBlocked, Start: start, End: end}
}
