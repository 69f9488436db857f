package moderation

import (
	"context"
	"time"

	"github.com/google/uuid"

	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
	"porchlight/internal/stay"
	"porchlight/internal/store"
)

var errStayInProgress = apperror.NewConflict(api.ErrorCodeStayInProgress,
	"the action cancels a stay in progress, so cancelsStaysInProgress must be true")

func selectMemberStays(memberID uuid.UUID) stay.Selector {
	return stay.Selector{MemberID: memberID, IncludeInProgress: true}
}

func selectListingStays(report db.Report) stay.Selector {
	return stay.Selector{MemberID: report.ReportedMemberID, ListingID: &report.TargetID, IncludeInProgress: true}
}

// previewCancellations reduces the selected requests to what an admin may know of them.
func previewCancellations(ctx context.Context, queries *db.Queries, selector stay.Selector, now time.Time) (api.CancellationPreview, error) {
	requests, err := stay.PreviewCancellations(ctx, queries, selector, now)
	preview := api.CancellationPreview{StaysInProgress: []api.StayInProgress{}}
	for _, request := range requests {
		switch {
		case request.InProgress:
			preview.StaysInProgress = append(preview.StaysInProgress, api.StayInProgress{Role: request.Role, CheckOut: request.CheckOut})
		case request.Status == api.RequestStatusPending:
			preview.PendingCount++
		default:
			preview.UpcomingCount++
		}
	}
	return preview, err
}

// cancelStays cancels the selected requests, but no stay in progress that the admin has not confirmed.
func cancelStays(ctx context.Context, tx *store.Tx, selector stay.Selector, cancelsStaysInProgress bool) error {
	preview, err := previewCancellations(ctx, tx.Queries, selector, tx.Now)
	if err != nil {
		return err
	}
	if len(preview.StaysInProgress) > 0 && !cancelsStaysInProgress {
		return errStayInProgress
	}
	return stay.CancelRequests(ctx, tx, selector)
}
