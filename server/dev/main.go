// Dev runs the production server with stand-ins, development defaults and the routes under /dev/.
package main

import (
	"cmp"
	"context"
	"flag"
	"fmt"
	"log/slog"
	"maps"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"porchlight/dev/fake"
	"porchlight/internal/config"
	"porchlight/internal/server"
	"porchlight/internal/store"
	"porchlight/migrations"
)

func main() {
	suffix := flag.String("suffix", "", "append this to the name of the database in DATABASE_URL")
	reset := flag.Bool("reset", false, "delete the database and its photos first")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, *suffix, *reset)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, suffix string, reset bool) error {
	locations, err := prepareStorage(ctx, suffix, reset)
	if err != nil {
		return err
	}
	settings, err := config.Parse(buildEnvironment(locations))
	if err != nil {
		return err
	}

	routes := devRoutes{clock: &fake.Clock{}, mailer: &fake.Mailer{Output: os.Stdout}}
	routes.store, err = store.Open(ctx, settings.DatabaseURL, routes.clock)
	if err != nil {
		return err
	}
	defer routes.store.Close()
	if err := migrations.Apply(ctx, routes.store.Pool); err != nil {
		return err
	}

	routes.push = fake.NewPushGateway(routes.store)
	replica, err := server.New(server.Options{
		Config: settings,
		Store:  routes.store,
		Mailer: routes.mailer,
		Push:   routes.push,
		Logger: slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})),
	})
	if err != nil {
		return err
	}
	routes.jobs = replica.Jobs
	replica.Handler = routes.wrapHandler(replica.Handler)
	return replica.Run(ctx)
}

// buildEnvironment returns the development defaults, overridden by the process's environment.
func buildEnvironment(locations storageLocations) map[string]string {
	environment := map[string]string{
		"LISTEN_ADDRESS": net.JoinHostPort("127.0.0.1", cmp.Or(os.Getenv("API_PORT"), "8080")),
		// Passkeys are bound to this origin, so it is the browser preview's.
		"PUBLIC_URL":               "http://localhost:" + cmp.Or(os.Getenv("APP_PORT"), "8081"),
		"AUTH_SECRET":              "development-secret-that-protects-nothing",
		"SMTP_URL":                 "smtp://127.0.0.1",
		"MAIL_FROM":                "Porchlight <hello@example.org>",
		"BLOB_STORE_URL":           locations.blobStoreURL,
		"REQUEST_TIMEOUT":          "2m",
		"LOG_LEVEL":                "warn",
		"SIGN_IN_CALLS_PER_MINUTE": "10000",
	}
	maps.Copy(environment, env.ToMap(os.Environ()))
	environment["DATABASE_URL"] = locations.databaseURL
	return environment
}
