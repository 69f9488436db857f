package member

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/gazetteer"
	"porchlight/internal/media"
	"porchlight/internal/store"
)

func (h *Handler) UpdateProfile(ctx context.Context, request api.UpdateProfileRequestObject) (api.UpdateProfileResponseObject, error) {
	viewerID := access.GetViewer(ctx).ID
	params, err := buildProfileParams(viewerID, *request.Body)
	if err != nil {
		return nil, err
	}
	var photoKeys []string
	if params.PhotoKey != nil {
		photoKeys = []string{*params.PhotoKey}
	}
	viewer, err := h.updateViewer(ctx, func(tx *store.Tx) (db.Member, error) {
		if err := media.SetAttachments(ctx, tx, viewerID, db.MediaParentTypeMember, viewerID, photoKeys); err != nil {
			return db.Member{}, err
		}
		return tx.UpdateProfile(ctx, params)
	})
	return api.UpdateProfile200JSONResponse(viewer), err
}

func (h *Handler) UpdatePrivacySettings(ctx context.Context, request api.UpdatePrivacySettingsRequestObject) (api.UpdatePrivacySettingsResponseObject, error) {
	viewer, err := h.updateViewer(ctx, func(tx *store.Tx) (db.Member, error) {
		return tx.UpdatePrivacySettings(ctx, db.UpdatePrivacySettingsParams{
			ID:               access.GetViewer(ctx).ID,
			ShowLocation:     request.Body.ShowLocation,
			ShowOrganization: request.Body.ShowOrganization,
			DirectoryVisible: request.Body.DirectoryVisible,
		})
	})
	return api.UpdatePrivacySettings200JSONResponse(viewer), err
}

// updateViewer runs update with the viewer's row locked, and returns the updated record.
func (h *Handler) updateViewer(ctx context.Context, update func(*store.Tx) (db.Member, error)) (api.Viewer, error) {
	var viewer api.Viewer
	err := h.Store.Transact(ctx, func(tx *store.Tx) error {
		if _, err := access.LockViewer(ctx, tx); err != nil {
			return err
		}
		row, err := update(tx)
		if err != nil {
			return err
		}
		viewer, err = BuildViewer(ctx, tx.Queries, row)
		return err
	})
	return viewer, err
}

func buildProfileParams(memberID uuid.UUID, input api.ProfileInput) (db.UpdateProfileParams, error) {
	params := db.UpdateProfileParams{
		ID:               memberID,
		Name:             input.Name,
		PhotoKey:         input.PhotoKey,
		Bio:              input.Bio,
		Organization:     input.Organization,
		ShowLocation:     input.ShowLocation,
		ShowOrganization: input.ShowOrganization,
		DirectoryVisible: input.DirectoryVisible,
	}
	if input.PlaceID != nil {
		place, err := gazetteer.ResolvePlaceID(*input.PlaceID)
		if err != nil {
			return params, err
		}
		params.PlaceID, params.City, params.Country = &place.ID, place.City, place.Country
		params.CityLat, params.CityLng = &place.Lat, &place.Lng
	}
	if rawURL := lo.FromPtr(input.LinkedinURL); rawURL != "" {
		canonicalURL, err := canonicalizeLinkedinURL(rawURL)
		if err != nil {
			return params, err
		}
		params.LinkedinURL = &canonicalURL
	}
	return params, nil
}
