package acceptance_test

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/db"
	"porchlight/internal/servertest"
)

var ownerStatuses = map[string]struct {
	memberStatus db.MemberStatus
	applyStatus  func(f *visibilityFixture)
}{
	"approved": {db.MemberStatusApproved, func(*visibilityFixture) {}},
	"suspended": {db.MemberStatusSuspended, func(f *visibilityFixture) {
		f.viewers[asAdmin].SuspendMember(f.owner)
		f.viewers[asOwner] = f.SignIn(f.owner.Email)
	}},
	"deleted": {db.MemberStatusDeleted, func(f *visibilityFixture) {
		f.owner.DeleteAccount()
		f.viewers[asOwner] = f.SignIn(f.owner.Email)
	}},
	"reinstated": {db.MemberStatusApproved, func(f *visibilityFixture) {
		// Only the status changes, because a real suspension would also cancel the guest's stays.
		f.SetStatus(f.owner, db.MemberStatusSuspended)
		f.viewers[asAdmin].SubmitReinstatement(f.owner).RequireSuccess()
	}},
}

func TestRecordIsVisibleToItsAudienceOnly(t *testing.T) {
	t.Parallel()
	for statusName, status := range ownerStatuses {
		t.Run(statusName, func(t *testing.T) {
			t.Parallel()
			f := createVisibilityFixture(t)
			status.applyStatus(f)

			for _, rule := range slices.Concat(f.listProfileRules(), f.listHostingRules(), f.listPostRules()) {
				expectedViewers := rule.audience[status.memberStatus]
				for _, viewer := range relationships {
					t.Run(rule.name+"/"+string(viewer), func(t *testing.T) {
						path := strings.Replace(rule.path, "{viewerPlanId}", f.planIDs[viewer].String(), 1)

						response := f.viewers[viewer].WithTest(t).Get(path)

						require.Contains(t, []int{http.StatusOK, http.StatusForbidden, http.StatusNotFound}, response.Status)
						isVisible := strings.Contains(string(response.Body), fmt.Sprint(rule.marker))
						assert.Equal(t, slices.Contains(expectedViewers, viewer), isVisible, "GET %s returned %d", path, response.Status)
					})
				}
			}
		})
	}
}

// An applicant owns no record besides their profile.
func TestApplicantIsAbsentOutsideTheAdminOperations(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	viewers := map[relationship]*servertest.Client{asStranger: app.CreateMember("Tom Visser"), asAdmin: app.CreateAdmin("Amara Okafor")}

	for _, status := range []db.MemberStatus{db.MemberStatusPending, db.MemberStatusRejected} {
		profile := "/members/" + app.CreateMemberWithStatus("Sara Haddad", status).ID.String()
		paths := map[string]string{"list": "/members", "detail": profile, "thread": profile + "/thread", "reviews": profile + "/reviews"}
		for name, path := range paths {
			for viewerRelationship, viewer := range viewers {
				t.Run(fmt.Sprintf("%s/%s/%s", status, name, viewerRelationship), func(t *testing.T) {
					assert.NotContains(t, string(viewer.WithTest(t).Get(path).Body), "Sara Haddad")
				})
			}
		}
	}
}
