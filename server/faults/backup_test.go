//go:build faults

package faults_test

import (
	"os"
	"os/exec"
	"regexp"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

const deploymentGuidePath = "../../docs/deployment.md"

func TestDocumentedBackupAndRestore(t *testing.T) {
	t.Parallel()
	source, target := newDeployment(t), newDeployment(t)
	original := source.startReplica()
	member, photoKeys := createCommunityRecords(original)
	backupDirectory := t.TempDir()

	runDocumentedCommands(source, "Back up", backupDirectory)
	runDocumentedCommands(target, "Restore", backupDirectory)
	restored := target.startReplica()

	t.Run("every record returns", func(t *testing.T) {
		assert.Equal(t, readTables(t, original), readTables(t, restored))
	})
	t.Run("every photo returns", func(t *testing.T) {
		originalClient, restoredClient := member.WithTest(t), member.WithTest(t).WithReplica(restored.App)
		for _, key := range photoKeys {
			for _, size := range []api.MediaSize{api.MediaSizeSmall, api.MediaSizeMedium, api.MediaSizeLarge} {
				assert.Equal(t, downloadPhoto(originalClient, key, size), downloadPhoto(restoredClient, key, size))
			}
		}
	})
	t.Run("the restored database accepts new records", func(t *testing.T) {
		createCommunityRecords(restored)
		assert.Equal(t, 2*original.CountRows("stay_events"), restored.CountRows("stay_events"))
	})
}

// createCommunityRecords returns a member who may see every photo, and the keys of the photos.
func createCommunityRecords(server *replica) (*servertest.Client, []string) {
	host, guest := server.CreateAdmin("Inês Łukasiewicz"), server.CreateMember("Guest")
	listing := publishListing(host)
	server.CreateAcceptedStay(host, guest, listing.ID, getRelativeDate(10), getRelativeDate(12))
	guest.SendMessage(host, "Obrigada 🌻")
	host.SendMessage(guest, "See you soon.")
	postPhotoKey := servertest.Decode[api.UploadedMedia](host.UploadMedia(encodeRandomPhoto())).Key
	post := host.CreatePost(servertest.BuildPostInput(postPhotoKey))
	guest.CreateReply(post.ID, "Lovely.")
	guest.CreateReport(api.ReportTargetTypePost, post.ID)
	guest.CreatePost(servertest.BuildTravelInput(servertest.LisbonPlaceID, getRelativeDate(20), getRelativeDate(22)))
	queueApprovalEmail(server)
	server.waitUntilJobsComplete()
	return guest, append(listing.PhotoKeys, postPhotoKey)
}

// runDocumentedCommands runs the first code block under a heading of the deployment guide.
func runDocumentedCommands(d *deployment, heading, workingDirectory string) {
	d.t.Helper()
	codeBlockPattern := regexp.MustCompile("(?s)# " + heading + "\n.*?```sh\n(.*?)```")
	match := codeBlockPattern.FindSubmatch(lo.Must(os.ReadFile(deploymentGuidePath)))
	require.NotNil(d.t, match, "%s has no code block under the heading %q", deploymentGuidePath, heading)

	command := exec.CommandContext(d.t.Context(), "sh", "-euc", string(match[1]))
	command.Dir = workingDirectory
	command.Env = []string{
		"PATH=" + d.postgres.binaryDirectory + ":" + os.Getenv("PATH"),
		"DATABASE_URL=" + d.postgres.databaseURL,
		"MEDIA_DIRECTORY=" + d.blobDirectory,
	}
	output, err := command.CombinedOutput()
	require.NoError(d.t, err, "output: %s", output)
}

// readTables returns each table's rows as text. It omits River's tables, which a replica changes on its own.
func readTables(t *testing.T, server *replica) map[string][]string {
	t.Helper()
	listValues := func(query string) []string {
		rows, _ := server.Store.Pool.Query(t.Context(), query)
		values, err := pgx.CollectRows(rows, pgx.RowTo[string])
		require.NoError(t, err)
		return values
	}
	tables := map[string][]string{}
	for _, name := range listValues("SELECT quote_ident(tablename) FROM pg_tables WHERE schemaname = 'public' AND tablename !~ '^river_'") {
		tables[name] = listValues("SELECT record::text FROM " + name + " AS record ORDER BY 1")
	}
	require.NotEmpty(t, tables["members"])
	return tables
}
