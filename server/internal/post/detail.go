package post

import (
	"context"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
)

const (
	detailReplyLimit    = 50
	detailAttendeeLimit = 4
)

func (h *Handler) GetPost(ctx context.Context, request api.GetPostRequestObject) (api.GetPostResponseObject, error) {
	post, err := h.getVisiblePost(ctx, request.PostID)
	if err != nil {
		return nil, err
	}
	replies, err := h.getReplyPage(ctx, post.ID, nil, new(detailReplyLimit))
	if err != nil {
		return nil, err
	}
	detail := api.PostDetail{Post: post, Replies: replies, Attendees: []api.MemberSummary{}}

	if post.AttendeeCount > 0 {
		attendees, err := h.getAttendeePage(ctx, post.ID, nil, new(detailAttendeeLimit))
		if err != nil {
			return nil, err
		}
		detail.Attendees = attendees.Items
	}
	if post.Author.ID == access.GetViewer(ctx).ID && post.Visibility == api.PostVisibilityConnections {
		detail.VisibilityLocked, err = h.Store.HasReplyFromOtherMember(ctx, db.HasReplyFromOtherMemberParams{
			PostID: post.ID, AuthorID: post.Author.ID,
		})
	}
	return api.GetPost200JSONResponse(detail), err
}
