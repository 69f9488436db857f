package post

import (
	"context"

	"github.com/google/uuid"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
	"porchlight/internal/notification"
	"porchlight/internal/pagination"
	"porchlight/internal/store"
)

func (h *Handler) ListReplies(ctx context.Context, request api.ListRepliesRequestObject) (api.ListRepliesResponseObject, error) {
	_, err := h.Store.GetVisiblePost(ctx, db.GetVisiblePostParams{ViewerID: access.GetViewer(ctx).ID, PostID: request.PostID})
	if err != nil {
		return nil, err
	}
	page, err := h.getReplyPage(ctx, request.PostID, request.Params.Cursor, request.Params.Limit)
	return api.ListReplies200JSONResponse(page), err
}

// getReplyPage expects the caller to have checked the post's visibility.
func (h *Handler) getReplyPage(ctx context.Context, postID uuid.UUID, cursor *string, limit *int) (api.ReplyPage, error) {
	page, err := pagination.ParsePage(cursor, limit, pagination.OldestFirst)
	if err != nil {
		return api.ReplyPage{}, err
	}
	viewerID := access.GetViewer(ctx).ID
	rows, err := h.Store.ListReplies(ctx, db.ListRepliesParams{
		ViewerID: viewerID, PostID: postID, AfterTime: page.After.Time, AfterID: page.After.ID, RowLimit: page.RowLimit,
	})
	replies, nextCursor := pagination.BuildPage(page, rows, func(row db.ListRepliesRow) (api.Reply, pagination.TimeKey) {
		reply := buildReply(row.Reply, access.BuildMemberSummary(viewerID, row.MemberSummary))
		return reply, pagination.TimeKey{Time: reply.CreatedAt, ID: reply.ID}
	})
	return api.ReplyPage{Items: replies, NextCursor: nextCursor}, err
}

func (h *Handler) CreateReply(ctx context.Context, request api.CreateReplyRequestObject) (api.CreateReplyResponseObject, error) {
	var reply api.Reply
	err := h.Store.Transact(ctx, func(tx *store.Tx) error {
		post, err := lockVisiblePost(ctx, tx, request.PostID)
		if err != nil {
			return err
		}
		insertedRowCount, err := tx.CreateReply(ctx, db.CreateReplyParams{
			PostID: post.ID, AuthorID: access.GetViewer(ctx).ID, ClientID: request.Body.ClientID, Text: request.Body.Text, Now: tx.Now,
		})
		if err != nil {
			return err
		}
		if insertedRowCount == 0 {
			reply, err = saveRetriedReply(ctx, tx, post.ID, *request.Body)
			return err
		}
		if reply, err = getOwnReply(ctx, tx, request.Body.ClientID); err != nil {
			return err
		}
		return notifyParticipants(ctx, tx, post.ID, reply)
	})
	return api.CreateReply201JSONResponse(reply), err
}

func (h *Handler) UpdateReply(ctx context.Context, request api.UpdateReplyRequestObject) (api.UpdateReplyResponseObject, error) {
	var reply api.Reply
	err := h.Store.Transact(ctx, func(tx *store.Tx) error {
		if _, err := access.LockViewer(ctx, tx); err != nil {
			return err
		}
		clientID, err := tx.UpdateReply(ctx, db.UpdateReplyParams{
			ID: request.ReplyID, ViewerID: access.GetViewer(ctx).ID, Text: request.Body.Text, Now: tx.Now,
		})
		if err != nil {
			return err
		}
		reply, err = getOwnReply(ctx, tx, clientID)
		return err
	})
	return api.UpdateReply200JSONResponse(reply), err
}

// DeleteReply also works on a post that the viewer can no longer see.
func (h *Handler) DeleteReply(ctx context.Context, request api.DeleteReplyRequestObject) (api.DeleteReplyResponseObject, error) {
	_, err := h.Store.DeleteOwnReply(ctx, db.DeleteOwnReplyParams{ID: request.ReplyID, AuthorID: access.GetViewer(ctx).ID})
	return api.DeleteReply204Response{}, err
}

// saveRetriedReply keeps an edit of the text that was made after a lost response.
func saveRetriedReply(ctx context.Context, tx *store.Tx, postID uuid.UUID, input api.NewReplyInput) (api.Reply, error) {
	updatedRowCount, err := tx.UpdateRetriedReply(ctx, db.UpdateRetriedReplyParams{
		PostID: postID, AuthorID: access.GetViewer(ctx).ID, ClientID: input.ClientID, Text: input.Text, Now: tx.Now,
	})
	if err != nil {
		return api.Reply{}, err
	}
	if updatedRowCount == 0 {
		return api.Reply{}, apperror.NewInvalidField("clientId", "was already used on another post")
	}
	return getOwnReply(ctx, tx, input.ClientID)
}

func getOwnReply(ctx context.Context, tx *store.Tx, clientID string) (api.Reply, error) {
	viewerID := access.GetViewer(ctx).ID
	row, err := tx.GetReplyByClientID(ctx, db.GetReplyByClientIDParams{AuthorID: viewerID, ClientID: clientID})
	return buildReply(row.Reply, access.BuildMemberSummary(viewerID, row.MemberSummary)), err
}

func notifyParticipants(ctx context.Context, tx *store.Tx, postID uuid.UUID, reply api.Reply) error {
	recipientIDs, err := tx.ListReplyRecipientIDs(ctx, db.ListReplyRecipientIDsParams{PostID: postID, ReplyID: reply.ID})
	if err != nil {
		return err
	}
	return notification.Create(ctx, tx, notification.Notification{
		Type: db.NotificationTypePostReply, ActorID: &reply.Author.ID, PostID: &postID, ReplyID: &reply.ID,
	}, recipientIDs...)
}
