// Package jobs collects the features' background jobs into a River configuration.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"github.com/riverqueue/river"
)

// PushQueue keeps pushes from waiting behind slow jobs, such as email.
const PushQueue = "push"

const (
	maxConcurrentJobs = 8
	// River fills a queue's free workers ten times a second, so this allows 640 pushes a second.
	maxConcurrentPushes = 64
	// By default, the jobs of a killed replica would wait an hour.
	stuckJobTimeout = 2 * river.JobTimeoutDefault
	// Jobs still running after this long are cancelled and queued again, within the shutdown timeout.
	softStopTimeout = 10 * time.Second
)

// PeriodicJob is work that runs at start-up and then at an interval. A missed run is not made up,
// so Run must be idempotent and must process everything overdue.
type PeriodicJob struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// Registry holds every kind of job that the server works.
type Registry struct {
	Workers      *river.Workers
	PeriodicJobs []PeriodicJob
}

type periodicArgs struct {
	Name string `json:"name"`
}

func (periodicArgs) Kind() string { return "run_periodic_job" }

// NewRegistry returns an empty registry.
func NewRegistry() *Registry {
	registry := &Registry{Workers: river.NewWorkers()}
	AddWorker(registry, registry.runPeriodicJob)
	return registry
}

// AddWorker registers the function that works jobs queued with Args. River retries a job that
// returns an error, and can run a successful one twice.
func AddWorker[Args river.JobArgs](registry *Registry, work func(ctx context.Context, args Args) error) {
	river.AddWorker(registry.Workers, river.WorkFunc(func(ctx context.Context, job *river.Job[Args]) error {
		return work(ctx, job.Args)
	}))
}

// AddPeriodicJob registers a PeriodicJob.
func (r *Registry) AddPeriodicJob(name string, interval time.Duration, run func(ctx context.Context) error) {
	r.PeriodicJobs = append(r.PeriodicJobs, PeriodicJob{Name: name, Interval: interval, Run: run})
}

// BuildConfig returns the configuration of a River client that works and schedules these jobs.
func (r *Registry) BuildConfig(logger *slog.Logger) *river.Config {
	config := &river.Config{
		Logger: logger,
		Queues: map[string]river.QueueConfig{
			river.QueueDefault: {MaxWorkers: maxConcurrentJobs},
			PushQueue:          {MaxWorkers: maxConcurrentPushes},
		},
		RescueStuckJobsAfter: stuckJobTimeout,
		SoftStopTimeout:      softStopTimeout,
		Workers:              r.Workers,
	}
	for _, job := range r.PeriodicJobs {
		config.PeriodicJobs = append(config.PeriodicJobs, river.NewPeriodicJob(
			river.PeriodicInterval(job.Interval),
			func() (river.JobArgs, *river.InsertOpts) {
				return periodicArgs{Name: job.Name}, &river.InsertOpts{MaxAttempts: 3}
			},
			&river.PeriodicJobOpts{RunOnStart: true},
		))
	}
	return config
}

func (r *Registry) runPeriodicJob(ctx context.Context, args periodicArgs) error {
	index := slices.IndexFunc(r.PeriodicJobs, func(job PeriodicJob) bool { return job.Name == args.Name })
	if index < 0 {
		return fmt.Errorf("periodic job %q is not registered", args.Name)
	}
	return r.PeriodicJobs[index].Run(ctx)
}
