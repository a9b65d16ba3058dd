// Package occttest makes fixtures with occt-draw.
package occttest

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/subprocess"
)

// Generate runs a Draw script and returns the file "output" that it writes.
func Generate(t testing.TB, script string) []byte {
	t.Helper()
	directory := t.TempDir()
	log, err := subprocess.Run(t.Context(), subprocess.Command{
		Path:      importertest.DiscoverTools(t).OCCTDraw,
		Arguments: []string{"-b", "-c", "pload MODELING OCAFKERNEL XDE; " + script},
		Directory: directory,
	})
	require.NoError(t, err)
	data, err := os.ReadFile(filepath.Join(directory, "output"))
	require.NoError(t, err, log)
	return data
}
