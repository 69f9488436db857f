package member

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/pagination"
)

type directoryKey struct {
	SortKey []byte
	ID      uuid.UUID
}

func (h *Handler) ListMembers(ctx context.Context, request api.ListMembersRequestObject) (api.ListMembersResponseObject, error) {
	viewerID := access.GetViewer(ctx).ID
	page, err := pagination.ParsePage(request.Params.Cursor, request.Params.Limit, directoryKey{SortKey: []byte{}})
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
	items, nextCursor := pagination.BuildPage(page, rows, func(row db.SearchDirectoryRow) (api.DirectoryEntry, directoryKey) {
		member := access.BuildMemberSummary(viewerID, row.MemberSummary)
		return api.DirectoryEntry{ID: member.ID, Member: member, Hosting: row.IsHosting}, directoryKey{SortKey: row.SortKey, ID: member.ID}
	})
	return api.ListMembers200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

func (h *Handler) GetDirectorySummary(ctx context.Context, _ api.GetDirectorySummaryRequestObject) (api.GetDirectorySummaryResponseObject, error) {
	row, err := h.Store.GetDirectorySummary(ctx, access.GetViewer(ctx).ID)
	return api.GetDirectorySummary200JSONResponse{MemberCount: row.MemberCount, CityCount: row.CityCount, Cohorts: row.Cohorts}, err
}
