// Package place serves the gazetteer.
package place

import (
	"context"

	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/gazetteer"
)

// Handler implements the operations tagged place.
type Handler struct{}

// SearchPlaces returns the gazetteer entries that best match the query.
func (*Handler) SearchPlaces(_ context.Context, request api.SearchPlacesRequestObject) (api.SearchPlacesResponseObject, error) {
	return api.SearchPlaces200JSONResponse(gazetteer.SearchPlaces(request.Params.Q)), nil
}

// GetPlace returns one gazetteer entry.
func (*Handler) GetPlace(_ context.Context, request api.GetPlaceRequestObject) (api.GetPlaceResponseObject, error) {
	place, found := gazetteer.FindPlace(request.PlaceID)
	if !found {
		return nil, apperror.ErrNotFound
	}
	return api.GetPlace200JSONResponse(place), nil
}
