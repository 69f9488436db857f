package server

import (
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"

	"porchlight/internal/access"
	"porchlight/internal/contract"
	"porchlight/internal/ratelimit"
)

// guard applies the access policy and the rate limits.
type guard struct {
	authenticate          func(ctx context.Context, token string) (access.Viewer, error)
	authenticationTimeout time.Duration
	clientAddresses       clientAddressStrategy
	signInLimiter         *ratelimit.Limiter[string]
	writeLimiter          *ratelimit.Limiter[uuid.UUID]
}

// authorizeRequest returns the request with its viewer in the context.
func (g *guard) authorizeRequest(r *http.Request, operation *contract.Operation) (*http.Request, error) {
	level := access.GetLevel(operation.ID, operation.Path)
	isWrite := operation.Method != http.MethodGet

	if level == access.LevelPublic {
		if isWrite {
			return r, g.signInLimiter.TakeToken(g.clientAddresses.getRateLimitKey(r))
		}
		return r, nil
	}

	// This limit keeps an upload or a download from waiting on a hung database for its whole timeout.
	ctx, cancel := context.WithTimeout(r.Context(), g.authenticationTimeout)
	defer cancel()
	viewer, err := g.authenticate(ctx, getBearerToken(r))
	if err != nil {
		return nil, err
	}
	if err := access.Authorize(viewer, level); err != nil {
		return nil, err
	}
	if isWrite {
		if err := g.writeLimiter.TakeToken(viewer.ID); err != nil {
			return nil, err
		}
	}
	return r.WithContext(access.WithViewer(r.Context(), viewer)), nil
}

func getBearerToken(r *http.Request) string {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}
