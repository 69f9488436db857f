package moderation

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/pagination"
)

func (h *Handler) ListAuditEntries(ctx context.Context, request api.ListAuditEntriesRequestObject) (api.ListAuditEntriesResponseObject, error) {
	viewerID := access.GetViewer(ctx).ID
	page, err := pagination.ParsePage(request.Params.Cursor, request.Params.Limit, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	rows, err := h.Store.ListAuditEntries(ctx, db.ListAuditEntriesParams{
		ViewerID: viewerID, AfterTime: page.After.Time, AfterID: page.After.ID, RowLimit: page.RowLimit,
	})
	if err != nil {
		return nil, err
	}
	members, err := h.Store.ListAuditedMembers(ctx, lo.FlatMap(rows, func(row db.AuditEntry, _ int) []uuid.UUID {
		return []uuid.UUID{lo.FromPtr(row.AdminID), lo.FromPtr(row.MemberID)}
	}))
	if err != nil {
		return nil, err
	}
	summaryByID := lo.Associate(members, func(member db.MemberSummary) (uuid.UUID, *api.MemberSummary) {
		return member.ID, new(access.BuildMemberSummary(viewerID, member))
	})

	entries, nextCursor := pagination.BuildPage(page, rows, func(row db.AuditEntry) (api.AuditEntry, pagination.TimeKey) {
		return api.AuditEntry{
			ID:         row.ID,
			Action:     api.AuditAction(row.Action),
			Admin:      summaryByID[lo.FromPtr(row.AdminID)],
			Member:     summaryByID[lo.FromPtr(row.MemberID)],
			TargetType: (*api.ReportTargetType)(row.TargetType),
			TargetID:   row.TargetID,
			CreatedAt:  row.CreatedAt,
		}, pagination.TimeKey{Time: row.CreatedAt, ID: row.ID}
	})
	return api.ListAuditEntries200JSONResponse{Items: entries, NextCursor: nextCursor}, nil
}
