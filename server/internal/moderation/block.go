package moderation

import (
	"context"

	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/chat"
	"porchlight/internal/db"
	"porchlight/internal/pagination"
	"porchlight/internal/realtime"
	"porchlight/internal/stay"
	"porchlight/internal/store"
)

func (h *Handler) GetBlockPreview(ctx context.Context, request api.GetBlockPreviewRequestObject) (api.GetBlockPreviewResponseObject, error) {
	viewerID := access.GetViewer(ctx).ID
	member, err := h.Store.GetBlockableMember(ctx, db.GetBlockableMemberParams{ViewerID: viewerID, MemberID: request.MemberID})
	if err != nil {
		return nil, err
	}
	selector := stay.Selector{MemberID: viewerID, OtherMemberID: &member.ID, IncludeInProgress: true}
	requests, err := stay.PreviewCancellations(ctx, h.Store.Queries, selector, h.Store.Now())
	inProgress, cancelled := lo.FilterReject(requests, func(open api.StayRequestSummary, _ int) bool { return open.InProgress })
	return api.GetBlockPreview200JSONResponse{
		Member:            api.MemberSummary{ID: member.ID, Name: member.Name, PhotoKey: lo.Ternary(member.IsVisible, member.PhotoKey, nil)},
		CancelledRequests: cancelled,
		HasStayInProgress: len(inProgress) > 0,
	}, err
}

func (h *Handler) BlockMember(ctx context.Context, request api.BlockMemberRequestObject) (api.BlockMemberResponseObject, error) {
	viewerID, blockedID := access.GetViewer(ctx).ID, request.MemberID
	return api.BlockMember204Response{}, h.Store.Transact(ctx, func(tx *store.Tx) error {
		if _, err := access.LockViewer(ctx, tx, blockedID); err != nil {
			return err
		}
		if _, err := tx.GetBlockableMember(ctx, db.GetBlockableMemberParams{ViewerID: viewerID, MemberID: blockedID}); err != nil {
			return err
		}
		if err := stay.CancelRequests(ctx, tx, stay.Selector{MemberID: viewerID, OtherMemberID: &blockedID}); err != nil {
			return err
		}
		if err := tx.CreateBlock(ctx, db.CreateBlockParams{BlockerID: viewerID, BlockedID: blockedID, Now: tx.Now}); err != nil {
			return err
		}
		if err := chat.RemoveConnection(ctx, tx, viewerID, blockedID); err != nil {
			return err
		}
		return realtime.PublishBadgeChange(ctx, tx, viewerID, blockedID)
	})
}

func (h *Handler) UnblockMember(ctx context.Context, request api.UnblockMemberRequestObject) (api.UnblockMemberResponseObject, error) {
	viewerID := access.GetViewer(ctx).ID
	return api.UnblockMember204Response{}, h.Store.Transact(ctx, func(tx *store.Tx) error {
		deletedRowCount, err := tx.DeleteBlock(ctx, db.DeleteBlockParams{BlockerID: viewerID, BlockedID: request.MemberID})
		if err != nil || deletedRowCount == 0 {
			return err
		}
		if err := realtime.PublishThreadsChange(ctx, tx, viewerID, request.MemberID); err != nil {
			return err
		}
		return realtime.PublishBadgeChange(ctx, tx, viewerID, request.MemberID)
	})
}

func (h *Handler) ListBlocks(ctx context.Context, request api.ListBlocksRequestObject) (api.ListBlocksResponseObject, error) {
	page, err := pagination.ParsePage(request.Params.Cursor, request.Params.Limit, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	rows, err := h.Store.ListBlocks(ctx, db.ListBlocksParams{
		BlockerID: access.GetViewer(ctx).ID, AfterTime: page.After.Time, AfterID: page.After.ID, RowLimit: page.RowLimit,
	})
	blocks, nextCursor := pagination.BuildPage(page, rows, func(row db.ListBlocksRow) (api.Block, pagination.TimeKey) {
		return api.Block{ID: row.ID, Name: row.Name, CreatedAt: row.CreatedAt}, pagination.TimeKey{Time: row.CreatedAt, ID: row.ID}
	})
	return api.ListBlocks200JSONResponse{Items: blocks, NextCursor: nextCursor}, err
}
