package post

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
)

// getVisiblePost returns a post as the viewer sees it, or a not-found error.
func (h *Handler) getVisiblePost(ctx context.Context, postID uuid.UUID) (api.Post, error) {
	viewerID := access.GetViewer(ctx).ID
	row, err := h.Store.GetVisiblePost(ctx, db.GetVisiblePostParams{ViewerID: viewerID, PostID: postID})
	if err != nil {
		return api.Post{}, err
	}
	posts := []api.Post{buildPost(row.Post, access.BuildMemberSummary(viewerID, row.MemberSummary), h.Store.Now())}
	err = h.addActivity(ctx, posts)
	return posts[0], err
}

// addActivity sets the counts and the viewer's attendance on each post, with one query.
func (h *Handler) addActivity(ctx context.Context, posts []api.Post) error {
	rows, err := h.Store.ListPostActivity(ctx, db.ListPostActivityParams{
		ViewerID: access.GetViewer(ctx).ID,
		PostIds:  lo.Map(posts, func(post api.Post, _ int) uuid.UUID { return post.ID }),
	})
	if err != nil {
		return err
	}
	activityByPostID := lo.KeyBy(rows, func(row db.ListPostActivityRow) uuid.UUID { return row.ID })
	for index := range posts {
		post := &posts[index]
		activity := activityByPostID[post.ID]
		post.ReplyCount, post.AttendeeCount, post.Attending = activity.ReplyCount, activity.AttendeeCount, activity.Attending
	}
	return nil
}

func buildPost(row db.Post, author api.MemberSummary, now time.Time) api.Post {
	schedule := getSchedule(row)
	post := api.Post{
		ID:              row.ID,
		Author:          author,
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
