// Package devserver runs the API and a worker with stand-ins for mail and checkout, and with the test logins.
package devserver

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"strings"

	"golang.org/x/sync/errgroup"

	"cutaway/server/dev/devenv"
	"cutaway/server/internal/bootstrap"
	"cutaway/server/internal/config"
	"cutaway/server/internal/engine"
)

// Options are what differs between the development server and the server of the Playwright tests.
type Options struct {
	// Environment names a migrated database.
	Environment config.Environment
	Listener    net.Listener
	Mailbox     *Mailbox
	// ExposeAllSignInCodes extends GET /dev/sign-in-code from the test logins to every address.
	ExposeAllSignInCodes bool
	// WrapConverter, if not nil, receives the real converter and returns the one to use.
	WrapConverter func(engine.ConvertFunc) engine.ConvertFunc
}

// Run serves until ctx is cancelled. Conversions run in limited but unconfined child processes.
func Run(ctx context.Context, options Options) error {
	environment := options.Environment
	environment["PUBLIC_URL"] = cmp.Or(strings.TrimSuffix(environment["PUBLIC_URL"], "/"), "http://"+options.Listener.Addr().String())
	environment["CHECKOUT_URL"] = cmp.Or(environment["CHECKOUT_URL"], environment["PUBLIC_URL"]+checkoutPath)
	environment["CHECKOUT_WEBHOOK_SECRET"] = cmp.Or(environment["CHECKOUT_WEBHOOK_SECRET"], devenv.WebhookSecret)
	commonSettings, commonErr := config.Load[config.Common](environment)
	apiSettings, apiErr := config.Load[config.API](environment)
	workerSettings, workerErr := config.Load[config.Worker](environment)
	if err := errors.Join(commonErr, apiErr, workerErr); err != nil {
		return err
	}

	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: commonSettings.LogLevel}))
	application, err := bootstrap.Open(ctx, commonSettings, options.Mailbox, logger)
	if err != nil {
		return err
	}
	defer application.Close()
	handler, err := newHandler(application, apiSettings, options)
	if err != nil {
		return err
	}
	unconfinedEngine, err := bootstrap.NewEngine(workerSettings)
	if err != nil {
		return err
	}
	convertFile := engine.ConvertFunc(unconfinedEngine.Convert)
	if options.WrapConverter != nil {
		convertFile = options.WrapConverter(convertFile)
	}
	if err := seedDemoLibrary(ctx, application); err != nil {
		return fmt.Errorf("add sample models: %w", err)
	}

	fmt.Printf("API at %s. Test logins: %s (sample models), %s (no models).\n", apiSettings.PublicURL, demoEmail, emptyEmail)
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return application.RunWorker(ctx, workerSettings, convertFile) })
	group.Go(func() error { return application.RunHTTPServer(ctx, apiSettings, options.Listener, handler) })
	return group.Wait()
}
