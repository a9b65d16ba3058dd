package surface_test

import (
	"math"
	"testing"

	"github.com/stretchr/testify/require"

	"cutaway/server/internal/geom"
	"cutaway/server/internal/surface"
)

var (
	xAxis, yAxis, zAxis = geom.Vec3{X: 1}, geom.Vec3{Y: 1}, geom.Vec3{Z: 1}
	unitCircle          = surface.Ellipse{XAxis: xAxis, YAxis: yAxis}
)

func requireNear(t *testing.T, expected, actual geom.Vec3) {
	t.Helper()
	require.InDelta(t, 0, actual.Sub(expected).Length(), 1e-6, "expected %v, actual %v", expected, actual)
}

func TestCurvesAtAQuarterTurn(t *testing.T) {
	for name, testCase := range map[string]struct {
		curve    surface.Curve
		expected geom.Vec3
	}{
		"helix":  {surface.Helix{Circle: unitCircle, AdvancePerRadian: zAxis}, geom.NewVec3(0, 1, math.Pi/2)},
		"offset": {surface.OffsetCurve{Base: unitCircle, Reference: zAxis, Distance: 2}, geom.NewVec3(0, 3, 0)},
	} {
		t.Run(name, func(t *testing.T) { requireNear(t, testCase.expected, testCase.curve.Evaluate(math.Pi/2)) })
	}
}

func TestRationalSplineFollowsACircle(t *testing.T) {
	points := []geom.Vec3{xAxis, xAxis.Add(yAxis), yAxis}
	curve, err := surface.NewNURBSCurve(2, []float64{0, 0, 0, 1, 1, 1}, points, []float64{1, math.Sqrt2 / 2, 1})
	require.NoError(t, err)
	for step := range 11 {
		require.InDelta(t, 1, curve.Evaluate(float64(step)/10).Length(), 1e-12)
	}
}

func TestHermiteCurveReproducesACubic(t *testing.T) {
	curve, err := surface.NewHermiteCurve([]float64{0, 1, 3}, []geom.Vec3{{}, {X: 1}, {X: 27}}, []geom.Vec3{{}, {X: 3}, {X: 27}})
	require.NoError(t, err)
	requireNear(t, geom.Vec3{X: 8}, curve.Evaluate(2))
}

func TestHermiteSurfaceReproducesASaddle(t *testing.T) {
	var nodes []surface.HermiteNode
	for _, v := range []float64{0, 4} {
		for _, u := range []float64{0, 1, 3} {
			nodes = append(nodes, surface.HermiteNode{
				Point: geom.NewVec3(u, v, u*v), UDerivative: geom.NewVec3(1, 0, v), VDerivative: geom.NewVec3(0, 1, u), MixedDerivative: zAxis,
			})
		}
	}
	saddle, err := surface.NewHermiteSurface([]float64{0, 1, 3}, []float64{0, 4}, nodes)
	require.NoError(t, err)
	requireNear(t, geom.NewVec3(2.5, 3, 7.5), saddle.Evaluate(surface.UV{U: 2.5, V: 3}))
}

func TestSplinesRejectMismatchedArrays(t *testing.T) {
	_, err := surface.NewNURBSCurve(3, []float64{0, 1}, []geom.Vec3{{}, {}}, []float64{1, 1})
	require.Error(t, err)
	_, err = surface.NewHermiteCurve([]float64{0, 1}, []geom.Vec3{{}}, nil)
	require.Error(t, err)
	_, err = surface.NewHermiteSurface([]float64{0, 1}, []float64{0, 1}, nil)
	require.Error(t, err)
}

func TestSurfacesAtAQuarterTurn(t *testing.T) {
	cylinder := surface.NewCylinder(geom.Identity(), 3)
	for name, testCase := range map[string]struct {
		surface  surface.Surface
		expected geom.Vec3
	}{
		"cylinder": {cylinder, geom.NewVec3(0, 3, 0.5)},
		"cone":     {surface.NewCone(geom.Identity(), math.Pi/6), geom.NewVec3(0, 0.25, math.Sqrt(3)/4)},
		"ruled":    {surface.Ruled{Start: unitCircle, End: surface.Line{Origin: zAxis}}, geom.NewVec3(0, 0.5, 0.5)},
		"offset":   {surface.Offset{Base: cylinder, Distance: 1}, geom.NewVec3(0, 4, 0.5)},
	} {
		t.Run(name, func(t *testing.T) {
			requireNear(t, testCase.expected, testCase.surface.Evaluate(surface.UV{U: math.Pi / 2, V: 0.5}))
		})
	}
}
