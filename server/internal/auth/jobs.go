package auth

import (
	"context"
	"errors"
	"time"

	"porchlight/internal/jobs"
)

// RegisterJobs adds the package's background jobs to the registry.
func (h *Handler) RegisterJobs(registry *jobs.Registry) {
	registry.AddPeriodicJob("delete_expired_credentials", time.Hour, h.deleteExpiredCredentials)
	jobs.AddWorker(registry, h.announceEmailChange)
}

func (h *Handler) deleteExpiredCredentials(ctx context.Context) error {
	now := h.Store.Now()
	return errors.Join(
		h.Store.DeleteExpiredEmailCodes(ctx, now.Add(-resendWindow)),
		h.Store.DeleteStaleEmailVerifications(ctx, now.Add(-failureResetInterval)),
		h.Store.DeleteExpiredPasskeyChallenges(ctx, now.Add(-challengeLifetime)),
		h.Store.DeleteIdleSessions(ctx, now.Add(-sessionIdleTimeout)),
	)
}
