package post

import (
	"net/http"
	"time"

	"github.com/samber/lo"

	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/calendar"
	"porchlight/internal/db"
	"porchlight/internal/gazetteer"
)

const localTimeLayout = "2006-01-02T15:04"

var errEnded = apperror.NewConflict(api.ErrorCodePostEnded, "event or travel plan has already ended")

// schedule is the place and time of an event or a travel plan. It is empty for the other kinds.
type schedule struct {
	place                *api.Place
	eventStart, eventEnd *time.Time
	travelFrom, travelTo *calendar.Date
}

func getSchedule(post db.Post) schedule {
	if post.PlaceID == nil {
		return schedule{}
	}
	// parseSchedule verified the ID before the post was saved.
	place, _ := gazetteer.FindPlace(*post.PlaceID)
	return schedule{
		place:      &place,
		eventStart: post.EventStart, eventEnd: post.EventEnd,
		travelFrom: post.TravelFrom, travelTo: post.TravelTo,
	}
}

// parseSchedule validates the fields that input.Kind requires and ignores the others.
func parseSchedule(input api.PostInput) (schedule, error) {
	if input.Kind != api.PostKindEvent && input.Kind != api.PostKindTravel {
		return schedule{}, nil
	}
	place, err := gazetteer.ResolvePlaceID(lo.FromPtr(input.PlaceID))
	if err != nil {
		return schedule{}, err
	}
	if input.Kind == api.PostKindEvent {
		return parseEventSchedule(input, place)
	}
	return parseTravelSchedule(input, place)
}

func parseEventSchedule(input api.PostInput, place api.Place) (schedule, error) {
	start, err := parseLocalTime("eventStartLocal", lo.FromPtr(input.EventStartLocal), place.TimeZone)
	if err != nil {
		return schedule{}, err
	}
	if input.EventEndLocal == nil {
		return schedule{place: &place, eventStart: &start}, nil
	}
	end, err := parseLocalTime("eventEndLocal", *input.EventEndLocal, place.TimeZone)
	if err != nil {
		return schedule{}, err
	}
	if !end.After(start) {
		return schedule{}, apperror.NewInvalidField("eventEndLocal", "must be after eventStartLocal")
	}
	return schedule{place: &place, eventStart: &start, eventEnd: &end}, nil
}

func parseTravelSchedule(input api.PostInput, place api.Place) (schedule, error) {
	if input.TravelFrom == nil {
		return schedule{}, apperror.NewInvalidField("travelFrom", "is required")
	}
	if input.TravelTo == nil || *input.TravelTo <= *input.TravelFrom {
		return schedule{}, apperror.NewInvalidField("travelTo", "must be after travelFrom")
	}
	return schedule{place: &place, travelFrom: input.TravelFrom, travelTo: input.TravelTo}, nil
}

// parseLocalTime converts a wall-clock time in timeZone to UTC.
func parseLocalTime(field, value, timeZone string) (time.Time, error) {
	instant, err := time.ParseInLocation(localTimeLayout, value, calendar.MustLoadLocation(timeZone))
	if err != nil {
		return time.Time{}, apperror.NewInvalidField(field, "must be a valid date and time")
	}
	// ParseInLocation shifts a time that the start of daylight saving time skips.
	if instant.Format(localTimeLayout) != value {
		return time.Time{}, apperror.New(http.StatusBadRequest, api.ErrorCodeEventTimeSkipped, field+" does not exist in "+timeZone)
	}
	return instant.UTC(), nil
}

func (s schedule) formatLocalTime(instant *time.Time) *string {
	if instant == nil {
		return nil
	}
	return new(instant.In(calendar.MustLoadLocation(s.place.TimeZone)).Format(localTimeLayout))
}

// hasEnded counts the whole last day, at the place, of a travel plan and of an event with no end.
func (s schedule) hasEnded(now time.Time) bool {
	switch {
	case s.eventEnd != nil:
		return !now.Before(*s.eventEnd)
	case s.eventStart != nil:
		return calendar.GetLocalDate(*s.eventStart, s.place.TimeZone) < calendar.GetLocalDate(now, s.place.TimeZone)
	case s.travelTo != nil:
		return *s.travelTo < calendar.GetLocalDate(now, s.place.TimeZone)
	default:
		return false
	}
}

func (s schedule) equals(other schedule) bool {
	return lo.FromPtr(s.place).ID == lo.FromPtr(other.place).ID &&
		lo.FromPtr(s.eventStart).Equal(lo.FromPtr(other.eventStart)) &&
		lo.FromPtr(s.eventEnd).Equal(lo.FromPtr(other.eventEnd)) &&
		lo.FromPtr(s.travelFrom) == lo.FromPtr(other.travelFrom) &&
		lo.FromPtr(s.travelTo) == lo.FromPtr(other.travelTo)
}
