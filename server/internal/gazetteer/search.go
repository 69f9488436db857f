package gazetteer

import (
	"slices"
	"sort"
	"strings"

	"github.com/samber/lo"

	"porchlight/internal/api"
)

const (
	maxResultCount = 8
	maxQueryWords  = 12
	// exactMatchFactor ranks Porto above the larger Porto Alegre for the query "porto".
	exactMatchFactor = 8
	// minInnerPrefixLength is the shortest prefix that can start a name after other words.
	minInnerPrefixLength = 4
)

// SearchPlaces returns the best matches of query, most relevant first. It ignores case and accents,
// completes the last word, and accepts a region, a country or a street beside the town's name.
func SearchPlaces(query string) []api.Place {
	data := getDataset()
	words := SplitWords(query)
	best := data.rankMatches(words)
	if best.wordCount < len(words) {
		best = data.rankMatches(SplitWords(removeStreet(query)))
	}
	return lo.Map(best.matches, func(match match, _ int) api.Place {
		return data.buildPlace(data.places[match.placeIndex])
	})
}

// rankMatches tries each run of words as a name, and the words around it as that place's area.
func (d *dataset) rankMatches(words []string) ranking {
	words = words[max(0, len(words)-maxQueryWords):]
	var best ranking
	for start := range words {
		for end := start + 1; end <= len(words); end++ {
			phrase := strings.Join(words[start:end], " ")
			isPrefix := end == len(words) && (start == 0 || len(phrase) >= minInnerPrefixLength)
			for _, name := range d.findNames(phrase, isPrefix) {
				candidate := match{placeIndex: name.placeIndex, weight: name.weight}
				if len(d.getText(name.key)) == len(phrase) {
					candidate.weight *= exactMatchFactor
				}
				wordCount := end - start
				if wordCount < len(words) {
					wordCount += d.areas[d.places[name.placeIndex].areaIndex].countMatches(words, start, end)
				}
				if best.accepts(candidate, wordCount) {
					best.insert(candidate, wordCount)
				}
			}
		}
	}
	return best
}

// findNames returns the names that equal phrase or, if isPrefix, that start with it.
func (d *dataset) findNames(phrase string, isPrefix bool) []nameRecord {
	names := d.names[sort.Search(len(d.names), func(index int) bool {
		return d.getText(d.names[index].key) >= phrase
	}):]
	return names[:sort.Search(len(names), func(index int) bool {
		key := d.getText(names[index].key)
		if isPrefix {
			return !strings.HasPrefix(key, phrase)
		}
		return key != phrase
	})]
}

// countMatches counts the words outside words[nameStart:nameEnd] that name the area.
func (a *areaRecord) countMatches(words []string, nameStart, nameEnd int) int {
	matchCount := 0
	for index, word := range words {
		isInName, isLast := nameStart <= index && index < nameEnd, index == len(words)-1
		if !isInName && slices.ContainsFunc(a.searchWords, func(areaWord string) bool {
			return areaWord == word || isLast && strings.HasPrefix(areaWord, word)
		}) {
			matchCount++
		}
	}
	return matchCount
}
