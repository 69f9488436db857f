package gazetteer

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
)

func FuzzSearchReturnsDistinctKnownPlaces(f *testing.F) {
	for _, query := range []string{"Łódź", "porto, pt", "Rua da Verónica 48, 2 Esq, Lisboa", "東京", ", ,", "\u0301\xff"} {
		f.Add(query)
	}

	f.Fuzz(func(t *testing.T, query string) {
		places := SearchPlaces(query)

		assert.LessOrEqual(t, len(places), maxResultCount)
		assert.Empty(t, lo.FindDuplicates(places))
		for _, place := range places {
			assert.Equal(t, lo.Must(FindPlace(place.ID)), place)
		}
	})
}
