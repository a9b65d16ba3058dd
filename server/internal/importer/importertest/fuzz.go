package importertest

import (
	"context"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"cutaway/server/internal/importer"
	"cutaway/server/internal/scene"
	"cutaway/server/internal/scene/optimize"
	"cutaway/server/internal/toolchain"
)

// FuzzImport checks that importScene, and the passes after it, return for any content without a panic. It runs without
// the converter programs, so that the time goes to our own parsing. wrap, if not nil, puts the content in its container.
func FuzzImport(f *testing.F, importScene importer.SceneFunc, wrap func(*testing.T, []byte) []byte, seeds ...string) {
	for _, seed := range seeds {
		f.Add([]byte(seed))
	}
	source := NewSource(f, "input", Files{"input": nil})
	source.Tools = toolchain.Tools{}
	source.ImportScene = func(context.Context, importer.File) (*scene.Scene, error) { return &scene.Scene{}, nil }
	f.Fuzz(func(t *testing.T, data []byte) {
		if wrap != nil {
			data = wrap(t, data)
		}
		require.NoError(t, os.WriteFile(source.Path, data, 0o600))
		source.Upload = importer.NewUpload([]importer.File{source.File})
		imported, err := importScene(t.Context(), source)
		if err != nil {
			return
		}
		if model, err := optimize.Run(t.Context(), imported, "input"); err == nil {
			require.Positive(t, model.TriangleCount)
			require.True(t, model.Bounds.Size().IsFinite())
		}
	})
}
