package notification

import (
	"context"
	"errors"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"porchlight/internal/jobs"
	"porchlight/internal/mail"
)

// RegisterJobs adds the package's background jobs to the registry.
func (h *Handler) RegisterJobs(registry *jobs.Registry) {
	addDeliveryWorker(registry, h.pushNotification)
	addDeliveryWorker(registry, h.pushMessage)
	addDeliveryWorker(registry, h.emailNotification)
	addDeliveryWorker(registry, h.emailThread)
	registry.AddPeriodicJob("queue_unread_emails", time.Minute, h.queueUnreadEmails)
}

// addDeliveryWorker registers a job that ends without a retry when its subject has been read, hidden
// or deleted since it was queued, or when the recipient's address does not exist.
func addDeliveryWorker[Args river.JobArgs](registry *jobs.Registry, deliver func(context.Context, Args) error) {
	jobs.AddWorker(registry, func(ctx context.Context, args Args) error {
		err := deliver(ctx, args)
		if errors.Is(err, pgx.ErrNoRows) || errors.Is(err, mail.ErrRecipientRejected) {
			return nil
		}
		return err
	})
}
