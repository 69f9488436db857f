package post

import (
	"context"

	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/pagination"
)

func (h *Handler) ListPosts(ctx context.Context, request api.ListPostsRequestObject) (api.ListPostsResponseObject, error) {
	page, err := pagination.ParsePage(request.Params.Cursor, request.Params.Limit, pagination.NewestFirst)
	if err != nil {
		return nil, err
	}
	rows, err := h.listFeedRows(ctx, request.Params.Kind, page)
	if err != nil {
		return nil, err
	}
	viewerID, now := access.GetViewer(ctx).ID, h.Store.Now()
	posts, nextCursor := pagination.BuildPage(page, rows, func(row db.ListPostsRow) (api.Post, pagination.TimeKey) {
		return buildPost(viewerID, row, now), pagination.TimeKey{Time: row.Post.CreatedAt, ID: row.Post.ID}
	})
	return api.ListPosts200JSONResponse{Items: posts, NextCursor: nextCursor}, nil
}

func (h *Handler) listFeedRows(ctx context.Context, kind *api.PostKind, page pagination.TimePage) ([]db.ListPostsRow, error) {
	viewerID := access.GetViewer(ctx).ID
	if kind == nil {
		return h.Store.ListPosts(ctx, db.ListPostsParams{
			ViewerID: viewerID, AfterTime: page.After.Time, AfterID: page.After.ID, RowLimit: page.RowLimit,
		})
	}
	rows, err := h.Store.ListPostsByKind(ctx, db.ListPostsByKindParams{
		ViewerID: viewerID, Kind: db.PostKind(*kind), AfterTime: page.After.Time, AfterID: page.After.ID, RowLimit: page.RowLimit,
	})
	return lo.Map(rows, func(row db.ListPostsByKindRow, _ int) db.ListPostsRow { return db.ListPostsRow(row) }), err
}
