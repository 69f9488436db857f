package member

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestLinkedinURLIsCanonicalized(t *testing.T) {
	t.Parallel()
	cases := map[string]string{
		"canonical":           "https://www.linkedin.com/in/in%C3%AAs",
		"no scheme":           "linkedin.com/in/inês",
		"country subdomain":   "https://pt.linkedin.com/in/inês/",
		"upper case host":     "HTTP://WWW.LinkedIn.com/in/inês",
		"tracking parameters": "https://www.linkedin.com/in/inês?utm_source=share&utm_medium=ios_app",
		"fragment":            "www.linkedin.com/in/inês/#experience",
	}
	for name, rawURL := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			actual, err := canonicalizeLinkedinURL(rawURL)
			require.NoError(t, err)
			assert.Equal(t, "https://www.linkedin.com/in/in%C3%AAs", actual)
		})
	}
}

func TestLinkedinURLIsRejected(t *testing.T) {
	t.Parallel()
	cases := map[string]string{
		"another host":        "https://example.org/in/ines",
		"name as a subdomain": "https://linkedin.com.example.org/in/ines",
		"name as a suffix":    "https://notlinkedin.com/in/ines",
		"name as user info":   "https://linkedin.com@example.org/in/ines",
		"name in the path":    "example.org/linkedin.com/in/ines",
		"another scheme":      "ftp://linkedin.com/in/ines",
		"no page":             "https://www.linkedin.com/",
		"escaped slash only":  "linkedin.com/%2F",
		"invalid escape":      "linkedin.com/in/%zz",
		"plain name":          "Inês Carvalho",
	}
	for name, rawURL := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			_, err := canonicalizeLinkedinURL(rawURL)
			assert.ErrorIs(t, err, errInvalidLinkedinURL)
		})
	}
}

func FuzzCanonicalLinkedinURLIsStable(f *testing.F) {
	f.Add("pt.linkedin.com/in/inês/?trk=share")
	f.Add("linkedin.com/in/ines%2F")
	f.Fuzz(func(t *testing.T, rawURL string) {
		canonicalURL, err := canonicalizeLinkedinURL(rawURL)
		if err != nil {
			return
		}
		repeated, err := canonicalizeLinkedinURL(canonicalURL)
		require.NoError(t, err)
		assert.Equal(t, canonicalURL, repeated)
	})
}
