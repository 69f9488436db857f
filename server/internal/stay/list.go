package stay

import (
	"context"

	"github.com/google/uuid"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/pagination"
)

// sortKey is the order of the ListStaySummaries query. The integer types bound a cursor's values.
type sortKey struct {
	Section, Day int32
	ID           uuid.UUID
}

func (h *Handler) ListStayRequests(ctx context.Context, call api.ListStayRequestsRequestObject) (api.ListStayRequestsResponseObject, error) {
	page, err := pagination.ParsePage(call.Params.Cursor, call.Params.Limit, sortKey{Section: sectionBeforeFirst})
	if err != nil {
		return nil, err
	}
	viewerID, now := access.GetViewer(ctx).ID, h.Store.Now()
	rows, err := h.Store.ListStaySummaries(ctx, db.ListStaySummariesParams{
		ViewerID:     viewerID,
		AsHost:       new(call.Params.Role == api.StayRoleHost),
		Now:          now,
		AfterSection: int(page.After.Section),
		AfterSortDay: int(page.After.Day),
		AfterID:      page.After.ID,
		RowLimit:     page.RowLimit,
	})
	if err != nil {
		return nil, err
	}
	items, nextCursor := pagination.BuildPage(page, rows, func(row db.ListStaySummariesRow) (api.StayRequestSummary, sortKey) {
		return buildSummary(row, viewerID, now), sortKey{Section: int32(row.Section), Day: int32(row.SortDay), ID: row.StayRequest.ID}
	})
	return api.ListStayRequests200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}
