package gazetteer

import (
	"archive/zip"
	"bufio"
	_ "embed"
	"slices"
	"strconv"
	"strings"
	"sync"

	"github.com/samber/lo"

	"porchlight/internal/api"
	"porchlight/internal/geo"
)

// CoordinateScale converts degrees to the integers that the extract stores.
const CoordinateScale = 1e4

// alternateNameDivisor ranks a match of an alternate name below a match of a primary name.
const alternateNameDivisor = 8

//go:embed geonames.zip
var archiveContent string

// getDataset parses the extract on first use. It panics on a malformed one, which is a build fault.
var getDataset = sync.OnceValue(parseDataset)

// LoadDataset parses the extract now, so that no request does it while its transaction holds locks.
func LoadDataset() {
	getDataset()
}

// The two large slices hold no pointers, so the garbage collector does not scan them.
type dataset struct {
	text   string
	areas  []areaRecord
	places []placeRecord // Sorted by id.
	names  []nameRecord  // Sorted by key.
}

// textSpan is a substring of dataset.text.
type textSpan struct {
	start, end int32
}

// areaRecord holds the fields that the places of one administrative area share.
type areaRecord struct {
	labelSuffix, country, countryCode, timeZone string
	// The normalized words of the area's region and country names and codes.
	searchWords []string
}

type placeRecord struct {
	id, scaledLat, scaledLng, population, areaIndex int32
	name                                            textSpan
	isDistrict                                      bool
}

type nameRecord struct {
	key                textSpan
	placeIndex, weight int32
}

func (p placeRecord) getCenter() geo.Point {
	return geo.Point{Lat: float64(p.scaledLat) / CoordinateScale, Lng: float64(p.scaledLng) / CoordinateScale}
}

func (d *dataset) getText(span textSpan) string {
	return d.text[span.start:span.end]
}

func (d *dataset) buildPlace(place placeRecord) api.Place {
	area, name, center := d.areas[place.areaIndex], d.getText(place.name), place.getCenter()
	return api.Place{
		ID:          int(place.id),
		Label:       name + ", " + area.labelSuffix,
		Lat:         center.Lat,
		Lng:         center.Lng,
		City:        name,
		Country:     area.country,
		CountryCode: area.countryCode,
		TimeZone:    area.timeZone,
	}
}

func parseDataset() *dataset {
	var text strings.Builder
	appendText := func(value string) textSpan {
		text.WriteString(value)
		return textSpan{start: int32(text.Len() - len(value)), end: int32(text.Len())}
	}

	areas := parseTable("areas.tsv", func(fields []string) areaRecord {
		return areaRecord{
			labelSuffix: fields[0],
			country:     fields[1],
			countryCode: fields[2],
			timeZone:    fields[3],
			searchWords: strings.Fields(fields[4]),
		}
	})
	places := parseTable("places.tsv", func(fields []string) placeRecord {
		return placeRecord{
			id:         parseInteger(fields[0]),
			name:       appendText(fields[1]),
			scaledLat:  parseInteger(fields[2]),
			scaledLng:  parseInteger(fields[3]),
			population: parseInteger(fields[4]),
			areaIndex:  parseInteger(fields[5]),
			isDistrict: fields[6] == "1",
		}
	})
	names := parseTable("names.tsv", func(fields []string) nameRecord {
		name := nameRecord{key: appendText(fields[0]), placeIndex: parseInteger(fields[1])}
		name.weight = places[name.placeIndex].population
		if isAlternate := fields[2] == "1"; isAlternate {
			name.weight /= alternateNameDivisor
		}
		return name
	})
	return &dataset{text: text.String(), areas: areas, places: places, names: names}
}

func parseTable[Record any](fileName string, parseRow func(fields []string) Record) []Record {
	archive := lo.Must(zip.NewReader(strings.NewReader(archiveContent), int64(len(archiveContent))))
	file := lo.Must(archive.Open(fileName))
	defer file.Close()

	var records []Record
	var fields []string
	scanner := bufio.NewScanner(file)
	for scanner.Scan() {
		fields = slices.AppendSeq(fields[:0], strings.SplitSeq(scanner.Text(), "\t"))
		records = append(records, parseRow(fields))
	}
	lo.Must0(scanner.Err())
	return records
}

func parseInteger(field string) int32 {
	return int32(lo.Must(strconv.Atoi(field)))
}
