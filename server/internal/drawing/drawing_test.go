package drawing_test

import (
	"math"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cutaway/server/internal/drawing"
	"cutaway/server/internal/drawing/drawingtest"
)

var (
	stroke = drawing.Style{Layer: &drawing.Layer{Visible: true}}
	area   = stroke.WithPaint(drawing.Area)
)

func newPoint(x, y float64) drawing.Point { return drawing.Point{X: x, Y: y} }

func newSquare(x, y, side float64) *drawing.Path {
	return drawing.NewPolygon(drawing.NewRect(newPoint(x, y), newPoint(x+side, y+side)).Corners()...)
}

func buildSheet(t *testing.T, paths ...*drawing.Path) drawing.Sheet {
	var builder drawing.Builder
	for _, path := range paths {
		builder.Add(stroke, path, drawing.Identity)
	}
	builder.FinishSheet(drawing.Sheet{})
	built, err := builder.Finish()
	require.NoError(t, err)
	return built.Sheets[0]
}

func TestComplementaryClipsConserveLengthAndArea(t *testing.T) {
	concave := drawing.NewClip([]drawing.Point{{X: -9, Y: -9}, {X: 9, Y: -9}, {X: 9, Y: 0}, {X: 0, Y: 0}, {X: 0, Y: 9}, {X: -9, Y: 9}})
	corner := drawing.NewClip(newSquare(0, 0, 9).Points)
	random := rand.New(rand.NewPCG(1, 1))
	for range 200 {
		circle := drawing.NewCircle(newPoint(random.Float64()*2-1, random.Float64()*2-1), 2+random.Float64()*4)
		outline, disc := drawing.NewShape(&stroke, circle), drawing.NewShape(&area, circle)

		require.InEpsilon(t, drawingtest.MeasureLength(outline), drawingtest.MeasureLength(concave.Apply(outline), corner.Apply(outline)), 1e-3)
		require.InEpsilon(t, drawingtest.MeasureArea(disc), drawingtest.MeasureArea(concave.Apply(disc), corner.Apply(disc)), 1e-3)
	}
}

func TestFillAlternatesNestedContoursOfAnyWinding(t *testing.T) {
	boundary := newSquare(0, 0, 10).Reverse()
	boundary.Append(newSquare(2, 2, 6))
	boundary.Append(newSquare(4, 4, 2).Reverse())

	assert.InDelta(t, 100-36+4, drawingtest.MeasureArea(drawing.NewShape(&area, drawing.NewFill(boundary))), 1e-9)
}

func TestRationalSplineFollowsItsCircle(t *testing.T) {
	controlPoints := []drawing.Point{{X: 1, Y: 0}, {X: 1, Y: 1}, {X: 0, Y: 1}}
	quarter := drawing.Spline{Degree: 2, ControlPoints: controlPoints, Weights: []float64{1, math.Sqrt2 / 2, 1}}

	for _, point := range quarter.ToPath().Flatten(1e-5) {
		require.InDelta(t, 1, point.Length(), 1e-4)
	}
}

func TestFitBounds(t *testing.T) {
	plan := newSquare(0, 0, 10)
	for name, testCase := range map[string]struct {
		other        *drawing.Path
		expectedSide float64
	}{
		"ignores a point 1000 km away":     {drawing.NewPolyline(newPoint(1e6, 0), newPoint(1e6, 0)), 10},
		"ignores a line to a stray point":  {drawing.NewPolyline(newPoint(5, 5), newPoint(1e6, 0)), 10},
		"includes a second view beside it": {newSquare(50, 0, 10), 60},
		"includes a much larger frame":     {newSquare(-50, -50, 200), 200},
	} {
		t.Run(name, func(t *testing.T) {
			assert.InDelta(t, testCase.expectedSide, buildSheet(t, plan, testCase.other).FitBounds.LongSide(), 1e-9)
		})
	}
}
