package stay

import (
	"context"
	"time"

	"github.com/google/uuid"

	"porchlight/internal/db"
)

// A badge shows at most "99+".
const maxBadgeCount = 100

// CountUnansweredRequests counts the requests and date proposals that await the viewer's answer.
func CountUnansweredRequests(ctx context.Context, queries *db.Queries, viewerID uuid.UUID, now time.Time) (int, error) {
	rows, err := queries.ListStaySummaries(ctx, db.ListStaySummariesParams{
		ViewerID: viewerID, Now: now, OnlySection: new(sectionAwaitsAnswer), AfterSection: sectionBeforeFirst, RowLimit: maxBadgeCount,
	})
	return len(rows), err
}
