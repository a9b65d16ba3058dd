package dxf_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/drawing"
	"cutaway/server/internal/drawing/drawingtest"
	"cutaway/server/internal/failure"
	"cutaway/server/internal/importer/dxf"
	"cutaway/server/internal/importer/dxf/dxftest"
	"cutaway/server/internal/importer/importertest"
)

func TestNestedArrayedBlocksArePlaced(t *testing.T) {
	file := newFile(pen.Insert("Outer", 100, 0, 50, 90, 70, 3, 44, 10))
	file.AddBlock("Outer", pen.Insert("Inner", 1, 0, 41, 2, 42, 2))
	file.AddBlock("Inner", pen.Line(0, 0, 1, 1))

	shapes := plotFile(t, file).Sheets[0].Shapes

	require.Len(t, shapes, 3)
	drawingtest.RequireBounds(t, [4]float64{98, 1, 100, 23}, shapes, 1e-9)
}

func TestBlockThatContainsItselfIsDrawnOnce(t *testing.T) {
	file := newFile(pen.Insert("Loop", 0, 0))
	file.AddBlock("Loop", pen.Line(0, 0, 1, 1), pen.Insert("Loop", 1, 0))

	assert.Len(t, plotFile(t, file).Sheets[0].Shapes, 1)
}

func TestMirroredFillKeepsItsWinding(t *testing.T) {
	file := newFile(pen.Insert("Tile", 0, 0, 41, -1))
	file.AddBlock("Tile", pen.Hatch(nil, dxftest.ListCorners(0, 0, 2, 3)))

	assert.InDelta(t, 6, drawingtest.MeasureArea(plotFile(t, file).Sheets[0].Shapes...), 1e-9)
}

func TestPropertiesAreInherited(t *testing.T) {
	for name, testCase := range map[string]struct {
		pen      dxftest.Pen
		expected []any
	}{
		"layer 0 takes the reference's layer": {pen, []any{"Doors", drawing.NewColor(0xFF0000), 0.5}},
		"BYLAYER keeps another layer":         {dxftest.NewPen("Glass"), []any{"Glass", drawing.NewColor(0x0000FF), 0.25}},
		"BYBLOCK takes the reference's own":   {dxftest.NewPen("Glass", 62, 0, 370, -2), []any{"Glass", drawing.NewColor(0x00FF00), 0.7}},
	} {
		t.Run(name, func(t *testing.T) {
			file := newFile(dxftest.NewPen("DOORS", 62, 3, 370, 70).Insert("Door", 0, 0))
			file.AddLayer("Doors", 1, 370, 50)
			file.AddLayer("Glass", 5)
			file.AddBlock("Door", testCase.pen.Line(0, 0, 1, 1))

			style := plotFile(t, file).Sheets[0].Shapes[0].Style

			assert.Equal(t, testCase.expected, []any{style.Layer.Name, style.Color, style.Weight})
		})
	}
}

func TestTitleBlockTextInColour7IsForeground(t *testing.T) {
	white := dxftest.NewPen("0", 62, 7)
	file := newFile(pen.Insert("Title", 0, 0, 66, 1), white.Entity("ATTRIB", "AcDbText", 40, 1, 1, "A1"))
	file.AddBlock("Title", white.Text(0, 2, 1, "No"), white.Entity("ATTDEF", "AcDbText", 40, 1, 1, "default", 2, "NUMBER"))

	shapes := plotFile(t, file).Sheets[0].Shapes

	assert.Equal(t, listPaths(plotEntities(t, pen.Text(0, 0, 1, "NoA1"))), listPaths(shapes))
	for _, shape := range shapes {
		assert.Equal(t, drawing.Foreground, shape.Style.Color)
	}
}

func TestClippedReferenceIsCut(t *testing.T) {
	file := newFile(pen.WithHandle("A").Insert("Line", 100, 0))
	file.AddBlock("Line", pen.Line(0, 0, 10, 10))
	file.AddObject(0, "DICTIONARY", 5, "B", 330, "A", 0, "DICTIONARY", 5, "C", 330, "B")
	file.AddObject(0, "SPATIAL_FILTER", 330, "C", 10, 102, 20, 0, 10, 104, 20, 9)
	for _, value := range []int{1, 0, 0, -100, 0, 1, 0, 0, 0, 0, 1, 0, 1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0} {
		file.AddObject(40, value)
	}

	drawingtest.RequireBounds(t, [4]float64{102, 2, 104, 4}, plotFile(t, file).Sheets[0].Shapes, 1e-9)
}

func TestLayoutsShowScaledAndClippedViewports(t *testing.T) {
	frames := dxftest.NewPen("Frames")
	file := newFile(pen.Line(0, 0, 10_000, 0))
	file.AddLayer("Frames", 7, 290, 0)
	file.AddLayout("Plan", frames.Viewport(200, 100, 200, 100, 5000, 0, 100))
	file.AddLayout("Detail", frames.Viewport(200, 100, 200, 100, 0, -100, 10))

	sheets := plotFile(t, file).Sheets

	require.Len(t, sheets, 3)
	assert.Equal(t, []string{"Model", "Plan", "Detail"}, []string{sheets[0].Name, sheets[1].Name, sheets[2].Name})
	drawingtest.RequireBounds(t, [4]float64{150, 100, 250, 100}, sheets[1].Shapes, 1e-9)
	drawingtest.RequireBounds(t, [4]float64{200, 110, 300, 110}, sheets[2].Shapes, 1e-9)
	assert.InDelta(t, 0.1, sheets[2].Viewports[0].Scale, 1e-12)
}

func TestExternalReference(t *testing.T) {
	host := newFile(pen.Insert("Site", 100, 0))
	host.AddExternalBlock("Site", `C:\Projects\Site.dwg`)
	site := newFile(dxftest.NewPen("Roads").Line(0, 0, 5, 5), pen.Insert("Host", 0, 0))
	site.AddLayer("Roads", 1)
	site.AddExternalBlock("Host", "host.dxf")

	t.Run("is drawn from the upload on its own layers", func(t *testing.T) {
		files := importertest.Files{"host.dxf": host.Bytes(), "xrefs/SITE.dxf": site.Bytes()}

		document, err := dxf.Import(t.Context(), importertest.NewSource(t, "host.dxf", files))

		require.NoError(t, err)
		drawingtest.RequireBounds(t, [4]float64{100, 0, 105, 5}, document.Drawing.Sheets[0].Shapes, 0)
		assert.Equal(t, "Site|Roads", document.Drawing.Layers[0].Name)
	})
	t.Run("is named when it is missing", func(t *testing.T) {
		source := importertest.NewSource(t, "host.dxf", importertest.Files{"host.dxf": host.Bytes()})

		_, err := dxf.Import(t.Context(), source)

		assert.Equal(t, failure.NewMissingFiles([]string{"Site.dwg"}), source.Upload.ExplainFailure(err))
	})
}
