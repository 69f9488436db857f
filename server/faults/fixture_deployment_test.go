//go:build faults

package faults_test

import (
	"maps"
	"os/exec"
	"regexp"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight/dev/fake"
	"porchlight/dev/process"
	"porchlight/internal/api"
	"porchlight/internal/calendar"
	"porchlight/internal/servertest"
)

var emailedCodePattern = regexp.MustCompile(`(?m)^(\d{6})\r$`)

// deployment is the services and the settings that replicas share.
type deployment struct {
	postgres      *postgresCluster
	smtp          *fake.SMTPServer
	blobDirectory string
	// A test may change these two for the replicas that it starts afterwards.
	environment    process.Environment
	executablePath string

	t *testing.T
}

// newDeployment starts the services. The database is empty until a replica or a subcommand migrates it.
func newDeployment(t *testing.T) *deployment {
	t.Helper()
	d := &deployment{postgres: startPostgres(t), blobDirectory: t.TempDir(), executablePath: binaryPath, t: t}
	d.startSMTPServer(formatAddress(reservePort()))
	d.environment = lo.Must(process.NewEnvironment(d.postgres.databaseURL, d.smtp.Address, d.blobDirectory))
	d.environment["LOG_LEVEL"] = "warn"
	// A request on a loaded machine can exceed the default.
	d.environment["REQUEST_TIMEOUT"] = "50s"
	return d
}

func (d *deployment) startSMTPServer(address string) {
	d.t.Helper()
	var err error
	d.smtp, err = fake.StartSMTPServer(address)
	require.NoError(d.t, err)
	d.t.Cleanup(d.smtp.Stop)
}

// runSubcommand returns the combined output of the binary, whose environment is DATABASE_URL only.
func (d *deployment) runSubcommand(args ...string) (string, error) {
	command := exec.CommandContext(d.t.Context(), d.executablePath, args...)
	command.Env = []string{"DATABASE_URL=" + d.postgres.databaseURL}
	output, err := command.CombinedOutput()
	return string(output), err
}

// replica is one "porchlight serve". It keeps its address and its log across restarts.
type replica struct {
	*servertest.App
	process *process.Server
	address string
	log     *logBuffer

	t           *testing.T
	deployment  *deployment
	environment process.Environment
}

func (d *deployment) startReplica() *replica {
	d.t.Helper()
	r := &replica{address: formatAddress(reservePort()), t: d.t, deployment: d, environment: maps.Clone(d.environment)}
	r.environment["LISTEN_ADDRESS"] = r.address
	r.log = newLogBuffer(d.t, "porchlight on "+r.address)
	r.start()
	r.App = servertest.Attach(d.t, r.process.URL, d.postgres.databaseURL)
	// A replica exits if PostgreSQL stops during its start-up, of which the job client is the last part.
	waitUntil(d.t, "a job client has started", func() bool { return r.CountRows("river_leader") == 1 })
	return r
}

func (r *replica) start() {
	r.t.Helper()
	var err error
	r.process, err = process.Start(r.t.Context(), r.deployment.executablePath, r.environment, r.log)
	require.NoError(r.t, err)
	r.t.Cleanup(r.process.Kill)
}

func (r *replica) killAndRestart() {
	r.t.Helper()
	r.process.Kill()
	r.start()
}

// signInByEmail signs in with the code that the SMTP server received.
func (r *replica) signInByEmail(email string) *servertest.Client {
	r.t.Helper()
	r.requestCode(email).RequireSuccess()
	match := emailedCodePattern.FindStringSubmatch(lo.LastOrEmpty(r.deployment.smtp.ListMessages(email)))
	require.NotNil(r.t, match, "no code was emailed to %s", email)
	return r.NewClient(servertest.Decode[api.NewSession](r.SubmitCode(email, match[1])))
}

func (r *replica) requestCode(email string) *servertest.Response {
	r.t.Helper()
	return r.NewAnonymousClient().Post("/auth/codes", api.EmailInput{Email: email})
}

func (r *replica) waitUntilJobsComplete() {
	r.t.Helper()
	waitUntil(r.t, "every job has completed", func() bool { return r.CountRows("river_job WHERE state <> 'completed'") == 0 })
}

// skipStuckJobTimeout ages each running job by the two minutes after which it counts as abandoned.
func (r *replica) skipStuckJobTimeout() {
	r.t.Helper()
	r.ExecSQL("UPDATE river_job SET attempted_at = attempted_at - interval '2 minutes' WHERE state = 'running'")
}

// lockMember blocks the member's write transactions until unlock is called.
func (r *replica) lockMember(member *servertest.Client) (unlock func()) {
	r.t.Helper()
	transaction, err := r.Store.Pool.Begin(r.t.Context())
	require.NoError(r.t, err)
	unlock = func() { _ = transaction.Rollback(r.t.Context()) } // It releases the connection even if it fails.
	r.t.Cleanup(unlock)
	_, err = transaction.Exec(r.t.Context(), "SELECT FROM members WHERE id = $1 FOR UPDATE", member.ID)
	require.NoError(r.t, err)
	return unlock
}

// publishListing publishes a listing that is open for a year from the real date.
func publishListing(host *servertest.Client) api.OwnListing {
	return host.PublishListing(servertest.WithAvailability(servertest.NewOpenRange(getRelativeDate(0), getRelativeDate(365))))
}

func getRelativeDate(dayCount int) calendar.Date {
	return calendar.GetLocalDate(time.Now(), "UTC").AddDays(dayCount)
}
