package cadpkg_test

import (
	"archive/zip"
	"bytes"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/cadpkg"
	"cutaway/server/internal/drawing"
	"cutaway/server/internal/scene"
)

// writeWall packages a 12 x 0.3 m wall whose corner is at origin.
func writeWall(t *testing.T, origin drawing.Point) *zip.Reader {
	var builder drawing.Builder
	outline := drawing.NewRect(origin, origin.Add(drawing.Point{X: 12, Y: 0.3})).Corners()
	style := drawing.Style{Layer: &drawing.Layer{Name: `"><Wände`, Visible: true}, Color: drawing.Foreground, Weight: 0.5}
	builder.Add(style, drawing.NewPolygon(outline...), drawing.Identity)
	builder.FinishSheet(drawing.Sheet{Name: "Model", Unit: scene.Metre, Viewports: []drawing.Viewport{{Outline: outline, Scale: 1}}})
	source, err := builder.Finish()
	require.NoError(t, err)
	var buffer bytes.Buffer
	_, err = cadpkg.WriteDrawing(t.Context(), &buffer, source, options)
	require.NoError(t, err)
	return openArchive(t, &buffer)
}

func TestDrawingManifestMatchesTheSchema(t *testing.T) {
	requireValidManifest(t, writeWall(t, drawing.Point{}))
}

func TestDocumentManifestMatchesTheSchema(t *testing.T) {
	var buffer bytes.Buffer
	_, err := cadpkg.WritePDF(&buffer, &drawing.PDF{Path: os.DevNull, PageCount: 2}, options)

	require.NoError(t, err)
	requireValidManifest(t, openArchive(t, &buffer))
}

func TestSheetHasTheSameExactPathAtAnyDistanceFromTheOrigin(t *testing.T) {
	for _, origin := range []drawing.Point{{}, {X: 500_000, Y: 6_000_000}} {
		actual := string(readEntry(t, writeWall(t, origin), "sheets/0.svg"))

		assert.Contains(t, actual, `l600000 0l0-15000l-600000 0z"/>`)
	}
}

func TestSheetRefersToLayersByIndexOnly(t *testing.T) {
	actual := string(readEntry(t, writeWall(t, drawing.Point{}), "sheets/0.svg"))

	assert.Contains(t, actual, `<path data-layer="0" data-paint="stroke" data-weight="0.50"`)
	assert.NotContains(t, actual, "Wände")
}
