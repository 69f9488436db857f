package calendar_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"porchlight/internal/calendar"
)

func TestLocalDateDependsOnTimeZone(t *testing.T) {
	instant := time.Date(2027, 3, 10, 3, 0, 0, 0, time.UTC)

	assert.Equal(t, calendar.Date("2027-03-09"), calendar.GetLocalDate(instant, "America/Los_Angeles"))
	assert.Equal(t, calendar.Date("2027-03-10"), calendar.GetLocalDate(instant, "Pacific/Auckland"))
}

func TestAddDaysCrossesLeapDay(t *testing.T) {
	assert.Equal(t, calendar.Date("2028-03-01"), calendar.Date("2028-02-28").AddDays(2))
}

func TestCountDaysUntilEarlierDateIsNegative(t *testing.T) {
	assert.Equal(t, -3, calendar.Date("2027-04-02").CountDaysUntil("2027-03-30"))
}

func TestStartTimeFollowsDaylightSavingTime(t *testing.T) {
	expected := time.Date(2027, 7, 9, 22, 0, 0, 0, time.UTC)

	assert.Equal(t, expected, calendar.Date("2027-07-10").GetStartTime("Europe/Berlin"))
}

func TestDayWithoutMidnightStartsAtTheClockChange(t *testing.T) {
	expected := time.Date(2027, 9, 5, 4, 0, 0, 0, time.UTC)

	assert.Equal(t, expected, calendar.Date("2027-09-05").GetStartTime("America/Santiago"))
}
