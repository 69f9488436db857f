package notification

import "porchlight/internal/jobs"

// RegisterJobs adds the package's background jobs to the registry.
func (h *Handler) RegisterJobs(registry *jobs.Registry) {}
