package rosterfile

import (
	"fmt"
	"net/http"
	"strings"

	"github.com/samber/lo"

	"porchlight/internal/api"
	"porchlight/internal/apperror"
)

const maxHeaderRowNumber = 50

var errHeaderMissing = apperror.New(http.StatusBadRequest, api.ErrorCodeRosterHeaderMissing,
	fmt.Sprintf("rows 1 to %d have no header with an email column", maxHeaderRowNumber))

type field int

const (
	fieldEmail field = iota
	fieldName
	fieldFirstName
	fieldLastName
	fieldOrganization
	fieldCohort
)

var (
	delimiters = []rune{',', ';', '\t'}

	// The keys are in lower case and have passed through labelReplacer.
	fieldsByLabel = map[string]field{
		"email": fieldEmail, "emailaddress": fieldEmail,
		"name": fieldName, "fullname": fieldName,
		"firstname": fieldFirstName, "givenname": fieldFirstName,
		"lastname": fieldLastName, "familyname": fieldLastName, "surname": fieldLastName,
		"organization": fieldOrganization, "organisation": fieldOrganization,
		"cohort": fieldCohort,
	}
	labelReplacer = strings.NewReplacer(" ", "", "-", "", "_", "", ":", "", "*", "")
)

type header struct {
	record
	delimiter      rune
	columnIndexes  map[field]int
	ignoredColumns []string
	// repeatedLabel is a cell that names the same field as an earlier one.
	repeatedLabel string
}

// findHeader returns the row and the delimiter that name the most fields, email among them. The
// rows above it are titles.
func findHeader(text string) (header, error) {
	var best header
	for _, delimiter := range delimiters {
		for record := range readRecords(text, delimiter) {
			if record.rowNumber > maxHeaderRowNumber {
				break
			}
			candidate := parseHeader(record, delimiter)
			if lo.HasKey(candidate.columnIndexes, fieldEmail) && len(candidate.columnIndexes) > len(best.columnIndexes) {
				best = candidate
			}
		}
	}
	switch {
	case best.columnIndexes == nil:
		return header{}, errHeaderMissing
	case best.repeatedLabel != "":
		return header{}, newRowError(api.ErrorCodeRosterColumnRepeated, best.rowNumber, fmt.Sprintf("repeats the column %q", best.repeatedLabel))
	default:
		return best, nil
	}
}

func parseHeader(source record, delimiter rune) header {
	parsed := header{record: source, delimiter: delimiter, columnIndexes: map[field]int{}, ignoredColumns: []string{}}
	for index, label := range source.cells {
		namedField, isKnown := fieldsByLabel[labelReplacer.Replace(strings.ToLower(label))]
		switch {
		case isKnown && lo.HasKey(parsed.columnIndexes, namedField):
			parsed.repeatedLabel = label
		case isKnown:
			parsed.columnIndexes[namedField] = index
		case label != "":
			parsed.ignoredColumns = append(parsed.ignoredColumns, label)
		}
	}
	return parsed
}

// getValue returns the empty string if the file or the record lacks the field's column.
func (h header) getValue(source record, requested field) string {
	index, found := h.columnIndexes[requested]
	if !found || index >= len(source.cells) {
		return ""
	}
	return source.cells[index]
}
