package chat_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/servertest"
)

var readOnlyCases = map[string]struct {
	apply          func(app *servertest.App, viewer, other *servertest.Client)
	expectedReason api.ReadOnlyReason
	expectedName   string
}{
	"viewer blocked the member": {
		func(app *servertest.App, viewer, other *servertest.Client) { app.InsertBlock(viewer, other) },
		api.ReadOnlyReasonMemberBlocked, "Inês Carvalho",
	},
	"member blocked the viewer": {
		func(app *servertest.App, viewer, other *servertest.Client) { app.InsertBlock(other, viewer) },
		api.ReadOnlyReasonMemberUnavailable, "Inês Carvalho",
	},
	"member is suspended": {
		func(app *servertest.App, _, other *servertest.Client) { app.SetStatus(other, db.MemberStatusSuspended) },
		api.ReadOnlyReasonMemberUnavailable, "Inês Carvalho",
	},
	"member is deleted": {
		func(app *servertest.App, _, other *servertest.Client) {
			app.ExecSQL("UPDATE members SET status = 'deleted', email = NULL WHERE id = $1", other.ID)
		},
		api.ReadOnlyReasonMemberDeleted, "Deleted member",
	},
}

func TestReadOnlyThread(t *testing.T) {
	t.Parallel()
	for name, testCase := range readOnlyCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			app, sara, ines := startWithTwoMembers(t)
			app.ExecSQL("UPDATE members SET organization = 'Ocean Lab', city = 'Lisbon'")
			sendMessages(ines, sara, 2)
			testCase.apply(app, sara, ines)
			thread := sara.GetThread(ines)

			t.Run("keeps its messages and gives the reason", func(t *testing.T) {
				assert.Len(t, thread.Messages, 2)
				assert.Equal(t, &testCase.expectedReason, thread.ReadOnlyReason)
			})
			t.Run("shows only the member's name", func(t *testing.T) {
				assert.Equal(t, api.MemberSummary{ID: ines.ID, Name: testCase.expectedName, Deleted: thread.Member.Deleted}, thread.Member)
			})
			t.Run("refuses a message", func(t *testing.T) {
				socket := sara.WithTest(t).OpenSocket()
				socket.SendFrame(servertest.BuildMessageFrame(thread.ID, "Hello"))
				assert.Equal(t, api.ErrorCodeThreadReadOnly, socket.ReceiveError().Error.Code)
			})
			t.Run("can be marked read", func(t *testing.T) {
				reader := sara.WithTest(t)
				require.Equal(t, 2, reader.GetInbox().UnreadCount)
				reader.MarkThreadRead(ines, 2)
				assert.Zero(t, reader.GetInbox().UnreadCount)
			})
		})
	}
}

func TestEmptyReadOnlyThreadIsNotFound(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	for name, testCase := range readOnlyCases {
		t.Run(name, func(t *testing.T) {
			sara, ines := app.CreateMember("Sara Haddad").WithTest(t), app.CreateMember("Inês Carvalho")
			sara.GetThread(ines)

			testCase.apply(app, sara, ines)

			sara.Get(fmt.Sprintf("/members/%s/thread", ines.ID)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
		})
	}
}
