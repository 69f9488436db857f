// Package rosterfile reads a roster from CSV as spreadsheets save it.
package rosterfile

import (
	"fmt"
	"io"
	"net/http"

	"porchlight/internal/api"
	"porchlight/internal/apperror"
)

const (
	maxFileBytes = 10 << 20
	maxRowCount  = 50_000
	// A cell costs far more memory than its delimiter, so a line's length is bounded too.
	maxLineBytes = 256 << 10
)

var errTooLarge = apperror.New(http.StatusRequestEntityTooLarge, api.ErrorCodeRosterTooLarge,
	fmt.Sprintf("roster exceeds %d rows or %d bytes", maxRowCount, maxFileBytes))

// File holds each row below the header that is not blank, either in Rows or in SkippedRows.
type File struct {
	// Rows are valid, and their addresses are normalized and distinct.
	Rows        []api.RosterRow
	SkippedRows map[api.RosterSkipReason][]api.RosterRow
	// IgnoredColumns are the header cells that name no roster field.
	IgnoredColumns []string
}

// Parse reads a whole file. A fault that affects only one row skips that row. Any other fault is an
// error for the client, which names the row where there is one.
func Parse(body io.Reader) (*File, error) {
	text, err := readText(body)
	if err != nil {
		return nil, err
	}
	header, err := findHeader(text)
	if err != nil {
		return nil, err
	}

	file := &File{SkippedRows: map[api.RosterSkipReason][]api.RosterRow{}, IgnoredColumns: header.ignoredColumns}
	seenEmails := map[string]bool{}
	rowCount := 0
	for record := range readRecords(text, header.delimiter) {
		if record.rowNumber <= header.rowNumber {
			continue
		}
		if record.isMalformed {
			return nil, newRowError(api.ErrorCodeRosterQuoteMisplaced, record.rowNumber, "has a misplaced or unclosed quotation mark")
		}
		if len(record.cells) == 0 {
			continue
		}
		if rowCount++; rowCount > maxRowCount {
			return nil, errTooLarge
		}
		row, reason := parseRow(header, record)
		if reason == "" && seenEmails[row.Email] {
			reason = api.RosterSkipReasonRepeatedEmail
		}
		if reason != "" {
			file.SkippedRows[reason] = append(file.SkippedRows[reason], truncateValues(row))
			continue
		}
		seenEmails[row.Email] = true
		file.Rows = append(file.Rows, row)
	}
	return file, nil
}

func newRowError(code api.ErrorCode, rowNumber int, reason string) error {
	err := apperror.New(http.StatusBadRequest, code, fmt.Sprintf("row %d %s", rowNumber, reason))
	err.Fields = map[string]string{fmt.Sprintf("rows.%d", rowNumber): reason}
	return err
}
