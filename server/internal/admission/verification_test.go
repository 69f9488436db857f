package admission_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

var rosterLines = []string{"email,cohort", applicantEmail + ",2024"}

// admitFromRoster returns an approved member who has claimed an entry with the cohort 2024.
func admitFromRoster(app *servertest.App, admin *servertest.Client) *servertest.Client {
	admin.ImportRoster(rosterLines...)
	member := app.CreateApplicant(applicantEmail)
	admin.SubmitDecision(member, "approve").RequireSuccess()
	return member
}

func removeOnlyEntry(admin *servertest.Client) {
	admin.Delete("/admin/roster/" + admin.ListRosterEntries()[0].ID.String()).RequireSuccess()
}

func TestApplicantWithRosterAddressIsVerified(t *testing.T) {
	t.Parallel()
	app, admin := startWithAdmin(t)
	admin.ImportRoster("email", "Sara@Example.org")

	app.CreateApplicant("sara@example.org")

	assert.True(t, admin.ListApplicants().Items[0].Verified)
}

func TestBulkApprovalAdmitsVerifiedApplicantsOnly(t *testing.T) {
	t.Parallel()
	app, admin := startWithAdmin(t)
	verified, unlisted := app.CreateApplicant("verified@example.org"), app.CreateApplicant("unlisted@example.org")
	rejected, withoutApplication := app.CreateApplicant("rejected@example.org"), app.SignIn("new@example.org")
	admin.SubmitDecision(rejected, "reject").RequireSuccess()
	admin.ImportRoster("email", verified.Email, rejected.Email, withoutApplication.Email)

	admin.Post("/admin/applicants/approve-verified", nil).RequireSuccess()

	for member, expected := range map[*servertest.Client]api.MemberStatus{
		verified: api.MemberStatusApproved, unlisted: api.MemberStatusPending,
		rejected: api.MemberStatusRejected, withoutApplication: api.MemberStatusPending,
	} {
		assert.Equal(t, expected, servertest.Decode[api.Viewer](member.Get("/me")).Status, member.Email)
	}
}

func TestApprovalCopiesTheCohortToTheProfile(t *testing.T) {
	t.Parallel()
	app, admin := startWithAdmin(t)

	member := admitFromRoster(app, admin)

	assert.Equal(t, new("2024"), admin.GetProfile(member).Cohort)
}

func TestImportCopiesTheCohortToAnExistingMember(t *testing.T) {
	t.Parallel()
	app, admin := startWithAdmin(t)
	member := app.CreateMember("Tom Visser")

	admin.ImportRoster("email,cohort", member.Email+",2018")

	assert.Equal(t, new("2018"), admin.GetProfile(member).Cohort)
}

func TestClaimSurvivesEmailChangeAndReimport(t *testing.T) {
	t.Parallel()
	app, admin := startWithAdmin(t)
	admitFromRoster(app, admin).ChangeEmail("personal@example.org")
	admin.ImportRoster(rosterLines...)

	app.CreateApplicant(applicantEmail)

	assert.False(t, admin.ListApplicants().Items[0].Verified)
}

func TestDeletionKeepsAnEntryThatAnotherMemberClaimed(t *testing.T) {
	t.Parallel()
	app, admin := startWithAdmin(t)
	admitFromRoster(app, admin).ChangeEmail("personal@example.org")

	app.CreateApplicant(applicantEmail).DeleteAccount()

	assert.Len(t, admin.ListRosterEntries(), 1)
}

func TestDeletionRemovesAnApplicantsUnclaimedEntry(t *testing.T) {
	t.Parallel()
	app, admin := startWithAdmin(t)
	admin.ImportRoster(rosterLines...)

	app.CreateApplicant(applicantEmail).DeleteAccount()

	assert.Empty(t, admin.ListRosterEntries())
}

func TestRemovedEntryVerifiesNobody(t *testing.T) {
	t.Parallel()
	app, admin := startWithAdmin(t)
	admin.ImportRoster(rosterLines...)
	app.CreateApplicant(applicantEmail)

	removeOnlyEntry(admin)

	assert.False(t, admin.ListApplicants().Items[0].Verified)
}

func TestRemovingClaimedEntryClearsTheCohort(t *testing.T) {
	t.Parallel()
	app, admin := startWithAdmin(t)
	member := admitFromRoster(app, admin)

	removeOnlyEntry(admin)

	assert.Nil(t, admin.GetProfile(member).Cohort)
}
