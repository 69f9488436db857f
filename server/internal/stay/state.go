package stay

import (
	"time"

	"github.com/google/uuid"

	"porchlight/internal/api"
	"porchlight/internal/calendar"
	"porchlight/internal/db"
)

const (
	answerPeriod     = 7 * 24 * time.Hour
	reviewPeriodDays = 30
)

// getStatus treats a pending request as expired from its deadline, whether or not the job has run.
func getStatus(request db.StayRequest, now time.Time) db.RequestStatus {
	if request.Status == db.RequestStatusPending && !now.Before(request.ExpiresAt) {
		return db.RequestStatusExpired
	}
	return request.Status
}

// getExpiryTime returns the earlier of the end of the answer period and the end of the check-in day.
func getExpiryTime(createdAt time.Time, checkIn calendar.Date, timeZone string) time.Time {
	periodEnd, checkInDayEnd := createdAt.Add(answerPeriod), checkIn.AddDays(1).GetStartTime(timeZone)
	if checkInDayEnd.Before(periodEnd) {
		return checkInDayEnd
	}
	return periodEnd
}

// isUpcoming reports whether the request is pending, or accepted and before its check-in day.
func isUpcoming(request db.StayRequest, now time.Time) bool {
	if request.Status == db.RequestStatusAccepted {
		return getToday(request, now) < request.CheckIn
	}
	return getStatus(request, now) == db.RequestStatusPending
}

// isInProgress reports whether the stay is accepted and today is from its check-in to its check-out.
func isInProgress(request db.StayRequest, now time.Time) bool {
	today := getToday(request, now)
	return request.Status == db.RequestStatusAccepted && request.CheckIn <= today && today <= request.CheckOut
}

// IsReviewable reports whether the stay is completed and its review period has not ended. Each
// party may review it once in that period.
func IsReviewable(request db.StayRequest, now time.Time) bool {
	return request.Status == db.RequestStatusCompleted && getToday(request, now) <= getLastReviewDate(request)
}

// getLastReviewDate counts from the day after check-out, on which the stay completes.
func getLastReviewDate(request db.StayRequest) calendar.Date {
	return request.CheckOut.AddDays(reviewPeriodDays)
}

func getToday(request db.StayRequest, now time.Time) calendar.Date {
	return calendar.GetLocalDate(now, request.TimeZone)
}

func getOtherPartyID(request db.StayRequest, partyID uuid.UUID) uuid.UUID {
	if partyID == request.GuestID {
		return request.HostID
	}
	return request.GuestID
}

func getPartyIDs(request db.StayRequest) []uuid.UUID {
	return []uuid.UUID{request.GuestID, request.HostID}
}

func getRole(request db.StayRequest, partyID uuid.UUID) api.StayRole {
	if partyID == request.GuestID {
		return api.StayRoleGuest
	}
	return api.StayRoleHost
}
