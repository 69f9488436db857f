package acceptance_test

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"maps"
	"math"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/samber/lo"
)

// The limits that are assumed for a schema that declares none.
const (
	assumedMaxLength = 5000
	assumedMaxItems  = 1000
)

// The decoded forms of forged cursors. Together they set every field of every list's sort key.
var forgedCursorKeys = []string{
	`null`, `{}`, `[]`, `"\u0000"`, `-1`, `9223372036854775807`, `1e999`,
	`{"Time":"0000-01-01T00:00:00+23:59","CreatedAt":"0000-01-01T00:00:00+23:59"}`,
	`{"Time":"9999-12-31T23:59:59-23:59","CreatedAt":"9999-12-31T23:59:59-23:59"}`,
	`{"Section":2147483647,"Day":2147483647,"DistanceKm":1.7e308}`,
	`{"Section":-2147483648,"Day":-2147483648,"DistanceKm":-1.7e308}`,
	`{"DistanceKm":5e-324,"SortKey":null,"ID":null}`,
	`{"SortKey":"AP8=","Name":"\u0000","Email":"\u0000"}`,
}

// listMutations returns replacements for validValue, by description. Each breaks the schema or lies
// at its limits. In an object or an array, each changes one leaf.
func listMutations(schema *openapi3.Schema, validValue any) map[string]any {
	mutations := map[string]any{"null": nil, "boolean": true, "fraction": 1.5, "text": "text", "empty array": []any{}, "empty object": values{}}
	for _, member := range schema.Enum {
		mutations[fmt.Sprint("enum ", member)] = member
	}
	switch {
	case schema.Type.Is(openapi3.TypeString):
		maps.Copy(mutations, listStringMutations(schema))
	case schema.Type.Is(openapi3.TypeInteger), schema.Type.Is(openapi3.TypeNumber):
		maps.Copy(mutations, listNumberMutations(schema))
	case schema.Type.Is(openapi3.TypeArray):
		validItems, _ := validValue.([]any)
		maps.Copy(mutations, listArrayMutations(schema, lo.FirstOrEmpty(validItems)))
	case schema.Type.Is(openapi3.TypeObject):
		validObject, _ := validValue.(values)
		maps.Copy(mutations, listObjectMutations(schema, validObject))
	}
	return mutations
}

func listStringMutations(schema *openapi3.Schema) map[string]any {
	maxLength := int(lo.FromPtrOr(schema.MaxLength, assumedMaxLength))
	mutations := map[string]any{
		"empty":          "",
		"whitespace":     " \t\n",
		"NUL":            "a\x00b",
		"invalid UTF-8":  "\xff\xfe",
		"combining mark": "\u0301",
		"metacharacters": `'"%_&|!(:*<>{}$1../\`,
		"over-long":      strings.Repeat("a", maxLength+1),
	}
	if schema.MaxLength != nil {
		// Distinct four-byte characters compress poorly, so they can exceed the size limit of an index row.
		mutations["longest"] = string(lo.Times(maxLength, func(index int) rune { return rune(0x20000 + index*7919%0xA000) }))
	}
	for _, value := range listFormatExtremes(schema) {
		mutations[value] = value
	}
	return mutations
}

func listFormatExtremes(schema *openapi3.Schema) []string {
	switch {
	case schema.Format == "date":
		return []string{"0000-01-01", "1970-01-01", "2027-02-31", "2999-12-31", "9999-12-31", "infinity"}
	case schema.Format == "uuid":
		return []string{uuid.Nil.String(), uuid.Max.String(), uuid.Max.URN()}
	case schema.Pattern != "":
		return []string{"2000-01-01T00:00", "2999-12-31T23:59", "2027-99-99T99:99", "24:00", `"@example.org`}
	default:
		return nil
	}
}

func listNumberMutations(schema *openapi3.Schema) map[string]any {
	minimum, maximum := lo.FromPtr(schema.Min), lo.FromPtr(schema.Max)
	numbers := []any{
		0, -1, minimum, minimum - 1, maximum, maximum + 1, math.MaxInt32 + 1, math.MaxInt64, math.MinInt64,
		json.Number("5e-324"), json.Number("1.7e308"), json.Number("1e999"), "NaN", "Infinity",
	}
	return lo.KeyBy(numbers, formatParameter)
}

func listArrayMutations(schema *openapi3.Schema, validItem any) map[string]any {
	mutations := map[string]any{
		"duplicate items": []any{validItem, validItem},
		"too many items":  slices.Repeat([]any{validItem}, int(lo.FromPtrOr(schema.MaxItems, assumedMaxItems))+1),
	}
	for description, item := range listMutations(schema.Items.Value, validItem) {
		mutations["item: "+description] = []any{item}
	}
	return mutations
}

func listObjectMutations(schema *openapi3.Schema, validObject values) map[string]any {
	mutations := map[string]any{"unknown property": lo.Assign(validObject, values{"unknown": 1})}
	for name, property := range schema.Properties {
		mutations[name+": missing"] = lo.OmitByKeys(validObject, []string{name})
		replacements := listMutations(property.Value, validObject[name])
		if name == "cursor" {
			for _, key := range forgedCursorKeys {
				replacements[key] = base64.RawURLEncoding.EncodeToString([]byte(key))
			}
		}
		for description, value := range replacements {
			mutations[name+": "+description] = lo.Assign(validObject, values{name: value})
		}
	}
	return mutations
}
