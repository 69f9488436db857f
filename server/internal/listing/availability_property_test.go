package listing_test

import (
	"flag"
	"slices"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"porchlight/internal/api"
	"porchlight/internal/calendar"
	"porchlight/internal/db"
	"porchlight/internal/listing"
	"porchlight/internal/servertest"
)

// TestMain fixes the seed. The -rapid.seed flag overrides it.
func TestMain(m *testing.M) {
	lo.Must0(flag.Set("rapid.seed", "1"))
	m.Run()
}

const (
	today         = calendar.Date("2027-03-01")
	modelDayCount = 60
)

// availabilityModel decides night by night, with no range arithmetic.
type availabilityModel struct {
	ranges      []api.AvailabilityRange
	preferences api.HostingPreferences
	capacity    int
	takenNights []calendar.Date
}

func (m *availabilityModel) isAvailable(night calendar.Date) bool {
	isCoveredBy := func(kind api.AvailabilityKind) bool {
		return slices.ContainsFunc(m.ranges, func(nights api.AvailabilityRange) bool {
			return nights.Kind == kind && nights.Start <= night && night <= nights.End
		})
	}
	return isCoveredBy(api.AvailabilityKindOpen) && !isCoveredBy(api.AvailabilityKindBlocked) && !slices.Contains(m.takenNights, night)
}

func (m *availabilityModel) findFailedRule(nights []calendar.Date, guestCount int) string {
	switch {
	case !m.preferences.AcceptingGuests:
		return listing.RuleAcceptingGuests
	case guestCount > m.capacity:
		return listing.RuleCapacity
	case len(nights) > m.preferences.MaxNights:
		return listing.RuleMaxNights
	case today.CountDaysUntil(nights[0]) < m.preferences.MinNoticeDays:
		return listing.RuleNotice
	case !lo.EveryBy(nights, m.isAvailable):
		return listing.RuleAvailableNights
	default:
		return ""
	}
}

func (m *availabilityModel) listRequestableNights() []calendar.Date {
	return lo.Filter(listNights(today, modelDayCount), func(night calendar.Date, _ int) bool {
		return m.findFailedRule([]calendar.Date{night}, 1) == ""
	})
}

func listNights(first calendar.Date, nightCount int) []calendar.Date {
	return lo.Times(nightCount, first.AddDays)
}

var dateGenerator = rapid.Map(rapid.IntRange(-3, 25), today.AddDays)

func newRangeGenerator(kind api.AvailabilityKind, minNightCount, maxNightCount int) *rapid.Generator[api.AvailabilityRange] {
	return rapid.Custom(func(t *rapid.T) api.AvailabilityRange {
		start := dateGenerator.Draw(t, "start")
		nightCount := rapid.IntRange(minNightCount, maxNightCount).Draw(t, "nightCount")
		return api.AvailabilityRange{Kind: kind, Start: start, End: start.AddDays(nightCount - 1)}
	})
}

func drawModel(t *rapid.T) *availabilityModel {
	return &availabilityModel{
		ranges: slices.Concat(
			rapid.SliceOfN(newRangeGenerator(api.AvailabilityKindOpen, 4, 20), 1, 4).Draw(t, "open"),
			rapid.SliceOfN(newRangeGenerator(api.AvailabilityKindBlocked, 1, 4), 0, 2).Draw(t, "blocked"),
		),
		capacity: rapid.IntRange(2, 4).Draw(t, "capacity"),
		preferences: api.HostingPreferences{
			AcceptingGuests: rapid.IntRange(0, 9).Draw(t, "acceptingGuests") < 9,
			MaxNights:       rapid.IntRange(3, 6).Draw(t, "maxNights"),
			MinNoticeDays:   rapid.IntRange(0, 3).Draw(t, "minNoticeDays"),
		},
	}
}

func TestAvailabilityMatchesModel(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	host, guest := app.CreateMember("Inês Carvalho"), app.CreateMember("Daniel Kim")

	rapid.Check(t, func(t *rapid.T) {
		model := drawModel(t)
		published := host.PublishListing(
			servertest.WithAvailability(model.ranges...),
			func(input *api.ListingInput) { input.Capacity = &model.capacity },
		)
		host.SetHostingPreferences(model.preferences)

		for range 8 {
			nights := listNights(dateGenerator.Draw(t, "checkIn"), rapid.IntRange(1, 5).Draw(t, "nightCount"))
			checkIn, checkOut := nights[0], nights[0].AddDays(len(nights))
			guestCount := rapid.IntRange(1, 3).Draw(t, "guestCount")

			result, err := app.Store.CheckStayRules(t.Context(), db.CheckStayRulesParams{
				ListingID: published.ID, CheckIn: checkIn, CheckOut: checkOut, Guests: guestCount, Now: app.Clock.Now(),
			})

			require.NoError(t, err)
			require.Equal(t, model.findFailedRule(nights, guestCount), result.FailedRule)
			if result.FailedRule == "" {
				app.CreateAcceptedStay(host, guest, published.ID, checkIn, checkOut)
				model.takenNights = append(model.takenNights, nights...)
			}
		}

		detail := servertest.Decode[api.ListingDetail](guest.Get(buildPath(published)))
		calendarNights := lo.FlatMap(detail.AvailableNights, func(nights api.NightRange, _ int) []calendar.Date {
			return listNights(nights.Start, nights.Start.CountDaysUntil(nights.End)+1)
		})
		require.Equal(t, model.listRequestableNights(), calendarNights)
	})
}
