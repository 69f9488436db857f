package admission_test

import (
	"fmt"
	"net/url"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

func TestPreviewStoresNothing(t *testing.T) {
	t.Parallel()
	_, admin := startWithAdmin(t)

	admin.SubmitCSV("/admin/roster/preview", "email", applicantEmail).RequireSuccess()

	assert.Empty(t, admin.ListRosterEntries())
}

func TestPreviewReportsAddedAndSkippedRows(t *testing.T) {
	t.Parallel()
	_, admin := startWithAdmin(t)
	admin.ImportRoster("email", "listed@example.org")
	buildRows := func(rowNumber int, email string) api.RosterRows {
		return api.RosterRows{Count: 1, FirstRows: []api.RosterRow{{RowNumber: rowNumber, Email: email}}}
	}

	response := admin.SubmitCSV("/admin/roster/preview", "email,Phone", "listed@example.org", "new@example.org", "unknown")

	assert.Equal(t, api.RosterImportReport{
		Added: buildRows(3, "new@example.org"),
		Skipped: []api.SkippedRosterRows{
			{Reason: api.RosterSkipReasonInvalidEmail, Rows: buildRows(4, "unknown")},
			{Reason: api.RosterSkipReasonAlreadyListed, Rows: buildRows(2, "listed@example.org")},
		},
		IgnoredColumns: []string{"Phone"},
	}, servertest.Decode[api.RosterImportReport](response))
}

func TestSecondImportChangesNothing(t *testing.T) {
	t.Parallel()
	app, admin := startWithAdmin(t)
	admin.ImportRoster("email,cohort", "sara@example.org,2024")
	expected := admin.ListRosterEntries()

	admin.ImportRoster("email,cohort", "SARA@example.org,2025")

	assert.Equal(t, expected, admin.ListRosterEntries())
	assert.Equal(t, 1, app.CountRows("audit_entries"))
}

func TestConcurrentImportsAddEachEntryOnce(t *testing.T) {
	t.Parallel()
	_, admin := startWithAdmin(t)

	responses := servertest.CallConcurrently(3, func(int) *servertest.Response {
		return admin.SubmitCSV("/admin/roster", "email", applicantEmail)
	})

	assert.Equal(t, 1, lo.SumBy(responses, func(response *servertest.Response) int {
		return servertest.Decode[api.RosterImportReport](response).Added.Count
	}))
}

func TestImportAddsRowsBeyondThoseItReports(t *testing.T) {
	t.Parallel()
	_, admin := startWithAdmin(t)
	emails := lo.Times(120, func(index int) string { return fmt.Sprintf("fellow%d@example.org", index) })

	report := admin.ImportRoster(append([]string{"email"}, emails...)...)

	assert.Len(t, report.Added.FirstRows, 50)
	assert.Equal(t, 120, servertest.Decode[api.RosterPage](admin.Get("/admin/roster")).Totals.EntryCount)
}

func TestRosterPagesByAddress(t *testing.T) {
	t.Parallel()
	_, admin := startWithAdmin(t)
	admin.ImportRoster("email", "tom@example.org", "ines@example.org")

	first := servertest.Decode[api.RosterPage](admin.Get("/admin/roster?limit=1"))
	second := servertest.Decode[api.RosterPage](admin.Get("/admin/roster?cursor=" + *first.NextCursor))

	assert.Equal(t, "ines@example.org", first.Items[0].Email)
	assert.Equal(t, "tom@example.org", second.Items[0].Email)
}

func TestRosterSearchIgnoresCaseAccentsAndWildcards(t *testing.T) {
	t.Parallel()
	_, admin := startWithAdmin(t)
	admin.ImportRoster("email,name,organization,cohort", "jr@example.org,José Ruiz,Łódź Lab,2021", "tom@example.org,Tom Visser,,2018")

	for queryText, expectedCount := range map[string]int{"JOSE": 1, "lodz": 1, "2018": 1, "example.org": 2, "%": 0, "_": 0} {
		t.Run(queryText, func(t *testing.T) {
			response := admin.WithTest(t).Get("/admin/roster?q=" + url.QueryEscape(queryText))

			assert.Len(t, servertest.Decode[api.RosterPage](response).Items, expectedCount)
		})
	}
}

func TestRosterTotalsCountClaimedEntries(t *testing.T) {
	t.Parallel()
	_, admin := startWithAdmin(t)

	admin.ImportRoster("email", admin.Email, "tom@example.org")

	assert.Equal(t, &api.RosterTotals{EntryCount: 2, ClaimedCount: 1}, servertest.Decode[api.RosterPage](admin.Get("/admin/roster")).Totals)
}

func TestRosterTotalsExcludeADeletedMembersEntry(t *testing.T) {
	t.Parallel()
	app, admin := startWithAdmin(t)
	member := app.CreateMember("Sara Haddad")
	admin.ImportRoster("email", admin.Email, member.Email, "tom@example.org", "ines@example.org")

	member.DeleteAccount()

	assert.Equal(t, &api.RosterTotals{EntryCount: 3, ClaimedCount: 1}, servertest.Decode[api.RosterPage](admin.Get("/admin/roster")).Totals)
}
