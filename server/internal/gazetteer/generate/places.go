package main

import (
	"cmp"
	"fmt"
	"math"
	"slices"
	"strings"

	"github.com/samber/lo"
	"golang.org/x/text/language"
	"golang.org/x/text/language/display"

	"porchlight/internal/gazetteer"
)

// majorCityPopulation is the size from which a city's label omits its region.
const majorCityPopulation = 100_000

// The countries in which every label names the state or province.
var stateCountryCodes = []string{"AU", "CA", "US"}

// The names that have changed since the CLDR release in golang.org/x/text, or are too long for a card.
var countryNames = map[string]string{"HK": "Hong Kong", "MK": "North Macedonia", "MO": "Macao", "SZ": "Eswatini"}

var countryAliases = map[string]string{
	"AE": "UAE", "CI": "Ivory Coast", "CZ": "Czech Republic", "GB": "UK Great Britain",
	"NL": "The Holland", "US": "USA of America",
}

// buildPlaceTables returns the rows of areas.tsv and places.tsv.
func buildPlaceTables(places []sourcePlace) (areaTable, placeTable table) {
	areaTable.fileName, placeTable.fileName = "areas.tsv", "places.tsv"
	getNamesakeKey := func(place sourcePlace) string { return place.countryCode + place.name }
	namesakes := lo.GroupBy(places, getNamesakeKey)
	areaIndexes := map[string]int{}
	for _, place := range places {
		areaRow := buildAreaRow(place, listQualifiers(place, namesakes[getNamesakeKey(place)]))
		if _, exists := areaIndexes[areaRow]; !exists {
			areaIndexes[areaRow] = len(areaTable.rows)
			areaTable.rows = append(areaTable.rows, areaRow)
		}
		placeTable.rows = append(placeTable.rows, fmt.Sprintf("%d\t%s\t%d\t%d\t%d\t%d\t%s",
			place.id, place.name, scaleCoordinate(place.lat), scaleCoordinate(place.lng),
			place.population, areaIndexes[areaRow], formatFlag(place.isDistrict)))
	}
	return areaTable, placeTable
}

// listQualifiers returns the divisions that distinguish place from its namesakes in the same country.
func listQualifiers(place sourcePlace, namesakes []sourcePlace) []string {
	larger := lo.Filter(namesakes, func(other sourcePlace, _ int) bool {
		return other.id != place.id && other.population >= place.population
	})
	isMajorCity := place.population >= majorCityPopulation && !place.isDistrict
	switch {
	case slices.ContainsFunc(larger, func(other sourcePlace) bool { return other.region == place.region }):
		return []string{place.county, place.region}
	case len(larger) > 0 || slices.Contains(stateCountryCodes, place.countryCode):
		return []string{place.region}
	case isMajorCity || place.region == place.name:
		return nil
	default:
		return []string{place.region}
	}
}

func buildAreaRow(place sourcePlace, qualifiers []string) string {
	countryRegion := language.MustParseRegion(place.countryCode)
	country := cmp.Or(countryNames[place.countryCode], display.English.Regions().Name(countryRegion))
	labelSuffix := strings.Join(lo.Compact(append(qualifiers, country)), ", ")

	// Only alphabetic region codes, such as TX, are in common use.
	regionAbbreviation := strings.Trim(place.regionCode, "0123456789")
	searchNames := []string{labelSuffix, place.region, regionAbbreviation, place.countryCode, countryAliases[place.countryCode]}
	localLanguage, _ := language.Make("und-" + place.countryCode).Base()
	if localNamer := display.Regions(language.Make(localLanguage.String())); localNamer != nil {
		searchNames = append(searchNames, localNamer.Name(countryRegion))
	}
	searchWords := strings.Join(lo.Uniq(gazetteer.SplitWords(strings.Join(searchNames, " "))), " ")
	return strings.Join([]string{labelSuffix, country, place.countryCode, place.timeZone, searchWords}, "\t")
}

func scaleCoordinate(degrees float64) int {
	return int(math.Round(degrees * gazetteer.CoordinateScale))
}

func formatFlag(isSet bool) string {
	return lo.Ternary(isSet, "1", "")
}
