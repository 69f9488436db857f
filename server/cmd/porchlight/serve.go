package main

import (
	"context"
	"log/slog"
	"os"

	"github.com/caarlos0/env/v11"

	"porchlight/internal/config"
	"porchlight/internal/mail"
	"porchlight/internal/notification"
	"porchlight/internal/server"
)

func serve(ctx context.Context) error {
	settings, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	mailer, err := mail.NewSMTPMailer(settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return err
	}
	database, err := openMigratedStore(ctx)
	if err != nil {
		return err
	}
	defer database.Close()

	replica, err := server.New(server.Options{
		Config: settings,
		Store:  database,
		Mailer: mailer,
		Push:   notification.SocketPushGateway{Store: database},
		Logger: slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})),
	})
	if err != nil {
		return err
	}
	return replica.Run(ctx)
}
