package main

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"slices"
	"strconv"
	"strings"
)

const sourceColumnCount = 19

// The feature codes of historical, abandoned and destroyed places.
var uninhabitedFeatureCodes = []string{"PPLH", "PPLQ", "PPLW"}

type sourcePlace struct {
	id, population                          int
	lat, lng                                float64
	name, asciiName, timeZone               string
	countryCode, regionCode, region, county string
	alternateNames                          []string
	isDistrict                              bool
}

// readPlaces returns the inhabited places of the GeoNames dump, sorted by ID.
func readPlaces(input fs.FS) ([]sourcePlace, error) {
	regions, regionsErr := readDivisionNames(input, "admin1.json")
	counties, countiesErr := readDivisionNames(input, "admin2.json")
	dump, dumpErr := fs.ReadFile(input, "cities500.txt")
	if err := errors.Join(regionsErr, countiesErr, dumpErr); err != nil {
		return nil, err
	}

	var places []sourcePlace
	for line := range strings.Lines(string(dump)) {
		fields := strings.Split(line, "\t")
		if len(fields) != sourceColumnCount {
			return nil, fmt.Errorf("row %q has %d columns, expected %d", fields[0], len(fields), sourceColumnCount)
		}
		featureCode, countryCode, regionCode, countyCode := fields[7], fields[8], fields[10], fields[11]
		if slices.Contains(uninhabitedFeatureCodes, featureCode) {
			continue
		}
		id, idErr := strconv.Atoi(fields[0])
		lat, latErr := strconv.ParseFloat(fields[4], 64)
		lng, lngErr := strconv.ParseFloat(fields[5], 64)
		population, populationErr := strconv.Atoi(fields[14])
		if err := errors.Join(idErr, latErr, lngErr, populationErr); err != nil {
			return nil, fmt.Errorf("parse row %q: %w", fields[0], err)
		}
		places = append(places, sourcePlace{
			id:             id,
			population:     population,
			lat:            lat,
			lng:            lng,
			name:           fields[1],
			asciiName:      fields[2],
			timeZone:       fields[17],
			countryCode:    countryCode,
			regionCode:     regionCode,
			region:         regions[countryCode+"."+regionCode],
			county:         counties[countryCode+"."+regionCode+"."+countyCode],
			alternateNames: strings.Split(fields[3], ","),
			isDistrict:     featureCode == "PPLX",
		})
	}
	slices.SortFunc(places, func(a, b sourcePlace) int { return cmp.Compare(a.id, b.id) })
	return places, nil
}

// readDivisionNames returns the names of administrative divisions by code, such as "US.TX".
func readDivisionNames(input fs.FS, fileName string) (map[string]string, error) {
	content, err := fs.ReadFile(input, fileName)
	if err != nil {
		return nil, err
	}
	var divisions []struct{ Code, Name string }
	if err := json.Unmarshal(content, &divisions); err != nil {
		return nil, fmt.Errorf("parse %s: %w", fileName, err)
	}
	names := make(map[string]string, len(divisions))
	for _, division := range divisions {
		names[division.Code] = strings.TrimPrefix(division.Name, "State of ")
	}
	return names, nil
}
