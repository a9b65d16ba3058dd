package importertest

import (
	"context"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"cutaway/server/internal/drawing"
	"cutaway/server/internal/drawing/tiling"
	"cutaway/server/internal/importer"
	"cutaway/server/internal/scene/optimize"
	"cutaway/server/internal/toolchain"
)

// fuzzImportTimeout ends inputs whose blocks expand to millions of shapes.
const fuzzImportTimeout = 100 * time.Millisecond

// ImportDocument runs importDocument on a single file.
func ImportDocument(t testing.TB, importDocument importer.DocumentFunc, data []byte) (importer.Document, error) {
	t.Helper()
	return importDocument(t.Context(), NewSource(t, "input", Files{"input": data}))
}

// MustImportDrawing is ImportDocument for a file that must give a drawing.
func MustImportDrawing(t testing.TB, importDocument importer.DocumentFunc, data []byte) *drawing.Drawing {
	t.Helper()
	document, err := ImportDocument(t, importDocument, data)
	require.NoError(t, err)
	require.NotNil(t, document.Drawing)
	return document.Drawing
}

// MustImportModel is ImportDocument for a file that must give a scene, which it optimizes.
func MustImportModel(t testing.TB, importDocument importer.DocumentFunc, data []byte) *optimize.Model {
	t.Helper()
	document, err := ImportDocument(t, importDocument, data)
	require.NoError(t, err)
	require.NotNil(t, document.Scene)
	model, err := optimize.Run(t.Context(), document.Scene, "input")
	require.NoError(t, err)
	return model
}

// FuzzDocument checks that importDocument returns for any content without a panic, and that its drawings can be tiled.
func FuzzDocument(f *testing.F, importDocument importer.DocumentFunc, wrap func(*testing.T, []byte) []byte, seeds ...[]byte) {
	for _, seed := range seeds {
		f.Add(seed)
	}
	source := NewSource(f, "input", Files{"input": nil})
	source.Tools = toolchain.Tools{}
	f.Fuzz(func(t *testing.T, data []byte) {
		if wrap != nil {
			data = wrap(t, data)
		}
		require.NoError(t, os.WriteFile(source.Path, data, 0o600))
		ctx, cancel := context.WithTimeout(t.Context(), fuzzImportTimeout)
		defer cancel()
		if document, _ := importDocument(ctx, source); document.Drawing != nil {
			for _, sheet := range document.Drawing.Sheets {
				roots, err := tiling.Build(t.Context(), sheet)
				require.NoError(t, err)
				require.NotEmpty(t, roots[0].Batches)
				require.Positive(t, sheet.FitBounds.LongSide())
			}
		}
	})
}
