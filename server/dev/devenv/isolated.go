package devenv

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"
	"path/filepath"

	"github.com/jackc/pgx/v5"

	"cutaway/server/internal/bootstrap"
	"cutaway/server/internal/config"
	"cutaway/server/internal/database"
)

// testDatabaseName replaces the database of DATABASE_URL, so that a test never touches development data.
const testDatabaseName = "cutaway_test"

// Isolated is a private, empty set of server data: one schema, one Redis namespace and one storage directory.
type Isolated struct {
	// Environment holds the settings of a server that uses this data.
	Environment config.Environment
	name        string
}

// CreateIsolated creates and migrates the data set called name. It first removes what a killed process has left under
// that name.
func CreateIsolated(ctx context.Context, name string) (*Isolated, error) {
	environment := ReadEnvironment()
	databaseURL, err := url.Parse(environment["DATABASE_URL"])
	if err != nil || databaseURL.Scheme == "" {
		return nil, errors.New("DATABASE_URL must be a postgres:// URL")
	}
	name = "cutaway_" + name
	query := databaseURL.Query()
	query.Del("dbname")
	query.Set("search_path", name)
	databaseURL.Path, databaseURL.RawQuery = "/"+testDatabaseName, query.Encode()
	environment["DATABASE_URL"] = databaseURL.String()
	environment["REDIS_NAMESPACE"] = name
	environment["STORAGE_DIR"] = filepath.Join(os.TempDir(), name)

	isolated := &Isolated{Environment: environment, name: name}
	if err := CreateDatabaseIfMissing(ctx, environment["DATABASE_URL"]); err != nil {
		return nil, err
	}
	if err := isolated.Remove(ctx); err != nil {
		return nil, err
	}
	if err := isolated.executeOnSchema(ctx, "CREATE SCHEMA %s"); err != nil {
		return nil, err
	}
	return isolated, bootstrap.Migrate(ctx, environment["DATABASE_URL"])
}

// Remove deletes the schema, the Redis keys and the storage directory, even if ctx is cancelled.
func (i *Isolated) Remove(ctx context.Context) error {
	ctx = context.WithoutCancel(ctx)
	return errors.Join(
		i.executeOnSchema(ctx, "DROP SCHEMA IF EXISTS %s CASCADE"),
		i.DeleteRedisKeys(ctx),
		os.RemoveAll(filepath.Join(os.TempDir(), i.name)),
	)
}

// DeleteRedisKeys deletes every key of the namespace, which to its servers is the same as an emptied Redis.
func (i *Isolated) DeleteRedisKeys(ctx context.Context) error {
	client, err := bootstrap.ConnectRedis(ctx, i.Environment["REDIS_URL"])
	if err != nil {
		return err
	}
	defer client.Close()
	// A script is atomic, like FLUSHDB. asynq:queues is the one key that namespaces share.
	return client.Eval(ctx, `
		for _, key in ipairs(redis.call('KEYS', '*' .. ARGV[1] .. ':*')) do redis.call('DEL', key) end
		return redis.call('SREM', 'asynq:queues', ARGV[1] .. ':conversions', ARGV[1] .. ':mail')`, nil, i.name).Err()
}

func (i *Isolated) executeOnSchema(ctx context.Context, statementFormat string) error {
	pool, err := database.Connect(ctx, i.Environment["DATABASE_URL"])
	if err != nil {
		return err
	}
	defer pool.Close()
	_, err = pool.Exec(ctx, fmt.Sprintf(statementFormat, pgx.Identifier{i.name}.Sanitize()))
	return err
}
