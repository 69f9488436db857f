package stay_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/stay"
	"porchlight/internal/store"
)

func TestEraseRemovesOnlyTheTextsThatTheMemberWrote(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.createRequest("2027-04-10", "2027-04-12")
	f.host.Post(buildPath(requestID, "/accept"), api.StayNoteInput{Note: new("Welcome!")}).RequireSuccess()
	f.guest.Post(buildPath(requestID, "/cancel"), api.StayNoteInput{Note: new("My plans changed.")}).RequireSuccess()

	require.NoError(t, f.Store.Transact(t.Context(), func(tx *store.Tx) error {
		return stay.EraseMemberData(t.Context(), tx, f.guest.ID)
	}))

	request := f.host.GetStayRequest(requestID)
	require.Empty(t, request.Message)
	require.Equal(t, new("Welcome!"), request.Timeline[1].Note)
	require.Nil(t, request.Timeline[2].Note)
}
