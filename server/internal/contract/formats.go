package contract

import (
	"fmt"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

// Within these years, date arithmetic stays in the range of PostgreSQL and of the YYYY-MM-DD form.
const (
	minYear = 1970
	maxYear = 2999
)

// defineStringFormats replaces the library's patterns, which accept dates such as February 31.
func defineStringFormats() {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
	openapi3.DefineStringFormatValidator("date", newTimeValidator(time.DateOnly))
	openapi3.DefineStringFormatValidator("date-time", newTimeValidator(time.RFC3339))
}

func newTimeValidator(layout string) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(value string) error {
		parsed, err := time.Parse(layout, value)
		if err != nil || parsed.Year() < minYear || parsed.Year() > maxYear {
			return fmt.Errorf("expected the form %s and a year from %d to %d", layout, minYear, maxYear)
		}
		return nil
	})
}
