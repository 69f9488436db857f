package travel

import (
	"context"
	"slices"

	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/explore"
	"porchlight/internal/geo"
)

const matchLimit = 20

func (h *Handler) GetTravelMatches(ctx context.Context, request api.GetTravelMatchesRequestObject) (api.GetTravelMatchesResponseObject, error) {
	plan, err := getPlan(ctx, h.Store.Queries, request.PostID, roleTraveller)
	if err != nil {
		return nil, err
	}
	var matches api.GetTravelMatches200JSONResponse
	if matches.Offers, err = h.listOffers(ctx, plan); err != nil {
		return nil, err
	}
	if matches.Listings, err = h.listUnofferedListings(ctx, plan, matches.Offers); err != nil {
		return nil, err
	}
	if matches.OverlappingPlans, err = h.listVisibleOverlappingPlans(ctx, plan); err != nil {
		return nil, err
	}
	matches.NearbyMembers, matches.NearbyMemberCount, err = h.listNearbyMembers(ctx, plan)
	return matches, err
}

func (h *Handler) listUnofferedListings(ctx context.Context, plan db.Post, offers []api.HostOffer) ([]api.ListingSummary, error) {
	filter := explore.Filter{
		Center: &geo.Point{Lat: *plan.Lat, Lng: *plan.Lng}, CheckIn: plan.TravelFrom, CheckOut: plan.TravelTo, ExcludesOwn: true,
	}
	listings, err := explore.ListAvailableListings(ctx, h.Store.Queries, plan.AuthorID, filter, matchLimit, h.Store.Now())
	return lo.Reject(listings, func(listing api.ListingSummary, _ int) bool {
		return slices.ContainsFunc(offers, func(offer api.HostOffer) bool { return offer.Listing.ID == listing.ID })
	}), err
}

// listNearbyMembers returns the first members by name, and the number of all of them.
func (h *Handler) listNearbyMembers(ctx context.Context, plan db.Post) ([]api.MemberSummary, int, error) {
	rows, err := h.Store.ListNearbyMembers(ctx, db.ListNearbyMembersParams{
		ViewerID: plan.AuthorID, CenterLat: *plan.Lat, CenterLng: *plan.Lng, RowLimit: matchLimit,
	})
	members := lo.Map(rows, func(row db.ListNearbyMembersRow, _ int) api.MemberSummary {
		return access.BuildMemberSummary(plan.AuthorID, row.MemberSummary)
	})
	return members, lo.FirstOrEmpty(rows).TotalCount, err
}
