package moderation

import (
	"context"
	"time"

	"porchlight/internal/jobs"
)

// A report, with its snapshot, is kept this long after its resolution.
const reportRetention = 90 * 24 * time.Hour

// RegisterJobs adds the package's background jobs to the registry.
func (h *Handler) RegisterJobs(registry *jobs.Registry) {
	registry.AddPeriodicJob("delete_resolved_reports", time.Hour, h.deleteResolvedReports)
}

func (h *Handler) deleteResolvedReports(ctx context.Context) error {
	return h.Store.DeleteResolvedReports(ctx, h.Store.Now().Add(-reportRetention))
}
