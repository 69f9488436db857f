package servertest

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight/internal/api"
)

// WorldBounds is the query string of a map that shows every listing.
const WorldBounds = "south=-90&west=-180&north=90&east=180"

// SearchListings returns the page of Explore that a query string selects.
func (c *Client) SearchListings(query string) api.ListingPage {
	c.t.Helper()
	return Decode[api.ListingPage](c.Get("/listings?" + query))
}

// SearchListingIDs returns the IDs on the page of Explore that a query string selects.
func (c *Client) SearchListingIDs(query string) []uuid.UUID {
	c.t.Helper()
	return lo.Map(c.SearchListings(query).Items, func(item api.ListingSummary, _ int) uuid.UUID { return item.ID })
}

// ListMapMarkers returns the markers that a query string selects.
func (c *Client) ListMapMarkers(query string) []api.MapMarker {
	c.t.Helper()
	return Decode[[]api.MapMarker](c.Get("/map/markers?" + query))
}

// GetListing returns a listing as the client sees it.
func (c *Client) GetListing(listingID uuid.UUID) api.ListingDetail {
	c.t.Helper()
	return Decode[api.ListingDetail](c.Get("/listings/" + listingID.String()))
}
