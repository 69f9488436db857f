package member

import (
	"net/url"
	"regexp"
	"strings"

	"porchlight/internal/apperror"
)

// The group captures the path. The query is dropped, so a stored URL has no tracking parameter and
// cannot use one of the site's redirects.
var linkedinURLPattern = regexp.MustCompile(`(?i)^(?:https?://)?(?:[a-z]+\.)?linkedin\.com(/[^\s?#]*)(?:[?#]\S*)?$`)

var errInvalidLinkedinURL = apperror.NewInvalidField("linkedinUrl", "must be the URL of a page on linkedin.com")

func canonicalizeLinkedinURL(rawURL string) (string, error) {
	match := linkedinURLPattern.FindStringSubmatch(rawURL)
	if match == nil {
		return "", errInvalidLinkedinURL
	}
	path, err := url.PathUnescape(match[1])
	path = strings.TrimRight(path, "/")
	if err != nil || path == "" {
		return "", errInvalidLinkedinURL
	}
	canonicalURL := url.URL{Scheme: "https", Host: "www.linkedin.com", Path: path}
	return canonicalURL.String(), nil
}
