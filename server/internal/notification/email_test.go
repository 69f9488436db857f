package notification_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/mail"
	"porchlight/internal/servertest"
)

func runJobsAfter(app *servertest.App, delay time.Duration) {
	app.Clock.Advance(delay)
	app.RunPeriodicJobs()
	app.RunQueuedJobs()
}

func listSubjects(app *servertest.App, recipient *servertest.Client) []string {
	return lo.Map(app.Mailer.ListMessages(recipient.Email), func(message mail.Message, _ int) string { return message.Subject })
}

func TestNothingIsEmailedBefore15Minutes(t *testing.T) {
	t.Parallel()
	app, host, guest := startWithHostAndGuest(t)
	requestStay(guest, host)
	guest.SendMessage(host, "Hello")

	runJobsAfter(app, 14*time.Minute)

	assert.Empty(t, listSubjects(app, host))
}

func TestUnreadRequestIsEmailedOnce(t *testing.T) {
	t.Parallel()
	app, host, guest := startWithHostAndGuest(t)
	requestStay(guest, host)

	runJobsAfter(app, 15*time.Minute)
	runJobsAfter(app, time.Hour)

	assert.Equal(t, []string{"Daniel Kim would like to stay with you"}, listSubjects(app, host))
}

func TestReadNotificationIsNotEmailed(t *testing.T) {
	t.Parallel()
	app, host, guest := startWithHostAndGuest(t)
	requestStay(guest, host)
	host.Post("/notifications/read", api.NotificationReadInput{}).RequireSuccess()

	runJobsAfter(app, time.Hour)

	assert.Empty(t, listSubjects(app, host))
}

func TestDisabledCategoriesAreNotEmailed(t *testing.T) {
	t.Parallel()
	app, host, guest := startWithHostAndGuest(t)
	host.DisableNotifications()
	requestStay(guest, host)
	guest.SendMessage(host, "Hello")

	runJobsAfter(app, time.Hour)

	assert.Empty(t, listSubjects(app, host))
}

func TestUnreadThreadIsEmailedOnceDespiteFurtherMessages(t *testing.T) {
	t.Parallel()
	app, host, guest := startWithHostAndGuest(t)
	guest.SendMessage(host, "Hello")
	guest.SendMessage(host, "Are you there?")
	runJobsAfter(app, 15*time.Minute)

	guest.SendMessage(host, "Hello again")
	runJobsAfter(app, time.Hour)

	assert.Equal(t, []string{"Daniel Kim sent you 2 messages"}, listSubjects(app, host))
}

func TestThreadIsEmailedAgainAfterItWasRead(t *testing.T) {
	t.Parallel()
	app, host, guest := startWithHostAndGuest(t)
	guest.SendMessage(host, "Hello")
	runJobsAfter(app, 15*time.Minute)
	host.MarkThreadRead(guest, 1)

	guest.SendMessage(host, "Hello again")
	runJobsAfter(app, 15*time.Minute)

	assert.Len(t, listSubjects(app, host), 2)
}

func TestThreadEmailOmitsMessageText(t *testing.T) {
	t.Parallel()
	app, host, guest := startWithHostAndGuest(t)
	host.SendMessage(guest, servertest.ListingAddress)

	runJobsAfter(app, 15*time.Minute)

	messages := app.Mailer.ListMessages(guest.Email)
	require.Len(t, messages, 1)
	assert.NotContains(t, fmt.Sprint(messages), servertest.ListingAddress)
}

func TestCancelledStayIsEmailedAtOnceDespitePreferences(t *testing.T) {
	t.Parallel()
	app, host, guest := startWithHostAndGuest(t)
	guest.DisableNotifications()
	stay := app.CreateAcceptedStay(host, guest, host.PublishListing().ID, "2027-04-10", "2027-04-12")

	host.SubmitStayAction(stay.ID, api.StayActionCancel).RequireSuccess()
	app.RunQueuedJobs()

	assert.Equal(t, []string{"Your stay with Inês Carvalho was cancelled"}, listSubjects(app, guest))
}

func TestSuspendedGuestIsEmailedOnlyThatTheirStayIsCancelled(t *testing.T) {
	t.Parallel()
	app, host, guest := startWithHostAndGuest(t)
	app.CreateAcceptedStay(host, guest, host.PublishListing().ID, "2027-04-10", "2027-04-12")

	app.CreateAdmin("Amara Okafor").SuspendMember(guest)
	runJobsAfter(app, 15*time.Minute)

	assert.Equal(t, []string{"Your stay with Inês Carvalho was cancelled"}, listSubjects(app, guest))
}

func TestAdminIsEmailedAboutAnUnreadApplication(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	admin := app.CreateAdmin("Amara Okafor")
	application := api.ApplicationInput{Name: "Sara Haddad", Organization: "Levant Solar", Reason: "A fellow", AcceptsRules: true}
	app.SignIn("sara@example.org").Put("/me/application", application).RequireSuccess()

	runJobsAfter(app, 15*time.Minute)

	assert.Equal(t, []string{"Sara Haddad applied to join"}, listSubjects(app, admin))
}
