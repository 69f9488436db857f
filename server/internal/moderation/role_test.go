package moderation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/member"
	"porchlight/internal/moderation"
	"porchlight/internal/servertest"
	"porchlight/internal/store"
)

const approvedAdmins = "members WHERE role = 'admin' AND status = 'approved'"

// eraseAdmin is the part of an account deletion that concerns the admin role.
func eraseAdmin(t *testing.T, app *servertest.App, admin *servertest.Client) error {
	return app.Store.Transact(t.Context(), func(tx *store.Tx) error {
		if err := moderation.GuardLastAdmin(t.Context(), tx, admin.ID); err != nil {
			return err
		}
		return member.EraseMemberData(t.Context(), tx, admin.ID)
	})
}

func TestGrantedRoleAppliesToAnExistingSession(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.admin.SubmitRole(f.reporter, api.MemberRoleAdmin).RequireSuccess()

	f.reporter.Get("/admin/reports").RequireSuccess()
}

func TestSuspendedMemberCannotBecomeAnAdmin(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.admin.SuspendMember(f.author)

	f.admin.SubmitRole(f.author, api.MemberRoleAdmin).RequireError(http.StatusConflict, api.ErrorCodeMemberAlreadyChanged)
}

func TestLastAdminCannotBeDemoted(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.admin.SubmitRole(f.admin, api.MemberRoleMember).RequireError(http.StatusConflict, api.ErrorCodeLastAdmin)
}

func TestLastAdminCannotBeSuspended(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.admin.SubmitSuspension(f.admin).RequireError(http.StatusConflict, api.ErrorCodeLastAdmin)
}

func TestLastAdminCannotBeErasedWhileMembersRemain(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	assert.ErrorContains(t, eraseAdmin(t, f.App, f.admin), "last admin")
}

func TestOnlyMemberCanBeErasedAsLastAdmin(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)

	assert.NoError(t, eraseAdmin(t, app, app.CreateAdmin("Amara Okafor")))
}

func TestOneAdminSurvivesConcurrentActions(t *testing.T) {
	t.Parallel()
	type action func(t *testing.T, app *servertest.App, self, other *servertest.Client)

	for name, runAction := range map[string]action{
		"each resigns": func(_ *testing.T, _ *servertest.App, self, _ *servertest.Client) {
			self.SubmitRole(self, api.MemberRoleMember)
		},
		"each demotes the other": func(_ *testing.T, _ *servertest.App, self, other *servertest.Client) {
			self.SubmitRole(other, api.MemberRoleMember)
		},
		"each suspends the other": func(_ *testing.T, _ *servertest.App, self, other *servertest.Client) {
			self.SubmitSuspension(other)
		},
		"each is erased": func(t *testing.T, app *servertest.App, self, _ *servertest.Client) {
			_ = eraseAdmin(t, app, self)
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := createFixture(t)
			admins := []*servertest.Client{f.admin, f.CreateAdmin("Daniel Kim")}

			servertest.CallConcurrently(2, func(index int) *servertest.Response {
				runAction(t, f.App, admins[index], admins[1-index])
				return nil
			})

			assert.Equal(t, 1, f.CountRows(approvedAdmins))
		})
	}
}
