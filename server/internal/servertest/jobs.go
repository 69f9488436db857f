package servertest

import (
	"time"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/stretchr/testify/require"

	"porchlight/internal/jobs"
)

const (
	pollInterval = 10 * time.Millisecond
	pollTimeout  = 30 * time.Second
)

// RunPeriodicJobs runs each periodic job once, at the time on the clock.
func (a *App) RunPeriodicJobs() {
	a.t.Helper()
	for _, job := range a.server.Jobs.PeriodicJobs {
		require.NoError(a.t, job.Run(a.t.Context()), job.Name)
	}
}

// RunQueuedJobs works the queue with River until it is empty, and fails the test if a job fails.
func (a *App) RunQueuedJobs() {
	a.t.Helper()
	client, err := river.NewClient(riverpgxv5.New(a.Store.Pool), &river.Config{
		FetchCooldown:     pollInterval,
		FetchPollInterval: pollInterval,
		Logger:            a.newLogger(),
		PollOnly:          true,
		Queues:            map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: 1}, jobs.PushQueue: {MaxWorkers: 1}},
		TestOnly:          true,
		Workers:           a.server.Jobs.Workers,
	})
	require.NoError(a.t, err)
	require.NoError(a.t, client.Start(a.t.Context()))

	require.Eventually(a.t, func() bool {
		return a.CountRows("river_job WHERE state IN ('available', 'running') AND errors IS NULL") == 0
	}, pollTimeout, pollInterval)
	require.NoError(a.t, client.Stop(a.t.Context()))

	var jobErrors string
	query := "SELECT coalesce(string_agg(kind || errors::text, ' '), '') FROM river_job WHERE state <> 'cancelled'"
	require.NoError(a.t, a.Store.Pool.QueryRow(a.t.Context(), query).Scan(&jobErrors))
	require.Empty(a.t, jobErrors)
}
