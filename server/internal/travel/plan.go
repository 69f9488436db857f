package travel

import (
	"context"

	"github.com/google/uuid"

	"porchlight/internal/access"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
)

// role is the viewer's relation to a travel plan.
type role int

const (
	roleTraveller role = iota
	roleHost
)

// getPlan returns a travel plan that the viewer can see, if the viewer has expectedRole in it.
func getPlan(ctx context.Context, queries *db.Queries, postID uuid.UUID, expectedRole role) (db.Post, error) {
	viewerID := access.GetViewer(ctx).ID
	row, err := queries.GetVisiblePost(ctx, db.GetVisiblePostParams{ViewerID: viewerID, PostID: postID})
	if err != nil {
		return db.Post{}, err
	}
	viewerRole := roleHost
	if row.Post.AuthorID == viewerID {
		viewerRole = roleTraveller
	}
	if row.Post.Kind != db.PostKindTravel || viewerRole != expectedRole {
		return db.Post{}, apperror.ErrNotFound
	}
	return row.Post, nil
}
