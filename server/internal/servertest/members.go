package servertest

import (
	"crypto/rand"
	"strings"

	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/auth"
	"porchlight/internal/db"
	"porchlight/internal/store"
)

// CreateMember returns a signed-in, approved member.
func (a *App) CreateMember(name string) *Client {
	a.t.Helper()
	return a.CreateMemberWithStatus(name, db.MemberStatusApproved)
}

// CreateAdmin returns a signed-in admin.
func (a *App) CreateAdmin(name string) *Client {
	a.t.Helper()
	admin := a.CreateMember(name)
	require.NoError(a.t, a.Store.ApproveAsAdmin(a.t.Context(), admin.ID))
	return admin
}

// CreateMemberWithStatus returns a signed-in member who has applied. The session does not expire,
// however far the test moves the clock.
func (a *App) CreateMemberWithStatus(name string, status db.MemberStatus) *Client {
	a.t.Helper()
	ctx := a.t.Context()
	email := strings.ToLower(rand.Text()) + "@example.org"

	var session api.NewSession
	require.NoError(a.t, a.Store.Transact(ctx, func(tx *store.Tx) error {
		member, err := tx.FindOrCreateMember(ctx, db.FindOrCreateMemberParams{Email: email, Now: tx.Now})
		if err != nil {
			return err
		}
		session, err = auth.StartSession(ctx, tx, member, "Test phone")
		return err
	}))
	memberID := session.Viewer.ID
	a.ExecSQL("UPDATE members SET name = $2, status = $3, applied_at = created_at WHERE id = $1", memberID, name, status)
	a.ExecSQL("UPDATE sessions SET last_used_at = '2999-01-01' WHERE member_id = $1", memberID)
	return a.NewClient(session)
}

// NewClient returns a client that uses the session.
func (a *App) NewClient(session api.NewSession) *Client {
	return &Client{ID: session.Viewer.ID, Email: session.Viewer.Email, Token: session.Token, app: a, t: a.t}
}

// SendCode requests a sign-in code and returns the one that was emailed.
func (a *App) SendCode(email string) string {
	a.t.Helper()
	a.NewAnonymousClient().Post("/auth/codes", api.EmailInput{Email: email}).RequireSuccess()
	messages := a.Mailer.ListMessages(email)
	require.NotEmpty(a.t, messages)
	return messages[len(messages)-1].Code
}

// SubmitCode tries to sign in with a code.
func (a *App) SubmitCode(email, code string) *Response {
	a.t.Helper()
	return a.NewAnonymousClient().Post("/auth/sessions", api.SessionInput{Email: email, Code: code})
}

// SignIn starts a new session through the email code flow.
func (a *App) SignIn(email string) *Client {
	a.t.Helper()
	return a.NewClient(Decode[api.NewSession](a.SubmitCode(email, a.SendCode(email))))
}

// SetStatus changes only the member's status, without the other effects of an admin's action.
func (a *App) SetStatus(member *Client, status db.MemberStatus) {
	a.t.Helper()
	require.NoError(a.t, a.Store.SetMemberStatus(a.t.Context(), db.SetMemberStatusParams{ID: member.ID, Status: status}))
}

// InsertBlock adds only the block's row, without the other effects of blocking.
func (a *App) InsertBlock(blocker, blocked *Client) {
	a.t.Helper()
	a.ExecSQL("INSERT INTO blocks VALUES ($1, $2, $3)", blocker.ID, blocked.ID, a.Clock.Now())
}

// InsertConnection connects two members who have not exchanged messages.
func (a *App) InsertConnection(first, second *Client) {
	a.t.Helper()
	a.ExecSQL("INSERT INTO connections VALUES ($1, $2, $3), ($2, $1, $3)", first.ID, second.ID, a.Clock.Now())
}

// CountNotifications counts a member's notifications of one type.
func (a *App) CountNotifications(member *Client, notificationType db.NotificationType) int {
	a.t.Helper()
	return a.CountRows("notifications WHERE member_id = $1 AND type = $2", member.ID, notificationType)
}
