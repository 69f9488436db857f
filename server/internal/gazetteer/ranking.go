package gazetteer

import (
	"cmp"
	"slices"
)

type match struct {
	placeIndex, weight int32
}

// ranking keeps the heaviest of the matches that account for the most query words, one per place.
type ranking struct {
	wordCount int
	matches   []match // Sorted by descending weight.
}

func (r *ranking) accepts(candidate match, wordCount int) bool {
	if wordCount != r.wordCount {
		return wordCount > r.wordCount
	}
	return len(r.matches) < maxResultCount || candidate.weight > r.matches[maxResultCount-1].weight
}

func (r *ranking) insert(candidate match, wordCount int) {
	if wordCount > r.wordCount {
		r.wordCount, r.matches = wordCount, r.matches[:0]
	}
	index := slices.IndexFunc(r.matches, func(other match) bool { return other.placeIndex == candidate.placeIndex })
	if index < 0 {
		r.matches = append(r.matches, candidate)
	} else {
		r.matches[index].weight = max(r.matches[index].weight, candidate.weight)
	}
	slices.SortStableFunc(r.matches, func(a, b match) int { return cmp.Compare(b.weight, a.weight) })
	r.matches = r.matches[:min(len(r.matches), maxResultCount)]
}
