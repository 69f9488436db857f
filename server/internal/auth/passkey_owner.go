package auth

import (
	"cmp"
	"context"
	"encoding/json"

	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/samber/lo"

	"porchlight/internal/db"
)

// passkeyOwner implements webauthn.User.
type passkeyOwner struct {
	account     db.Member
	credentials webauthn.Credentials
}

func loadPasskeyOwner(ctx context.Context, queries *db.Queries, account db.Member) (passkeyOwner, error) {
	rows, err := queries.ListPasskeys(ctx, account.ID)
	if err != nil {
		return passkeyOwner{}, err
	}
	credentials := make(webauthn.Credentials, len(rows))
	for index, row := range rows {
		if err := json.Unmarshal(row.Credential, &credentials[index]); err != nil {
			return passkeyOwner{}, err
		}
	}
	return passkeyOwner{account: account, credentials: credentials}, nil
}

func (o passkeyOwner) WebAuthnID() []byte { return o.account.AuthSubject[:] }

func (o passkeyOwner) WebAuthnName() string { return lo.FromPtr(o.account.Email) }

func (o passkeyOwner) WebAuthnDisplayName() string { return cmp.Or(o.account.Name, o.WebAuthnName()) }

func (o passkeyOwner) WebAuthnCredentials() []webauthn.Credential { return o.credentials }
