package stay

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
	"porchlight/internal/listing"
	"porchlight/internal/store"
)

var (
	errDateOrder              = apperror.New(http.StatusBadRequest, api.ErrorCodeCheckOutNotAfterCheckIn, "checkOut must be after checkIn")
	errOwnListing             = apperror.NewConflict(api.ErrorCodeOwnListing, "the guest is the listing's host")
	errNotPublished           = apperror.NewConflict(api.ErrorCodeListingNotPublished, "listing is not published")
	errNotAcceptingGuests     = apperror.NewConflict(api.ErrorCodeHostNotAcceptingGuests, "host is not accepting guests")
	errDatesNotAvailable      = apperror.NewConflict(api.ErrorCodeDatesNotAvailable, "dates not available")
	errDatesNoLongerAvailable = apperror.NewConflict(api.ErrorCodeDatesNoLongerAvailable, "dates no longer available")
)

// checkRules returns the error of the first rule that a stay at a locked listing fails.
func checkRules(ctx context.Context, tx *store.Tx, stay db.CheckStayRulesParams) error {
	if stay.CheckOut <= stay.CheckIn {
		return errDateOrder
	}
	stay.Now = tx.Now
	result, err := tx.CheckStayRules(ctx, stay)
	if err != nil {
		return err
	}
	switch result.FailedRule {
	case "":
		return nil
	case listing.RulePublished:
		return errNotPublished
	case listing.RuleAcceptingGuests:
		return errNotAcceptingGuests
	case listing.RuleCapacity:
		return apperror.NewConflict(api.ErrorCodeTooManyGuests, fmt.Sprintf("guests exceeds the capacity of %d", result.Capacity))
	case listing.RuleMaxNights:
		return apperror.NewConflict(api.ErrorCodeTooManyNights, fmt.Sprintf("night count exceeds maxNights of %d", result.MaxNights))
	case listing.RuleNotice:
		return apperror.NewConflict(api.ErrorCodeNoticeTooShort, fmt.Sprintf("checkIn must be on or after %s", result.EarliestCheckIn))
	case listing.RuleAvailableNights:
		return errDatesNotAvailable
	default:
		return fmt.Errorf("unknown stay rule %q", result.FailedRule)
	}
}

// checkDates checks an existing request on the given dates. Its own nights count as available.
func checkDates(ctx context.Context, tx *store.Tx, request db.StayRequest, dates api.StayDates, skipNotice bool) error {
	if request.ListingID == nil {
		return errNotPublished
	}
	if err := requireVisibleMember(ctx, tx, getOtherPartyID(request, access.GetViewer(ctx).ID)); err != nil {
		return err
	}
	return checkRules(ctx, tx, db.CheckStayRulesParams{
		ListingID:  *request.ListingID,
		RequestID:  &request.ID,
		CheckIn:    dates.CheckIn,
		CheckOut:   dates.CheckOut,
		Guests:     request.Guests,
		SkipNotice: skipNotice,
	})
}

// checkAcceptance checks every rule except notice, before a request or its new dates are accepted.
func checkAcceptance(ctx context.Context, tx *store.Tx, request db.StayRequest, dates api.StayDates) error {
	if dates.CheckIn < getToday(request, tx.Now) {
		return errDatesNoLongerAvailable
	}
	err := checkDates(ctx, tx, request, dates, true)
	if errors.Is(err, errDatesNotAvailable) {
		return errDatesNoLongerAvailable
	}
	return err
}

// requireVisibleMember fails as not found unless the member is approved and neither they nor the
// viewer has blocked the other.
func requireVisibleMember(ctx context.Context, tx *store.Tx, memberID uuid.UUID) error {
	_, err := tx.GetVisibleMemberSummary(ctx, db.GetVisibleMemberSummaryParams{ViewerID: access.GetViewer(ctx).ID, MemberID: memberID})
	return err
}
