package member_test

import (
	"net/url"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/servertest"
)

func listNames(viewer *servertest.Client, query string) []string {
	page := servertest.Decode[api.DirectoryPage](viewer.Get("/members?" + query))
	return lo.Map(page.Items, func(entry api.DirectoryEntry, _ int) string { return entry.Member.Name })
}

func searchNames(viewer *servertest.Client, searchText string) []string {
	return listNames(viewer, "q="+url.QueryEscape(searchText))
}

func getSummary(viewer *servertest.Client) api.DirectorySummary {
	return servertest.Decode[api.DirectorySummary](viewer.Get("/directory-summary"))
}

func setCohort(app *servertest.App, member *servertest.Client, cohort string) {
	app.ExecSQL("UPDATE members SET cohort = $2 WHERE id = $1", member.ID, cohort)
}

func TestDirectorySortsByNameIgnoringCaseAndAccents(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	viewer := app.CreateMember("Zoë Adams")
	app.CreateMember("Łucja Nowak")
	app.CreateMember("bell Ortiz")
	app.CreateMember("Álvaro Ruiz")

	assert.Equal(t, []string{"Álvaro Ruiz", "bell Ortiz", "Łucja Nowak", "Zoë Adams"}, listNames(viewer, ""))
}

func TestDirectoryPagesThroughEqualNames(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	members := lo.Times(3, func(int) *servertest.Client { return app.CreateMember("Daniel Kim") })

	firstPage := servertest.Decode[api.DirectoryPage](members[0].Get("/members?q=kim&limit=2"))
	require.NotNil(t, firstPage.NextCursor)
	secondPage := servertest.Decode[api.DirectoryPage](members[0].Get("/members?q=kim&limit=2&cursor=" + *firstPage.NextCursor))

	require.Len(t, secondPage.Items, 1)
	assert.NotContains(t, firstPage.Items, secondPage.Items[0])
	assert.Nil(t, secondPage.NextCursor)
}

