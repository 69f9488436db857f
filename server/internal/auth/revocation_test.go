package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/auth"
	"porchlight/internal/db"
	"porchlight/internal/servertest"
	"porchlight/internal/store"
)

// signInApprovedMember starts another session of the same member on each call.
func signInApprovedMember(app *servertest.App) *servertest.Client {
	member := app.SignIn(email)
	app.SetStatus(member, db.MemberStatusApproved)
	return member
}

func getSessionPath(device *servertest.Client) string {
	return "/me/sessions/" + device.GetSecurityOverview().Sessions[0].ID.String()
}

func TestCurrentSessionIsListedFirst(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	phone := signInApprovedMember(app)
	app.Clock.Advance(time.Minute)
	signInApprovedMember(app)

	sessions := phone.GetSecurityOverview().Sessions

	assert.Equal(t, []bool{true, false}, lo.Map(sessions, func(session api.Session, _ int) bool { return session.Current }))
}

func TestMemberSignsOutAnotherDevice(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	phone, tablet := signInApprovedMember(app), signInApprovedMember(app)

	phone.Delete(getSessionPath(tablet)).RequireSuccess()

	tablet.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestSigningOutOtherDevicesKeepsCurrentSession(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	phone, tablet := signInApprovedMember(app), signInApprovedMember(app)

	phone.Delete("/me/other-sessions").RequireSuccess()

	tablet.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
	phone.Get("/me").RequireSuccess()
}

func TestSigningOutAnotherDeviceClosesItsSocket(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	phone, tablet := signInApprovedMember(app), signInApprovedMember(app)
	socket := tablet.OpenSocket()

	phone.Delete(getSessionPath(tablet)).RequireSuccess()

	assert.EqualValues(t, 4401, socket.ReceiveCloseCode())
}

func TestAnotherMembersSessionCannotBeRevoked(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	path := getSessionPath(app.CreateMember("Ana"))

	app.CreateMember("Ben").Delete(path).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestEraseMemberDataLeavesNoCredentialOrAddress(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	member := app.CreateMember("Ana")
	app.RegisterPasskey(member)
	submitEmailChange(member, newEmail, sendEmailChangeCode(app, member, newEmail)).RequireSuccess()

	require.NoError(t, app.Store.Transact(t.Context(), func(tx *store.Tx) error {
		return auth.EraseMemberData(t.Context(), tx, member.ID)
	}))

	for _, table := range []string{"sessions", "passkeys", "email_change_notices"} {
		assert.Zero(t, app.CountRows(table), table)
	}
}
