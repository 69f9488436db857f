package account_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

// findColumns returns each column of any table, River's included, in which a value matches the
// regular expression, ignoring case.
func findColumns(t *testing.T, app *servertest.App, pattern string) []string {
	t.Helper()
	rows, err := app.Store.Pool.Query(t.Context(), `
		SELECT table_name, column_name FROM information_schema.columns
		JOIN information_schema.tables USING (table_schema, table_name)
		WHERE table_schema = 'public' AND table_type = 'BASE TABLE'`)
	require.NoError(t, err)
	columns, err := pgx.CollectRows(rows, pgx.RowToStructByPos[struct{ Table, Name string }])
	require.NoError(t, err)

	var matches []string
	for _, column := range columns {
		if app.CountRows(fmt.Sprintf("%q WHERE %q::text ~* $1", column.Table, column.Name), pattern) > 0 {
			matches = append(matches, column.Table+"."+column.Name)
		}
	}
	return matches
}

func TestDeletionLeavesPersonalDataInMessagesReviewsAndSnapshotsOnly(t *testing.T) {
	t.Parallel()
	f := createAccountFixture(t)

	f.owner.DeleteAccount()

	expected := []string{"messages.text", "reviews.text", "reports.snapshot_title"}
	assert.ElementsMatch(t, expected, findColumns(t, f.App, fmt.Sprint(ownerMarker, "|", ownerLat)))
}

func TestDeletionLeavesTheAnonymousIDInSharedRecordsOnly(t *testing.T) {
	t.Parallel()
	f := createAccountFixture(t)

	f.owner.DeleteAccount()

	assert.Subset(t, []string{
		"members.id", "audit_entries.member_id", "notifications.actor_id", "river_job.args",
		"threads.member_a", "threads.member_b", "thread_members.member_id", "thread_members.other_member_id", "messages.sender_id",
		"stay_requests.guest_id", "stay_requests.host_id", "stay_events.actor_id", "reviews.author_id", "reviews.subject_id",
		"reports.reporter_id", "reports.reported_member_id",
		// An upcoming event stays as cancelled, for its attendees.
		"posts.author_id",
	}, findColumns(t, f.App, f.owner.ID.String()))
}

func TestDeletionLeavesPhotoKeysInSnapshotsAndTheBlobDeletionJobOnly(t *testing.T) {
	t.Parallel()
	f := createAccountFixture(t)

	f.owner.DeleteAccount()

	expected := []string{"reports.snapshot_photo_keys", "river_job.args"}
	assert.ElementsMatch(t, expected, findColumns(t, f.App, strings.Join(f.photoKeys, "|")))
}

func TestDeletionJobRemovesOnlyTheMembersPhotos(t *testing.T) {
	t.Parallel()
	f := createAccountFixture(t)

	f.owner.DeleteAccount()
	f.RunQueuedJobs()

	assert.NotEmpty(t, f.ListBlobs())
	assert.NotRegexp(t, strings.Join(f.photoKeys, "|"), f.ListBlobs())
}

func TestFailedDeletionErasesNothing(t *testing.T) {
	t.Parallel()
	f := createAccountFixture(t)
	expected := downloadExport(t, f.owner)
	f.ExecSQL("ALTER TABLE members ADD CONSTRAINT fails_last_step CHECK (status <> 'deleted')")

	f.owner.SubmitAccountDeletion().RequireError(http.StatusInternalServerError, api.ErrorCodeInternalError)

	assert.Equal(t, expected, downloadExport(t, f.owner))
}
