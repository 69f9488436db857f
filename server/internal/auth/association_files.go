package auth

import (
	"context"

	"porchlight/internal/api"
)

func (h *Handler) GetAppleAppSiteAssociation(context.Context, api.GetAppleAppSiteAssociationRequestObject) (api.GetAppleAppSiteAssociationResponseObject, error) {
	app := h.RelyingParty.phoneApp
	var association api.GetAppleAppSiteAssociation200JSONResponse
	association.Webcredentials.Apps = []string{}
	if app.AppleTeamID != "" {
		association.Webcredentials.Apps = []string{app.AppleTeamID + "." + app.Identifier}
	}
	return association, nil
}

func (h *Handler) GetAssetLinks(context.Context, api.GetAssetLinksRequestObject) (api.GetAssetLinksResponseObject, error) {
	app := h.RelyingParty.phoneApp
	if len(app.AndroidCertFingerprints) == 0 {
		return api.GetAssetLinks200JSONResponse{}, nil
	}
	return api.GetAssetLinks200JSONResponse{{
		Relation: []string{"delegate_permission/common.handle_all_urls", "delegate_permission/common.get_login_creds"},
		Target: api.AssetLinkTarget{
			Namespace: "android_app", PackageName: app.Identifier, Sha256CertFingerprints: app.AndroidCertFingerprints,
		},
	}}, nil
}
