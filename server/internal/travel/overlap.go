package travel

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight/internal/access"
	"porchlight/internal/api"
	"porchlight/internal/calendar"
	"porchlight/internal/db"
	"porchlight/internal/gazetteer"
	"porchlight/internal/notification"
	"porchlight/internal/store"
)

type overlap = db.ListOverlappingPlansRow

// listOverlaps returns the plans that share a day with plan, from today on, whoever may see them.
func listOverlaps(ctx context.Context, queries *db.Queries, plan db.Post, now time.Time) ([]overlap, error) {
	place, _ := gazetteer.FindPlace(*plan.PlaceID)
	return queries.ListOverlappingPlans(ctx, db.ListOverlappingPlansParams{
		PlanID: plan.ID, Today: calendar.GetLocalDate(now, place.TimeZone),
	})
}

func (h *Handler) listVisibleOverlappingPlans(ctx context.Context, plan db.Post) ([]api.OverlappingPlan, error) {
	overlaps, err := listOverlaps(ctx, h.Store.Queries, plan, h.Store.Now())
	return lo.FilterMap(overlaps, func(other overlap, _ int) (api.OverlappingPlan, bool) {
		return api.OverlappingPlan{
			PostID:     other.ID,
			Author:     access.BuildMemberSummary(plan.AuthorID, other.MemberSummary),
			TravelFrom: *other.TravelFrom,
			TravelTo:   *other.TravelTo,
		}, other.IsVisible
	}), err
}

// NotifyOverlappingTravellers follows each save of a travel plan. Every other traveller is notified
// of the plan once, and its author is notified of one overlapping plan, however many there are.
// Nobody is notified of a plan that they may not see.
func NotifyOverlappingTravellers(ctx context.Context, tx *store.Tx, plan db.Post) error {
	// Without the lock, two plans that are saved together would not find each other.
	if err := tx.LockTravelMatching(ctx); err != nil {
		return err
	}
	overlaps, err := listOverlaps(ctx, tx.Queries, plan, tx.Now)
	if err != nil || len(overlaps) == 0 {
		return err
	}
	sent, err := tx.ListTravelMatchNotifications(ctx, db.ListTravelMatchNotificationsParams{PlanID: plan.ID, AuthorID: plan.AuthorID})
	if err != nil {
		return err
	}
	isNotified := func(memberID, postID uuid.UUID) bool {
		return slices.Contains(sent, db.ListTravelMatchNotificationsRow{MemberID: memberID, PostID: postID})
	}

	recipientIDs := lo.FilterMap(overlaps, func(other overlap, _ int) (uuid.UUID, bool) {
		return other.MemberSummary.ID, other.AuthorSeesPlan && !isNotified(other.MemberSummary.ID, plan.ID)
	})
	if err := notification.Create(ctx, tx, buildMatchNotification(plan.AuthorID, plan.ID), recipientIDs...); err != nil {
		return err
	}

	visible := lo.Filter(overlaps, func(other overlap, _ int) bool { return other.IsVisible })
	if len(visible) == 0 || lo.SomeBy(visible, func(other overlap) bool { return isNotified(plan.AuthorID, other.ID) }) {
		return nil
	}
	return notification.Create(ctx, tx, buildMatchNotification(visible[0].MemberSummary.ID, visible[0].ID), plan.AuthorID)
}

// buildMatchNotification refers to the other traveller's plan, so that plan's visibility governs it.
func buildMatchNotification(travellerID, planID uuid.UUID) notification.Notification {
	return notification.Notification{Type: db.NotificationTypeTravelMatch, ActorID: &travellerID, PostID: &planID}
}
