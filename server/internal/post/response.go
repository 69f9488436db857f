package post

import (
	"context"
	"time"

	"github.com/google/uuid"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
)

// getVisiblePost returns a post as the viewer sees it, or a not-found error.
func (h *Handler) getVisiblePost(ctx context.Context, postID uuid.UUID) (api.Post, error) {
	viewerID := access.GetViewer(ctx).ID
	row, err := h.Store.GetPostDetail(ctx, db.GetPostDetailParams{ViewerID: viewerID, PostID: postID})
	if err != nil {
		return api.Post{}, err
	}
	return buildPost(viewerID, db.ListPostsRow(row), h.Store.Now()), nil
}

func buildPost(viewerID uuid.UUID, detail db.ListPostsRow, now time.Time) api.Post {
	row := detail.Post
	schedule := getSchedule(row)
	post := api.Post{
		ID:              row.ID,
		Author:          access.BuildMemberSummary(viewerID, detail.MemberSummary),
		Kind:            api.PostKind(row.Kind),
		Title:           row.Title,
		Body:            row.Body,
		PhotoKeys:       row.PhotoKeys,
		Visibility:      api.PostVisibility(row.Visibility),
		Place:           schedule.place,
		EventStart:      row.EventStart,
		EventEnd:        row.EventEnd,
		EventStartLocal: schedule.formatLocalTime(row.EventStart),
		EventEndLocal:   schedule.formatLocalTime(row.EventEnd),
		TravelFrom:      row.TravelFrom,
		TravelTo:        row.TravelTo,
		Ended:           schedule.hasEnded(now),
		Cancelled:       row.CancelledAt != nil,
		ReplyCount:      detail.ReplyCount,
		AttendeeCount:   detail.AttendeeCount,
		Attending:       detail.IsAttending,
		CreatedAt:       row.CreatedAt,
		EditedAt:        row.EditedAt,
	}
	if row.Kind == db.PostKindTravel {
		post.TravelCity = &schedule.place.City
	}
	return post
}

func buildReply(row db.Reply, author api.MemberSummary) api.Reply {
	return api.Reply{ID: row.ID, Author: author, Text: row.Text, CreatedAt: row.CreatedAt, EditedAt: row.EditedAt}
}
