package dxf_test

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/drawing"
	"cutaway/server/internal/drawing/drawingtest"
	"cutaway/server/internal/importer/dxf"
	"cutaway/server/internal/importer/dxf/dxftest"
	"cutaway/server/internal/importer/importertest"
)

var pen = dxftest.NewPen("0")

func newFile(entities ...string) *dxftest.File {
	file := &dxftest.File{}
	file.Add(entities...)
	return file
}

func plotFile(t *testing.T, file *dxftest.File) *drawing.Drawing {
	t.Helper()
	return importertest.MustImportDrawing(t, dxf.Import, file.Bytes())
}

func plotEntities(t *testing.T, entities ...string) []*drawing.Shape {
	t.Helper()
	return plotFile(t, newFile(entities...)).Sheets[0].Shapes
}

func formatVertex(x, y, z float64, tags ...any) string {
	return pen.Entity("VERTEX", "AcDbVertex", append([]any{10, x, 20, y, 30, z}, tags...)...)
}

// proxyLine is proxy graphics of one polyline, from (0, 0, 0) to (2, 1, 0).
const proxyLine = "44000000010000003C0000000600000002000000" + "000000000000000000000000000000000000000000000000" +
	"0000000000000040000000000000F03F0000000000000000"

var boundsCases = map[string]struct {
	entity   string
	expected [4]float64
}{
	"arc across 0 degrees": {pen.Arc(0, 0, 2, 270, 90), [4]float64{0, -2, 2, 2}},
	"mirrored circle":      {pen.Circle(5, 0, 1) + dxftest.FormatTags(230, -1), [4]float64{-6, -1, -4, 1}},
	"half ellipse":         {pen.Entity("ELLIPSE", "AcDbEllipse", 11, 4, 40, 0.5, 41, 0, 42, math.Pi), [4]float64{-4, 0, 4, 2}},
	"bulge":                {pen.Entity("LWPOLYLINE", "AcDbPolyline", 10, 0, 42, 1, 10, 4), [4]float64{0, -2, 4, 0}},
	"mitred wide polyline": {pen.Entity("LWPOLYLINE", "AcDbPolyline", 43, 2, 10, 0, 10, 9, 10, 9, 20, 9), [4]float64{0, -1, 10, 9}},
	"control point spline": {pen.Entity("SPLINE", "AcDbSpline", 71, 2, 10, 0, 10, 1, 20, 2, 10, 2), [4]float64{0, 0, 2, 1}},
	"fit point spline":     {pen.Entity("SPLINE", "AcDbSpline", 11, 0, 11, 1, 21, 2, 11, 2), [4]float64{0, 0, 2, 2}},
	"3D polyline": {
		pen.Entity("POLYLINE", "AcDb3dPolyline", 70, 8) + formatVertex(1, 1, 5) + formatVertex(3, 2, 9), [4]float64{1, 1, 3, 2},
	},
	"wipeout":        {pen.Entity("WIPEOUT", "AcDbWipeout", 10, 1, 20, 1, 11, 4, 22, 2, 13, 1, 23, 1), [4]float64{1, 1, 5, 3}},
	"leader":         {pen.Entity("LEADER", "AcDbLeader", 10, 0, 10, 5, 20, 5, 10, 8, 20, 5), [4]float64{0, 0, 8, 5}},
	"flat face":      {pen.Entity("3DFACE", "AcDbFace", 11, 2, 12, 2, 22, 3), [4]float64{0, 0, 2, 3}},
	"proxy graphics": {pen.Entity("AEC_WALL", "AecDbWall", 310, proxyLine), [4]float64{0, 0, 2, 1}},
	"multileader": {
		pen.Entity("MULTILEADER", "AcDbMLeader", 300, "", 302, "", 10, 4, 20, 4, 11, 1, 40, 2, 304, "", 10, 0, 301, ""), [4]float64{0, 0, 6, 4},
	},
}

func TestEntityBounds(t *testing.T) {
	for name, testCase := range boundsCases {
		t.Run(name, func(t *testing.T) {
			drawingtest.RequireBounds(t, testCase.expected, plotEntities(t, testCase.entity), 1e-3)
		})
	}
}

