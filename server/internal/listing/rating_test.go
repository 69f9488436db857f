package listing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"porchlight/internal/api"
	"porchlight/internal/listing"
)

func TestBuildRating(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		ratingSum, reviewCount int
		expected               *api.Rating
	}{
		"no reviews":        {0, 0, nil},
		"4.333 rounds down": {13, 3, &api.Rating{Mean: 4.3, Count: 3}},
		"4.25 rounds up":    {17, 4, &api.Rating{Mean: 4.3, Count: 4}},
		"4.35 rounds up":    {87, 20, &api.Rating{Mean: 4.4, Count: 20}},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, listing.BuildRating(testCase.ratingSum, testCase.reviewCount))
		})
	}
}
