package auth

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"porchlight/internal/db"
	"porchlight/internal/mail"
	"porchlight/internal/store"
)

type announceEmailChangeArgs struct {
	NoticeID uuid.UUID `json:"noticeId"`
}

func (announceEmailChangeArgs) Kind() string { return "announce_email_change" }

func queueEmailChangeNotice(ctx context.Context, tx *store.Tx, previous db.Member, newEmail string) error {
	noticeID, err := tx.CreateEmailChangeNotice(ctx, db.CreateEmailChangeNoticeParams{
		MemberID: previous.ID, PreviousEmail: *previous.Email, NewEmail: newEmail,
	})
	if err != nil {
		return err
	}
	return tx.EnqueueJob(ctx, announceEmailChangeArgs{NoticeID: noticeID})
}

// announceEmailChange tells the previous address, then forgets it.
func (h *Handler) announceEmailChange(ctx context.Context, args announceEmailChangeArgs) error {
	notice, err := h.Store.GetEmailChangeNotice(ctx, args.NoticeID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return err
	}
	community, err := h.Store.GetCommunity(ctx)
	if err != nil {
		return err
	}
	err = h.Mailer.Send(ctx, mail.Message{
		To:      notice.PreviousEmail,
		Subject: "Your Porchlight email address was changed",
		Paragraphs: []string{
			"Your account now uses " + notice.NewEmail + ". Sign-in codes and updates go there from now on.",
			"If you didn't make this change, contact " + lo.FromPtrOr(community.ContactEmail, "an admin of your community") + " right away.",
		},
	})
	// A member often changes address because the previous mailbox no longer exists.
	if err != nil && !errors.Is(err, mail.ErrRecipientRejected) {
		return err
	}
	return h.Store.DeleteEmailChangeNotice(ctx, notice.ID)
}
