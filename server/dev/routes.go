package main

import (
	"encoding/json"
	"net/http"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/rs/cors"

	"porchlight/dev/fake"
	"porchlight/internal/admission"
	"porchlight/internal/jobs"
	"porchlight/internal/store"
)

// devRoutes gives the test login panel, the seed and the browser tests access to the stand-ins.
type devRoutes struct {
	store  *store.Store
	jobs   *jobs.Registry
	clock  *fake.Clock
	mailer *fake.Mailer
	push   *fake.PushGateway
}

func (d devRoutes) wrapHandler(apiHandler http.Handler) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", apiHandler)
	mux.Handle("GET /dev/members", serveJSON(d.listMembers))
	mux.Handle("GET /dev/emails", serveJSON(d.listEmails))
	mux.Handle("DELETE /dev/pushes", serveJSON(d.takePushes))
	mux.Handle("PUT /dev/admins", serveJSON(d.grantAdmin))
	mux.Handle("PUT /dev/clock", serveJSON(d.setClock))
	mux.Handle("DELETE /dev/clock", serveJSON(d.resetClock))
	mux.Handle("POST /dev/jobs", serveJSON(d.runPeriodicJobs))

	return cors.New(cors.Options{
		AllowedOrigins: []string{"http://localhost:*", "http://127.0.0.1:*"},
		AllowedMethods: []string{"GET", "HEAD", "POST", "PUT", "PATCH", "DELETE"},
		AllowedHeaders: []string{"*"},
		ExposedHeaders: []string{"Retry-After"},
		MaxAge:         3600,
	}).Handler(mux)
}

func (d devRoutes) listMembers(r *http.Request) (any, error) {
	rows, _ := d.store.Pool.Query(r.Context(), `
		SELECT id::text, email, name, status::text, role::text FROM members
		WHERE email IS NOT NULL ORDER BY members.role DESC, members.status = 'approved' DESC, name`)
	return pgx.CollectRows(rows, pgx.RowToMap)
}

func (d devRoutes) listEmails(r *http.Request) (any, error) {
	return d.mailer.ListMessages(strings.ToLower(r.FormValue("to"))), nil
}

func (d devRoutes) takePushes(r *http.Request) (any, error) {
	return d.push.TakePushes(r.FormValue("token")), nil
}

func (d devRoutes) grantAdmin(r *http.Request) (any, error) {
	return struct{}{}, admission.GrantAdmin(r.Context(), d.store, r.FormValue("email"))
}

func (d devRoutes) setClock(r *http.Request) (any, error) {
	instant, err := time.Parse(time.RFC3339, r.FormValue("time"))
	if err != nil {
		return nil, err
	}
	d.clock.Set(instant)
	return instant, nil
}

func (d devRoutes) resetClock(*http.Request) (any, error) {
	d.clock.Reset()
	return d.clock.Now(), nil
}

func (d devRoutes) runPeriodicJobs(r *http.Request) (any, error) {
	for _, job := range d.jobs.PeriodicJobs {
		if err := job.Run(r.Context()); err != nil {
			return nil, err
		}
	}
	return struct{}{}, nil
}

func serveJSON(handle func(*http.Request) (any, error)) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		result, err := handle(r)
		if err != nil {
			http.Error(w, err.Error(), http.StatusInternalServerError)
			return
		}
		w.Header().Set("Content-Type", "application/json")
		_ = json.NewEncoder(w).Encode(result)
	}
}