func TestDashedLineIsDrawnAsDashes(t *testing.T) {
	file := newFile(dxftest.NewPen("Hidden").Line(0, 0, 60, 0))
	file.AddLineType("DASHED", 2, -1)
	file.AddLayer("Hidden", 7, 6, "dashed")
	file.SetVariable("$LTSCALE", 40, 2)

	shapes := plotFile(t, file).Sheets[0].Shapes

	assert.Len(t, drawingtest.ListContours(shapes...), 11)
	assert.InDelta(t, 40, drawingtest.MeasureLength(shapes...), 1e-6)
}

func TestHatchLeavesItsIslandEmpty(t *testing.T) {
	outer, island := dxftest.ListCorners(0, 0, 10, 10), dxftest.ListCorners(3, 3, 4, 4)

	t.Run("solid", func(t *testing.T) {
		assert.InDelta(t, 84, drawingtest.MeasureArea(plotEntities(t, pen.Hatch(nil, outer, island))...), 1e-9)
	})
	t.Run("patterned", func(t *testing.T) {
		shapes := plotEntities(t, pen.Hatch([]any{53, 0, 44, 0.5, 46, 1}, outer, island))
		assert.InDelta(t, 84, drawingtest.MeasureLength(drawingtest.SelectShapes(shapes, drawing.Stroke)...), 1e-9)
	})
	t.Run("too dense, and tinted", func(t *testing.T) {
		shapes := plotEntities(t, pen.Hatch([]any{53, 0, 46, 1e-9}, outer, island))
		assert.InDelta(t, 84, drawingtest.MeasureArea(drawingtest.SelectShapes(shapes, drawing.Area)...), 1e-9)
	})
}

func TestDimensionDrawsItsBlock(t *testing.T) {
	file := newFile(pen.Entity("DIMENSION", "AcDbDimension", 2, "*D1", 10, 99))
	file.AddBlock("*D1", pen.Line(0, 5, 10, 5))

	drawingtest.RequireBounds(t, [4]float64{0, 5, 10, 5}, plotFile(t, file).Sheets[0].Shapes, 0)
}

func TestDimensionWithoutABlockIsLaidOut(t *testing.T) {
	for name, testCase := range map[string]struct {
		tags           []any
		text           string
		arrowheadCount int
	}{
		"linear": {[]any{70, 32, 20, 2, 14, 12.5}, "12.5", 2},
		"radial": {[]any{70, 36, 15, 3, 25, 4}, "R5", 1},
	} {
		t.Run(name, func(t *testing.T) {
			shapes := plotEntities(t, pen.Entity("DIMENSION", "AcDbDimension", testCase.tags...))

			glyphs := drawingtest.SelectShapes(shapes, drawing.Ink)[testCase.arrowheadCount:]
			assert.Equal(t, listPaths(plotEntities(t, pen.Text(0, 0, 1, testCase.text))), listPaths(glyphs))
		})
	}
}

func TestSkippedEntitiesAreCountedInWarnings(t *testing.T) {
	solid := pen.Entity("3DSOLID", "AcDbModelerGeometry")

	warnings := plotFile(t, newFile(pen.Line(0, 0, 1, 1), solid, solid, pen.Entity("AEC_DOOR", "AecDbDoor"))).Warnings

	require.Len(t, warnings, 2)
	assert.Equal(t, "Left out 2 3D solids.", warnings[0].Detail)
	assert.Equal(t, "Left out 1 add-on object.", warnings[1].Detail)
}

func TestDrawOrderTableOverridesFileOrder(t *testing.T) {
	file := newFile(pen.WithHandle("A").Line(0, 0, 1, 1), pen.WithHandle("B").Hatch(nil, dxftest.ListCorners(0, 0, 1, 1)))
	file.AddObject(0, "SORTENTSTABLE", 331, "B", 5, "1")

	assert.Equal(t, drawing.Area, plotFile(t, file).Sheets[0].Shapes[0].Style.Paint)
}
