// Package admission takes applications and lets admins decide on them.
package admission

import (
	"porchlight/internal/auth"
	"porchlight/internal/jobs"
	"porchlight/internal/mail"
	"porchlight/internal/store"
)

// Handler implements the operations tagged admission.
type Handler struct {
	Store  *store.Store
	Mailer mail.Mailer
	Secret auth.Secret
}

// RegisterJobs adds the package's background jobs to the registry.
func (h *Handler) RegisterJobs(registry *jobs.Registry) {
	jobs.AddWorker(registry, h.emailDecision)
}
