package moderation_test

import (
	"net/url"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/servertest"
)

func searchMembers(admin *servertest.Client, query string) api.ManagedMemberPage {
	return servertest.Decode[api.ManagedMemberPage](admin.Get("/admin/members?" + query))
}

func listNames(page api.ManagedMemberPage) []string {
	return lo.Map(page.Items, func(item api.ManagedMember, _ int) string { return item.Name })
}

func TestMemberSearchFilters(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.CreateMemberWithStatus("José María Núñez", db.MemberStatusRejected)
	f.SignIn("no-application@example.org")
	f.reporter.BlockMember(f.admin)
	f.admin.SuspendMember(f.author)

	for name, search := range map[string]struct {
		query         string
		expectedNames []string
	}{
		"no filter":          {"", []string{"Amara Okafor", "José María Núñez", "Marcus Doyle", "Priya Shah"}},
		"case and accents":   {"q=JOSE+nunez", []string{"José María Núñez"}},
		"email address":      {"q=" + url.QueryEscape(f.reporter.Email), []string{"Priya Shah"}},
		"percent is text":    {"q=%25", []string{}},
		"underscore is text": {"q=_", []string{}},
		"backslash is text":  {"q=%5C", []string{}},
		"suspended":          {"status=suspended", []string{"Marcus Doyle"}},
		"rejected":           {"status=rejected", []string{"José María Núñez"}},
		"admins":             {"role=admin", []string{"Amara Okafor"}},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, search.expectedNames, listNames(searchMembers(f.admin.WithTest(t), search.query)))
		})
	}
}

func TestMemberSearchPagesInNameOrder(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	second := searchMembers(f.admin, "cursor="+*searchMembers(f.admin, "limit=1").NextCursor)

	assert.Equal(t, []string{"Marcus Doyle", "Priya Shah"}, listNames(second))
}

func TestMemberSearchShowsTheSuspensionReason(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.admin.SuspendMember(f.author)

	assert.Equal(t, new("Asked guests to pay."), searchMembers(f.admin, "status=suspended").Items[0].SuspensionReason)
}

func TestSearchForAnAddressOmitsSimilarAddresses(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.author.ChangeEmail("yuki@example.net")
	f.reporter.ChangeEmail("yuki.sato@example.net")

	assert.Equal(t, []string{"Marcus Doyle"}, listNames(searchMembers(f.admin, "q=Yuki%40exam")))
}

func TestMemberSearchFollowsAnEmailChange(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.reporter.ChangeEmail("p.nair@example.net")

	assert.Equal(t, []string{"Priya Shah"}, listNames(searchMembers(f.admin, "q=nair")))
}