func TestDirectorySearch(t *testing.T) {
	t.Parallel()
	const jose, lucja, sean, taro, olga = "José Álvarez", "Łucja Nowak", "Seán O’Brien-Hall", "田中太郎", "Ольга Петрова"
	app := servertest.Start(t)
	viewer := app.CreateMember(jose)
	viewer.UpdateProfile(servertest.WithOrganization("100% Solar"), servertest.WithCity(servertest.LisbonPlaceID))
	app.CreateMember(lucja).UpdateProfile(servertest.WithOrganization("civic_data"), servertest.WithCity(servertest.LodzPlaceID))
	app.CreateMember(sean).UpdateProfile(servertest.WithOrganization("Solar Commons"))
	app.CreateMember(taro)
	app.CreateMember(olga)

	cases := map[string]struct {
		searchText string
		expected   []string
	}{
		"name without its accent":            {"jose", []string{jose}},
		"city without its accents":           {"lodz", []string{lucja}},
		"upper case with accents":            {"ŁÓDŹ", []string{lucja}},
		"combining accent":                   {"Jose\u0301", []string{jose}},
		"one letter":                         {"n", []string{lucja}},
		"organization prefix":                {"sol", []string{jose, sean}},
		"words in any order":                 {" lisbon  solar jos", []string{jose}},
		"words of different members":         {"jose lodz", []string{}},
		"city and country":                   {"Lisbon, Portugal", []string{jose}},
		"straight apostrophe":                {"o'brien", []string{sean}},
		"part of a hyphenated name":          {"hall", []string{sean}},
		"given name without a space":         {"太郎", []string{taro}},
		"Cyrillic in lower case":             {"ольга", []string{olga}},
		"percent sign as text":               {"%", []string{jose}},
		"underscore as text":                 {"_", []string{lucja}},
		"email address":                      {"example", []string{}},
		"prefix between two indexed lengths": {"solo", []string{}},
		"whole of a long word":               {"portugal", []string{jose}},
		"long word with another ending":      {"portuguese", []string{}},
		"underscore is no wildcard":          {"j_se", []string{}},
		"backslash as text":                  {`\`, []string{}},
		"longest search":                     {strings.Repeat("x", 200), []string{}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			assert.Equal(t, testCase.expected, searchNames(viewer.WithTest(t), testCase.searchText))
		})
	}
}

func TestLongestProfileIsFoundByItsLastWord(t *testing.T) {
	t.Parallel()
	member := servertest.Start(t).CreateMember("Priya Shah")
	ideographs := lo.Times(200, func(index int) rune { return '一' + rune(index) })

	member.UpdateProfile(servertest.WithOrganization(string(ideographs[80:])), func(input *api.ProfileInput) { input.Name = string(ideographs[:80]) })

	assert.Len(t, searchNames(member, string(ideographs[199])), 1)
}

func TestSearchFollowsARename(t *testing.T) {
	t.Parallel()
	member := servertest.Start(t).CreateMember("Priya Shah")

	member.UpdateProfile(func(input *api.ProfileInput) { input.Name = "Priya Nair" })

	assert.Empty(t, searchNames(member, "shah"))
	assert.Equal(t, []string{"Priya Nair"}, searchNames(member, "nair"))
}

func TestHostingFilterRequiresAPublishedListingThatAcceptsGuests(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	viewer := app.CreateMember("No Listing")
	app.CreateMember("Active Host").PublishListing()
	pausedHost := app.CreateMember("Paused Host")
	pausedHost.Post("/listings/"+pausedHost.PublishListing().ID.String()+"/pause", nil).RequireSuccess()
	closedHost := app.CreateMember("Closed Host")
	closedHost.PublishListing()
	closedHost.SetHostingPreferences(api.HostingPreferences{AcceptingGuests: false, MaxNights: 14})

	assert.Equal(t, []string{"Active Host"}, listNames(viewer, "hosting=true"))
}

func TestCohortFilterCombinesWithSearch(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	viewer := app.CreateMember("Daniel Kim")
	setCohort(app, viewer, "2019")
	setCohort(app, app.CreateMember("Amara Okafor"), "2019")
	setCohort(app, app.CreateMember("Daniel Weber"), "2020")

	assert.Equal(t, []string{"Amara Okafor", "Daniel Kim"}, listNames(viewer, "cohort=2019"))
	assert.Equal(t, []string{"Daniel Kim"}, listNames(viewer, "cohort=2019&q=dan"))
}

func TestSummaryCountsMembersCitiesAndCohorts(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	viewer, neighbour := app.CreateMember("Inês Carvalho"), app.CreateMember("Rui Mendes")
	viewer.UpdateProfile(servertest.WithCity(servertest.LisbonPlaceID))
	neighbour.UpdateProfile(servertest.WithCity(servertest.LisbonPlaceID))
	app.CreateMember("Giulia Romano").UpdateProfile(servertest.WithCity(servertest.RomePlaceID))
	app.CreateMember("Noah Bennett")
	setCohort(app, viewer, "2019")
	setCohort(app, neighbour, "2021")

	assert.Equal(t, api.DirectorySummary{MemberCount: 4, CityCount: 2, Cohorts: []string{"2021", "2019"}}, getSummary(viewer))
}

func TestSummaryFollowsAMoveToAnotherCity(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	viewer, other := app.CreateMember("Inês Carvalho"), app.CreateMember("Rui Mendes")
	viewer.UpdateProfile(servertest.WithCity(servertest.LisbonPlaceID))
	other.UpdateProfile(servertest.WithCity(servertest.RomePlaceID))

	other.UpdateProfile(servertest.WithCity(servertest.LisbonPlaceID))

	assert.Equal(t, 1, getSummary(viewer).CityCount)
}

func TestMutualBlockIsSubtractedOnce(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	viewer, other := app.CreateMember("Inês Carvalho"), app.CreateMember("Rui Mendes")

	app.InsertBlock(viewer, other)
	app.InsertBlock(other, viewer)

	assert.Equal(t, 1, getSummary(viewer).MemberCount)
}

func TestDirectoryOmits(t *testing.T) {
	t.Parallel()
	cases := map[string]func(app *servertest.App, viewer, other *servertest.Client){
		"an applicant":       func(app *servertest.App, _, other *servertest.Client) { app.SetStatus(other, db.MemberStatusPending) },
		"a suspended member": func(app *servertest.App, _, other *servertest.Client) { app.SetStatus(other, db.MemberStatusSuspended) },
		"a blocked member":   func(app *servertest.App, viewer, other *servertest.Client) { app.InsertBlock(viewer, other) },
		"a blocker":          func(app *servertest.App, viewer, other *servertest.Client) { app.InsertBlock(other, viewer) },
		"an unlisted member": func(_ *servertest.App, _, other *servertest.Client) {
			other.UpdatePrivacySettings(api.PrivacyInput{DirectoryVisible: new(false)})
		},
		"a member without a name": func(app *servertest.App, _, other *servertest.Client) {
			app.ExecSQL("UPDATE members SET name = '' WHERE id = $1", other.ID)
		},
	}
	for name, hideMember := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			app := servertest.Start(t)
			viewer, other := app.CreateMember("Amara Okafor"), app.CreateMember("Marcus Doyle")
			other.UpdateProfile(servertest.WithCity(servertest.LondonPlaceID))
			setCohort(app, other, "2018")

			hideMember(app, viewer, other)

			assert.Equal(t, []string{"Amara Okafor"}, listNames(viewer, ""))
			assert.Empty(t, searchNames(viewer, "london"))
			assert.Equal(t, api.DirectorySummary{MemberCount: 1, Cohorts: []string{}}, getSummary(viewer))
		})
	}
}

func TestDeletingTheLastListingEndsHosting(t *testing.T) {
	t.Parallel()
	host := servertest.Start(t).CreateMember("Inês Carvalho")
	published := host.PublishListing()

	host.Delete("/listings/" + published.ID.String()).RequireSuccess()

	assert.Empty(t, listNames(host, "hosting=true"))
}
