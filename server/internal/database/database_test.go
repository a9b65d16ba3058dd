package database_test

import (
	"crypto/rand"
	"net"
	"strings"
	"testing"

	"github.com/golang-migrate/migrate/v4"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/dev/devenv"
	"cutaway/server/internal/database"
	"cutaway/server/migrations"
)

func createMigratedSchema(t *testing.T) (databaseURL string) {
	isolated, err := devenv.CreateIsolated(t.Context(), "test_"+strings.ToLower(rand.Text()))
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, isolated.Remove(t.Context())) })
	return isolated.Environment["DATABASE_URL"]
}

func TestRepeatedMigrationKeepsData(t *testing.T) {
	pool, err := database.Connect(t.Context(), createMigratedSchema(t))
	require.NoError(t, err)
	defer pool.Close()
	expected, err := database.GetInstallationID(t.Context(), pool)
	require.NoError(t, err)

	require.NoError(t, database.Migrate(pool))

	actual, err := database.GetInstallationID(t.Context(), pool)
	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestMigrationsAreReversible(t *testing.T) {
	source, err := iofs.New(migrations.Files, ".")
	require.NoError(t, err)
	_, address, _ := strings.Cut(createMigratedSchema(t), ":")
	migrator, err := migrate.NewWithSourceInstance("iofs", source, "pgx5:"+address)
	require.NoError(t, err)
	defer migrator.Close()

	assert.NoError(t, migrator.Down())
	assert.NoError(t, migrator.Up())
}

func TestUnreachableServerGivesOneLineWithoutPassword(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	listener.Close()

	_, err = database.Connect(t.Context(), "postgres://ada:secret-password@"+listener.Addr().String()+"/cutaway")

	require.ErrorContains(t, err, "DATABASE_URL")
	assert.NotContains(t, err.Error(), "\n")
	assert.NotContains(t, err.Error(), "secret-password")
}
