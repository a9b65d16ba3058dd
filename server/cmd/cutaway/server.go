package main

import (
	"context"
	"errors"
	"log/slog"
	"os"

	"golang.org/x/sync/errgroup"

	"cutaway/server/internal/bootstrap"
	"cutaway/server/internal/config"
	"cutaway/server/internal/mailer"
)

// roles selects what one process does.
type roles struct {
	migrate, api, worker bool
}

type serverSettings struct {
	common config.Common
	smtp   config.SMTP
	api    config.API
	worker config.Worker
}

// loadSettings reads only the groups that the selected roles need, and reports all their errors at once.
func loadSettings(environment config.Environment, selected roles) (serverSettings, error) {
	var settings serverSettings
	var commonErr, smtpErr, apiErr, workerErr error
	settings.common, commonErr = config.Load[config.Common](environment)
	settings.smtp, smtpErr = config.Load[config.SMTP](environment)
	if selected.api {
		if settings.api, apiErr = config.Load[config.API](environment); apiErr == nil {
			apiErr = settings.api.RequireSecureURLs()
		}
	}
	if selected.worker {
		settings.worker, workerErr = config.Load[config.Worker](environment)
	}
	return settings, errors.Join(commonErr, smtpErr, apiErr, workerErr)
}

func runServer(ctx context.Context, selected roles) error {
	settings, err := loadSettings(config.ReadEnvironment(), selected)
	if err != nil {
		return err
	}
	sender, err := mailer.NewSMTPSender(settings.smtp)
	if err != nil {
		return err
	}
	if selected.migrate {
		if err := bootstrap.Migrate(ctx, settings.common.DatabaseURL); err != nil {
			return err
		}
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.common.LogLevel}))
	application, err := bootstrap.Open(ctx, settings.common, sender, logger)
	if err != nil {
		return err
	}
	defer application.Close()

	group, ctx := errgroup.WithContext(ctx)
	if selected.worker {
		confinedEngine, err := application.NewConfinedEngine(ctx, settings.worker)
		if err != nil {
			return err
		}
		group.Go(func() error { return application.RunWorker(ctx, settings.worker, confinedEngine.Convert) })
	}
	if selected.api {
		group.Go(func() error { return runAPI(ctx, application, settings.api) })
	}
	return group.Wait()
}

func runAPI(ctx context.Context, application *bootstrap.Application, settings config.API) error {
	handler, err := application.NewAPIHandler(settings)
	if err != nil {
		return err
	}
	listener, err := bootstrap.Listen(ctx, settings.HTTPAddress)
	if err != nil {
		return err
	}
	return application.RunHTTPServer(ctx, settings, listener, handler)
}
