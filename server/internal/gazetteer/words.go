package gazetteer

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// letterReplacer covers apostrophes and the letters that Unicode decomposition leaves unchanged.
var letterReplacer = strings.NewReplacer(
	"ł", "l", "ø", "o", "đ", "d", "ð", "d", "ħ", "h", "ı", "i", "ß", "ss", "æ", "ae", "œ", "oe", "þ", "th",
	"'", "", "’", "", "‘", "", "ʻ", "",
)

// streetPattern matches a street as in "10 London Road", "Rue de Paris," or "Via Roma 12".
var streetPattern = regexp.MustCompile(`(?i)` +
	`[^,]*\pL (road|rd|street|avenue|ave|lane|drive|square|blvd|stra(ss|ß)e|str|allee|platz)\b` +
	`|\b(rue|avenue|boulevard|via|viale|piazza|corso|rua|avenida|calle|carrer|plaza|ulica) [^,\d]*[,\d]`)

// SplitWords returns the words of text without case, accents or punctuation.
func SplitWords(text string) []string {
	unaccented := strings.Map(func(character rune) rune {
		if unicode.IsMark(character) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKD.String(text))
	return strings.FieldsFunc(letterReplacer.Replace(unaccented), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
}

// removeStreet removes the street from an address, because streets are often named after other towns.
func removeStreet(address string) string {
	return streetPattern.ReplaceAllString(address, " ")
}
