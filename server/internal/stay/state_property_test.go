package stay_test

import (
	"flag"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"porchlight/internal/api"
	"porchlight/internal/calendar"
	"porchlight/internal/servertest"
)

// TestMain makes the property test repeatable. The -rapid.seed and -rapid.checks flags override it.
func TestMain(m *testing.M) {
	lo.Must0(flag.Set("rapid.seed", "20270301"))
	lo.Must0(flag.Set("rapid.checks", "20"))
	m.Run()
}

// modelRequest counts days from the start of the test. Every call happens at noon.
type modelRequest struct {
	id                                  uuid.UUID
	status                              api.RequestStatus
	createdDay, checkInDay, checkOutDay int
}

// stateMachine applies each action to the server and to a model, and compares the two.
type stateMachine struct {
	app         *servertest.App
	host, guest *servertest.Client
	listingID   uuid.UUID
	today       int
	requests    []*modelRequest
}

func TestStateMachineMatchesModel(t *testing.T) {
	t.Parallel()
	app := servertest.Start(t)

	rapid.Check(t, func(t *rapid.T) {
		app.SetTime(servertest.StartTime)
		host := app.CreateMember("Host")
		machine := &stateMachine{app: app, host: host, guest: app.CreateMember("Guest"), listingID: host.PublishListing().ID}
		t.Repeat(map[string]func(*rapid.T){
			"create":  machine.createRequest,
			"accept":  machine.acceptRequest,
			"decline": machine.declineRequest,
			"cancel":  machine.cancelRequest,
			"advance": machine.advanceTime,
			"":        machine.compareStatuses,
		})
	})
}

func (m *stateMachine) createRequest(t *rapid.T) {
	request := &modelRequest{status: api.RequestStatusPending, createdDay: m.today}
	request.checkInDay = m.today + rapid.IntRange(0, 9).Draw(t, "noticeDays")
	request.checkOutDay = request.checkInDay + rapid.IntRange(1, 4).Draw(t, "nightCount")

	response := m.guest.SubmitStayRequest(m.listingID, getDate(request.checkInDay), getDate(request.checkOutDay))

	isValid := request.checkInDay > m.today && !m.hasOverlap(request)
	require.Equal(t, isValid, response.Status == http.StatusCreated, "body: %s", response.Body)
	if isValid {
		request.id = servertest.Decode[api.StayRequest](response).ID
		m.requests = append(m.requests, request)
	}
}

func (m *stateMachine) acceptRequest(t *rapid.T) {
	m.applyAction(t, api.StayActionAccept, api.RequestStatusAccepted, func(request *modelRequest, isHost bool) bool {
		return isHost && request.status == api.RequestStatusPending && !m.hasOverlap(request)
	})
}

func (m *stateMachine) declineRequest(t *rapid.T) {
	m.applyAction(t, api.StayActionDecline, api.RequestStatusDeclined, func(request *modelRequest, isHost bool) bool {
		return isHost && request.status == api.RequestStatusPending
	})
}

func (m *stateMachine) cancelRequest(t *rapid.T) {
	m.applyAction(t, api.StayActionCancel, api.RequestStatusCancelled, func(request *modelRequest, isHost bool) bool {
		return !isHost && request.status == api.RequestStatusPending ||
			request.status == api.RequestStatusAccepted && m.today < request.checkInDay
	})
}

func (m *stateMachine) applyAction(t *rapid.T, action api.StayAction, nextStatus api.RequestStatus, isAllowed func(*modelRequest, bool) bool) {
	if len(m.requests) == 0 {
		return
	}
	request := rapid.SampledFrom(lo.Subset(m.requests, -3, 3)).Draw(t, "recentRequest")
	isHost := rapid.Bool().Draw(t, "isHost")

	response := lo.Ternary(isHost, m.host, m.guest).SubmitStayAction(request.id, action)

	require.Equal(t, lo.Ternary(isAllowed(request, isHost), http.StatusOK, http.StatusConflict), response.Status, "body: %s", response.Body)
	if response.Status == http.StatusOK {
		request.status = nextStatus
	}
}

func (m *stateMachine) advanceTime(t *rapid.T) {
	m.today += rapid.IntRange(1, 3).Draw(t, "dayCount")
	m.app.SetTime(string(getDate(m.today)) + "T12:00:00Z")
	m.app.RunPeriodicJobs()

	for _, request := range m.requests {
		if request.status == api.RequestStatusPending && (m.today >= request.createdDay+7 || m.today > request.checkInDay) {
			request.status = api.RequestStatusExpired
		}
		if request.status == api.RequestStatusAccepted && m.today > request.checkOutDay {
			request.status = api.RequestStatusCompleted
		}
	}
}

func (m *stateMachine) compareStatuses(t *rapid.T) {
	expectedStatuses := lo.SliceToMap(m.requests, func(request *modelRequest) (uuid.UUID, api.RequestStatus) {
		return request.id, request.status
	})
	summaries := listRequests(m.guest, "role=guest&limit=50").Items
	require.Equal(t, expectedStatuses, lo.SliceToMap(summaries, func(summary api.StayRequestSummary) (uuid.UUID, api.RequestStatus) {
		return summary.ID, summary.Status
	}))
}

func (m *stateMachine) hasOverlap(request *modelRequest) bool {
	return slices.ContainsFunc(m.requests, func(other *modelRequest) bool {
		holdsNights := other.status == api.RequestStatusAccepted || other.status == api.RequestStatusCompleted
		return holdsNights && other.checkInDay < request.checkOutDay && request.checkInDay < other.checkOutDay
	})
}

func getDate(day int) calendar.Date {
	return calendar.Date("2027-03-01").AddDays(day)
}
