package gazetteer

import (
	"testing"
	"time"
	_ "time/tzdata"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
)

func TestEveryTimeZoneLoads(t *testing.T) {
	t.Parallel()
	for _, timeZone := range lo.UniqMap(getDataset().areas, func(area areaRecord, _ int) string { return area.timeZone }) {
		_, err := time.LoadLocation(timeZone)
		assert.NoError(t, err)
	}
}

func BenchmarkParseDataset(b *testing.B) {
	for b.Loop() {
		parseDataset()
	}
}
