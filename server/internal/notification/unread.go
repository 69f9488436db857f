package notification

import (
	"context"
	"time"

	"github.com/riverqueue/river"

	"porchlight/internal/db"
	"porchlight/internal/store"
)

const (
	unreadEmailDelay = 15 * time.Minute
	claimBatchSize   = 500
)

// queueUnreadEmails queues one email for each notification and thread that has stayed unread.
func (h *Handler) queueUnreadEmails(ctx context.Context) error {
	for {
		var emails []river.JobArgs
		err := h.Store.Transact(ctx, func(tx *store.Tx) (err error) {
			if emails, err = claimUnreadBatch(ctx, tx); err != nil {
				return err
			}
			return tx.EnqueueJobs(ctx, emails)
		})
		if err != nil || len(emails) < claimBatchSize {
			return err
		}
	}
}

func claimUnreadBatch(ctx context.Context, tx *store.Tx) ([]river.JobArgs, error) {
	cutoff := tx.Now.Add(-unreadEmailDelay)
	notifications, err := tx.ClaimUnreadNotifications(ctx, db.ClaimUnreadNotificationsParams{Cutoff: cutoff, RowLimit: claimBatchSize})
	if err != nil {
		return nil, err
	}
	threads, err := tx.ClaimUnreadThreads(ctx, db.ClaimUnreadThreadsParams{Cutoff: cutoff, RowLimit: claimBatchSize})
	if err != nil {
		return nil, err
	}

	var emails []river.JobArgs
	for _, row := range notifications {
		emails = append(emails, emailNotificationArgs{MemberID: row.MemberID, NotificationID: row.ID})
	}
	for _, row := range threads {
		emails = append(emails, emailThreadArgs(row))
	}
	return emails, nil
}
