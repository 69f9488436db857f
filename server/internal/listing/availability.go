package listing

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/samber/lo"

	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/calendar"
	"porchlight/internal/db"
	"porchlight/internal/store"
)

// The rules that the SQL function first_failed_stay_rule names, in the order in which it checks them.
const (
	RulePublished       = "published"
	RuleAcceptingGuests = "accepting_guests"
	RuleCapacity        = "capacity"
	RuleMaxNights       = "max_nights"
	RuleNotice          = "notice"
	RuleAvailableNights = "available_nights"
)

// RefreshAvailability stores the listing's available nights: its open ranges, minus its blocked
// ranges, minus its accepted and completed stays. Call it with the listing locked, after changing
// any of the three.
func RefreshAvailability(ctx context.Context, tx *store.Tx, listingID uuid.UUID) error {
	return tx.RefreshAvailableNights(ctx, listingID)
}

// BuildNightRanges converts a result of the SQL function requestable_nights. The ranges are in
// chronological order and never adjacent.
func BuildNightRanges(nights pgtype.Multirange[pgtype.Range[pgtype.Date]]) []api.NightRange {
	return lo.Map(nights, func(halfOpen pgtype.Range[pgtype.Date], _ int) api.NightRange {
		return api.NightRange{
			Start: calendar.Date(halfOpen.Lower.Time.Format(time.DateOnly)),
			End:   calendar.Date(halfOpen.Upper.Time.AddDate(0, 0, -1).Format(time.DateOnly)),
		}
	})
}

// FindNextAvailable returns the first range that has a night on or after checkIn. Without checkIn or
// such a range it returns the first range, and without any it returns nil.
func FindNextAvailable(ranges []api.NightRange, checkIn *calendar.Date) *api.NightRange {
	return lo.EmptyableToPtr(lo.FindOrElse(ranges, lo.FirstOrEmpty(ranges), func(nights api.NightRange) bool {
		return checkIn != nil && nights.End >= *checkIn
	}))
}

func replaceAvailability(ctx context.Context, tx *store.Tx, listingID uuid.UUID, ranges []api.AvailabilityRange) error {
	for index, nights := range ranges {
		if nights.End < nights.Start {
			return apperror.NewInvalidField(fmt.Sprintf("availability.%d.end", index), "must not be before start")
		}
	}
	encodedRanges, err := json.Marshal(ranges)
	if err != nil {
		return err
	}
	if err := tx.DeleteAvailabilityRanges(ctx, listingID); err != nil {
		return err
	}
	if err := tx.CreateAvailabilityRanges(ctx, db.CreateAvailabilityRangesParams{ListingID: listingID, Ranges: encodedRanges}); err != nil {
		return err
	}
	return RefreshAvailability(ctx, tx, listingID)
}

func listAvailability(ctx context.Context, queries *db.Queries, listingID uuid.UUID) ([]api.AvailabilityRange, error) {
	rows, err := queries.ListAvailabilityRanges(ctx, listingID)
	return lo.Map(rows, func(row db.ListAvailabilityRangesRow, _ int) api.AvailabilityRange {
		return api.AvailabilityRange{Kind: api.AvailabilityKind(row.Kind), Start: row.StartDate, End: row.EndDate}
	}), err
}

func listBookedNights(ctx context.Context, queries *db.Queries, listingID uuid.UUID) ([]api.NightRange, error) {
	rows, err := queries.ListBookedNights(ctx, listingID)
	return lo.Map(rows, func(row db.ListBookedNightsRow, _ int) api.NightRange {
		return api.NightRange{Start: row.FirstNight, End: row.LastNight}
	}), err
}
