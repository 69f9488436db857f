package rosterfile_test

import (
	"net/http"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"porchlight/internal/admission/rosterfile"
	"porchlight/internal/api"
	"porchlight/internal/apperror"
)

const cleanFile = "email,name,organization,cohort\nines@example.org,Inês Carvalho,Atelier Maré,2019\ntom@example.org,Tom Visser,,2018\n"

var equivalentFiles = map[string]string{
	"clean":                  cleanFile,
	"UTF-8 byte order mark":  "\ufeff" + cleanFile,
	"UTF-16 byte order mark": lo.Must(unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(cleanFile)),
	"semicolons":             strings.ReplaceAll(cleanFile, ",", ";"),
	"tabs":                   strings.ReplaceAll(cleanFile, ",", "\t"),
	"CRLF":                   strings.ReplaceAll(cleanFile, "\n", "\r\n"),
	"CR":                     strings.ReplaceAll(cleanFile, "\n", "\r"),
	"blank rows":             strings.ReplaceAll(cleanFile, "\n", "\n\n,,,\n"),
	"trailing empty columns": strings.ReplaceAll(cleanFile, "\n", ",,\n"),
	"spaces around values":   strings.ReplaceAll(cleanFile, ",", "\u00a0, "),
	"decomposed accents":     strings.ReplaceAll(cleanFile, "ê", "e\u0302"),
	"years as numbers":       strings.NewReplacer("2019", "2019.0", "2018", `"2,018"`).Replace(cleanFile),
	"full-width digits":      strings.ReplaceAll(cleanFile, "2019", "２０１９"),
	"titles":                 "The \"Porch\" fellows\nEmail:,office@example.org\n\n" + cleanFile,
	"header case and order":  "COHORT,Organisation,E-mail Address,Full Name\n2019,Atelier Maré,Ines@Example.org,Inês Carvalho\n2018,,tom@example.org,Tom Visser",
	"first and last names":   "email,first_name,last_name,cohort,organization\nines@example.org,Inês,Carvalho,2019,Atelier Maré\ntom@example.org,Tom,Visser,2018",
}

func parseFile(t *testing.T, content string) *rosterfile.File {
	t.Helper()
	file, err := rosterfile.Parse(strings.NewReader(content))
	require.NoError(t, err)
	return file
}

func TestSpreadsheetFormsGiveTheSameRows(t *testing.T) {
	t.Parallel()
	expected := []api.RosterRow{
		{Email: "ines@example.org", Name: "Inês Carvalho", Organization: "Atelier Maré", Cohort: "2019"},
		{Email: "tom@example.org", Name: "Tom Visser", Cohort: "2018"},
	}
	for name, content := range equivalentFiles {
		t.Run(name, func(t *testing.T) {
			file := parseFile(t, content)

			for index := range file.Rows {
				file.Rows[index].RowNumber = 0
			}
			assert.Equal(t, expected, file.Rows)
			assert.Empty(t, file.SkippedRows)
		})
	}
}

func TestInvalidRowIsSkippedWithItsReason(t *testing.T) {
	t.Parallel()
	linesByReason := map[api.RosterSkipReason]string{
		api.RosterSkipReasonMissingEmail:  ",Tom Visser",
		api.RosterSkipReasonInvalidEmail:  "tom@example,Tom Visser",
		api.RosterSkipReasonRepeatedEmail: "INES@example.org,Inês",
		api.RosterSkipReasonExtraValues:   "tom@example.org,Visser, Tom",
		api.RosterSkipReasonValueTooLong:  "tom@example.org," + strings.Repeat("é", 81),
	}
	for reason, line := range linesByReason {
		t.Run(string(reason), func(t *testing.T) {
			file := parseFile(t, "email,name\nines@example.org,Inês\n"+line)

			assert.Len(t, file.Rows, 1)
			assert.Len(t, file.SkippedRows[reason], 1)
		})
	}
}

func TestCohortWithTermNumberIsKept(t *testing.T) {
	t.Parallel()

	file := parseFile(t, "email,cohort\nines@example.org,2024.1")

	assert.Equal(t, "2024.1", file.Rows[0].Cohort)
}

func TestRowNumberCountsBlankRowsButNotLineBreaksInCells(t *testing.T) {
	t.Parallel()

	file := parseFile(t, "email,notes\n\nines@example.org,\"two\nlines\"\ntom@example.org")

	assert.Equal(t, 4, file.Rows[1].RowNumber)
}

func TestUnreadableFileNamesTheRowAndCause(t *testing.T) {
	t.Parallel()
	cases := map[string]struct{ content, expected string }{
		"empty":           {"", "rows 1 to 50 have no header with an email column"},
		"no header":       {"ines@example.org", "rows 1 to 50 have no header with an email column"},
		"Windows-1252":    {"email,name\nines@example.org,In\xeas", "row 2 is not UTF-8 text"},
		"workbook":        {"PK\x03\x04\x14\x00", "row 1 is not UTF-8 text"},
		"long line":       {"email\n" + strings.Repeat(",", 1<<20), "row 2 exceeds 262144 bytes"},
		"repeated column": {"Fellows\nemail,E-mail", `row 2 repeats the column "E-mail"`},
		"unclosed quote":  {"email,name\nines@example.org,\"Inês\ntom@example.org,Tom", "row 2 has a misplaced or unclosed quotation mark"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := rosterfile.Parse(strings.NewReader(testCase.content))

			assert.ErrorContains(t, err, testCase.expected)
		})
	}
}

func TestFileAtTheRowLimitIsAccepted(t *testing.T) {
	t.Parallel()

	file := parseFile(t, "email\n"+strings.Repeat("unknown\n", 50_000))

	assert.Len(t, file.SkippedRows[api.RosterSkipReasonInvalidEmail], 50_000)
}

func TestOversizedFileIsRefused(t *testing.T) {
	t.Parallel()
	bodies := map[string]string{"rows": strings.Repeat("unknown\n", 50_001), "bytes": strings.Repeat("\n", 10<<20)}
	for name, body := range bodies {
		t.Run(name, func(t *testing.T) {
			_, err := rosterfile.Parse(strings.NewReader("email\n" + body))

			assert.Equal(t, api.ErrorCodeRosterTooLarge, apperror.Classify(err).Code)
		})
	}
}

func FuzzParseReturnsStorableRowsOrClientError(f *testing.F) {
	for _, content := range equivalentFiles {
		f.Add(content)
	}
	f.Fuzz(func(t *testing.T, content string) {
		file, err := rosterfile.Parse(strings.NewReader(content))
		if err != nil {
			require.Less(t, apperror.Classify(err).Status, http.StatusInternalServerError)
			return
		}
		for _, row := range file.Rows {
			values := row.Email + row.Name + row.Organization + row.Cohort
			require.True(t, utf8.ValidString(values))
			require.NotContains(t, values, "\x00")
		}
	})
}
