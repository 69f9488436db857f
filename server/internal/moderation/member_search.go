package moderation

import (
	"context"

	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/pagination"
)

func (h *Handler) ListManagedMembers(ctx context.Context, request api.ListManagedMembersRequestObject) (api.ListManagedMembersResponseObject, error) {
	params := request.Params
	page, err := pagination.ParsePage(params.Cursor, params.Limit, pagination.FirstSearchKey)
	if err != nil {
		return nil, err
	}
	rows, err := h.Store.SearchManagedMembers(ctx, db.SearchManagedMembersParams{
		ViewerID:     access.GetViewer(ctx).ID,
		SearchText:   lo.FromPtr(params.Q),
		Status:       string(lo.FromPtr(params.Status)),
		Role:         string(lo.FromPtr(params.Role)),
		AfterSortKey: page.After.SortKey,
		AfterID:      page.After.ID,
		RowLimit:     page.RowLimit,
	})
	members, nextCursor := pagination.BuildPage(page, rows, func(row db.SearchManagedMembersRow) (api.ManagedMember, pagination.SearchKey) {
		return buildManagedMember(row), pagination.SearchKey{SortKey: row.SortKey, ID: row.ID}
	})
	return api.ListManagedMembers200JSONResponse{Items: members, NextCursor: nextCursor}, err
}

func buildManagedMember(row db.SearchManagedMembersRow) api.ManagedMember {
	member := api.ManagedMember{
		ID:               row.ID,
		Name:             row.Name,
		Email:            lo.FromPtr(row.Email),
		Status:           api.MemberStatus(row.Status),
		Role:             api.MemberRole(row.Role),
		SuspensionReason: row.SuspensionReason,
		CreatedAt:        row.CreatedAt,
	}
	// The admin role gives no access to the photo of a hidden profile.
	if row.Status == db.MemberStatusApproved && !row.IsBlocked {
		member.PhotoKey = row.PhotoKey
	}
	return member
}
