package stay

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight/internal/db"
	"porchlight/internal/jobs"
	"porchlight/internal/notification"
	"porchlight/internal/store"
)

const answerReminderDelay = 48 * time.Hour

// step is a change that the passing of time makes to a locked request.
type step func(ctx context.Context, tx *store.Tx, request db.StayRequest) error

// RegisterJobs adds the package's background jobs to the registry.
func (h *Handler) RegisterJobs(registry *jobs.Registry) {
	registry.AddPeriodicJob("advance_stay_requests", time.Hour, h.advanceRequests)
}

// advanceRequests applies each due step in a transaction of its own, so that one failure delays no
// other request.
func (h *Handler) advanceRequests(ctx context.Context) error {
	now := h.Store.Now()
	candidates, err := h.Store.ListStayJobCandidates(ctx, now)
	if err != nil {
		return err
	}
	var failures []error
	for _, candidate := range candidates {
		if getDueStep(candidate, now) == nil {
			continue
		}
		if err := h.Store.Transact(ctx, func(tx *store.Tx) error { return advanceRequest(ctx, tx, candidate) }); err != nil {
			failures = append(failures, fmt.Errorf("advance request %s: %w", candidate.ID, err))
		}
	}
	return errors.Join(failures...)
}

// advanceRequest selects the step under the locks, so that concurrent runs apply it once.
func advanceRequest(ctx context.Context, tx *store.Tx, candidate db.StayRequest) error {
	if _, err := tx.LockMembers(ctx, getPartyIDs(candidate)); err != nil {
		return err
	}
	requests, err := lockRequests(ctx, tx, candidate.ID)
	if err != nil {
		return err
	}
	if applyStep := getDueStep(requests[0], tx.Now); applyStep != nil {
		return applyStep(ctx, tx, requests[0])
	}
	return nil
}

func getDueStep(request db.StayRequest, now time.Time) step {
	isPending, isAccepted := request.Status == db.RequestStatusPending, request.Status == db.RequestStatusAccepted
	isAnsweredByProposal := lo.FromPtr(request.ProposerID) == request.HostID
	today := getToday(request, now)
	switch {
	case isPending && getStatus(request, now) == db.RequestStatusExpired:
		return expireRequest
	case isPending && !isAnsweredByProposal && !request.AnswerReminderSent && now.Sub(request.CreatedAt) >= answerReminderDelay:
		return sendAnswerReminder
	case isAccepted && today > request.CheckOut:
		return completeStay
	case isAccepted && !request.ArrivalReminderSent && today.AddDays(1) == request.CheckIn:
		return sendArrivalReminder
	default:
		return nil
	}
}

func expireRequest(ctx context.Context, tx *store.Tx, request db.StayRequest) error {
	return changeStatus(ctx, tx, request, event{
		eventType:        db.StayEventTypeExpired,
		notificationType: db.NotificationTypeRequestExpired,
		recipientIDs:     []uuid.UUID{request.GuestID},
	})
}

func completeStay(ctx context.Context, tx *store.Tx, request db.StayRequest) error {
	return changeStatus(ctx, tx, request, event{
		eventType:        db.StayEventTypeCompleted,
		notificationType: db.NotificationTypeReviewPrompt,
		recipientIDs:     getPartyIDs(request),
	})
}

func sendAnswerReminder(ctx context.Context, tx *store.Tx, request db.StayRequest) error {
	request.AnswerReminderSent = true
	return sendReminder(ctx, tx, request, db.NotificationTypeRequestReminder, request.HostID)
}

func sendArrivalReminder(ctx context.Context, tx *store.Tx, request db.StayRequest) error {
	request.ArrivalReminderSent = true
	return sendReminder(ctx, tx, request, db.NotificationTypeStayReminder, getPartyIDs(request)...)
}

func sendReminder(ctx context.Context, tx *store.Tx, request db.StayRequest, reminderType db.NotificationType, recipientIDs ...uuid.UUID) error {
	if err := saveRequest(ctx, tx, request); err != nil {
		return err
	}
	return notification.Create(ctx, tx, notification.Notification{Type: reminderType, RequestID: &request.ID}, recipientIDs...)
}
