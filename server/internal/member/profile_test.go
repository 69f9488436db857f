package member_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/db"
	"porchlight/internal/servertest"
)

func TestProfileShowsPublishedListingsOnly(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	host, viewer := app.CreateMember("Inês Carvalho"), app.CreateMember("Daniel Kim")
	published := host.PublishListing()
	host.Post("/listings/"+host.PublishListing().ID.String()+"/pause", nil).RequireSuccess()

	profile := viewer.GetProfile(host)

	require.Len(t, profile.Listings, 1)
	assert.Equal(t, published.ID, profile.Listings[0].ID)
	assert.True(t, profile.Hosting)
}

func TestProfileCountsCompletedStaysAsHost(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	host, guest := app.CreateMember("Inês Carvalho"), app.CreateMember("Daniel Kim")
	listing := host.PublishListing()
	app.CreateReviewableStay(host, guest, listing.ID)
	app.CreateAcceptedStay(host, guest, listing.ID, "2027-06-10", "2027-06-12")

	assert.Equal(t, 1, guest.GetProfile(host).StaysHosted)
	assert.Zero(t, host.GetProfile(guest).StaysHosted)
}

func TestProfileRatesEveryReviewAndShowsTheNewestThree(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	host, guest := app.CreateMember("Inês Carvalho"), app.CreateMember("Daniel Kim")
	listing := host.PublishListing()
	reviews := lo.Map([]int{5, 4, 4, 4}, func(rating, _ int) api.Review {
		return guest.CreateReview(app.CreateReviewableStay(host, guest, listing.ID), rating)
	})

	profile := guest.GetProfile(host)

	assert.Equal(t, &api.Rating{Mean: 4.3, Count: 4}, profile.Rating)
	assert.Equal(t, []api.Review{reviews[3], reviews[2], reviews[1]}, profile.Reviews)
}

func TestHiddenProfileIsNotFound(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)
	viewer := app.CreateMember("Daniel Kim")
	cases := map[string]*servertest.Client{
		"pending":   app.CreateMemberWithStatus("Sara Haddad", db.MemberStatusPending),
		"rejected":  app.CreateMemberWithStatus("Victor Hale", db.MemberStatusRejected),
		"suspended": app.CreateMemberWithStatus("Marcus Doyle", db.MemberStatusSuspended),
		"blocked":   app.CreateMember("Tom Ashworth"),
		"blocker":   app.CreateMember("Priya Nair"),
	}
	app.InsertBlock(viewer, cases["blocked"])
	app.InsertBlock(cases["blocker"], viewer)

	for name, member := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			path := "/members/" + member.ID.String()
			viewer.WithTest(t).Get(path).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
			viewer.WithTest(t).Get(path+"/reviews").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
		})
	}
}
