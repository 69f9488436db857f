package stay

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
	"porchlight/internal/listing"
)

func (h *Handler) GetStayRequest(ctx context.Context, call api.GetStayRequestRequestObject) (api.GetStayRequestResponseObject, error) {
	detail, err := h.getDetail(ctx, call.RequestID)
	return api.GetStayRequest200JSONResponse(detail), err
}

func (h *Handler) getDetail(ctx context.Context, requestID uuid.UUID) (api.StayRequest, error) {
	viewerID, now := access.GetViewer(ctx).ID, h.Store.Now()
	rows, err := h.Store.ListStaySummaries(ctx, db.ListStaySummariesParams{
		ViewerID: viewerID, RequestIds: []uuid.UUID{requestID}, Now: now, AfterSection: sectionBeforeFirst, RowLimit: 1,
	})
	if err != nil {
		return api.StayRequest{}, err
	}
	if len(rows) == 0 {
		return api.StayRequest{}, apperror.ErrNotFound
	}
	events, err := h.Store.ListStayEvents(ctx, requestID)
	if err != nil {
		return api.StayRequest{}, err
	}

	row := rows[0]
	detail := buildDetail(row, events, viewerID, now)
	switch {
	case row.StayRequest.Status == db.RequestStatusAccepted && row.StayRequest.ListingID != nil:
		detail.ExactLocation, err = listing.GetExactLocation(ctx, h.Store.Queries, viewerID, *row.StayRequest.ListingID, now)
	case row.HasReviewed:
		detail.OwnReview, err = h.FindOwnReview(ctx, h.Store.Queries, viewerID, requestID)
	}
	return detail, err
}

func buildDetail(row db.ListStaySummariesRow, events []db.StayEvent, viewerID uuid.UUID, now time.Time) api.StayRequest {
	request, summary := row.StayRequest, buildSummary(row, viewerID, now)
	detail := api.StayRequest{
		ID:          summary.ID,
		Status:      summary.Status,
		Role:        summary.Role,
		OtherMember: summary.OtherMember,
		Listing:     summary.Listing,
		City:        summary.City,
		CheckIn:     summary.CheckIn,
		CheckOut:    summary.CheckOut,
		Guests:      summary.Guests,
		InProgress:  summary.InProgress,
		HasConflict: summary.HasConflict,
		Task:        summary.Task,
		CreatedAt:   summary.CreatedAt,

		GuestID:   request.GuestID,
		HostID:    request.HostID,
		Message:   request.Message,
		TimeZone:  request.TimeZone,
		DecidedAt: request.DecidedAt,
		Actions:   listActions(request, viewerID, now),
		Timeline:  buildTimeline(request, events),
	}
	if summary.HasConflict {
		detail.Actions = lo.Without(detail.Actions, api.StayActionAccept)
	}
	if lo.FromPtr(summary.Task) == api.StayTaskReview {
		detail.Actions = append(detail.Actions, api.StayActionReview)
	}
	if isUpcoming(request, now) {
		detail.ProposedDates = buildDates(request.ProposedCheckIn, request.ProposedCheckOut)
	}
	if summary.Status == api.RequestStatusPending {
		detail.ExpiresAt = &request.ExpiresAt
	}
	if summary.Status == api.RequestStatusCompleted {
		detail.LastReviewDate = new(getLastReviewDate(request))
	}
	return detail
}

func buildTimeline(request db.StayRequest, events []db.StayEvent) []api.StayEvent {
	return lo.Map(events, func(row db.StayEvent, _ int) api.StayEvent {
		item := api.StayEvent{
			Type:      api.StayEventType(row.Type),
			Note:      lo.EmptyableToPtr(row.Note),
			Dates:     buildDates(row.CheckIn, row.CheckOut),
			CreatedAt: row.CreatedAt,
		}
		if row.ActorID != nil {
			item.Actor = new(getRole(request, *row.ActorID))
		}
		return item
	})
}
