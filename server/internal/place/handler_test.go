package place_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/servertest"
)

func TestSearchResultIsReadableByID(t *testing.T) {
	t.Parallel()
	member := servertest.Start(t).CreateMember("Amara")

	places := servertest.Decode[[]api.Place](member.Get("/places?q=M%C3%BCnchen"))

	assert.Equal(t, servertest.Decode[api.Place](member.Get(fmt.Sprint("/places/", servertest.MunichPlaceID))), places[0])
}

func TestEmptyQueryFindsNothing(t *testing.T) {
	t.Parallel()
	member := servertest.Start(t).CreateMember("Amara")

	assert.Empty(t, servertest.Decode[[]api.Place](member.Get("/places?q=")))
}

func TestUnknownPlaceIsNotFound(t *testing.T) {
	t.Parallel()
	member := servertest.Start(t).CreateMember("Amara")

	member.Get(fmt.Sprint("/places/", servertest.UnknownPlaceID)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}
