package bootstrap

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"time"

	"cutaway/server/internal/account"
	"cutaway/server/internal/config"
	"cutaway/server/internal/credit"
	"cutaway/server/internal/httpapi"
	"cutaway/server/internal/payment"
	"cutaway/server/internal/ratelimit"
)

const (
	readHeaderTimeout = 10 * time.Second
	keepAliveTimeout  = 2 * time.Minute
	maxHeaderBytes    = 32 << 10
)

// NewAPIHandler returns the handler of the HTTP API.
func (a *Application) NewAPIHandler(settings config.API) (http.Handler, error) {
	payments, err := payment.NewService(a.Pool, settings.CheckoutURL, settings.CheckoutWebhookSecret)
	if err != nil {
		return nil, err
	}
	return httpapi.NewRouter(&httpapi.Handlers{
		Authenticator: &account.Authenticator{
			Pool:           a.Pool,
			Sender:         a.Sender,
			Secret:         []byte(settings.JWTSecret),
			AddressLimiter: a.newHourlyLimiter("sign-in-address", settings.SignInCodesPerAddress),
			ClientLimiter:  a.newHourlyLimiter("sign-in-client", settings.SignInRequestsPerClient),
		},
		Accounts:          a.Accounts,
		Models:            a.Models,
		Jobs:              a.Jobs,
		Credits:           &credit.Service{Pool: a.Pool},
		Payments:          payments,
		CheckDependencies: a.checkDependencies,
		PublicURL:         strings.TrimSuffix(settings.PublicURL, "/"),
		RequestTimeout:    settings.RequestTimeout,
		Logger:            a.Logger,
	}, settings.TrustedProxies)
}

func (a *Application) newHourlyLimiter(name string, limit int) ratelimit.Limiter {
	return ratelimit.Limiter{Redis: a.Redis, KeyPrefix: a.Settings.RedisNamespace + ":" + name, Limit: limit, Window: time.Hour}
}

func (a *Application) checkDependencies(ctx context.Context) error {
	return errors.Join(a.Pool.Ping(ctx), a.Redis.Ping(ctx).Err(), a.Files.CheckWritable())
}

// Listen opens the TCP port at address.
func Listen(ctx context.Context, address string) (net.Listener, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return nil, fmt.Errorf("cannot listen; free the port or set HTTP_ADDR: %w", err)
	}
	return listener, nil
}

// RunHTTPServer serves handler until ctx is cancelled. Requests in progress then have SHUTDOWN_TIMEOUT to finish.
func (a *Application) RunHTTPServer(ctx context.Context, settings config.API, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       settings.RequestTimeout,
		WriteTimeout:      settings.RequestTimeout,
		IdleTimeout:       keepAliveTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.Logger.Handler(), slog.LevelWarn),
	}
	serveErr := make(chan error, 1)
	go func() { serveErr <- server.Serve(listener) }()
	a.Logger.Info("API started", "address", listener.Addr().String())

	select {
	case err := <-serveErr:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), a.Settings.ShutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		a.Logger.Warn("closing the connections that outlasted SHUTDOWN_TIMEOUT")
		return server.Close()
	}
	return nil
}
