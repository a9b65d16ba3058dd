// Package devenv supplies the settings of development and tests, for PostgreSQL and Redis on this machine.
package devenv

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"cutaway/server/internal/config"
	"cutaway/server/internal/database"
)

// WebhookSecret signs the events of the test checkout.
const WebhookSecret = "whsec_Y3V0YXdheS1kZXZlbG9wbWVudC13ZWJob29rLWtleQ=="

// ReadEnvironment returns the process's environment with a development default for each required setting.
func ReadEnvironment() config.Environment {
	environment := config.Environment{
		// Without host and user, pgx behaves like psql: PGHOST and PGUSER, or else the local socket and the login name.
		"DATABASE_URL": "postgres:///cutaway_dev",
		"REDIS_URL":    "redis://127.0.0.1:6379/0",
		"STORAGE_DIR":  ".storage",
		"HTTP_ADDR":    "127.0.0.1:8080",
		"JWT_SECRET":   "cutaway-development-secret-not-for-production",
		"LOG_LEVEL":    "warn",

		"SHUTDOWN_TIMEOUT":            "500ms",
		"SIGN_IN_CODES_PER_ADDRESS":   "1000000",
		"SIGN_IN_REQUESTS_PER_CLIENT": "1000000",
	}
	for name, value := range config.ReadEnvironment() {
		if value != "" {
			environment[name] = value
		}
	}
	return environment
}

// CreateDatabaseIfMissing creates the database that databaseURL names.
func CreateDatabaseIfMissing(ctx context.Context, databaseURL string) error {
	pool, err := database.Connect(ctx, databaseURL)
	if err == nil {
		pool.Close()
	}
	if !hasErrorCode(err, pgerrcode.InvalidCatalogName) {
		return err
	}

	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	databaseName := poolConfig.ConnConfig.Database
	poolConfig.ConnConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, poolConfig.ConnConfig)
	if err != nil {
		return &database.ConnectError{Cause: err}
	}
	defer connection.Close(ctx)

	_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{databaseName}.Sanitize()+" TEMPLATE template0 ENCODING 'UTF8'")
	// Both codes mean that a concurrent process has created it first.
	if err != nil && !hasErrorCode(err, pgerrcode.DuplicateDatabase) && !hasErrorCode(err, pgerrcode.UniqueViolation) {
		return fmt.Errorf("cannot create database %q; create it or set DATABASE_URL: %w", databaseName, err)
	}
	return nil
}

func hasErrorCode(err error, code string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == code
}
