package stay

import (
	"context"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
	"porchlight/internal/listing"
)

func (h *Handler) GetStayAvailability(ctx context.Context, call api.GetStayAvailabilityRequestObject) (api.GetStayAvailabilityResponseObject, error) {
	request, err := h.Store.GetStayRequestOfParty(ctx, db.GetStayRequestOfPartyParams{ID: call.RequestID, ViewerID: access.GetViewer(ctx).ID})
	if err != nil {
		return nil, err
	}
	// A closed request must not disclose the calendar of a host who has since blocked the guest.
	if !isUpcoming(request, h.Store.Now()) {
		return nil, apperror.ErrNotFound
	}
	row, err := h.Store.GetProposableNights(ctx, db.GetProposableNightsParams{ID: request.ID, Now: h.Store.Now()})
	if err != nil {
		return nil, err
	}
	return api.GetStayAvailability200JSONResponse{AvailableNights: listing.BuildNightRanges(row.Nights), MaxNights: row.MaxNights}, nil
}
