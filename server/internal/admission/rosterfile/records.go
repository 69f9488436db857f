package rosterfile

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"iter"
	"strings"
	"unicode/utf8"

	"github.com/samber/lo"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
	"golang.org/x/text/unicode/norm"

	"porchlight/internal/api"
	"porchlight/internal/contract"
)

const zeroWidthSpace = "\u200b"

var lineEndingReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

type record struct {
	// rowNumber is the one that a spreadsheet shows: blank lines count, and line breaks in a cell do not.
	rowNumber int
	// cells are trimmed, and end with the last one that is not empty.
	cells       []string
	isMalformed bool
}

// readText returns the file as UTF-8 with LF line endings.
func readText(body io.Reader) (string, error) {
	content, err := io.ReadAll(io.LimitReader(body, maxFileBytes+1))
	if err != nil {
		return "", contract.ClassifyReadError(err)
	}
	if len(content) > maxFileBytes {
		return "", errTooLarge
	}
	content, _, err = transform.Bytes(unicode.BOMOverride(transform.Nop), content)
	if err != nil {
		return "", contract.ClassifyReadError(err)
	}
	text := lineEndingReplacer.Replace(string(content))

	lineNumber := 1
	for line := range strings.Lines(text) {
		if !utf8.ValidString(line) || strings.ContainsRune(line, 0) {
			return "", newRowError(api.ErrorCodeRosterNotText, lineNumber, "is not UTF-8 text; save the file as CSV UTF-8")
		}
		if len(line) > maxLineBytes {
			return "", newRowError(api.ErrorCodeRosterNotText, lineNumber, fmt.Sprintf("exceeds %d bytes", maxLineBytes))
		}
		lineNumber++
	}
	return text, nil
}

func readRecords(text string, delimiter rune) iter.Seq[record] {
	return func(yield func(record) bool) {
		reader := csv.NewReader(strings.NewReader(text))
		reader.Comma = delimiter
		reader.FieldsPerRecord = -1
		// A tab is white space too, so trimming would drop the empty cells between tabs.
		reader.TrimLeadingSpace = delimiter != '\t'

		cellLineBreakCount := 0
		for {
			cells, err := reader.Read()
			if errors.Is(err, io.EOF) {
				return
			}
			var current record
			if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
				current = record{rowNumber: parseError.StartLine - cellLineBreakCount, isMalformed: true}
			} else {
				lineNumber, _ := reader.FieldPos(0)
				current = record{rowNumber: lineNumber - cellLineBreakCount, cells: normalizeCells(cells)}
			}
			if !yield(current) {
				return
			}
			cellLineBreakCount += lo.SumBy(cells, func(cell string) int { return strings.Count(cell, "\n") })
		}
	}
}

func normalizeCells(cells []string) []string {
	normalized := lo.Map(cells, func(cell string, _ int) string {
		words := strings.Fields(strings.ReplaceAll(cell, zeroWidthSpace, ""))
		return norm.NFC.String(strings.Join(words, " "))
	})
	return lo.DropRightWhile(normalized, lo.IsEmpty)
}
