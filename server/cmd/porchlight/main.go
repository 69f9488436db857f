// Porchlight is the production server.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"porchlight/internal/admission"
	"porchlight/internal/clock"
	"porchlight/internal/config"
	"porchlight/internal/store"
	"porchlight/migrations"
)

const usage = `usage: porchlight COMMAND

  serve              apply pending migrations, then serve the API and work jobs
  migrate            apply pending migrations
  grant-admin EMAIL  make the member with this address an approved admin`

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:])
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, args []string) error {
	switch {
	case len(args) == 1 && args[0] == "serve":
		return serve(ctx)
	case len(args) == 1 && args[0] == "migrate":
		return migrate(ctx)
	case len(args) == 2 && args[0] == "grant-admin":
		return grantAdmin(ctx, args[1])
	default:
		return errors.New(usage)
	}
}

func migrate(ctx context.Context) error {
	database, err := openMigratedStore(ctx)
	if err != nil {
		return err
	}
	database.Close()
	fmt.Println("The database is up to date.")
	return nil
}

func grantAdmin(ctx context.Context, email string) error {
	database, err := openMigratedStore(ctx)
	if err != nil {
		return err
	}
	defer database.Close()
	if err := admission.GrantAdmin(ctx, database, email); err != nil {
		return err
	}
	fmt.Println(email, "is an admin.")
	return nil
}

func openMigratedStore(ctx context.Context) (*store.Store, error) {
	settings, err := env.ParseAs[config.Database]()
	if err != nil {
		return nil, err
	}
	database, err := store.Open(ctx, settings.DatabaseURL, clock.System{})
	if err != nil {
		return nil, err
	}
	if err := migrations.Apply(ctx, database.Pool); err != nil {
		database.Close()
		return nil, err
	}
	return database, nil
}
