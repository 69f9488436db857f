package server

import (
	"context"
	"time"

	"porchlight/internal/api"
	"porchlight/internal/store"
)

// readinessTimeout is shorter than the usual timeout of a proxy's health check.
const readinessTimeout = 3 * time.Second

type healthHandler struct {
	store *store.Store
}

func (*healthHandler) GetLiveness(context.Context, api.GetLivenessRequestObject) (api.GetLivenessResponseObject, error) {
	return api.GetLiveness200Response{}, nil
}

func (h *healthHandler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	return api.GetReadiness200Response{}, h.store.Pool.Ping(ctx)
}
