package listing

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"porchlight/internal/api"
	"porchlight/internal/db"
)

// GetExactLocation returns the listing's private fields to its host and to a guest whose request is
// currently accepted. For everyone else, admins included, it returns nil. No other function gives
// these fields to anyone but the host.
func GetExactLocation(ctx context.Context, queries *db.Queries, viewerID, listingID uuid.UUID, now time.Time) (*api.ExactLocation, error) {
	row, err := queries.GetExactLocation(ctx, db.GetExactLocationParams{ListingID: listingID, ViewerID: viewerID, Now: now})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	return &api.ExactLocation{
		Address:             row.Address,
		Lat:                 row.Lat,
		Lng:                 row.Lng,
		ArrivalInstructions: lo.EmptyableToPtr(row.ArrivalInstructions),
		CheckInTime:         row.CheckInTime,
	}, nil
}
