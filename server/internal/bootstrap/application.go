// Package bootstrap connects to the server's dependencies and wires its packages together.
package bootstrap

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"path/filepath"
	"slices"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/redis/go-redis/v9"

	"cutaway/server/internal/account"
	"cutaway/server/internal/config"
	"cutaway/server/internal/convert"
	"cutaway/server/internal/database"
	"cutaway/server/internal/filestore"
	"cutaway/server/internal/job"
	"cutaway/server/internal/mailer"
	"cutaway/server/internal/model"
	"cutaway/server/internal/queue"
	"cutaway/server/internal/toolchain"
)

// Application holds the connections and use cases that the API and the worker share.
type Application struct {
	Settings config.Common
	Logger   *slog.Logger
	Pool     *pgxpool.Pool
	Redis    *redis.Client
	Files    *filestore.Store
	Sender   mailer.Sender
	Tools    toolchain.Tools
	Accounts *account.Service
	Models   *model.Service
	Jobs     *job.Service
}

// Migrate applies the pending migrations to the database at databaseURL.
func Migrate(ctx context.Context, databaseURL string) error {
	pool, err := database.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	return database.Migrate(pool)
}

// Open connects to a migrated database, to Redis and to the storage directory.
func Open(ctx context.Context, settings config.Common, sender mailer.Sender, logger *slog.Logger) (*Application, error) {
	pool, err := database.Connect(ctx, settings.DatabaseURL)
	if err != nil {
		return nil, err
	}
	files, err := openFileStore(ctx, pool, settings.StorageDirectory)
	if err != nil {
		pool.Close()
		return nil, err
	}
	redisClient, err := ConnectRedis(ctx, settings.RedisURL)
	if err != nil {
		pool.Close()
		return nil, err
	}

	tools := toolchain.Discover(cmp.Or(settings.AdaptersDirectory, toolchain.FindDefaultAdaptersDirectory()))
	conversionQueue := queue.New(redisClient, settings.RedisNamespace+":conversions")
	return &Application{
		Settings: settings,
		Logger:   logger,
		Pool:     pool,
		Redis:    redisClient,
		Files:    files,
		Sender:   sender,
		Tools:    tools,
		Accounts: &account.Service{Pool: pool, Files: files, Logger: logger},
		Models:   &model.Service{Pool: pool, Files: files, Formats: listAvailableFormats(tools, logger), Logger: logger},
		Jobs:     &job.Service{Pool: pool, Queue: conversionQueue, Files: files, Logger: logger},
	}, nil
}

// Close closes the connections.
func (a *Application) Close() {
	a.Pool.Close()
	a.Redis.Close()
}

// ConnectRedis opens a client and verifies that the server answers.
func ConnectRedis(ctx context.Context, redisURL string) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		// The parser's error quotes the URL with its password.
		return nil, errors.New("REDIS_URL is invalid: the form is redis://[USER:PASSWORD@]HOST:PORT/DATABASE")
	}
	options.ContextTimeoutEnabled = true
	client := redis.NewClient(options)
	if err := client.Ping(ctx).Err(); err != nil {
		client.Close()
		return nil, fmt.Errorf("cannot connect to Redis; start it or set REDIS_URL: %w", err)
	}
	return client, nil
}

func openFileStore(ctx context.Context, pool *pgxpool.Pool, storageDirectory string) (*filestore.Store, error) {
	installationID, err := database.GetInstallationID(ctx, pool)
	if err != nil {
		return nil, err
	}
	return filestore.Open(filepath.Join(storageDirectory, installationID.String()))
}

// listAvailableFormats logs one warning for each missing program, with the formats that it disables.
func listAvailableFormats(tools toolchain.Tools, logger *slog.Logger) []convert.FormatInfo {
	formats := convert.ListFormats(tools)
	disabledFormatNames := make(map[string][]string)
	for _, format := range formats {
		for _, tool := range format.MissingTools {
			disabledFormatNames[tool] = append(disabledFormatNames[tool], format.Name)
		}
	}
	for tool, formatNames := range disabledFormatNames {
		logger.Warn("converter program is not installed", "program", tool, "disabledFormats", formatNames)
	}
	return slices.DeleteFunc(formats, func(format convert.FormatInfo) bool { return len(format.MissingTools) > 0 })
}
