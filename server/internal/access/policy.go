package access

import (
	"net/http"
	"strings"

	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/db"
)

// Level is what an operation requires of its caller.
type Level int

// LevelApproved is the zero value, so an operation requires approval unless it is listed in exceptions.
const (
	LevelApproved Level = iota
	LevelPublic
	LevelSignedIn
	LevelAdmin
)

var exceptions = map[string]Level{
	"getLiveness":                LevelPublic,
	"getReadiness":               LevelPublic,
	"sendSignInCode":             LevelPublic,
	"createSession":              LevelPublic,
	"createPasskeyChallenge":     LevelPublic,
	"createPasskeySession":       LevelPublic,
	"getAppleAppSiteAssociation": LevelPublic,
	"getAssetLinks":              LevelPublic,

	"getViewer":            LevelSignedIn,
	"submitApplication":    LevelSignedIn,
	"deleteCurrentSession": LevelSignedIn,
	"exportAccount":        LevelSignedIn,
	"getDeletionPreview":   LevelSignedIn,
	"deleteAccount":        LevelSignedIn,
}

// The errors of Authorize.
var (
	ErrNotGranted    = apperror.New(http.StatusForbidden, api.ErrorCodeAccessNotGranted, "access not granted")
	ErrAdminRequired = apperror.New(http.StatusForbidden, api.ErrorCodeAdminRequired, "admin role required")
)

// GetLevel returns the level that an operation of openapi.yaml requires.
func GetLevel(operationID, path string) Level {
	if strings.HasPrefix(path, "/admin/") {
		return LevelAdmin
	}
	return exceptions[operationID]
}

// Authorize returns an error unless the viewer meets the level.
func Authorize(viewer Viewer, level Level) error {
	switch {
	case level == LevelPublic || level == LevelSignedIn:
		return nil
	case viewer.Status != db.MemberStatusApproved:
		return ErrNotGranted
	case level == LevelAdmin && viewer.Role != db.MemberRoleAdmin:
		return ErrAdminRequired
	default:
		return nil
	}
}
