package stay

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
)

const (
	// Sections of the ListStaySummaries query.
	sectionBeforeFirst  = -1
	sectionAwaitsAnswer = 0

	maxSummariesPerPair = 50
)

// ListSummariesBetween returns the requests between two members, in either role, as the viewer sees
// them. Open requests come first.
func ListSummariesBetween(ctx context.Context, queries *db.Queries, viewerID, otherMemberID uuid.UUID, now time.Time) ([]api.StayRequestSummary, error) {
	return listSummaries(ctx, queries, db.ListStaySummariesParams{
		ViewerID: viewerID, OtherMemberID: &otherMemberID, Now: now, RowLimit: maxSummariesPerPair,
	})
}

func listSummaries(ctx context.Context, queries *db.Queries, params db.ListStaySummariesParams) ([]api.StayRequestSummary, error) {
	params.AfterSection = sectionBeforeFirst
	rows, err := queries.ListStaySummaries(ctx, params)
	return lo.Map(rows, func(row db.ListStaySummariesRow, _ int) api.StayRequestSummary {
		return buildSummary(row, params.ViewerID, params.Now)
	}), err
}

func buildSummary(row db.ListStaySummariesRow, viewerID uuid.UUID, now time.Time) api.StayRequestSummary {
	request := row.StayRequest
	status := getStatus(request, now)
	summary := api.StayRequestSummary{
		ID:          request.ID,
		Status:      api.RequestStatus(status),
		Role:        getRole(request, viewerID),
		OtherMember: access.BuildPartySummary(viewerID, row.MemberSummary, row.HasBlock),
		City:        request.City,
		CheckIn:     request.CheckIn,
		CheckOut:    request.CheckOut,
		Guests:      request.Guests,
		InProgress:  isInProgress(request, now),
		HasConflict: status == db.RequestStatusPending && row.HasUnavailableNight,
		Task:        getTask(row, now),
		CreatedAt:   request.CreatedAt,
	}
	if row.IsListingVisible {
		summary.Listing = &api.StayListing{
			ID: *request.ListingID, Title: row.ListingTitle, PhotoKey: lo.EmptyableToPtr(row.ListingPhotoKey),
		}
	}
	return summary
}

func getTask(row db.ListStaySummariesRow, now time.Time) *api.StayTask {
	switch {
	case row.Section == sectionAwaitsAnswer && row.StayRequest.ProposerID != nil:
		return new(api.StayTaskAnswerDates)
	case row.Section == sectionAwaitsAnswer:
		return new(api.StayTaskAnswerRequest)
	case IsReviewable(row.StayRequest, now) && !row.HasReviewed:
		return new(api.StayTaskReview)
	default:
		return nil
	}
}
