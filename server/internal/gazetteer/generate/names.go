package main

import (
	"fmt"
	"slices"
	"strings"

	"porchlight/internal/gazetteer"
)

// alternateNamePopulation is the size from which a place keeps its alternate names. It holds the
// archive under 6 MB.
const alternateNamePopulation = 50_000

var abbreviationReplacer = strings.NewReplacer(
	"Saint ", "St ", "Saint-", "St ", "Sankt ", "St ", "St. ", "Saint ", "St ", "Saint ", "Mount ", "Mt ", "Fort ", "Ft ",
)

// buildNameTable returns the rows of names.tsv, sorted by search key.
func buildNameTable(places []sourcePlace) table {
	var rows []string
	for placeIndex, place := range places {
		primaryNames := []string{place.name, place.asciiName, abbreviationReplacer.Replace(place.name)}
		isAlternateByKey := map[string]bool{}
		if place.population >= alternateNamePopulation {
			for _, name := range place.alternateNames {
				isAlternateByKey[buildSearchKey(name)] = true
			}
		}
		for _, name := range primaryNames {
			isAlternateByKey[buildSearchKey(name)] = false
		}
		for key, isAlternate := range isAlternateByKey {
			// Short alternate names are mostly airport codes, which would outrank real prefixes.
			if key != "" && (!isAlternate || len(key) > 3 || key == "nyc") {
				rows = append(rows, fmt.Sprintf("%s\t%d\t%s", key, placeIndex, formatFlag(isAlternate)))
			}
		}
	}
	// A tab sorts before every character of a key, so the rows sort as their keys do.
	slices.Sort(rows)
	return table{fileName: "names.tsv", rows: rows}
}

func buildSearchKey(name string) string {
	return strings.Join(gazetteer.SplitWords(name), " ")
}
