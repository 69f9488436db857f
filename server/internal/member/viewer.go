package member

import (
	"context"

	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/gazetteer"
)

func (h *Handler) GetViewer(ctx context.Context, _ api.GetViewerRequestObject) (api.GetViewerResponseObject, error) {
	row, err := h.Store.GetMember(ctx, access.GetViewer(ctx).ID)
	if err != nil {
		return nil, err
	}
	viewer, err := BuildViewer(ctx, h.Store.Queries, row)
	return api.GetViewer200JSONResponse(viewer), err
}

// BuildViewer returns a member's record as they alone may see it.
func BuildViewer(ctx context.Context, queries *db.Queries, row db.Member) (api.Viewer, error) {
	community, err := queries.GetCommunity(ctx)
	if err != nil {
		return api.Viewer{}, err
	}
	return api.Viewer{
		ID:                row.ID,
		Email:             lo.FromPtr(row.Email),
		Status:            api.MemberStatus(row.Status),
		Role:              api.MemberRole(row.Role),
		Name:              row.Name,
		PhotoKey:          row.PhotoKey,
		Bio:               row.Bio,
		Organization:      row.Organization,
		Place:             findProfilePlace(row),
		LinkedinURL:       row.LinkedinURL,
		ShowLocation:      row.ShowLocation,
		ShowOrganization:  row.ShowOrganization,
		DirectoryVisible:  row.DirectoryVisible,
		ApplicationReason: lo.EmptyableToPtr(row.ApplicationReason),
		AppliedAt:         row.AppliedAt,
		CreatedAt:         row.CreatedAt,
		Community:         api.Community{Name: community.Name, Rules: community.Rules, ContactEmail: community.ContactEmail},
	}, nil
}

func findProfilePlace(row db.Member) *api.Place {
	if row.PlaceID == nil {
		return nil
	}
	place, found := gazetteer.FindPlace(*row.PlaceID)
	if !found {
		return nil
	}
	return &place
}
