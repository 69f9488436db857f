package listing_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/listing"
	"porchlight/internal/servertest"
	"porchlight/internal/store"
)

func TestPausingKeepsPendingRequest(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	host, guest := app.CreateMember("Inês Carvalho"), app.CreateMember("Daniel Kim")
	published := host.PublishListing()
	request := guest.CreateStayRequest(published.ID, "2027-04-10", "2027-04-12")

	host.Post(buildPath(published)+"/pause", nil).RequireSuccess()

	assert.Equal(t, api.RequestStatusPending, guest.GetStayRequest(request.ID).Status)
}

func TestEditKeepsListingPaused(t *testing.T) {
	t.Parallel()
	host := servertest.Start(t).CreateMember("Inês Carvalho")
	input := host.BuildListingInput()
	published := host.CreateListing(input)
	host.Post(buildPath(published)+"/pause", nil).RequireSuccess()

	input.Publish = nil
	edited := servertest.Decode[api.OwnListing](host.Put(buildPath(published), input))

	assert.Equal(t, api.ListingStatusPaused, edited.Status)
}

func TestPausedListingCanBeResumed(t *testing.T) {
	t.Parallel()
	host := servertest.Start(t).CreateMember("Inês Carvalho")
	published := host.PublishListing()
	host.Post(buildPath(published)+"/pause", nil).RequireSuccess()

	host.Post(buildPath(published)+"/publish", nil).RequireSuccess()

	assert.Equal(t, api.ListingStatusPublished, getOwnListing(host, published).Status)
}

func TestIncompleteDraftCannotBePublished(t *testing.T) {
	t.Parallel()
	host := servertest.Start(t).CreateMember("Inês Carvalho")
	draft := host.CreateListing(api.ListingInput{Title: "Blue attic"})

	host.Post(buildPath(draft)+"/publish", nil).RequireError(http.StatusBadRequest, api.ErrorCodeListingIncomplete)
}

func TestDraftCannotBePaused(t *testing.T) {
	t.Parallel()
	host := servertest.Start(t).CreateMember("Inês Carvalho")
	draft := host.CreateListing(api.ListingInput{Title: "Blue attic"})

	host.Post(buildPath(draft)+"/pause", nil).RequireError(http.StatusConflict, api.ErrorCodeListingIsDraft)
}

func TestRemovedListingCannotBeRestored(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	host := app.CreateMember("Inês Carvalho")
	input := host.BuildListingInput()
	removed := host.CreateListing(input)
	require.NoError(t, app.Store.Transact(t.Context(), func(tx *store.Tx) error {
		return listing.RemoveListing(t.Context(), tx, removed.ID)
	}))

	for name, call := range map[string]struct{ method, path string }{
		"publish":      {http.MethodPost, buildPath(removed) + "/publish"},
		"pause":        {http.MethodPost, buildPath(removed) + "/pause"},
		"update":       {http.MethodPut, buildPath(removed)},
		"create again": {http.MethodPost, "/listings"},
	} {
		t.Run(name, func(t *testing.T) {
			host.WithTest(t).SendJSON(call.method, call.path, input).RequireError(http.StatusConflict, api.ErrorCodeListingRemoved)
		})
	}
}
