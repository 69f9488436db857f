package admission

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"porchlight/internal/db"
	"porchlight/internal/mail"
)

type emailDecisionArgs struct {
	MemberID uuid.UUID       `json:"memberId"`
	Status   db.MemberStatus `json:"status"`
}

func (emailDecisionArgs) Kind() string { return "email_application_decision" }

var decisionMessages = map[db.MemberStatus]mail.Message{
	db.MemberStatusApproved: {
		Subject: "Welcome to Porchlight",
		Paragraphs: []string{
			"Your application was approved.",
			"Open the app to complete your profile, meet the other fellows and find a place to stay.",
		},
	},
	db.MemberStatusRejected: {
		Subject: "About your Porchlight application",
		Paragraphs: []string{
			"Thank you for applying. The community's admins weren't able to approve your application.",
			"If you think this is a mistake, open the app to see how to contact them.",
		},
	},
}

// emailDecision sends nothing if the member's status changed again before the job ran.
func (h *Handler) emailDecision(ctx context.Context, args emailDecisionArgs) error {
	applicant, err := h.Store.GetMember(ctx, args.MemberID)
	if err != nil || applicant.Status != args.Status {
		return err
	}
	message := decisionMessages[args.Status]
	message.To = *applicant.Email
	err = h.Mailer.Send(ctx, message)
	if errors.Is(err, mail.ErrRecipientRejected) {
		return river.JobCancel(err)
	}
	return err
}
