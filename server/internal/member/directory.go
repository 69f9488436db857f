package member

import (
	"context"

	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/pagination"
)

func (h *Handler) ListMembers(ctx context.Context, request api.ListMembersRequestObject) (api.ListMembersResponseObject, error) {
	viewerID := access.GetViewer(ctx).ID
	page, err := pagination.ParsePage(request.Params.Cursor, request.Params.Limit, pagination.FirstSearchKey)
	if err != nil {
		return nil, err
	}
	rows, err := h.Store.SearchDirectory(ctx, db.SearchDirectoryParams{
		ViewerID:     viewerID,
		SearchText:   lo.FromPtr(request.Params.Q),
		Cohort:       lo.FromPtr(request.Params.Cohort),
		HostingOnly:  lo.FromPtr(request.Params.Hosting),
		AfterSortKey: page.After.SortKey,
		AfterID:      page.After.ID,
		RowLimit:     page.RowLimit,
	})
	if err != nil {
		return nil, err
	}
	items, nextCursor := pagination.BuildPage(page, rows, func(row db.SearchDirectoryRow) (api.DirectoryEntry, pagination.SearchKey) {
		entry := api.DirectoryEntry{ID: row.MemberSummary.ID, Member: access.BuildMemberSummary(viewerID, row.MemberSummary), Hosting: row.IsHosting}
		return entry, pagination.SearchKey{SortKey: row.SortKey, ID: entry.ID}
	})
	return api.ListMembers200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

func (h *Handler) GetDirectorySummary(ctx context.Context, _ api.GetDirectorySummaryRequestObject) (api.GetDirectorySummaryResponseObject, error) {
	row, err := h.Store.GetDirectorySummary(ctx, access.GetViewer(ctx).ID)
	return api.GetDirectorySummary200JSONResponse{MemberCount: row.MemberCount, CityCount: row.CityCount, Cohorts: row.Cohorts}, err
}
