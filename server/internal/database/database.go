// Package database connects to PostgreSQL, migrates the schema and holds the helpers that all queries share.
package database

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"

	"cutaway/server/migrations"
)

const connectTimeout = 10 * time.Second

// Querier is the read interface that a pool and a transaction have in common.
type Querier interface {
	Query(ctx context.Context, sql string, args ...any) (pgx.Rows, error)
	QueryRow(ctx context.Context, sql string, args ...any) pgx.Row
}

// ConnectError reports that PostgreSQL is unreachable or has refused the connection.
type ConnectError struct {
	Cause error
}

// Error is one line, whereas pgx prints one for each address that it has tried.
func (e *ConnectError) Error() string {
	return "cannot connect to PostgreSQL; start it or set DATABASE_URL: " + strings.Join(strings.Fields(e.Cause.Error()), " ")
}

func (e *ConnectError) Unwrap() error { return e.Cause }

// Connect opens a connection pool and verifies that the server answers.
func Connect(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	pool, err := pgxpool.New(ctx, databaseURL)
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL is invalid: %w", err)
	}
	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, &ConnectError{Cause: err}
	}
	return pool, nil
}

// Migrate applies the pending migrations. Concurrent calls wait for each other on an advisory lock.
func Migrate(pool *pgxpool.Pool) error {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	driver, err := migratepgx.WithInstance(stdlib.OpenDB(*pool.Config().ConnConfig), &migratepgx.Config{})
	if err != nil {
		return fmt.Errorf("open migration connection: %w", err)
	}
	defer driver.Close()
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return fmt.Errorf("create migrator: %w", err)
	}
	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// GetInstallationID returns the random ID that the first migration gave this database.
func GetInstallationID(ctx context.Context, db Querier) (uuid.UUID, error) {
	var id uuid.UUID
	if err := db.QueryRow(ctx, `SELECT id FROM installation`).Scan(&id); err != nil {
		return uuid.Nil, fmt.Errorf("read installation ID; run `cutaway migrate` first: %w", err)
	}
	return id, nil
}

// SelectAll runs a query and scans each row into a T by column name.
func SelectAll[T any](ctx context.Context, db Querier, sql string, args ...any) ([]T, error) {
	rows, err := db.Query(ctx, sql, args...)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowToStructByName[T])
}

// SelectOne runs a query and scans its first row into a T by column name. It returns pgx.ErrNoRows if there is none.
func SelectOne[T any](ctx context.Context, db Querier, sql string, args ...any) (T, error) {
	rows, err := db.Query(ctx, sql, args...)
	if err != nil {
		var zero T
		return zero, err
	}
	return pgx.CollectOneRow(rows, pgx.RowToStructByName[T])
}

// SelectIDs runs a query that has a single uuid column.
func SelectIDs(ctx context.Context, db Querier, sql string, args ...any) ([]uuid.UUID, error) {
	rows, err := db.Query(ctx, sql, args...)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
}
