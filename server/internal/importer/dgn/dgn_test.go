package dgn_test

import (
	"math"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/drawing"
	"cutaway/server/internal/drawing/drawingtest"
	"cutaway/server/internal/failure"
	"cutaway/server/internal/geom"
	"cutaway/server/internal/importer/dgn"
	"cutaway/server/internal/importer/importertest"
	"cutaway/server/internal/scene"
)

type boundsCase struct {
	elements []byte
	expected [4]float64
}

var v7Line = buildV7Element(3, 1, encodeV7Integers(0, 0, 300, 400))

var v7Cases = map[string]boundsCase{
	"line": {v7Line, [4]float64{0, 0, 3, 4}},
	"clockwise arc": {
		buildV7Element(16, 1, encodeV7Integers(0, math.MinInt32+90*360_000), encodeVAXDoubles(200, 200), int32(0), encodeVAXDoubles(100, 0)),
		[4]float64{1, -2, 3, 0},
	},
	"text": {
		buildV7Element(17, 1, uint16(0), encodeV7Integers(16_667, 16_667, 0, 500, 0), uint16(2), []byte("HH")), [4]float64{5.1, 0, 6.9, 1},
	},
	"shared cell": {
		slices.Concat(
			buildV7Element(34, 1, uint16(97), [126]byte{}, [16]byte{'A'}),
			buildV7Element(3, 1|v7Component, encodeV7Integers(0, 0, 100, 0)),
			buildV7Element(35, 1, [40]byte{}, encodeVAXDoubles(0, -2, 0, 2, 0, 0, 0, 0, 1), []int32{500, 0, 0, 0}, [16]byte{'A'})),
		[4]float64{5, 0, 5, 2},
	},
}

var v8Cases = map[string]boundsCase{
	"ellipse turned by a quaternion": {
		buildV8Element(15, "", []float64{2000, 1000, math.Sqrt2 / 2, 0, 0, -math.Sqrt2 / 2, 0, 0, 0}), [4]float64{-1, -2, 1, 2},
	},
	"B-spline": {
		slices.Concat(
			buildV8Element(27|v8Complex, "", []uint32{1, 1, 3, 0}),
			buildV8Element(21|v8Component, "", uint64(3), []float64{0, 0, 0, 1000, 2000, 0, 2000, 0, 0})),
		[4]float64{0, 0, 2, 1},
	},
	"shared cell in a cell": {
		slices.Concat(
			buildV8Element(2|v8Complex, "", uint64(1)),
			buildV8Element(35|v8Component, "Post", [7]float64{}, []float64{0, -2, 0, 2, 0, 0, 0, 0, 1, 5000, 0, 0})),
		[4]float64{5, 0, 5, 2},
	},
}

var v8Surfaces = map[string][]byte{
	"mesh": slices.Concat(
		buildV8Element(105|v8Complex, "", []uint32{4, 1}),
		buildV8Record(101|v8Component, 0, "", [0x60]byte{}),
		buildV8Record(103|v8Component, 0, "", [0x48]byte{}, []uint32{9, 9, 0, 0}, []float64{0, 0, 0, 1, 0, 0, 0, 2, 3}),
		buildV8Record(101|v8Component, 0, "", [0x60]byte{}),
		buildV8Record(102|v8Component, 0, "", [0x48]byte{}, []int32{4, 4, 0, 0, 1, -2, 3, 0})),
	"extruded solid": slices.Concat(
		buildV8Element(19|v8Complex, "", [2]uint64{2}),
		buildV8Element(6|v8Component, "", uint64(4), []float64{0, 0, 0, 1, 0, 0, 0, 2, 0, 0, 0, 0}),
		buildV8Element(6|v8Component, "", uint64(4), []float64{0, 0, 3, 1, 0, 3, 0, 2, 3, 0, 0, 3})),
}

func requireBounds(t *testing.T, expected [4]float64, data []byte) {
	t.Helper()
	require.True(t, dgn.Probe(importertest.NewContent(data)))
	drawingtest.RequireBounds(t, expected, importertest.MustImportDrawing(t, dgn.Import, data).Sheets[0].Shapes, 0.05)
}

func TestV7ElementBounds(t *testing.T) {
	for name, testCase := range v7Cases {
		t.Run(name, func(t *testing.T) { requireBounds(t, testCase.expected, buildV7(testCase.elements)) })
	}
}

func TestV8ElementBounds(t *testing.T) {
	for name, testCase := range v8Cases {
		t.Run(name, func(t *testing.T) { requireBounds(t, testCase.expected, buildV8(t, testCase.elements)) })
	}
}

func TestV7LevelsAreInNumericOrderWithTheFirstViewsVisibility(t *testing.T) {
	data := buildV7(buildV7Element(3, 10, encodeV7Integers(0, 0, 1, 1)), buildV7Element(3, 2, encodeV7Integers(0, 0, 1, 1)))

	expected := []*drawing.Layer{{Name: "Level 2", Color: drawing.Foreground}, {Name: "Level 10", Color: drawing.Foreground, Visible: true}}
	assert.Equal(t, expected, importertest.MustImportDrawing(t, dgn.Import, data).Layers)
}

func TestV8SheetHasItsModelsNameUnitAndLevels(t *testing.T) {
	sheet := importertest.MustImportDrawing(t, dgn.Import, buildV8(t, v8Cases["B-spline"].elements)).Sheets[0]

	style := sheet.Shapes[0].Style
	assert.Equal(t, []any{"Site", scene.Metre, "Kerbs"}, []any{sheet.Name, sheet.Unit, style.Layer.Name})
	assert.Equal(t, drawing.NewColor(0x00FF00), style.Color)
}

func TestSurfacesBecomeAModel(t *testing.T) {
	for name, elements := range v8Surfaces {
		t.Run(name, func(t *testing.T) {
			importertest.RequireSize(t, geom.NewVec3(1, 2, 3), importertest.MustImportModel(t, dgn.Import, buildV8(t, elements)))
		})
	}
}

func TestFailures(t *testing.T) {
	for expected, data := range map[failure.Code][]byte{
		failure.FileCorrupt:          buildV7(v7Line[:40]),
		failure.NoGeometry:           buildV7(),
		failure.GeometryNotSupported: buildV8(t, buildV8Element(106, "")),
	} {
		_, err := importertest.ImportDocument(t, dgn.Import, data)

		importertest.RequireFailure(t, expected, err)
	}
}

func FuzzV7(f *testing.F) {
	var seeds [][]byte
	for _, testCase := range v7Cases {
		seeds = append(seeds, testCase.elements)
	}
	importertest.FuzzDocument(f, dgn.Import, func(_ *testing.T, elements []byte) []byte { return buildV7(elements) }, seeds...)
}

func FuzzV8(f *testing.F) {
	seeds := [][]byte{v8Surfaces["mesh"], v8Surfaces["extruded solid"]}
	for _, testCase := range v8Cases {
		seeds = append(seeds, testCase.elements)
	}
	importertest.FuzzDocument(f, dgn.Import, buildV8, seeds...)
}
