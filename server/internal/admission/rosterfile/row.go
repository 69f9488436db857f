package rosterfile

import (
	"cmp"
	"regexp"
	"strings"

	"github.com/samber/lo"
	"golang.org/x/text/width"

	"porchlight/internal/api"
	"porchlight/internal/contract"
	"porchlight/internal/mail"
)

// The lengths count Unicode code points.
const (
	maxEmailLength        = 254
	maxNameLength         = 80
	maxOrganizationLength = 120
	maxCohortLength       = 80
)

// formattedYearPattern matches a year that a spreadsheet formatted as a number, such as 2,024 or 2024.0.
var formattedYearPattern = regexp.MustCompile(`^([12])[,. ]?(\d{3})(?:[.,]0+)?$`)

// parseRow returns a record's values, and the reason to skip it, which is empty for a valid row.
func parseRow(columns header, source record) (api.RosterRow, api.RosterSkipReason) {
	joinedName := strings.TrimSpace(columns.getValue(source, fieldFirstName) + " " + columns.getValue(source, fieldLastName))
	row := api.RosterRow{
		RowNumber:    source.rowNumber,
		Email:        columns.getValue(source, fieldEmail),
		Name:         cmp.Or(columns.getValue(source, fieldName), joinedName),
		Organization: columns.getValue(source, fieldOrganization),
		Cohort:       normalizeCohort(columns.getValue(source, fieldCohort)),
	}
	// An unquoted delimiter in a value has shifted the values after it into the wrong columns.
	if len(source.cells) > len(columns.cells) {
		return row, api.RosterSkipReasonExtraValues
	}
	if row.Email == "" {
		return row, api.RosterSkipReasonMissingEmail
	}
	// These are the two checks of sign-in, so every entry's address can be claimed.
	email, err := mail.NormalizeAddress(row.Email)
	if err != nil || !contract.GetSchema("EmailAddress").IsMatching(email) {
		return row, api.RosterSkipReasonInvalidEmail
	}
	row.Email = email
	if row != truncateValues(row) {
		return row, api.RosterSkipReasonValueTooLong
	}
	return row, ""
}

// normalizeCohort gives each year one spelling, because the directory filters by the exact text.
func normalizeCohort(cohort string) string {
	return formattedYearPattern.ReplaceAllString(width.Fold.String(cohort), "$1$2")
}

func truncateValues(row api.RosterRow) api.RosterRow {
	row.Email = lo.Substring(row.Email, 0, maxEmailLength)
	row.Name = lo.Substring(row.Name, 0, maxNameLength)
	row.Organization = lo.Substring(row.Organization, 0, maxOrganizationLength)
	row.Cohort = lo.Substring(row.Cohort, 0, maxCohortLength)
	return row
}
