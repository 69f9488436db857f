package stay

import (
	"context"

	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/calendar"
	"porchlight/internal/db"
	"porchlight/internal/store"
)

var errDatesUnchanged = apperror.NewConflict(api.ErrorCodeDatesUnchanged, "checkIn and checkOut equal the request's dates")

func (h *Handler) ProposeStayDates(ctx context.Context, call api.ProposeStayDatesRequestObject) (api.ProposeStayDatesResponseObject, error) {
	dates := *call.Body
	detail, err := h.runAction(ctx, call.RequestID, api.StayActionProposeDates, func(tx *store.Tx, request db.StayRequest) error {
		if dates == getDates(request) {
			return errDatesUnchanged
		}
		// The request itself gave notice for its check-in and for any later one.
		hasNotice := dates.CheckIn >= request.CheckIn
		if err := checkDates(ctx, tx, request, dates, hasNotice); err != nil {
			return err
		}
		proposed := buildViewerEvent(ctx, request, db.StayEventTypeDatesProposed, db.NotificationTypeDatesProposed)
		proposed.checkIn, proposed.checkOut = &dates.CheckIn, &dates.CheckOut
		request.ProposerID, request.ProposedCheckIn, request.ProposedCheckOut = proposed.actorID, &dates.CheckIn, &dates.CheckOut
		if err := saveRequest(ctx, tx, request); err != nil {
			return err
		}
		return recordEvent(ctx, tx, request, proposed)
	})
	return api.ProposeStayDates200JSONResponse(detail), err
}

func (h *Handler) AcceptStayDates(ctx context.Context, call api.AcceptStayDatesRequestObject) (api.AcceptStayDatesResponseObject, error) {
	dates := *call.Body
	detail, err := h.runAction(ctx, call.RequestID, api.StayActionAcceptDates, func(tx *store.Tx, request db.StayRequest) error {
		if dates != *buildDates(request.ProposedCheckIn, request.ProposedCheckOut) {
			return newNotAllowedError(api.StayActionAcceptDates, request)
		}
		if err := checkAcceptance(ctx, tx, request, dates); err != nil {
			return err
		}
		if dates.CheckIn != request.CheckIn {
			request.ArrivalReminderSent = false
		}
		request.CheckIn, request.CheckOut = dates.CheckIn, dates.CheckOut
		request.ExpiresAt = getExpiryTime(request.CreatedAt, request.CheckIn, request.TimeZone)
		accepted := buildViewerEvent(ctx, request, db.StayEventTypeDatesAccepted, db.NotificationTypeDatesAccepted)
		if err := closeProposal(ctx, tx, request, accepted); err != nil {
			return err
		}
		return refreshAvailability(ctx, tx, request)
	})
	return api.AcceptStayDates200JSONResponse(detail), err
}

func (h *Handler) DeclineStayDates(ctx context.Context, call api.DeclineStayDatesRequestObject) (api.DeclineStayDatesResponseObject, error) {
	detail, err := h.runAction(ctx, call.RequestID, api.StayActionDeclineDates, func(tx *store.Tx, request db.StayRequest) error {
		declined := buildViewerEvent(ctx, request, db.StayEventTypeDatesDeclined, db.NotificationTypeDatesDeclined)
		return closeProposal(ctx, tx, request, declined)
	})
	return api.DeclineStayDates200JSONResponse(detail), err
}

func (h *Handler) WithdrawStayDates(ctx context.Context, call api.WithdrawStayDatesRequestObject) (api.WithdrawStayDatesResponseObject, error) {
	detail, err := h.runAction(ctx, call.RequestID, api.StayActionWithdrawDates, func(tx *store.Tx, request db.StayRequest) error {
		return closeProposal(ctx, tx, request, event{eventType: db.StayEventTypeDatesWithdrawn, actorID: request.ProposerID})
	})
	return api.WithdrawStayDates200JSONResponse(detail), err
}

// closeProposal moves the proposed dates from the request to the event that answers them.
func closeProposal(ctx context.Context, tx *store.Tx, request db.StayRequest, answer event) error {
	answer.checkIn, answer.checkOut = request.ProposedCheckIn, request.ProposedCheckOut
	clearProposal(&request)
	if err := saveRequest(ctx, tx, request); err != nil {
		return err
	}
	return recordEvent(ctx, tx, request, answer)
}

func clearProposal(request *db.StayRequest) {
	request.ProposerID, request.ProposedCheckIn, request.ProposedCheckOut = nil, nil, nil
}

func getDates(request db.StayRequest) api.StayDates {
	return api.StayDates{CheckIn: request.CheckIn, CheckOut: request.CheckOut}
}

// buildDates pairs two nullable columns, which are both set or both NULL.
func buildDates(checkIn, checkOut *calendar.Date) *api.StayDates {
	if checkIn == nil {
		return nil
	}
	return &api.StayDates{CheckIn: *checkIn, CheckOut: *checkOut}
}
