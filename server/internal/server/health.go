package server

import (
	"context"

	"porchlight/internal/api"
	"porchlight/internal/store"
)

type healthHandler struct {
	store *store.Store
}

func (*healthHandler) GetLiveness(context.Context, api.GetLivenessRequestObject) (api.GetLivenessResponseObject, error) {
	return api.GetLiveness200Response{}, nil
}

func (h *healthHandler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	return api.GetReadiness200Response{}, h.store.Pool.Ping(ctx)
}
