package subprocess_test

import (
	"context"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/subprocess"
)

func runScript(ctx context.Context, script string) (string, error) {
	return subprocess.Run(ctx, subprocess.Command{Path: "sh", Arguments: []string{"-c", script}})
}

func TestProgramInheritsNoSecret(t *testing.T) {
	t.Setenv("JWT_SECRET", "secret")

	output, err := runScript(t.Context(), `echo "[$JWT_SECRET]"`)

	require.NoError(t, err)
	assert.Equal(t, "[]\n", output)
}

func TestOnlyTheEndOfLongOutputIsKept(t *testing.T) {
	output, err := runScript(t.Context(), "seq 100000")

	require.NoError(t, err)
	assert.Len(t, output, 16<<10)
	assert.True(t, strings.HasSuffix(output, "100000\n"))
}

func TestUnsuccessfulExitIsACrash(t *testing.T) {
	_, err := runScript(t.Context(), "exit 3")

	importertest.RequireFailure(t, failure.ConverterCrashed, err)
}

func TestMissingProgramIsUnavailable(t *testing.T) {
	_, err := subprocess.Run(t.Context(), subprocess.Command{Path: "cutaway-missing-program"})

	importertest.RequireFailure(t, failure.ConverterUnavailable, err)
}

func TestTimeoutKillsTheProgram(t *testing.T) {
	ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
	defer cancel()

	_, err := runScript(ctx, "exec sleep 600")

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}
