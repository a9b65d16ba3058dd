// Package config reads and validates the server's settings, which are environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/url"
	"os"
	"reflect"
	"time"

	"github.com/caarlos0/env/v11"
)

const (
	minJWTSecretLength = 32
	// MaxConversionTimeout is the upper bound of CONVERSION_TIMEOUT.
	MaxConversionTimeout = 12 * time.Hour
)

// Environment maps variable names to values.
type Environment map[string]string

// ReadEnvironment returns the environment of this process.
func ReadEnvironment() Environment {
	return env.ToMap(os.Environ())
}

// Common holds the settings that both the API and the worker need.
type Common struct {
	DatabaseURL       string        `env:"DATABASE_URL,notEmpty"`
	RedisURL          string        `env:"REDIS_URL,notEmpty"`
	RedisNamespace    string        `env:"REDIS_NAMESPACE" envDefault:"cutaway"`
	StorageDirectory  string        `env:"STORAGE_DIR,notEmpty"`
	AdaptersDirectory string        `env:"ADAPTERS_DIR"`
	ShutdownTimeout   time.Duration `env:"SHUTDOWN_TIMEOUT" envDefault:"20s"`
	LogLevel          slog.Level    `env:"LOG_LEVEL" envDefault:"info"`
}

// SMTP holds the settings of the outgoing mail server.
type SMTP struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	TLSMode  string `env:"SMTP_TLS" envDefault:"starttls"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

// API holds the settings of the HTTP process. The two sign-in limits count per hour.
type API struct {
	HTTPAddress             string        `env:"HTTP_ADDR" envDefault:"127.0.0.1:8080"`
	RequestTimeout          time.Duration `env:"HTTP_TIMEOUT" envDefault:"60s"`
	PublicURL               string        `env:"PUBLIC_URL,notEmpty"`
	TrustedProxies          []string      `env:"TRUSTED_PROXIES"`
	JWTSecret               string        `env:"JWT_SECRET,notEmpty"`
	SignInCodesPerAddress   int           `env:"SIGN_IN_CODES_PER_ADDRESS" envDefault:"6"`
	SignInRequestsPerClient int           `env:"SIGN_IN_REQUESTS_PER_CLIENT" envDefault:"120"`
	CheckoutURL             string        `env:"CHECKOUT_URL"`
	CheckoutWebhookSecret   string        `env:"CHECKOUT_WEBHOOK_SECRET"`
}

// Worker holds the settings of the conversion process.
type Worker struct {
	Concurrency       int           `env:"CONVERSION_CONCURRENCY" envDefault:"2"`
	ConversionTimeout time.Duration `env:"CONVERSION_TIMEOUT" envDefault:"15m"`
	MemoryLimitMB     int64         `env:"CONVERSION_MEMORY_MB" envDefault:"8192"`
	DiskLimitMB       int64         `env:"CONVERSION_DISK_MB" envDefault:"8192"`
	ReadOnlyPaths     []string      `env:"CONVERSION_READ_PATHS"`
	HeartbeatTimeout  time.Duration `env:"HEARTBEAT_TIMEOUT" envDefault:"30s"`
	ReconcileInterval time.Duration `env:"RECONCILE_INTERVAL" envDefault:"10s"`
	CleanupInterval   time.Duration `env:"CLEANUP_INTERVAL" envDefault:"1h"`
}

// Load parses one group of settings and runs its Validate method, if it has one.
func Load[T Common | SMTP | API | Worker](environment Environment) (T, error) {
	settings, err := env.ParseAsWithOptions[T](env.Options{Environment: environment})
	// A parse error names the struct field, which means nothing to an operator.
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		field, _ := reflect.TypeFor[T]().FieldByName(parseError.Name)
		return settings, fmt.Errorf("%s is invalid: %w", field.Tag.Get("env"), parseError.Err)
	}
	if err != nil {
		return settings, err
	}
	if validator, ok := any(settings).(interface{ Validate() error }); ok {
		return settings, validator.Validate()
	}
	return settings, nil
}

// Validate checks the rules that hold in development and in production.
func (a API) Validate() error {
	if len(a.JWTSecret) < minJWTSecretLength {
		return fmt.Errorf("JWT_SECRET has %d characters, fewer than %d", len(a.JWTSecret), minJWTSecretLength)
	}
	if (a.CheckoutURL == "") != (a.CheckoutWebhookSecret == "") {
		return errors.New("CHECKOUT_URL and CHECKOUT_WEBHOOK_SECRET must be set together")
	}
	return errors.Join(
		requirePositive("HTTP_TIMEOUT", a.RequestTimeout),
		requirePositive("SIGN_IN_CODES_PER_ADDRESS", a.SignInCodesPerAddress),
		requirePositive("SIGN_IN_REQUESTS_PER_CLIENT", a.SignInRequestsPerClient),
	)
}

// RequireSecureURLs rejects addresses that would send tokens or orders over a network without TLS.
func (a API) RequireSecureURLs() error {
	if !isSecureURL(a.PublicURL) {
		return fmt.Errorf("PUBLIC_URL %q is neither HTTPS nor loopback", a.PublicURL)
	}
	if a.CheckoutURL != "" && !isSecureURL(a.CheckoutURL) {
		return fmt.Errorf("CHECKOUT_URL %q is neither HTTPS nor loopback", a.CheckoutURL)
	}
	return nil
}

// Validate checks that every limit and interval is in range.
func (w Worker) Validate() error {
	if w.ConversionTimeout > MaxConversionTimeout {
		return fmt.Errorf("CONVERSION_TIMEOUT %s exceeds %s", w.ConversionTimeout, MaxConversionTimeout)
	}
	if w.HeartbeatTimeout < time.Second {
		return fmt.Errorf("HEARTBEAT_TIMEOUT %s is less than 1s", w.HeartbeatTimeout)
	}
	return errors.Join(
		requirePositive("CONVERSION_CONCURRENCY", w.Concurrency),
		requirePositive("CONVERSION_TIMEOUT", w.ConversionTimeout),
		requirePositive("CONVERSION_MEMORY_MB", w.MemoryLimitMB),
		requirePositive("CONVERSION_DISK_MB", w.DiskLimitMB),
		requirePositive("RECONCILE_INTERVAL", w.ReconcileInterval),
		requirePositive("CLEANUP_INTERVAL", w.CleanupInterval),
	)
}

func requirePositive[T ~int | ~int64](name string, value T) error {
	if value <= 0 {
		return fmt.Errorf("%s must be positive, not %v", name, value)
	}
	return nil
}

func isSecureURL(address string) bool {
	parsed, err := url.Parse(address)
	if err != nil || parsed.Hostname() == "" {
		return false
	}
	return parsed.Scheme == "https" || (parsed.Scheme == "http" && IsLoopbackHost(parsed.Hostname()))
}

// IsLoopbackHost reports whether host names this machine's loopback interface.
func IsLoopbackHost(host string) bool {
	return host == "localhost" || net.ParseIP(host).IsLoopback()
}
