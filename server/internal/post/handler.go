// Package post serves the community feed: posts, their replies and the attendees of events.
//
// A write locks the viewer and then the post, so a reply or an attendance cannot race a change of
// the post's visibility.
package post

import (
	"porchlight/internal/jobs"
	"porchlight/internal/store"
)

// Handler implements the operations tagged post.
type Handler struct {
	Store *store.Store
}

// RegisterJobs adds the package's background jobs to the registry.
func (h *Handler) RegisterJobs(registry *jobs.Registry) {
	registry.AddPeriodicJob("delete_cancelled_events", cleanupInterval, h.deleteCancelledEvents)
}
