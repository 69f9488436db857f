package gazetteer_test

import (
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/internal/api"
	"porchlight/internal/gazetteer"
)

func searchLabels(query string) []string {
	return lo.Map(gazetteer.SearchPlaces(query), func(place api.Place, _ int) string { return place.Label })
}

func TestSearchRanksTheIntendedPlaceFirst(t *testing.T) {
	t.Parallel()
	for query, expectedLabel := range map[string]string{
		"Munich":                          "Munich, Germany",
		"München":                         "Munich, Germany",
		"Muenchen":                        "Munich, Germany",
		"München, Deutschland":            "Munich, Germany",
		"pari":                            "Paris, France",
		"  PARIS ":                        "Paris, France",
		"paris tex":                       "Paris, Texas, United States",
		"Paris, TX":                       "Paris, Texas, United States",
		"london canada":                   "London, Ontario, Canada",
		"Cambridge UK":                    "Cambridge, United Kingdom",
		"Portugal, Lisboa":                "Lisbon, Portugal",
		"porto":                           "Porto, Portugal",
		"lodz":                            "Łódź, Poland",
		"new york":                        "New York City, New York, United States",
		"saint louis":                     "St. Louis, Missouri, United States",
		"東京":                              "Tokyo, Japan",
		"Москва":                          "Moscow, Russia",
		"windhoek":                        "Windhoek, Namibia",
		"Kreuzberg Berlin":                "Kreuzberg, Berlin, Germany",
		"12 Rue de Rivoli, 75001 Paris":   "Paris, France",
		"Rue de Paris, Lyon":              "Lyon, France",
		"10 London Road Oxford":           "Oxford, United Kingdom",
		"Via Roma 12, Firenze":            "Florence, Italy",
		"Leopoldstraße 5, 80802 München":  "Munich, Germany",
		"500 Congress St, Portland, ME":   "Portland, Maine, United States",
		"Rua dos Remédios 84, 2º, Lisboa": "Lisbon, Portugal",
	} {
		t.Run(query, func(t *testing.T) {
			t.Parallel()
			assert.Equal(t, expectedLabel, lo.FirstOrEmpty(searchLabels(query)))
		})
	}
}

func TestNamesakesHaveDistinctLabels(t *testing.T) {
	t.Parallel()
	labels := searchLabels("paris")

	assert.Contains(t, labels, "Paris, Texas, United States")
	assert.Empty(t, lo.FindDuplicates(labels))
}

func TestSearchReturnsAtMostEightPlaces(t *testing.T) {
	t.Parallel()
	assert.Len(t, gazetteer.SearchPlaces("s"), 8)
}

func TestSearchWithoutMatchIsEmpty(t *testing.T) {
	t.Parallel()
	for name, query := range map[string]string{
		"empty":      "",
		"wildcards":  "%_",
		"unknown":    "qqzzxx",
		"many words": strings.Repeat("qqzz ", 60),
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			assert.Equal(t, []api.Place{}, gazetteer.SearchPlaces(query))
		})
	}
}

func TestFindPlaceReturnsEveryField(t *testing.T) {
	t.Parallel()
	place, found := gazetteer.FindPlace(2267057)

	require.True(t, found)
	assert.Equal(t, api.Place{
		ID: 2267057, Label: "Lisbon, Portugal", Lat: 38.7167, Lng: -9.1333,
		City: "Lisbon", Country: "Portugal", CountryCode: "PT", TimeZone: "Europe/Lisbon",
	}, place)
}

func TestFindPlaceReportsUnknownID(t *testing.T) {
	t.Parallel()
	_, found := gazetteer.FindPlace(1)
	assert.False(t, found)
}

func TestFindNearestPlace(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		lat, lng     float64
		expectedCity string
	}{
		"beside an enclave":       {41.907, 12.463, "Rome"},
		"inside a district":       {52.4997, 13.4034, "Berlin"},
		"small town":              {37.1028, -8.6742, "Lagos"},
		"across the antimeridian": {-16.5, -179.95, "Labasa"},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			assert.Equal(t, testCase.expectedCity, gazetteer.FindNearestPlace(testCase.lat, testCase.lng).City)
		})
	}
}

func BenchmarkSearchPlaces(b *testing.B) {
	gazetteer.SearchPlaces("") // Parses the dataset outside the measurement.
	for _, query := range []string{"s", "san", "lisb", "paris tex", "12 Rue de Rivoli, 75001 Paris"} {
		b.Run(query, func(b *testing.B) {
			for b.Loop() {
				gazetteer.SearchPlaces(query)
			}
		})
	}
}
