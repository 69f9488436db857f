package admission

import (
	"context"

	"github.com/samber/lo"

	"porchlight/internal/auth"
	"porchlight/internal/db"
	"porchlight/internal/store"
)

// FlagAddress stores an HMAC of the member's address. It marks every later application from that
// address, until an admin approves one.
func FlagAddress(ctx context.Context, tx *store.Tx, secret auth.Secret, member db.Member) error {
	return tx.FlagAddress(ctx, computeAddressHMAC(secret, member))
}

// IsAddressFlagged reports whether the HMAC of the member's address is stored.
func IsAddressFlagged(ctx context.Context, queries *db.Queries, secret auth.Secret, member db.Member) (bool, error) {
	return queries.IsAddressFlagged(ctx, computeAddressHMAC(secret, member))
}

func computeAddressHMAC(secret auth.Secret, member db.Member) []byte {
	return secret.ComputeHMAC("flagged_address", lo.FromPtr(member.Email))
}
