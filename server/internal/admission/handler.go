// Package admission takes applications, keeps the roster that verifies them, and lets admins decide.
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
