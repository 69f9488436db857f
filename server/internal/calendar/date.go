// Package calendar handles dates that have no time of day and no time zone.
package calendar

import (
	"fmt"
	"time"
)

// Date is a valid date in the form YYYY-MM-DD. The comparison operators order dates chronologically.
type Date string

// GetLocalDate returns the date at the instant in an IANA time zone.
func GetLocalDate(instant time.Time, timeZone string) Date {
	return formatDate(instant.In(MustLoadLocation(timeZone)))
}

// AddDays returns the date dayCount days later.
func (d Date) AddDays(dayCount int) Date {
	return formatDate(d.toTime().AddDate(0, 0, dayCount))
}

// CountDaysUntil returns the number of days from d to end, which is negative if end is earlier.
func (d Date) CountDaysUntil(end Date) int {
	const secondsPerDay = 24 * 60 * 60
	return int((end.toTime().Unix() - d.toTime().Unix()) / secondsPerDay)
}

// GetStartTime returns the instant at which the date begins in an IANA time zone.
func (d Date) GetStartTime(timeZone string) time.Time {
	year, month, day := d.toTime().Date()
	start := time.Date(year, month, day, 0, 0, 0, 0, MustLoadLocation(timeZone))
	// Where daylight saving time skips midnight, time.Date can return 23:00 of the previous day.
	if formatDate(start) != d {
		_, start = start.ZoneBounds()
	}
	return start.UTC()
}

// Format formats the date with a layout of the time package.
func (d Date) Format(layout string) string {
	return d.toTime().Format(layout)
}

// Scan implements sql.Scanner for date columns.
func (d *Date) Scan(value any) error {
	midnight, ok := value.(time.Time)
	if !ok {
		return fmt.Errorf("cannot scan %T into calendar.Date", value)
	}
	*d = formatDate(midnight)
	return nil
}

// toTime panics on an invalid date, which neither request validation nor PostgreSQL lets through.
func (d Date) toTime() time.Time {
	midnight, err := time.Parse(time.DateOnly, string(d))
	if err != nil {
		panic(err)
	}
	return midnight
}

func formatDate(instant time.Time) Date {
	return Date(instant.Format(time.DateOnly))
}
