package media_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

const variantCount = 3

func TestOnlyOwnUnusedUploadCanBeAttached(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	host := app.CreateMember("Inês Carvalho")

	for name, key := range map[string]string{
		"unknown key":              "unknown",
		"another member's upload":  app.CreateMember("Daniel Kim").UploadPhoto(),
		"photo of another listing": host.PublishListing().PhotoKeys[0],
	} {
		t.Run(name, func(t *testing.T) {
			response := host.WithTest(t).Post("/listings", api.ListingInput{Title: "Blue attic", PhotoKeys: &[]string{key}})

			response.RequireError(http.StatusBadRequest, api.ErrorCodePhotoNotAttachable)
		})
	}
}

func TestUnlistedPhotoLosesItsBytes(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	host := app.CreateMember("Inês Carvalho")
	keptKey := host.UploadPhoto()
	draft := host.CreateListing(api.ListingInput{Title: "Blue attic", PhotoKeys: &[]string{host.UploadPhoto(), keptKey}})

	host.Put(fmt.Sprintf("/listings/%s", draft.ID), api.ListingInput{Title: "Blue attic", PhotoKeys: &[]string{keptKey}}).RequireSuccess()
	app.RunQueuedJobs()

	assert.Equal(t, []string{"large/" + keptKey + ".jpg", "medium/" + keptKey + ".jpg", "small/" + keptKey + ".jpg"}, app.ListBlobs())
}

func TestUnattachedUploadIsDeletedAfter24Hours(t *testing.T) {
	t.Parallel()
	for cleanupTime, expectedBlobCount := range map[string]int{"2027-03-02T11:59:59Z": variantCount, "2027-03-02T12:00:00Z": 0} {
		t.Run(cleanupTime, func(t *testing.T) {
			t.Parallel()
			app := servertest.Start(t)
			app.SetTime("2027-03-01T12:00:00Z")
			app.CreateMember("Inês Carvalho").UploadPhoto()

			app.SetTime(cleanupTime)
			app.RunPeriodicJobs()
			app.RunQueuedJobs()

			assert.Len(t, app.ListBlobs(), expectedBlobCount)
		})
	}
}

func TestCleanupKeepsAttachedPhoto(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	app.CreateMember("Inês Carvalho").PublishListing()

	app.SetTime("2027-04-01T12:00:00Z")
	app.RunPeriodicJobs()
	app.RunQueuedJobs()

	assert.Len(t, app.ListBlobs(), variantCount)
}
