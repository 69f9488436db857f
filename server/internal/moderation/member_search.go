package moderation

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/pagination"
	"porchlight/internal/store"
)

func (h *Handler) ListManagedMembers(ctx context.Context, request api.ListManagedMembersRequestObject) (api.ListManagedMembersResponseObject, error) {
	params := request.Params
	page, err := pagination.ParsePage(params.Cursor, params.Limit, uuid.Nil)
	if err != nil {
		return nil, err
	}
	rows, err := store.QueryWithCustomPlan(ctx, h.Store, (*db.Queries).SearchManagedMembers, db.SearchManagedMembersParams{
		ViewerID:   access.GetViewer(ctx).ID,
		SearchText: lo.FromPtr(params.Q),
		Status:     (*db.MemberStatus)(params.Status),
		Role:       (*db.MemberRole)(params.Role),
		AfterID:    page.After,
		RowLimit:   page.RowLimit,
	})
	members, nextCursor := pagination.BuildPage(page, rows, func(row db.SearchManagedMembersRow) (api.ManagedMember, uuid.UUID) {
		return buildManagedMember(row), row.Member.ID
	})
	return api.ListManagedMembers200JSONResponse{Items: members, NextCursor: nextCursor}, err
}

func buildManagedMember(row db.SearchManagedMembersRow) api.ManagedMember {
	member := api.ManagedMember{
		ID:               row.Member.ID,
		Name:             row.Member.Name,
		Email:            lo.FromPtr(row.Member.Email),
		Status:           api.MemberStatus(row.Member.Status),
		Role:             api.MemberRole(row.Member.Role),
		SuspensionReason: row.SuspensionReason,
		CreatedAt:        row.Member.CreatedAt,
	}
	// The admin role gives no access to the photo of a hidden profile.
	if row.Member.Status == db.MemberStatusApproved && !row.IsBlocked {
		member.PhotoKey = row.Member.PhotoKey
	}
	return member
}
