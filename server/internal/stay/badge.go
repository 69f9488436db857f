package stay

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight/internal/db"
)

// A badge shows at most "99+".
const maxBadgeCount = 100

// CountUnansweredRequests counts the requests and date proposals that await the viewer's answer.
func CountUnansweredRequests(ctx context.Context, queries *db.Queries, viewerID uuid.UUID, now time.Time) (int, error) {
	rows, err := queries.ListStaySummaries(ctx, db.ListStaySummariesParams{
		ViewerID: viewerID, Now: now, AfterSection: sectionBeforeFirst, RowLimit: maxBadgeCount,
	})
	return lo.CountBy(rows, func(row db.ListStaySummariesRow) bool { return row.Section == sectionAwaitsAnswer }), err
}
